export type DeclineReason = 'syntax' | 'unsupported' | 'limit';

/** Thrown wherever the engine would otherwise have to guess. The message is for the student. */
export class Decline extends Error {
  readonly reason: DeclineReason;

  constructor(reason: DeclineReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** An expression that divides by zero, or takes an even root of a negative number. */
export class NoValue extends Decline {
  readonly answer: 'Undefined' | 'Not a real number';

  constructor(answer: NoValue['answer'], message: string) {
    super('unsupported', message);
    this.answer = answer;
  }
}
