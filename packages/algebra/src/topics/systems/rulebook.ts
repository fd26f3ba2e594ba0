import { rulebook, teaching } from '../../steps/step';

const NAMING = '{3? Call this equation {3}.}';

export const SYSTEMS = rulebook('system', {
  ...teaching(
    {
      why: 'Adding equal amounts to equal amounts keeps them equal. If two terms are opposites, adding the equations removes that unknown.',
      example: '(x + y) + (x - y) = 2x',
      sheet: 'linear-equations',
    },
    {
      standardForm:
        'Rewrite equation {0} with the variables in order on the left and the number on the right.',
      wholeNumbers:
        'Multiply equation {0} by {1} so that its numbers are whole{2?, and write it with the variables in order on the left and the number on the right}.',
      add: `Add equations {0} and {1}. Their {2} terms are opposites, so they cancel.${NAMING}`,
      subtract: `Subtract equation {1} from equation {0}. Their {2} terms are the same, so they cancel.${NAMING}`,
      scale: 'To eliminate {2} from equations {0} and {1}, multiply {3} so that the {2} terms are opposites.',
      equationBy: 'equation {0} by {1}',
      scaleOne: 'Multiply both sides of equation {0} by {1}.',
      addScaled: `Add these two equations. The {2} terms cancel.${NAMING}`,
      joinSides: '{0?Subtract}{0!Add} the left sides, and do the same with the right sides.',
    },
  ),
  ...teaching(
    {
      why: 'A letter can be replaced by anything that it equals. That leaves an equation with one unknown fewer.',
      example: 'y = 2x; x + 2x = 9',
      sheet: 'linear-equations',
    },
    {
      solveFor: 'Solve {1?equation {1} }for {0}.',
      inTermsOfRest: '{1?Equation {1}}{1!This} has more than one variable, so get {0} in terms of the rest.',
      substitute:
        '{3?Equation {3} gives {1} directly, so substitute}{3!Substitute} {0} for {1} in equation {2}.',
      relabel: '{1?Simplify, and call}{1!Call} this equation {0}.',
      putBack: 'Put {0} into {1}{2? to find {2}}.',
      newLetters: 'Let {0}. That makes the system linear.',
      solveNew: 'Solve the linear system.',
      lettersBack:
        'Each new letter is 1 over a denominator, so that denominator is the reciprocal of its value.',
      zeroReciprocal: 'But 1 divided by a number is never 0.',
      noValue: 'This has no value at {0}, so reject that.',
    },
  ),
  ...teaching(
    {
      why: 'Each equation is a graph, and a solution is a point on all of them. Two lines cross once, are parallel, or are the same line.',
      example: 'y = x + 1; y = x + 2',
      sheet: 'linear-equations',
    },
    {
      allCancel: 'Simplify each side. All the variable terms cancel.',
      inconsistent:
        'That is false whatever the variables are, so the system is inconsistent.{0? The two lines are parallel and never meet.}',
      neverMeet: 'No values make every equation true, so the graphs never meet.',
      dependent:
        '{0?The equations describe the same graph}{0!The equations are dependent}, so there are infinitely many solutions: {1} can be any number{2?, with {2}}.',
      table: 'Make a table of values for each equation, plot the points and draw the graphs.',
      vertical: 'Equation {0} is a vertical line.',
      crossing: 'The graphs cross at {0}, where both equations are true.',
      parallel: 'The lines have the same slope but are apart, so they are parallel and never meet.',
      offGrid:
        'The graphs do not cross at whole numbers, so a drawing gives only an estimate. Find the exact values with algebra.',
    },
  ),
  ...teaching(
    {
      why: 'A solution of a system must make every one of its equations true at once.',
      example: '6 + 4 = 10; 6 - 4 = 2',
      sheet: 'linear-equations',
    },
    {
      reject: 'These values do not work in the original equations, so reject them.',
      check: 'Check: put {0} into {1?both}{1!all the} original equations. Each one is true.',
    },
  ),
});
