import { type Attempt, type Hint, hintFor, type Tried, tryLine } from '@algebra-photo-solver/algebra';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Work } from '../../../stores/practice';
import { spokenSentence } from '../../../utils/spoken';
import { MARKS } from '../steps/marks';

/** What was said of the last line that was tried. */
export interface Feedback extends Pick<Tried, 'mark' | 'remark'> {
  readonly line: string;
}

/** A nudge, then the rule, then the step. */
export const HINT_LEVELS = 3;

interface State {
  /** The start, and the attempt after each right line, so that one can be taken back. */
  readonly attempts: readonly Attempt[];
  readonly feedback?: Feedback;
  readonly help?: { readonly hint: Hint; readonly level: number; readonly isLatest: boolean };
}

interface Working extends Omit<State, 'attempts'> {
  readonly attempt: Attempt;
  check(line: string): void;
  askForHint(): void;
  /** Puts the last line back in the field. */
  takeBack(): string;
  startAgain(): void;
}

function replayed(start: Attempt, lines: readonly string[]): Attempt[] {
  const attempts = [start];
  for (const line of lines) {
    const { mark, attempt } = tryLine(attempts[attempts.length - 1] ?? start, line);
    if (mark === 'right') attempts.push(attempt);
  }
  return attempts;
}

function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(spokenSentence(text));
}

/** The student's way through one problem, judged on the device. */
export function useWorking(start: Attempt, work: Work, save: (changes: Partial<Work>) => void): Working {
  const [state, setState] = useState<State>(() => ({ attempts: replayed(start, work.lines) }));
  const { attempts, feedback, help } = state;
  const attempt = attempts[attempts.length - 1] ?? start;

  return {
    attempt,
    feedback,
    help,
    check(line) {
      const { mark, remark, attempt: next } = tryLine(attempt, line);
      const said = { line, mark, remark };
      announce(next.isFinished ? 'You solved it.' : `${MARKS[mark].label}. ${remark}`);
      if (mark !== 'right')
        return setState({ attempts, feedback: said, help: help && { ...help, isLatest: false } });
      setState({ attempts: [...attempts, next], feedback: said });
      // A hint's line leaves alone what the student is still typing.
      const isSpent = [line, feedback?.line].includes(work.draft.trim());
      save({ lines: [...next.lines], ...(isSpent && { draft: '' }) });
    },
    askForHint() {
      const hint = help?.hint ?? hintFor(attempt);
      const level = Math.min(HINT_LEVELS, (help?.level ?? 0) + 1);
      announce([hint.nudge, hint.rule, `${hint.step.explanation} ${hint.step.math}`][level - 1] ?? '');
      setState({ ...state, help: { hint, level, isLatest: true } });
    },
    takeBack() {
      const draft = attempt.lines[attempt.lines.length - 1] ?? '';
      setState({ attempts: attempts.slice(0, -1) });
      save({ lines: attempt.lines.slice(0, -1), draft });
      return draft;
    },
    startAgain() {
      setState({ attempts: [start] });
      save({ lines: [], draft: '' });
    },
  };
}
