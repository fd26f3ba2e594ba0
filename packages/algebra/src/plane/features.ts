import type { Phrase } from '@algebra-photo-solver/questions';
import type { Figure } from '../figure/types';
import { lastingLetters } from '../toolkit';
import type { Givens } from '../topics/givens';
import { together } from '../topics/together';
import type { Alternative, Exercise } from '../topics/topic';
import type { Curve } from './curve';

/** Several exercises as one, under its own title. */
export function titled(title: string, exercises: readonly [Exercise, ...Exercise[]]): Exercise {
  const whole = exercises.length === 1 ? exercises[0] : together(exercises);
  return { ...whole, work: () => ({ ...whole.work(), title }) };
}

export function chip(label: string, verb = 'find the'): Alternative {
  return { label, note: `${verb} ${label.toLowerCase()}` };
}

/** Whether the ask is to graph this, or nothing is asked of a relation in x and y or of a function. */
export function isToBeGraphed(
  { term }: Phrase,
  { named, letters, equation }: Curve,
  { conditions }: Givens,
): boolean {
  if (term === 'graph') return true;
  const hasBoth =
    named?.kind === 'apply' ||
    (named !== null && letters.join('') === 'xy' && lastingLetters(equation).length === 2);
  return term === 'unasked' && hasBoth && (conditions.method ?? 'graphing') === 'graphing';
}

/** A graph and what there is to say about it. Which features those are is our choice, so no other answer is wrong. */
export function features(
  title: string,
  { named, formula }: Curve,
  shown: {
    readonly parts: readonly [Exercise, ...Exercise[]];
    readonly chips: readonly Alternative[];
    draw(): Figure | null;
  },
): Exercise {
  const letters = named?.kind === 'variable' ? (formula ? ['x'] : ['y', 'x']) : [];
  return {
    ...titled(title, shown.parts),
    isUnasked: true,
    draw: shown.draw,
    alternatives: () => [
      ...letters.map((name) => ({ label: `Solve for ${name}`, note: `solve for ${name}` })),
      ...shown.chips,
    ],
  };
}
