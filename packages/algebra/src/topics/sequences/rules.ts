import { rulebook, teaching } from '../../steps/step';

export const SEQUENCES = rulebook('sequence', {
  ...teaching(
    {
      why: 'An arithmetic sequence adds the same number, its common difference d, to get from each term to the next.',
      example: '7 - 4 = 10 - 7 = 3',
    },
    {
      differences: 'Subtract each term from the next.',
      difference:
        'Every difference is the same, so the sequence is arithmetic. This is its common difference.',
      knownDifference: 'Subtract a term from the next to get the common difference.',
      differenceBetween:
        'From term {0} to term {1}, d is added {2} {2|time|times}. Share the change equally.',
      unequalDifferences: 'The differences are not all the same, so the sequence is not arithmetic.',
      addsEachTime: 'Each term is the one before plus {0}, so the sequence is arithmetic.',
      keepAdding: 'Add the common difference, {0}, to get each next term.',
      middleIsMean: 'In an arithmetic sequence, neighbouring terms differ by the same amount.',
    },
  ),
  ...teaching(
    {
      why: 'A geometric sequence multiplies by the same number, its common ratio r, to get from each term to the next.',
      example: '6/2 = 18/6 = 3',
    },
    {
      ratios: 'Divide each term by the one before it.',
      ratio: 'Every ratio is the same, so the sequence is geometric. This is its common ratio.',
      knownRatio: 'Divide a term by the one before it to get the common ratio.',
      ratioBetween: 'From term {0} to term {1} there {2|is|are} {2} {2|multiplication|multiplications} by r.',
      unequalRatios: 'The ratios are not all the same, so the sequence is not geometric.',
      zeroTerm: 'A term is 0, which nothing can be divided by, so the sequence is not geometric.',
      multipliesEachTime: 'Each term is the one before times {0}, so the sequence is geometric.',
      keepMultiplying: 'Multiply by the common ratio, {0}, to get each next term.',
      middleIsGeometricMean: 'In a geometric sequence, neighbouring terms are in the same ratio.',
      eachCase: 'More than one sequence fits. Take the one with {0}.',
    },
  ),
  ...teaching(
    {
      why: 'Term n is n - 1 steps after the first. So it is the first term plus n - 1 differences, or the first term times n - 1 ratios.',
      example: '5 + (10 - 1) × 3 = 32',
    },
    {
      termFormula: 'Use the formula for term n of {0} sequence.',
      putIn: 'Put in {0}.',
      asEquations: 'Write what is given with the formula for a term or a sum.',
      solveFor: 'Solve for {0}.',
      fromTheEnd: 'There are {0} terms, so term {1} from the end is term {2} from the start.',
      middle: 'There are {0} terms, so the middle is at {1}.',
      setEqual: 'Set term n equal to {0}.',
      asPower: 'Get the power of the ratio alone, and write the other side as a power of it too.',
      sameExponent: 'The bases are equal, so the exponents are too.',
      noPower: 'No whole power of the ratio, {0}, gives this. So {1} is not a term.',
      isTerm: 'This is a whole number from 1 up, so {0} is term {1}.',
      isNoTerm: 'A term’s place must be a whole number from 1 up, so {0} is not a term.',
      past: 'Write what is wanted of term n.',
      tryPlaces: 'Work out the terms in turn, until one fits.',
      count: 'Count the terms.',
      firstWhole: 'Take the first whole number n for which that holds.',
      given: 'This is given.',
    },
  ),
  ...teaching(
    {
      why: 'An explicit formula gives any term from its place n. A recursive formula gives a term from those before it, so it also needs a start.',
      example: 'a_n = a_(n - 1) + 3',
    },
    {
      atPlace: 'Put {0} into the formula.',
      start: 'Start from what is given.',
      fromBefore: 'Put {0} into the rule.',
      recursive: 'Give the first term, and say how each term comes from the one before.',
      addLastTwo: 'In a Fibonacci sequence, each term is the sum of the two before it.',
      list: 'List the terms in order.',
      agrees: 'Both give the same terms.',
      disagrees: 'Term {0} is {1}, not {2}.',
      otherStep: 'That is not {0}.',
    },
  ),
  ...teaching(
    {
      why: 'A few terms never force the rest, so a general term is the simplest formula that gives all those listed.',
      example: 'a_n = n^2 + 1',
    },
    {
      signs: 'The signs alternate, which a power of -1 gives. Set them aside.',
      tops: 'Look at the numerators alone.',
      bottoms: 'Look at the denominators alone.',
      timesPlace: 'Multiply each term by its place n, to clear the denominators.',
      linear: '{0} change by {1} each time.',
      exponential: '{0} are multiplied by {1} each time.',
      constant: 'They are all the same.',
      powers: '{0} are {1}.',
      factorials: '{0} are factorials.',
      shiftedPowers: 'The differences are multiplied by {0} each time, so the terms follow its powers.',
      secondDifferences:
        'The second differences are all {0}, so the formula is quadratic. Half of that goes in front of n^2.',
      linearRest:
        'Take {0} from each term. What is left, {1}, {2?is always the same}{2!has a linear formula}.',
      together: 'Put the parts together.',
    },
  ),
  ...teaching(
    {
      why: 'Pair the first term with the last, the second with the last but one, and so on. In an arithmetic series each pair has the same sum.',
      example: '1 + 2 + 3 + 4 = (4/2)(1 + 4)',
    },
    {
      arithmeticSum: 'Use the formula for the sum of an arithmetic series.',
      countFromEnds: 'The sum is n/2 times the first term plus the last.',
      sumEquals: 'Set the sum of n terms equal to {0}.',
      wholeCount: 'A number of terms must be a whole number from 1 up.',
      numbers: 'These numbers form an arithmetic sequence.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying a geometric series by r moves every term along one place, so S - rS keeps only the two ends. If |r| < 1, the far end shrinks to 0.',
      example: '1/(1 - 1/2) = 2',
    },
    {
      geometricSum: 'Use the formula for the sum of a geometric series.',
      infiniteSum: 'Divide the first term, {0}, by 1 minus the ratio.',
      converges: 'The ratio is between -1 and 1, so the terms shrink and the infinite series has a sum.',
      diverges: 'The ratio is not between -1 and 1, so the terms do not shrink and the series has no sum.',
      growsForEver: 'The terms of an arithmetic series do not shrink to 0, so it has no sum.',
    },
  ),
  ...teaching(
    {
      why: 'Σ means a sum. Its letter takes each whole value from the bottom number to the top one, and the results are added.',
      example: 'Σ_(k = 1)^3 k^2 = 1 + 4 + 9',
    },
    {
      writeOut: 'Write a term for each value of {0} from {1} to {2}.',
      asSigma: 'Put the general term after Σ, and let its letter run from 1 to {0}.',
      addUp: 'Add the values of the terms.',
      sigmaCount: '{0} runs from {1} to {2}. Count the terms.',
      sigmaLast: 'Put in {0} for the last term.',
      powerSums:
        'Split the sum by powers of {0}, and use the formula for each sum from 1 to {1}.{2? Take away the same sums up to {2}.}',
      putSums: 'Put each sum in its place.',
      fromSums: 'Term n is what it adds to the sum: the sum of n terms, less the sum of n - 1.',
    },
  ),
});
