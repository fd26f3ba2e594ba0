import type { Statement } from '@algebra-photo-solver/notation';
import type { DeclineReason } from '../core/decline';
import type { Task } from '../types';

export interface Stated {
  /** The problem alone, with no number or instruction. */
  readonly text: string;
  readonly instruction: string;
  readonly task: Task;
}

export type Problem =
  /** An expression, a relation, an `and` or `or` of relations, or a system as a compound of `lines`. */
  | (Stated & {
      readonly kind: 'maths';
      readonly tree: Statement;
      /** The task is only our choice, so another answer is not wrong. */
      readonly isUnasked?: true;
    })
  | (Stated & { readonly kind: 'working'; readonly lines: readonly Statement[] })
  | (Stated & { readonly kind: 'words' })
  | { readonly kind: 'several'; readonly problems: readonly string[]; readonly working: string | null }
  | {
      readonly kind: 'declined';
      readonly reason: DeclineReason;
      readonly message: string;
      readonly text: string;
    };

export function unsupported(text: string, message: string): Problem {
  return { kind: 'declined', reason: 'unsupported', message, text };
}
