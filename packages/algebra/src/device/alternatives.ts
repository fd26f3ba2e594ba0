import { fraction, print } from '@algebra-photo-solver/notation';
import type { Conditions, Rounding } from '@algebra-photo-solver/questions';
import { printAnswer } from '../answers/printAnswer';
import { withinBudget } from '../core/limits';
import { precisionInWords } from '../core/rounding';
import { orDeclined, type Solved } from '../outcome';
import { solve } from '../solve';
import type { Alternative } from '../topics/topic';
import { understand } from '../understand';

function roundingNote(rounding: Rounding): string {
  return `round to ${precisionInWords(rounding)}`;
}

/** What the student said about the letters and the rounding holds for every alternative too. */
function keeping(
  { complex, real, positiveVariables, radians, rounding }: Conditions,
  { label, note }: Alternative,
): Alternative {
  const conditions = [
    complex && 'use complex numbers',
    real && 'real numbers only',
    positiveVariables && 'assume variables are positive',
    radians && 'in radians',
    rounding && roundingNote(rounding),
  ];
  return { label, note: [...new Set([note, ...conditions].filter(Boolean))].join(', ') };
}

/** Another method shows other steps, but another task must give another answer. */
function newsIn({ answer, steps, finalAnswer }: Solved): string {
  const division = steps.map(({ layout }) => layout?.kind).find((kind) => kind?.endsWith('Division'));
  if (division) return `${division} ${finalAnswer}`;
  if (answer.kind === 'value') return printAnswer({ kind: 'value', value: answer.value });
  return answer.kind === 'word' ? finalAnswer : steps.map(({ math }) => math).join('\n');
}

/** The other tasks and methods that work on a problem and show something new. */
export function alternativesFor(problemText: string, note: string): Alternative[] {
  const read = understand(problemText, note);
  const first = solve(problemText, note);
  if (read.status !== 'question' || first.status !== 'solved' || read.question.options.length > 0) return [];
  const tree = read.exercise.drill?.tree;
  const unchanged = tree && print(tree.kind === 'divide' ? fraction(tree.dividend, tree.divisor) : tree);
  const seen = new Set([newsIn(first), unchanged, printAnswer({ kind: 'word', word: 'prime' })]);
  const candidates = orDeclined(problemText, () =>
    withinBudget(() => read.exercise.alternatives?.(first.answer) ?? []),
  );
  return ('status' in candidates ? [] : candidates)
    .map((candidate) => keeping(read.question.conditions, candidate))
    .filter((candidate) => {
      const outcome = solve(problemText, candidate.note);
      if (outcome.status !== 'solved' || seen.has(newsIn(outcome))) return false;
      seen.add(newsIn(outcome));
      return true;
    });
}

/** A short name for the kind of problem, or null for one that the device cannot solve. */
export function topicOf(problemText: string, note: string): string | null {
  const outcome = solve(problemText, note);
  return outcome.status === 'solved' ? outcome.title : null;
}
