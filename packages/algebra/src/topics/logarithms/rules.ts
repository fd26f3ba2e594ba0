import { rulebook, teaching } from '../../steps/step';

const sheet = 'exponents';

export const LOGS = rulebook('log', {
  ...teaching(
    {
      why: 'A logarithm is an exponent: the one that the base needs to reach the number.',
      example: 'log(2, 8) = 3; 2^3 = 8',
      sheet,
    },
    {
      nameParts: 'The base is {0}, the exponent is {1}, and the power is worth {2}.',
      toLogForm: 'The logarithm keeps the base, and equals the exponent.{0? Base {0} has a sign of its own.}',
      nameLogParts: 'The base is {0}{2?, though it is not written}. The logarithm is the exponent, {1}.',
      toExponentialForm: 'Raise the base to that exponent. The result is what the logarithm was taken of.',
      evaluate: 'Work out the {0|logarithm that comes|logarithms that come} out exactly[: {0}].',
      numberAsLog: 'Write the plain number as a logarithm to the same base[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying powers adds their exponents, so the logarithm of a product is a sum. Each factor must be positive.',
      example: 'log(xy) = log(x) + log(y)',
      sheet,
    },
    {
      product: 'Use the product rule: the logarithm of a product is the sum of the logarithms.',
      factor: 'Factor inside the logarithm, so that it holds a product.',
      joinProduct: 'Use the product rule: logarithms that are added become the logarithm of a product.',
      fromKnown: 'Build {0} from the numbers whose logarithms are known.',
      splitKnown: 'Split the logarithm with the product, quotient and power rules.',
      putKnown: 'Put in the known values[: {0}].',
    },
  ),
  ...teaching(
    {
      why: 'Dividing powers subtracts their exponents, so the logarithm of a quotient is a difference. Both parts must be positive.',
      example: 'log(x/y) = log(x) - log(y)',
      sheet,
    },
    {
      quotient: 'Use the quotient rule: take the logarithm of the bottom from that of the top.',
      joinQuotient:
        'Use the {0?product and quotient rules}{0!quotient rule}: what is added goes on top, and what is subtracted goes below.',
    },
  ),
  ...teaching(
    {
      why: 'A power of a power multiplies the exponents, so an exponent inside a logarithm is a factor outside it. The base of the power must be positive.',
      example: 'log(x^3) = 3log(x)',
      sheet,
    },
    {
      power: 'Use the power rule: an exponent comes out in front of its logarithm.',
      joinPower: 'Use the power rule: a factor in front of a logarithm goes inside as an exponent.',
    },
  ),
  ...teaching(
    {
      why: 'A logarithm is a number like any other, so brackets and like terms work as usual.',
      example: '2log(x) + log(x) = 3log(x)',
      sheet,
    },
    {
      distribute: 'Multiply out the brackets.',
      collect: 'Combine like terms.',
      tidy: 'Simplify inside the logarithm.',
      workOut: 'Work it out.',
      cannotSplit: 'No rule splits this further: there is none for the logarithm of a sum.',
      isSingle: 'This is a single logarithm already.',
    },
  ),
  ...teaching(
    {
      why: 'If b^y = x, taking logarithms of both sides gives y × log(b) = log(x), in any base.',
      example: 'log(2, 7) = ln(7)/ln(2)',
      sheet,
    },
    {
      changeBase:
        'Use the change-of-base formula: the logarithm of the number over the logarithm of the old base.',
      joinBases: 'Use the change-of-base formula backwards: what is in the lower logarithm becomes the base.',
    },
  ),
  ...teaching(
    {
      why: 'The nth root is the power 1/n, since n such factors multiply to the power 1.',
      example: 'root(3, x^2) = x^(2/3)',
      sheet: 'radicals',
    },
    {
      rootAsPower: 'Write each root as a power: its index becomes the denominator of the exponent.',
      eachAsPower:
        'Write each factor as a power of {0}. A root gives a fractional exponent, and dividing a negative one.',
      joinExponents: 'A power of a power multiplies the exponents.',
      joinLikeBases: 'With the same base, add the exponents to multiply, and subtract them to divide.',
      powerAsRoot:
        'The denominator of the exponent is the index of the root, and its numerator stays a power.',
      reciprocal: 'A negative exponent means one over the power.',
    },
  ),
  countFactors: {
    says: 'Count how often each factor appears. That count is its exponent.',
    why: 'An exponent says how many times its base is used as a factor.',
    example: '5 × 5 × 5 = 5^3',
    sheet,
  },
  ...teaching(
    {
      why: 'In y = a × b^x, the value starts at a and is multiplied by b at each step. So b = 1 + r, where r is the rate.',
      example: '200 × 1.05^x',
      sheet,
    },
    {
      initial: 'The initial value is the value at {0} = 0.',
      stepFactor: 'Each time {0} goes up by 1, the value is multiplied by this factor.',
      grows: 'The factor is more than 1, so this is growth.',
      decays: 'The factor is between 0 and 1, so this is decay.',
      rate: 'The rate is how far the factor is from 1, as a percent.',
      continuousRate: 'With the base e, the number in front of {0} is the continuous rate.',
      putPoints: 'Put each point into y = a × b^x.',
      divideEquations: 'Divide one equation by the other, so that a cancels.',
      findBase: 'Solve for b, which must be positive.',
      findStart: 'Put b back into the first equation to find a.',
      writeModel: 'Write the function with these values.',
    },
  ),
});
