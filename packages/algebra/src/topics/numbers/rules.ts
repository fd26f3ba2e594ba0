import { rulebook, teaching } from '../../steps/step';

export const NUMBERS = rulebook('number', {
  ...teaching(
    {
      why: 'One whole number is divisible by another when dividing leaves no remainder.',
      example: '17 = 5 × 3 + 2',
    },
    {
      divisible:
        'Divide by {0}. {1?There is no remainder, so it is}{1!There is a remainder, so it is not} divisible by {0}.',
    },
  ),
  ...teaching(
    {
      why: 'Evenly spaced numbers have one more member than they have gaps, and their mean is halfway between the first and the last.',
      example: '(15 - 3)/3 + 1 = 5',
    },
    {
      members: 'List the numbers{0?, leaving out the two ends}.',
      countGaps: 'They go up by {0}. Count those gaps, and add 1.',
      countMembers: 'Count them.',
      pairEnds: 'Multiply how many there are by the mean of the first and the last.',
    },
  ),
  ...teaching(
    {
      why: 'A proportion says that two ratios are equal, so its cross products are equal.',
      example: '2/3 = 8/12',
      sheet: 'fractions',
    },
    {
      proportion: 'Write the proportion, with {0} for the missing term.',
      crossProducts: 'The product of the outer terms {0?equals}{0!does not equal} that of the inner ones.',
      positiveMean: 'Take the positive solution.',
      matchShared: 'Multiply by {0}, to make {1} the same in both ratios.',
      joinRatios: 'Join the two ratios.',
    },
  ),
  ...teaching(
    {
      why: 'Spread is measured by how far the values lie from their mean. The variance averages the squares of those distances, and the standard deviation is its square root.',
      example: '√((1 + 0 + 1)/3)',
    },
    {
      deviations: 'Find how far each value is from the mean, {0?square those distances, }and add them up.',
      averageDeviation:
        'Divide by {0}, {1?one fewer than the number of values, as this is a sample}{1!the number of values}.',
      rootOfVariance: 'Take the square root.',
    },
  ),
  ...teaching(
    {
      why: 'A common factor must fit into each one, so it takes the lowest power of each prime. A common multiple must hold each one, so it takes the highest.',
      example: '12 = 2^2 × 3',
      sheet: 'fractions',
    },
    {
      factorEach: 'Factor {0} completely.',
      unfactored: '{0} has no smaller factors.',
      lowestPowers: 'Take each factor that they all share, at its lowest power.',
      nothingShared: 'They share no factor but 1.',
      highestPowers: 'Take every factor that appears, at its highest power.',
      productOfTwo: 'The product of two numbers equals their GCF times their LCM.',
      multiplyOut: 'Multiply these together.',
      listMultiples: 'List the multiples of {0}.',
      firstInAll: 'Take the smallest number that is in every list.',
      listFactors: 'List the factors of {0}.',
      lastInAll: 'Take the largest number that is in every list.',
      factorPairs: 'Try each divisor up to the square root. Each that fits gives a pair of factors.',
      allFactors: 'List them in order.',
      composite: '{0} has a factor other than 1 and itself, so it is composite.',
      prime: 'No number from 2 up to its square root divides {0}, so it is prime.',
    },
  ),
  ...teaching(
    {
      why: 'Whatever divides two numbers also divides the remainder of one by the other, so each line has the same greatest common factor.',
      example: '30 = 12 × 2 + 6',
    },
    {
      euclid: 'Divide {0} by {1}, and keep the remainder.',
      lastDivisor: 'The remainder is 0, so the last divisor is the greatest common factor.',
    },
  ),
  ...teaching(
    {
      why: 'The least common denominator is the least common multiple of the denominators. Multiplying the top and bottom by the same thing keeps a fraction’s value.',
      example: '1/6 = 2/12',
      sheet: 'fractions',
    },
    {
      denominators: 'Look at the denominators.',
      buildUp: 'This denominator lacks {0}. Multiply the top and the bottom by it.',
      alreadyBuilt: 'This one has that denominator already.',
    },
  ),
  ...teaching(
    {
      why: 'A ratio stays the same when all its terms are multiplied or divided by the same number. Its terms must be in one unit.',
      example: '12/18 = 2/3',
      sheet: 'fractions',
    },
    {
      sameUnit: 'Write {0} in {1}, so that the units match.',
      clear: 'Multiply every term by {0} to make them whole numbers.',
      reduce: 'Divide every term by their greatest common factor, {0}.',
      reduced: 'The terms share no factor, so the ratio is in its simplest form.',
      toOne: 'Divide both terms by {0}, to make that one 1.',
      asFraction: 'Write the first term over the second.',
      parts: 'Add the terms of the ratio to count the equal parts.',
      onePart: 'Divide the amount by that, for the size of one part.',
      share: 'This share is {0} of those parts.',
    },
  ),
  ...teaching(
    {
      why: 'A unit rate says how much of one quantity goes with exactly 1 of the other.',
      example: '150/3 = 50',
    },
    { unitRate: 'Divide {0} by {1}.' },
  ),
  ...teaching(
    {
      why: 'Two equal measures make a fraction that is worth 1. Multiplying by it cancels the old unit and leaves the new one, without changing the amount.',
      example: '5 × 12/1 = 60',
    },
    {
      factor:
        '{0}.{1? This takes US measures.}{2? This takes a year as 365 days.} Write this as a fraction with the {3} {4} the bar, where they will cancel.',
      convert: 'Multiply. Each unit that is on both top and bottom cancels, which leaves {0}.',
    },
  ),
  ...teaching(
    {
      why: 'Water freezes at 0 °C or 32 °F, and 5 Celsius degrees are as large as 9 Fahrenheit degrees.',
      example: '(9/5)(100) + 32 = 212',
    },
    { temperatureFormula: 'Use the formula for {0}.', temperature: 'Put in {0}.' },
  ),
  ...teaching(
    {
      why: 'In a variation, one quantity is a constant k times those it varies with directly, divided by those it varies with inversely. One set of values fixes k.',
      example: 'y = kx/z',
    },
    {
      variation: 'Write the variation with a constant, {0}.',
      knownValues: 'Put in {0}.',
      solveFor: 'Solve for {0}.',
      withConstant: 'Put the constant back into the formula.',
    },
  ),
  ...teaching(
    {
      why: 'The mean shares the total out equally. The median is the middle value in order, and the mode is the most frequent.',
      example: '(2 + 3 + 7)/3 = 4',
    },
    {
      total: 'Add the values.',
      mean: 'Divide by how many there are, {0}.',
      meanIs: 'The total divided by {0} must be the mean.',
      order: 'Put the values in order.',
      middleOne: '{1} has {0} {0|value|values}, so take the middle one.',
      middleTwo: '{1} has {0} values, so go halfway between the middle two.',
      tally: 'Count how often each value appears.',
      mode: '{0} {0|appears|appear} most often.',
      noMode: 'No value appears more often than another, so there is no mode.',
    },
  ),
  ...teaching(
    {
      why: 'The quartiles are the medians of the lower and upper halves, leaving out a middle value. The range spans all the data, and the interquartile range its middle half.',
      example: '9 - 2 = 7',
    },
    {
      range: 'Subtract the smallest value from the largest.',
      half: 'Take the {0} half of the values{1?, leaving out the middle one}.',
      interquartile: 'Subtract the lower quartile from the upper.',
      extreme: 'Take the {0} value.',
    },
  ),
  ...teaching(
    {
      why: 'A rational number is one whole number over another. Roots that do not come out exactly are irrational, and so are π and e.',
      example: '√9 = 3/1',
      sheet: 'radicals',
    },
    {
      rational: 'This is one whole number over another, so it is rational.',
      irrational: '{0} {0|is|are} irrational and {0|does|do} not cancel, so the number is irrational.',
    },
  ),
  ...teaching(
    {
      why: 'Numbers are easiest to compare as decimals, place by place from the left. Of two negatives, the one further from 0 is smaller.',
      example: '2/3 < 0.7',
      sheet: 'fractions',
    },
    { toDecimal: 'Write {0} as a decimal.', inOrder: 'Compare them, and list the {0} first.' },
  ),
  ...teaching(
    {
      why: 'A larger number has a larger root, so a root lies between the roots of the perfect powers on each side.',
      example: '3 < √10 < 4',
      sheet: 'radicals',
    },
    {
      nearestPowers: 'Find the perfect powers on each side: {0} and {1}.',
      takeRoots: 'Take the root of each.',
    },
  ),
});
