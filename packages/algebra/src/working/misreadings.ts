import {
  type Expression,
  fraction,
  negate,
  number,
  power,
  print,
  product,
  sum,
} from '@algebra-photo-solver/notation';
import { fromPolynomial, toPolynomial } from '../core/convert';
import { numberTree } from '../core/numbers';
import { divisorOf, factorsOf, hasVariable, keyOf, opposite, termsOf, unsigned } from '../core/shape';
import { splitTerm } from '../core/term';
import { multiplied } from '../solving/terms';

/** What a student may take a part of a line for, and the words for that mistake. */
export type Misreading = readonly [wrong: Expression, message: string];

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

function misraised(node: Expression): Misreading[] {
  if (node.kind !== 'power') return [];
  const { base, exponent } = node;
  if (base.kind === 'power')
    return [
      [
        power(base.base, sum([base.exponent, exponent])),
        'The exponents were added. To raise a power to a power, multiply them',
      ],
    ];
  const [first, ...others] = factorsOf(base);
  if (first && others.length > 0)
    return [
      [
        product([first, power(product(others), exponent)]),
        `The factor ${print(first)} was not raised to the power. Every factor in the parentheses must be`,
      ],
    ];
  if (exponent.kind === 'negate')
    return [
      [
        negate(power(base, exponent.operand)),
        'A negative exponent gives a reciprocal, not a negative number',
      ],
    ];
  return hasVariable(node)
    ? []
    : [
        [
          product([base, exponent]),
          `A power is repeated multiplication: ${print(node)} is not ${print(product([base, exponent], true))}`,
        ],
      ];
}

function misrooted(node: Expression): Misreading[] {
  if (node.kind === 'root' && node.radicand.kind === 'sum') {
    const roots = node.radicand.terms.map((term): Expression => {
      const size = unsigned(term);
      const isUndone = size.kind === 'power' && keyOf(size.exponent) === keyOf(node.index ?? number(2));
      const root = isUndone ? size.base : { ...node, radicand: size };
      return size === term ? root : negate(root);
    });
    return [[sum(roots), 'The root of a sum cannot be taken term by term']];
  }
  const [first, second, third] = termsOf(node);
  if (first?.kind === 'root' && second?.kind === 'root' && !third)
    return [
      [
        { ...first, radicand: sum([first.radicand, second.radicand]) },
        'Roots cannot be added under one sign. Only like roots combine',
      ],
    ];
  if (first?.kind === 'log' && second?.kind === 'log' && !third)
    return [
      [
        { ...first, argument: sum([first.argument, second.argument]) },
        'A sum of logarithms is the logarithm of a product, not of a sum',
      ],
    ];
  return [];
}

function miscancelled(node: Expression): Misreading[] {
  if (node.kind !== 'fraction' || node.numerator.kind !== 'sum') return [];
  const [above, below] = [node.numerator.terms, termsOf(node.denominator)];
  if (below.length === 1)
    return above.map((divided) => [
      sum(above.map((term) => (term === divided ? fraction(term, node.denominator) : term))),
      `Only one term was divided by ${print(node.denominator)}. Every term above the bar must be`,
    ]);
  const without = (terms: readonly Expression[], others: readonly Expression[]): Expression[] =>
    terms.filter((term) => !others.some((other) => keyOf(other) === keyOf(term)));
  const [top, bottom] = [without(above, below), without(below, above)];
  return top.length === above.length || top.length === 0 || bottom.length === 0
    ? []
    : [
        [
          fraction(sum(top), sum(bottom)),
          'Terms were cancelled. Only a factor of the whole top and the whole bottom cancels',
        ],
      ];
}

function misdivided(node: Expression): Misreading[] {
  return node.kind === 'divide' && divisorOf(node.divisor)
    ? [[product([node.dividend, node.divisor]), 'To divide by a fraction, multiply by its reciprocal']]
    : [];
}

function misexpanded(node: Expression): Misreading[] {
  const [first, second, third] = factorsOf(node);
  if (first?.kind !== 'sum' || second?.kind !== 'sum' || third || first.terms.length !== second.terms.length)
    return [];
  const pairs = first.terms.map((term, at) => product([term, second.terms[at] as Expression]));
  return [
    [
      sum(pairs),
      `The middle terms were lost. Multiply each term in the first parentheses by each in the second${expanded(node)}`,
    ],
  ];
}

/** Of two terms side by side. */
function miscombined(node: Expression): Misreading[] {
  const terms = termsOf(node);
  return terms.slice(1).flatMap((second, at): Misreading[] => {
    const first = terms[at] as Expression;
    const withBoth = (both: Expression): Expression =>
      sum([...terms.slice(0, at), both, ...terms.slice(at + 2)]);
    const [lead, ...rest] = factorsOf(unsigned(second));
    if (!hasVariable(first) && lead && !hasVariable(lead) && rest.length > 0) {
      const early = product([sum([first, unsigned(second) === second ? lead : negate(lead)]), ...rest]);
      if (rest.some((factor) => factor.kind === 'sum' || !hasVariable(factor)))
        return [[withBoth(early), 'Multiplication comes before addition and subtraction']];
    }
    const [a, b] = [splitTerm(first), splitTerm(second)];
    const letters = [...a.above, ...b.above];
    if (letters.length === 0 || !letters.every((each) => each.kind === 'variable' || each.kind === 'power'))
      return [];
    const joined = product([numberTree(a.coefficient.add(b.coefficient)), ...letters]);
    const isLike = keyOf(product([number(1), ...a.above])) === keyOf(product([number(1), ...b.above]));
    const message = isLike
      ? 'Adding like terms changes only the number in front. The exponent stays'
      : `${print(first)} and ${print(second)} are not like terms, so they cannot be combined`;
    return [[withBoth(joined), message]];
  });
}

export const MISREADINGS = [
  ...[misdistributed, missquared, misadded, mismultiplied, misraised, misrooted],
  ...[miscancelled, misdivided, misexpanded, miscombined],
];
