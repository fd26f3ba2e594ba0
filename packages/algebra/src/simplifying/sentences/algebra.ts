import { teaching } from '../../steps/step';

export const ABOUT_FRACTIONS = {
  ...teaching(
    {
      why: 'Multiplying or dividing the top and the bottom by the same thing keeps the value of a fraction. Only factors cancel, never terms.',
      example: '6/8 = 3/4',
      sheet: 'fractions',
    },
    {
      reduce: 'Reduce the fraction: divide the top and the bottom by their common factor, {0}.',
      showCommonFactor: 'Write the top and the bottom as multiples of {0}.',
      factorFraction: 'Factor the numerator and the denominator, to show what they have in common.',
      factorPart: 'Factor {0}.',
      cancel: 'Cancel what the top and the bottom have in common[: {0}].',
      divideCoefficients: 'Divide the numbers.',
      signIntoNumerator: 'Move the minus sign to the numerator, where it changes the sign of every term.',
    },
  ),
  ...teaching(
    {
      why: 'To multiply fractions, multiply the tops and multiply the bottoms. A whole number counts as a fraction over 1.',
      example: '2/3 × 4/5 = 8/15',
      sheet: 'fractions',
    },
    {
      multiplyFractions: 'Multiply the numerators together and the denominators together.',
      intoNumerator: 'To multiply a fraction, multiply its numerator.',
      multiplyAcross: 'Work out the top and the bottom.',
    },
  ),
  ...teaching(
    {
      why: 'Dividing by a number is the same as multiplying by its reciprocal, the fraction turned over.',
      example: '3 ÷ (1/2) = 3 × 2',
      sheet: 'fractions',
    },
    {
      multiplyByReciprocal: 'To divide by {0}, multiply by its reciprocal[, {1}].',
      turnOver: 'Swap the top and the bottom. A number times its reciprocal is 1.',
    },
  ),
  ...teaching(
    {
      why: 'Only parts of the same size can be counted together, so fractions need one denominator before they are added or subtracted.',
      example: '1/2 + 1/3 = 3/6 + 2/6',
      sheet: 'fractions',
    },
    {
      commonNumberDenominator: 'To add or subtract fractions, use the least common denominator, {0}[: {1}].',
      joinNumerators: 'The denominators are the same, so combine the numerators over one denominator.',
      addNumerators: 'Work out the numerator[: {0}].',
      factorDenominators: 'Factor the denominators, to see what they have in common.',
      commonDenominator:
        'The least common denominator is {0}. Multiply the top and bottom of each term by the factors that its denominator lacks.',
      oppositeDenominator:
        'A minus sign in a denominator can stand in front of its fraction. That makes the denominators the same.',
      scaleFraction: 'Multiply the top and the bottom by {0}.',
    },
  ),
  ...teaching(
    {
      why: 'The least common multiple holds every prime of each number, as many times as the number that has it most.',
      example: '12 = 2^2 × 3',
      sheet: 'fractions',
    },
    {
      primeFactors: 'Write {0} as a product of primes.',
      leastMultiple: 'For the smallest number that {0} divide into, take each prime to its highest power.',
    },
  ),
};

export const ABOUT_TERMS = {
  ...teaching(
    {
      why: 'Adding 0, or multiplying or dividing by 1, leaves a number as it was. Multiplying by 0 gives 0.',
      example: '1x + 0 = x',
    },
    {
      overOne: 'Dividing by 1 changes nothing.',
      zeroOver: 'Zero divided by anything but zero is 0.',
      timesOne: 'Multiplying by 1 changes nothing.',
      timesZero: 'Anything times zero is 0.',
      dropZero: 'Adding zero changes nothing.',
    },
  ),
  ...teaching(
    {
      why: 'Terms can be added, and factors multiplied, in any order and any grouping. Each term keeps its own sign.',
      example: '3 + 2x = 2x + 3',
      sheet: 'polynomials',
    },
    {
      rearrange: 'Write it in the usual way, with the number in front.',
      multiplyCoefficients: 'Multiply the numbers[: {0}].',
      removeBrackets: 'No factor or minus sign stands in front of the parentheses, so remove them.',
      standardForm: 'Write the terms in order, from the highest power down.',
    },
  ),
  ...teaching(
    {
      why: 'A factor outside parentheses multiplies every term inside them. A minus sign outside is a factor of -1.',
      example: '3(x + 4) = 3x + 12',
      sheet: 'polynomials',
    },
    {
      distribute: 'Distribute[ {0}]: multiply each term inside the parentheses by the factor outside.',
      distributeMinus:
        'Remove the parentheses. The minus sign in front changes the sign of every term[ in {0}].',
      multiplyOut: 'Work out each term{0?, using i^2 = -1}.',
      writeProducts: 'Write out each product first.',
      workOutTerm: 'Work out this term.',
    },
  ),
  ...teaching(
    {
      why: 'To multiply two sums, multiply every term of one by every term of the other, and add the results.',
      example: '(x + 1)(x + 2) = x^2 + 2x + x + 2',
      sheet: 'polynomials',
    },
    {
      foil: 'Multiply each term of the first factor by each term of the second, in the order first, outer, inner, last (FOIL).',
      multiplyPolynomials: 'Multiply each term of the first factor by each term of the second.',
      conjugates:
        'A sum times the matching difference is a difference of squares: square {0} and subtract the square of {1}.',
    },
  ),
  ...teaching(
    {
      why: 'A power of a sum is the sum multiplied by itself, so it has middle terms as well as the powers of its two terms.',
      example: '(x + 3)^2 = x^2 + 6x + 9',
      sheet: 'polynomials',
    },
    {
      squareOfSum:
        'Square the sum: the square of {0}, plus twice the product of the two terms, plus the square of {1}.',
      squareOfDifference:
        'Square the difference: the square of {0}, minus twice the product of the two terms, plus the square of {1}.',
      cubeOfSum: 'Use the pattern (A + B)^3 = A^3 + 3A^2B + 3AB^2 + B^3, with A = {0} and B = {1}.',
      cubeOfDifference: 'Use the pattern (A - B)^3 = A^3 - 3A^2B + 3AB^2 - B^3, with A = {0} and B = {1}.',
      binomialTheorem: 'Use the binomial theorem, taking the coefficients from row {2} of Pascal’s triangle.',
    },
  ),
  ...teaching(
    {
      why: 'Like terms have the same letters, powers and roots. They count the same thing, so the numbers in front can be added.',
      example: '3x + 5x = 8x',
      sheet: 'polynomials',
    },
    {
      combineLikeTerms: 'Combine like terms[: {0}].',
      combineLikeRadicals: 'Combine like radicals, adding the numbers in front[: {0}].',
      addCoefficients: 'Add the numbers in front of {0}.',
    },
  ),
  ...teaching(
    {
      why: 'The imaginary unit i is the number whose square is -1. Otherwise it follows the same rules as a letter.',
      example: 'i^2 = -1',
    },
    {
      imaginaryRoot: 'Write the root of a negative number with i, the square root of -1.',
      realPartFirst: 'Write the real part first.',
      iSquared: 'Replace i^2 with -1.',
      powerOfI: 'The powers of i repeat in fours, because i^4 = 1[, so {0}].',
      multiplyByI: 'To clear i from the denominator, multiply the top and the bottom by i.',
      modulus:
        'The absolute value of a complex number is its distance from zero, by the Pythagorean theorem.',
    },
  ),
};
