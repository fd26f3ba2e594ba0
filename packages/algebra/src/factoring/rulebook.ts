import { rulebook, teaching } from '../steps/step';

export const FACTORING = rulebook('factor', {
  ...teaching(
    {
      why: 'Factoring out is distributing in reverse: whatever every term has can be written once, in front of parentheses.',
      example: '6x + 9 = 3(2x + 3)',
      sheet: 'polynomials',
    },
    {
      greatestCommonFactor:
        'Factor out the greatest common factor, {0}{1?, with a minus sign so that the first term inside is positive}.',
      minusOne: 'Factor out -1, so that the first term is positive.',
      commonFraction: 'Factor out {0}, to leave whole numbers inside.',
      commonBase: 'Every term has the factor {0}, so factor it out.',
      asMultiple: 'Write this term as a multiple of {0}.',
      simplifyInside: 'Simplify inside the parentheses.',
    },
  ),
  ...teaching(
    {
      why: 'When two binomials are multiplied, their numbers multiply to give the last term and add to give the middle one.',
      example: 'x^2 + 5x + 6 = (x + 2)(x + 3)',
      sheet: 'quadratics',
    },
    {
      twoNumbers:
        '{4?Treat {4} as the unknown. }Find two numbers that multiply to {0} and add to {1}: they are {2} and {3}.',
      splitMiddle:
        'Find two numbers that multiply to {0} and add to {1}: they are {2} and {3}. Use them to split the middle term.',
      tryPairs: 'Try the pairs of numbers that multiply to {0}, looking for the sum {1}.',
      primeTrinomial:
        'The terms have no common factor, and no two integers multiply to {0} and add to {1}. So the polynomial is prime.',
    },
  ),
  ...teaching(
    {
      why: 'Terms with no factor in common can still share one in groups. If each group leaves the same parentheses, those factor out too.',
      example: 'xy + 2x + 3y + 6 = (x + 3)(y + 2)',
      sheet: 'polynomials',
    },
    {
      pairs: 'Group the terms in pairs. Factor {0} out of {1}, and {2} out of {3}.',
      groups: 'Group the terms as {0}, and factor each group.',
      sharedBracket: '{1?Both groups have}{1!Every group has} the factor {0}, so factor it out.',
    },
  ),
  ...teaching(
    {
      why: 'In a sum times the matching difference, the middle terms cancel. So a difference of squares splits back into those two.',
      example: 'x^2 - 9 = (x - 3)(x + 3)',
      sheet: 'polynomials',
    },
    {
      asSquares: 'Both terms are perfect squares, so write them as squares.',
      groupSquare: 'Group {0}: these three terms make a perfect square. The other term is a square too.',
      squares:
        'Use the pattern for a difference of squares, A^2 - B^2 = (A - B)(A + B), with A = {0} and B = {1}.',
      asSquare: 'Write this term as a square.',
    },
  ),
  ...teaching(
    {
      why: 'A sum or a difference of cubes is a binomial times a trinomial. The signs go same, opposite, always positive.',
      example: 'x^3 - 8 = (x - 2)(x^2 + 2x + 4)',
      sheet: 'polynomials',
    },
    {
      asCubes: 'Both terms are perfect cubes, so write them as cubes.',
      asCube: 'Write this term as a cube.',
      sumOfCubes:
        'Use the pattern for a sum of cubes, A^3 + B^3 = (A + B)(A^2 - AB + B^2), with A = {0} and B = {1}.',
      differenceOfCubes:
        'Use the pattern for a difference of cubes, A^3 - B^3 = (A - B)(A^2 + AB + B^2), with A = {0} and B = {1}.',
    },
  ),
  ...teaching(
    {
      why: 'Squaring a binomial gives the two squares and twice the product. A trinomial of that shape is a square.',
      example: 'x^2 + 6x + 9 = (x + 3)^2',
      sheet: 'quadratics',
    },
    {
      perfectSquare:
        'This is a perfect square trinomial: the outer terms are the squares of {0} and {1}, and {2} is twice their product.',
      twiceProduct: 'The middle term is twice the product of {0} and {1}.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying out a power of a sum always gives the same pattern of terms. Where the terms fit it, read it backwards.',
      example: 'x^3 + 3x^2 + 3x + 1 = (x + 1)^3',
      sheet: 'polynomials',
    },
    {
      perfectCube: 'Use the pattern A^3 + 3A^2B + 3AB^2 + B^3 = (A + B)^3, with A = {0} and B = {1}.',
      squareOfThree:
        'Use the pattern A^2 + B^2 + C^2 + 2AB + 2BC + 2CA = (A + B + C)^2, with A = {0}, B = {1} and C = {2}.',
    },
  ),
  ...teaching(
    {
      why: 'A pattern holds whatever its letters stand for, so what is in parentheses can be treated as one letter.',
      example: '(x + 1)^2 - 4 = (x + 1 - 2)(x + 1 + 2)',
      sheet: 'polynomials',
    },
    {
      newLetters: 'Let {0}, and factor[: {1}]. Then put the parentheses back in.',
      nameBrackets: 'Let {0}.',
    },
  ),
  ...teaching(
    {
      why: 'If a polynomial is 0 at a number, then the letter minus that number divides it exactly. This is the factor theorem.',
      example: 'x^3 - 1 = (x - 1)(x^2 + x + 1)',
      sheet: 'polynomials',
    },
    {
      rationalRoot:
        'Look for a root: try each factor of the constant term{0!, and each divided by a factor of the leading coefficient}. The polynomial is zero at {1} = {2}, so {3} is a factor. Divide by it to find the other.',
      tryRoot: 'Put in {0} = {1}.',
    },
  ),
  ...teaching(
    {
      why: 'A polynomial is factored completely when no factor splits into smaller polynomials with integer coefficients. One that never splits is prime.',
      example: 'x^3 + x = x(x^2 + 1)',
      sheet: 'polynomials',
    },
    {
      matchCoefficients:
        'No pattern fits, so write a product of two smaller polynomials and choose their coefficients to match. Multiply them out to confirm it.',
      finished: 'The {0|factor|factors} {0} cannot be factored further.',
      alreadyFactored: 'This is already factored completely.',
      prime:
        'The terms have no common factor, and {0?a sum of squares does not factor}{0!it cannot be written as a product of smaller polynomials with integer coefficients}. So the polynomial is prime.',
    },
  ),
  ...teaching(
    {
      why: 'A prime has no factors but 1 and itself. Every other whole number above 1 is a product of primes, in only one way.',
      example: '12 = 2^2 × 3',
    },
    {
      factorTree: 'Split off one prime at a time, the smallest first, until only primes are left.',
      divideByPrime: 'Divide {0} by the prime {1}.',
      primePowers: 'Write each repeated prime as a power.',
      primeNumber: 'No smaller prime divides {0}, so it is prime.',
    },
  ),
  ...teaching(
    {
      why: 'Polynomials divide like whole numbers: divide the first terms, multiply back, subtract, and repeat with what is left.',
      example: '(x^2 + 3x + 2)/(x + 1) = x + 2',
      sheet: 'polynomials',
    },
    {
      longDivision:
        'Use long division: divide the first terms, multiply back and subtract, until {0?what is left is too small to divide. That is the remainder, {0}}{0!nothing is left}.',
      divisionRound:
        'Divide the first terms: {0} divided by {1} is {2}. Multiply back: {3}. Subtract that from {4}, and {5?{5}}{5!nothing} is left.',
      syntheticDivision:
        'Use synthetic division with {0}, the number that makes {1} zero. The bottom row holds the coefficients of the quotient{3?, once they are divided by {3}}, and then the remainder, {2}.',
      bringDown: 'Bring down the first coefficient.',
      multiplyAndAdd: 'Multiply {0} by {1}, and add the next coefficient.',
      expandTop: 'Multiply out the top and combine its like terms.',
      divideEachTerm: 'Divide each term of the top by {0}.',
      simplifyEach: 'Simplify each fraction: divide the numbers, and subtract the exponents of each letter.',
      simplifyOne: 'Simplify this fraction.',
      simpleRemainder: 'Write the remainder as one simple fraction.',
    },
  ),
});
