import { isExpression, nodesOf, print } from '@algebra-photo-solver/notation';
import { type Conditions, NO_CONDITIONS, type Phrase, type Question } from '../question';
import { isTerm, mustBeUsed, type Term } from '../vocabulary';
import { DRILLS } from '../vocabulary/drills';
import type { Maths } from '../words/tokens';
import type { Meaning } from './clauses';
import { equationsIn } from './lines';
import { withoutPointers } from './pointers';

/** These say only "do it", so anything more exact beside them wins: "multiply and simplify". Weakest first. */
const GENERAL: readonly Term[] = ['unasked', 'simplify', 'evaluate', 'solve', 'solutions'];

export function isGeneral({ term }: Phrase): boolean {
  return GENERAL.includes(term);
}

function keyOf({ term, values }: Phrase): string {
  return `${term} ${values.map((value) => print(value)).join()}`;
}

/** Each thing once. A heading often asks in general for what the exercise under it then names. */
function distinctAsks(asks: readonly Phrase[]): Phrase[] {
  if (asks.length < 2 && asks[0]?.term !== 'forLetter') return [...asks];
  const isSolved = asks.some(({ term }) => isTerm(term, 'solve', 'solutions'));
  const named = asks
    .map((ask): Phrase =>
      ask.term === 'forLetter' && ask.values[0]?.kind === 'apply' ? { ...ask, term: 'value' } : ask,
    )
    // "Which equation is solved for w?", "Which equation represents the axis of symmetry?"
    .filter(
      ({ term }) =>
        term !== 'equationOf' ||
        !asks.some(
          (other) =>
            other.term === 'solveFor' ||
            (asks.length === 2 &&
              isTerm(other.term, 'axisOfSymmetry', 'midline', 'verticalAsymptote', 'horizontalAsymptote')),
        ),
    )
    .filter(({ term }) => term !== 'forLetter' || isSolved || asks.length === 1)
    .map((ask): Phrase => (ask.term === 'forLetter' ? { ...ask, term: 'solveFor' } : ask));
  const isDrill = named.every(({ term }) => term in DRILLS);
  const exact = named.filter((ask) => !isGeneral(ask) || (ask.term === 'solutions' && !isDrill));
  const general = [...named].sort((a, b) => GENERAL.indexOf(b.term) - GENERAL.indexOf(a.term)).slice(0, 1);
  return (exact.length > 0 ? exact : general).filter(
    (ask, place, all) =>
      all.findIndex((other) => keyOf(other) === keyOf(ask)) === place &&
      (ask.values.length > 0 || !all.some((other) => other.term === ask.term && other.values.length > 0)),
  );
}

/** Null where two of them disagree. */
function agreed(conditions: readonly Partial<Conditions>[]): Partial<Conditions> | null {
  if (conditions.length === 0) return {};
  const methods = new Set(conditions.flatMap(({ method }) => method ?? []));
  const roundings = new Set(
    conditions.flatMap(({ rounding }) => (rounding ? rounding.digits + rounding.counted : [])),
  );
  const isClear =
    methods.size < 2 &&
    roundings.size < 2 &&
    !conditions.some(({ rounding }) => Number.isNaN(rounding?.digits));
  return isClear ? Object.assign({}, ...conditions) : null;
}

/** The student's note overrules what is printed with the problem. Null where either contradicts itself. */
export function conditionsOf(printed: Meaning, noted: Meaning): Conditions | null {
  const [first, second] = [agreed(printed.conditions), agreed(noted.conditions)];
  const hasImaginary = [
    ...[...printed.givens, ...printed.wanted].map(({ tree }) => tree),
    ...printed.facts.flatMap(({ term, values }) => (term === 'inForm' ? values : [])),
  ].some((tree) => nodesOf(tree).some((node) => node.kind === 'constant' && node.name === 'i'));
  return first && second && { ...NO_CONDITIONS, complex: hasImaginary, ...first, ...second };
}

function tidy(words: string): string {
  return words
    .replace(/\s+/g, ' ')
    .replace(/ ([,.?])/g, '$1')
    .replace(/^[ :,.;?{=]+|[ :,.;?}=_□]+$/g, '');
}

/** Where one stretch of maths is the problem, it stands apart from its instruction. */
function apart(
  text: string,
  subjects: readonly Maths[],
  isDrill: boolean,
): Pick<Question, 'text' | 'instruction'> | null {
  const ordered = [...subjects].sort((a, b) => a.start - b.start);
  const gaps = ordered.slice(1).map(({ start }, place) => text.slice(ordered[place]?.end, start));
  const [first, last] = [ordered[0], ordered[ordered.length - 1]];
  if (!first || !last || gaps.some((gap) => !/^[\s,;]*(?:and )?$/.test(gap))) return null;
  const [before, after] = [text.slice(0, first.start), text.slice(last.end)];
  if (!isDrill && !(/(?:^|[.:\n] ?)$/.test(before) && tidy(after) === '')) return null;
  return {
    text: ordered.map((maths, place) => (gaps[place - 1] ?? '') + maths.text).join(''),
    instruction: tidy(`${before} ${after}`),
  };
}

/** The one question that a problem and its note ask together. */
export function questionOf(text: string, printed: Meaning, noted: Meaning, conditions: Conditions): Question {
  // "Factor" with the note "expand" is expanded, but "find f(4)" in a note adds to "simplify".
  const overrules = noted.asks.some((ask) => !isGeneral(ask) && ask.term !== 'checkWork');
  const kept = printed.asks.filter(({ term }) => !overrules || term === 'value' || isTerm(term, 'solve'));
  const facts = [...printed.facts, ...noted.facts];
  let asks = distinctAsks([...kept, ...noted.asks]);
  let givens = [...printed.givens, ...noted.givens].flatMap(({ tree }) => equationsIn(tree, true));

  // "For which c will the roots be equal?" does not ask for the roots.
  if (
    asks[0]?.term === 'value' &&
    /\b(?:will|are|would) the (?:roots|solutions|zeros)\b[^.?]* (?:be )?(?:equal|real|imaginary)/i.test(text)
  )
    asks = asks.filter(({ term }) => !isTerm(term, 'zeros', 'solutions'));
  // "Write 0.18 as a percent" and "evaluate 2 + 3" ask nothing of other givens: the maths is the only one.
  const values = asks.filter(({ term }) => term === 'value');
  const [only, another] = values.flatMap((ask) => ask.values);
  if (only && !another && givens.length === 0 && only.kind !== 'variable' && only.kind !== 'subscript') {
    givens = [only];
    asks = distinctAsks([...kept, ...noted.asks].filter(({ term }) => term !== 'value'));
  }
  // "If g(x) = x + 1, then g(4) is" asks for the one expression among its relations.
  const [bare, second] = givens.filter(isExpression);
  if (
    bare &&
    !second &&
    givens.length > 1 &&
    !facts.some(({ term }) => term === 'moved') &&
    asks.every(isGeneral)
  ) {
    givens = givens.filter((given) => given !== bare);
    asks = [{ term: 'value', values: [bare], said: print(bare) }];
  }

  // "Find k so that … has equal roots" makes no sense without its maths.
  const isDrill = [
    ...asks,
    ...facts.filter(({ term }) => mustBeUsed(term) && asks.some((ask) => ask.term === 'value')),
  ].every(({ term }) => term in DRILLS);
  const isPlain = facts.every(({ term, values: held }) => held.length === 0 || term in DRILLS);
  const subjects = [...printed.givens, ...printed.wanted.filter(({ sort }) => sort !== 'letter')];
  return withoutPointers({
    givens,
    facts,
    asks: asks.length > 0 ? asks : [{ term: 'unasked', values: [], said: '' }],
    conditions,
    options: [],
    claimed: null,
    ...((isPlain && apart(text, subjects, isDrill)) || { text, instruction: '' }),
  });
}
