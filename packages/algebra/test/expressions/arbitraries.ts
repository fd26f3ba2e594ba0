import fc from 'fast-check';

const small = fc.integer({ min: 1, max: 9 });
const letter = fc.constantFrom('x', 'x', 'y');
const leaf = fc.oneof(
  fc.integer({ min: 0, max: 12 }).map(String),
  letter,
  fc.tuple(small, letter).map((parts) => parts.join('')),
  fc
    .tuple(small, letter, fc.integer({ min: 2, max: 5 }))
    .map(([times, name, power]) => `${times}${name}^${power}`),
  fc.tuple(letter, fc.constantFrom('+', '-'), small).map((parts) => parts.join('')),
  fc.tuple(small, small).map((parts) => parts.join('/')),
  fc.constantFrom('0.5', '1.2', '2 1/3', '25%', 'sqrt(2)', 'sqrt(12)', 'x^2-1', 'pi'),
);

function wrapped(depth) {
  if (depth === 0) return leaf;
  const part = wrapped(depth - 1).map((text) => `(${text})`);
  const exponent = fc.constantFrom('2', '2', '3', '0', '(-1)', '(-2)', '(1/2)', '(2/3)', '(3/2)', '(-1/2)');
  const joined = fc
    .tuple(part, fc.constantFrom('+', '-', '*', '', '/', '/', '÷'), part)
    .map((parts) => parts.join(''));
  return fc.oneof(
    { weight: 2, arbitrary: leaf },
    { weight: 7, arbitrary: joined },
    { weight: 2, arbitrary: fc.tuple(part, exponent).map((parts) => parts.join('^')) },
    {
      weight: 2,
      arbitrary: fc
        .tuple(fc.constantFrom('-', 'sqrt', 'sqrt', 'cbrt', 'abs'), part)
        .map((parts) => parts.join('')),
    },
  );
}

/** Text of any mix of the things that the rules work on. */
export const expressions = (depth) => wrapped(depth);

const coefficient = fc.integer({ min: -6, max: 6 }).filter((value) => value !== 0);
const monomial = fc.tuple(coefficient, fc.nat(2), fc.nat(1)).map(([times, x, y]) => `(${times})x^${x}y^${y}`);
const bracket = fc.array(monomial, { minLength: 1, maxLength: 3 }).map((terms) => `(${terms.join('+')})`);

/** Texts of polynomials in x and y, to be multiplied together. */
export const polynomialFactors = fc.array(bracket, { minLength: 1, maxLength: 3 });
