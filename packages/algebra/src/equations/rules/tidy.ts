import { Rational } from '@algebra-photo-solver/calculator';
import { type Expression, nodesOf, number, print } from '@algebra-photo-solver/notation';
import { fromMonomial, raised, toPolynomial } from '../../core/convert';
import type { Monomial } from '../../core/monomial';
import { numberValue } from '../../core/numbers';
import { contains, hasVariable, keyOf, termsOf } from '../../core/shape';
import { simplifySides } from '../../expressions/simplify';
import { type Line, replaceParts } from '../line';
import { borrowed, listed, type Move, move, type Rewrite, rewrite, widening } from '../moves';
import { joinTerms, splitTerm, writeTerm } from '../terms';
import { isImaginary, rationalOf, simplest } from '../values';
import { logOf } from './logarithm';

/** √16 + x = log(2, 8) becomes 4 + x = 3. Logs stay while they can be joined with a log of the unknown. */
export function workOutNumbers(line: Line): Rewrite | null {
  const keepsLogs = line.blocks.some((block) => logOf(block) !== null);
  const facts: string[] = [];
  const worked = replaceParts(line.relation, (node) => {
    if (hasVariable(node) || !['root', 'log', 'call', 'power'].includes(node.kind)) return null;
    if (rationalOf(node) || (keepsLogs && logOf(node))) return node;
    const value = simplest(node, line.context);
    const isSimpler = numberValue(value) !== null || (node.kind === 'root' && keyOf(value) !== keyOf(node));
    if (isSimpler) facts.push(`${print(node)} = ${print(value)}`);
    return isSimpler ? value : node;
  });
  return facts.length > 0
    ? rewrite(move(worked, `Simplify the numbers: ${listed([...new Set(facts)])}`))
    : null;
}

/** As `fromMonomial`, but (√x)^3 is x√x. */
function writeMonomial(line: Line, { coefficient, powers }: Monomial): Expression {
  const kept: Record<string, number> = {};
  const freed: Expression[] = [];
  for (const [name, times] of Object.entries(powers)) {
    const atom = line.context.atoms.treeOf(name);
    const index = atom?.kind === 'root' ? rationalOf(atom.index ?? number(2))?.toNumber() : undefined;
    const rest = index === undefined ? times : times % index;
    if (atom?.kind === 'root' && index && times >= index)
      freed.push(raised(atom.radicand, (times - rest) / index));
    if (rest > 0) kept[name] = rest;
  }
  const plain = fromMonomial({ coefficient, powers: kept }, line.context);
  if (freed.length === 0) return plain;
  const parts = [...freed, plain].map(splitTerm);
  return writeTerm({
    coefficient: parts.reduce((total, part) => total.multiply(part.coefficient), Rational.ONE),
    above: parts.flatMap(({ above }) => above),
    below: parts.flatMap(({ below }) => below),
  });
}

/** Null if the term is already one plain monomial. */
function multipliedOut(line: Line, term: Expression, held?: Expression): Expression[] | null {
  const monomials = line.polynomialOf(term, held)?.terms;
  if (!monomials) return null;
  const parts = monomials.map((monomial) => writeMonomial(line, monomial));
  const [only = number(0)] = parts;
  const hasSum = splitTerm(term).above.some((factor) => factor.kind === 'sum');
  const hasRootPower = monomials.some(
    (monomial, at) => keyOf(parts[at] ?? only) !== keyOf(fromMonomial(monomial, line.context)),
  );
  const isPlain =
    parts.length < 2 && !hasSum && !hasRootPower && nodesOf(term).length <= nodesOf(only).length;
  return isPlain ? null : parts;
}

function needsExpanding(line: Line, side: Expression, held?: Expression): boolean {
  return termsOf(side).some((term) => multipliedOut(line, term, held) !== null);
}

function hasLikeTerms(line: Line, side: Expression, held?: Expression): boolean {
  return side.kind === 'sum' && (line.polynomialOf(side, held)?.terms.length ?? Infinity) < side.terms.length;
}

function isUntidy(line: Line, sides: readonly Expression[], held?: Expression): boolean {
  return sides.some((side) => hasLikeTerms(line, side, held) || needsExpanding(line, side, held));
}

function simplifierMoves(line: Line): Move[] {
  const moves: Move[] = [];
  for (const { sides, explanation } of simplifySides([...line.sides], { ...line.context, brief: true })) {
    moves.push(borrowed(line.withSides(...sides), explanation));
    if (!isUntidy(line, sides)) break;
  }
  return moves;
}

function expandMove(line: Line, held?: Expression): Move {
  const sides = line.sides.map((side) =>
    joinTerms(termsOf(side).flatMap((term) => multipliedOut(line, term, held) ?? [term])),
  );
  const hasBrackets = line.sides.some((side) =>
    termsOf(side).some((term) => (multipliedOut(line, term, held)?.length ?? 0) > 1),
  );
  const action = hasBrackets ? 'Multiply out the parentheses' : 'Simplify each term';
  const losesRoot = line.blocks.some(
    (block) => block !== held && block.kind !== 'root' && contains(block, (node) => node.kind === 'root'),
  );
  return (losesRoot ? widening : move)(line.withSides(...sides), action);
}

/** 2(x + 3) - x becomes x + 6 on every side. A `held` block, such as (x - 1)^2, is not opened. */
export function tidySides(line: Line, held?: Expression): Rewrite | null {
  if (!isUntidy(line, line.sides, held)) return null;
  const isPlain = (held?.kind ?? 'variable') === 'variable' && !isImaginary(line.relation);
  const moves = isPlain && line.sides.every((side) => toPolynomial(side)) ? simplifierMoves(line) : [];
  if (moves.length > 0) return rewrite(...moves);
  if (line.sides.some((side) => needsExpanding(line, side, held))) return rewrite(expandMove(line, held));
  const sides = line.sides.map((side) => {
    const polynomial = hasLikeTerms(line, side, held) && line.polynomialOf(side, held);
    return polynomial ? line.write(polynomial) : side;
  });
  return rewrite(move(line.withSides(...sides), 'Combine like terms'));
}
