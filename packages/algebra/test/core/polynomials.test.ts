import { print } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Atoms, fromFactors, fromPolynomial, toPolynomial, toRatio } from '../../src/core/convert';
import { divide, exactQuotient, gcd, lcm } from '../../src/core/division';
import { factorize } from '../../src/core/factorize';
import { spend, withinBudget } from '../../src/core/limits';
import { polynomialFactors } from '../expressions/arbitraries';
import { tree } from '../expressions/support';

const polynomial = (text) => toPolynomial(tree(text));
const written = (value) => print(fromPolynomial(value));

describe('reading and writing polynomials', () => {
  it.each([
    ['(x+y)^2-2xy', 'x^2 + y^2'],
    ['x/2+0.25+1 1/2', '(1/2)x + 7/4'],
    ['2^(-1)x-x', '-(1/2)x'],
    ['x-x', '0'],
  ])('%s is %s', (text, standard) => expect(written(polynomial(text))).toBe(standard));

  it.each(['1/x', 'x^(1/2)', 'sqrt(2)', '2^x'])('%s is none', (text) => expect(polynomial(text)).toBeNull());

  it('lets other parts stand in as atoms', () => {
    const atoms = new Atoms();
    expect(print(fromPolynomial(toPolynomial(tree('r^2pi+sqrt(5)+1'), atoms), { atoms }))).toBe(
      'πr^2 + 1 + √5',
    );
  });

  it('puts a ratio in lowest terms', () => {
    const { numerator, denominator } = toRatio(tree('(x^2-1)/(2-2x)+1/x'));
    expect([numerator, denominator].map(written)).toEqual(['-(1/2)x^2 - (1/2)x + 1', 'x']);
  });
});

describe('dividing', () => {
  it('gives a quotient and a remainder', () => {
    const { quotient, remainder } = divide(polynomial('x^3+2'), polynomial('x-1'));
    expect([quotient, remainder].map(written)).toEqual(['x^2 + x + 1', '3']);
  });

  it.each([
    ['x^2-y^2', '2x^2+4xy+2y^2', 'x + y', 'x^3 + x^2y - xy^2 - y^3'],
    ['6x^2y', '4xy^3+2xy', 'xy', '2x^2y^3 + x^2y'],
    ['x+1', 'y+1', '1', 'xy + x + y + 1'],
  ])('%s and %s share %s', (a, b, common, multiple) => {
    expect(written(gcd(polynomial(a), polynomial(b)))).toBe(common);
    expect(written(lcm(polynomial(a), polynomial(b)))).toBe(multiple);
  });
});

describe('factorize', () => {
  it.each([
    ['-2x^3+8x^2-8x', '-2x(x - 2)^2'],
    ['x^2/4-1/9', '(1/36)(3x - 2)(3x + 2)'],
    ['x^4+1', 'x^4 + 1'],
    ['x^4-10x^2+1', 'x^4 - 10x^2 + 1'],
    ['x^5+x+1', '(x^2 + x + 1)(x^3 - x^2 + 1)'],
    ['a^3+b^3+c^3-3abc', '(a + b + c)(a^2 - ab - ac + b^2 - bc + c^2)'],
  ])('%s is %s', (text, factored) => expect(print(fromFactors(factorize(polynomial(text))))).toBe(factored));

  it('multiplies back, and splits at least as finely as the factors it was built from', () => {
    const check = (texts) => {
      const whole = polynomial(texts.join(''));
      fc.pre(!whole.isZero());
      const found = factorize(whole);
      expect(toPolynomial(fromFactors(found)).equals(whole)).toBe(true);
      for (const { base } of found.factors) {
        expect(texts.some((text) => exactQuotient(polynomial(text), base))).toBe(true);
      }
    };
    fc.assert(fc.property(polynomialFactors, check), { seed: 21, numRuns: 200 });
  });
});

describe('limits', () => {
  it('refuses a degree that is too high before working on it', () => {
    expect(() => polynomial('(x+1)^9999')).toThrow('The degree is too large');
  });

  it('shares one budget between nested work, and starts afresh afterwards', () => {
    const most = () => withinBudget(() => spend(50_000));
    expect(() => withinBudget(() => [most(), most()])).toThrow('too large');
    expect(most).not.toThrow();
  });
});
