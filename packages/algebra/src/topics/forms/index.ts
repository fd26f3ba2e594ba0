import { isExpression, type Statement, variablesOf } from '@algebra-photo-solver/notation';
import { contains, hasVariable, isEquation } from '../../core/shape';
import { either, topicOf } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { coefficientsExercise } from './coefficients';
import { familyExercise } from './families';
import { identityExercise, rearrangementExercise } from './identity';
import { multipleExercise } from './multiples';
import { formExercise } from './rewriting';
import { FORMS } from './rules';
import { propertyExercise } from './properties';

const REWRITING = ['unasked', 'prove', 'simplify', 'expand', 'rationalize', 'value'] as const;

function lettersAmong(wanted: readonly Statement[]): string[] {
  return wanted.flatMap((value) => (value.kind === 'variable' ? value.name : []));
}

function inForm(givens: Givens): Exercise | null {
  const [pattern] = givens.fact('inForm')?.values ?? [];
  givens.has('isInteger');
  const wanted = givens.alsoAsks(...REWRITING).flatMap(({ values }) => values);
  const [subject, another] = [
    ...wanted.filter(({ kind }) => kind !== 'variable'),
    ...givens.takeAll('number', 'expression', 'equation'),
  ];
  return pattern && subject && !another && isExpression(subject) === isExpression(pattern)
    ? formExercise(subject, pattern, lettersAmong(wanted), givens)
    : null;
}

/** "Find a and b if 1/(2 + √3) = a + b√3": books mean rational ones. */
function surdParts(givens: Givens): Exercise | null {
  const equation = givens.take('equation');
  const sides = equation && isEquation(equation) ? equation.sides : [];
  const [pattern, subject] = [sides.find(hasVariable), sides.find((side) => !hasVariable(side))];
  const asked = lettersAmong(givens.alsoAsks('value').flatMap(({ values }) => values));
  givens.has('isInteger');
  const areSurds = sides.every((side) => contains(side, ({ kind }) => kind === 'root'));
  const isAllAsked = asked.length === 2 && givens.question.asks.length === 2;
  return pattern && subject && areSurds && isAllAsked && variablesOf(pattern).length === 2
    ? formExercise(subject, pattern, asked, givens)
    : null;
}

function identity(givens: Givens): Exercise | null {
  const [equation, target] = [givens.take('equation'), givens.fact('rearrangesTo')?.values[0]];
  givens.has('alwaysTrue');
  if (!equation || !isEquation(equation)) return null;
  if (target) return isEquation(target) ? rearrangementExercise(equation, target) : null;
  return identityExercise(equation, givens);
}

/** "Show that …", "write it in the form …", and the constants that make two forms agree. */
export const forms = topicOf(FORMS, {
  unasked: inForm,
  expand: inForm,
  rationalize: inForm,
  prove: either(inForm, multipleExercise, identity),
  simplify: inForm,
  value: either(inForm, coefficientsExercise, surdParts),
  whether: familyExercise,
  justification: propertyExercise,
});
