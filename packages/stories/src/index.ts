import {
  type Declined,
  folded,
  orDeclined,
  solved,
  type Solved,
  type Story,
} from '@algebra-photo-solver/algebra/toolkit';
import { withChoice, withClaim } from './solving/verdicts';
import { workStory } from './workStory';

/** Steps and an answer whose algebra the checker has confirmed, or why there are none. */
export function solveStory({ problemText, rounding, options, claimed, otherwise }: Story): Solved | Declined {
  return orDeclined(problemText, () => {
    const own = workStory(problemText, rounding);
    if (!own) return otherwise;
    const { choice, ...worked } = withChoice(claimed === null ? own : withClaim(own, claimed), options);
    return solved(
      { ...worked, steps: folded(worked.steps) },
      { problemText, instruction: '', problemType: 'word', checked: 'algebra', choice },
    );
  });
}
