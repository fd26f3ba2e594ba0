import {
  type Expression,
  isExpression,
  nodesOf,
  number,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';
import { isTerm, type Phrase, type Term } from '@algebra-photo-solver/questions';
import { refuse } from '../../core/decline';
import { takeFacts } from '../../plane/points';
import { Givens } from '../givens';
import { together } from '../together';
import type { Exercise, Topic } from '../topic';
import { kindExercise, missingLetterExercise, whetherExercise } from './claims';
import { type Clues, countAndValues, noClues, takeClues } from './clues';
import { sequenceExercise, type SequenceTask } from './exercise';
import { integerOf, referenceOf, SUM_NAME, termName, USUAL_NAMING } from './naming';
import { SEQUENCES } from './rules';
import { isSigma, sigmaExercise, sigmaNotationTask } from './sigma';
import { infiniteSumTask, sumFormulaTask, sumTask } from './sums';
import { firstPlaces } from './terms';
import {
  atOrdinals,
  countTask,
  firstPastTask,
  fromTheEnd,
  generalTermTask,
  inTheMiddle,
  placeTask,
  recursiveTask,
  stepTask,
  termsTask,
} from './termTasks';

/** Each of these asks for the value of a series. */
const ADDING: readonly Term[] = [
  'unasked',
  'evaluate',
  'simplify',
  'combine',
  'expand',
  'solve',
  'seriesSum',
];

function isEndless({ isInfinite, continues, ending, count }: Clues): boolean {
  return isInfinite || (continues && ending.length === 0 && count === null);
}

function wholeSum(clues: Clues): SequenceTask {
  return isEndless(clues) ? infiniteSumTask() : sumTask(clues, null);
}

function termAt(place: Statement | undefined, clues: Clues, isOrdinal: boolean): SequenceTask | null {
  const at = integerOf(place) ?? (place && print(place) === clues.naming.index ? clues.count : NaN);
  if (at === null) return generalTermTask;
  if (Number.isNaN(at)) return null;
  const label = at === 1 && isOrdinal ? 'First term' : print(termName(clues.naming, at));
  return termsTask(label, isOrdinal ? atOrdinals([at]) : (sequence) => ({ sequence, places: [at] }), {
    key: `term ${at}`,
  });
}

function sumUpTo(count: Statement | undefined, clues: Clues): SequenceTask | null {
  if (integerOf(count) !== null) return sumTask(clues, integerOf(count));
  if (count && print(count) === '∞') return infiniteSumTask();
  if (!count || print(count) !== clues.naming.index) return null;
  return clues.count === null && clues.ending.length === 0 ? sumFormulaTask : sumTask(clues, null);
}

/** a_5, S_10, d or n. */
function taskNamed(tree: Statement | undefined, clues: Clues): SequenceTask | null {
  const reference = referenceOf(tree);
  if (reference?.name === SUM_NAME) return sumUpTo(reference.place, clues);
  if (reference) return reference.name === clues.naming.name ? termAt(reference.place, clues, false) : null;
  const letter = tree?.kind === 'variable' ? tree.name : '';
  if (letter === 'd' || letter === 'r') return stepTask(letter === 'd' ? 'arithmetic' : 'geometric');
  if (letter === SUM_NAME) return wholeSum(clues);
  return letter === 'a' ? termAt(number(1), clues, true) : letter === clues.naming.index ? countTask : null;
}

/** Under a heading, "S_11 for the series …" says exactly what is wanted. */
function namedIn({ question }: Givens, clues: Clues): SequenceTask | null {
  const named = [
    ...question.givens,
    ...question.asks.flatMap(({ term, values }) => (term === 'value' ? values : [])),
  ];
  const exact = question.asks.find(({ term }) =>
    isTerm(term, 'partialSum', 'sumToInfinity', 'sigmaNotation'),
  );
  return (
    taskNamed(named.find(referenceOf), clues) ?? (exact ? taskFor(exact, clues, new Givens(question)) : null)
  );
}

function takeSought(givens: Givens): Expression | null {
  const sought = givens.has('isZero') ? number(0) : givens.take('number');
  return sought && isExpression(sought) ? sought : null;
}

function taskFor(ask: Phrase, clues: Clues, givens: Givens): SequenceTask | null {
  const [first, second] = countAndValues(ask);
  const count = integerOf(first);
  switch (ask.term) {
    case 'value':
    case 'solveFor':
      return second ? null : taskNamed(first, clues);
    case 'nthTerm':
      return count !== null && givens.has('fromTheEnd')
        ? termsTask(`Term ${count} from the end`, fromTheEnd(count))
        : termAt(first, clues, true);
    case 'twoTerms':
      return termsTask(
        `Terms ${count} and ${integerOf(second)}`,
        atOrdinals([count ?? 0, integerOf(second) ?? 0]),
      );
    case 'lastTerm':
      return termsTask('Last term', fromTheEnd(1));
    case 'middleTerm':
      return termsTask('Middle term', inTheMiddle);
    case 'firstTerms':
      return count
        ? termsTask('Terms', (sequence) => ({ sequence, places: firstPlaces(sequence, count) }), {
            key: `first ${count}`,
            isStepped: true,
          })
        : null;
    case 'nextTerms': {
      const howMany = count ?? (/terms|numbers|continue/i.test(ask.said) ? 3 : 1);
      if (clues.listed.length === 0 || clues.ending.length > 0) return null;
      return termsTask(
        'Next',
        (sequence) => ({ sequence, places: firstPlaces(sequence, howMany, clues.listed.length) }),
        { isStepped: true },
      );
    }
    case 'generalTerm':
    case 'equationOf':
      return generalTermTask;
    case 'recursiveFormula':
      return recursiveTask;
    case 'commonDifference':
      return stepTask('arithmetic');
    case 'commonRatio':
      return stepTask('geometric');
    case 'termCount':
      return countTask;
    case 'whichTerm': {
      const sought = takeSought(givens);
      const past = givens.question.asks.find(({ term }) => term === 'firstPast');
      return sought
        ? placeTask(sought, false, clues.ending.length > 0)
        : past
          ? taskFor(past, clues, givens)
          : null;
    }
    case 'firstPast': {
      const sign = /negative|less|smaller|below/i.test(ask.said) ? '<' : '>';
      return count === 1 ? firstPastTask(sign, (second as Expression | undefined) ?? number(0)) : null;
    }
    case 'partialSum':
      return sumUpTo(first, clues);
    case 'sigmaNotation':
      return sigmaNotationTask(isEndless(clues));
    case 'sumToInfinity':
      return infiniteSumTask();
    default:
      if (!ADDING.includes(ask.term)) return null;
      return (
        namedIn(givens, clues) ??
        (clues.isSeries || isTerm(ask.term, 'seriesSum', 'combine') ? wholeSum(clues) : null)
      );
  }
}

/** A heading and its exercise often ask for one thing in two ways: "the first term, a_1". */
function takeRepeats(task: SequenceTask, clues: Clues, givens: Givens): void {
  const isSame = (other: SequenceTask | null): boolean => other?.key === task.key;
  givens.takeWhere((given) => isSame(taskNamed(given, clues)));
  for (const other of givens.question.asks) {
    const isVague = ADDING.includes(other.term)
      ? task.isOfSeries
      : other.term === 'whichTerm' && task.key === 'past';
    if (isVague || isSame(taskFor(other, clues, new Givens(givens.question)))) givens.taken.add(other);
  }
}

function claimExercise(clues: Clues, givens: Givens): Exercise | null {
  const wantsStep = (): boolean => givens.alsoAsks('commonDifference', 'commonRatio').length > 0;
  const { asks } = givens.question;
  if (asks.some(({ term }) => term === 'sequenceKind')) {
    givens.alsoAsks('whether', 'sequenceKind');
    return kindExercise({ ...clues, kind: null }, wantsStep());
  }
  if (givens.has('isTerm')) {
    const sought = takeSought(givens);
    return (
      sought && sequenceExercise(clues, placeTask(sought, true, clues.ending.length > 0), givens.conditions)
    );
  }
  if (givens.has('converges')) {
    const wantsSum = givens.alsoAsks(...ADDING, 'sumToInfinity').length > 0;
    return sequenceExercise(clues, infiniteSumTask(!wantsSum), givens.conditions);
  }
  return whetherExercise(clues, wantsStep());
}

/** "The sum of the first 20 odd numbers" */
function numbersExercise({ values: [first, count, divisor], said }: Phrase, givens: Givens): Exercise | null {
  const [isOdd, isEven] = [/odd/i.test(said), /even/i.test(said)];
  if (integerOf(first) !== 1 || (divisor && (isOdd || isEven))) return null;
  const step = integerOf(divisor) ?? (isOdd || isEven ? 2 : 1);
  const start = isOdd ? 1 : step;
  const listed = [0, 1, 2].map((place) => number(start + place * step));
  const clues: Clues = { ...noClues(USUAL_NAMING), kind: 'arithmetic', listed, continues: true };
  const task = sumUpTo(count, clues);
  return task && sequenceExercise(clues, task, givens.conditions);
}

/** "Insert three arithmetic means between 2 and 18" */
function meansExercise({ values: [howMany, first, last], said }: Phrase, givens: Givens): Exercise | null {
  const [kind, another] = (['arithmetic', 'geometric'] as const).filter(
    (each) => givens.has(each) || said.toLowerCase().includes(each),
  );
  const count = integerOf(howMany) ?? 0;
  if (!kind || another || count < 1) return null;
  const terms = [
    { place: 1, value: first as Expression },
    { place: count + 2, value: last as Expression },
  ];
  const task = termsTask('Means', (sequence) => ({ sequence, places: firstPlaces(sequence, count, 1) }));
  return sequenceExercise({ ...noClues(USUAL_NAMING), kind, terms }, task, givens.conditions);
}

function takeSigma(ask: Phrase, givens: Givens): Exercise | null {
  const hasSigma = (tree: Statement): boolean => isExpression(tree) && nodesOf(tree).some(isSigma);
  // "Does it have a sum? If so, find it."
  const isIfAny = ask.term === 'whether' && givens.question.asks.some(({ term }) => ADDING.includes(term));
  const isAsked =
    isIfAny ||
    ADDING.includes(ask.term) ||
    isTerm(ask.term, 'sumToInfinity', 'sigmaNotation') ||
    (ask.term === 'value' && ask.values.some(hasSigma));
  const [tree, another] = isAsked
    ? [
        ...givens.takeWhere(hasSigma),
        ...givens.question.asks.flatMap(({ values }) => values.filter(hasSigma)),
      ]
    : [];
  if (!tree || another || (isIfAny && !givens.has('converges'))) return null;
  givens.alsoAsks(...ADDING, 'sumToInfinity', 'sigmaNotation', 'value');
  givens.has('arithmetic', 'geometric', 'infinite');
  takeFacts(
    givens,
    ['partialSum', 'seriesSum'],
    ({ values }) => !values.slice(-1).some((value) => integerOf(value) !== null),
  );
  return sigmaExercise(tree as Expression, givens.conditions);
}

/** A bare list is asked nothing, so it gets what is most often wanted. */
function unaskedExercise(clues: Clues, givens: Givens): Exercise | null {
  const isListed = clues.listed.length > 0;
  const isProgression = clues.kind !== null && clues.terms.length > 0;
  if (!isListed && !isProgression && !clues.recursion && clues.formulas.length === 0) return null;
  const asks: Phrase[] = isListed
    ? [
        { term: clues.ending.length > 0 ? 'termCount' : 'nextTerms', values: [], said: '' },
        { term: 'generalTerm', values: [], said: '' },
      ]
    : [{ term: 'firstTerms', values: [number(1), number(5)], said: '' }];
  const [first, second] = asks.map((ask) =>
    sequenceExercise(
      clues,
      taskFor(ask, clues, givens) ?? refuse('It is not clear what to do with this sequence.'),
      givens.conditions,
    ),
  );
  return first ? { ...(second ? together([first, second]) : first), isUnasked: true } : null;
}

export const sequences: Topic = {
  rules: SEQUENCES,
  take(ask, givens) {
    if (ask.term === 'sumOfNumbers') return numbersExercise(ask, givens);
    if (ask.term === 'insertMeans') return meansExercise(ask, givens);
    const sigma = takeSigma(ask, givens);
    // "If arithmetic, give the difference" claims nothing.
    if (givens.question.asks.some(({ term }) => term === 'sequenceKind'))
      givens.has('arithmetic', 'geometric');
    const clues = sigma ? null : takeClues(givens);
    if (!clues) return sigma;
    if (isTerm(ask.term, 'whether', 'sequenceKind')) return claimExercise(clues, givens);
    if (
      ask.term === 'unasked' &&
      !clues.isSeries &&
      !namedIn(givens, clues) &&
      givens.question.options.length === 0
    )
      return unaskedExercise(clues, givens);
    const [asked] = isTerm(ask.term, 'value', 'solveFor') ? ask.values : [];
    const missing = asked?.kind === 'variable' && missingLetterExercise(clues, asked.name);
    if (missing) return missing;
    const task = taskFor(ask, clues, givens);
    if (!task) return null;
    if (task.isOfSeries) givens.has('converges');
    takeRepeats(task, clues, givens);
    return sequenceExercise(clues, task, givens.conditions);
  },
};
