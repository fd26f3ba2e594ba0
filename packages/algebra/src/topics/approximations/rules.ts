import { rulebook, teaching } from '../../steps/step';

export const APPROXIMATING = rulebook('approximate', {
  oneSide: {
    says: 'No method of school algebra gets the letter alone here, so look at the graph. With everything on one side, the solutions are where that side is 0.{0? Angles are in radians.}',
    why: 'Some equations have no formula for their solutions. The two sides are equal just where their difference is 0, and that can be found as closely as you like.',
    example: '2^x - x - 3 = 0',
  },
  exact: {
    says: 'The graphs seem to meet at {0}. Putting it in shows that this one is exact.',
    why: 'A graph can only suggest a solution. It is exact if it makes the two sides equal.',
    example: '2^4 = 4^2',
  },
  ...teaching(
    {
      why: 'An unbroken graph that is below the axis at one number and above it at another crosses it in between. Trying closer numbers traps that crossing, a decimal place at a time.',
      example: '1.4^2 < 2 < 1.5^2',
    },
    {
      compare: 'Put everything on one side, and look for a change of sign.',
      signAt: 'At {0}, this side is {1?negative}{1!positive}.',
      between:
        'The sign changes and the graph has no break there, so there is a solution between {0} and {1}.',
      narrow:
        '{0?The sign changes between each two numbers of the table, which close in on a solution}{0!Close in on the next place where it is 0}. Round it to {1}.',
      noOthers:
        '{0?Everywhere else}{0!Everywhere}{2? that {2}}, the graph keeps clear of the axis, so there is no {0?other }real solution.{1? The decimals are approximate.}',
    },
  ),
});
