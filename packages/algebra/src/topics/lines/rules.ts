import { rulebook } from '../../steps/step';

const sheet = 'linear-equations';

const SLOPE = {
  why: 'The slope is the rise over the run: how far the line goes up for each step to the right.',
  example: 'm = (7 - 3)/(3 - 1) = 2',
  sheet,
};
const VERTICAL = {
  why: 'On a vertical line x never changes. Its run is 0, and dividing by 0 is undefined.',
  example: 'x = 3',
  sheet,
};
const SLOPE_INTERCEPT = {
  why: 'In y = mx + b, m is the slope, and the line meets the y-axis at (0, b).',
  example: 'y = 2x + 3',
  sheet,
};
const POINT_SLOPE = {
  why: 'From the known point to any other point (x, y) of the line, the rise is m times the run.',
  example: 'y - 5 = 2(x - 1)',
  sheet,
};
const PARALLEL = {
  why: 'Parallel lines never meet: they have the same slope and different intercepts, or are both vertical.',
  example: 'm_1 = m_2',
};
const PERPENDICULAR = {
  why: 'A quarter turn swaps the rise and the run and changes one sign, so the two slopes multiply to -1. A vertical line is perpendicular to a horizontal one.',
  example: '(2/3)(-3/2) = -1',
};
const DISTANCE = {
  why: "The run and the rise between two points are the legs of a right triangle, so Pythagoras' theorem gives the distance.",
  example: '√(3^2 + 4^2) = 5',
};
const AREA = {
  why: 'The formula adds and takes away the trapezoids between each side and the x-axis, which leaves the triangle.',
  example: '|0(0 - 3) + 4(3 - 0) + 0(0 - 0)|/2 = 6',
};
const CENTROID = {
  why: 'The medians of a triangle meet at its centroid, whose coordinates are the means of those of the corners.',
  example: '(1 + 3 + 5)/3 = 3',
};
const MIDPOINT = {
  why: 'The midpoint is halfway in both directions, so each coordinate is the mean of those of the ends.',
  example: '(1 + 5)/2 = 3',
};
const SECTION = {
  why: 'A point that divides a segment in the ratio m : n lies m of the m + n equal parts along it.',
  example: '(1(7) + 2(1))/(1 + 2) = 3',
};
const CIRCLE = {
  why: 'A circle is every point at distance r from its center (h, k). Squaring the distance formula gives its equation.',
  example: '(x - 1)^2 + (y + 2)^2 = 9',
};
const SOLUTION = {
  why: 'A solution is what makes the statement true when it is put in. In a system it must make every one true.',
  example: '2(3) + 1 = 7',
};
const COUNT = {
  why: 'Two lines meet once unless they have the same slope. Then they are parallel and never meet, or are one line.',
  example: 'a_1/a_2 = b_1/b_2',
};

export const LINES = rulebook('line', {
  slopeFormula: {
    ...SLOPE,
    says: 'Use the slope formula, with {0} as the first point and {1} as the second.',
  },
  slopeValue: { ...SLOPE, says: 'Put in the coordinates, and simplify.' },
  slopeIs: { ...SLOPE, says: 'The slope between the two points must be {0}.' },
  sameX: {
    ...VERTICAL,
    says: 'Both points have the same x, so the line is vertical and its slope is undefined.',
  },
  noY: {
    ...VERTICAL,
    says: 'There is no {0} in this equation, so the line is vertical and its slope is undefined.',
  },
  vertical: { ...VERTICAL, says: 'The line is vertical, so every point on it has the same x as {0}.' },
  upright: { ...VERTICAL, says: 'A vertical line has no slope.' },
  level: { ...SLOPE, says: 'A horizontal line does not rise, so its slope is 0.' },
  solveForY: { ...SLOPE_INTERCEPT, says: 'Solve[ {1}] for {0}, to get slope-intercept form.' },
  already: { ...SLOPE_INTERCEPT, says: 'The equation is in this form already.' },
  readSlope: { ...SLOPE_INTERCEPT, says: 'In {0}, the slope is the number that multiplies {1}.' },
  slopeIntercept: {
    ...SLOPE_INTERCEPT,
    says: 'The slope and the y-intercept are known, so use slope-intercept form.',
  },
  putIntercept: { ...SLOPE_INTERCEPT, says: 'Put in m = {0} and b = {1}.' },
  pointSlope: { ...POINT_SLOPE, says: 'The slope and a point are known, so use point-slope form.' },
  putPoint: { ...POINT_SLOPE, says: 'Put in m = {0} and the point {1}.' },
  wholeForm: {
    says: 'Gather the terms as in {0}, with whole numbers that share no factor, the first of them positive.',
    why: 'Multiplying both sides by one number, or moving a term across, keeps the same line.',
    example: '2x + 3y = 6',
    sheet,
  },
  parallel: { ...PARALLEL, says: 'Parallel lines have the same slope.' },
  perpendicular: {
    ...PERPENDICULAR,
    says: 'A perpendicular line has the negative reciprocal slope: flip {0} and change its sign.',
  },
  turned: { ...PERPENDICULAR, says: 'A line perpendicular to a {0} line is {1}.' },
  tangent: {
    says: 'A tangent is perpendicular to the radius, which runs from the center {0} to {1}.',
    why: 'The point of contact is the point of the tangent nearest the center, so the radius meets it at a right angle.',
  },
  areParallel: {
    ...PARALLEL,
    says: 'The lines have the same direction and are not the same line, so they are parallel.',
  },
  areSame: { ...PARALLEL, says: 'Both describe the same line, which is not called parallel to itself.' },
  arePerpendicular: { ...PERPENDICULAR, says: 'The slopes multiply to -1, so the lines are perpendicular.' },
  areSquare: {
    ...PERPENDICULAR,
    says: 'One line is vertical and the other horizontal, so they are perpendicular.',
  },
  areNeither: {
    ...PERPENDICULAR,
    says: 'The slopes are not equal and do not multiply to -1, so the lines are neither parallel nor perpendicular.',
  },
  mustBeParallel: {
    ...PARALLEL,
    says: 'For the same slope, the rise of each times the run of the other must agree.',
  },
  mustBePerpendicular: {
    ...PERPENDICULAR,
    says: 'For slopes that multiply to -1, the product of the rises and the product of the runs must add to 0.',
  },
  meetOnce: { ...COUNT, says: 'The slopes differ, so the lines meet at exactly one point.' },
  neverMeet: { ...COUNT, says: 'The lines are parallel and never meet, so the system is inconsistent.' },
  alwaysMeet: { ...COUNT, says: 'Both equations give the same line, so every point on it is a solution.' },
  ratios: {
    ...COUNT,
    says: 'Write each equation as ax + by = c. For {0}, the coefficients must compare like this.',
  },
  crossMultiply: { ...COUNT, says: 'Put in the coefficients, and cross-multiply.' },
  collinear: {
    ...SLOPE,
    says: 'Points lie on one line when the slopes from the first to each of the others are equal. Cross-multiply them.',
  },
  distanceFormula: { ...DISTANCE, says: 'Use the distance formula, with the points {0}.' },
  distanceValue: { ...DISTANCE, says: 'Put in the coordinates, and simplify.' },
  distanceIs: {
    ...DISTANCE,
    says: 'By the distance formula, the square of the distance must be the square of {0}.',
  },
  equidistant: {
    ...DISTANCE,
    says: 'The squares of the distances from {0} to the other two points must be equal.',
  },
  toLine: {
    says: 'Write the line as ax + by + c = 0, and use the formula for its distance from {0}.',
    why: 'The distance from a point to a line is measured along the perpendicular, which is the shortest way.',
    example: '|3(1) + 4(2) - 1|/√(3^2 + 4^2) = 2',
  },
  midpointFormula: { ...MIDPOINT, says: 'Use the midpoint formula, with the points {0}.' },
  coordinate: { ...MIDPOINT, says: 'Work out the {0}-coordinate.' },
  otherEnd: { ...MIDPOINT, says: 'The other end is as far past the midpoint {0} as {1} is before it.' },
  midpointIs: { ...MIDPOINT, says: 'The mean of the {0}-coordinates must be that of the midpoint.' },
  sectionFormula: { ...SECTION, says: 'Use the section formula, with the points {0} and m : n = {1}.' },
  sectionPart: { ...SECTION, says: 'Work out the {0}-coordinate.' },
  sectionRatio: { ...SECTION, says: 'Compare how far {0} changes before the point and after it.' },
  quadrant: {
    says: 'The x-coordinate is {0} and the y-coordinate is {1}.',
    why: 'The quadrants are numbered counterclockwise from the top right: (+, +), (-, +), (-, -), (+, -). A point on an axis is in none.',
    example: '(-2, 3)',
  },
  inQuadrant: {
    says: 'Keep only what lies in quadrant {0}.',
    why: 'The quadrants are numbered counterclockwise from the top right: (+, +), (-, +), (-, -), (+, -).',
  },
  choose: { ...SOLUTION, says: 'Choose {0}. Then {1}.' },
  areaFormula: { ...AREA, says: 'Use the area formula, with the corners {0}.' },
  areaValue: { ...AREA, says: 'Put in the coordinates, and simplify.' },
  squaredLength: { ...DISTANCE, says: 'Find the square of the distance between {0}.' },
  compareMidpoints: {
    says: "Compare the {0}-coordinates of the diagonals' midpoints.",
    why: 'The diagonals of a parallelogram cut each other in half, so they have one midpoint.',
  },
  nameTriangle: {
    says: 'Compare the squares of the sides: the triangle is {0}.',
    why: 'Two equal sides make a triangle isosceles, and three equilateral. It is right-angled when two of the squares add up to the third.',
    example: '3^2 + 4^2 = 5^2',
  },
  nameQuadrilateral: {
    says: 'Compare the sides and the diagonals: this is {0}.',
    why: 'A parallelogram with equal sides is a rhombus, and one with equal diagonals is a rectangle. A square is both.',
  },
  meanOfCorners: { ...CENTROID, says: 'Find the mean of the three {0}-coordinates.' },
  centroid: { ...CENTROID, says: 'Write the centroid as a point.' },
  perimeter: { ...DISTANCE, says: 'Add the three sides.' },
  putIn: { ...SOLUTION, says: 'Put {0} into {1}.' },
  isTrue: { ...SOLUTION, says: 'Work out each side. This is true.' },
  isFalse: { ...SOLUTION, says: 'Work out each side. This is false.' },
  hasNoValue: { ...SOLUTION, says: 'This has no value, so it is not true.' },
  circleForm: { ...CIRCLE, says: 'Use the standard form of a circle with center (h, k) and radius r.' },
  putCircle: { ...CIRCLE, says: 'Put in the center {0}, and {1} for the square of the radius.' },
  radiusSquared: { ...CIRCLE, says: 'The radius reaches from the center to {0}. Find its square.' },
  radiusGiven: { ...CIRCLE, says: 'Square the radius.' },
  inCircleForm: { ...CIRCLE, says: 'This is the standard form of a circle.' },
  gather: {
    ...CIRCLE,
    says: 'Put the terms in x and in y on the left, with 1 as the coefficient of each square.',
  },
  completeSquares: {
    says: 'Complete each square: add the square of half the coefficient, to both sides.',
    why: 'Adding (b/2)^2 to x^2 + bx makes it the square of x + b/2.',
    example: 'x^2 + 6x + 9 = (x + 3)^2',
    sheet: 'quadratics',
  },
  asSquares: { ...CIRCLE, says: 'Write each group as a square.' },
  readCentre: { ...CIRCLE, says: 'Compare with (x - h)^2 + (y - k)^2 = r^2. The center is (h, k).' },
  readRadius: { ...CIRCLE, says: 'The right side is the square of the radius.' },
  doubleRadius: { ...CIRCLE, says: 'The diameter is twice the radius.' },
  expandCircle: { ...CIRCLE, says: 'Expand the squares, and move everything to the left.' },
});
