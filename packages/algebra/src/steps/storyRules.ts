import { rulebook } from './step';

export const STORY_RULES = rulebook('story', {
  notUsed: {
    says: 'Not used: {0}.',
    why: 'A story often tells more than its question needs. If these words do matter, the answer may not fit.',
  },
  convert: {
    says: 'Write {0} in {1}.',
    why: 'Amounts can be added or compared only when they are in the same unit.',
    example: '90 ÷ 60 = 1.5',
  },
  asDecimal: {
    says: 'Write {0} as a decimal.',
    why: 'Percent means "out of 100", so divide by 100.',
    example: '15% = 0.15',
  },
  name: { says: 'Let {0}.', why: 'A letter stands for a number that is not yet known.' },
  table: {
    says: 'Set out what is known in a table.',
    why: 'Every row follows the same formula, so the table shows which equation to write.',
  },
  translate: {
    says: '“{0}” becomes:',
    why: '"Is" becomes an equals sign, "more than" a plus, "less than" a minus in reverse order, and "of" a times.',
    example: 'y = 2x - 3',
  },
  reason: { says: '{0}.', why: 'The story takes this for granted, and it gives an equation too.' },
  substitute: {
    says: 'Replace {0} with what {0|it stands|they stand} for.',
    why: 'Equal things can take the place of each other, which leaves fewer letters to solve for.',
  },
  tryDigits: {
    says: 'Try each digit from 0 to 9, and keep those that fit.',
    why: 'One equation cannot settle two letters in general, but a digit has only ten values to try.',
  },
  reject: {
    says: 'Reject {0}, because {1}.',
    why: 'An equation knows nothing of the story, so some of its solutions may make no sense in it.',
  },
  workOut: { says: 'Work out {0}.', why: 'Put in the values that are known, and do the arithmetic.' },
  check: {
    says: 'Check by putting the values back in: both sides are equal.',
    why: 'A solution must make the first equations true, and not only the last line.',
  },
  otherCase: {
    says: 'The words can also be read with the sizes the other way round. The same working then gives this.',
    why: 'The story does not say which number is the larger, so each choice has to be tried.',
  },
  nearest: {
    says: 'Take the nearest value that fits and is {0}.',
    why: 'The inequality allows any number on that side, but the story allows only some of them.',
  },
  roundUp: {
    says: 'A part of one still takes a whole one, so round up.',
    why: 'Rounding down would leave some with no place.',
  },
  roundDown: {
    says: 'Only whole ones count, so round down.',
    why: 'What is left over is not enough for one more.',
  },
  answer: {
    says: 'Answer the question[, rounding to {0}]. {1}',
    why: 'The answer to a story is a sentence, with its units.',
  },
});
