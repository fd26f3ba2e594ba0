/** Makes a reader of what is done to one function, or to one set of pairs. */
import { type Phrase } from '@algebra-photo-solver/questions';
import { type Pair, takePoints } from '../../plane/points';
import { type Reader } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { drawFunction } from './drawing';
import { CHIPS } from './overview';
import { arePlain } from './relations';
import { hasParameters, type Subject, takeFormula, takeSubject } from './subject';

export type OfSubject = (subject: Subject, givens: Givens, ask: Phrase) => Exercise | null;

/** With the function's graph, and chips for its other tasks. */
function shown(subject: Subject, exercise: Exercise | null): Exercise | null {
  return exercise && { draw: () => drawFunction(subject), alternatives: () => CHIPS, ...exercise };
}

export function ofFunction(make: OfSubject): Reader {
  return (givens, ask) => {
    const subject = takeSubject(givens);
    return subject && shown(subject, make(subject, givens, ask));
  };
}

export function ofFormula(make: OfSubject): Reader {
  return (givens, ask) => {
    const subject = takeFormula(givens);
    const exercise = subject && make(subject, givens, ask);
    return subject && !hasParameters(subject) ? shown(subject, exercise) : exercise;
  };
}

export function ofPairs(make: (pairs: readonly Pair[], givens: Givens) => Exercise | null): Reader {
  return (givens) => {
    const pairs = takePoints(givens);
    return arePlain(pairs) ? make(pairs, givens) : null;
  };
}
