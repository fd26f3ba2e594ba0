import { rulebook, teaching } from '../../steps/step';

const sheet = 'polynomials';

export const POLYNOMIALS = rulebook('polynomial', {
  ...teaching(
    {
      why: 'A polynomial of degree n has at most n zeros, and its graph turns at most n - 1 times.',
      example: 'y = x^3 - x',
      sheet,
    },
    {
      mostTurns: 'The degree is {0}. The most turning points is one fewer.',
      mostZeros: 'The degree is {0}, and there are no more zeros than that.',
    },
  ),
  ...teaching(
    {
      why: 'Partial fractions undo adding fractions. Each factor of the denominator gets a fraction for each of its powers, with a top of lower degree than the factor.',
      example: '1/(x(x + 1)) = 1/x - 1/(x + 1)',
    },
    {
      wholePart: 'The degree of the top is not below that of the bottom, so divide first.',
      factorBelow: 'Factor the denominator.',
      unknownTops: 'Write a fraction for each factor, with unknown numbers on top.',
      clearBelow: 'Multiply both sides by the denominator.',
      matchPowers: 'Each power of {0} must have the same coefficient on both sides.',
      findTops: 'Solve these equations.',
      putTops: 'Put the numbers into the fractions.',
    },
  ),
  ...teaching(
    {
      why: 'The degree of a term is the sum of the exponents on its letters. In standard form the terms run from the highest degree down.',
      example: '5 - x + 2x^3 = 2x^3 - x + 5',
      sheet,
    },
    {
      standardForm: 'Write it in standard form, with like terms combined and the highest degree first.',
      compareOrder: 'As written, it {0?has}{0!does not have} each power once, from the highest down.',
      ascending: 'Write the terms from the lowest power up.',
      degree: 'The degree of a polynomial is the highest degree among its terms, which is that of {0}.',
      constantDegree: 'A number other than 0 has no letter, so its degree is 0.',
      noDegree: 'The zero polynomial has no terms, so it has no degree.',
      leadingTerm: 'The leading term is the one with the highest degree.',
      leadingCoefficient:
        'The leading coefficient is the number in front of the term with the highest degree, {0}.',
      constantTerm:
        '{0?The constant term is the one with no letter.}{0!Every term has a letter, so the constant term is 0.}',
      coefficient:
        '{1?The coefficient is what multiplies {0} in the term {1}.}{1!There is no term in {0}, so its coefficient is 0.}',
      listTerms: 'Split it at each plus or minus sign. A term keeps the sign in front of it.',
      allFit: 'Every term is a number times whole-number powers of letters, so it is a polynomial.',
      misfit: '{0} is not a number times whole-number powers of letters, so this is not a polynomial.',
      termIn: 'Pick out the term in {0}.',
      degreeName: 'Degree 0 is constant, 1 linear, 2 quadratic, 3 cubic and 4 quartic. This has degree {0}.',
    },
  ),
  ...teaching(
    {
      why: 'Terms are the parts that are added or subtracted. A monomial has one, a binomial two and a trinomial three.',
      example: '3x^2 - 5',
      sheet,
    },
    { countTerms: 'Count the terms: {0}.', kind: 'It has {0} {0|term|terms}.' },
  ),
  ...teaching(
    {
      why: 'Far from 0 the leading term outweighs all the others. An even power is positive on both sides, and an odd power changes sign.',
      example: 'y = -x^3 + 4x',
      sheet,
    },
    {
      rightEnd: 'The leading coefficient is {1}, so as {0} → ∞ the graph {2}.',
      leftEnd: 'The degree is {1}, so the other end goes the {2} way: as {0} → -∞ the graph {3}.',
    },
  ),
  ...teaching(
    {
      why: 'Dividing by x - c gives P(x) = (x - c)Q(x) + R. At x = c the first part is 0, so the remainder R is P(c).',
      example: 'x^2 + 1 = (x - 2)(x + 2) + 5',
      sheet,
    },
    {
      zeroOfDivisor: 'Find the number that makes {0} zero.',
      remainder: 'By the remainder theorem, the remainder is the value of the polynomial there.',
      readRemainder: 'The remainder is what is left when the division stops.',
      demand: 'The remainder on dividing by {0} is the value at {1}, and it must be {2}.',
      sameRemainder: 'Each remainder is the value at {0}, and the two must be equal.',
      readValue: 'By the remainder theorem, the last number of the bottom row is the value at {0}.',
    },
  ),
  ...teaching(
    {
      why: 'The factor theorem: x - c is a factor of a polynomial exactly when its value at c is 0.',
      example: 'x^2 - 5x + 6 = (x - 2)(x - 3)',
      sheet,
    },
    {
      isFactor: 'The remainder is 0, so {0} is a factor.',
      isNotFactor: 'The remainder is not 0, so {0} is not a factor.',
      factorFromZero: 'As {0} {0|is a zero|are zeros}, {1} is a factor.',
      restOfZeros: 'The other zeros are those of the quotient.',
      restOfFactors: 'Factor the quotient.',
      allZeros: 'Put the zeros together.',
      otherZeros: 'These are the zeros that were not given.',
      allFactors: 'Put the factors together.',
      factorsFromZeros: 'Each zero c gives a factor x - c{0?, raised to its multiplicity}.',
      withLead: 'Any number a in front keeps the same zeros. Put in {0}, and solve for a.',
      putLead: 'Put {0} in front.',
      wholeLead: 'Multiply by {0} to clear the fractions. That keeps the same zeros.',
      multiplyOut: 'Multiply out.',
    },
  ),
  conjugates: {
    says: 'With {0} coefficients such zeros come in conjugate pairs, so {1} {1|is a zero|are zeros} too.',
    why: 'Only with its conjugate does such a zero give a factor that has no i or root left in it.',
    example: '(x - 2i)(x + 2i) = x^2 + 4',
    sheet,
  },
  ...teaching(
    {
      why: 'The rational zero theorem: with whole coefficients, a zero p/q in lowest terms has p dividing the constant term and q dividing the leading coefficient.',
      example: '2x^2 - 7x + 3 = (2x - 1)(x - 3)',
      sheet,
    },
    {
      wholeCoefficients: 'Clear any fractions, and set aside any factor {0}, whose zero is 0.',
      tops: 'List the factors p of the constant term, {0}.',
      bottoms: 'List the factors q of the leading coefficient, {0}.',
      candidates: 'Each rational zero is one of the fractions p/q.',
      rationalOnly: 'Only the factors of degree 1 give rational zeros.',
    },
  ),
  ...teaching(
    {
      why: 'The multiplicity of a zero is the exponent of its factor. The graph crosses the axis at an odd one, and only touches it at an even one.',
      example: 'y = (x - 1)^2(x + 2)',
      sheet,
    },
    {
      factorFully: 'Factor completely.',
      multiplicity: '{0} {0|appears|appear} to the power {1}, so that is the multiplicity here.',
    },
  ),
  ...teaching(
    {
      why: "Descartes' rule of signs: there are as many positive zeros as sign changes between the terms, or fewer by an even number.",
      example: 'x^2 - 3x + 2 = (x - 1)(x - 2)',
      sheet,
    },
    {
      positiveZeros: 'The signs change {0} {0|time|times}, so the number of positive zeros is {1}.',
      negativeZeros:
        'With -{2} in place of {2}, the signs change {0} {0|time|times}, so the number of negative zeros is {1}.',
    },
  ),
  ...teaching(
    {
      why: 'The binomial theorem: the terms of (a + b)^n are C(n, r)a^(n - r)b^r, for r from 0 up to n.',
      example: '(a + b)^3 = a^3 + 3a^2b + 3ab^2 + b^3',
      sheet,
    },
    {
      generalTerm: 'Write the general term, with a = {0}, b = {1} and n = {2}.',
      place: 'Counting starts from r = 0, so r is one less than the place of the term.',
      middle: 'There are {0} terms, so the middle is {1|term|terms} {1}.',
      matchPower: 'Find the r that gives {0} the exponent {1}.',
      noSuchTerm: 'No whole number r from 0 to {0} fits, so there is no such term.',
      workTerm: 'Put in r = {0}, and work the term out.',
      addTerms: 'Add the terms.',
    },
  ),
  ...teaching(
    {
      why: 'An identity is true for all values, so it holds with any numbers or terms put in for its letters.',
      example: '(a - b)^3 = a^3 - 3a^2b + 3ab^2 - b^3',
      sheet,
    },
    {
      nearRound: 'Write each number beside a round one.',
      useIdentity: 'Use the identity {0}[, with {1}].',
      cubesCancel: 'The three numbers add to 0, and then a^3 + b^3 + c^3 = 3abc.',
      workOut: 'Work it out.',
    },
  ),
});
