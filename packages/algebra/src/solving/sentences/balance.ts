import { rulebook, teaching } from '../../steps/step';

/** The first mention of such a rule says whether the line is a chain. */
const SIDES = '{0?all three parts}{0!both sides}';
const REVERSING = '{2? The number is negative, so reverse {0?both inequality signs}{0!the inequality sign}.}';

export const BALANCE = rulebook('balance', {
  ...teaching(
    {
      why: 'An equation or inequality is a balance: adding or subtracting the same amount on each side keeps its solutions.',
      example: 'x + 3 - 3 = 5 - 3',
      sheet: 'linear-equations',
    },
    {
      add: `Add {2} to ${SIDES}[ {3}].`,
      subtract: `Subtract {1} from ${SIDES}{2? and add {2}}[ {3}].`,
    },
  ),
  onEachSide: {
    says: `Write the same change on ${SIDES}.`,
    why: 'Two sides stay in balance only if whatever is done to one is done to the other too.',
    example: '2x/2 = 8/2',
    sheet: 'linear-equations',
  },
  workOut: {
    says: 'Work out each side[, using {0}].',
    why: 'The change was chosen to undo something: subtracting undoes adding, and dividing undoes multiplying.',
    example: 'x + 3 - 3 = x',
    sheet: 'linear-equations',
  },
  ...teaching(
    {
      why: 'Multiplying or dividing each side by the same number, other than 0, keeps the solutions. A negative number reverses an inequality.',
      example: '3x/3 = 12/3',
      sheet: 'linear-equations',
    },
    {
      multiply: `Multiply ${SIDES} by {1}[ {3}].${REVERSING}`,
      reciprocal: `Multiply ${SIDES} by {1}[, the reciprocal of {4},][ {3}].${REVERSING}`,
      divide: `Divide ${SIDES} by {1}[ {3}].${REVERSING}`,
      divideByLetters: `Divide ${SIDES} by {1}, which must not be 0.`,
      changeSigns: 'Changing every sign above and below the bar keeps the value.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying each side by a number that every denominator divides into leaves no fractions, and keeps the solutions.',
      example: '6(x/2 + 1/3) = 3x + 2',
      sheet: 'linear-equations',
    },
    {
      clearFractions: `Multiply {4?every term on }${SIDES} by {1}{2?, the least common denominator,} to clear the {3|fraction|fractions}.`,
      clearedFractions: 'Work out each product. Every denominator divides into {0}.',
      factorDenominators: 'Factor the {0|denominator|denominators}: {0}.',
      clearDenominators:
        'Multiply {1?every term on }both sides by {0}{2?, the least common denominator,} and cancel.',
      simplifyFraction: 'Simplify the fraction.',
    },
  ),
  ...teaching(
    {
      why: 'Multiplying both sides of a proportion by both denominators leaves each numerator times the other denominator.',
      example: '2/3 = 4/6',
      sheet: 'fractions',
    },
    {
      crossMultiply:
        'This is a proportion, so cross-multiply: each numerator times the whole of the other denominator.',
      crossProducts: 'Write the two cross products.',
    },
  ),
  ...teaching(
    {
      why: 'A statement reads the same from either end, as long as an inequality sign still points at the smaller side.',
      example: '3 < x',
      sheet: 'inequalities',
    },
    { swap: 'Swap the sides[ {0}].{1? The inequality sign turns around with them.}' },
  ),
  ...teaching(
    {
      why: 'A side can be replaced by anything equal to it, so tidying it leaves the solutions as they were.',
      example: '2(x + 1) + x = 3x + 2',
      sheet: 'linear-equations',
    },
    {
      simplifyNumbers: 'Simplify the numbers: {0}.',
      simplifyRight: 'Simplify the right side.',
      simplifySides: 'Simplify each side.',
      multiplyOut: '{1?Multiply out}{1!Simplify}[: {0}].',
      combine: 'Combine like terms.',
      factorOut: 'Factor out {0}[ so that it appears only once].',
    },
  ),
  ...teaching(
    {
      why: 'To solve is to undo what was done to the unknown, in reverse order, until it stands alone.',
      example: '2x + 3 = 11',
      sheet: 'linear-equations',
    },
    {
      theVariable: 'the variable {0}',
      theBars: 'the absolute value',
      theLogarithm: 'the logarithm',
      theLogarithms: 'the logarithms',
      theRadical: '{0?one}{0!the} radical',
      theTerms: 'the {2?{0} }{1|term|terms}{2! with {0}}',
      theHighestPower: 'the highest power',
      toGetAlone: 'To get {0} alone.',
      toCollect: 'To collect {0} on one side.',
      toPutLeft: 'To put {0} on the left.',
      toLeaveZero: 'So that the right side is 0.',
      toLeaveLinear: 'To leave a linear equation.',
      toLeadWithPositive: 'So that the leading coefficient is positive.',
      toLeadWithOne: 'So that {0} has the coefficient 1.',
      toShrink: 'To make the coefficients smaller.',
      toMakeWhole: 'So that every coefficient is a whole number.',
      toSeparatePowers: 'To get one power on each side.',
    },
  ),
  ...teaching(
    {
      why: 'When the unknown cancels, what is left does not depend on it. So either every number is a solution or none is.',
      example: 'x + 1 = x + 2',
      sheet: 'linear-equations',
    },
    { unknownIsGone: 'The variable is gone, and {0} is {1?true}{1!false} whatever its value.' },
  ),
  ...teaching(
    {
      why: 'Where a statement splits into cases, each is solved by itself, and their solutions are put together at the end.',
      example: 'x - 1 = 0 or x + 2 = 0',
      sheet: 'quadratics',
    },
    { eachCase: 'In each {1?case}{1!part}, {0}.', forCase: 'For {1}, {0}.', cases: '{0}' },
  ),
});
