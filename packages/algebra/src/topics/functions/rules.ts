import { rulebook, teaching } from '../../steps/step';

export const FUNCTIONS = rulebook('function', {
  ...teaching(
    {
      why: 'A composition does one thing and then another. The inner function is done first, and the outer one acts on its result.',
      example: 'f(g(x)) = (x + 1)^2',
    },
    {
      innerPart: 'Take what is done to {0} first as the inner function.',
      outerPart: 'Write {1} in place of {0} for the outer function.',
    },
  ),
  ...teaching(
    {
      why: 'End behavior says where the outputs go as the input nears each end of the domain. Follow the innermost part first, and then each thing that is done to it.',
      example: 'y = 2^x + 1',
    },
    { followEnd: 'As {0} goes to {1}, {2} goes to {3}.' },
  ),
  ...teaching(
    {
      why: 'A function is a rule, and what stands in its brackets is the input. The input takes the place of the letter everywhere in the formula, in brackets of its own.',
      example: 'f(4) = 2(4) + 3',
    },
    {
      putIn: 'Put {0} in for {1}{2? in {2}}.',
      formulaFor: 'Replace {0} with its formula.',
      matchInput: 'The input must be the one that is asked for, so solve {0}.',
      valueFor: 'Replace {0} with its value, {1}.',
      eachCall: 'Replace {0} with what each equals.',
      intoEquation: 'Write {0} out[, using {1}].',
    },
  ),
  ...teaching(
    {
      why: 'Two functions are added, subtracted, multiplied or divided by doing that to their outputs for the same input.',
      example: '(f + g)(x) = f(x) + g(x)',
    },
    {
      sum: 'A sum of functions adds their outputs.',
      difference: 'A difference of functions subtracts the output of {1} from that of {0}.',
      product: 'A product of functions multiplies their outputs.',
      quotient: 'A quotient of functions divides the output of {0} by that of {1}.',
    },
  ),
  ...teaching(
    {
      why: 'The change in the output divided by the change in the input says how fast a function changes on average. It is the slope of the line through those two points of its graph.',
      example: '(f(b) - f(a))/(b - a)',
      sheet: 'linear-equations',
    },
    {
      averageRate: 'Divide the change in the output by the change in the input, from {0} to {1}.',
      differenceQuotient:
        'The difference quotient is the change in the output over a step of h from {0}, divided by h.',
    },
  ),
  composition: {
    says: 'This is a composition: apply {1} first, and give its output to {0}.',
    why: 'In a composition the output of one function is the input of the next. The one nearest the input acts first, so the order matters.',
    example: '(f∘g)(x) = f(g(x))',
  },
  ...teaching(
    {
      why: 'A piecewise function has a formula for each part of its domain. The input decides which one applies.',
    },
    {
      piece: 'The input {0} fits {1}, so use the piece {2}.',
      noPiece: 'The input {0} fits none of the conditions, so the function has no value there.',
    },
  ),
});
