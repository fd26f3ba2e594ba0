import { rulebook } from '../steps/step';

const FOLLOWS = 'A line follows when it keeps the value, or the solutions, of the line before it.';
const PUT_BACK = 'An answer is right when it makes the problem itself true, so put it back in to be sure.';

export const WORKING_RULES = rulebook('working', {
  problem: { says: 'Line 1 is the problem.', why: 'Every later line is held against this one.' },
  right: { says: 'Line {0} is correct.{1}', why: FOLLOWS },
  slip: { says: 'Line {0} does not follow. {1}.', why: FOLLOWS },
  unsure: { says: 'I cannot tell whether line {0} follows, so it has no mark.', why: FOLLOWS },
  allCorrect: { says: 'Every line follows, so your work is all correct.', why: FOLLOWS },
  answerRight: { says: 'Your answer is right.', why: PUT_BACK },
  answerWrong: { says: 'Your answer is not right. Here is the solution to compare with.', why: PUT_BACK },
  answerUnsure: {
    says: 'I cannot tell whether your answer is the same. Compare it with this solution.',
    why: PUT_BACK,
  },
  noWorking: {
    says: 'No working was found under this problem, so nothing of yours was checked. Here is a solution to compare with.',
    why: 'To have working checked, put each of your lines under the problem.',
  },
  afterSlip: { says: 'Here is how to go on correctly from this line.', why: FOLLOWS },
  theRest: { says: 'Here is the rest, from this line.', why: FOLLOWS },
  conclude: {
    says: 'Hold the result against the problem itself, and write the answer in its finished form.',
    why: PUT_BACK,
  },
});
