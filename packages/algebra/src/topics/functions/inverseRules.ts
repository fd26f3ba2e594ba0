import { rulebook, teaching } from '../../steps/step';

export const INVERSES = rulebook('inverse', {
  ...teaching(
    {
      why: 'An inverse undoes a function: it takes each output back to its input. So its inputs are the outputs of the function, and the other way round.',
      example: 'f⁻¹(f(x)) = x',
    },
    {
      first: 'First find the inverse of {0}.',
      writeY: 'Write {1} for {0}.',
      square: 'Complete the square, so that {0} appears only once.',
      swap: 'Swap {0} and {1}, since an inverse exchanges inputs and outputs. Then solve for {1}.',
      choose:
        'The outputs of the inverse are the inputs of the function[, so {0}]. Keep the solution that gives those.',
      ownBase: 'By the change of base formula, the quotient of logarithms is one logarithm.',
      exchanged: 'The {0?domain}{0!range} of the inverse is the {0?range}{0!domain} of the function.',
      name: 'Write {1} for {0}.',
      inputs: 'The inputs of the inverse are only the outputs of {0}.',
      backwards: '{0} is the input whose output is {1}. Set the formula equal to {1}.',
      thatInput: '{0?Only one of these is in the domain}{0!That input is the value of the inverse}.',
      readBackwards: 'The inverse exchanges the input and the output of {0}.',
      swapPairs: 'Swap the two numbers of each pair.',
      rising: 'Keep the side of the turning point on which the graph rises, and the point itself.',
    },
  ),
  ...teaching(
    {
      why: 'Two functions are inverses if each undoes the other: composed in either order, they give back the input.',
      example: 'f(g(x)) = g(f(x)) = x',
    },
    {
      compose: 'Put the formula of {0} into {1}, and simplify.',
      notBack: 'This does not always give back the input. Try {0}.',
      verdict:
        '{0?Both compositions equal {1}, so the functions are}{0!One does not undo the other, so the functions are not} inverses.',
    },
  ),
  ...teaching(
    {
      why: 'A function is one-to-one if no two inputs share an output. Then no horizontal line meets its graph twice, and it has an inverse.',
      example: '(-2)^2 = 2^2',
    },
    {
      collision: 'Look for two inputs with one output. These both give {0}.',
      notOneToOne: 'Two inputs share an output, so it is not one-to-one.',
      oneToOne: 'No output comes twice, so it is one-to-one.',
    },
  ),
});
