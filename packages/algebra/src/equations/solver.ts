import { type Expression, print, type Relation } from '@algebra-photo-solver/notation';
import { Decline } from '../core/decline';
import { MAX_STEPS, spend, tooLarge } from '../core/limits';
import { numberValue } from '../core/numbers';
import { contains, hasVariable, keyOf } from '../core/shape';
import { sideBySide } from './cases';
import { type Context, distinct, Line, type Rule } from './line';
import { type Move, move, type Rewrite, rewrite } from './moves';
import { openAbsoluteValue, splitAbsoluteValue } from './rules/absolute';
import { clearDenominators } from './rules/denominators';
import { equatePowers, separatePowers } from './rules/exponential';
import { isolateBlock } from './rules/isolate';
import { changeBase, condenseLogarithms, removeLogarithm } from './rules/logarithm';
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
import { tidySides, workOutNumbers } from './rules/tidy';
import { unknownIsGone } from './rules/verdict';
import { isZero, simplest } from './values';

/** Moves, and the values that they end in. Those are candidates: they have not been put back in. */
export interface Solved {
  readonly moves: readonly Move[];
  readonly roots: readonly Expression[];
  /** Some case ended in a line that is always true. */
  readonly isIdentity: boolean;
}

/** |x| = 3 + 4 becomes |x| = 7. */
export function workOutRight(line: Line): Rewrite | null {
  const { left, right, context } = line;
  const isFinal = left.kind === 'variable';
  if (!line.isolated || (hasVariable(right) && !(isFinal && contains(right, isFraction)))) return null;
  // 2^x = 2^5 and e^x = e^2 are solved from the form they are in.
  if (!isFinal && left.kind === 'power' && line.has(left.exponent) && right.kind === 'power') return null;
  if (!isFinal && !numberValue(simplest(right, context)) && left.kind !== 'power') return null;
  const value = simplest(right, context);
  const isSame =
    keyOf(value) === keyOf(right) || (hasVariable(right) && print(value).length >= print(right).length);
  return isSame ? null : rewrite(move(line.withSides(left, value), 'Simplify the right side'));
}

function isFraction(node: Expression): boolean {
  return node.kind === 'fraction' || node.kind === 'divide';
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

const substitution: Rule = (line) => substituteLetter(line, solveEquation);

/** In teaching order: the first rule that applies makes the next line. */
const RULES: readonly Rule[] = [
  unknownIsGone,
  askedMethod,
  zeroProduct,
  changeBase,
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
  (line) => (line.blocks.some((block) => block.kind === 'power') ? substitution(line) : null),
  exponentsToRoots,
  clearDenominators,
  (line) => tidySides(line),
  removeRadical,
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
      ? `${print(line.left)} has no rational factors, so school algebra cannot find its roots exactly.`
      : `I have no exact method for ${print(line.relation)}.`;
  return new Decline('unsupported', message);
}

const WORK_PER_LINE = 400;

function solveFrom(equation: Relation, context: Context, depth: number): Solved {
  if (depth > MAX_STEPS / 2) throw tooLarge('This equation is');
  spend(WORK_PER_LINE);
  const line = new Line(equation, context);
  const evaluated = workOutRight(line);
  if (line.isolated?.kind === 'variable') {
    const root = evaluated && evaluated.next !== 'always' ? evaluated.next[0]?.sides[1] : undefined;
    return { moves: evaluated?.moves ?? [], roots: [root ?? line.right], isIdentity: false };
  }
  const result = evaluated ?? firstRewrite(RULES, line);
  if (!result) throw stuck(line);
  if (result.next === 'always') return { moves: result.moves, roots: [], isIdentity: true };
  const rest = solveCases(result.next, context, depth + 1);
  const moves = [...result.moves, ...rest.moves];
  if (moves.length > MAX_STEPS) throw tooLarge('This equation is');
  return { ...rest, moves };
}

/** Solves equations that are joined by "or". */
export function solveCases(equations: readonly Relation[], context: Context, depth = 0): Solved {
  const cases = equations.map((start) => ({ start, ...solveFrom(start, context, depth) }));
  return {
    moves: sideBySide('or', cases),
    roots: distinct(cases.flatMap(({ roots }) => roots)),
    isIdentity: cases.some(({ isIdentity }) => isIdentity),
  };
}

export function solveEquation(equation: Relation, context: Context): Solved {
  return solveFrom(equation, context, 0);
}
