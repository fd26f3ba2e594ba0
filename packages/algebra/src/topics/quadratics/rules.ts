import { rulebook, teaching } from '../../steps/step';

const sheet = 'quadratics';

export const QUADRATICS = rulebook('parabola', {
  ...teaching(
    {
      why: 'The formulas for a quadratic all use a, b and c from ax^2 + bx + c, each with its sign.',
      example: '2x^2 - 3x + 1 = 0',
      sheet,
    },
    {
      rearrange: 'Multiply out and collect the terms, highest power first.',
      combine: 'Where the graphs meet, both equations hold. Put one into the other.',
      coefficients: 'Read off the coefficients.',
    },
  ),
  ...teaching(
    {
      why: 'A parabola is its own mirror image in the line x = -b/(2a), and it turns where it meets that line.',
      example: 'x = -(-4)/(2(1)) = 2',
      sheet,
    },
    {
      axis: 'The axis of symmetry is at {0}.',
      height: 'The vertex is on the axis. Put {0} into the equation.',
      vertex: 'These are the coordinates of the vertex.',
      axisIs: 'The axis of symmetry is at -b/(2a), which must be {0}.',
      heightIs: 'The height of the vertex must be {0}.',
    },
  ),
  ...teaching(
    {
      why: 'A square is never negative, so a(x - h)^2 + k turns at x = h, where its value is k.',
      example: 'y = 2(x - 3)^2 + 1',
      sheet,
    },
    {
      readVertex: 'This is in vertex form. The bracket is 0 when {0}, which leaves {1}.',
      vertexForm: 'Put a = {0} and the vertex {1} into vertex form.',
      fromVertex: 'Start from vertex form, with the vertex {0}.',
      findLead: 'Put in the point {0}, and solve for a.',
      compare: 'Compare with {0}.',
      putLead: 'Put a back into the equation.',
    },
  ),
  ...teaching(
    {
      why: 'Far from the vertex the squared term outweighs the others, so its sign says which way the parabola goes.',
      example: 'y = -2x^2 + 1',
      sheet,
    },
    {
      opens: 'The coefficient of the square is {0}, so the parabola opens {1}.',
      extreme: 'It opens {0}, so the height of the vertex is its {1} value.',
      unbounded: 'It opens {0} without end, so it has no {1} value.',
    },
  ),
  ...teaching(
    {
      why: 'Every point of a parabola is as far from the focus as from the directrix. Each is p from the vertex, where a = 1/(4p).',
      example: '(x - 1)^2 = 8(y - 2)',
    },
    {
      focalLength: 'Find p = 1/(4a), the step from the vertex to the focus.',
      focus: 'The focus is p from the vertex, along the axis.',
      directrix: 'The directrix is p from the vertex on the other side, at right angles to the axis.',
      fromFocus:
        'The vertex {0} is halfway between the focus and the directrix, and p is the step from it to the focus.',
      leadFromFocus: 'Find a = 1/(4p).',
    },
  ),
  ...teaching(
    {
      why: 'The quadratic formula takes the square root of b^2 - 4ac. A positive number has two real square roots, 0 has one, and a negative number has none.',
      example: '5^2 - 4(1)(6) = 1',
      sheet,
    },
    {
      discriminant: 'Put them into the discriminant, b^2 - 4ac.',
      twoRoots:
        'The discriminant is positive, so there are two different real solutions.{0? It is a perfect square, so they are rational.}{1? It is no perfect square, so they are irrational.}',
      oneRoot: 'The discriminant is 0, so the two roots are equal: there is one real solution.',
      noRoots: 'The discriminant is negative, so no solution is real. There are two complex ones.',
      demand: 'For {0}, the discriminant b^2 - 4ac must be {1}.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying out a(x - r)(x - s) shows that the roots r and s add to -b/a and multiply to c/a.',
      example: '(x - 2)(x - 3) = x^2 - 5x + 6',
      sheet,
    },
    {
      sum: 'The roots add to -b/a.',
      product: 'The roots multiply to c/a.',
      addRoots: 'Add the roots.',
      multiplyRoots: 'Multiply the roots.',
      fromSumAndProduct: 'A quadratic with these roots is x^2 - (sum)x + (product).',
      clear: 'Multiply by {0} to clear the fractions. The roots stay the same.',
      symmetric: 'Write it with only the sum and the product of the roots.',
      linked: 'With S for the sum of the roots and T for their product, {0} becomes this.',
      putLinked: 'Put in S = -b/a and T = c/a.',
      putSymmetric: 'Put in their values.',
      fromZeros: 'Each zero gives a factor. The number a in front is still to be found.',
    },
  ),
  ...teaching(
    {
      why: 'Each point of a graph makes its equation true, so three points give three equations for a, b and c.',
      example: '4a + 2b + c = 5',
    },
    { threePoints: 'Put each point into y = ax^2 + bx + c.', solveThree: 'Solve the system for a, b and c.' },
  ),
  ...teaching(
    {
      why: 'Adding (b/2)^2 to x^2 + bx makes it the square of x + b/2.',
      example: 'x^2 + 6x + 9 = (x + 3)^2',
      sheet,
    },
    {
      halveAndSquare: 'Take half of {0}, and square it.',
      perfectSquare: 'Add that, and write the trinomial as a square.',
    },
  ),
});
