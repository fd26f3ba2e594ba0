import { compound, isExpression, number, parse, relation, variable } from '@algebra-photo-solver/notation';
import { foldCase } from './cleaning';
import { formulaAsked } from './functions';
import { taskFrom } from './instruction';
import { unknownsOf } from './lines';
import { lookalikeIn } from './lookalikes';
import type { Request } from './phrases';
import { type Problem, unsupported } from './problem';
import { readLines } from './readLines';

const RELATION_SIGN = /[=<>≤≥]/;

/** Why a request cannot be met, where ignoring it would answer another question. */
function unmetNeed(requests: readonly Request[], text: string): string | null {
  const needs = requests.map((request) => request.needs);
  if (requests.some(({ call }) => call))
    return 'Define the function first, as in "f(x) = 2x + 3, find f(4)".';
  if (needs.includes('places') && !requests.some(({ rounding }) => rounding))
    return 'Say how far to round, as in "round to 2 decimal places".';
  if (needs.includes('expression') && RELATION_SIGN.test(text))
    return 'That instruction is for an expression, but this is an equation or inequality.';
  if (needs.includes('letter') && lettersIn(text)?.length === 0)
    return 'That instruction is for a polynomial, but this has no letter in it.';
  if (requests.some(({ zeros }) => zeros) && (lettersIn(text)?.length ?? 0) > 1)
    return 'Zeros can be found only where there is one letter.';
  const signed = requests.flatMap(({ sign }) => sign?.letters ?? []).map((letter) => letter.toLowerCase());
  if (signed.length > 0 && lettersIn(text)?.some((letter) => !signed.includes(letter.toLowerCase())))
    return 'Only all the variables together can be taken as positive. Write "assume variables are positive".';
  return text.includes('°') && requests.some(({ radians }) => radians)
    ? 'The problem has degrees, but the instruction says radians.'
    : null;
}

/** Null where the text does not parse, which is reported later. */
function lettersIn(text: string): string[] | null {
  const parsed = parse(text);
  return parsed.ok ? unknownsOf([parsed.tree]) : null;
}

/** With one unknown, "x is positive" is one more condition for it to meet. */
function withSignCondition(problem: Problem, requests: readonly Request[]): Problem {
  const sign = requests.find((request) => request.sign)?.sign?.relation;
  if (sign === undefined || problem.kind !== 'maths' || isExpression(problem.tree)) return problem;
  const [letter, other] = unknownsOf([problem.tree]).filter((name) => !(name in problem.task.values));
  if (letter === undefined || other !== undefined) return problem;
  return { ...problem, tree: compound('and', [problem.tree, relation(variable(letter), sign, number(0))]) };
}

/** A problem in symbols, with the requests printed beside it and those in the note. */
export function readSymbols(
  written: string,
  instruction: string,
  printed: readonly Request[],
  noted: readonly Request[],
): Problem {
  const defined = formulaAsked(written, [...printed, ...noted]);
  const { formula: body, requests } = defined ?? { formula: written, requests: [...printed, ...noted] };
  const objection = lookalikeIn(body) ?? unmetNeed(requests, foldCase(body));
  if (objection !== null) return unsupported(written, objection);

  // The student's note overrules the instruction printed with the problem.
  const asked = taskFrom(requests) ?? (noted.length > 0 && !defined ? taskFrom(noted) : null);
  if (asked === null)
    return unsupported(written, 'The instruction asks for more than one thing. Ask for one at a time.');

  const isBare = !RELATION_SIGN.test(body);
  const needsZero = isBare && requests.some((request) => request.zeros);
  const text = foldCase(body.replace(/^\{([^{}]*[;\n][^{}]*)\}?$/, '$1')) + (needsZero ? ' = 0' : '');
  const lines = text.split(/[;\n]/).filter((line) => line.trim() !== '');
  const problem = withSignCondition(readLines({ text, instruction, task: asked }, lines), requests);
  if (defined?.isUnasked) {
    if (problem.kind === 'maths')
      return { ...problem, text: written, instruction: 'Find the zeros', isUnasked: true };
    if (problem.kind === 'declined') return { ...problem, text: written };
  }
  return defined && problem.kind === 'maths' && !needsZero ? { ...problem, text: written } : problem;
}
