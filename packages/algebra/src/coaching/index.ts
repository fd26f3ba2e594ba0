export { type Attempt, startAttempt, type Tried, tryLine } from './attempt';
export { type Hint, hintFor } from './hint';
export { oneLikeThis, type Problem } from './oneLikeThis';
