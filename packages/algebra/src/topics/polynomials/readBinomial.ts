import { type Expression, power, variable, variablesOf } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { ZERO } from '../../plane/maths';
import type { Reader } from '../../plane/readers';
import { rationalOf } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import {
  atPlaces,
  type Binomial,
  binomialOf,
  exponentIn,
  inTheMiddle,
  powerExercise,
  termsExercise,
} from './binomial';
import { takeSubject } from './stated';

export function ofBinomial(
  read: (binomial: Binomial, ask: Phrase, givens: Givens) => Exercise | null,
): Reader {
  return (givens, ask) => {
    const binomial = binomialOf(takeSubject(givens));
    givens.alsoAsks('expand');
    return binomial && read(binomial, ask, givens);
  };
}

export const binomialConstant = ofBinomial((binomial, { values }) => {
  const [letter, another] = variablesOf(values[0] ?? power(binomial.a, binomial.b));
  return letter && !another ? powerExercise(binomial, power(variable(letter), ZERO), false) : null;
});

function countOf({ values }: Phrase, place: number): number | null {
  const count = values[place];
  const value = count && rationalOf(count as Expression);
  return value?.isInteger() && value.toNumber() < 1000 ? value.toNumber() : null;
}

/** In the order asked for, which may be that of (b + a)^n. */
function ordered(binomial: Binomial, givens: Givens): Binomial {
  const way = givens.has('ascendingOrder') ? 1 : givens.has('descendingOrder') ? -1 : 0;
  const [letter = 'x'] = variablesOf(power(binomial.a, binomial.b)).sort(
    (p, q) => Number(q === 'x') - Number(p === 'x'),
  );
  const [p, q] = [binomial.a, binomial.b].map((term) => exponentIn(term, letter));
  return p && q && way * p.compare(q) > 0 ? { ...binomial, a: binomial.b, b: binomial.a } : binomial;
}

function termsByPlace(written: Binomial, ask: Phrase, givens: Givens): Exercise | null {
  // (n + 1)^2 is a sequence.
  if (variablesOf(power(written.a, written.b)).join() === 'n') return null;
  const binomial = ordered(written, givens);
  if (ask.term === 'middleTerm') return termsExercise(binomial, inTheMiddle(binomial), false);
  const isStart = ask.term === 'firstTerms';
  const count = ask.term === 'lastTerm' ? binomial.n + 1 : countOf(ask, isStart ? 1 : 0);
  if (!count || (isStart && countOf(ask, 0) !== 1)) return null;
  const places = isStart ? Array.from({ length: count }, (_, at) => at + 1) : [count];
  return termsExercise(binomial, atPlaces(binomial, places), isStart);
}

export const byPlace = ofBinomial(termsByPlace);

/** Under a heading, "The eighth term of (a + b)^14" reads as if it gave that term. */
export const byStatedPlace: Reader = (givens) => {
  const fact = givens.fact('nthTerm', 'firstTerms');
  const binomial = binomialOf((fact?.values[fact.values.length - 1] as Expression | undefined) ?? null);
  return fact && binomial && /^ of/.test(givens.question.text.split(fact.said)[1] ?? '')
    ? termsByPlace(binomial, fact, givens)
    : null;
};
