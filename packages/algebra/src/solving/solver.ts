import { type Expression, type Relation, sameTree } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { MAX_STEPS, spend, tooLarge } from '../core/limits';
import { distinct } from '../core/shape';
import type { Step } from '../steps/step';
import { sideBySide } from './cases';
import { type Context, RelationLine, type Tactic } from './line';
import type { Rewrite } from './rewrite';
import { openAbsoluteValue, splitAbsoluteValue, splitAtCorners } from './rules/absolute';
import { condenseLogarithms } from './rules/condense';
import {
  clearDenominators,
  clearOnlyDenominator,
  crossMultiply,
  crossMultiplyNumbers,
} from './rules/denominators';
import { isolateBlock } from './rules/isolate';
import { equateLetterPowers } from './rules/letterBase';
import { bringPowerDown, changeBase, removeLogarithm } from './rules/logarithm';
import { factorLeft, standardForm, zeroOnTheRight, zeroProduct } from './rules/polynomial';
import { takeEveryRoot, takeRoot } from './rules/powers';
import {
  completeTheSquare,
  explainNoFactors,
  perfectSquareOnTheLeft,
  quadraticFormula,
  quadraticOf,
} from './rules/quadratic';
import { exponentsToRoots, negativeEvenRoot, removeRadical } from './rules/radical';
import { substituteLetter } from './rules/substitution';
import { tidySides, workOutNumbers, workOutRight } from './rules/tidy';
import { equatePowers, separatePowers } from './rules/unknownExponent';
import { unknownIsGone } from './rules/verdict';
import { isZero, rationalOf } from './values';

/** Steps, and the values that they end in. Those are candidates: they have not been put back in. */
export interface Candidates {
  readonly steps: readonly Step[];
  readonly roots: readonly Expression[];
  /** Some case ended in a line that is always true. */
  readonly isIdentity: boolean;
}

/** A quadratic is solved the way the student asked, even where another way is shorter. */
function askedMethod(line: RelationLine): Rewrite | null {
  const { method } = line.context;
  if (method === null || !quadraticOf(line)) return null;
  if (method === 'quadratic-formula') return standardForm(line) ?? quadraticFormula(line);
  if (method === 'factoring') {
    return (
      zeroProduct(line) ??
      (isZero(line.right) ? takeRoot(line) : null) ??
      standardForm(line) ??
      factorLeft(line) ??
      explainNoFactors(line, quadraticFormula(line))
    );
  }
  if (method !== 'completing-the-square' && method !== 'square-roots') return null;
  return isolateBlock(line) ?? takeRoot(line) ?? perfectSquareOnTheLeft(line) ?? completeTheSquare(line);
}

function substitution(line: RelationLine): Rewrite | null {
  return substituteLetter(line, solveEquation);
}

/** x - 6√x + 8 = 0 is set as a quadratic in √x, but √x + 6 = x as an equation to square. */
function substitutionInStandardForm(line: RelationLine): Rewrite | null {
  return isZero(line.right) ? substitution(line) : null;
}

/** Fractional, negative and unknown exponents. A whole power of a sum, as squaring leaves, is multiplied out. */
function substitutionForExponents(line: RelationLine): Rewrite | null {
  const hasOddExponent = (block: Expression): boolean =>
    block.kind === 'power' && !(block.exponent.kind === 'number' && rationalOf(block.exponent)?.isInteger());
  return line.blocks.some(hasOddExponent) ? substitution(line) : null;
}

function factorOrUseFormula(line: RelationLine): Rewrite | null {
  return line.polynomial() && (factorLeft(line) ?? quadraticFormula(line));
}

/** In teaching order: the first tactic that applies makes the next line. */
const TACTICS: readonly Tactic[] = [
  unknownIsGone,
  askedMethod,
  zeroProduct,
  // Logarithms and exponents, while their numbers are still as written.
  changeBase,
  bringPowerDown,
  removeLogarithm,
  equateLetterPowers,
  equatePowers,
  condenseLogarithms,
  // The unknown in one block: get that alone, then undo it.
  workOutNumbers,
  crossMultiplyNumbers,
  isolateBlock,
  takeRoot,
  negativeEvenRoot,
  splitAbsoluteValue,
  // Polynomials, and what can be turned into one.
  separatePowers,
  substitutionInStandardForm,
  perfectSquareOnTheLeft,
  standardForm,
  factorOrUseFormula,
  takeEveryRoot,
  substitutionForExponents,
  exponentsToRoots,
  crossMultiply,
  clearOnlyDenominator,
  clearDenominators,
  tidySides,
  removeRadical,
  splitAtCorners,
  openAbsoluteValue,
  // Last resorts, for mixtures such as x(e^x) = 2e^x.
  substitution,
  factorLeft,
  zeroOnTheRight,
];

export function firstRewrite(tactics: readonly Tactic[], line: RelationLine): Rewrite | null {
  for (const tactic of tactics) {
    const result = tactic(line);
    if (result) return result;
  }
  return null;
}

function stuck(line: RelationLine): Decline {
  const degree = line.polynomial()?.degree(line.unknown) ?? 0;
  const message =
    degree > 2
      ? `This leads to a polynomial of degree ${degree} that does not factor, so school algebra cannot solve it exactly.`
      : 'School algebra has no exact method for this equation.';
  return new Decline('unsupported', message);
}

const WORK_PER_LINE = 400;

/** `path` holds the lines that led here, so that rules which undo each other end in a refusal. */
function solveFrom(equation: Relation, context: Context, path: readonly Relation[]): Candidates {
  if (path.length > MAX_STEPS / 2) throw tooLarge('This equation is');
  spend(WORK_PER_LINE);
  const line = new RelationLine(equation, context);
  const evaluated = workOutRight(line);
  if (line.isolated?.kind === 'variable') {
    const root = evaluated && evaluated.next !== 'always' ? evaluated.next[0]?.sides[1] : undefined;
    return { steps: evaluated?.steps ?? [], roots: [root ?? line.right], isIdentity: false };
  }
  const isRepeat = path.some((earlier) => sameTree(earlier, equation));
  const result = isRepeat ? null : (evaluated ?? firstRewrite(TACTICS, line));
  if (!result) throw stuck(line);
  if (result.next === 'always') return { steps: result.steps, roots: [], isIdentity: true };
  const rest = solveCases(result.next, context, [...path, equation]);
  const steps = [...result.steps, ...rest.steps];
  if (steps.length > MAX_STEPS) throw tooLarge('This equation is');
  return { ...rest, steps };
}

/** Solves equations that are joined by "or". */
export function solveCases(
  equations: readonly Relation[],
  context: Context,
  path: readonly Relation[] = [],
): Candidates {
  const cases = equations.map((start) => ({ start, ...solveFrom(start, context, path) }));
  return {
    steps: sideBySide('or', cases),
    roots: distinct(cases.flatMap(({ roots }) => roots)),
    isIdentity: cases.some(({ isIdentity }) => isIdentity),
  };
}

export function solveEquation(equation: Relation, context: Context): Candidates {
  return solveFrom(equation, context, []);
}
