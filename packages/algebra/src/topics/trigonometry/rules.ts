import { rulebook, teaching } from '../../steps/step';

export const TRIG = rulebook('trig', {
  ...teaching(
    {
      why: 'Half a turn is both 180° and π radians, so multiplying by one over the other changes only the unit.',
      example: '180° = π',
    },
    { toRadians: 'Multiply by π/180.', toDegrees: 'Multiply by 180/π.' },
  ),
  ...teaching(
    {
      why: 'A whole turn brings an angle back to the same ray, so its ratios stay the same.',
      example: 'sin(390°) = sin(30°)',
    },
    {
      withinTurn: 'Add or take away whole turns of {0}, to land between 0 and {0}.',
      turn: 'Add or take away whole turns of {0}.',
      quadrant: 'It lies between {0} and {1}.',
      onAxis: 'It is a whole number of quarter turns, so it lies on an axis.',
    },
  ),
  ...teaching(
    {
      why: 'The reference angle is the acute angle to the x-axis. It gives the size of each ratio, and the quadrant gives the sign: all are positive in I, sine in II, tangent in III and cosine in IV.',
      example: 'cos(150°) = -cos(30°)',
    },
    {
      reference: 'The angle is in quadrant {0}. Its reference angle is its distance from the x-axis.',
      sign: 'In quadrant {0}, {1} is {2}.',
      inverse: 'Find the reference angle, whose {0} is {1}.',
      quadrants: 'As {0} is {1}, the angle is in quadrant {2} or {3}.',
      onAxes: 'Read the {0|angle|angles} off the unit circle.',
      outOfRange: '{1} is never {2}, so this gives no solution.',
    },
  ),
  ...teaching(
    {
      why: 'Sine and cosine repeat after every whole turn, and tangent after every half turn.',
      example: 'sin(30°) = sin(390°)',
    },
    {
      addTurns: 'Add or take away whole turns, for every value of {0} in its range: {1}.',
      undoAngle: 'Solve each for {0}.',
      collect: '{0?These are the solutions}{0!No solution lies} in {1}.',
      general: 'The solutions repeat every {0}, so add any whole number k of those.',
    },
  ),
  ...teaching(
    {
      why: 'A ratio such as sin(x) is one unknown number, so the usual methods of algebra find it.',
      example: '2sin(x) - 1 = 0; sin(x) = 1/2',
    },
    {
      standIn: 'Let {0} stand for {1}.',
      isolate: 'Solve for {0}.',
      noValue: 'No real value of {0} fits.',
      oneSide:
        '{1?Simplify}{1!Bring everything to one side, and simplify}.{0? Multiply through to clear the fractions.}',
      factor: 'Factor. Dividing by a ratio instead would lose the solutions where it is 0.',
      zeroProduct: 'A product is 0 only when one of its factors is 0.',
      square: 'Get {0} alone and square both sides. That may bring in false solutions.',
      reject: 'Put each into the original equation. It is false or undefined at {0}.',
    },
  ),
  ...teaching(
    {
      why: 'An identity is true for every angle, so either side may stand for the other.',
      example: 'sin(x)^2 + cos(x)^2 = 1',
    },
    {
      identity: 'Use the {0|identity|identities} {0}.',
      divideByCosine: 'Divide through by {0}, which is not 0 at a solution, and use {1}.',
      reciprocal: 'Take the reciprocal of both sides.',
      splitAngle: 'Write the angle with two whose ratios are known.',
      workOut: 'Work it out.',
      joinUp: 'Combine the terms, and cancel any common factor.',
      nameRatios: 'Write it with the fewest ratios.',
      takeSide: 'Work on the {0} side by itself.',
      sameBelow: 'Write both sides over the same denominator.',
      sidesAgree: 'Both sides come to {0}, so they are equal wherever both have a value.',
      sideLengths:
        'Draw a right triangle for the angle, with opposite side {0}, adjacent side {1} and hypotenuse {2}.',
      fromSides: 'Read {0} off the triangle.',
    },
  ),
  ...teaching(
    {
      why: 'For a point (x, y) on the ray of an angle, at a distance r from the origin, the sine is y/r, the cosine x/r and the tangent y/x.',
      example: '3^2 + 4^2 = 5^2',
    },
    {
      nameAngle: 'Call the inner angle θ. An inverse function gives an angle in quadrant {0} here.',
      sides: '{0} is {1}, so take sides of these lengths.',
      third: 'Find the third side with x^2 + y^2 = r^2.',
      signs:
        '{1?Nothing else is said, so take the angle to be acute.}{1!The angle is in quadrant {0}, which fixes the signs.}',
      readRatio: 'Write {0} with x, y and r, and put in their values.',
    },
  ),
  ...teaching(
    {
      why: 'In y = A × sin(Bx + C) + D, the wave swings |A| each way from the line y = D, and B squeezes it into a shorter period.',
      example: 'y = 3sin(2x) + 1',
    },
    {
      amplitude: 'The amplitude is the size of the number in front of {0}.',
      unbounded: '{0} has no highest or lowest value, so there is none.',
      period: 'Divide the usual period of {0}, {1}, by the size of the number in front of {2}.',
      frequency: 'The frequency is 1 over the period.',
      midline: 'The number that is added on gives the midline.',
      phaseShift: 'The shift is where the angle {0} is 0. A positive shift is to the right.',
      range: 'The wave goes one amplitude below its midline, and one above.',
      extreme: '{0} the amplitude {1} the height of the midline.',
    },
  ),
});
