import { alternativesFor, solve as solveOnDevice, type PrintedStep } from '@algebra-photo-solver/algebra';
import { useDeferredValue, useMemo, useState } from 'react';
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

/** Other tasks and methods for a problem, worked on the device: they need no connection and use no solve. */
export function useMethods(solve: Solve): Methods {
  const first = useMemo(() => ({ ...solve, note: fullNote(solve) }), [solve]);
  // Finding them solves the problem several times, so the answer is drawn first.
  const drawn = useDeferredValue(true, false);
  const others = useMemo(() => {
    const answered = answerLines(solve.finalAnswer).map(({ label }) => label);
    const found = drawn ? alternativesFor(solve.problemText, first.note) : [];
    return found.filter(({ label }) => !answered.includes(label));
  }, [drawn, solve.problemText, solve.finalAnswer, first.note]);
  const [other, setOther] = useState<{ index: number; worked: Worked } | null>(null);

  function choose(index: number | null): void {
    const note = index === null ? undefined : others[index]?.note;
    if (index === null || note === undefined) return setOther(null);
    const outcome = solveOnDevice(solve.problemText, note);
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
