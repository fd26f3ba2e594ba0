import { rulebook, teaching } from '../../steps/step';

export const SOLVE = rulebook('solve', {
  ...teaching(
    {
      why: 'The only way to multiply and get 0 is to have a factor that is 0. So each factor gives its own solutions.',
      example: '(x - 2)(x + 3) = 0',
      sheet: 'quadratics',
    },
    {
      zeroProduct:
        'A product is 0 only when one of its factors is 0, so set {0|the|each} factor{1? with {1}} equal to 0.',
      factorLeft: 'Factor the left side.',
      noFactors: 'The quadratic {0} has no factors with whole numbers, so factoring cannot solve this.',
      zeroPower: 'A power is 0 only when its base is 0.',
    },
  ),
  ...teaching(
    {
      why: 'A root undoes a power. A number and its opposite have the same square, so an even power leaves two cases.',
      example: '(-3)^2 = 3^2',
      sheet: 'quadratics',
    },
    {
      takeRoot: 'Take the {0} of both sides{1?, keeping the positive root since the variables are positive}.',
      takeBothRoots: 'Take the {0} of both sides[. Both the positive and the negative root work].',
      simplifyRoot: 'Simplify the root: {0}.',
      twoCases: '{0?Simplify the root: {0}. Then write}{0!Write} the two cases separately.',
      negativePower:
        '{2?The square}{2!An even power} of a real number is never negative, so {0} cannot equal {1}.',
    },
  ),
  ...teaching(
    {
      why: 'Among the complex numbers, a number has three cube roots and four fourth roots, evenly spaced around a circle.',
      example: 'i^4 = 1',
    },
    { allRoots: 'Multiply one {0} of {1} by each {0} of 1: {2}.' },
  ),
  ...teaching(
    {
      why: 'The quadratic formula solves any quadratic from its three coefficients. The sign of the part under the root, the discriminant, tells how many real solutions there are.',
      example: 'x = (-b ± √(b^2 - 4ac))/(2a)',
      sheet: 'quadratics',
    },
    {
      quadraticFormula: 'Use the quadratic formula, {0}, with {1}.',

      discriminant: 'Simplify. Under the root, the discriminant is {0}.',
      partOfFormula: 'Work out {0}.',
      negativeDiscriminant: 'The discriminant is negative, and no real number has a negative square.',
      zeroDiscriminant: 'The root is 0, so there is just one solution.',
      bothSigns: 'Write one solution with the plus sign and one with the minus sign{0?, and simplify each}.',
      oneSign: 'Simplify this solution.',
    },
  ),
  ...teaching(
    {
      why: 'Half of the middle coefficient, squared, is the number that makes a perfect square, which a square root can then undo.',
      example: 'x^2 + 6x + 9 = (x + 3)^2',
      sheet: 'quadratics',
    },
    {
      completeSquare: 'Half of {0} is {1}, and {2}. Add {3} to both sides to complete the square.',
      writeSquare: 'Write the left side as a square, and add on the right.',
      perfectSquare: 'The left side is a perfect square trinomial, so write it as a square.',
    },
  ),
  ...teaching(
    {
      why: 'An absolute value is a distance from 0. It is never negative, and two numbers lie at each positive distance.',
      example: '|-5| = |5|',
      sheet: 'linear-equations',
    },
    {
      negativeAbsolute: 'An absolute value is never negative, so it cannot equal {0}.',
      zeroAbsolute: 'Only 0 has the absolute value 0.',
      equalAbsolutes: 'Two numbers with the same absolute value are equal or opposite.',
      splitAbsolute: 'The expression inside the bars must equal {0} or its opposite, so write two equations.',
      splitAtCorners:
        'The expressions in the bars change sign at {0}. For each stretch of the number line, from left to right, remove the bars and put a minus sign before whatever is negative there.',
      openBars: 'The value of {0} is either {1} or its opposite, so try both.',
    },
  ),
  ...teaching(
    {
      why: 'A power undoes a root with the same index. Squaring also makes opposites equal, so it can bring in false solutions.',
      example: '(√x)^2 = x',
      sheet: 'radicals',
    },
    {
      exponentsToRoots: 'Write the fractional exponent as a root, with its denominator as the index[: {0}].',
      square: 'Square both sides to remove the {1|radical|radicals}.',
      raise: 'Raise both sides to the power {0} to remove the {1|radical|radicals}.',
      undoRoot: '{1?Squaring undoes a square root}{1!The power {0} undoes the root}.',
      negativeRoot: 'The {0} is never negative, so it cannot equal {1}.',
    },
  ),
  ...teaching(
    {
      why: 'Different exponents give different powers of a base other than 0 or 1. So equal powers of one base have equal exponents.',
      example: '2^x = 2^3',
      sheet: 'exponents',
    },
    {
      sameBase: 'Write both sides as powers of {0}[, using {1}].',
      joinPowers:
        'With the same base, {0?add the exponents to multiply powers}{0?{1? and }}{1?subtract the exponents to divide powers}.',
      equalExponents:
        'The bases are the same, so the exponents must be equal{0? for this to hold whatever {0} is}.',
      onePower: 'Write each side as one power of {0}, by the exponent rules.',
      positivePower: 'A power of a positive number is always positive, so {0} cannot equal {1}.',
    },
  ),
  ...teaching(
    {
      why: 'A logarithm is an exponent. Taking one brings an unknown exponent down, and raising the base to it undoes the logarithm.',
      example: 'log(2, 8) = 3',
    },
    {
      takeLogs: 'Take the {0?common}{0!natural} logarithm of both sides to reach the exponent.',
      splitLogs:
        'Split the logarithm of a product into a sum, and bring {0|the|each} exponent down in front, by the power property of logarithms.',
      logUndoes: 'The {0?common}{0!natural} logarithm undoes a power of {1}, leaving the exponent.',
      lowerExponents: 'Bring {0|the|each} exponent down in front, by the power property of logarithms.',
      equalLogs: 'Two logarithms with the same base are equal only when their arguments are equal.',
      exponentialForm: 'Rewrite in exponential form. The equation says that {0} to the power {1} is {2}.',
    },
  ),
  ...teaching(
    {
      why: 'Logarithms are exponents, so they add when numbers multiply, subtract when they divide, and are multiplied when they are raised to a power.',
      example: 'log(x^2) = 2log(x)',
    },
    {
      changeBase: 'Change to one base[: {0}].',
      powerProperty: 'Use the power property[: {0}].',
      joinLogs:
        'Combine the logarithms: {0?a sum of logarithms is the logarithm of the product}{0?{1? and }}{1?a difference of logarithms is the logarithm of the quotient}.',
    },
  ),
  ...teaching(
    {
      why: 'Calling a repeated part by one letter shows a simpler equation. Solve that, and then put the part back.',
      example: 'x^4 = (x^2)^2',
      sheet: 'quadratics',
    },
    {
      newLetter: 'Let {0} = {1}.[ Then {2}, so the equation becomes simpler.]',
      solveFor: 'Solve for {0}.',
      letterBack: 'Put {0} back in place of {1}.',
      noLetter: 'No real value of {0} works, so no value of {1} does.',
    },
  ),
});
