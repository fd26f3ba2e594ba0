export { Rational } from '@algebra-photo-solver/calculator';
export { smallFractionIn } from '../../../../calculator/src/evaluation/smallFraction';
export * from '../../../../calculator/src/numbers/ball';
export * from '../../../../calculator/src/numbers/ballFunctions';
