import { rulebook, teaching } from '../../steps/step';

export const PROPERTIES = rulebook('property', {
  ...teaching(
    {
      why: 'The domain is every input that has an output. A question may allow fewer than the formula does.',
      example: 'f(x) = x^2, x ≥ 0',
    },
    {
      limited: 'Keep only the inputs that are allowed: {0}.',
      zeroBelow: 'No number can be divided by zero, so find where the denominator is 0.',
      leftOut:
        '{0?Leave those numbers out. Every other has an output}{0!It is never 0, so every number has an output}.',
      excluded: 'What is left over must be excluded.',
      pieceDomain: 'Find the inputs at which the piece {0} applies.',
      domainFirst: 'First find the domain, since only those inputs give outputs.',
    },
  ),
  asIntervals: {
    says: '{1?That is the {0}. In interval notation it is {1}}{1!Write the {0} in interval notation}.',
    why: 'A square bracket includes its end and a round one leaves it out. ∞ is no number, so its bracket is always round, and ∪ joins separate intervals.',
    example: '[2, ∞)',
  },
  ...teaching(
    {
      why: 'The range is every output. Start from the part of the formula nearest the letter, and follow what each operation does to the values that it can take.',
      example: 'x^2 + 3 ≥ 3',
    },
    {
      divide: 'Divide, so that the letter is only in the denominator.',
      constant: 'The output is {0} whatever the input is.',
      linear:
        '{1?Start from the inside: {0} can be any real number}{1!Start with the values that {0} takes over the domain}.',
      shift: 'Adding {0} moves every value by that much.',
      scales: 'Multiplying by {0} scales every value and keeps their order.',
      flips: 'Multiplying by {0}, a negative number, turns the order of the values round.',
      abs: 'An absolute value is never negative.',
      evenPower: 'An even power is never negative.',
      evenRoot: 'An even root is never negative, and grows with what is under it.',
      oddPower: 'An odd power or root keeps the signs and the order of the values.',
      reciprocal:
        'A reciprocal is never 0. It is large where the divisor is near 0, and near 0 where the divisor is large.',
      exponential: 'A power of {0} is always positive.',
      logarithm: 'A logarithm turns the positive numbers into all the real numbers, in order.',
      covered: 'Put together the heights that {0} reaches.',
      eachInput: 'Work out the output for each input.',
      extreme: 'The {0?greatest}{0!least} of these outputs is the {0?maximum}{0!minimum}.',
      pieceRange: 'Find the outputs of the piece {0} over its own inputs.',
    },
  ),
  ...teaching(
    {
      why: 'A parabola turns at its vertex, so the height there is its least value if it opens up, and its greatest if it opens down.',
      example: 'x = -b/(2a)',
      sheet: 'quadratics',
    },
    {
      vertex: 'The graph of {0} is a parabola. Its vertex is at {1}, from -b/(2a).',
      fromVertex:
        'It opens {0?down}{0!up}, so {1} is its {0?greatest}{0!least} value{2?. The ends of the domain give any other bound}.',
    },
  ),
  ...teaching(
    {
      why: 'The graph of an absolute value is a V. Its corner, the vertex, is where what is inside the bars changes sign.',
      example: 'y = |x - 2| + 1',
    },
    {
      corner: 'The vertex is where the inside of the absolute value is 0. Solve {0}.',
      cornerHeight: 'Put {0} into the formula for the height.',
    },
  ),
  oddDegree: {
    says: 'The degree, {0}, is odd, so the graph runs from far below to far above without a break.',
    why: 'The two ends of a polynomial of odd degree go opposite ways, and its graph has no gaps, so it passes through every height.',
    example: 'y = x^3 - 4x',
  },
  ...teaching(
    {
      why: 'Read a graph from left to right: it is increasing where it rises and decreasing where it falls. It can change only where it turns or breaks.',
      example: 'y = (x - 1)^2',
    },
    {
      branches:
        'Follow the graph from left to right, splitting it wherever it turns, levels off or breaks[. It passes through {0}].',
      trend: '{1?There is no interval on which it}{1!Collect the intervals on which it} {0?rises}{0!falls}.',
      overall: '{0?It is {0} throughout}{0!It does not run one way throughout}.',
    },
  ),
  ...teaching(
    {
      why: 'A function is even if f(-x) = f(x) for every x, and then its graph mirrors in the y-axis. It is odd if f(-x) = -f(x), and then its graph is the same after a half turn about the origin.',
      example: '(-x)^3 = -x^3',
    },
    {
      mirror: 'Put {1} in for {0}, and simplify.',
      even: 'This equals {0} itself, so the function is even.',
      odd: 'This equals the opposite of {0}, so the function is odd.',
      neither:
        'Try a number and its opposite. The outputs are neither equal nor opposite, so the function is neither even nor odd.',
      lopsided: '{0} has a value but {1} has none, so the function is neither even nor odd.',
    },
  ),
});
