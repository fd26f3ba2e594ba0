import {
  type Expression,
  negate,
  point,
  type Relation,
  relation,
  sameTree,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import { wordAnswer } from '../../answers/values';
import { Decline } from '../../core/decline';
import { type Curve, type Terms, termsOfCurve } from '../../plane/curve';
import {
  exact,
  formula,
  type Found,
  isNil,
  known,
  maths,
  ONE,
  summary,
  workedOut,
  ZERO,
} from '../../plane/maths';
import { numbered, type Pair } from '../../plane/points';
import { sampledLine } from '../../plane/sampled';
import { plus, times } from '../../plane/writing';
import { aside, type Step } from '../../steps/step';
import { solveEquation } from '../../toolkit';
import { LINES } from './rules';

/** Null is the slope of a vertical line. */
export type Slope = Expression | null;

/** Which way a line goes. The check uses `run` and `rise`, and the steps `slope`. */
export interface Direction {
  readonly run: Expression;
  readonly rise: Expression;
  slope(): Found<Slope>;
}

const NO_SLOPE = { answer: wordAnswer('undefined') };

function slopeIs(slope: Slope): Step['shown'] {
  return slope ? formula('m = s', { s: slope }) : NO_SLOPE;
}

export const VERTICAL: Direction = {
  run: ZERO,
  rise: ONE,
  slope: () => ({ steps: [aside(LINES.upright, NO_SLOPE)], value: null }),
};

export const HORIZONTAL: Direction = {
  run: ONE,
  rise: ZERO,
  slope: () => ({ steps: [aside(LINES.level, slopeIs(ZERO))], value: ZERO }),
};

export function withSlope(slope: Expression): Direction {
  return { run: ONE, rise: slope, slope: () => known(exact(slope)) };
}

export function between(first: Pair, second: Pair): Direction {
  const values = numbered(first, second);
  const [run, rise] = [maths('x_2 - x_1', values), maths('y_2 - y_1', values)];
  if (isNil(run) && isNil(rise))
    throw new Decline('unsupported', 'The two points are the same, so they do not fix a line.');
  return {
    run,
    rise,
    slope() {
      const start = aside(
        LINES.slopeFormula,
        formula('m = (y_2 - y_1)/(x_2 - x_1)'),
        point(first),
        point(second),
      );
      const quotient = maths('(y_2 - y_1)/(x_2 - x_1)', values);
      if (isNil(run))
        return { steps: [start, aside(LINES.sameX, formula('m = q', { q: quotient }))], value: null };
      const { steps, value } = workedOut(LINES.slopeValue, 'm', quotient);
      return { steps: [start, ...steps], value };
    },
  };
}

/** y = mx + b */
export function slopeInterceptOf(
  { letters }: Pick<Curve, 'letters'>,
  slope: Expression,
  height: Expression,
): Relation {
  return relation(variable(letters[1]), '=', sum([...times(slope, variable(letters[0])), ...plus(height)]));
}

/** A line's equation as y = mx + b. Null for a vertical one. */
export function solvedForY(
  line: Curve,
): Found<{ equation: Relation; slope: Expression; height: Expression }> | null {
  const { at } = termsOfCurve(line) as Terms;
  if (isNil(at(0, 1))) return null;
  const moved = (coefficient: Expression): Expression =>
    exact(maths('-a/b', { a: coefficient, b: at(0, 1) }));
  const [slope, height] = [moved(at(1)), moved(at(0))];
  const equation = slopeInterceptOf(line, slope, height);
  const value = { equation, slope, height };
  if (sameTree(equation, line.equation)) return known(value);
  const up = line.letters[1];
  return {
    steps: [summary(LINES.solveForY, equation, solveEquation(line.equation, up).steps, up, line.equation)],
    value,
  };
}

export function along(line: Curve): Direction {
  const { a, b } = sampledLine(line.equation, line.letters);
  return {
    run: b,
    rise: negate(a),
    slope() {
      const solved = solvedForY(line);
      if (!solved) return { steps: [aside(LINES.noY, line.equation, line.letters[1])], value: null };
      const { equation, slope } = solved.value;
      return {
        steps: [...solved.steps, aside(LINES.readSlope, slopeIs(slope), equation, line.letters[0])],
        value: slope,
      };
    },
  };
}

export function parallelTo(other: Direction): Direction {
  return {
    ...other,
    slope() {
      const { steps, value } = other.slope();
      return { steps: value ? [...steps, aside(LINES.parallel, slopeIs(value))] : steps, value };
    },
  };
}

function turned(slope: Slope): Found<Slope> {
  if (!slope) return { steps: [aside(LINES.turned, slopeIs(ZERO), 'vertical', 'horizontal')], value: ZERO };
  if (isNil(slope)) return { steps: [aside(LINES.turned, NO_SLOPE, 'horizontal', 'vertical')], value: null };
  const value = exact(maths('-1/m', { m: slope }));
  return { steps: [aside(LINES.perpendicular, slopeIs(value), slope)], value };
}

export function perpendicularTo(other: Direction, ...opening: readonly Step[]): Direction {
  return {
    run: negate(other.rise),
    rise: other.run,
    slope() {
      const first = other.slope();
      const { steps, value } = turned(first.value);
      return { steps: [...opening, ...first.steps, ...steps], value };
    },
  };
}
