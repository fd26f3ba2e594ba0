import { compound } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { treeOf } from '../../answers/values';
import { holdsAt, ofKind } from '../../check/kit';
import { Decline } from '../../core/decline';
import { takeCurves } from '../../plane/curve';
import { isMet } from '../../plane/maths';
import { arePoints, type Pair, pointsAnswer } from '../../plane/points';
import { aside } from '../../steps/step';
import { NO_TASK } from '../../task';
import { drillExercise } from '../drills';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { inQuadrant, takeQuadrant } from './quadrants';
import { LINES } from './rules';

function pairsOf(answer: Answer): Pair[] {
  if (answer.kind !== 'points')
    throw new Decline('unsupported', 'These graphs are the same, so they meet everywhere.');
  return answer.points.map((values) => values.map(treeOf) as unknown as Pair);
}

/** Two graphs meet at the solutions of their system. */
export function intersectionExercise(givens: Givens): Exercise | null {
  const curves = takeCurves(givens);
  const quadrant = takeQuadrant(givens);
  if (
    curves.length !== 2 ||
    curves.some(({ letters, parameters }) => letters.join('') !== 'xy' || parameters.length > 0)
  )
    return null;
  const system = drillExercise({
    tree: compound(
      'lines',
      curves.map(({ equation }) => equation),
    ),
    task: { ...NO_TASK, method: givens.conditions.method, goal: 'solve' },
  });
  const limits = quadrant ? inQuadrant(quadrant) : [];
  return {
    type: 'equation',
    label: 'Intersection',
    work() {
      const { steps, answer: all } = system.work();
      const answer = pointsAnswer(
        pairsOf(all).filter(([x, y]) => limits.every((limit) => isMet(limit, { x, y }))),
      );
      return {
        title: 'Points of intersection',
        steps: [...steps, ...(quadrant ? [aside(LINES.inQuadrant, { answer }, quadrant)] : [])],
        answer,
      };
    },
    check: (answer) =>
      ofKind(answer, 'points', () => {
        const all = system.work().answer;
        if (system.check(all) !== 'right') return 'unknown';
        const kept = pairsOf(all).filter(([x, y]) =>
          limits.every((limit) => holdsAt(limit, { x, y }) === 'right'),
        );
        return arePoints(answer, kept, givens);
      }),
    draw: () => system.draw?.(system.work().answer) ?? null,
  };
}
