import { rulebook } from '../steps/step';

export const PLANE = rulebook('plane', {
  onAxis: {
    says: 'On the {0}-axis, {1} is 0. Put {1} = 0 into the equation.',
    why: 'An intercept is a point where a graph meets an axis, and every point of an axis has 0 for its other coordinate.',
    example: '2x + 3(0) = 6',
  },
  intercept: {
    says: 'Solve for {0}. The graph meets the {0}-axis at {1}.',
    why: 'Each solution is one coordinate of an intercept. The other is 0.',
    example: '(3, 0)',
  },
  noIntercept: {
    says: 'No real {0} makes this true, so the graph never meets the {0}-axis.',
    why: 'A graph meets an axis only where its equation has a real solution with the other coordinate 0.',
    example: '0 = x^2 + 1',
  },
  solveFor: {
    says: 'Solve for {0}.',
    why: 'The condition is now an ordinary equation or inequality in what is to be found.',
    example: '2k + 1 = 7',
  },
  proviso: {
    says: 'Keep only the values for which {0}.',
    why: 'A value must meet every condition of the question, and not only the one that was solved.',
  },
});
