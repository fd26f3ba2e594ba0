import {
  hasPlainLabel,
  isProse,
  separateInstruction,
  withoutBlank,
  withoutFormFields,
  withoutLabel,
} from './cleaning';
import { withCommandInSymbols } from './commands';
import { taskFrom } from './instruction';
import { gapIn } from './lookalikes';
import { scanNote } from './note';
import type { Request } from './phrases';
import { type Problem, unsupported } from './problem';
import { readSymbols } from './readSymbols';
import { puzzleInWords, withPlainSigns } from './worksheet';

const MAX_LENGTH = 2000;

function readProse(written: string, requests: readonly Request[]): Problem {
  const lines = written.split('\n').filter((line) => line.trim() !== '');
  if (lines.length > 1 && lines.every(hasPlainLabel)) {
    return { kind: 'several', problems: lines.map(withoutLabel), working: null };
  }
  const text = withoutLabel(written).replace(/\s+/g, ' ');
  const task = taskFrom(requests);
  const isPlain = task !== null && [null, 'solve', 'evaluate', 'simplify'].includes(task.goal);
  if (
    !isPlain ||
    requests.some(({ call, needs, sign }) => call ?? needs ?? sign) ||
    Object.keys(task.values).length > 0
  ) {
    return unsupported(text, 'The note does not apply to a word problem.');
  }
  return { kind: 'words', text, instruction: '', task };
}

/** Turns a problem as typed or photographed, and the student's note, into one thing to work on. */
export function readProblem(problem: string, note: string): Problem {
  if (problem.length > MAX_LENGTH || note.length > MAX_LENGTH) {
    const message = `That is too long: a problem can have up to ${MAX_LENGTH} characters.`;
    return { kind: 'declined', reason: 'limit', message, text: problem.slice(0, MAX_LENGTH) };
  }
  const written = problem
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  const unlabelled = withoutLabel(written);
  const noted = scanNote(note);
  const stated = withoutFormFields(unlabelled);
  const separated = separateInstruction(withCommandInSymbols(stated));
  const asked = withoutBlank(separated.maths);
  const body = withPlainSigns(asked);
  // "The sum of 3 and 5" leaves "3 and 5", which is no maths either.
  const isWords = isProse(body) || /^[^=<>≤≥≠]* and [^=<>≤≥≠]*$/.test(body) || /\$\d.*[a-z]{2}/.test(body);
  if (noted.rest !== '') {
    const message = `This part of the note is not something I can do: "${noted.rest.trim()}".`;
    return unsupported(isWords ? unlabelled : body, message);
  }
  if (isWords) return readProse(written, noted.requests);
  const puzzle = hasPlainLabel(written) ? null : puzzleInWords(stated);
  if (puzzle !== null) return readProse(puzzle, noted.requests);
  const gap = gapIn(stated.replace(asked, () => body)) ?? gapIn(note.replace(/^[^=]*/, ''));
  if (gap !== null) return unsupported(unlabelled, gap);
  if (body === '')
    return { kind: 'declined', reason: 'syntax', message: 'There is no math problem here.', text: written };
  return readSymbols(body.replace(/\$/g, ''), separated.instruction, separated.requests, noted.requests);
}
