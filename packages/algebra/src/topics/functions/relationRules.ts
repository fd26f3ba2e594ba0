import { rulebook, teaching } from '../../steps/step';

export const RELATIONS = rulebook('relation', {
  members: {
    says: 'The {0?domain}{0!range} is the set of {0?first}{0!second} coordinates. List them{1?, each only once}.',
    why: 'In a pair (x, y), x is an input and y its output. The inputs make up the domain, and the outputs the range.',
    example: '{(1, 5), (2, 7)}',
  },
  ...teaching(
    {
      why: 'A relation is a function if each input has only one output, so that no vertical line meets its graph twice. It is one-to-one if each output also has only one input.',
      example: '{(1, 5), (2, 5)}',
    },
    {
      clash: 'The {0?input}{0!output} {1} comes with two different {0?outputs}{0!inputs}.',
      noClash:
        'Look at the {0?first}{0!second} coordinates. No {0?input}{0!output} comes with two different {0?outputs}{0!inputs}.',
      verdict: 'So this is {0!not }a {1?one-to-one }function.',
      freeInput: 'These inputs already have other outputs: {0}. The input of {1} can be any other number.',
      fork: 'At {0}, more than one value of {1} fits the equation.',
      oneFormula: 'Solve for {1}. There is one formula, which gives at most one {1} for each {0}.',
    },
  ),
});
