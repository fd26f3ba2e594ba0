import {
  type Alternative,
  alternativesFor,
  solve as solveOnDevice,
  type PrintedStep,
} from '@algebra-photo-solver/algebra';
import { useEffect, useMemo, useState } from 'react';
import { showToast } from '../../components/Toast';
import type { Solve } from '../../stores/history';
import { fullNote } from '../../utils/solves';
import { answerLines } from './answer/answerLines';

/** One way of working the problem. */
export interface Worked extends Pick<
  Solve,
  'finalAnswer' | 'numericValue' | 'exactValue' | 'checked' | 'source' | 'note'
> {
  readonly steps: readonly PrintedStep[];
}

interface Methods {
  labels: readonly string[];
  /** Null for the solve as it came from the server. */
  chosen: number | null;
  choose(index: number | null): void;
  shown: Worked;
}

const AFTER_FIRST_FRAME_MS = 30;

/** Other tasks and methods for a problem, worked on the device: they need no connection and use no solve. */
export function useMethods(solve: Solve): Methods {
  const first = useMemo(() => ({ ...solve, note: fullNote(solve) }), [solve]);
  const { problemText, finalAnswer } = solve;
  const [others, setOthers] = useState<readonly Alternative[]>([]);
  // Finding them solves the problem several times, so the answer is drawn first. A deferred render would find them
  // again each time that a measurement interrupted it.
  useEffect(() => {
    const answered = answerLines(finalAnswer).map(({ label }) => label);
    const find = (): Alternative[] =>
      alternativesFor(problemText, first.note).filter(({ label }) => !answered.includes(label));
    const timer = setTimeout(() => setOthers(find()), AFTER_FIRST_FRAME_MS);
    return () => clearTimeout(timer);
  }, [problemText, finalAnswer, first.note]);
  const [other, setOther] = useState<{ index: number; worked: Worked } | null>(null);

  function choose(index: number | null): void {
    const note = index === null ? undefined : others[index]?.note;
    if (index === null || note === undefined) return setOther(null);
    const outcome = solveOnDevice(problemText, note);
    if (outcome.status === 'solved') setOther({ index, worked: { ...outcome, note, source: 'built-in' } });
    else showToast("That way doesn't work for this problem.");
  }

  return {
    labels: others.map(({ label }) => label),
    chosen: other?.index ?? null,
    choose,
    shown: other?.worked ?? first,
  };
}
