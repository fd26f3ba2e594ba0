import fc from 'fast-check';

const whole = fc.integer({ min: -9, max: 9 });
const nonZero = whole.filter((value) => value !== 0);
const positive = fc.integer({ min: 1, max: 9 });
const signed = (value) => (value < 0 ? `${value}` : `+${value}`);
const of = (parts, write) => fc.tuple(...parts).map((values) => write(...values));

const coefficient = fc.oneof(
  { weight: 4, arbitrary: nonZero.map((value) => ({ 1: '', '-1': '-' })[value] ?? `${value}`) },
  of([nonZero, fc.integer({ min: 2, max: 6 })], (top, bottom) => `(${top}/${bottom})`),
  nonZero.map((value) => `${value / 4}`),
);
const constant = fc.oneof(
  { weight: 4, arbitrary: whole.map(String) },
  of([whole, positive], (top, bottom) => `${top}/${bottom}`),
);
const binomial = of([coefficient, whole], (slope, value) => `${slope}x${value === 0 ? '' : signed(value)}`);
const shifted = whole.map((value) => (value === 0 ? 'x' : `x${signed(value)}`));
const linear = fc.oneof(
  constant,
  binomial,
  of([coefficient, binomial, whole], (factor, inside, value) => `${factor}(${inside})${signed(value)}`),
  of([binomial, positive, binomial], (top, bottom, other) => `(${top})/${bottom}-(${other})`),
);
const quadratic = fc.oneof(
  of([coefficient, whole, whole], (a, b, c) => `${a}x^2${signed(b)}x${signed(c)}`),
  of([binomial, shifted], (first, second) => `(${first})(${second})`),
  of([coefficient, binomial, whole], (factor, inside, value) => `${factor}(${inside})^2${signed(value)}`),
);
const quotient = of(
  [fc.oneof(nonZero.map(String), shifted), shifted],
  (top, bottom) => `(${top})/(${bottom})`,
);
const around = (name) =>
  of(
    [coefficient, binomial, whole],
    (factor, inside, value) => `${factor}${name}(${inside})${signed(value)}`,
  );
const base = fc.constantFrom('2', '3', '4', '8', '9', '(1/2)', '10', 'e');
const exponential = of([base, binomial], (first, exponent) => `${first}^(${exponent})`);
const between = (sign) => (left, right) => of([left, sign, right], (...parts) => parts.join(''));
const equal = between(fc.constant('='));
const unequal = between(fc.constantFrom('<', '<=', '>', '>='));
const row = (letters) =>
  of(
    [...letters.map(() => fc.integer({ min: -3, max: 3 })), whole],
    (...values) =>
      `${letters.map((letter, at) => signed(values[at]) + letter).join('')}=${values[letters.length]}`,
  );
const system = (letters) =>
  of(
    letters.map(() => row(letters)),
    (...rows) => rows.join('; '),
  );

/** Problems in one unknown, by kind. Each has an exact school method. */
export const STATEMENTS = {
  linear: equal(binomial, linear),
  'linear with brackets': equal(linear, linear).filter((text) => text.includes('x')),
  quadratic: equal(quadratic, fc.oneof(linear, quadratic)),
  'quadratic in form': of(
    [
      nonZero,
      whole,
      fc.constantFrom(
        ['x^4', 'x^2'],
        ['x', 'sqrt(x)'],
        ['x^(2/3)', 'x^(1/3)'],
        ['e^(2x)', 'e^x'],
        ['x^(-2)', 'x^(-1)'],
      ),
    ],
    (p, q, [square, part]) => `${square}${signed(-p - q)}${part}${signed(p * q)}=0`,
  ),
  rational: fc.oneof(
    equal(quotient, quotient),
    equal(
      of([quotient, quotient], (first, second) => `${first}-${second}`),
      constant,
    ),
  ),
  radical: fc.oneof(
    equal(around('sqrt'), fc.oneof(constant, shifted)),
    equal(
      around('sqrt'),
      binomial.map((inside) => `sqrt(${inside})`),
    ),
    equal(around('cbrt'), constant),
  ),
  'absolute value': equal(around('abs'), fc.oneof(constant, binomial, around('abs'))),
  exponential: equal(exponential, fc.oneof(constant, exponential)),
  logarithmic: fc.oneof(
    equal(around('ln'), constant),
    of(
      [shifted, fc.constantFrom('+', '-'), shifted, fc.integer({ min: -1, max: 4 })],
      (first, sign, second, value) => `log(2,${first})${sign}log(2,${second})=${value}`,
    ),
  ),
  'linear inequality': unequal(binomial, linear),
  'compound inequality': fc.oneof(
    of(
      [unequal(binomial, constant), fc.constantFrom(' and ', ' or '), unequal(binomial, linear)],
      (...parts) => parts.join(''),
    ),
    of([constant, binomial, constant], (low, middle, high) => `${low}<${middle}<=${high}`),
  ),
  'absolute value inequality': unequal(around('abs'), fc.oneof(constant, binomial)),
  'quadratic inequality': unequal(quadratic, linear),
  'rational inequality': unequal(quotient, fc.oneof(constant, quotient)),
};

export const SYSTEMS = { '2 by 2': system(['x', 'y']), '3 by 3': system(['x', 'y', 'z']) };
