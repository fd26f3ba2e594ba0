import { type Expression, nodesOf, number, print, product } from '@algebra-photo-solver/notation';
import { fromMonomial, raised, toPolynomial } from '../../core/convert';
import { isLogarithm } from '../../core/logarithm';
import type { Monomial } from '../../core/monomial';
import { numberValue } from '../../core/numbers';
import { indexOf } from '../../core/roots';
import { contains, factorsOf, hasImaginary, hasVariable, keyOf, termsOf, unsigned } from '../../core/shape';
import { splitTerm } from '../../core/term';
import { simplifySides } from '../../simplifying/simplify';
import { gathered } from '../../steps/fold';
import { type Mention, remark, step, type Step, widening } from '../../steps/step';
import type { RelationLine } from '../line';
import { type Rewrite, rewrite } from '../rewrite';
import { BALANCE } from '../sentences/balance';
import { joinTerms, writeTerm } from '../terms';
import { rationalOf, simplest } from '../values';
import { rewriteParts } from './balance';

const MOST_TIDYING_STEPS = 3;

/** √16 + x = log(2, 8) becomes 4 + x = 3. Logs stay while they can be joined with a log of the unknown. */
export function workOutNumbers(line: RelationLine): Rewrite | null {
  const keepsLogs = line.blocks.some(isLogarithm);
  return rewriteParts(line, BALANCE.simplifyNumbers, (node) => {
    if (hasVariable(node) || !['root', 'log', 'call', 'power'].includes(node.kind)) return null;
    if (rationalOf(node) || (keepsLogs && isLogarithm(node))) return node;
    const value = simplest(node, line.context);
    const isSimpler = numberValue(value) !== null || (node.kind === 'root' && keyOf(value) !== keyOf(node));
    return isSimpler ? value : node;
  });
}

/** Only x = (a + b)/2 - b and the like are worth simplifying; a polynomial is already in order. */
function workOutFormula({ left, right, context }: RelationLine): Expression | null {
  if (left.kind !== 'variable' || !contains(right, ({ kind }) => kind === 'fraction' || kind === 'divide'))
    return null;
  const value = simplest(right, context);
  return print(value).length < print(right).length ? value : null;
}

function workOutConstant(line: RelationLine): Expression | null {
  const { left, right } = line;
  // 2^x = 2^5 and 3/x = 6/8 are solved from the form that they are in.
  const isReady =
    left.kind === 'fraction' || (left.kind === 'power' && line.has(left.exponent) && right.kind === 'power');
  if (isReady) return null;
  const value = simplest(right, line.context);
  const helps = left.kind === 'variable' || left.kind === 'power' || numberValue(value) !== null;
  return helps && keyOf(value) !== keyOf(right) ? value : null;
}

/** |x| = 3 + 4 becomes |x| = 7. */
export function workOutRight(line: RelationLine): Rewrite | null {
  const value = line.isolated && (hasVariable(line.right) ? workOutFormula(line) : workOutConstant(line));
  return value && rewrite(step(BALANCE.simplifyRight, line.withSides(line.left, value)));
}

/** As `fromMonomial`, but (√x)^3 is x√x. */
function writeMonomial(line: RelationLine, { coefficient, powers }: Monomial): Expression {
  const kept: Record<string, number> = {};
  const freed: Expression[] = [];
  for (const [name, times] of Object.entries(powers)) {
    const atom = line.context.atoms.treeOf(name);
    const index = atom && indexOf(atom);
    const rest = index ? times % index : times;
    if (atom?.kind === 'root' && index && times >= index)
      freed.push(raised(atom.radicand, (times - rest) / index));
    if (rest > 0) kept[name] = rest;
  }
  const plain = fromMonomial({ coefficient, powers: kept }, line.context);
  if (freed.length === 0) return plain;
  return writeTerm(splitTerm(product([...freed, plain])));
}

/** A number, or such a term as -3x^2. */
function isSimplestTerm(term: Expression): boolean {
  const isAboveOne = (node?: Expression): boolean =>
    node?.kind === 'number' && /^(?:[2-9]|[1-9]\d+)$/.test(node.digits);
  const isLetter = (node?: Expression): boolean =>
    node?.kind === 'variable' ||
    (node?.kind === 'power' && node.base.kind === 'variable' && isAboveOne(node.exponent));
  const size = unsigned(term);
  const [first, second, third] = factorsOf(size);
  return second ? !third && isAboveOne(first) && isLetter(second) : isLetter(size) || isAboveOne(size);
}

/** Null if the term is already one plain monomial. */
function multipliedOut(line: RelationLine, term: Expression, held?: Expression): Expression[] | null {
  if (isSimplestTerm(term)) return null;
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

function needsExpanding(line: RelationLine, side: Expression, held?: Expression): boolean {
  return termsOf(side).some((term) => multipliedOut(line, term, held) !== null);
}

function hasLikeTerms(line: RelationLine, side: Expression, held?: Expression): boolean {
  return side.kind === 'sum' && (line.polynomialOf(side, held)?.terms.length ?? Infinity) < side.terms.length;
}

function isUntidy(line: RelationLine, sides: readonly Expression[], held?: Expression): boolean {
  return sides.some((side) => hasLikeTerms(line, side, held) || needsExpanding(line, side, held));
}

/** A long tidying is one step that opens. */
function simplifierSteps(line: RelationLine): Step[] {
  const all = simplifySides(line.relation, { ...line.context, brief: true });
  const last = all.findIndex(({ shown }) => 'sides' in shown && !isUntidy(line, shown.sides));
  const steps = last < 0 ? all : all.slice(0, last + 1);
  return steps.length > MOST_TIDYING_STEPS ? gathered(steps, remark(BALANCE.simplifySides)) : steps;
}

function expandStep(line: RelationLine, held?: Expression): Step {
  const facts: Mention[] = [];
  const expand = (term: Expression): Expression[] => {
    const parts = multipliedOut(line, term, held);
    if (!parts) return [term];
    // (5 - √x)^2 keeps its order: 25 - 10√x + x.
    const [first] = term.kind === 'power' ? termsOf(term.base) : [];
    if (first && !line.has(first)) parts.reverse();
    facts.push([term, joinTerms(parts)]);
    return parts;
  };
  const sides = line.sides.map((side) => joinTerms(termsOf(side).flatMap(expand)));
  const hasMoreTerms = sides.flatMap(termsOf).length > line.sides.flatMap(termsOf).length;

  const losesRoot = line.blocks.some(
    (block) => block !== held && block.kind !== 'root' && contains(block, (node) => node.kind === 'root'),
  );
  return (losesRoot ? widening : step)(
    BALANCE.multiplyOut,
    line.withSides(...sides),
    { all: facts },
    hasMoreTerms,
  );
}

/** 2(x + 3) - x becomes x + 6 on every side. A `held` block, such as (x - 1)^2, is not opened. */
export function tidySides(line: RelationLine, held?: Expression): Rewrite | null {
  if (!isUntidy(line, line.sides, held)) return null;
  const isPlain = (held?.kind ?? 'variable') === 'variable' && !hasImaginary(line.relation);
  const steps = isPlain && line.sides.every((side) => toPolynomial(side)) ? simplifierSteps(line) : [];
  if (steps.length > 0) return rewrite(...steps);
  if (line.sides.some((side) => needsExpanding(line, side, held))) return rewrite(expandStep(line, held));
  const sides = line.sides.map((side) => {
    const polynomial = hasLikeTerms(line, side, held) && line.polynomialOf(side, held);
    return polynomial ? line.write(polynomial) : side;
  });
  return rewrite(step(BALANCE.combine, line.withSides(...sides)));
}
