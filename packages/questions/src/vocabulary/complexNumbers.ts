import { filler, property, task, type Vocabulary } from './entry';

const CONJUGATE = '(?:complex )?conjugate';

/** The parts of a complex number, and conjugates. */
export const COMPLEX_NUMBERS = {
  conjugate: property(CONJUGATE),
  timesConjugate: task(`(?:by|and|with|times) its ${CONJUGATE}(?<=(?:multipl|product).*)`),
  conjugateWords: filler(
    `(?:using|use|multiplying by) (?:the |a )${CONJUGATE}(?: of the denominator)?`,
    `product of(?= {expression} and its ${CONJUGATE})`,
  ),
  realPart: property('real part'),
  realAndImaginary: task('real and (?:the )?imaginary parts?'),
  imaginaryPart: property('imaginary parts?'),
} satisfies Vocabulary;
