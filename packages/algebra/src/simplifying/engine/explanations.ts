/**
 * {0}, {1}… stand for what a rule mentions and {changes} for "before = after". A part in square brackets is left
 * out where it would grow too long to read.
 */
export const EXPLANATIONS = {
  rearrange: '',

  mixedToImproper:
    'Write as an improper fraction, multiplying the whole number by the denominator and adding the numerator[: {changes}].',
  percentToNumber: 'A percent is a number of hundredths, so divide by 100[: {changes}].',
  add: 'Add[: {changes}].',
  subtract: 'Subtract[: {changes}].',
  addInTurn: 'Work from left to right[: {0}].',
  multiply: 'Multiply[: {changes}].{0}',

  divide: 'Divide[: {changes}].{0}',
  divisionAsFraction: 'Write the division as a fraction.',
  shiftDecimals: 'Multiply the top and the bottom by {0}, so that you divide by a whole number.',
  fractionsToDecimals: 'Write the fractions as decimals, so that the numbers are all of one kind[: {0}].',
  decimalsToFractions: 'Write the decimals as fractions, to stay exact[: {0}].',
  doubleNegative: 'The opposite of a negative is positive[: {changes}].',
  subtractNegative: 'Subtracting a negative is the same as adding its opposite.',
  addNegative: 'Adding a negative is the same as subtracting.',
  absoluteValue: 'An absolute value is the distance from zero[: {changes}].',

  reduce: 'Reduce the fraction: divide the top and the bottom by their common factor, {0}.',
  signInFront: 'Unlike signs make a fraction negative, so write the minus sign in front.',
  signIntoNumerator: 'Move the minus sign to the numerator, where it changes the sign of every term.',
  signsCancel: 'A negative divided by a negative is positive.',
  multiplyFractions: 'Multiply the numerators together and the denominators together.',
  intoNumerator: 'To multiply a fraction, multiply its numerator.',
  multiplyAcross: 'Work out the top and the bottom.',
  multiplyByReciprocal: 'To divide by {0}, multiply by its reciprocal[, {1}].',
  commonNumberDenominator: 'To add or subtract fractions, use the least common denominator, {0}[: {1}].',
  joinNumerators: 'The denominators are the same, so combine the numerators over one denominator.',
  addNumerators: 'Work out the numerator[: {0}].',
  factorDenominators: 'Factor the denominators, to see what they have in common.',
  commonDenominator:
    'The least common denominator is {0}. Multiply the top and bottom of each term by the factors that its denominator lacks.',
  factorFraction: 'Factor the numerator and the denominator, to show what they have in common.',
  cancel: 'Cancel what the top and the bottom have in common[: {0}].',
  divideCoefficients: 'Divide the numbers.',
  overOne: 'Dividing by 1 changes nothing.',
  zeroOver: 'Zero divided by anything but zero is 0.',

  evaluatePower: 'Work out the exponent[: {0}].',
  zeroExponent: 'Anything but zero to the power 0 is 1[, so {changes}].',
  asFirstPower: 'A number is its own first power[: {0}].',
  firstPower: 'An exponent of 1 changes nothing[: {changes}].',
  powerOfOne: 'Every power of 1 is 1.',
  flipFraction:
    'A negative exponent means the reciprocal: turn the fraction over and make the exponent positive.',
  negativeExponent:
    'A negative exponent means the reciprocal: move {0} across the fraction bar and make the exponent positive.',
  powerOfPower: 'To raise a power to a power, multiply the exponents.',
  powerOfLetterPower:
    'To raise a power to a power, multiply the exponents. This assumes that {0} is positive, or that the exponents are whole numbers.',
  powerOfEvenPower:
    'Multiply the exponents. The even power was never negative, so absolute value bars keep it that way.',
  powerOfProduct: 'The exponent outside applies to each factor inside the parentheses.',
  powerOfQuotient: 'The exponent outside applies to each factor of the top and the bottom.',
  productRule: 'Add the exponents of {0}, because powers of the same base are multiplied.',
  multiplyMonomials: 'Multiply the numbers[, {0},] and add the exponents of {1}.',
  quotientRule: 'Subtract the exponents of {0}, because powers of the same base are divided.{2}',
  quotientRuleWithNumbers:
    'Divide the numbers above and below by {1}. Subtract the exponents of {0}, because powers of the same base are divided.{2}',
  workOutExponents: 'Work out the exponents[: {0}].',
  repeatedFactor: 'Write the repeated factor as a power.',
  multiplyCoefficients: 'Multiply the numbers[: {0}].',
  multiplySigns: 'Multiply the signs: two negatives make a positive.',
  timesOne: 'Multiplying by 1 changes nothing.',
  timesZero: 'Anything times zero is 0.',
  groupPowersOfTen:
    'Group the numbers, and combine the powers of ten: add exponents to multiply and subtract them to divide.',
  workOutScientific: 'Work out the number and the exponent.',
  scientificForm:
    'Move the decimal point so that one digit stands before it, and adjust the exponent to match.',
  standardNotation: 'Multiplying by {0} moves the decimal point {1}.',

  distribute: 'Distribute[ {0}]: multiply each term inside the parentheses by the factor outside.',
  foil: 'Multiply each term of the first factor by each term of the second, in the order first, outer, inner, last (FOIL).',
  multiplyPolynomials: 'Multiply each term of the first factor by each term of the second.',
  conjugates:
    'A sum times the matching difference is a difference of squares: square {0} and subtract the square of {1}.',
  squareOfSum:
    'Square the sum: the square of {0}, plus twice the product of the two terms, plus the square of {1}.',
  squareOfDifference:
    'Square the difference: the square of {0}, minus twice the product of the two terms, plus the square of {1}.',
  cubeOfSum: 'Use the pattern (A + B)^3 = A^3 + 3A^2B + 3AB^2 + B^3, with A = {0} and B = {1}.',
  cubeOfDifference: 'Use the pattern (A - B)^3 = A^3 - 3A^2B + 3AB^2 - B^3, with A = {0} and B = {1}.',
  binomialTheorem: 'Use the binomial theorem, taking the coefficients from row {2} of Pascal’s triangle.',
  powerAsProduct: 'Write the power as a product.',
  multiplyOut: 'Work out each term{0}.',
  distributeMinus: 'Remove the parentheses. The minus sign in front changes the sign of every term[ in {0}].',
  removeBrackets: 'No factor or minus sign stands in front of the parentheses, so remove them.',
  combineLikeTerms: 'Combine like terms[: {0}].',
  combineLikeRadicals: 'Combine like radicals, adding the numbers in front[: {0}].',
  dropZero: 'Adding zero changes nothing.',
  standardForm: 'Write the terms in order, from the highest power down.',

  perfectRoot: 'Take the root[: {0}, because {1}].',
  findPerfectFactor: 'Under the root, split off the largest factor that is a perfect {1}: {0}.',
  takeRoot: 'Take the root[: {0}].{1}',
  takeRootWithBars:
    'Take the root[: {0}]. An even root is never negative, so the absolute value bars are needed.',
  oddRootOfNegative: 'An odd root of a negative is negative, so bring the minus sign out.',
  lowerIndex: 'Divide the index and every exponent under the root by their common factor, {0}.',
  nestedRoot: 'A root of a root is one root: multiply the indexes, {0}.',
  factorRadicand: 'Factor under the root, to find what can come out.',
  completeDenominator:
    'Under the root, multiply the top and the bottom by {0} to make the denominator a perfect {1}.',
  splitRoot: 'The root of a fraction is the root of the top over the root of the bottom.',
  multiplyRadicals: 'Roots with the same index multiply under one root.',
  multiplyRadicalsAndNumbers: 'Multiply the numbers in front, and multiply the roots under one root.',
  multiplyUnderRoot: 'Multiply under the root[: {0}].',
  commonIndex:
    'Give the roots the common index {0}, raising each number to match, and multiply them under one root.',
  divideRadicals: 'Roots with the same index divide under one root.',
  powerUndoesRoot: 'The power undoes the root[: {changes}].',
  powerUnderRoot: 'A power of a root is the root of the power.',
  unitFractionExponent: 'An exponent of {0} means the {1}.',
  fractionExponent:
    'In the exponent {0}, the denominator is a root and the numerator a power: take the {1}, then raise it to the power {2}.',
  rootToPower: 'Write the roots as fractional exponents, so that the exponent rules apply.',
  rationalize: 'To clear the root from the denominator, multiply the top and the bottom by {0}.',
  conjugate: 'To clear the denominator, multiply the top and the bottom by its conjugate, {0}.',
  clearDenominator: 'Multiply out the denominator[: {0}].',

  dropBars: 'The bars can go, because {0} is not negative here.',
  absoluteOfNegative: 'Since {0} is negative, its absolute value is its opposite.',
  splitAbsolute:
    'Take the absolute value of each factor, and drop the bars from those that are never negative.',
  mergeAbsolute: 'Absolute values multiply and divide inside one pair of bars.',
  evenPowerOfAbsolute: 'An even power is never negative, so it needs no bars.',

  imaginaryRoot: 'Write the root of a negative number with i, the square root of -1.',
  realPartFirst: 'Write the real part first.',
  iSquared: 'Replace i^2 with -1.',
  powerOfI: 'The powers of i repeat in fours, because i^4 = 1[, so {changes}].',
  multiplyByI: 'To clear i from the denominator, multiply the top and the bottom by i.',
  modulus: 'The absolute value of a complex number is its distance from zero, by the Pythagorean theorem.',

  evaluateLog: 'A logarithm is an exponent[: {0}, because {1}].',
  changeOfBase: 'By the change of base formula this quotient is one logarithm, which is an exponent[: {0}].',
  logUndoesPower: 'A logarithm undoes a power of its own base[: {changes}].',
  powerUndoesLog: 'A power undoes a logarithm with the same base[: {changes}].',
  condenseLogs:
    'Combine the logarithms: a number in front becomes an exponent, adding becomes multiplying, and subtracting becomes dividing.',
  specialAngle: 'Use the exact value from the unit circle, with the angle in {0}[: {changes}].',
} as const;

export type RuleId = keyof typeof EXPLANATIONS;
