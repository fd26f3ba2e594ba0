/** A fault that whoever ran the command can mend. Its message is printed alone, with no stack. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
