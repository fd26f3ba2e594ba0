import { isExpression, type Statement } from '@algebra-photo-solver/notation';
import { checkAnswer } from '../../check';
import type { ProblemType } from '../../types';
import { BASE_RULES, workTask } from '../../toolkit';
import { kindOf } from '../expressions/kinds';
import type { Drill, Exercise, Topic } from '../topic';
import { drillAlternatives } from './alternatives';
import { drawDrill } from './draw';
import { readDrill } from './readDrill';

function problemTypeOf(tree: Statement): ProblemType {
  if (isExpression(tree)) return kindOf(tree).type;
  if (tree.kind === 'compound')
    return tree.parts.every((part) => problemTypeOf(part) === 'equation') ? 'equation' : 'other';
  return tree.kind === 'relation' && tree.signs.every((sign) => sign === '=') ? 'equation' : 'other';
}

/** Any topic can hand a question on as a drill. */
export function drillExercise(drill: Drill): Exercise {
  const { tree, task } = drill;
  return {
    type: problemTypeOf(tree),
    drill,
    work: () => workTask(tree, task),
    check: (answer) => checkAnswer(tree, task, answer),
    draw: (answer) => drawDrill(drill, answer),
    alternatives: (answer) => drillAlternatives(drill, answer),
  };
}

/** Bare expressions, equations, inequalities and systems. */
export const drills: Topic = {
  rules: BASE_RULES,
  take(ask, givens) {
    const drill = readDrill(ask, givens);
    return drill && drillExercise(drill);
  },
};
