export { checkAnswer } from './answer';
export { sameSolutions, sameValue } from './lines';
export { readAnswer } from './reading/readAnswer';
