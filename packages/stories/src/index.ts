import {
  type Declined,
  fromText,
  orDeclined,
  type Solved,
  solved,
  type Story,
} from '@algebra-photo-solver/algebra/toolkit';
import { workWordProblem } from './former';

/** Steps and an answer whose algebra the checker has confirmed, or why there are none. */
export function solveStory({ problemText, rounding }: Story): Solved | Declined {
  return orDeclined(problemText, () =>
    solved(fromText(workWordProblem(problemText, rounding)), {
      problemText,
      instruction: '',
      problemType: 'word',
      checked: 'algebra',
    }),
  );
}
