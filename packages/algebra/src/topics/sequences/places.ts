import {
  call,
  type Expression,
  fraction,
  number,
  power,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { valueOf } from '../../answers/values';
import { sameValue, signOf, solves } from '../../check/kit';
import { Undecided } from '../../check/undecided';
import { toPolynomial } from '../../core/convert';
import { refuse } from '../../core/decline';
import { chain, exact, type Found, isNil, known, maths } from '../../plane/maths';
import { aside } from '../../steps/step';
import { solveEquation, toNumber } from '../../toolkit';
import { type Clues } from './clues';
import { asClosed, asProgression } from './identify';
import { areEqual } from './listed';
import { integerOf, placesFrom } from './naming';
import { solvedFor } from './progression';
import { SEQUENCES as RULES } from './rules';
import { filledIn, generalTermOf, type Progression, type Sequence } from './sequence';
import { truthOf } from './truth';

const MOST_POWERS = 300;

function counting(roots: readonly Expression[]): number[] {
  return roots.flatMap((root) => integerOf(root) ?? []).filter((place) => place >= 1);
}

/** The n at which r^(n - 1 + offset) has a value. Logarithms only suggest it. */
function exponentFor(
  ratio: Expression,
  target: Expression,
  offset: number,
  sought: Expression,
): Found<number[]> {
  const [size, goal] = [Math.abs(toNumber(ratio)), Math.abs(toNumber(target))];
  if (!(size > 0) || size === 1 || Number.isNaN(goal))
    refuse('I cannot count the terms of this geometric sequence.');
  const exponent = Math.round(Math.log(goal) / Math.log(size));
  const raised = power(ratio, offset === 0 ? maths('n - 1') : variable('n'));
  if (!(exponent >= offset && Number.isFinite(exponent)) || !areEqual(power(ratio, number(exponent)), target))
    return { steps: [aside(RULES.noPower, relation(raised, '=', target), ratio, sought)], value: [] };
  const place = exponent + 1 - offset;
  const steps = [
    aside(RULES.asPower, chain(raised, target, power(ratio, number(exponent)))),
    aside(RULES.sameExponent, relation(variable('n'), '=', number(place))),
  ];
  return { steps, value: [place] };
}

function geometricIn(sequence: Sequence): Sequence<Progression> | null {
  const progression = asProgression(sequence);
  return progression?.law.kind === 'geometric' ? progression : null;
}

/** The places at which a value is a term. The steps leave out how the sequence was found. */
export function placesOf(sequence: Sequence, value: Expression): Found<number[]> {
  const { index } = sequence.naming;
  const geometric = geometricIn(sequence)?.law;
  const law = geometric ?? asClosed(sequence).law;
  const general = law.kind === 'explicit' ? law.formula : filledIn('term', law, variable(index));
  if (!geometric && (toPolynomial(general)?.degree(index) ?? 1) === 0)
    refuse('Every term of this sequence is the same.');
  const equation = relation(general, '=', value);
  const solved = geometric ? null : solvedFor(equation, index);
  if (solved?.value.some((root) => variablesOf(root).length > 0))
    refuse('The place of this term depends on other letters.');
  const found = solved
    ? { ...solved, value: counting(solved.value) }
    : exponentFor(
        (geometric as Progression).step,
        exact(fraction(value, (geometric as Progression).first)),
        0,
        value,
      );
  return { ...found, steps: [aside(RULES.setEqual, equation, value), ...found.steps] };
}

/** How many terms add up to a total. Two counts may, where later terms cancel. */
function countsFor(sequence: Sequence, total: Expression): Found<number[]> {
  const { law } =
    asProgression(sequence) ??
    refuse('The terms can be counted from their sum only in an arithmetic or geometric series.');
  const equation = relation(filledIn('sum', law, variable('n')), '=', total);
  const solved = law.kind === 'arithmetic' ? solvedFor(equation, 'n') : null;
  const counts = solved ? counting(solved.value) : [];
  const dropped =
    solved && counts.length > 0 && counts.length < solved.value.length
      ? [aside(RULES.wholeCount, relation(variable('n'), '=', number(counts[0] ?? 0)))]
      : [];
  const found = solved
    ? { steps: [...solved.steps, ...dropped], value: counts }
    : exponentFor(
        law.step,
        exact(maths('1 - (s(1 - r))/a', { s: total, r: law.step, a: law.first })),
        1,
        total,
      );
  return { ...found, steps: [aside(RULES.sumEquals, equation, total), ...found.steps] };
}

/** How many terms there are: none of the counts where the sequence goes on, and seldom two. */
export function countsOf(
  sequence: Sequence,
  { count, ending, total, isInfinite, listed, continues }: Clues,
): Found<number[]> {
  const last = ending[ending.length - 1];
  if (count !== null) return known([count]);
  if (!last && !(total && !isInfinite))
    return known(listed.length > 0 && !continues && !isInfinite ? [listed.length] : []);
  const found = last ? placesOf(sequence, last) : countsFor(sequence, total as Expression);
  if (found.value.length > 0) return found;
  return refuse(
    last
      ? 'The last number is not a term of this sequence. Check how it was read.'
      : 'No whole number of terms has that sum.',
  );
}

/** For the check: the places of a value, by walking a geometric sequence, or from roots that the checker confirms. */
export function truePlaces(sequence: Sequence, value: Expression): number[] {
  const geometric = geometricIn(sequence);
  const { index } = sequence.naming;
  if (geometric) {
    const { term } = truthOf(geometric);
    const sizeOver = (a: Expression, b: Expression): number | null =>
      signOf(maths('a - b', { a: call('abs', a), b: call('abs', b) }));
    if (isNil(value)) return [];
    const direction = sizeOver(term(2), term(1));
    const reached = placesFrom(1, MOST_POWERS).find((place) => sizeOver(value, term(place)) !== direction);
    if (reached === undefined || !direction) throw new Undecided();
    return sameValue(term(reached), value) === 'right' ? [reached] : [];
  }
  const equation = relation(generalTermOf(asClosed(sequence).law, index), '=', value);
  const { roots } = solveEquation(equation, index);
  if (
    solves({ kind: 'roots', unknown: index, roots: roots.map((root) => valueOf(root)) }, equation, index) !==
    'right'
  )
    throw new Undecided();
  return counting(roots);
}
