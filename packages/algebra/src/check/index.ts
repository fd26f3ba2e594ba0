export { check, checkAnswer } from './answer';
export { sameSolutions, sameValue } from './lines';
export { checkSteps } from './steps';
export { checkWordProblem } from './wordProblem';
