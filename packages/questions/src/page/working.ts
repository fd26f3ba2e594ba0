import { parse, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { endsInAnswer, equationsIn, formASystem, isSolvedForm, unknownsOf } from '../grammar/lines';
import { wordsIn } from '../words/wordsIn';
import { cautionFor } from './cautions';
import { hasMaths } from './items';

const STEP_LABEL = /^step ?\d+ ?[:.)]? ?/i;
const CONTINUES = /^(?:=>|[=≈⇒→∴])/;
const VERDICT =
  /^(?:so |∴ )?(?:no (?:real )?solutions?|all real numbers|infinitely many(?: solutions)?)\.?$/i;
/** 2(x + 3) + 4x = 2x + 6 + 4x = 6x + 6 */
const CHAIN = /^[^=,;<>≤≥]*[a-z][^=,;<>≤≥]*(?:=[^=,;<>≤≥]+){2,}$/i;

function treesOf(line: string): Statement[] {
  const parsed = parse(line.replace(/^(?:so|therefore) /i, '').replace(/(= ?[^=]*?)(?:,| or) [^=]*$/, '$1'));
  return parsed.ok ? [parsed.tree] : [];
}

function isChain(line: string, isToSolve: boolean): boolean {
  const [tree] = CHAIN.test(line) && cautionFor(line) === null ? treesOf(line) : [];
  if (tree?.kind !== 'relation' || equationsIn(tree, isToSolve).length > 1) return false;
  return tree.sides[0]?.kind !== 'variable' && tree.sides[0]?.kind !== 'apply';
}

/** The letter that a formula is being solved for: no line drops a letter, and the last gives this one. */
function formulaLetterIn(lines: readonly Statement[]): string | null {
  const [first, last] = [lines[0], lines[lines.length - 1]];
  const sides = last?.kind === 'relation' && last !== first ? last.sides : [];
  const [alone, value] = sides[0]?.kind === 'variable' ? sides : [...sides].reverse();
  if (!first || alone?.kind !== 'variable' || !value || variablesOf(value).includes(alone.name)) return null;
  const letters = variablesOf(first);
  return letters.length > 1 && lines.every((line) => variablesOf(line).join() === letters.join())
    ? alone.name
    : null;
}

export interface Page {
  /** The problem, with any instruction before it. */
  readonly problem: string;
  /** From the problem's own maths on. */
  readonly lines: readonly string[];
}

/** A problem and the lines under it, where they are a student's working or `isAsked` to be taken so. */
export function workingIn(text: string, isAsked: boolean): Page | null {
  const written = text.split(/ ?[;\n] ?/).filter(Boolean);
  if (written.length < 2 && !isAsked && !/=.*=/.test(text)) return null;
  const from = written.findIndex(hasMaths);
  const [opening = '', ...rest] = written.slice(Math.max(0, from));
  const instruction = opening.slice(
    0,
    wordsIn(opening.replace(STEP_LABEL, (label) => ' '.repeat(label.length)).replace(/[=<>≤≥].*/, '')).pop()
      ?.end ?? 0,
  );
  const first = opening.slice(instruction.length).replace(/^[:.] ?| /, (gap, at) => (at === 0 ? '' : gap));
  const lines = [first, ...rest];
  const bare = lines.map((line) => line.replace(STEP_LABEL, ''));
  const trees = bare.map(treesOf);
  const isChained = isChain(first, /\bsolve\b/i.test(text));
  const isWorking =
    isAsked ||
    isChained ||
    rest.some((line) => STEP_LABEL.test(line) || CONTINUES.test(line) || VERDICT.test(line)) ||
    (trees.every((found) => found.length > 0) && endsInAnswer(trees.flat()));
  if (from < 0 || !isWorking) return null;
  const letter = /;/.test(text) ? null : formulaLetterIn(trees.flat());
  const size = [3, 2].find(
    (count) =>
      letter === null &&
      // Under an equation in x alone, "u = x^2" brings in a letter of the student's own.
      (/;/.test(text) || unknownsOf(trees[0] ?? []).length > 1 || trees[0]?.every(isSolvedForm)) &&
      count < lines.length &&
      formASystem(trees.slice(0, count).flat()) &&
      trees.slice(0, count).flat().length === count &&
      unknownsOf(trees.slice(0, count).flat()).length === count,
  );
  const problem = isChained ? [first.replace(/ ?=.*/, '')] : bare.slice(0, size ?? 1);
  return {
    problem: [
      ...written.slice(0, from),
      instruction || (from === 0 && letter && `Solve for ${letter}`),
      ...problem,
    ]
      .filter(Boolean)
      .join('\n'),
    lines,
  };
}
