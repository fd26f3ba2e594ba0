import { lcm } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  interval,
  type Interval,
  number,
  print,
  product,
  type Relation,
  relation,
  sum,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Answer, AnswerOf } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { holdsAt, ofKind } from '../../check/kit';
import { settingOf } from '../../check/numbers/samples';
import { isInverseAngle } from '../../core/constants';
import { contains, factorsOf, hasVariable, isEquation } from '../../core/shape';
import { graphOfSides } from '../../figure/graph';
import { type Found, isNil, maths, ZERO } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { rationalOf } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { areAllFamilies, areAllWithin } from './allSolutions';
import { basicOf, linearParts, ratiosIn, tidyAngle, type Unit } from './angles';
import { type Angle, distinctAngles, solveBasic } from './basic';
import { isSameAngle, shownRange, takeRange } from './range';
import { toBasics } from './reduce';
import { TRIG } from './rules';

interface Problem {
  readonly equation: Relation;
  readonly letter: string;
  readonly unit: Unit;
}

/** What an inverse function gives, in degrees. */
const PRINCIPAL = { sin: [-90, 90], cos: [0, 180], tan: [-90, 90] } as const;

function solveWithin({ equation, letter, unit }: Problem, within: Interval): Found<Angle[]> {
  const basics = toBasics(equation);
  const found = basics.value.map((basic) => solveBasic(basic, letter, within, unit));
  const candidates = distinctAngles(found.flatMap(({ value }) => value));
  const isFalse = ({ tree }: Angle): boolean => holdsAt(equation, { [letter]: tree }, unit) === 'wrong';
  const rejected = ratiosIn(equation).length > 1 ? candidates.filter(isFalse) : [];
  const named = rejected.map(({ tree }) => relation(variable(letter), '=', treeOf(unit.valueOf(tree))));
  return {
    steps: [
      ...basics.steps,
      ...found.flatMap(({ steps }) => steps),
      ...(rejected.length > 0 ? [aside(TRIG.reject, equation, { all: named })] : []),
    ],
    value: candidates.filter((angle) => !rejected.includes(angle)),
  };
}

/** A stretch after which every ratio in the equation repeats. */
function periodOf({ equation, letter, unit }: Problem): Expression | null {
  const [pace, ...others] = ratiosIn(equation).map(({ argument }) => linearParts(argument, letter)?.pace);
  const shares = others.map((other) => pace && other && rationalOf(tidyAngle(fraction(other, pace))));
  if (!pace || shares.some((share) => !share)) return null;
  const turns = shares.reduce((found, share) => lcm(found, share?.denominator ?? 1n), 1n);
  return unit.tidy(
    maths('nt/a', { n: number(unit.numberOf(pace) < 0 ? -turns : turns), t: unit.of(360), a: pace }),
  );
}

/** As few families as will hold them: 0° and 180° are together 180°k. */
function familiesOf(
  angles: readonly Angle[],
  period: Expression,
  unit: Unit,
): { step: Expression; families: Expression[] } {
  const length = unit.numberOf(period);
  const repeats = (count: number): boolean =>
    angles.length % count === 0 &&
    angles
      .slice(angles.length / count)
      .every(({ size }, at) => isSameAngle(size - length / count, angles[at]?.size ?? NaN));
  const count = angles.map((_, at) => angles.length - at).find(repeats) ?? 1;
  const step = unit.shown(unit.tidy(fraction(period, number(count))));
  const multiple =
    step.kind === 'fraction'
      ? fraction(product([...factorsOf(step.numerator), variable('k')]), step.denominator)
      : product([...factorsOf(step), variable('k')]);
  const families = angles
    .slice(0, angles.length / count)
    .map(({ tree }) => (isNil(tree) ? multiple : sum([unit.shown(tree), multiple])));
  return { step, families };
}

function rootsIn(answer: Answer, check: (roots: AnswerOf<'roots'>['roots']) => Verdict): Verdict {
  const [part, another] = answer.kind === 'parts' ? answer.parts : [{ answer }];
  return part && !another
    ? ofKind(part.answer, 'roots', ({ roots, complex }) => (complex?.length ? 'wrong' : check(roots)))
    : 'wrong';
}

/** With no interval, the answer is every solution, or those of one period where they need a calculator. */
function equationExercise(
  problem: Problem,
  stated: Interval | null,
  { conditions: { rounding } }: Givens,
): Exercise | null {
  const { equation, letter, unit } = problem;
  const period = periodOf(problem);
  if (!period || letter === 'k') return null;
  const within = stated ?? interval(ZERO, period, true, false);
  const range = shownRange(within, unit, letter);
  let solved: Found<Angle[]> | undefined;
  const solutions = (): Found<Angle[]> => (solved ??= solveWithin(problem, within));
  const isGeneral = (): boolean =>
    !stated && !rounding && solutions().value.every(({ tree }) => !contains(tree, isInverseAngle));
  return {
    type: 'equation',
    work() {
      const { steps, value } = solutions();
      const title = 'Trigonometric equation';
      const listed: Answer = {
        kind: 'roots',
        unknown: letter,
        roots: value.map(({ tree }) => unit.valueOf(tree, rounding)),
      };
      const all: Step[] = [...steps, aside(TRIG.collect, { answer: listed }, value.length > 0, range)];
      if (stated || value.length === 0) return { title, steps: all, answer: listed };
      if (!isGeneral())
        return {
          title,
          steps: all,
          answer: { kind: 'parts', parts: [{ label: `For ${print(range)}`, answer: listed }] },
        };
      const { step, families } = familiesOf(value, period, unit);
      const answer: Answer = { kind: 'roots', unknown: letter, roots: families.map((exact) => ({ exact })) };
      return {
        title,
        steps: [...all, aside(TRIG.general, { answer }, step)],
        answer: { kind: 'parts', parts: [{ label: 'For any integer k', answer }] },
      };
    },
    check: (answer) =>
      rootsIn(answer, (roots) => {
        const setting = settingOf({ radians: unit.radians, rounding: rounding ?? 'any' });
        if (roots.some((root) => hasVariable(treeOf(root))))
          return stated ? 'wrong' : areAllFamilies(roots, equation, letter, setting);
        const verdict = areAllWithin(roots, equation, letter, within, setting);
        // With no interval, another's choice of solutions to list is no mistake.
        return stated || verdict === 'right' ? verdict : 'unknown';
      }),
    draw: () =>
      graphOfSides(
        equation,
        letter,
        solutions().value.map(({ tree }) => tree),
        false,
        unit.radians,
      ),
  };
}

export function readEquation(givens: Givens): Exercise | null {
  const [written, another] = givens.takeWhere((given) => isEquation(given) && ratiosIn(given).length > 0);
  const [letter, other] = written ? variablesOf(written) : [];
  if (!written || !isEquation(written) || another || !letter || other) return null;
  const asked = givens.alsoAsks('solve', 'solutions', 'solveFor', 'value').flatMap(({ values }) => values);
  if (asked.some((value) => print(value) !== letter)) return null;
  givens.takeWhere((given) => given.kind === 'variable' && given.name === letter);
  const ratios = ratiosIn(written);
  const range = takeRange(
    givens,
    ratios.map(({ argument }) => argument),
  );
  if (!range) return null;
  const { unit, within } = range;
  // "Find the angle" asks for the one that a calculator gives.
  const isOneAngle =
    ratios.length === 1 &&
    givens.question.facts.some(({ term, said }) => term === 'angle' && !/angles/i.test(said));
  const [from, to] = PRINCIPAL[basicOf(ratios[0]?.name ?? 'sin')];
  const principal =
    isOneAngle && ratios[0]?.argument.kind === 'variable'
      ? interval(unit.of(from), unit.of(to), true, true)
      : null;
  return equationExercise({ equation: written, letter, unit }, within ?? principal, givens);
}
