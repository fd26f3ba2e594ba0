import {
  type Expression,
  isExpression,
  nodesOf,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';
import { orNull } from '../check/undecided';
import {
  contains,
  hasVariable,
  isEquation,
  isSystem,
  keyOf,
  statementsOf,
  termsOf,
  unsigned,
} from '../core/shape';
import { type PrintedStep, printStep } from '../steps/printStep';
import { aside, type Step } from '../steps/step';
import { stepsFrom } from '../working';
import { judgeLine } from '../working/progress';
import { WORKING_RULES } from '../working/rules';
import type { Attempt } from './attempt';

/** Three levels of help, to be shown one at a time. Typing `step.math` is always a right next line. */
export interface Hint {
  readonly nudge: string;
  readonly rule: string;
  readonly step: PrintedStep;
}

/** Past this many lines, the only hint left is the answer. */
const MOST_LINES = 60;
const LONGEST_NUDGE = 40;

function bare(text: string): string {
  return text.replace(/\s|^=/g, '');
}

/** A check or a remark is no next line, but an equation on the side is: one of a system's, or a boundary. */
function leadsOn({ effect, shown }: Step, problem: Statement): boolean {
  if (effect !== 'aside') return true;
  return (
    !('answer' in shown) &&
    !isExpression(problem) &&
    hasVariable(shown) &&
    statementsOf(shown).every(isEquation)
  );
}

/** A number alone on its side changes only because of what is done to the other. */
function workedSides(line: Statement): Expression[] {
  const sides = statementsOf(line).flatMap((part) =>
    part.kind === 'relation' ? part.sides : isExpression(part) ? [part] : [],
  );
  return sides.some(hasVariable) ? sides.filter(hasVariable) : sides;
}

function hasFractions(line: Statement): boolean {
  return line.kind === 'relation' && contains(line, ({ kind }) => kind === 'fraction');
}

function isOnBothSides(line: Statement): boolean {
  return line.kind === 'relation' && line.sides.every(hasVariable);
}

/** Points at the term that the step does away with. */
function nudgeFor(from: Statement, { shown }: Step): string {
  if ('answer' in shown) return 'You are close. What do your lines say about the problem itself?';
  if (isSystem(from)) return 'How could you get an equation with fewer letters in it?';
  const kept = new Set(workedSides(shown).flatMap(nodesOf).map(keyOf));
  const [gone, ...others] = workedSides(from)
    .flatMap(termsOf)
    .map(unsigned)
    .filter((term) => !kept.has(keyOf(term)));
  const part = gone && others.length < 2 ? [gone, ...others].map((term) => print(term)).join(' and ') : '';
  if (hasFractions(from) && (part === '' || !hasFractions(shown)))
    return 'Look at the denominators. What would clear them?';
  if (isOnBothSides(from) && !isOnBothSides(shown))
    return 'There are letters on both sides. How could you bring them together?';
  return part !== '' && part.length <= LONGEST_NUDGE
    ? `Look at ${part}. What could you do there?`
    : 'Look at the whole line. Could it be written in a more useful form?';
}

/** What to do next, from wherever the student now is. */
export function hintFor({ progress, own, lines, problem }: Attempt): Hint {
  const written = [problem, ...lines].map(bare);
  const isNext = (step: Step): boolean => {
    const { math } = printStep(step);
    return (
      leadsOn(step, progress.drill.tree) &&
      !written.includes(bare(math)) &&
      judgeLine(progress, math, 0).mark === 'right'
    );
  };
  // A student who is on our own way is kept on it.
  const place = own.steps
    .map((step) => bare(printStep(step).math))
    .lastIndexOf(written[written.length - 1] ?? '');
  const onOurWay = lines.length === 0 ? own.steps : place < 0 ? null : own.steps.slice(place + 1);
  const found =
    lines.length > MOST_LINES ? undefined : (onOurWay ?? stepsFrom(progress, own).steps).find(isNext);
  const step = found ?? aside(WORKING_RULES.conclude, { answer: own.answer });
  const stillToDo = orNull(() => progress.follower.looseEnd())?.advice;
  return {
    nudge: stillToDo
      ? `Look again at ${problem}. ${stillToDo}.`
      : nudgeFor(progress.follower.remaining().tree, step),
    rule: step.rule.why,
    step: printStep(step),
  };
}
