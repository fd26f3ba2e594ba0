import { isExpression } from '@algebra-photo-solver/notation';
import { isTerm } from '@algebra-photo-solver/questions';
import { isEquation } from '../../core/shape';
import type { Topic } from '../topic';
import { identityExercise } from './identity';
import { formExercise } from './rewriting';
import { FORMS } from './rules';

const REWRITING = ['unasked', 'prove', 'simplify', 'expand', 'rationalize', 'value'] as const;

/** "Show that …", and "write it in the form …". */
export const forms: Topic = {
  rules: FORMS,
  take({ term }, givens) {
    if (!isTerm(term, ...REWRITING)) return null;
    const [pattern] = givens.fact('inForm')?.values ?? [];
    if (!pattern) {
      const equation = term === 'prove' ? givens.take('equation') : null;
      return equation && isEquation(equation) ? identityExercise(equation, givens) : null;
    }
    givens.has('isInteger');
    const wanted = givens.alsoAsks(...REWRITING).flatMap(({ values }) => values);
    const asked = wanted.flatMap((value) => (value.kind === 'variable' ? value.name : []));
    const [subject, another] = [
      ...wanted.filter(({ kind }) => kind !== 'variable'),
      ...givens.takeAll('number', 'expression', 'equation'),
    ];
    return subject && !another && isExpression(subject) === isExpression(pattern)
      ? formExercise(subject, pattern, asked, givens)
      : null;
  },
};
