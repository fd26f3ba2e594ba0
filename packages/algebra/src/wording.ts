import { parse, type Statement } from '@algebra-photo-solver/notation';
import type { Task } from './task';
import { understand } from './understand';

type Stated = { readonly text: string; readonly instruction: string; readonly task: Task };

export type Problem =
  | (Stated & { readonly kind: 'maths'; readonly tree: Statement; readonly isUnasked?: boolean })
  | (Stated & { readonly kind: 'working'; readonly lines: readonly Statement[] })
  | { readonly kind: 'words'; readonly text: string }
  | { readonly kind: 'several'; readonly problems: readonly string[] }
  | { readonly kind: 'declined'; readonly reason: string; readonly message: string; readonly text: string };

/** For callers that have not yet moved to `understand`. */
export function readProblem(problem: string, note: string): Problem {
  const read = understand(problem, note);
  if (read.status === 'several') return { kind: 'several', problems: read.problems };
  if (read.status === 'ambiguous') return { kind: 'several', problems: read.readings };
  if (read.status === 'declined') return { ...read, kind: 'declined', text: read.problemText };
  if (read.status === 'story' || !read.exercise.drill) return { kind: 'words', text: problem };
  if (read.status === 'question') return { ...read.question, ...read.exercise.drill, kind: 'maths' };
  const parsed = read.lines.map((line) => parse(line.replace(/^(?:=>|[=⇒→∴])\s*/, '')));
  const lines = parsed.flatMap((each) => (each.ok ? each.tree : []));
  if (lines.length < parsed.length)
    return { kind: 'declined', reason: 'syntax', message: 'A line cannot be read.', text: read.text };
  return { kind: 'working', text: read.text, instruction: '', task: read.drill.task, lines };
}
