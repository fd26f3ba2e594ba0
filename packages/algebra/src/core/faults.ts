import type { Expression } from '@algebra-photo-solver/notation';
import { sentenceOf } from '../steps/sentence';
import { type Mention, type Remark, remark, rulebook, type StepRule, teaching } from '../steps/step';
import { Decline } from './decline';

/** Why something has no value. */
export const FAULTS = rulebook('fault', {
  ...teaching(
    {
      why: 'Dividing asks what to multiply the divisor by to get the number. Zero times anything is 0, so dividing by it has no one answer.',
      example: '0 × 5 = 0',
      sheet: 'fractions',
    },
    {
      zeroDenominator: 'No number can be divided by zero.',
      powerOfZero: 'Only a positive power of zero has a value.',
      zeroIndex: 'A root cannot have the index 0.',
      tangent: 'In {0?radians}{0!degrees}, the {1?sine}{1!cosine} that it divides by is zero.',
    },
  ),
  ...teaching(
    {
      why: 'A real number times itself is never negative, so a negative number has no real square root.',
      example: '(-3)^2 = 9',
      sheet: 'radicals',
    },
    {
      negativeRadicand: 'An even power of a real number is never negative.',
      notReal: '{0} is not a real number, because {1}.',
    },
  ),
  ...teaching(
    {
      why: 'A logarithm is the exponent that a positive base needs, and every power of such a base is positive.',
      example: '2^(-3) = 1/8',
    },
    {
      logArgument: 'Only positive numbers have logarithms.',
      logBase: 'The base of a logarithm must be positive and not 1.',
    },
  ),
  ...teaching(
    {
      why: 'A factorial counts the ways to put some things in order, so it needs a whole number of them.',
      example: '3! = 3 × 2 × 1',
    },
    { counting: 'Only a whole number of things can be counted.' },
  ),
  ...teaching(
    {
      why: 'If one part of an expression has no value, the whole of it has none.',
      example: '1/(2 - 2) = 1/0',
    },
    { undefined: '{0?{0}}{0!This} is undefined, because {1}.' },
  ),
});

/** An expression that divides by zero, or takes an even root of a negative number. */
export class NoValue extends Decline {
  readonly word: 'undefined' | 'notReal';
  readonly said: Remark;

  constructor(part: Expression | null, reason: StepRule, ...about: Mention[]) {
    const word = reason === FAULTS.negativeRadicand ? 'notReal' : 'undefined';
    const said = remark(FAULTS[word], part, { clause: remark(reason, ...about) });
    super('unsupported', sentenceOf(said));
    this.word = word;
    this.said = said;
  }
}
