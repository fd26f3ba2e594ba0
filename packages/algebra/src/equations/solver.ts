import {
  type Expression,
  type ExpressionOf,
  print,
  type Relation,
  sameTree,
} from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { MAX_STEPS, spend, tooLarge } from '../core/limits';

import { sideBySide } from './cases';
import { type Context, distinct, Line, type Rule } from './line';
import { type Move, type Rewrite } from './moves';
import { openAbsoluteValue, splitAbsoluteValue, splitAtCorners } from './rules/absolute';
import { clearDenominators, crossMultiply } from './rules/denominators';
import { equatePowers, separatePowers } from './rules/exponential';
import { isolateBlock } from './rules/isolate';
import { bringPowerDown, changeBase, condenseLogarithms, removeLogarithm } from './rules/logarithm';
import { factorLeft, standardForm, zeroOnTheRight, zeroProduct } from './rules/polynomial';
import { takeRoot } from './rules/powers';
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
import { unknownIsGone } from './rules/verdict';
import { isZero } from './values';

/** Moves, and the values that they end in. Those are candidates: they have not been put back in. */
export interface Solved {
  readonly moves: readonly Move[];
  readonly roots: readonly Expression[];
  /** Some case ended in a line that is always true. */
  readonly isIdentity: boolean;
}

/** A quadratic is solved the way the student asked, even where another way is shorter. */
function askedMethod(line: Line): Rewrite | null {
  const { method } = line.context;
  if (method === null || !quadraticOf(line)) return null;
  if (method === 'quadratic-formula') return standardForm(line) ?? quadraticFormula(line);
  if (method === 'factoring') {
    return (
      zeroProduct(line) ??
      standardForm(line) ??
      factorLeft(line) ??
      explainNoFactors(line, quadraticFormula(line))
    );
  }
  if (method !== 'completing-the-square' && method !== 'square-roots') return null;
  return isolateBlock(line) ?? takeRoot(line) ?? perfectSquareOnTheLeft(line) ?? completeTheSquare(line);
}

/** A whole power of a sum, as squaring both sides leaves, is better multiplied out. */
function isOpenable({ base, exponent }: ExpressionOf<'power'>): boolean {
  return base.kind === 'sum' && exponent.kind === 'number' && !exponent.digits.includes('.');
}

const substitution: Rule = (line) => substituteLetter(line, solveEquation);

/** In teaching order: the first rule that applies makes the next line. */
const RULES: readonly Rule[] = [
  unknownIsGone,
  askedMethod,
  zeroProduct,
  changeBase,
  bringPowerDown,
  removeLogarithm,
  (line) => (line.blocks.length > 1 || line.isolated ? equatePowers(line) : null),
  condenseLogarithms,
  workOutNumbers,
  isolateBlock,
  takeRoot,
  negativeEvenRoot,
  splitAbsoluteValue,
  separatePowers,
  (line) => (isZero(line.right) ? substitution(line) : null),
  perfectSquareOnTheLeft,
  standardForm,
  (line) => (line.polynomial() ? (factorLeft(line) ?? quadraticFormula(line)) : null),
  (line) =>
    line.blocks.some((block) => block.kind === 'power' && !isOpenable(block)) ? substitution(line) : null,
  exponentsToRoots,
  crossMultiply,
  clearDenominators,
  (line) => tidySides(line),
  removeRadical,
  splitAtCorners,
  openAbsoluteValue,
  substitution,
  factorLeft,
  zeroOnTheRight,
];

export function firstRewrite(rules: readonly Rule[], line: Line): Rewrite | null {
  for (const rule of rules) {
    const result = rule(line);
    if (result) return result;
  }
  return null;
}

function stuck(line: Line): Decline {
  const degree = line.polynomial()?.degree(line.unknown) ?? 0;
  const message =
    degree > 2
      ? `School algebra has no exact method for ${print(line.relation)}, which does not factor.`
      : 'School algebra has no exact method for this equation.';
  return new Decline('unsupported', message);
}

const WORK_PER_LINE = 400;

/** `path` holds the lines that led here, so that rules which undo each other end in a refusal. */
function solveFrom(equation: Relation, context: Context, path: readonly Relation[]): Solved {
  if (path.length > MAX_STEPS / 2) throw tooLarge('This equation is');
  spend(WORK_PER_LINE);
  const line = new Line(equation, context);
  const evaluated = workOutRight(line);
  if (line.isolated?.kind === 'variable') {
    const root = evaluated && evaluated.next !== 'always' ? evaluated.next[0]?.sides[1] : undefined;
    return { moves: evaluated?.moves ?? [], roots: [root ?? line.right], isIdentity: false };
  }
  const isRepeat = path.some((earlier) => sameTree(earlier, equation));
  const result = isRepeat ? null : (evaluated ?? firstRewrite(RULES, line));
  if (!result) throw stuck(line);
  if (result.next === 'always') return { moves: result.moves, roots: [], isIdentity: true };
  const rest = solveCases(result.next, context, [...path, equation]);
  const moves = [...result.moves, ...rest.moves];
  if (moves.length > MAX_STEPS) throw tooLarge('This equation is');
  return { ...rest, moves };
}

/** Solves equations that are joined by "or". */
export function solveCases(
  equations: readonly Relation[],
  context: Context,
  path: readonly Relation[] = [],
): Solved {
  const cases = equations.map((start) => ({ start, ...solveFrom(start, context, path) }));
  return {
    moves: sideBySide('or', cases),
    roots: distinct(cases.flatMap(({ roots }) => roots)),
    isIdentity: cases.some(({ isIdentity }) => isIdentity),
  };
}

export function solveEquation(equation: Relation, context: Context): Solved {
  return solveFrom(equation, context, []);
}
