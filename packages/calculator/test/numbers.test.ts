import Decimal from 'decimal.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addBalls,
  atanOfBall,
  ballOf,
  bitLength,
  divideBalls,
  expOfBall,
  floorRoot,
  lnOfBall,
  multiplyBalls,
  piBall,
  raiseBall,
  Rational,
  RationalError,
  rootOfBall,
  sinCosOfBall,
  type Ball,
} from '../src';

const SEEDED = { seed: 5, numRuns: 150 };
const whole = fc.bigInt({ min: -(10n ** 30n), max: 10n ** 30n });
const rational = fc.tuple(whole, whole.filter(Boolean)).map(([top, bottom]) => Rational.of(top, bottom));

describe('Rational', () => {
  test.each([
    ['0.75', '3/4', '0.75'],
    ['.5', '1/2', '0.5'],
    ['5.', '5', '5'],
    ['-0.0080', '-1/125', '-0.008'],
    ['123456789012345678901.5', '246913578024691357803/2', '123456789012345678901.5'],
  ])('reads %s digit by digit', (digits, fraction, decimal) => {
    const value = Rational.fromDigits(digits);
    expect([value.toString(), value.toDecimalText()]).toEqual([fraction, decimal]);
  });

  test('has no decimal text where the digits never end', () => {
    expect(Rational.of(1, 30).toDecimalText()).toBeNull();
  });

  test('takes only exact real roots', () => {
    const roots = [Rational.of(-8, 27).root(3), Rational.of(-4).root(2), Rational.of(4, 3).root(2)];
    expect(roots.map(String)).toEqual(['-2/3', 'null', 'null']);
  });

  test('rounds down and up on both sides of zero', () => {
    expect([Rational.of(-7, 2).floor(), Rational.of(-7, 2).ceil(), Rational.of(7, 2).floor()]).toEqual([
      -4n,
      -3n,
      3n,
    ]);
  });

  test('refuses what is too big before computing it, and division by zero', () => {
    expect(() => Rational.of(9).power(9n ** 9n)).toThrow(new RationalError('too-big'));
    expect(() => Rational.ONE.divide(Rational.ZERO)).toThrow(new RationalError('division-by-zero'));
    expect(Rational.MINUS_ONE.power(10n ** 50n).isOne()).toBe(true);
  });

  test('converts parts that each overflow a double', () => {
    expect(Rational.of(10n ** 400n + 1n, 4n * 10n ** 399n).toNumber()).toBeCloseTo(2.5, 14);
  });

  test('arithmetic agrees with the schoolbook rules, in lowest terms', () => {
    fc.assert(
      fc.property(rational, rational, (x, y) => {
        const [a, b, c, d] = [x.numerator, x.denominator, y.numerator, y.denominator];
        expect(x.add(y)).toEqual(Rational.of(a * d + c * b, b * d));
        expect(x.multiply(y)).toEqual(Rational.of(a * c, b * d));
        expect(x.subtract(x)).toEqual(Rational.ZERO);
        expect(x.compare(y)).toBe(x.subtract(y).sign());
      }),
      SEEDED,
    );
  });
});

test('bit lengths and whole roots are exact at every size', () => {
  fc.assert(
    fc.property(
      fc.bigInt({ min: 1n, max: 2n ** 70n }),
      fc.nat(3000),
      fc.integer({ min: 2, max: 9 }),
      (digits, places, index) => {
        const root = digits << BigInt(places >> 3);
        const power = root ** BigInt(index);
        expect(bitLength(power)).toBe(power.toString(2).length);
        expect([floorRoot(power, index), floorRoot(power - 1n, index)]).toEqual([root, root - 1n]);
      },
    ),
    SEEDED,
  );
});

describe('a ball holds the true value at either end of its operand, and stays tight', () => {
  const Precise = Decimal.clone({ precision: 130 });
  const end = (ball: Ball, side: bigint) =>
    new Precise(`${ball.middle + side * ball.radius}`).mul(new Precise(2).pow(ball.exponent));
  const THIRD = Rational.of(-1, 3);
  const third = new Precise(-1).div(3);
  const operations: [string, (x: Ball, bits: number) => Ball, (x: Decimal) => Decimal][] = [
    ['sum', (x, bits) => addBalls(x, ballOf(THIRD, bits), bits), (x) => x.plus(third)],
    ['product', (x, bits) => multiplyBalls(x, piBall(bits), bits), (x) => x.mul(Precise.acos(-1))],
    ['quotient', (x, bits) => divideBalls(ballOf(THIRD, bits), x, bits), (x) => third.div(x)],
    ['power', (x, bits) => raiseBall(x, 11, bits), (x) => x.pow(11)],
    ['root', (x, bits) => rootOfBall(x, 3, bits), (x) => x.cbrt()],
    ['exp', expOfBall, (x) => x.exp()],
    ['ln', lnOfBall, (x) => x.ln()],
    ['atan', atanOfBall, (x) => x.atan()],
    ['sin', (x, bits) => sinCosOfBall(x, bits).sin, (x) => x.sin()],
    ['cos', (x, bits) => sinCosOfBall(x, bits).cos, (x) => x.cos()],
  ];

  test.each(operations)('%s', (_, ours, reference) => {
    const inputs = [
      fc.integer({ min: 1, max: 2e7 }),
      fc.integer({ min: 64, max: 300 }),
      fc.nat(1000),
    ] as const;
    fc.assert(
      fc.property(...inputs, fc.constantFrom(-1n, 1n), (numerator, bits, slack, side) => {
        const narrow = ballOf(Rational.of(numerator, 10_007), bits);
        const operand = { ...narrow, radius: narrow.radius + BigInt(slack) };
        const [result, truth] = [ours(operand, bits), reference(end(operand, side))];
        expect(truth.gte(end(result, -1n)) && truth.lte(end(result, 1n))).toBe(true);
        expect(bitLength(result.radius)).toBeLessThan(28);
      }),
      { ...SEEDED, numRuns: 60 },
    );
  });
});
