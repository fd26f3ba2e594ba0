import { splitTerm } from '../core/term';
import { lcm, Rational } from '@algebra-photo-solver/calculator';
import {
  type Expression,
  fraction,
  isExpression,
  negate,
  nodesOf,
  power,
  print,
  product,
  type Relation,
  type Statement,
  sum,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { numberTree } from '../core/numbers';
import { hasVariable, keyOf, opposite, termsOf } from '../core/shape';
import { replaceParts } from '../solving/line';
import { multiplied } from '../solving/terms';
import { isOrdering, isZero, rationalOf, reversed } from '../solving/values';

/** What a line would turn into after a common mistake, and the words for that mistake. */
export interface Slip {
  readonly result: Statement;
  readonly message: string;
}

type Misreading = readonly [wrong: Expression, message: string];

function expanded(tree: Expression): string {
  const polynomial = toPolynomial(tree);
  return polynomial ? `: ${print(tree)} = ${print(fromPolynomial(polynomial))}` : '';
}

function misdistributed(node: Expression): Misreading[] {
  const { coefficient, above, below } = splitTerm(node);
  const bracket = above.find((factor) => factor.kind === 'sum');
  if (
    !bracket ||
    bracket === node ||
    below.length > 0 ||
    above.filter((factor) => factor.kind === 'sum').length > 1
  )
    return [];
  const outside = multiplied(numberTree(coefficient), product(above.filter((factor) => factor !== bracket)));
  const [first = bracket, ...others] = termsOf(bracket);
  const head = product([outside, first]);
  const missed: Misreading = [
    sum([head, ...others]),
    `${print(outside) === '-1' ? 'The minus sign' : `The factor ${print(outside)}`} was not distributed to every term in the parentheses${expanded(node)}`,
  ];
  const unsigned: Misreading = [
    sum([head, product([opposite(outside), sum(others)])]),
    `The minus sign was not distributed. It changes the sign of every term in the parentheses${expanded(node)}`,
  ];
  return coefficient.isNegative() ? [missed, unsigned] : [missed];
}

function missquared(node: Expression): Misreading[] {
  if (node.kind !== 'power' || node.base.kind !== 'sum') return [];
  const message = `A sum cannot be raised to a power term by term, because that loses the middle terms${expanded(node)}`;
  const raise = (term: Expression): Expression => power(term, node.exponent);
  const keepingSigns = node.base.terms.map((term) =>
    term.kind === 'negate' ? negate(raise(term.operand)) : raise(term),
  );
  return [
    [sum(node.base.terms.map(raise)), message],
    [sum(keepingSigns), message],
  ];
}

function misadded(node: Expression): Misreading[] {
  const [first, second, third] = termsOf(node);
  if (first?.kind !== 'fraction' || second?.kind !== 'fraction' || third) return [];
  const wrong = fraction(
    sum([first.numerator, second.numerator]),
    sum([first.denominator, second.denominator]),
  );
  return [
    [
      wrong,
      'The denominators were added. Fractions need a common denominator first, and then only the numerators are added',
    ],
  ];
}

function mismultiplied(node: Expression): Misreading[] {
  const [first, second, third] = node.kind === 'product' ? node.factors : [];
  if (
    first?.kind !== 'power' ||
    second?.kind !== 'power' ||
    third ||
    keyOf(first.base) !== keyOf(second.base)
  )
    return [];
  return [
    [
      power(first.base, product([first.exponent, second.exponent])),
      'The exponents were multiplied. To multiply powers of the same base, add them',
    ],
  ];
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
  return terms.flatMap((term) => [
    {
      result: scale(term, denominator.reciprocal()),
      message: `The term ${print(term)} was not multiplied by ${denominator.toString()}. Every term on both sides must be`,
    },
    {
      result: scale(term, lead),
      message: `The term ${print(term)} was not divided by ${lead.toString()}. Every term on both sides must be`,
    },
  ]);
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
    [misdistributed, missquared, misadded, mismultiplied]
      .flatMap((misreadings) => misreadings(node))
      .map(([wrong, message]) => ({ result: replaced(line, node, wrong), message })),
  );
}

/** The mistakes that change a line's terms, as against how it is scaled. */
export function carelessSlips(line: Statement): Slip[] {
  return [...misreadingsOf(line), ...signSlips(line)];
}

/** The common mistakes that could be made from a line, the more particular ones first. */
export function slipsFrom(line: Statement): Slip[] {
  if (line.kind === 'relation') {
    return [...misreadingsOf(line), ...directionSlips(line), ...signSlips(line), ...scalingSlips(line)];
  }
  if (line.kind !== 'compound') return carelessSlips(line);
  return line.parts.flatMap((part) =>
    slipsFrom(part).map(({ result, message }) => ({
      result: { ...line, parts: line.parts.map((each) => (each === part ? result : each)) },
      message,
    })),
  );
}
