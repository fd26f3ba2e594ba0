import { isExpression, parse, print, type Statement } from '@algebra-photo-solver/notation';
import type { Task } from '../types';
import {
  foldCase,
  hasPlainLabel,
  isProse,
  separateInstruction,
  withoutBlank,
  withoutFormFields,
  withoutLabel,
} from './cleaning';
import { withCommandInSymbols } from './commands';
import { fitTask } from './fitTask';
import { scanInstruction, taskFrom } from './instruction';
import { endsInAnswer, isEquation, isSolvedForm, isSystem, unknownsOf } from './lines';
import type { Request } from './phrases';

interface Stated {
  /** The problem alone, with no number or instruction. */
  readonly text: string;
  readonly instruction: string;
  readonly task: Task;
}

export type Problem =
  /** An expression, a relation, an `and` or `or` of relations, or a system as a compound of `lines`. */
  | (Stated & { readonly kind: 'maths'; readonly tree: Statement })
  | (Stated & { readonly kind: 'working'; readonly lines: readonly Statement[] })
  | (Stated & { readonly kind: 'words' })
  | { readonly kind: 'several'; readonly problems: readonly string[]; readonly working: string | null }
  | {
      readonly kind: 'declined';
      readonly reason: 'syntax' | 'unsupported' | 'limit';
      readonly message: string;
      readonly text: string;
    };

const MAX_LENGTH = 2000;
const FUNCTION_NOTATION = /(?:^|[\s;,])[fgh]\s*\(\s*[a-z]\s*\)\s*=/;

function unsupported(text: string, message: string): Problem {
  return { kind: 'declined', reason: 'unsupported', message, text };
}

function partsOf(tree: Statement): readonly Statement[] {
  return tree.kind === 'compound' && tree.joiner !== 'or' && tree.joiner !== 'union' ? tree.parts : [tree];
}

function maths(stated: Stated, tree: Statement): Problem {
  const task = fitTask(stated.task, tree);
  return typeof task === 'string' ? unsupported(stated.text, task) : { ...stated, kind: 'maths', tree, task };
}

/** "3x + 2; x = 5" is an expression and the values to put in it. */
function withListedValues(stated: Stated, parts: readonly Statement[]): Problem | null {
  const [expression, ...others] = parts.filter(isExpression);
  if (expression === undefined || others.length > 0) return null;
  const values = { ...stated.task.values };
  const given = parts.filter((part) => part !== expression).flatMap(partsOf);
  for (const part of given) {
    const [letter, value] = isEquation(part) && isSolvedForm(part) ? part.sides : [];
    if (letter?.kind !== 'variable' || value === undefined || letter.name in values) return null;
    values[letter.name] = print(value);
  }
  if (!unknownsOf([expression]).some((name) => name in values)) return null;
  const instruction = `${stated.instruction || 'Evaluate'} when ${given.map((part) => print(part)).join(', ')}`;
  return maths({ text: print(expression), instruction, task: { ...stated.task, values } }, expression);
}

function readOneLine(stated: Stated, tree: Statement): Problem {
  const parts = partsOf(tree);
  if (parts.length === 1) return maths(stated, tree);
  if (isSystem(parts)) return maths(stated, { kind: 'compound', joiner: 'lines', parts });
  if (tree.kind === 'compound' && tree.joiner === 'and') return maths(stated, tree);
  return (
    withListedValues(stated, parts) ?? {
      kind: 'several',
      problems: parts.map((part) => print(part)),
      working: null,
    }
  );
}

function readLines(stated: Stated, written: readonly string[]): Problem {
  const isNumbered = written.some(hasPlainLabel);
  const cleaned = written.map((line) => withoutBlank(withoutLabel(line)));
  const continues = cleaned.slice(1).some((line) => line.startsWith('='));
  const texts = cleaned.map((line, index) => (index > 0 ? line.replace(/^(?:=>|[=⇒→∴])\s*/, '') : line));
  const text = cleaned.join(stated.text.includes('\n') ? '\n' : '; ');
  const lines: Statement[] = [];
  for (const line of texts) {
    const parsed = parse(line, { imaginary: stated.task.complex });
    if (parsed.ok) lines.push(parsed.tree);
    else if (isNumbered) return { kind: 'several', problems: texts, working: null };
    else return { kind: 'declined', reason: 'syntax', message: parsed.fault.message, text };
  }
  const together = { ...stated, text };
  const [first] = lines;
  if (first !== undefined && lines.length === 1) return readOneLine(together, first);
  if (stated.task.goal === 'check-work' || (!isNumbered && (continues || endsInAnswer(lines)))) {
    return { ...together, kind: 'working', lines };
  }
  if (isSystem(lines) && (!isNumbered || /system|simultaneous/i.test(stated.instruction))) {
    return maths(together, { kind: 'compound', joiner: 'lines', parts: lines });
  }
  const couldBeWorking = !isNumbered && unknownsOf(lines).length <= unknownsOf(lines.slice(0, 1)).length;
  const problems = texts.map((line) => (stated.instruction === '' ? line : `${stated.instruction}: ${line}`));
  return (
    (isNumbered ? null : withListedValues(together, lines)) ?? {
      kind: 'several',
      problems,
      working: couldBeWorking ? text : null,
    }
  );
}

function readProse(written: string, requests: readonly Request[]): Problem {
  const lines = written.split('\n').filter((line) => line.trim() !== '');
  if (lines.length > 1 && lines.every(hasPlainLabel)) {
    return { kind: 'several', problems: lines.map(withoutLabel), working: null };
  }
  const text = withoutLabel(written).replace(/\s+/g, ' ');
  const task = taskFrom(requests);
  const isPlain = task !== null && [null, 'solve', 'evaluate', 'simplify'].includes(task.goal);
  if (!isPlain || Object.keys(task.values).length > 0) {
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
  const noted = scanInstruction(note, true);
  const separated = separateInstruction(withCommandInSymbols(withoutFormFields(unlabelled)));
  const body = withoutBlank(separated.maths);
  // "The sum of 3 and 5" leaves "3 and 5", which is no maths either.
  const isWords = isProse(body) || /^[^=<>≤≥≠]* and [^=<>≤≥≠]*$/.test(body) || /\$\d/.test(body);
  if (noted.rest !== '') {
    const message = `This part of the note is not something I can do: "${noted.rest.trim()}".`;
    return unsupported(isWords ? unlabelled : body, message);
  }
  if (isWords) return readProse(written, noted.requests);
  if (body === '')
    return { kind: 'declined', reason: 'syntax', message: 'There is no math problem here.', text: written };
  if (FUNCTION_NOTATION.test(body))
    return unsupported(body, 'Function notation such as f(x) is not supported.');

  // The student's note overrules the instruction printed with the problem.
  const requests = [...separated.requests, ...noted.requests];
  const task = taskFrom(requests) ?? (noted.requests.length > 0 ? taskFrom(noted.requests) : null);
  if (task === null)
    return unsupported(body, 'The instruction asks for more than one thing. Ask for one at a time.');

  const needsZero = requests.some((request) => request.zeros) && !/[=<>≤≥]/.test(body);
  const text = foldCase(body.replace(/^\{([^{}]*[;\n][^{}]*)\}?$/, '$1')) + (needsZero ? ' = 0' : '');
  const lines = text.split(/[;\n]/).filter((line) => line.trim() !== '');
  return readLines({ text, instruction: separated.instruction, task }, lines);
}
