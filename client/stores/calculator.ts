import {
  answerIn,
  exactForm,
  isMalformed,
  newSession,
  outcomeOf,
  speakText,
  withAngle,
  type Session,
} from '@algebra-photo-solver/calculator';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { useSettings } from './settings';
import { hasValue, useTape } from './tape';

interface CalculatorStore {
  session: Session;
  /** Whether the keys show their second functions. The next key, tap or paste ends that. */
  isSecond: boolean;
  /** The last thing said to a screen reader. */
  announcement: string;
  /** Every key, tap and paste goes through here, so that each new result is announced and taped once. */
  change(edit: (session: Session) => Session): void;
  toggleSecond(): void;
  announce(message: string): void;
  reset(): void;
}

function freshSession(): Session {
  return newSession(useSettings.getState().defaultAngleMode);
}

export const useCalculator = create<CalculatorStore>((set, get) => ({
  session: freshSession(),
  isSecond: false,
  announcement: '',
  change(edit) {
    const before = get().session;
    const session = edit(before);
    set({ session, isSecond: false, announcement: '' });
    if (session.refusal) get().announce(session.refusal);
    const { outcome } = session;
    if (outcome === null || outcome === before.outcome) return;
    const { fault, [useSettings.getState().resultFormat]: result } = outcome.calculation;
    const exact = exactForm(outcome.calculation);
    const value = speakText(result) + (exact ? `, exactly ${speakText(exact)}` : '');
    get().announce(fault ? `${fault.error}. ${fault.reason}` : `equals ${value}`);
    if (!fault || !isMalformed(fault)) void useTape.getState().add(outcome);
  },
  toggleSecond: () => set({ isSecond: !get().isSecond }),
  announce(announcement) {
    set({ announcement });
    AccessibilityInfo.announceForAccessibility(announcement);
  },
  reset: () => set({ session: freshSession(), isSecond: false, announcement: '' }),
}));

useSettings.subscribe(({ defaultAngleMode }, previous) => {
  if (defaultAngleMode === previous.defaultAngleMode) return;
  useCalculator.getState().change((session) => withAngle(session, defaultAngleMode));
});

// After a restart, Ans is the newest result on the tape.
useTape.subscribe(({ loaded, rows }, previous) => {
  const newest = loaded && !previous.loaded ? rows.find(hasValue) : undefined;
  if (!newest) return;
  const answer = answerIn(outcomeOf(newest.entry, newest.angleMode));
  useCalculator.setState(({ session }) => ({ session: { ...session, answer: session.answer ?? answer } }));
});
