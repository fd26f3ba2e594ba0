import { isExpression, print, sameTree, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import type { Worked } from '../answers/answer';
import { checkAnswer } from '../check';
import { orNull } from '../check/undecided';
import { Decline } from '../core/decline';
import { isSystem, statementsOf } from '../core/shape';
import { aside, type Mark, type Step, type StepRule } from '../steps/step';
import type { Drill } from '../topics/topic';
import type { Verdict } from '../types';
import { workTask } from '../workTask';
import { begin, isFinished, judgeLine, type Progress } from './progress';
import { piecesOf, readingsOf } from './readLine';
import { WORKING_RULES as RULES } from './rules';

const MAX_LINES = 30;

/** A student's own words, shown as they were written. */
function quoted(rule: StepRule, text: string, mark: Mark | undefined, ...about: string[]): Step {
  return { ...aside(rule, { answer: { kind: 'sentence', text, values: [] } }, ...about), mark };
}

export function shownAs(text: string, drill: Drill): string {
  const pieces = piecesOf(text);
  const [line] = pieces.length === 1 ? readingsOf(pieces.join(), variablesOf(drill.tree), 0) : [];
  return line ? print(line.tree) : text;
}

/** The lines after the problem. A chain on the problem's own line counts as a line for each link. */
function linesAfter({ tree }: Drill, lines: readonly string[]): string[] {
  if (isSystem(tree)) return lines.slice(statementsOf(tree).length);
  const [first = '', ...rest] = lines;
  return isExpression(tree) ? [...(first.match(/[=≈][^=≈]+/g) ?? []), ...rest] : rest;
}

/** Our steps from where the student is, or from the start where those would not end in the answer. */
export function stepsFrom(
  { drill, follower }: Progress,
  own: Worked,
): { from: Statement; steps: readonly Step[] } {
  const { tree, task } = follower.remaining();
  const rest = sameTree(tree, drill.tree) ? null : orNull(() => workTask(tree, task));
  if (!rest) return { from: drill.tree, steps: own.steps };
  const isAnswer = checkAnswer(drill.tree, drill.task, rest.answer) === 'right';
  return {
    from: tree,
    steps: isAnswer ? rest.steps : [...rest.steps, aside(RULES.conclude, { answer: own.answer })],
  };
}

interface Marked {
  readonly steps: Step[];
  readonly slipLine: number;
  /** As it was before any slip. */
  readonly progress: Progress;
}

function markLines(start: Progress, lines: readonly string[]): Marked {
  const steps: Step[] = [];
  const before: Progress[] = [];
  let progress = start;
  const slipAt = (place: number, remark: string): Marked => {
    const step = quoted(
      RULES.slip,
      shownAs(lines[place - 2] ?? '', start.drill),
      'slip',
      `${place}`,
      remark.replace(/\.$/, ''),
    );
    return {
      steps: [...steps.slice(0, place - 2), step],
      slipLine: place,
      progress: before[place - 2] ?? start,
    };
  };
  for (const [at, text] of lines.entries()) {
    const { mark, remark, progress: next } = judgeLine(progress, text, at + 2);
    before.push(progress);
    if (mark === 'slip') return slipAt(at + 2, remark);
    steps.push(quoted(RULES[mark], shownAs(text, start.drill), mark, `${at + 2}`, remark && ` ${remark}`));
    progress = next;
  }
  // A line that could not be read may be the one that ties it up.
  const end = steps.some(({ mark }) => mark === 'unsure') ? null : orNull(() => progress.follower.looseEnd());
  return end ? slipAt(end.place, end.remark) : { steps, slipLine: 0, progress };
}

/** Our solution, after the verdict on an answer that the student gave. */
export function markAnswer(claimed: string, verdict: Verdict, own: Worked): Worked {
  const rule = { right: RULES.answerRight, wrong: RULES.answerWrong, unknown: RULES.answerUnsure }[verdict];
  const mark = ({ right: 'right', wrong: 'slip', unknown: 'unsure' } as const)[verdict];
  return { ...own, steps: [quoted(rule, claimed, mark), ...own.steps] };
}

/** Our solution, where working was to be checked and there is none. */
function withoutWorking(problem: Statement, own: Worked): Worked {
  return { ...own, steps: [aside(RULES.noWorking, problem), ...own.steps] };
}

/**
 * Marks a student's lines up to the first that does not follow, and goes on correctly from the line before it.
 * `slipLine` counts the problem as line 1. It is 0 where every line is right, and absent where any is in doubt.
 */
export function markWorking(
  drill: Drill,
  written: readonly string[],
  own: Worked,
): Worked & { slipLine?: number } {
  const lines = linesAfter(drill, written);
  if (lines.length >= MAX_LINES)
    throw new Decline('limit', `I can check up to ${MAX_LINES} lines of working.`);
  if (lines.length === 0) return withoutWorking(drill.tree, own);
  const start = begin(drill, own.answer);
  if (!start) throw new Decline('unsupported', 'I cannot follow working for this kind of problem.');
  const { steps, slipLine, progress } = markLines(start, lines);
  const marked = [aside(RULES.problem, drill.tree), ...steps];
  const isInDoubt = steps.some(({ mark }) => mark === 'unsure');
  const { answer } = own;
  if (slipLine === 0 && !isInDoubt && isFinished(progress, answer))
    return {
      title: 'Check my work: all correct',
      steps: [...marked, aside(RULES.allCorrect, { answer })],
      answer,
      slipLine,
    };
  const rest = stepsFrom(progress, own);
  const verdict =
    slipLine > 0
      ? `a slip in line ${slipLine}`
      : isInDoubt
        ? 'not every line could be checked'
        : 'correct so far';
  return {
    title: `Check my work: ${verdict}`,
    steps: [...marked, aside(slipLine > 0 ? RULES.afterSlip : RULES.theRest, rest.from), ...rest.steps],
    answer,
    slipLine: slipLine === 0 && isInDoubt ? undefined : slipLine,
  };
}
