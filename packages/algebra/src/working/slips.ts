import { splitTerm } from '../core/term';
import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  compound,
  number,
  type Expression,
  fraction,
  isExpression,
  nodesOf,
  print,
  product,
  type Relation,
  type Statement,
} from '@algebra-photo-solver/notation';
import { numberTree } from '../core/numbers';
import { factorsOf, hasVariable, opposite, termsOf } from '../core/shape';
import { replaceParts } from '../solving/line';
import { isOrdering, isZero, rationalOf, reversed } from '../solving/values';
import { MISREADINGS } from './misreadings';

/** What a line would turn into after a common mistake, and the words for that mistake. */
export interface Slip {
  readonly result: Statement;
  readonly message: string;
}

export function replaced(line: Statement, old: Expression, fresh: Expression): Statement {
  return line === old ? fresh : replaceParts(line, (node) => (node === old ? fresh : null));
}

function signSlips(line: Statement): Slip[] {
  const terms = isExpression(line)
    ? termsOf(line)
    : line.kind === 'relation'
      ? line.sides.flatMap(termsOf)
      : [];
  const sideOf = (term: Expression): Expression | undefined =>
    line.kind === 'relation' ? line.sides.find((side) => termsOf(side).includes(term)) : undefined;
  const isLone = (term: Expression): boolean => sideOf(term) === term;
  return terms
    .filter((term) => !isZero(term))
    .sort((a, b) => Number(isLone(a)) - Number(isLone(b)))
    .map((term) => {
      const size = print(term.kind === 'negate' ? term.operand : term);
      const undo = term.kind === 'negate' ? `add ${size} to` : `subtract ${size} from`;
      const message =
        sideOf(term) && !isLone(term)
          ? `There is a sign slip with ${print(term)}. To move it across, ${undo} both sides, which changes its sign`
          : 'There is a sign slip';
      return { result: replaced(line, term, opposite(term)), message };
    });
}

function scalingSlips(line: Relation): Slip[] {
  const terms = line.sides.flatMap(termsOf).filter((term) => !isZero(term));
  const coefficients = terms.map((term) => splitTerm(term).coefficient);
  const scale = (term: Expression, factor: Rational): Statement =>
    replaced(line, term, product([numberTree(factor), term]));
  const [lettered, plain] = [terms.find(hasVariable), terms.find((term) => !hasVariable(term))];
  const lead = lettered && splitTerm(lettered).coefficient;
  if (!lettered || !lead || lead.isZero()) return [];
  const value = plain && rationalOf(plain);
  if (terms.length === 2 && plain && value && !lead.isOne()) {
    const undo =
      lead.numerator === 1n
        ? `multiply both sides by ${lead.denominator}`
        : `divide both sides by ${lead.toString()}`;
    const becomes = (result: Rational): Statement => replaced(line, plain, numberTree(result.multiply(lead)));
    const advice = `To undo the ${lead.numerator === 1n ? 'division' : 'multiplication'} in ${print(lettered)}, ${undo}`;
    return [
      { result: becomes(value.multiply(lead)), message: `The wrong operation was used. ${advice}` },
      { result: becomes(value.subtract(lead)), message: `The coefficient was subtracted. ${advice}` },
      { result: becomes(lead.divide(value)), message: `The division is upside down. ${advice}` },
    ];
  }
  const denominator = Rational.of(coefficients.map((each) => each.denominator).reduce(lcm));
  return terms.flatMap((term) => {
    const missed = (factor: Rational, done: string): Slip => ({
      result: scale(term, factor),
      message: `The term ${print(term)} was not ${done}. Every term on both sides must be`,
    });
    // It was left as it stood, or only lost its own denominator.
    const multiplied = [...new Set([1n, splitTerm(term).coefficient.denominator])].map((by) =>
      missed(Rational.of(by).divide(denominator), `multiplied by ${denominator.toString()}`),
    );
    return lead.isInteger() ? [...multiplied, missed(lead, `divided by ${lead.toString()}`)] : multiplied;
  });
}

/** Slips with the two sides as wholes. */
function balanceSlips(line: Relation): Slip[] {
  const [left, right, third] = line.sides;
  if (!left || !right || third) return [];
  const becoming = (a: Expression, b: Expression, message: string): Slip => ({
    result: { ...line, sides: [a, b] },
    message,
  });
  if (left.kind === 'fraction' && right.kind === 'fraction')
    return [
      becoming(
        product([left.numerator, left.denominator]),
        product([right.numerator, right.denominator]),
        'To cross-multiply, multiply each numerator by the denominator on the other side',
      ),
    ];
  if (left.kind === 'root' && left.index === null)
    return [right, product([number(2), right])].map((side) =>
      becoming(left.radicand, side, 'To undo a square root, square both sides'),
    );
  if (left.kind === 'power' && left.base.kind === 'variable')
    return [
      becoming(left.base, fraction(right, left.exponent), 'A power is undone by a root, not by dividing'),
    ];
  const factors = factorsOf(left).filter(hasVariable);
  if (factors.length > 1 && !isZero(right)) {
    const cases = factors.map((factor): Relation => ({ ...line, sides: [factor, right] }));
    const message = 'A product splits into cases only when it equals 0. Get 0 on one side first';
    return [compound('or', cases), ...cases].map((result) => ({ result, message }));
  }
  return line.sides
    .flatMap((side) => (side.kind === 'sum' ? side.terms : []))
    .map((term) => ({
      result: replaced(line, term, number(0)),
      message: `The term ${print(term)} was taken from one side only. Do the same to both sides`,
    }));
}

function directionSlips(line: Relation): Slip[] {
  if (!line.signs.some(isOrdering)) return [];
  const hasNegative = line.sides
    .flatMap(termsOf)
    .some((term) => hasVariable(term) && splitTerm(term).coefficient.isNegative());
  const message = hasNegative
    ? 'The inequality sign was not flipped. Multiplying or dividing both sides by a negative number reverses it'
    : 'The inequality sign points the wrong way. It reverses only when you swap the sides, or multiply or divide by a negative number';
  return [{ result: { ...line, signs: line.signs.map(reversed) }, message }];
}

/** The mistakes that could be made in working out a part of a line. */
export function misreadingsOf(line: Statement): Slip[] {
  return nodesOf(line).flatMap((node) =>
    MISREADINGS.flatMap((misreadings) => misreadings(node)).map(([wrong, message]) => ({
      result: replaced(line, node, wrong),
      message,
    })),
  );
}

/** The mistakes that change a line's terms, as against how it is scaled. */
export function carelessSlips(line: Statement): Slip[] {
  return [...misreadingsOf(line), ...signSlips(line)];
}

/** The common mistakes that could be made from a line, the more particular ones first. */
export function slipsFrom(line: Statement): Slip[] {
  if (line.kind === 'relation') {
    return [
      ...misreadingsOf(line),
      ...directionSlips(line),
      ...signSlips(line),
      ...scalingSlips(line),
      ...balanceSlips(line),
    ];
  }
  if (line.kind !== 'compound') return carelessSlips(line);
  return line.parts.flatMap((part) =>
    slipsFrom(part).map(({ result, message }) => ({
      result: { ...line, parts: line.parts.map((each) => (each === part ? result : each)) },
      message,
    })),
  );
}
