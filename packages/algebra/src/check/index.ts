export { checkAnswer } from './answer';
export { sameSolutions } from './lines';
