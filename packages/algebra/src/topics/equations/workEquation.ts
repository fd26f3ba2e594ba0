import { type Expression, type Relation, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { AnswerOf, Region, Worked } from '../../answers/answer';
import { valueOf } from '../../answers/values';
import { Decline } from '../../core/decline';
import { familyOf } from '../../solving/family';
import { type Context, RelationLine } from '../../solving/line';
import { describe, intersection, isEmpty, isScattered } from '../../solving/region';
import { NO_REAL_SOLUTION, warned } from '../../solving/rewrite';
import { CHECKING } from '../../solving/sentences/checking';
import { type Checked, solveAndCheck } from '../../solving/solveAndCheck';
import { solveEquation } from '../../solving/solver';
import { type Step, step } from '../../steps/step';
import { complexRootsOf } from './complexRoots';
import { EQUATIONS } from './rulebook';

function rootsAnswer(
  unknown: string,
  roots: readonly Expression[],
  steps: readonly Step[],
): AnswerOf<'roots'> {
  const isRealOnly = roots.length === 0 && steps[steps.length - 1]?.shown === NO_REAL_SOLUTION;
  return {
    kind: 'roots',
    unknown,
    roots: roots.map((root) => valueOf(root)),
    ...(isRealOnly && { isRealOnly }),
  };
}

function workFormula(equation: Relation, context: Context): Worked {
  const { steps, roots, isIdentity } = solveEquation(equation, context);
  if (isIdentity)
    throw new Decline(
      'unsupported',
      `This is true for all values, so it cannot be solved for ${context.unknown}.`,
    );
  // With other letters in them, the roots cannot be tried, so there is no check to wait for.
  return {
    title: 'Formula',
    steps: warned(steps, CHECKING.assumesDefined),
    answer: rootsAnswer(context.unknown, roots, steps),
  };
}

/** Complex roots are sought only where both sides are polynomials or fractions of them. */
function overItsNumbers(equation: Relation, context: Context): Context {
  const isAlgebraic =
    !context.complex ||
    ['Linear', 'Quadratic', 'Polynomial', 'Rational'].includes(familyOf(new RelationLine(equation, context)));
  return isAlgebraic ? context : { ...context, complex: false };
}

/** Only the solutions that lie in the region where a condition, such as x < 0, holds. */
function within(checked: Checked, { statement, region: allowed }: Condition, unknown: string): Checked {
  const region = intersection(checked.region, allowed);
  const kept = step(EQUATIONS.keepFitting, describe(region, unknown), statement, !isEmpty(region));
  return { steps: [...checked.steps, kept], region, roots: isScattered(region) ? region.points : null };
}

export interface Condition {
  readonly statement: Statement;
  readonly region: Region;
}

export function workEquation(equation: Relation, given: Context, condition?: Condition): Worked {
  if (variablesOf(equation).length > 1) return workFormula(equation, given);
  const context = overItsNumbers(equation, { ...given, positiveVariables: false });
  const { unknown } = context;
  const checked = solveAndCheck(equation, context, { showsChecks: true });
  const { steps, roots, region } = condition ? within(checked, condition, unknown) : checked;
  const family = familyOf(new RelationLine(equation, context));
  const title = `${family} equation`;
  if (!roots) return { title, steps, answer: { kind: 'region', unknown, region } };
  const answer = rootsAnswer(unknown, roots, steps);
  const more =
    context.complex || context.real || condition || family === 'Linear'
      ? null
      : complexRootsOf(equation, context);
  if (!more || more.roots.length === 0) return { title, steps, answer };
  return {
    title,
    steps: [...steps, ...more.steps],
    answer: { ...answer, complex: more.roots.map((exact) => ({ exact })) },
  };
}
