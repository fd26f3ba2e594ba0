import { MAX_CALCULATION_LENGTH } from '@algebra-photo-solver/notation';
import { calculate, type Calculation } from '../calculate';
import type { AngleMode } from '../evaluation/pass';
import { answerOf, type Answer } from './answer';
import {
  backspace,
  closeBracket,
  enterCharacter,
  enterDigit,
  enterFraction,
  enterIndexedRoot,
  enterMixedNumber,
  enterOperator,
  enterPoint,
  leaveIndex,
  mayStartMixedNumber,
  moveRight,
} from './edits';
import { insertApart, tokensOf, withPowersOfTen } from './pasted';
import { completed } from './preview';
import { EMPTY_ENTRY, GAP, insert, isDigit, openBrackets, withCursor, type Entry } from './tokens';
import { entryText } from './written';

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
type Operator = '+' | '-' | '×' | '÷' | '^';
type FunctionKey = 'sin' | 'cos' | 'tan' | 'log' | 'ln';
type Command = 'left' | 'right' | 'backspace' | 'clear' | 'angle' | '=';
export type Key =
  Digit | Operator | FunctionKey | Command | '.' | '(' | ')' | 'π' | 'e' | '√' | 'ⁿ√' | 'fraction' | 'mixed';

/** What "=" gave for the entry as it stands. */
export interface Outcome {
  readonly expression: string;
  readonly angle: AngleMode;
  readonly calculation: Calculation;
}

/** All that the calculator holds between two keys. */
export interface Session {
  readonly entry: Entry;
  readonly angle: AngleMode;
  readonly outcome: Outcome | null;
  /** Why the last key or paste was turned away. */
  readonly refusal: string | null;
}

const TOO_LONG = `An entry holds at most ${MAX_CALCULATION_LENGTH} characters`;
const CONTINUING_KEYS: readonly Key[] = ['+', '-', '×', '÷', '^', 'fraction', 'mixed'];
const REOPENING_KEYS: readonly Key[] = ['left', 'right', 'backspace'];
const KEYBOARD: Readonly<Partial<Record<string, Key>>> = {
  ...Object.fromEntries([...'0123456789.+-×÷^)π√='].map((key) => [key, key as Key])),
  '*': '×',
  x: '×',
  '/': 'fraction',
};

export function newSession(angle: AngleMode): Session {
  return { entry: EMPTY_ENTRY, angle, outcome: null, refusal: null };
}

/** The result on display after "=", unless that gave an error. */
function finishedAnswer({ outcome }: Session): Answer | null {
  if (outcome === null || outcome.calculation.fault) return null;
  return answerOf(outcome.expression, outcome.angle, outcome.calculation);
}

export function isFinished({ outcome }: Session): boolean {
  return outcome !== null && outcome.calculation.fault === null;
}

function withEntry(session: Session, entry: Entry): Session {
  const { angle } = session;
  const hasGrown = entry.tokens.length > openEntry(session).tokens.length;
  if (hasGrown && entryText(entry.tokens, angle).length > MAX_CALCULATION_LENGTH) {
    return { ...session, refusal: TOO_LONG };
  }
  // The place at fault stays marked while the cursor is moved to it.
  const keepsFault = !isFinished(session) && entry.tokens === session.entry.tokens;
  return { entry, angle, outcome: keepsFault ? session.outcome : null, refusal: null };
}

/** Where something that is not an operator goes: after a result, it starts afresh. */
function openEntry(session: Session): Entry {
  return isFinished(session) ? EMPTY_ENTRY : session.entry;
}

function edit(entry: Entry, key: Exclude<Key, 'clear' | 'angle' | '='>): Entry {
  switch (key) {
    case 'left':
      return withCursor(entry, entry.cursor - 1);
    case 'right':
      return moveRight(entry);
    case 'backspace':
      return backspace(entry);
    case '.':
      return enterPoint(entry);
    case 'ⁿ√':
      return enterIndexedRoot(entry);
    case 'fraction':
      return enterFraction(leaveIndex(entry));
    case 'mixed':
      return enterMixedNumber(leaveIndex(entry));
    case ')':
      return closeBracket(leaveIndex(entry), openBrackets(entry.tokens));
    case '+':
    case '-':
    case '×':
    case '÷':
    case '^':
      return enterOperator(leaveIndex(entry), key);
    case 'sin':
    case 'cos':
    case 'tan':
    case 'log':
    case 'ln':
      return insert(leaveIndex(entry), [`${key}(`]);
    default:
      return isDigit(key) ? enterDigit(entry, key) : insert(leaveIndex(entry), [key]);
  }
}

function equals(session: Session): Session {
  const { entry, angle, outcome } = session;
  if (outcome !== null || entry.tokens.length === 0) return session;
  const expression = entryText(entry.tokens, angle);
  const calculation = calculate(expression, angle);
  return { entry, angle, outcome: { expression, angle, calculation }, refusal: null };
}

/** A finished answer keeps the mode that it was computed in; anything else is worked out again. */
export function withAngle(session: Session, angle: AngleMode): Session {
  return { ...session, angle, outcome: isFinished(session) ? session.outcome : null };
}

/** Never throws. A new `outcome` in the result is a calculation for the tape, unless it is malformed. */
export function press(session: Session, key: Key): Session {
  if (key === '=') return equals(session);
  if (key === 'clear') return newSession(session.angle);
  if (key === 'angle') return withAngle(session, session.angle === 'deg' ? 'rad' : 'deg');
  if (!isFinished(session)) return withEntry(session, edit(session.entry, key));
  if (key === ')') return session;
  if (REOPENING_KEYS.includes(key)) return placeCursor(session, Infinity);
  const answer = CONTINUING_KEYS.includes(key) ? finishedAnswer(session) : null;
  return withEntry(session, edit(answer ? insert(EMPTY_ENTRY, [answer]) : EMPTY_ENTRY, key));
}

/** The result to copy: the finished one, or else the live one. */
export function answerOnDisplay(session: Session): Answer | null {
  const entry = { tokens: completed(session.entry.tokens), cursor: 0 };
  return finishedAnswer(session.outcome ? session : equals({ ...session, entry }));
}

export function placeCursor(session: Session, cursor: number): Session {
  return withEntry(session, withCursor(session.entry, cursor));
}

/** One character from a hardware keyboard. Null if the calculator has no use for it. */
export function typeCharacter(session: Session, typed: string): Session | null {
  const character = typed.toLowerCase();
  const key = KEYBOARD[character];
  if (key) return press(session, key);
  if (character === ' ') {
    const startsMixed = !isFinished(session) && mayStartMixedNumber(session.entry);
    return startsMixed ? withEntry(session, insert(session.entry, [GAP])) : session;
  }
  if (!/^[a-z(,]$/.test(character)) return null;
  return withEntry(
    session,
    enterCharacter(leaveIndex(openEntry(session)), character === ',' ? ', ' : character),
  );
}

function insertText(session: Session, text: string, spelled: (text: string) => string): Session {
  if (text.length > MAX_CALCULATION_LENGTH) return { ...session, refusal: TOO_LONG };
  return withEntry(session, insertApart(leaveIndex(openEntry(session)), tokensOf(spelled(text))));
}

/** Text from elsewhere, or a result that this calculator copied, which keeps its exact value. */
export function paste(session: Session, pasted: string | Answer): Session {
  if (typeof pasted === 'string') return insertText(session, pasted.trim(), withPowersOfTen);
  return withEntry(session, insert(leaveIndex(openEntry(session)), [pasted]));
}

/** Starts again from an expression in the calculator's own notation, such as a row of the tape. */
export function loadExpression(expression: string, angle: AngleMode): Session {
  return insertText(newSession(angle), expression, (text) => text);
}
