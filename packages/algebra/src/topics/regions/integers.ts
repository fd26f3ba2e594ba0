import { compound, number, print, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { Phrase, Term } from '@algebra-photo-solver/questions';
import type { Answer, Region } from '../../answers/answer';
import { treeOf, valueAnswer, wordAnswer } from '../../answers/values';
import { holdsAt, isValue, isWord, ofKind, sameValues, solves } from '../../check/kit';
import { Decline } from '../../core/decline';
import { numberLineOf } from '../../figure/numberLine';
import { summary } from '../../plane/maths';
import { takeMentions } from '../../plane/points';
import { aside } from '../../steps/step';
import { isWithin, onlyAt, solveInequality, toNumber } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { REGIONS } from './rules';

type Wanted = 'all' | 'count' | 'least' | 'greatest';

/** Which integers count. */
interface Kind {
  readonly name: string;
  readonly from: number;
  readonly to: number;
}

const MOST_LISTED = 60;
/** More would crowd a number line. */
const MOST_DOTS = 10;
const LARGEST = 1e9;
const KINDS: readonly (Kind & { readonly said: RegExp })[] = [
  { said: /positive|natural/i, name: 'positive integer', from: 1, to: Infinity },
  { said: /negative/i, name: 'negative integer', from: -Infinity, to: -1 },
  { said: /whole/i, name: 'whole number', from: 0, to: Infinity },
  { said: /integer|integral/i, name: 'integer', from: -Infinity, to: Infinity },
];
const WANTED: readonly (readonly [Term, Wanted])[] = [
  ['leastInteger', 'least'],
  ['minimum', 'least'],
  ['greatestInteger', 'greatest'],
  ['maximum', 'greatest'],
  ['integerCount', 'count'],
];

/** The first and the last that fit, which lie beside a boundary if they exist. Null where none fits. */
function extent(
  { points }: Region,
  fits: (value: number) => boolean,
): { least: number; greatest: number } | null {
  const edges = [0, ...points.map((point) => Math.floor(toNumber(point)))].sort((a, b) => a - b);
  if (!edges.every((edge) => Math.abs(edge) < LARGEST))
    throw new Decline('limit', 'The numbers are too large to list.');
  const near = [...new Set(edges.flatMap((edge) => [-2, -1, 0, 1, 2].map((offset) => edge + offset)))].sort(
    (a, b) => a - b,
  );
  const found = near.filter(fits);
  const [least, greatest] = [found[0], found[found.length - 1]];
  if (least === undefined || greatest === undefined) return null;
  return {
    least: least === near[0] ? -Infinity : least,
    greatest: greatest === near[near.length - 1] ? Infinity : greatest,
  };
}

/** The wanted integers: one or none for the least or the greatest. */
function integersIn(region: Region, kind: Kind, wanted: Wanted, holds: (value: number) => boolean): number[] {
  const fits = (value: number): boolean => value >= kind.from && value <= kind.to && holds(value);
  const ends = extent(region, fits);
  if (!ends) return [];
  if (wanted === 'least' || wanted === 'greatest') return [ends[wanted]].filter(Number.isFinite);
  const length = ends.greatest - ends.least + 1;
  if (length > MOST_LISTED)
    throw new Decline(
      'limit',
      `${length === Infinity ? 'Infinitely many' : 'Too many'} ${kind.name}s fit to list them. Ask for the least or the greatest.`,
    );
  return Array.from({ length }, (_, at) => ends.least + at).filter(fits);
}

function answerFor(integers: readonly number[], wanted: Wanted): Answer {
  const [only] = integers;
  if (wanted === 'all')
    return { kind: 'list', items: integers.map((value) => ({ exact: number(value) })), isOrdered: false };
  if (wanted === 'count') return valueAnswer(number(integers.length));
  return only === undefined ? wordAnswer('none') : valueAnswer(number(only));
}

function exerciseFor(statement: Statement, unknown: string, kind: Kind, wanted: Wanted): Exercise {
  const solved = (): ReturnType<typeof solveInequality> => solveInequality(statement, unknown);
  return {
    type: 'other',
    work() {
      const { steps, region } = solved();
      const holds = (value: number): boolean => isWithin(onlyAt([number(value)]), region);
      const integers = integersIn(region, kind, wanted, holds);
      const answer = answerFor(integers, wanted);
      const listing = aside(REGIONS.list, { answer: answerFor(integers, 'all') }, kind.name);
      const last = { all: [listing], count: [listing, aside(REGIONS.count, { answer })] }[
        wanted as string
      ] ?? [aside(REGIONS.pick, { answer }, kind.name, wanted)];
      return {
        title: 'Integer solutions',
        steps: [summary(REGIONS.solve, { answer: { kind: 'region', unknown, region } }, steps), ...last],
        answer,
      };
    },
    check(answer) {
      // The region only says where to look, once it is itself confirmed. Each integer is tried in the inequality.
      const { region } = solved();
      if (solves({ kind: 'region', unknown, region }, statement, unknown) !== 'right') return 'unknown';
      const truth = answerFor(
        integersIn(
          region,
          kind,
          wanted,
          (value) => holdsAt(statement, { [unknown]: number(value) }) === 'right',
        ),
        wanted,
      );
      if (truth.kind === 'list')
        return ofKind(answer, 'list', ({ items }) => sameValues(items, truth.items.map(treeOf)));
      return truth.kind === 'value'
        ? ofKind(answer, 'value', ({ value }) => isValue(value, treeOf(truth.value)))
        : isWord(answer, 'none');
    },
    draw: (answer) =>
      numberLineOf(
        answer.kind === 'list' && answer.items.length <= MOST_DOTS
          ? onlyAt(answer.items.map(treeOf))
          : solved().region,
        unknown,
      ),
  };
}

/** The integers that satisfy an inequality: all of them, how many, the least or the greatest. */
export function integerExercise(givens: Givens, ask: Phrase): Exercise | null {
  const asked = givens.question.asks.filter(({ term }) => WANTED.some(([each]) => each === term));
  const lead = asked.includes(ask) ? ask : (asked[0] ?? ask);
  const phrases = [lead, ...givens.facts('isInteger'), ...givens.alsoAsks('integerSolutions')];
  const kind = KINDS.find(({ said }) => phrases.some((phrase) => said.test(phrase.said)));
  const inequalities = givens.takeAll('inequality');
  const [unknown, another] = variablesOf(compound('and', inequalities));
  if (!kind || unknown === undefined || another !== undefined) return null;
  const named = [...phrases, ...givens.alsoAsks('value', 'solve', 'solveFor', 'solutions')].flatMap(
    ({ values }) => values,
  );
  if (named.some((value) => print(value) !== unknown)) return null;
  givens.taken.add(lead);
  givens.takeWhere((given) => print(given) === unknown);
  takeMentions(givens, 'solutions');
  const wanted = WANTED.find(([term]) => term === lead.term)?.[1] ?? 'all';
  const label = { all: 'Integers', count: 'Number', least: 'Least', greatest: 'Greatest' }[wanted];
  return { ...exerciseFor(compound('and', inequalities), unknown, kind, wanted), label };
}
