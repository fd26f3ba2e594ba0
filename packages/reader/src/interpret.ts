import { columnsOf } from './columns';
import { type Maths, mathsOf } from './markup';
import type { Circumstances } from './reading';

/** What a transcript asks. */
export interface Content {
  /** One problem, which may have several lines, or each of several numbered ones. */
  readonly problems: readonly string[];
  readonly instruction: string;
  /** Whether it can be handed to the solver as it stands. */
  readonly isSound: boolean;
}

// № stands for a problem number, and words are in “quotes”.
const LABEL = '№';
const WORDS = /“([^“”]*)”?/g;
const HEADING = /^((\S{1,3} )?(problem|question|example|exercise)( \d+)?([:.] ?|$)|\(?(\d{1,3}|[a-h])[.)] )/i;
const QUANTITY =
  /\d|\b(one|two|three|four|five|six|seven|eight|nine|ten|twice|half|\w+teen|twenty|thirty)\b/i;
const QUESTION = /\?|\b(find|what|how|solve|determine|calculate|work out|evaluate|simplify)\b/i;

function tidy(words: string): string {
  return words.replace(/\s+/g, ' ').trim().replace(HEADING, '');
}

function proseOf(words: string): Content | null {
  const isProblem = QUANTITY.test(words) && QUESTION.test(words);
  return isProblem ? { problems: [words], instruction: '', isSound: !words.includes('�') } : null;
}

/** "Evaluate 3x + 2 when x = 4" keeps its order, since the words say what each piece of maths is. */
function sentenceOf(markup: string): Content {
  const pieces = markup
    .replace(/[№\n]/g, '')
    .split(WORDS)
    .map((piece, at) => (at % 2 || piece === '' ? { text: piece, parses: true } : mathsOf(piece)));
  const sentence = tidy(pieces.map(({ text }) => text).join(' '));
  return { problems: [sentence], instruction: '', isSound: pieces.every(({ parses }) => parses) };
}

function linesOf(exercise: string, instruction: string): Maths[] {
  const columns = columnsOf(exercise, instruction);
  return columns ? [columns] : exercise.split('\n').filter(Boolean).map(mathsOf);
}

/** Null when it is no problem: nothing, prose that asks nothing, or writing with no number or sign. */
export function interpret(markup: string, { hasNote = false }: Circumstances = {}): Content | null {
  const instruction = tidy([...markup.matchAll(WORDS)].map(([, words]) => words).join(' '));
  const runs = markup.split(WORDS).filter((piece, at) => at % 2 === 0 && /[^№\s.;]/.test(piece));
  const [run] = runs;
  if (run === undefined) return proseOf(instruction);
  if (runs.length > 1) return sentenceOf(markup);
  if (!/[\d+\-=<>≤≥×÷√⟨]/.test(run)) return null;

  const exercises = run
    .split(LABEL)
    .map((exercise) => linesOf(exercise, instruction))
    .filter((lines) => lines.length > 0);
  // A number alone is more often a page number or a price than a problem.
  const isBare = instruction === '' && !hasNote && /^№?-?[\d.,;]+$/.test(run);
  return {
    problems: exercises.map((lines) => lines.map(({ text }) => text).join('\n')),
    instruction: instruction.replace(/[:.]$/, ''),
    isSound: !isBare && exercises.flat().every(({ parses }) => parses),
  };
}
