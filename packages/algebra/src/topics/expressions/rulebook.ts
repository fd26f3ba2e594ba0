import { rulebook, teaching } from '../../steps/step';

export const EXPRESSIONS = rulebook('expression', {
  ...teaching(
    {
      why: 'A letter stands for a number, so the number can take its place. Parentheses keep a negative number together.',
      example: '2(-3) + 1 = -5',
      sheet: 'order-of-operations',
    },
    { substitute: 'Substitute {0}.', valueFor: '{0} for {1}' },
  ),
  ...teaching(
    {
      why: 'An expression is simplest when nothing in it can be worked out, combined or cancelled.',
      example: '2x + 3x + 1 = 5x + 1',
      sheet: 'polynomials',
    },
    {
      lowestTerms: 'This fraction is already in lowest terms: its top and bottom have no common factor.',
      simplestNumber: 'This number is already as simple as it can be.',
      simplest:
        'This is already in simplest form{0?: it has no like terms to combine}{1?: no factor is common to the top and the bottom}.',
    },
  ),
  ...teaching(
    {
      why: 'A denominator can never be 0. A value that would make it 0 stays ruled out even after that factor cancels.',
      example: 'x/x = 1, x ≠ 0',
      sheet: 'fractions',
    },
    {
      excluded:
        'Note the excluded {0|value|values}: the {2?working}{2!original expression} is undefined where {1} is zero.',
    },
  ),
  ...teaching(
    {
      why: 'Some numbers have decimals that never end. The exact form is the answer, and the rounded decimal shows its size.',
      example: '√2 ≈ 1.41',
      sheet: 'radicals',
    },
    {
      irrational:
        'This has no simpler exact form. A calculator gives its decimal value{0?, with the angle in {1?degrees}{1!radians}}.',
      neverEnds: 'Divide the top by the bottom. The digits repeat forever, so the decimal is rounded.',
    },
  ),
  ...teaching(
    {
      why: 'A fraction, a decimal and a percent are three ways to write one number. The bar means dividing, and percent means hundredths.',
      example: '1/4 = 0.25 = 25%',
      sheet: 'fractions',
    },
    {
      toMixed:
        'Write it as a mixed number: {0} goes into {1} {2?a total of {2} times}{2!once}, with {3} left over.',
      toDecimal: 'A fraction bar means division: divide {0} by {1} to get the decimal.',
      overPowerOfTen: 'The last digit is {0} {0|place|places} after the point, so write the digits over {1}.',
      overHundred: 'Percent means per hundred, so write the number over 100.',
      clearDecimal: 'Multiply the top and the bottom by {0} to clear the decimal.',
      toPercent:
        'Multiply by 100, which moves the decimal point two places to the right, and add the percent sign.',
      toExactPercent:
        'Multiply by 100 and add the percent sign. The decimal would never end, so keep {0} exact.',
      toRoundedPercent:
        'Divide the top by the bottom, multiply by 100 and add the percent sign. The digits never end, so they are rounded.',
      overDenominator: 'Write each term over the least common denominator, {0}.',
    },
  ),
  ...teaching(
    {
      why: 'Scientific notation is a number from 1 up to 10 times a power of ten. Each step of the exponent moves the decimal point one place.',
      example: '4500 = 4.5 × 10^3',
      sheet: 'exponents',
    },
    {
      toRoundedScientific:
        'Divide, and move the decimal point so that one digit stands before it. The digits never end, so they are rounded.',
      alreadyScientific: 'The number is already between 1 and 10, so the power of 10 is 0.',
      toScientific:
        'Move the decimal point {0} {0|place|places} to the {1?right}{1!left} to get a number between 1 and 10. The exponent {2} moves it back.',
    },
  ),
  ...teaching(
    {
      why: 'Half of the middle coefficient, squared, is the number that makes a perfect square. Adding it and taking it away again changes nothing.',
      example: 'x^2 + 6x = (x + 3)^2 - 9',
      sheet: 'quadratics',
    },
    {
      factorLead: 'Factor {0} out of the terms with {1}.',
      addAndTake:
        'Half of {0} is {1}, and its square is {2}. Add that inside the parentheses. This changes the value by {3}, so undo it outside.',
      asSquare: 'Write the perfect square trinomial as a square, and combine the numbers.',
    },
  ),
  ...teaching(
    {
      why: 'A square root times itself has no root, and neither has a sum of two roots times their difference.',
      example: '(√5 - 2)(√5 + 2) = 1',
      sheet: 'radicals',
    },
    {
      timesConjugate: 'To clear the root from the numerator, multiply the top and the bottom by {0}.',
      clearNumerator: 'Multiply out the numerator[: {0}].',
    },
  ),
  positiveLetters: {
    says: 'Take every letter, and all that is under a root, to be positive, so that roots with different indexes can be joined.',
    why: 'An odd root can be negative, but an even root cannot. So the two fit under one even root only for positive numbers.',
    example: 'root(3, 8) = root(6, 64)',
    sheet: 'radicals',
  },
  ...teaching(
    {
      why: 'A complex number is a real part plus a multiple of i, the number whose square is -1.',
      example: '√(-4) = 2i',
    },
    {
      complexForm: 'Divide each term, to write it in the standard form a + bi.',
      withComplex: 'With complex numbers it has a value, since i is the square root of -1.',
    },
  ),
});
