import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check } from '../../src';

const RUNS = { seed: 11, numRuns: 100 };
const small = fc.integer({ min: -12, max: 12 });
const roots = fc.uniqueArray(small, { minLength: 2, maxLength: 5 });

/** Multiplied out, so that the checker cannot read the roots off the factors. */
function polynomialWith(zeros) {
  const coefficients = zeros.reduce(
    (old, zero) => [...old, 0].map((value, at) => (old[at - 1] ?? 0) - zero * value),
    [1],
  );
  return coefficients.map((value, power) => (power === 0 ? `(${value})` : `(${value})x^${power}`)).join('+');
}

const listed = (values) => values.map((value) => `x = ${value}`).join(' or ');

describe('problems built from their answers', () => {
  it('needs every root of a polynomial and no more', () => {
    fc.assert(
      fc.property(roots, (zeros) => {
        const problem = `${polynomialWith([...zeros, zeros[0]])} = 0`;
        expect(check(problem, '', listed(zeros))).toBe('right');
        expect(check(problem, '', listed(zeros.slice(0, 1)))).toBe('wrong');
        expect(check(problem, '', listed([...zeros, 13]))).toBe('wrong');
      }),
      RUNS,
    );
  });

  it('keeps only the roots that survive squaring', () => {
    fc.assert(
      fc.property(small, small, (a, b) => {
        const problem = `sqrt((${a + b})x - (${a * b})) = x`;
        const kept = [...new Set([a, b])].filter((root) => root >= 0);
        expect(check(problem, '', kept.length > 0 ? listed(kept) : 'No solution')).toBe('right');
        expect(check(problem, '', listed([a, b]))).toBe(a >= 0 && b >= 0 ? 'right' : 'wrong');
      }),
      RUNS,
    );
  });

  it('leaves the pole out of a rational inequality', () => {
    fc.assert(
      fc.property(small, fc.integer({ min: 1, max: 9 }), (low, width) => {
        const problem = `(x - (${low}))/(x - (${low + width})) <= 0`;
        expect(check(problem, '', `[${low}, ${low + width})`)).toBe('right');
        expect(check(problem, '', `[${low}, ${low + width}]`)).toBe('wrong');
      }),
      RUNS,
    );
  });

  it('gives a verdict on any text without throwing', () => {
    const piece = fc.constantFrom(
      ...'x y 0 1 2 0.5 + - / ^ ( ) | = < , ; ± ≈ ≠ i e √ ln % ∞ or and'.split(' '),
      ' ',
    );
    const text = fc.array(piece, { maxLength: 9 }).map((pieces) => pieces.join(''));
    fc.assert(
      fc.property(
        fc.oneof(text, fc.constantFrom('x^2=2', 'x<1', '1/2', 'x+y=1;x=y')),
        text,
        (problem, answer) => {
          expect(['right', 'wrong', 'unknown']).toContain(check(problem, '', answer));
        },
      ),
      { ...RUNS, numRuns: 5000 },
    );
  });
});
