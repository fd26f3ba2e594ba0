import {
  isMalformed,
  newSession,
  speakText,
  withAngle,
  type Session,
} from '@algebra-photo-solver/calculator';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { useSettings } from './settings';
import { useTape } from './tape';

interface CalculatorStore {
  session: Session;
  /** The last thing said to a screen reader. */
  announcement: string;
  /** Every key, tap and paste goes through here, so that each new result is announced and taped once. */
  change(edit: (session: Session) => Session): void;
  announce(message: string): void;
  reset(): void;
}

function freshSession(): Session {
  return newSession(useSettings.getState().defaultAngleMode);
}

export const useCalculator = create<CalculatorStore>((set, get) => ({
  session: freshSession(),
  announcement: '',
  change(edit) {
    const before = get().session;
    const session = edit(before);
    set({ session, announcement: '' });
    if (session.refusal) get().announce(session.refusal);
    const { outcome } = session;
    if (outcome === null || outcome === before.outcome) return;
    const { fault, [useSettings.getState().resultFormat]: result } = outcome.calculation;
    get().announce(fault ? `${fault.error}. ${fault.reason}` : `equals ${speakText(result)}`);
    if (!fault || !isMalformed(fault)) void useTape.getState().add(outcome);
  },
  announce(announcement) {
    set({ announcement });
    AccessibilityInfo.announceForAccessibility(announcement);
  },
  reset: () => set({ session: freshSession(), announcement: '' }),
}));

useSettings.subscribe(({ defaultAngleMode }, previous) => {
  if (defaultAngleMode === previous.defaultAngleMode) return;
  useCalculator.getState().change((session) => withAngle(session, defaultAngleMode));
});
