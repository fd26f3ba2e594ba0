import { type Expression, print, type Relation, variablesOf } from '@algebra-photo-solver/notation';
import { withApproximation } from '../../core/constants';
import { Decline } from '../../core/decline';
import { hasImaginary } from '../../core/shape';
import { describe } from '../../solving/region';
import { type Checked, solveAndCheck } from '../../solving/solveAndCheck';
import { type Context, Line } from '../../solving/line';
import { ALL_REALS, lineText, type Move, NO_REAL_SOLUTION, NO_SOLUTION } from '../../solving/moves';
import { solveEquation } from '../../solving/solver';
import { familyOf } from '../../solving/family';

/** Worked, but with its lines still as trees. */
export interface Solution {
  readonly topic: string;
  readonly moves: readonly Move[];
  readonly answer: string;
  /** What to say in place of the usual warning, where a step may add solutions. */
  readonly warning?: string;
}

/** "√2 ≈ 1.414213562" for an irrational number. A decimal that needs a power of ten is no easier to read, so it is left off. */
export function valueText(value: Expression): string {
  const text = hasImaginary(value) ? print(value) : withApproximation(value);
  return /≈.*\^/.test(text) ? print(value) : text;
}

function rootsText(roots: readonly Expression[], moves: readonly Move[], unknown: string): string {
  if (roots.length > 0) return roots.map((root) => `${unknown} = ${valueText(root)}`).join(' or ');
  return moves[moves.length - 1]?.line === NO_REAL_SOLUTION ? NO_REAL_SOLUTION : NO_SOLUTION;
}

function answerOf({ roots, moves, region }: Checked, unknown: string): string {
  if (roots) return rootsText(roots, moves, unknown);
  const text = lineText(describe(region, unknown));
  return region.points.length > 0 && !region.between.includes(false) ? `${ALL_REALS}, ${text}` : text;
}

function workFormula(equation: Relation, context: Context): Solution {
  const { moves, roots, isIdentity } = solveEquation(equation, context);
  if (isIdentity)
    throw new Decline(
      'unsupported',
      `This is true for all values, so it cannot be solved for ${context.unknown}.`,
    );
  // With other letters in them, the roots cannot be tried, so there is no check to wait for.
  const warning = 'This assumes values for which the formula is defined.';
  return { topic: 'Formula', moves, warning, answer: rootsText(roots, moves, context.unknown) };
}

/** Complex roots are sought only where both sides are polynomials or fractions of them. */
function overItsNumbers(equation: Relation, context: Context): Context {
  const isAlgebraic =
    !context.complex ||
    ['Linear', 'Quadratic', 'Polynomial', 'Rational'].includes(familyOf(new Line(equation, context)));
  return isAlgebraic ? context : { ...context, complex: false };
}

export function workEquation(equation: Relation, given: Context): Solution {
  if (variablesOf(equation).length > 1) return workFormula(equation, given);
  const context = overItsNumbers(equation, { ...given, positiveVariables: false });
  const checked = solveAndCheck(equation, context, { showsChecks: true });
  return {
    topic: `${familyOf(new Line(equation, context))} equation`,
    moves: checked.moves,
    answer: answerOf(checked, context.unknown),
  };
}
