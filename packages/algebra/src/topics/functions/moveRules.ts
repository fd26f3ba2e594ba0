import { rulebook } from '../../steps/step';

export const MOVES = rulebook('move', {
  start: {
    says: 'Start from the {0?parent function, the plainest of this shape}{0!original graph}.',
    why: 'Shifting, stretching and reflecting keep the basic shape of a graph, so it can be built from a known one a move at a time.',
    example: 'y = |x|',
  },
  inside: {
    says: 'To {0}, replace {3} with {1}.',
    why: 'A change to the input moves the graph sideways, and the opposite way to how it looks: with x - 3, the input must be 3 larger to give the same output, so the graph moves right.',
    example: 'y = f(x - 3)',
  },
  outside: {
    says: 'To {0}, {2?add {1} to the output}{2!multiply the output by {1}}.',
    why: 'A change to the output moves every point up or down, just as it looks.',
    example: 'y = 2f(x) + 1',
  },
});
