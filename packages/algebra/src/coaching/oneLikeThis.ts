import {
  isExpression,
  nodesOf,
  number,
  print,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Worked } from '../answers/answer';
import { printAnswer } from '../answers/printAnswer';
import { hasLooseEnds, isPlainNumber } from '../check/form';
import { orNull } from '../check/undecided';
import { hasVariable } from '../core/shape';
import { understand } from '../understand';
import { type Attempt, startAttempt } from './attempt';
import { type Dice, diceFrom, passingThrough, stretched, withOtherNumbers } from './variations';

const TRIES = 48;
/** After this many tries, a problem that is one point less tidy will do. */
const PATIENCE = 12;

/** `startAttempt` and `solve` both take these. */
export interface Problem {
  readonly problem: string;
  readonly note: string;
}

function variationOf(tree: Statement, dice: Dice, round: number): Statement {
  const letters = variablesOf(tree);
  const letter = letters[dice(0, letters.length - 1)];
  if (round % 6 === 5 && letter) return stretched(tree, letter, [2, -1, 3, -2][dice(0, 3)] ?? 2);
  const fresh = withOtherNumbers(tree, dice, isExpression(tree) && round % 4 === 3);
  if (round % 2 === (isExpression(tree) ? 0 : 1) || letters.length === 0) return fresh;
  return passingThrough(fresh, Object.fromEntries(letters.map((name) => [name, number(dice(-6, 9) || 1)])));
}

function exactText({ answer }: Worked): string {
  return printAnswer(answer).replace(/ ≈ [-\d.]+/g, '');
}

/** 0 for an answer of the same shape with numbers as small; more for each way in which it is less tidy. */
function untidiness(fresh: Worked, model: Worked): number {
  const [text, modelText] = [exactText(fresh), exactText(model)];
  const outline = (each: string): string => each.replace(/[-+\d\s<>≤≥^]/g, '');
  const digits = (each: string): number =>
    Math.max(2, ...(each.match(/\d+/g) ?? []).map(({ length }) => length));
  const stepsApart = Math.abs(fresh.steps.length - model.steps.length);
  return (
    (outline(text) === outline(modelText) ? 0 : 2 + Math.max(0, text.length - modelText.length)) +
    2 * Math.max(0, digits(text) - digits(modelText)) +
    Math.max(0, stepsApart - 2)
  );
}

/** 3/6, √4 or a leading minus sign is either the point of an exercise, or a blemish on it. */
function quirksIn({ problem, progress }: Attempt): number {
  const unreduced = nodesOf(progress.drill.tree).filter((node) =>
    node.kind === 'root'
      ? hasLooseEnds(node)
      : node.kind === 'fraction' && !hasVariable(node) && !isPlainNumber(node),
  );
  return 2 * unreduced.length + problem.split(/(?:^|\()-/).length - 1;
}

/** A fresh problem of the same shape with tidy numbers, which the engine has solved and checked. Null if none is found. */
export function oneLikeThis(problem: string, note: string, seed: number): Problem | null {
  const [read, model] = [understand(problem, note), startAttempt(problem, note)];
  if (!model || (read.status !== 'question' && read.status !== 'working')) return null;
  const { tree, task } = model.progress.drill;
  const { instruction, claimed } = read.question;
  const freshNote = claimed === null && read.status === 'question' ? note : '';
  const dice = diceFrom(seed);
  const seen = new Set([print(tree)]);
  let best: { readonly found: Problem; readonly cost: number } | null = null;
  for (let round = 0; round < TRIES && (best?.cost ?? Infinity) > round / PATIENCE; round++) {
    const text = orNull(() => print(variationOf(tree, dice, round)));
    if (text === null || seen.has(text)) continue;
    seen.add(text);
    const found = { problem: instruction ? `${instruction}\n${text}` : text, note: freshNote };
    const fresh = startAttempt(found.problem, found.note);
    if (fresh?.own.title !== model.own.title || fresh.progress.drill.task.goal !== task.goal) continue;
    const cost =
      untidiness(fresh.own, model.own) +
      Math.max(0, text.length - model.problem.length - 1) +
      Math.abs(quirksIn(fresh) - quirksIn(model));
    if (!best || cost < best.cost) best = { found, cost };
  }
  return best?.found ?? null;
}
