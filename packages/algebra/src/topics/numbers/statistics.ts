import { Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  list,
  negate,
  number,
  relation,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Conditions, Phrase } from '@algebra-photo-solver/questions';
import type { Answer, Value, Worked } from '../../answers/answer';
import { valueOf, wordAnswer } from '../../answers/values';
import { isValue, isWord, ofKind, sameValues, solves } from '../../check/kit';
import { refuse } from '../../core/decline';
import { numberTree } from '../../core/numbers';
import { contains } from '../../core/shape';
import { added } from '../../core/term';
import { type Found, maths, summary } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { solveEquation } from '../../toolkit';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';
import { equalling, everydayValue } from './values';

export type Statistic =
  | 'mean'
  | 'median'
  | 'mode'
  | 'range'
  | 'lowerQuartile'
  | 'upperQuartile'
  | 'interquartileRange'
  | 'minimum'
  | 'maximum';

interface Data {
  readonly values: readonly Rational[];
  readonly sorted: readonly Rational[];
  tree(value: Rational): Expression;
}

function totalOf(trees: readonly Expression[]): Expression {
  return sum(trees.map((tree, at) => (at > 0 ? added(tree) : tree)));
}

function ordering({ sorted, tree }: Data): Step {
  return aside(RULES.order, list(sorted.map(tree)));
}

export function meanOf({ values, tree }: Omit<Data, 'sorted'>): Found<Rational> {
  const total = values.reduce((a, b) => a.add(b));
  const value = total.divide(Rational.of(values.length));
  const steps = [
    aside(RULES.total, equalling(totalOf(values.map(tree)), tree(total))),
    aside(RULES.mean, equalling(fraction(tree(total), number(values.length)), tree(value)), values.length),
  ];
  return { steps, value };
}

function middleOf(sorted: readonly Rational[], { tree }: Data, called: string): Found<Rational> {
  const count = sorted.length;
  const [low, high] = [sorted[Math.ceil(count / 2) - 1], sorted[Math.floor(count / 2)]] as [
    Rational,
    Rational,
  ];
  const value = low.add(high).multiply(Rational.HALF);
  const halfway = equalling(maths('(a + b)/2', { a: tree(low), b: tree(high) }), tree(value));
  return {
    steps: [
      count % 2 === 1
        ? aside(RULES.middleOne, tree(value), count, called)
        : aside(RULES.middleTwo, halfway, count, called),
    ],
    value,
  };
}

function quartileOf(data: Data, side: 'lower' | 'upper'): Found<Rational> {
  const { sorted, tree } = data;
  if (sorted.length < 4) refuse('Quartiles need at least four values.');
  const size = Math.floor(sorted.length / 2);
  const half = side === 'lower' ? sorted.slice(0, size) : sorted.slice(-size);
  const { steps, value } = middleOf(half, data, `The ${side} half`);
  return { steps: [aside(RULES.half, list(half.map(tree)), side, sorted.length % 2 === 1), ...steps], value };
}

function spread(rule: Step['rule'], low: Rational, high: Rational, { tree }: Data): Found<Rational> {
  const value = high.subtract(low);
  return { steps: [aside(rule, equalling(sum([tree(high), negate(tree(low))]), tree(value)))], value };
}

function fromOrdered(statistic: Exclude<Statistic, 'mean' | 'mode'>, data: Data): Found<Rational> {
  const [least, most] = [data.sorted[0], data.sorted[data.sorted.length - 1]] as [Rational, Rational];
  switch (statistic) {
    case 'median':
      return middleOf(data.sorted, data, 'The list');
    case 'range':
      return spread(RULES.range, least, most, data);
    case 'minimum':
      return { steps: [aside(RULES.extreme, data.tree(least), 'smallest')], value: least };
    case 'maximum':
      return { steps: [aside(RULES.extreme, data.tree(most), 'largest')], value: most };
    case 'interquartileRange': {
      const [lower, upper] = [quartileOf(data, 'lower'), quartileOf(data, 'upper')];
      const { steps, value } = spread(RULES.interquartile, lower.value, upper.value, data);
      return { steps: [...lower.steps, ...upper.steps, ...steps], value };
    }
    default:
      return quartileOf(data, statistic === 'lowerQuartile' ? 'lower' : 'upper');
  }
}

function modeOf(data: Data): Found<Answer> {
  const { sorted, tree } = data;
  const counts = sorted.flatMap((value, at) =>
    sorted[at - 1]?.equals(value)
      ? []
      : { value, count: sorted.filter((other) => other.equals(value)).length },
  );
  const modes = counts
    .filter(({ count }) => counts.every((other) => other.count <= count))
    .map(({ value }) => tree(value));
  const hasNone = modes.length === counts.length && counts.length > 1;
  const value: Answer = hasNone
    ? wordAnswer('none')
    : { kind: 'list', items: modes.map((exact) => ({ exact })), isOrdered: false };
  const rows = [['Value', 'Times'], ...counts.map((each) => [tree(each.value), number(each.count)])];
  const tally: Step = { ...aside(RULES.tally, list(sorted.map(tree))), layout: { kind: 'table', rows } };
  return {
    steps: [tally, aside(hasNone ? RULES.noMode : RULES.mode, { answer: value }, { all: modes })],
    value,
  };
}

/** For the check: each value is placed by counting the others, with nothing sorted. */
function trueValue(statistic: Exclude<Statistic, 'mode'>, values: readonly Rational[]): Expression {
  const count = values.length;
  const ranked = (rank: number): Expression =>
    numberTree(
      values
        .filter((value) => values.filter((other) => other.compare(value) < 0).length < rank)
        .reduce((a, b) => (a.compare(b) > 0 ? a : b)),
    );
  const at = (rank: number): Expression =>
    maths('(a + b)/2', { a: ranked(Math.floor(rank)), b: ranked(Math.ceil(rank)) });
  const quarter = (Math.floor(count / 2) + 1) / 2;
  const between = (low: number, high: number): Expression => sum([at(high), negate(at(low))]);
  return {
    mean: () => sum(values.map((value) => fraction(numberTree(value), number(count)))),
    median: () => at((count + 1) / 2),
    range: () => between(1, count),
    minimum: () => at(1),
    maximum: () => at(count),
    lowerQuartile: () => at(quarter),
    upperQuartile: () => at(count + 1 - quarter),
    interquartileRange: () => between(quarter, count + 1 - quarter),
  }[statistic]();
}

function trueModes(values: readonly Rational[]): Expression[] | null {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(`${value}`, (counts.get(`${value}`) ?? 0) + 1);
  const most = Math.max(...counts.values());
  const modes = values.filter(
    (value, at) => counts.get(`${value}`) === most && values.findIndex((other) => other.equals(value)) === at,
  );
  return modes.length === counts.size && counts.size > 1 ? null : modes.map((value) => numberTree(value));
}

export function statisticExercise(
  statistic: Statistic,
  trees: readonly Expression[],
  values: readonly Rational[],
  conditions: Conditions,
): Exercise {
  const isInFractions = trees.some((tree) =>
    contains(tree, ({ kind }) => kind === 'fraction' || kind === 'mixed'),
  );
  const data: Data = {
    values,
    sorted: [...values].sort((a, b) => a.compare(b)),
    tree: (value) => numberTree(value, !isInFractions),
  };
  const label =
    statistic.charAt(0).toUpperCase() +
    statistic.slice(1).replace(/[A-Z]/, (capital) => ` ${capital.toLowerCase()}`);
  return {
    type: 'other',
    label,
    work(): Worked {
      if (statistic === 'mode')
        return { title: label, steps: modeOf(data).steps, answer: modeOf(data).value };
      const found = statistic === 'mean' ? meanOf(data) : fromOrdered(statistic, data);
      const value: Value = isInFractions ? { exact: data.tree(found.value) } : everydayValue(found.value);
      return {
        title: label,
        steps: statistic === 'mean' ? found.steps : [ordering(data), ...found.steps],
        answer: { kind: 'value', value },
      };
    },
    check(answer) {
      if (statistic !== 'mode')
        return ofKind(answer, 'value', ({ value }) =>
          isValue(value, trueValue(statistic, values), conditions),
        );
      const modes = trueModes(values);
      return modes ? ofKind(answer, 'list', ({ items }) => sameValues(items, modes)) : isWord(answer, 'none');
    },
  };
}

/** "The mean of 4, 7 and x is 6. Find x." */
export function missingValueExercise(
  { values }: Phrase,
  letter: string,
  conditions: Conditions,
): Exercise | null {
  const all = values.flatMap((value) => (value.kind === 'list' ? value.items : [value])) as Expression[];
  const [data, mean] = [all.slice(0, -1), all[all.length - 1] as Expression];
  if (variablesOf(sum(data)).join() !== letter) return null;
  return {
    type: 'equation',
    work() {
      const equation = relation(fraction(totalOf(data), number(data.length)), '=', mean);
      const {
        steps,
        roots: [found = refuse('No one value gives that mean.'), another],
      } = solveEquation(equation, letter);
      if (another) refuse('More than one value gives that mean.');
      const solved = summary(RULES.solveFor, relation(variable(letter), '=', found), steps, letter);
      return {
        title: 'Mean',
        steps: [aside(RULES.meanIs, equation, data.length), solved],
        answer: { kind: 'roots', unknown: letter, roots: [valueOf(found)] },
      };
    },
    check: (answer) =>
      solves(
        answer,
        relation(sum(data.map((each) => sum([each, negate(mean)]))), '=', number(0)),
        letter,
        conditions,
      ),
  };
}
