import { type Expression, isExpression, parse, variable } from '@algebra-photo-solver/notation';
import type { Goal, Task } from '../types';
import { isChatter } from './chatter';
import { GIVEN_VALUES, PHRASES, type Request } from './phrases';

export interface Scan {
  readonly requests: readonly Request[];
  /** The text from the first thing that is not part of an instruction. */
  readonly rest: string;
}

/** Punctuation and emoji. A dot before a digit is a decimal point, and a dash is one only between words. */
const GAP =
  /^(?:[\s,:;!?"“”…\u2600-\u27bf\ufe0f\ud800-\udfff]|\.(?!\d)|:?\)(?=\s*$)|[-–—] (?=[a-z]{4})|\((?=[a-z]{2,} [a-z]))+/i;
const WORD = /^[a-z]+(?:['’][a-z]+)?/i;
const OPENS_VALUES = /^(?:when|at|for|if|where|with|given|let|substitute|plug in)$/i;
/** Short words that are also products of letters, as in ax + by. */
const ALSO_MATHS = /^(?:a|i|am|an|as|at|be|by|my|hw|ty|us)$/i;

function chatterAt(text: string): string | null {
  const word = WORD.exec(text)?.[0];
  if (word === undefined || !isChatter(word)) return null;
  const after = text.slice(word.length);
  if (word.length > 2) return word;
  if (ALSO_MATHS.test(word)) return /^(?:\s+[a-z]|[,:!.])/i.test(after) ? word : null;
  return /^(?:$|[,:;.!?]|\s(?![-+=×÷*/] ))/.test(after) ? word : null;
}

/** Reads phrases and harmless words from the start of the text for as long as it can. */
export function scanInstruction(text: string, isNote = false): Scan {
  const requests: Request[] = [];
  let rest = text.replace(GAP, '');
  let takesValues = isNote;
  while (rest !== '') {
    let said: string | null = null;
    for (const { pattern, request } of takesValues ? [...GIVEN_VALUES, ...PHRASES] : PHRASES) {
      const match = pattern.exec(rest);
      if (match === null) continue;
      requests.push(request(match));
      said = match[0];
      break;
    }
    said ??= chatterAt(rest);
    if (said === null) break;
    takesValues ||= OPENS_VALUES.test(said);
    rest = rest.slice(said.length).replace(GAP, '');
  }
  return { requests, rest };
}

/** These say only "do it", so any more exact goal beside them wins: "multiply and simplify". */
const GENERAL_GOALS: readonly Goal[] = ['solve', 'evaluate', 'simplify'];

function agreed<Value>(values: readonly (Value | undefined)[]): Value | null | 'conflict' {
  const distinct = [...new Set(values)].filter((value) => value !== undefined);
  return distinct.length > 1 ? 'conflict' : (distinct[0] ?? null);
}

function valueIn(text: string): Expression {
  const parsed = parse(text);
  return parsed.ok && isExpression(parsed.tree) ? parsed.tree : variable('?');
}

/** The one task that all the requests describe, or null where they disagree. */
export function taskFrom(requests: readonly Request[]): Task | null {
  const goals = requests.map((request) => request.goal);
  const exactGoal = agreed(goals.filter((goal) => goal !== undefined && !GENERAL_GOALS.includes(goal)));
  const method = agreed(requests.map((request) => request.method));
  const unknown = agreed(requests.map((request) => request.unknown));
  if (exactGoal === 'conflict' || method === 'conflict' || unknown === 'conflict') return null;

  const roundings = requests.flatMap(({ rounding }) => rounding ?? []);
  if (agreed(roundings.map(({ digits, counted }) => digits + counted)) === 'conflict') return null;

  const values: Record<string, string> = {};
  for (const [name, value] of requests.flatMap((request) => Object.entries(request.values ?? {}))) {
    if ((values[name] ?? value) !== value) return null;
    values[name] = value;
  }
  return {
    goal: exactGoal ?? GENERAL_GOALS.find((goal) => goals.includes(goal)) ?? null,
    method,
    unknown,
    values: Object.fromEntries(Object.entries(values).map(([name, text]) => [name, valueIn(text)])),
    rounding: roundings[0] ?? null,
    complex: requests.some((request) => request.complex),
    positiveVariables: requests.some((request) => request.sign),
    radians: requests.some((request) => request.radians),
  };
}
