/** Reads the questions about one function or relation. */
import {
  type Expression,
  isExpression,
  print,
  sameTree,
  type Statement,
} from '@algebra-photo-solver/notation';
import { labelOf, type Phrase, type Term } from '@algebra-photo-solver/questions';
import { toPolynomial, toRatio } from '../../core/convert';
import { Decline } from '../../core/decline';
import { takeCurve } from '../../plane/curve';
import { isToBeGraphed, titled } from '../../plane/features';
import { type Pair, takeMentions, takePoints } from '../../plane/points';
import { either, isAbout, type Reader, type Readers } from '../../plane/readers';
import { Givens } from '../givens';
import type { Exercise } from '../topic';
import { asymptoteExercise, holeExercise } from './asymptoteTasks';
import { takeDefinitions } from './definitions';
import { takeCalls } from './calls';
import { domainExercise } from './domain';
import { curveFor, drawFunction } from './drawing';
import { inverseExercise, inverseName, risingPartExercise } from './inverse';
import { inversePairExercise } from './inversePair';
import { oneToOneExercise } from './oneToOne';
import { CHIPS, overviewExercise } from './overview';
import { parityExercise } from './parity';
import { rangeExercise } from './range';
import { averageRateExercise, differenceQuotientExercise } from './rates';
import {
  arePlain,
  equationExercise,
  membersExercise,
  missingInputExercise,
  pairsExercise,
  swappedExercise,
} from './relations';
import { hasParameters, type Subject, subjectFor, takeFormula, takeSubject } from './subject';
import { overallTrendExercise, trendExercise, type Way } from './trends';
import { extremeExercise, cornerExercise } from './extremes';

type OfSubject = (subject: Subject, givens: Givens, ask: Phrase) => Exercise | null;

/** With the function's graph, and chips for its other tasks. */
function shown(subject: Subject, exercise: Exercise | null): Exercise | null {
  return exercise && { draw: () => drawFunction(subject), alternatives: () => CHIPS, ...exercise };
}

function ofFunction(make: OfSubject): Reader {
  return (givens, ask) => {
    const subject = takeSubject(givens);
    return subject && shown(subject, make(subject, givens, ask));
  };
}

function ofFormula(make: OfSubject): Reader {
  return (givens, ask) => {
    const subject = takeFormula(givens);
    const exercise = subject && make(subject, givens, ask);
    return subject && !hasParameters(subject) ? shown(subject, exercise) : exercise;
  };
}

function ofPairs(make: (pairs: readonly Pair[], givens: Givens) => Exercise | null): Reader {
  return (givens) => {
    const pairs = takePoints(givens);
    return arePlain(pairs) ? make(pairs, givens) : null;
  };
}

/** "Find f + g and f/g, and the domain of each." */
function ofEachAsked(make: OfSubject): Reader {
  return (givens, ask) => {
    const definitions = takeDefinitions(givens);
    const asked = givens.question.asks.flatMap(({ term, values }) => (term === 'value' ? values : []));
    const calls = asked.length > 0 ? takeCalls(givens, definitions, asked) : [];
    const subjects = calls.flatMap((tree) => (isExpression(tree) && subjectFor(tree, definitions)) || []);
    if (subjects.length < calls.length || subjects.some(hasParameters)) return null;
    if (givens.question.givens.some((given) => !givens.taken.has(given))) return null;
    const [first, ...others] = subjects.flatMap((subject) => {
      const exercise = make(subject, givens, ask);
      return exercise ? { ...exercise, label: `${labelOf(ask.term)} of ${print(subject.named)}` } : [];
    });
    return first ? titled(labelOf(ask.term), [first, ...others]) : null;
  };
}

function ofSets(make: (subject: Subject, asIntervals: boolean) => Exercise, side: 0 | 1): Reader {
  const read: OfSubject = (subject, givens) => make(subject, isAbout(givens, 'intervalNotation'));
  return either(
    ofEachAsked(read),
    ofFunction(read),
    ofPairs((pairs) => membersExercise(pairs, side)),
  );
}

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

const inversePair: Reader = (givens) => {
  const definitions = takeDefinitions(givens);
  givens.takeAll('call');
  const [first, second, third] = Object.values(definitions).map(({ written }) =>
    subjectFor(written.sides[0] as Expression, definitions),
  );
  return first && second && !third && ![first, second].some(hasParameters)
    ? inversePairExercise(first, second)
    : null;
};

const isFunction: Reader = either(
  ofPairs((pairs) => pairsExercise(pairs, false)),
  (givens) => {
    const curve = takeCurve(givens);
    const isOfY = givens.question.facts.some(
      ({ term, said }) => term === 'isFunction' && /x as|of y/i.test(said),
    );
    return curve && !isOfY ? equationExercise(curve.equation, curve.letters) : null;
  },
);

function wayIn(said: string): Way {
  return /increas/i.test(said) ? 1 : -1;
}

const CLAIMS: readonly (readonly [Term, Reader])[] = [
  ['areInverses', inversePair],
  ['inverse', inversePair],
  [
    'oneToOne',
    either(
      ofPairs((pairs) => pairsExercise(pairs, true)),
      ofFunction(oneToOneExercise),
    ),
  ],
  ['isFunction', isFunction],
  [
    'hasParity',
    ofFunction((subject, _, { said }) => parityExercise(subject, /even/i.test(said) ? 'even' : 'odd')),
  ],
  ['trend', ofFunction((subject, _, { said }) => overallTrendExercise(subject, wayIn(said)))],
];

/** "Determine whether …" before a choice that is itself an ask, or before facts to test. */
export function claims(givens: Givens, ask: Phrase): Exercise | null {
  const [choice] = ask.term === 'whether' ? givens.alsoAsks('parity', 'trends') : [];
  if (choice)
    return (choice.term === 'parity' ? PROPERTY_READERS.parity : PROPERTY_READERS.trends)(givens, choice);
  givens.alsoAsks('whether');
  const [first, ...others] = CLAIMS.flatMap(([term, read]) => {
    const [fact, another] = givens.facts(term);
    if (!fact) return [];
    const own = new Givens(givens.question);
    const exercise =
      another && another.said !== fact.said && term !== 'isFunction' && term !== 'oneToOne'
        ? null
        : read(own, fact);
    for (const item of own.taken) givens.taken.add(item);
    if (!exercise) givens.taken.delete(fact);
    return exercise ?? [];
  }).reverse();
  if (!first) return null;
  return others.length > 0 ? titled('Relations and functions', [first, ...others]) : first;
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
  domain: ofSets(domainExercise, 0),
  range: ofSets(rangeExercise, 1),
  inverse,
  invertiblePart: ofFunction((subject, givens) => {
    givens.alsoAsks('domain', 'inverse');
    return risingPartExercise(subject);
  }),
  parity: ofFunction((subject) => parityExercise(subject, null)),
  averageRate: ofFormula(averageRateExercise),
  differenceQuotient: ofFormula(differenceQuotientExercise),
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
      Object.entries({ ...ASYMPTOTE_READERS, inverse }).find(([term]) =>
        takeMentions(givens, term as Term),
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
