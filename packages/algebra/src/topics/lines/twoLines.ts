import { compound, type Expression, type Relation, type Statement } from '@algebra-photo-solver/notation';
import type { Answer, Word } from '../../answers/answer';
import { wordAnswer } from '../../answers/values';
import { isWord, ofKind, rightIf, sameCurve, signOf } from '../../check/kit';
import { type Curve, curveOf, type Terms, termsOfCurve } from '../../plane/curve';
import { drawCurves, marked } from '../../plane/drawing';
import { exact, formula, type Found, isNil, maths, type Values } from '../../plane/maths';
import type { Requirement } from '../../plane/requirement';
import { sampledLine } from '../../plane/sampled';
import { aside, type StepRule } from '../../steps/step';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import type { Slope } from './direction';
import { equationOf } from './equation';
import { type StraightLine, truthOf } from './straightLine';
import { LINES } from './rules';

export type TwoLines = readonly [StraightLine, StraightLine];
export type Position = 'parallel' | 'perpendicular' | 'same' | 'neither';

function ownCurve(line: StraightLine): Curve {
  return line.curve ?? (curveOf(equationOf(line, 'slopeIntercept').value) as Curve);
}

function positionFrom(first: Slope, second: Slope, lines: TwoLines): Position {
  const isParallel = first && second ? isNil(maths('m - n', { m: first, n: second })) : first === second;
  if (isParallel) {
    const [one, other] = lines.map((line) => termsOfCurve(ownCurve(line))) as [Terms, Terms];
    const power: [number, number] = first ? [0, 1] : [1, 0];
    const gap = maths('a/b - c/d', {
      a: one.at(0),
      b: one.at(...power),
      c: other.at(0),
      d: other.at(...power),
    });
    return isNil(gap) ? 'same' : 'parallel';
  }
  const isSquare =
    first && second
      ? isNil(maths('mn + 1', { m: first, n: second }))
      : isNil((first ?? second) as Expression);
  return isSquare ? 'perpendicular' : 'neither';
}

function waysOf(
  [{ direction: first }, { direction: second }]: TwoLines,
  write = (tree: Expression): Expression => tree,
): Values {
  return { a: write(first.run), b: write(first.rise), c: write(second.run), d: write(second.rise) };
}

/** By the cross and dot products of the two directions. */
function truePosition(lines: TwoLines): Position | null {
  const [cross, dot] = [signOf(maths('ad - bc', waysOf(lines))), signOf(maths('ac + bd', waysOf(lines)))];
  const [first, second] = lines.map(truthOf);
  if (cross === null || dot === null || !first || !second) return null;
  if (cross !== 0) return dot === 0 ? 'perpendicular' : 'neither';
  return ({ right: 'same', wrong: 'parallel', unknown: null } as const)[
    sameCurve(first.equation, second.equation)
  ];
}

function comparison(lines: TwoLines): Found<Position> & { readonly slopes: readonly Slope[] } {
  const [first, second] = [lines[0].direction.slope(), lines[1].direction.slope()];
  const slopes = [first.value, second.value];
  return {
    steps: [...first.steps, ...second.steps],
    value: positionFrom(first.value, second.value, lines),
    slopes,
  };
}

function compared(
  lines: TwoLines,
  title: string,
  answerFor: (position: Position) => Answer,
  ruleFor: (position: Position, slopes: readonly Slope[]) => StepRule,
): Exercise | null {
  if (lines.some((line) => truthOf(line)?.parameters.length !== 0)) return null;
  return {
    type: 'equation',
    label: 'Lines',
    work() {
      const { steps, value, slopes } = comparison(lines);
      const answer = answerFor(value);
      return { title, steps: [...steps, aside(ruleFor(value, slopes), { answer })], answer };
    },
    check(answer): Verdict {
      const position = truePosition(lines);
      const truth = position && answerFor(position);
      if (truth?.kind === 'word') return isWord(answer, truth.word);
      return truth?.kind === 'yesNo'
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === truth.isYes))
        : 'unknown';
    },
    draw: () => drawCurves(lines.map(ownCurve), marked(lines.flatMap(({ points }) => points))),
  };
}

/** Yes or no where one position is `claimed`, and otherwise the position itself. */
export function positionExercise(lines: TwoLines, claimed: Position | null): Exercise | null {
  return compared(
    lines,
    'Parallel and perpendicular lines',
    (position) =>
      claimed
        ? { kind: 'yesNo', isYes: position === claimed }
        : wordAnswer(position === 'same' ? 'neither' : position),
    (position, slopes) =>
      ({
        parallel: LINES.areParallel,
        same: LINES.areSame,
        perpendicular: slopes.includes(null) ? LINES.areSquare : LINES.arePerpendicular,
        neither: LINES.areNeither,
      })[position],
  );
}

export type Count = Extract<Word, 'noSolution' | 'oneSolution' | 'infinitelyMany'>;

const COUNTS: Readonly<Record<Position, readonly [Count, StepRule]>> = {
  parallel: ['noSolution', LINES.neverMeet],
  same: ['infinitelyMany', LINES.alwaysMeet],
  perpendicular: ['oneSolution', LINES.meetOnce],
  neither: ['oneSolution', LINES.meetOnce],
};

/** How many solutions a pair of linear equations has, or whether that is the `claimed` count. */
export function countExercise(lines: TwoLines, claimed: Count | null): Exercise | null {
  return compared(
    lines,
    'Number of solutions',
    (position) =>
      claimed ? { kind: 'yesNo', isYes: claimed === COUNTS[position][0] } : wordAnswer(COUNTS[position][0]),
    (position) => COUNTS[position][1],
  );
}

export function positionRequirement(lines: TwoLines, position: 'parallel' | 'perpendicular'): Requirement {
  const [rule, text] =
    position === 'parallel' ? [LINES.mustBeParallel, 'bc = da'] : [LINES.mustBePerpendicular, 'bd + ac = 0'];
  const condition = formula(text, waysOf(lines, exact));
  const [first, second] = lines.map(truthOf);
  const apart = position === 'parallel' && first && second ? [areApart(first, second)] : [];
  return {
    title: 'Parallel and perpendicular lines',
    steps: [aside(rule, condition)],
    conditions: [condition, ...apart.map(({ worked }) => worked)],
    truths: [formula(text, waysOf(lines)), ...apart.map(({ truth }) => truth)],
  };
}

function coefficientsOf(first: Curve, second: Curve): { worked: Values; truth: Values } {
  const read = (curve: Curve): Values => {
    const { at } = termsOfCurve(curve) as Terms;
    return { a: at(1), b: at(0, 1), c: exact(maths('-c', { c: at(0) })) };
  };
  const both = (of: (curve: Curve) => Values): Values =>
    Object.fromEntries(
      [first, second].flatMap((curve, at) =>
        Object.entries(of(curve)).map(([name, value]) => [`${name}_${at + 1}`, value]),
      ),
    );
  return {
    worked: both(read),
    truth: both(({ equation, letters }) => ({ ...sampledLine(equation, letters) })),
  };
}

function areApart(first: Curve, second: Curve): { worked: Statement; truth: Statement } {
  const differ = (values: Values): Statement =>
    compound('or', [formula('a_1 c_2 ≠ a_2 c_1', values), formula('b_1 c_2 ≠ b_2 c_1', values)]);
  const { worked, truth } = coefficientsOf(first, second);
  return { worked: differ(worked), truth: differ(truth) };
}

const DEMANDS: Readonly<
  Record<Count, { readonly name: string; readonly ratios: string; readonly crossed: readonly string[] }>
> = {
  oneSolution: { name: 'one solution', ratios: 'a_1/a_2 ≠ b_1/b_2', crossed: ['a_1 b_2 ≠ a_2 b_1'] },
  noSolution: { name: 'no solution', ratios: 'a_1/a_2 = b_1/b_2 ≠ c_1/c_2', crossed: ['a_1 b_2 = a_2 b_1'] },
  infinitelyMany: {
    name: 'infinitely many solutions',
    ratios: 'a_1/a_2 = b_1/b_2 = c_1/c_2',
    crossed: ['a_1 b_2 = a_2 b_1', 'b_1 c_2 = b_2 c_1', 'a_1 c_2 = a_2 c_1'],
  },
};

export function countRequirement(first: Curve, second: Curve, count: Count): Requirement {
  const { name, ratios, crossed } = DEMANDS[count];
  const { worked, truth } = coefficientsOf(first, second);
  const apart = count === 'noSolution' ? [areApart(first, second)] : [];
  const conditions: Relation[] = crossed.map((text) => formula(text, worked));
  return {
    title: 'Number of solutions',
    steps: [
      aside(LINES.ratios, formula(ratios), name),
      aside(LINES.crossMultiply, compound('lines', conditions.slice(0, 2))),
    ],
    conditions: [...conditions, ...apart.map((each) => each.worked)],
    truths: [...crossed.map((text) => formula(text, truth)), ...apart.map((each) => each.truth)],
  };
}
