export { NO_TASK, readInstruction } from './instruction';
export { readProblem, type Problem } from './readProblem';
