import { teaching } from '../../steps/step';

const SIGN_RULE = '{0? Like signs give a positive, and unlike signs a negative.}';

export const ABOUT_NUMBERS = {
  ...teaching(
    {
      why: 'Work in this order: parentheses, exponents and roots, multiplying and dividing, then adding and subtracting.',
      example: '2 + 3 × 4 = 14',
      sheet: 'order-of-operations',
    },
    {
      productsFirst: 'Multiplying and dividing come before adding and subtracting.',
      barFirst: 'The fraction bar groups like parentheses, so work above and below it first.',
      rootFirst: 'Work under the root first.',
      exponentFirst: 'Work in the exponent first.',
      insideFirst: 'Work inside the {0?bars}{0!parentheses} first.',
      addInTurn: 'Work from left to right[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'On the number line, adding moves to the right and subtracting to the left. A negative number turns the move around.',
      example: '-5 + 2 = -3',
      sheet: 'order-of-operations',
    },
    {
      add: 'Add[: {0}].',
      subtract: 'Subtract[: {0}].',
      doubleNegative: 'The opposite of a negative is positive[: {0}].',
      subtractNegative: 'Subtracting a negative is the same as adding its opposite.',
      addNegative: 'Adding a negative is the same as subtracting.',
      addSizes: 'Both {0} and {1} are negative, so add their sizes.',
      subtractSizes: 'This adds {0} and {1}. Their signs differ, so take the smaller size from the larger.',
      signOfSum:
        '{0?Two negatives add up to a negative}{0!The result takes the sign of {1}, whose size is larger}.',
    },
  ),
  ...teaching(
    {
      why: 'Multiply or divide the sizes. Each negative number then changes the sign once, so two negatives make a positive.',
      example: '(-3)(-4) = 12',
      sheet: 'order-of-operations',
    },
    {
      multiply: `Multiply[: {1}].${SIGN_RULE}`,
      divide: `Divide[: {1}].${SIGN_RULE}`,
      multiplySigns: 'Multiply the signs: two negatives make a positive.',
      signInFront: 'Unlike signs make a fraction negative, so write the minus sign in front.',
      signsCancel: 'A negative divided by a negative is positive.',
      withoutSigns: 'Leave the signs aside, and work with the sizes.',
      signOfProduct:
        'The signs are {0?unlike, so the result is negative}{0!alike, so the result is positive}.',
    },
  ),
  ...teaching(
    {
      why: 'Each place is worth ten times the place to its right, so a decimal is a whole number of tenths, hundredths or smaller parts.',
      example: '0.3 × 0.2 = 0.06',
    },
    {
      shiftDecimals: 'Multiply the top and the bottom by {0}, so that you divide by a whole number.',
      lineUpPoints:
        'Give each number {0} decimal {0|place|places}, and work with the digits as whole numbers.',
      withoutPoints: 'Leave the decimal points aside, and work with whole numbers.',
      pointBack: 'Put the decimal point back, {0} {0|place|places} from the right.',
      partialProducts: 'Split {0} by place value, and multiply by each part.',
      addPartials: 'Add the parts.',
    },
  ),
  ...teaching(
    {
      why: 'A fraction, a decimal and a percent are three ways to write one number. The bar means dividing, and percent means hundredths.',
      example: '1/4 = 0.25 = 25%',
      sheet: 'fractions',
    },
    {
      percentToNumber: 'A percent is a number of hundredths, so divide by 100[: {0}].',
      divisionAsFraction: 'Write the division as a fraction.',
      fractionsToDecimals: 'Write the fractions as decimals, so that the numbers are all of one kind[: {0}].',
      decimalsToFractions: 'Write the decimals as fractions, to stay exact[: {0}].',
      timesBack: 'Dividing undoes multiplying, so ask what {0} must be multiplied by to give {1}.',
    },
  ),
  ...teaching(
    {
      why: 'A mixed number is a whole number plus a fraction, and each whole holds as many parts as the denominator says.',
      example: '2 1/3 = 7/3',
      sheet: 'fractions',
    },
    {
      mixedToImproper:
        'Write as an improper fraction, multiplying the whole number by the denominator and adding the numerator[: {0}].',
      countParts: 'Count the parts in the wholes, and add those left over.',
    },
  ),
  ...teaching(
    {
      why: 'Two decimals with the same endless tail differ by a whole number, so subtracting them leaves an equation with no tail.',
      example: '0.333… = 1/3',
      sheet: 'fractions',
    },
    {
      recurringToFraction: 'Write the repeating decimal as a fraction[: {0}].',
      nameRecurring: 'Call the decimal {0}.',
      shiftRecurring: 'Multiply by {0}, to move the point {1?past}{1!up to} the first repeating block.',
      subtractRecurring: 'Subtract one line from the other. The endless tails are the same, so they cancel.',
      divideRecurring: 'Divide both sides by {0}.',
    },
  ),
  ...teaching(
    {
      why: 'The absolute value of a number is its distance from zero: the number itself, or its opposite if it is negative.',
      example: '|-3| = 3',
    },
    {
      absoluteValue: 'An absolute value is the distance from zero[: {0}].',
      dropBars: 'The bars can go, because {0} is not negative here.',
      absoluteOfNegative: 'Since {0} is not positive here, its absolute value is its opposite.',
      splitAbsolute:
        'Take the absolute value of each factor, and drop the bars from those that are never negative.',
      mergeAbsolute: 'Absolute values multiply and divide inside one pair of bars.',
      evenPowerOfAbsolute: 'An even power is never negative, so it needs no bars.',
    },
  ),
  ...teaching(
    {
      why: 'Scientific notation is a number from 1 up to 10 times a power of ten. Each step of the exponent moves the decimal point one place.',
      example: '4.5 × 10^3 = 4500',
      sheet: 'exponents',
    },
    {
      groupPowersOfTen:
        'Group the numbers, and combine the powers of ten: add exponents to multiply and subtract them to divide.',
      raiseScientific: 'The exponent outside applies to the number, and multiplies the exponent of 10.',
      matchPowersOfTen:
        'To add or subtract, the powers of ten must match. Move each decimal point so that the exponent is {0}.',
      workOutScientific: 'Work out the number and the exponent.',
      scientificForm:
        'Move the decimal point so that one digit stands before it, and adjust the exponent to match.',
      standardNotation:
        'Multiplying by {0} moves the decimal point {1} {1|place|places} to the {2?left}{2!right}.',
    },
  ),
  ...teaching(
    {
      why: 'A factorial multiplies a whole number by every smaller one down to 1. It counts the ways to put that many things in order.',
      example: '4! = 4 × 3 × 2 × 1',
    },
    {
      factorial: 'Work out the factorial[: {0}].',
      cancelFactorials: 'Write out the larger factorial until it reaches {0}, which then cancels.',
      combinations:
        'The order does not matter, so divide {0} by the orders of those chosen and of those left.',
      permutations: 'The order matters, so divide {0} by the orders of those left.',
    },
  ),
  ...teaching(
    {
      why: 'On a circle of radius 1, the point at an angle has the cosine and the sine as its coordinates. The tangent is the sine over the cosine.',
      example: 'sin(30°) = 1/2',
    },
    {
      specialAngle:
        'Use the exact value from the unit circle, with the angle in {0?radians}{0!degrees}[: {1}].',
      inverseAngle:
        'Find the angle on the unit circle, in {0?radians}{0!degrees}, that has this value[: {1}].',
      gatherDegrees: 'All the angles are in degrees, so work with their numbers.',
      reciprocalRatio: 'Write it with the sine and the cosine[: {0}].',
    },
  ),
};
