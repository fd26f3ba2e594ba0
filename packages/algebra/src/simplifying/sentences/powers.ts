import { teaching } from '../../steps/step';

const SUBTRACTING =
  'Subtract the exponents of {0}, because powers of the same base are divided.{2? Cancel {2}.}{3? A power stays on the side that has the larger exponent.}';

export const ABOUT_POWERS = {
  ...teaching(
    {
      why: 'An exponent says how many times the base is used as a factor.',
      example: '2^3 = 2 × 2 × 2',
      sheet: 'exponents',
    },
    {
      evaluatePower: 'Work out the exponent[: {0}].',
      oneMoreFactor: 'Multiply {1?{0} by itself}{1!by {0} again}.',
      asFirstPower: 'A number is its own first power[: {0}].',
      firstPower: 'An exponent of 1 changes nothing[: {0}].',
      powerOfOne: 'Every power of 1 is 1.',
      repeatedFactor: 'Write the repeated factor as a power.',
      powerAsProduct: 'Write the power as a product.',
      workOutExponents: 'Work out the exponents[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'Each step down in the exponent divides by the base. So the power 0 is 1, and a negative power is 1 over the positive one.',
      example: '2^(-3) = 1/2^3',
      sheet: 'exponents',
    },
    {
      zeroExponent: 'Anything but zero to the power 0 is 1[, so {0}].',
      flipFraction:
        'A negative exponent means the reciprocal: turn the fraction over and make the exponent positive.',
      negativeExponent:
        'A negative exponent means the reciprocal: move {0} across the fraction bar and make the exponent positive.',
      reciprocalPower: 'Write {0} as 1 over the positive power.',
    },
  ),
  ...teaching(
    {
      why: 'An exponent outside parentheses repeats everything inside, so it reaches every factor and multiplies every exponent.',
      example: '(2x^2)^3 = 8x^6',
      sheet: 'exponents',
    },
    {
      powerOfPower: 'To raise a power to a power, multiply the exponents.',
      powerOfLetterPower:
        'To raise a power to a power, multiply the exponents. This assumes that {0} is positive, or that the exponents are whole numbers.',
      powerOfEvenPower:
        'Multiply the exponents. The even power was never negative, so absolute value bars keep it that way.',
      powerOfProduct: 'The exponent outside applies to each factor inside the parentheses.',
      powerOfQuotient: 'The exponent outside applies to each factor of the top and the bottom.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying powers of one base puts their factors together, so the exponents add.',
      example: 'x^2 × x^3 = x^5',
      sheet: 'exponents',
    },
    {
      productRule: 'Add the exponents of {0}, because powers of the same base are multiplied.',
      multiplyMonomials: 'Multiply the numbers[, {0},] and add the exponents of {1}.',
      matchBases: 'Write every base as a power of {0}[, using {1}].',
      factorExponential:
        'A sum in an exponent is a product of powers, so every term has the factor {0}. Factor it out.',
      oneBase: 'Take the powers of {0} by themselves.',
    },
  ),
  ...teaching(
    {
      why: 'Dividing powers of one base cancels factors in pairs, so the exponents subtract.',
      example: 'x^5/x^2 = x^3',
      sheet: 'exponents',
    },
    {
      quotientRule: SUBTRACTING,
      quotientRuleWithNumbers: `Divide the numbers above and below by {1}. ${SUBTRACTING}`,
    },
  ),
  ...teaching(
    {
      why: 'A root undoes a power: it is the number that gives what is under it when raised to the index. An even root is never negative.',
      example: '√49 = 7',
      sheet: 'radicals',
    },
    {
      perfectRoot: 'Take the root[: {0}, because {1}].',
      takeRoot: 'Take the root[: {0}].{1? No absolute value is needed, because {1} is not negative here.}',
      takeRootWithBars:
        'Take the root[: {0}]. An even root is never negative, so the absolute value bars are needed.',
      oddRootOfNegative: 'An odd root of a negative is negative, so bring the minus sign out.',
      powerUndoesRoot: 'The power undoes the root[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'The root of a product is the product of the roots, and the same goes for a quotient. It does not go for a sum.',
      example: '√12 = √4 × √3',
      sheet: 'radicals',
    },
    {
      findPerfectFactor: 'Under the root, split off the largest factor that is a perfect {1}: {0}.',
      groupPrimes: 'Write {0} as a product of primes. Each group of {1} equal primes is a perfect {2}.',
      factorRadicand: 'Factor under the root, to find what can come out.',
      splitRoot: 'The root of a fraction is the root of the top over the root of the bottom.',
      multiplyRadicals: 'Roots with the same index multiply under one root.',
      multiplyRadicalsAndNumbers: 'Multiply the numbers in front, and multiply the roots under one root.',
      multiplyUnderRoot: 'Multiply under the root[: {0}].',
      simplifyUnderRoot: 'Use the exponent rules under the root[: {0}].',
      divideRadicals: 'Roots with the same index divide under one root.',
      powerUnderRoot: 'A power of a root is the root of the power.',
    },
  ),
  ...teaching(
    {
      why: 'A root is a fractional exponent: the denominator is the index, and the numerator is the power.',
      example: '8^(1/3) = 2',
      sheet: 'radicals',
    },
    {
      lowerIndex: 'Divide the index and every exponent under the root by their common factor, {0}.',
      nestedRoot: 'A root of a root is one root: multiply the indexes, {0}.',
      commonIndex:
        'Give the roots the common index {0}, raising what is under each to match, and put them under one root.',
      unitFractionExponent: 'An exponent of {0} means the {1}.',
      fractionExponent:
        'In the exponent {0}, the denominator is a root and the numerator a power: take the {1}, then raise it to the power {2}.',
      rootToPower: 'Write the roots as fractional exponents, so that the exponent rules apply.',
      powerToRadical:
        'Write it as a radical: the denominator of the exponent is the index, and the numerator is the power.',
    },
  ),
  ...teaching(
    {
      why: 'A finished answer has no root below the bar. Multiplying the top and the bottom by the same thing clears it and keeps the value.',
      example: '1/√2 = √2/2',
      sheet: 'radicals',
    },
    {
      completeDenominator:
        'Under the root, multiply the top and the bottom by {0} to make the denominator a perfect {1}.',
      rationalize: 'To clear the root from the denominator, multiply the top and the bottom by {0}.',
      conjugate: 'To clear the denominator, multiply the top and the bottom by its conjugate, {0}.',
      completeCubes:
        'To make the denominator a sum or difference of cubes, multiply the top and the bottom by {0}.',
      clearDenominator: 'Multiply out the denominator[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'A logarithm is the exponent that its base needs to give the number, so it undoes a power of that base.',
      example: 'log(2, 8) = 3',
    },
    {
      evaluateLog: 'A logarithm is an exponent[: {0}, because {1}].',
      changeOfBase:
        'By the change of base formula this quotient is one logarithm, which is an exponent[: {0}].',
      logUndoesPower: 'A logarithm undoes a power of its own base[: {0}].',
      powerUndoesLog: 'A power undoes a logarithm with the same base[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'Logarithms are exponents, so they add when numbers multiply, subtract when they divide, and are multiplied when they are raised to a power.',
      example: 'log(2) + log(5) = log(10)',
    },
    {
      condenseLogs:
        'Combine the logarithms: a number in front becomes an exponent, adding becomes multiplying, and subtracting becomes dividing.',
    },
  ),
};
