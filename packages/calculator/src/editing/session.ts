import { MAX_CALCULATION_LENGTH, MAX_NESTING } from '@algebra-photo-solver/notation';
import type { ResultFormat } from '../display';
import type { AngleMode } from '../evaluation/pass';
import type { Answer } from './answer';
import type { EntryRow } from './boxes';
import { EMPTY_ENTRY, lastStop, type Entry, type Row } from './entry';
import {
  continuesAnswer,
  editFor,
  enterCharacter,
  enterGap,
  entering,
  spelling,
  type Edit,
  type EditKey,
} from './keys';
import { layoutRow } from './layout';
import { answerIn, dependsOnAngle, outcomeOf, type Outcome } from './outcome';
import { insertApart, rowOf, withPowersOfTen } from './pasted';
import { acrossBar, entryOf, placeOf, withCursor } from './place';
import { completed } from './preview';
import { written } from './written';

export type Key = EditKey | 'left' | 'right' | 'up' | 'down' | 'ans' | 'clear' | 'angle' | '=';

/** All that the calculator holds between two keys. */
export interface Session {
  readonly entry: Entry;
  readonly angle: AngleMode;
  /** What "=" gave for the entry as it stands. */
  readonly outcome: Outcome | null;
  /** The latest result, for the Ans key. */
  readonly answer: Answer | null;
  /** Why the last key or paste was turned away. */
  readonly refusal: string | null;
}

const TOO_LONG = `An entry holds at most ${MAX_CALCULATION_LENGTH} characters`;
const TOO_DEEP = `An entry holds at most ${MAX_NESTING} levels of nesting`;
const KEYBOARD: Readonly<Partial<Record<string, Key>>> = {
  ...Object.fromEntries([...'0123456789.+-×÷^)π√!%°='].map((key) => [key, key as Key])),
  '*': '×',
  x: '×',
  '/': 'fraction',
  '|': 'abs',
  '²': 'square',
};

export function newSession(angle: AngleMode): Session {
  return { entry: EMPTY_ENTRY, angle, outcome: null, answer: null, refusal: null };
}

export function isFinished({ outcome }: Session): boolean {
  return outcome !== null && outcome.calculation.fault === null;
}

function withEntry(session: Session, entry: Entry): Session {
  // The place at fault stays marked while the cursor is moved.
  const keepsFault = !isFinished(session) && entry.row === session.entry.row;
  return { ...session, entry, outcome: keepsFault ? session.outcome : null, refusal: null };
}

function atEnd(row: Row): Entry {
  return { row, cursor: lastStop(row) };
}

/** After a result, an edit starts afresh unless it is given an entry to start from. */
function edited(
  session: Session,
  edit: Edit,
  from = isFinished(session) ? EMPTY_ENTRY : session.entry,
): Session {
  const entry = entryOf(edit(placeOf(from)));
  if (lastStop(entry.row) > lastStop(from.row)) {
    const { text, nesting } = written(entry.row, session.angle);
    if (text.length > MAX_CALCULATION_LENGTH) return { ...session, refusal: TOO_LONG };
    if (nesting > MAX_NESTING) return { ...session, refusal: TOO_DEEP };
  }
  return withEntry(session, entry);
}

/** An error takes the cursor to the place at fault. */
function equals(session: Session): Session {
  const { entry, angle } = session;
  if (session.outcome !== null || entry.row.length === 0) return session;
  const outcome = outcomeOf(entry.row, angle);
  const cursor = outcome.blamed?.cursor ?? entry.cursor;
  return {
    entry: { ...entry, cursor },
    angle,
    outcome,
    answer: answerIn(outcome) ?? session.answer,
    refusal: null,
  };
}

function enteringAnswer(session: Session, edit: (answer: Answer) => Edit): Session {
  const { answer } = session;
  return answer ? edited(session, edit(answer)) : { ...session, refusal: 'There is no answer to use yet' };
}

/** A finished answer keeps the mode that it was computed in; anything else is worked out again. */
export function withAngle(session: Session, angle: AngleMode): Session {
  return { ...session, angle, outcome: isFinished(session) ? session.outcome : null };
}

export function placeCursor(session: Session, cursor: number): Session {
  return withEntry(session, withCursor(session.entry, cursor));
}

/** Never throws. A new `outcome` in the result is a calculation for the tape, unless it is malformed. */
export function press(session: Session, key: Key): Session {
  const { entry, answer } = session;
  const finished = isFinished(session);
  switch (key) {
    case '=':
      return equals(session);
    case 'clear':
      return { ...newSession(session.angle), answer };
    case 'angle':
      return withAngle(session, session.angle === 'deg' ? 'rad' : 'deg');
    case 'ans':
      return enteringAnswer(session, entering);
    case 'left':
    case 'right':
      return placeCursor(session, finished ? Infinity : entry.cursor + (key === 'left' ? -1 : 1));
    case 'up':
    case 'down':
      return finished ? session : withEntry(session, acrossBar(entry, key));
    default:
      if (finished && key === ')') return session;
      if (finished && key === 'backspace') return placeCursor(session, Infinity);
      return edited(
        session,
        editFor(key),
        finished && answer && continuesAnswer(key) ? atEnd([answer]) : undefined,
      );
  }
}

/** One character from a hardware keyboard. Null if the calculator has no use for it. */
export function typeCharacter(session: Session, typed: string): Session | null {
  const character = typed.toLowerCase();
  const key = KEYBOARD[character];
  if (key) return press(session, key);
  if (character === ' ') return isFinished(session) ? session : edited(session, enterGap);
  if (!/^[a-z(,_]$/.test(character)) return null;
  const beforeAns = isFinished(session) ? null : spelling('ans', placeOf(session.entry), character);
  if (beforeAns) return enteringAnswer(session, (answer) => () => entering(answer)(beforeAns));
  return edited(session, (place) => enterCharacter(place, character));
}

/** Text from elsewhere, or a result that this calculator copied, which keeps its exact value. */
export function paste(session: Session, pasted: string | Answer): Session {
  if (typeof pasted !== 'string') return edited(session, entering(pasted));
  if (pasted.length > MAX_CALCULATION_LENGTH) return { ...session, refusal: TOO_LONG };
  return edited(session, (place) => insertApart(place, rowOf(withPowersOfTen(pasted))));
}

/** Starts again from a row of the tape, say. Its angle mode comes too, but only where that matters. */
export function loadRow(session: Session, row: Row, angle = session.angle): Session {
  return {
    ...press(session, 'clear'),
    entry: atEnd(row),
    angle: dependsOnAngle(row) ? angle : session.angle,
  };
}

/** The result to copy: the finished one, or else the live one. */
export function answerOnDisplay({ entry, angle, outcome }: Session): Answer | null {
  return answerIn(outcome ?? outcomeOf(completed(entry.row), angle));
}

/** The entry as it is read, with its cursor and any place at fault. A finished entry has no cursor. */
export function layoutEntry(session: Session, format: ResultFormat): EntryRow {
  const { entry, outcome } = session;
  const cursor = isFinished(session) ? null : entry.cursor;
  return layoutRow(entry.row, { format, cursor, blamed: outcome?.blamed ?? null });
}
