import { rulebook, teaching } from '../../steps/step';

export const FORMS = rulebook('form', {
  ...teaching(
    {
      why: 'Two polynomials are equal for every value of their letter only when each power has the same coefficient in both.',
      example: 'ax + 6 = 2x + b, a = 2, b = 6',
    },
    {
      collect: 'Multiply out each side, and collect like terms.',
      alwaysEqual: 'For every {0} to fit, the coefficients of each power of {0} must match.',
      neverEqual: 'For no {0} to fit, the terms in {0} must cancel and leave something false.',
    },
  ),
  ...teaching(
    {
      why: 'A polynomial of degree 1 is linear, of degree 2 quadratic and of degree 3 cubic. An exponential has its letter in the exponent.',
      example: 'y = 2x + 1, y = x^2, y = 2^x',
    },
    {
      degree: 'Collect the terms. The degree is {0}.',
      inExponent: 'The letter is in an exponent.',
      noPolynomial: 'This is no polynomial, and it has no letter in an exponent.',
    },
  ),
  ...teaching(
    {
      why: 'Two equations that rearrange to the same one can be rearranged into each other.',
      example: 'x = 3/x + 1, x^2 - x - 3 = 0',
    },
    {
      clear: 'Clear any fractions[ from {0}], and bring everything to one side.',
      undoRoot: 'Undo the root in {0}.',
      clearsAlike: 'This equation also rearranges to {0}, so each gives the other.',
    },
  ),
  nameNumbers: {
    says: 'Call the {0|number|numbers} {0}, where {1} {1|is any integer|are any integers}.',
    why: 'A proof must cover every case, so it uses letters: 2n is any even number, and 2n + 1 any odd one.',
    example: '2n + 1, 2n + 3',
  },
  ...teaching(
    {
      why: 'The properties of equality say that doing the same to both sides keeps them equal.',
      example: 'x - 2 = 5, x = 7',
    },
    {
      added: '{0} was added to both sides.',
      subtracted: '{0} was subtracted from both sides.',
      multiplied: 'Both sides were multiplied by {0}.',
      divided: 'Both sides were divided by {0}.',
    },
  ),
  distributed: {
    says: 'A factor outside brackets multiplies each term inside them.',
    why: 'The distributive property links a product of a sum with a sum of products.',
    example: 'a(b + c) = ab + ac',
  },
  regrouped: {
    says: 'The order is the same, and only the grouping has changed.',
    why: 'The associative properties let a sum or a product be grouped in any way.',
    example: 'a + (b + c) = (a + b) + c',
  },
  reordered: {
    says: 'Only the order has changed.',
    why: 'The commutative properties let a sum or a product be taken in any order.',
    example: 'a + b = b + a',
  },
  multiple: {
    says: 'Take out {0}. Since {3} {3|is an integer|are integers}, so is {1}, and the whole is {2?1 more than }a multiple of {0}.',
    why: 'A multiple of a number is that number times an integer. Even numbers are the multiples of 2, and odd numbers are 1 more.',
    example: '8n + 4 = 4(2n + 1)',
  },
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
