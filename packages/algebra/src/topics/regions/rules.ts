import { rulebook, teaching } from '../../steps/step';

const sheet = 'inequalities';

export const REGIONS = rulebook('region', {
  ...teaching(
    {
      why: 'An inequality is solved like an equation, but multiplying or dividing by a negative number reverses its sign.',
      example: '-2y < 4',
      sheet,
    },
    {
      isolate: 'Solve {1} for {0}.{2? Dividing by a negative number reverses the sign.}',
      solve: 'Solve the inequality.',
    },
  ),
  ...teaching(
    {
      why: 'The boundary is where the two sides are equal. With ≤ or ≥ its points are solutions, so it is solid; with < or > they are not, so it is dashed.',
      example: 'y = 2x + 1',
      sheet,
    },
    { boundary: 'Draw the boundary, {0}, since its points {1?are}{1!are not} solutions.' },
  ),
  ...teaching(
    {
      why: 'An inequality can change from true to false only at its boundary, so one point tells about its whole side.',
      example: '0 < 2(0) + 1',
      sheet,
    },
    { test: 'Test {0}. This is {1?true}{1!false}, so shade the side {1?with}{1!without} that point[, {2}].' },
  ),
  ...teaching(
    {
      why: 'A solution of a system makes every inequality true, so it lies in all the shaded parts at once.',
      sheet,
    },
    {
      overlap: 'The solutions are where the shaded parts overlap.[ The corners are {0}.]',
      apart: 'No point is in all the shaded parts, so there is no solution.',
    },
  ),
  ...teaching(
    {
      why: 'The integers are …, -2, -1, 0, 1, 2, …. An end of the solution counts only where the sign includes it.',
      example: '-1 < x ≤ 2',
      sheet,
    },
    {
      list: 'List the {0}s that lie there.',
      count: 'Count them.',
      pick: 'Take the {1} {0} that lies there.',
    },
  ),
});
