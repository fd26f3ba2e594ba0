import { compound, type Relation, type Statement } from '@algebra-photo-solver/notation';
import { saySame } from '../steps/sentence';
import { asides, opening, type Remark, remark, type Step } from '../steps/step';
import { ALL_REALS, NO_SOLUTION } from './rewrite';
import { BALANCE } from './sentences/balance';

/** One part of an `or` or an `and`, and the steps that solve it alone. */
export interface Case {
  readonly start: Statement;
  readonly steps: readonly Step[];
}

interface Progress {
  line: Step['shown'];
  readonly pending: Step[];
  /** Short and straight, so it can keep step with other such cases. */
  readonly isPlain: boolean;
}

const MAX_PLAIN_MOVES = 6;

function joinLines(joiner: 'or' | 'and', lines: readonly Step['shown'][]): Step['shown'] {
  const parts = lines.flatMap((line) =>
    'answer' in line ? [] : line.kind === 'compound' && line.joiner === joiner ? line.parts : [line],
  );
  return parts.length > 0 ? compound(joiner, parts) : (lines[0] ?? NO_SOLUTION);
}

/** A false case drops out of an `or`, but a true one stays as it was written; and the other way round in an `and`. */
function staysWritten(joiner: 'or' | 'and', line: Step['shown']): boolean {
  return 'answer' in line && (line === ALL_REALS) === (joiner === 'or');
}

function isRelation(line: Step['shown']): line is Relation {
  return 'kind' in line && line.kind === 'relation';
}

/** Only the last line may branch. */
function isStraight({ shown, effect }: Step, at: number, steps: readonly Step[]): boolean {
  return effect === 'same' && (at === steps.length - 1 || isRelation(shown));
}

function nextToStep(cases: readonly Progress[]): Progress[] {
  const unfinished = cases.filter(({ pending }) => pending.length > 0);
  const plain = unfinished.filter(({ isPlain }) => isPlain);
  if (plain.length > 0) return plain;
  const first = unfinished[0]?.pending[0];
  const isAlike = ({ pending: [next] }: Progress): boolean =>
    next !== undefined && first !== undefined && next.effect !== 'aside' && saySame(next, first);
  return unfinished.filter((progress, at) => at === 0 || isAlike(progress));
}

interface Taken {
  readonly each: Progress;
  readonly next: Step;
}

/** One sentence for what is done to several cases, or to one among others. */
function saidOf(taken: readonly Taken[], joiner: 'or' | 'and', count: number): Remark {
  const first = taken[0]?.next;
  if (first && taken.length === count && taken.every(({ next }) => saySame(next, first)))
    return remark(BALANCE.eachCase, { clause: first }, joiner === 'or');
  const all = taken.map(({ each, next }) =>
    isRelation(each.line) ? remark(BALANCE.forCase, { clause: next }, each.line) : next,
  );
  return remark(BALANCE.cases, { all });
}

/** Works the cases side by side, so that every line still holds all of them: 2x = 1 or x = -3. */
export function sideBySide(joiner: 'or' | 'and', cases: readonly Case[]): readonly Step[] {
  if (cases.length === 1) return cases[0]?.steps ?? [];
  const progress = cases.map(({ start, steps }): Progress => ({
    line: start,
    pending: [...steps],
    isPlain: steps.length <= MAX_PLAIN_MOVES && steps.every(isStraight),
  }));
  const merged: Step[] = [];
  let focus: Progress | undefined;
  for (let group = nextToStep(progress); group.length > 0; group = nextToStep(progress)) {
    const taken = group.flatMap((each) => each.pending.splice(0, 1).map((next) => ({ each, next })));
    const [first, second] = taken;
    if (!first) break;
    const isOnlyCase = progress.filter(({ line }) => !('answer' in line)).length === 1;
    const isEvident = !second && (focus === first.each || isOnlyCase);
    const said = isEvident ? first.next : saidOf(taken, joiner, progress.length);
    const inner = asides(second ? taken.map(({ next }) => next) : (first.next.substeps ?? []));
    focus = second ? undefined : first.each;
    if (first.next.effect === 'aside') {
      merged.push({ ...first.next, ...said });
      continue;
    }
    for (const { each, next } of taken) if (!staysWritten(joiner, next.shown)) each.line = next.shown;
    const effect = taken.some(({ next }) => next.effect === 'widens') ? 'widens' : 'same';
    const shown = joinLines(
      joiner,
      progress.map(({ line }) => line),
    );
    merged.push(opening({ ...said, shown, effect }, inner));
  }
  return merged;
}
