/** Reads the questions about one function or relation. */
import { isExpression, sameTree, type Statement } from '@algebra-photo-solver/notation';
import { labelOf, type Phrase, type Term } from '@algebra-photo-solver/questions';
import { toPolynomial, toRatio } from '../../core/convert';
import { Decline } from '../../core/decline';
import { isToBeGraphed, titled } from '../../plane/features';
import { takeMentions, takePoints } from '../../plane/points';
import { either, type Reader, type Readers } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { asymptoteExercise, holeExercise } from './asymptoteTasks';
import { readClaims } from './claims';
import { excludedExercise } from './domain';
import { curveFor } from './drawing';
import { extremeExercise, cornerExercise } from './extremes';
import { inverseExercise, inverseName } from './inverse';
import { overviewExercise } from './overview';
import { parityExercise } from './parity';
import { averageRateExercise, differenceQuotientExercise } from './rates';
import { ofFormula, ofFunction, ofPairs } from './reading';
import { missingInputExercise, swappedExercise } from './relations';
import { decompositionExercise } from './decomposition';
import { endBehaviorExercise } from './endBehavior';
import { setReader } from './sets';
import { takeSubject } from './subject';
import { overallTrendExercise, trendExercise } from './trends';
import { risingPartExercise } from './usingInverses';

/** "Find the inverse function, f⁻¹(x)" asks for one thing. */
const inverse: Reader = either(
  ofFunction((subject, givens) => {
    takeMentions(givens, 'inverse');
    givens.alsoAsks('inverse');
    const isItsName = (tree: Statement | undefined): boolean =>
      tree !== undefined && sameTree(tree, inverseName(subject));
    givens.takeWhere(isItsName);
    for (const ask of givens.question.asks) if (isItsName(ask.values[0])) givens.taken.add(ask);
    return inverseExercise(subject);
  }),
  ofPairs(swappedExercise),
);

/** "Determine whether …" before a choice that is itself an ask, or before facts to test. */
export function claims(givens: Givens, ask: Phrase): Exercise | null {
  const [choice] = ask.term === 'whether' ? givens.alsoAsks('parity', 'trends') : [];
  return choice
    ? PROPERTY_READERS[choice.term === 'parity' ? 'parity' : 'trends'](givens, choice)
    : readClaims(givens);
}

export function readMissingInput(givens: Givens): Exercise | null {
  return givens.has('isFunction') ? missingInputExercise(takePoints(givens)) : null;
}

/** Where it is increasing, decreasing, or each. */
const intervals: Reader = ofFunction((subject, givens, { term, said }) => {
  const phrases = [...givens.facts('trend'), ...givens.alsoAsks('trends', 'trendIntervals')];
  givens.alsoAsks('whereItIs', 'whether');
  const words = [term === 'whereItIs' ? '' : said, ...phrases.map((phrase) => phrase.said)].join();
  if (/constant/i.test(words))
    throw new Decline('unsupported', 'Ask only where it is increasing or decreasing.');
  const [first, ...others] = ([1, -1] as const)
    .filter((way) => (way > 0 ? /increas/i : /decreas/i).test(words))
    .map((way) => trendExercise(subject, way));
  return first ? titled('Increasing and decreasing', [first, ...others]) : null;
});

const ASYMPTOTE_READERS = {
  verticalAsymptote: ofFunction((subject) => asymptoteExercise(subject, ['vertical'])),
  horizontalAsymptote: ofFunction((subject) => asymptoteExercise(subject, ['horizontal'])),
  slantAsymptote: ofFunction((subject) => asymptoteExercise(subject, ['slant'])),
  endAsymptote: ofFunction((subject) => asymptoteExercise(subject, ['horizontal', 'slant'])),
  asymptotes: ofFunction((subject) =>
    asymptoteExercise(
      subject,
      toRatio(subject.formula) ? ['vertical', 'horizontal', 'slant'] : ['vertical', 'horizontal'],
    ),
  ),
};

export const PROPERTY_READERS = {
  ...ASYMPTOTE_READERS,
  domain: setReader(0),
  excludedInputs: ofFunction((subject, givens) => {
    givens.alsoAsks('value');
    return excludedExercise(subject);
  }),
  range: setReader(1),
  inverse,
  invertiblePart: ofFunction((subject, givens) => {
    givens.alsoAsks('domain', 'inverse');
    return risingPartExercise(subject);
  }),
  parity: ofFunction((subject) => parityExercise(subject, null)),
  averageRate: ofFormula(averageRateExercise),
  differenceQuotient: ofFormula(differenceQuotientExercise),
  endBehavior: ofFunction((subject) => (toPolynomial(subject.formula) ? null : endBehaviorExercise(subject))),
  decomposition: ofFunction((subject, _, { said }) =>
    /g ?[(∘] ?f/.test(said) ? null : decompositionExercise(subject),
  ),
  holes: ofFunction(holeExercise),
  trends: either(
    (givens, ask) => (/\band\b/.test(ask.said) ? intervals(givens, ask) : null),
    ofFunction((subject) => overallTrendExercise(subject, null)),
  ),
  whereItIs: intervals,
  trendIntervals: intervals,
  vertex: ofFunction(cornerExercise),
  maximum: ofFunction((subject, givens) => extremeExercise(subject, 1, givens.conditions)),
  minimum: ofFunction((subject, givens) => extremeExercise(subject, -1, givens.conditions)),
  /** "The equation of the asymptote" */
  equationOf: (givens, ask) => {
    const [, read] =
      Object.entries({ ...ASYMPTOTE_READERS, inverse }).find(
        ([term]) => takeMentions(givens, term as Term) || givens.alsoAsks(term as Term).length > 0,
      ) ?? [];
    return read?.(givens, ask) ?? null;
  },
} satisfies Readers;

/** Whatever else is asked comes with the graph anyway. */
export function graph(givens: Givens, ask: Phrase): Exercise | null {
  const other = givens.question.asks.find(({ term }) => term in PROPERTY_READERS);
  if (other) {
    givens.taken.add(other);
    const exercise = PROPERTY_READERS[other.term as keyof typeof PROPERTY_READERS](givens, other);
    return exercise && { label: labelOf(other.term), ...exercise };
  }
  const subject = givens.question.options.length > 0 ? null : takeSubject(givens);
  const isBare = givens.question.givens.every(isExpression);
  if (!subject || !isToBeGraphed(ask, { ...curveFor(subject), named: isBare ? null : subject.named }, givens))
    return null;
  // Lines and parabolas have topics of their own, which say more.
  if (!subject.limit && (toPolynomial(subject.formula)?.degree() ?? 3) < 3) return null;
  return overviewExercise(subject, givens);
}
