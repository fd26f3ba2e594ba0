import { rulebook, teaching } from '../../steps/step';

export const COMPLEX = rulebook('complex', {
  ...teaching(
    {
      why: 'Every complex number can be written as a + bi. The real numbers a and b are its real and imaginary parts.',
      example: '(1 + i)^2 = 0 + 2i',
    },
    {
      standardForm: 'Write the number in the form a + bi.',
      realPart: 'The real part is the term without i.',
      imaginaryPart: 'The imaginary part is the number that multiplies i.',
    },
  ),
  ...teaching(
    {
      why: 'Conjugates differ only in the sign between their terms. Their product is a difference of squares, so the i or the square root goes.',
      example: '(3 + 2i)(3 - 2i) = 13',
      sheet: 'radicals',
    },
    {
      changeSign: 'Change the sign of {0}, and keep the rest.',
      ownConjugate: 'A real number has no imaginary part to change, so it is its own conjugate.',
      multiply: 'Multiply the two.',
    },
  ),
});
