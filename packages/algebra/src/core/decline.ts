export type DeclineReason = 'syntax' | 'unsupported' | 'limit';

/** Thrown wherever the engine would otherwise have to guess. The message is for the student. */
export class Decline extends Error {
  readonly reason: DeclineReason;

  constructor(reason: DeclineReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Null where the job has no exact method. A limit is still thrown, since the budget is spent. */
export function unlessDeclined<Result>(job: () => Result): Result | null {
  try {
    return job();
  } catch (error) {
    if (error instanceof Decline && error.reason === 'unsupported') return null;
    throw error;
  }
}

export function refuse(message: string): never {
  throw new Decline('unsupported', message);
}
