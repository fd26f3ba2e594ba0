/** The two things here that could lose a student's work, each with its Undo. */
import {
  isFinished,
  loadRow,
  type AngleMode,
  type Row,
  type Session,
} from '@algebra-photo-solver/calculator';
import { hideToast, isToastShowing, showToast } from '../../components/Toast';
import { useCalculator } from '../../stores/calculator';
import { useTape, type CalcEntry } from '../../stores/tape';
import { ANGLE_NAMES } from './keys';

let deleted: readonly CalcEntry[] = [];
let replaced: { session: Session; by: Row } | null = null;

const RESTORE_ROWS = {
  label: 'Undo',
  onPress: (): void => deleted.forEach((row) => void useTape.getState().restore(row)),
};

const RESTORE_ENTRY = {
  label: 'Undo',
  // Without its outcome, or that would go on the tape a second time.
  onPress: (): void =>
    useCalculator.getState().change((now) => (replaced ? { ...replaced.session, outcome: null } : now)),
};

// By "=", the student has moved on, and on a small screen the toast would cover the new row.
useCalculator.subscribe(({ session }) => {
  if (session.outcome && isToastShowing(RESTORE_ENTRY)) hideToast();
});

/** Undo restores all that was deleted while it showed. */
export function deleteRow(row: CalcEntry): void {
  const earlier = isToastShowing(RESTORE_ROWS) ? deleted : [];
  deleted = [...earlier.filter(({ id }) => id !== row.id), row];
  void useTape.getState().remove(row);
  showToast(
    deleted.length > 1 ? `${deleted.length} calculations deleted` : 'Calculation deleted',
    RESTORE_ROWS,
  );
}

/** Looking through several rows still leaves the way back to what was being typed. */
export function openEntry(row: Row, angle?: AngleMode): void {
  const { session, change } = useCalculator.getState();
  const earlier =
    isToastShowing(RESTORE_ENTRY) && replaced?.by === session.entry.row ? replaced.session : session;
  const opened = loadRow(session, row, angle);
  change(() => opened);
  replaced = { session: earlier, by: row };
  const losesWork = earlier.entry.row.length > 0 && earlier.entry.row !== row && !isFinished(earlier);
  if (opened.angle !== earlier.angle) showToast(`Switched to ${ANGLE_NAMES[opened.angle]}`, RESTORE_ENTRY);
  else if (losesWork) showToast('Entry replaced', RESTORE_ENTRY);
}
