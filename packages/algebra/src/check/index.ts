export { checkAnswer } from './answer';
export { sameSolutions, sameValue } from './lines';
