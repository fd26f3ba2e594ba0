import { rulebook, teaching } from '../../steps/step';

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
  ...teaching(
    {
      why: 'A point on the graph of f gives one output of f. The new graph uses that output wherever its own input to f is the same.',
      example: 'f(5 - 3) = f(2)',
    },
    {
      pointAcross: 'The input to the function must stay the same, so solve {0}.',
      pointUp: 'There the function gives {0}. Put that into the new formula.',
      point: 'Those are the coordinates of the new point.',
    },
  ),
  outside: {
    says: 'To {0}, {2?add {1} to the output}{2!multiply the output by {1}}.',
    why: 'A change to the output moves every point up or down, just as it looks.',
    example: 'y = 2f(x) + 1',
  },
});
