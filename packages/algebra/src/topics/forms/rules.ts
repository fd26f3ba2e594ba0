import { rulebook, teaching } from '../../steps/step';

export const FORMS = rulebook('form', {
  compare: {
    says: 'Compare it with {0}, term by term.',
    why: 'Two expressions in the same form are equal when their matching terms have equal coefficients.',
    example: '3 + 2√5 = a + b√5, a = 3, b = 2',
  },
  ...teaching(
    {
      why: 'Adding the same amount to both sides keeps the solutions.',
      example: 'x^2 - 3 = 0, x^2 = 3',
      sheet: 'quadratics',
    },
    {
      oneSide: 'Bring everything to one side.',
      squareAlone: 'Move the number across, to leave the square alone.',
    },
  ),
  ...teaching(
    {
      why: 'To prove an identity, simplify each side by itself until both read the same. Nothing moves across the sign.',
      example: '(x + 1)^2 - 1 = x^2 + 2x',
    },
    {
      leftSide: 'Start from the left side.',
      rightSide: 'Now simplify the right side.',
      sidesAgree: 'Both sides are {0}, so the statement is true.',
    },
  ),
});
