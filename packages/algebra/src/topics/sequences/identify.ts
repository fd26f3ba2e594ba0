import { type Expression, number, relation, variable, variablesOf } from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { hasDecimal } from '../../core/numbers';
import { exact, type Found, formula, isNil, maths, workedOut, writtenLike } from '../../plane/maths';
import { aside } from '../../steps/step';
import { rationalOf, substitute } from '../../toolkit';
import { type Clues, type Kind, type Known, noClues } from './clues';
import { commonGap, stepBetween } from './listed';
import { sumName, termName, withTerms } from './naming';
import { couldBeFibonacci, generalTermFor } from './patterns';
import { progressionsFor } from './progression';
import { SEQUENCES as RULES } from './rules';
import {
  type Explicit,
  formulaAt,
  FORMULAS,
  isExponential,
  isLinear,
  isProgression,
  type Progression,
  type Recursive,
  recursionAt,
  type Sequence,
} from './sequence';

export const KINDS: readonly Kind[] = ['arithmetic', 'geometric'];
/** Stands for the term before, and is no letter that a question uses. */
const BEFORE = 'ω';

function seedsIn({ listed, terms }: Clues): Known[] {
  const all = [...listed.map((value, at) => ({ place: at + 1, value })), ...terms].sort(
    (a, b) => a.place - b.place,
  );
  return all.filter(({ place }, at) => place === (all[0]?.place ?? 0) + at);
}

export function recursiveIn(clues: Clues): Sequence<Recursive> | null {
  const { naming, kind } = clues;
  const before = (back: number): Expression =>
    termName(naming, maths('n - k', { n: variable(naming.index), k: number(back) }));
  const fibonacci =
    kind === 'fibonacci' ? formula('t = p + q', { t: termName(naming), p: before(1), q: before(2) }) : null;
  const recursion = clues.recursion ?? fibonacci;
  if (!recursion) return null;
  const [seed = refuse('A recursive formula needs a first term.'), ...others] = seedsIn(clues);
  const steps = clues.recursion ? [] : [aside(RULES.addLastTwo, recursion)];
  return { naming, law: { kind: 'recursive', recursion, seeds: [seed, ...others] }, steps };
}

function fromSums({ naming }: Clues, sums: Expression): Sequence<Explicit> {
  const { index } = naming;
  if (!isNil(formulaAt(sums, index, 0))) refuse('This sum gives the first term a formula of its own.');
  const earlier = maths('n - 1', { n: variable(index) });
  const named = relation(
    termName(naming),
    '=',
    maths('a - b', { a: sumName(variable(index)), b: sumName(earlier) }),
  );
  const { steps, value } = workedOut(
    RULES.putIn,
    termName(naming),
    maths('a - b', { a: sums, b: substitute(sums, { [index]: earlier }) }),
    'both sums',
  );
  return {
    naming,
    law: { kind: 'explicit', formula: value },
    steps: [aside(RULES.fromSums, named), ...steps],
  };
}

function fromListed(clues: Clues): Sequence[] {
  const { listed, naming } = clues;
  if (listed.length === 0) refuse('Say whether the sequence is arithmetic or geometric.');
  const isOpen = clues.kind === null;
  const values = listed.flatMap((term) => rationalOf(term) ?? []);
  const isFibonacci =
    isOpen && values.length === listed.length && values.length > 4 && couldBeFibonacci(values);
  if (isFibonacci && !commonGap('arithmetic', listed)) return sequencesFor({ ...clues, kind: 'fibonacci' });
  // Nobody writes 1 + 2 + … + 100 for anything but counting.
  const isCounting = isOpen && clues.ending.length > 0 && values.length === 2 && `${values}` === '1,2';
  if (isCounting) return progressionsFor('arithmetic', clues);
  const kind = listed.length > 2 && isOpen && KINDS.find((each) => commonGap(each, listed));
  if (kind) return progressionsFor(kind, { ...clues, kind });
  const { steps, value } =
    generalTermFor(listed, naming, clues.kind === 'quadratic') ??
    refuse('These terms do not settle one rule, and I will not guess.');
  return [{ naming, law: { kind: 'explicit', formula: value }, steps }];
}

/** Each sequence that the clues lead to. Whether it fits all of them is for the check to say. */
export function sequencesFor(clues: Clues): Sequence[] {
  const {
    naming,
    kind,
    formulas: [given],
    sumFormula,
    listed,
  } = clues;
  if (listed.some((term) => variablesOf(term).includes(naming.index)))
    refuse(`The listed terms cannot hold ${naming.index} itself.`);
  if (given) return [{ naming, law: { kind: 'explicit', formula: given }, steps: [] }];
  const recursive = recursiveIn(clues);
  if (recursive) return [recursive];
  if (sumFormula) return [fromSums(clues, sumFormula)];
  return kind === 'arithmetic' || kind === 'geometric' ? progressionsFor(kind, clues) : fromListed(clues);
}

/** The progression that a formula in one letter makes, counted from the place `start`. */
export function progressionOf(tree: Expression, letter: string, start: number): Found<Progression> | null {
  const kind = isLinear(tree, letter) ? 'arithmetic' : isExponential(tree, letter) ? 'geometric' : null;
  if (!kind) return null;
  const [first, second] = [start, start + 1].map((place) => exact(formulaAt(tree, letter, place))) as [
    Expression,
    Expression,
  ];
  if (kind === 'geometric' && isNil(first)) return null;
  const step = writtenLike(tree, exact(stepBetween(kind, first, second)));
  const rule = kind === 'arithmetic' ? RULES.addsEachTime : RULES.multipliesEachTime;
  const shown = { kind: 'list', items: [first, second], braces: false, continues: true } as const;
  return { value: { kind, first, step }, steps: [aside(rule, shown, step)] };
}

function recursionAsProgression({
  naming,
  law: { recursion, seeds },
  steps,
}: Sequence<Recursive>): Sequence<Progression> | null {
  const right = withTerms(recursion.sides[1] as Expression, () => variable(BEFORE));
  const polynomial = variablesOf(right).includes(naming.index) ? null : toPolynomial(right);
  const back = new Set<number>();
  recursionAt(recursion, naming.index, 0, (place) => (back.add(place), right));
  const [added, factor, higher] = polynomial?.coefficientsIn(BEFORE) ?? [];
  if (!added || !factor || higher || [...back].join() !== '-1') return null;
  const kind = factor.constantValue()?.isOne() ? 'arithmetic' : added.isZero() ? 'geometric' : null;
  if (!kind) return null;
  const step = fromPolynomial(kind === 'arithmetic' ? added : factor, { decimals: hasDecimal(right) });
  const [found] = progressionsFor(kind, { ...noClues(naming), step, terms: [seeds[0]] });
  const seen = aside(
    kind === 'arithmetic' ? RULES.addsEachTime : RULES.multipliesEachTime,
    relation(variable(FORMULAS[kind].letter), '=', step),
    step,
  );
  return found ? { ...found, steps: [...steps, seen, ...found.steps] } : null;
}

/** The same sequence by its first term and its difference or ratio. Null where it has neither. */
export function asProgression(sequence: Sequence): Sequence<Progression> | null {
  const { law, naming, steps } = sequence;
  if (isProgression(law)) return { naming, law, steps };
  if (law.kind === 'recursive') return recursionAsProgression({ naming, law, steps });
  const found = progressionOf(law.formula, naming.index, 1);
  return found && { naming, law: found.value, steps: [...steps, ...found.steps] };
}

/** The same sequence by a law that reaches any term directly. */
export function asClosed(sequence: Sequence): Sequence<Progression | Explicit> {
  const { law } = sequence;
  if (law.kind !== 'recursive') return { ...sequence, law };
  return (
    asProgression(sequence) ??
    refuse('This recursive rule is neither arithmetic nor geometric, so I have no formula for it.')
  );
}
