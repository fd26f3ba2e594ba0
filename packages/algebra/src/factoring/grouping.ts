import { type Expression, product, sum } from '@algebra-photo-solver/notation';
import { divide, gcd } from '../core/division';
import { comparePowers, type Monomial, totalDegree } from '../core/monomial';
import { Polynomial } from '../core/polynomial';
import { factorsOf } from '../core/shape';
import { groupBy, signed } from '../core/term';
import { becomes, remark } from '../steps/step';
import { commonFactorOf, dividedBy, negated, type Technique, type Terms, Writer } from './bracket';
import { FACTORING } from './rulebook';

const PAIRINGS = [
  [0, 1, 2, 3],
  [0, 2, 1, 3],
  [0, 3, 1, 2],
];

function timesBracket(factor: Monomial, bracket: Terms, writer: Writer): Expression {
  const negative = factor.coefficient.isNegative();
  const size = writer.tree(negative ? negated(factor) : factor);
  return signed(negative, product([...factorsOf(size), writer.tree(...bracket)]));
}

/** xy + 2x + 3y + 6 → x(y + 2) + 3(y + 2) → (x + 3)(y + 2) */
export const grouping: Technique = (terms, writer) => {
  for (const order of terms.length === 4 ? PAIRINGS : []) {
    const ordered = order.flatMap((place) => terms[place] ?? []);
    const [left, right] = [ordered.slice(0, 2), ordered.slice(2)];
    const first = commonFactorOf(left);
    const bracket = dividedBy(left, first);
    const second = [commonFactorOf(right), negated(commonFactorOf(right))].find((factor) =>
      Polynomial.of(dividedBy(right, factor)).equals(Polynomial.of(bracket)),
    );
    if (
      !second ||
      comparePowers(first.powers, second.powers) === 0 ||
      Polynomial.of(bracket).terms.length < 2
    )
      continue;
    const expression = sum([timesBracket(first, bracket, writer), timesBracket(second, bracket, writer)]);
    const about = [writer.tree(first), writer.tree(...left), writer.tree(second), writer.tree(...right)];
    return {
      working: [becomes(FACTORING.pairs, expression, ...about)],
      said: remark(FACTORING.sharedBracket, writer.tree(...bracket), true),
      factors: [[first, second], bracket],
    };
  }
  return null;
};

/** x^2 - y^2 + x + y → (x - y)(x + y) + 1(x + y) → (x - y + 1)(x + y): groups by one letter's power, or by degree. */
export const widerGrouping: Technique = (terms, writer) => {
  const ways = [
    ...Polynomial.of(terms)
      .variables()
      .map(
        (name) =>
          ({ powers }: Monomial) =>
            `${powers[name]}`,
      ),
    ({ powers }: Monomial) => `${totalDegree(powers)}`,
  ];
  for (const keyFor of ways) {
    const groups = groupBy(terms, keyFor).map((group) => Polynomial.of(group));
    const common = groups.reduce(gcd);
    if (groups.length < 2 || common.terms.length < 2) continue;
    const others = groups.map((group) => divide(group, common).quotient.terms);
    const parts = others.map((other) =>
      other[0] && other.length === 1
        ? timesBracket(other[0], common.terms, writer)
        : product([writer.tree(...other), writer.tree(...common.terms)]),
    );
    return {
      working: [
        becomes(FACTORING.groups, sum(parts), { all: groups.map((group) => writer.tree(...group.terms)) }),
      ],
      said: remark(FACTORING.sharedBracket, writer.tree(...common.terms)),
      factors: [others.flat(), common.terms],
    };
  }
  return null;
};
