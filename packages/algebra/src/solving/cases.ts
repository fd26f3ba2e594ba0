import { compound, print, type Statement } from '@algebra-photo-solver/notation';
import { ALL_REALS, type Effect, lowerFirst, type Move, move, NO_SOLUTION } from './moves';

/** One part of an `or` or an `and`, and the moves that solve it alone. */
export interface Case {
  readonly start: Statement;
  readonly moves: readonly Move[];
}

interface Progress {
  line: Move['line'];
  readonly pending: Move[];
  /** Short and straight, so it can keep step with other such cases. */
  readonly isPlain: boolean;
}

const MAX_PLAIN_MOVES = 6;

function joinLines(joiner: 'or' | 'and', lines: readonly Move['line'][]): Move['line'] {
  const parts = lines
    .filter((line) => typeof line !== 'string')
    .flatMap((line) => (line.kind === 'compound' && line.joiner === joiner ? line.parts : [line]));
  return parts.length > 0 ? compound(joiner, parts) : (lines[0] ?? NO_SOLUTION);
}

/** A false case drops out of an `or`, but a true one stays as it was written; and the other way round in an `and`. */
function staysWritten(joiner: 'or' | 'and', line: Move['line']): boolean {
  return typeof line === 'string' && (line === ALL_REALS) === (joiner === 'or');
}

/** Only the last line may branch. */
function isStraight({ line, effect }: Move, at: number, moves: readonly Move[]): boolean {
  return (
    effect === 'same' && (at === moves.length - 1 || (typeof line !== 'string' && line.kind === 'relation'))
  );
}

function nextToMove(cases: readonly Progress[]): Progress[] {
  const unfinished = cases.filter(({ pending }) => pending.length > 0);
  const plain = unfinished.filter(({ isPlain }) => isPlain);
  if (plain.length > 0) return plain;
  const first = unfinished[0]?.pending[0];
  const isAlike = ({ pending: [next] }: Progress): boolean =>
    next?.effect !== 'aside' && next?.action === first?.action;
  return unfinished.filter((progress, at) => at === 0 || isAlike(progress));
}

function about(line: Move['line'], action: string): string {
  return typeof line === 'string' || line.kind !== 'relation'
    ? action
    : `For ${print(line)}, ${lowerFirst(action)}`;
}

/** Works the cases side by side, so that every line still holds all of them: 2x = 1 or x = -3. */
export function sideBySide(joiner: 'or' | 'and', cases: readonly Case[]): readonly Move[] {
  if (cases.length === 1) return cases[0]?.moves ?? [];
  const progress = cases.map(({ start, moves }): Progress => ({
    line: start,
    pending: [...moves],
    isPlain: moves.length <= MAX_PLAIN_MOVES && moves.every(isStraight),
  }));
  const merged: Move[] = [];
  let focus: Progress | undefined;
  for (let group = nextToMove(progress); group.length > 0; group = nextToMove(progress)) {
    const taken = group.flatMap((each) => each.pending.splice(0, 1).map((step) => ({ each, step })));
    const [first] = taken;
    if (!first) break;
    const isShared = taken.every(({ step }) => step.action === first.step.action);
    const isOnlyCase = progress.filter(({ line }) => typeof line !== 'string').length === 1;
    const action =
      taken.length === 1 && (focus === first.each || isOnlyCase)
        ? first.step.action
        : isShared && taken.length === progress.length
          ? `In each ${joiner === 'or' ? 'case' : 'part'}, ${lowerFirst(first.step.action)}`
          : taken.map(({ each, step }) => about(each.line, step.action)).join('. ');
    focus = taken.length === 1 ? first.each : undefined;
    if (first.step.effect === 'aside') {
      merged.push({ ...first.step, action });
      continue;
    }
    for (const { each, step } of taken) if (!staysWritten(joiner, step.line)) each.line = step.line;
    const effect: Effect = taken.some(({ step }) => step.effect === 'widens') ? 'widens' : 'same';
    const purpose = taken.length === 1 ? first.step.purpose : '';
    merged.push(
      move(
        joinLines(
          joiner,
          progress.map(({ line }) => line),
        ),
        action,
        purpose,
        effect,
      ),
    );
  }
  return merged;
}
