export { check, checkSteps, checkWordProblem } from './check';
export { type Alternative, alternativesFor, topicOf } from './device/alternatives';
export { changedParts } from './device/changedParts';
export { calculatorInput, numericValueOf } from './device/numericAnswer';
export * from './figure';
export { solve } from './solve';
export type * from './types';
export { type Problem, readProblem } from './wording';
export { markOf } from './working/marks';
