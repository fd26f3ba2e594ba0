import { type Expression, isExpression, variablesOf } from '@algebra-photo-solver/notation';
import { isOfSort, isTerm, mustBeUsed, type Question } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { treeOf } from '../answers/values';
import { ofKind, rightIf, signOf } from '../check/kit';
import { approximationOf } from '../core/constants';
import { contains, hasVariable } from '../core/shape';
import { continued, type Derivation, phrase } from './derivation';
import { degreeOf } from './repeatedRoots';

/** What a description of some solutions is tested against. */
interface Solutions {
  /** How many different real ones there are. */
  readonly count: number;
  /** The real and the complex ones. Null where they are points, or cannot all be listed. */
  readonly numbers: readonly Expression[] | null;
  readonly degree: number | null;
  readonly isSystem: boolean;
}

const COUNTS = ['no|zero|none|0', 'one|1|unique|single', 'two|2', 'three|3', 'four|4'];
const IDLE =
  /\b(?:there|it|they|the|equation|system|has|have|is|are|be|an?|exactly|only|and|many|numbers?|of|lines|solutions?|roots?|zeroe?s)\b|[,.]/g;

/** Null for a number such as ln 2, whose kind is not ours to prove. */
function isRational(value: Expression): boolean | null {
  if (approximationOf(value)?.rational) return true;
  return contains(value, ({ kind }) => ['log', 'call', 'constant'].includes(kind)) ? null : false;
}

const KINDS: Readonly<Record<string, (value: Expression) => boolean | null>> = {
  real: (value) => signOf(value) !== null,
  imaginary: (value) => signOf(value) === null,
  rational: (value) => signOf(value) !== null && isRational(value),
  irrational: (value) => signOf(value) !== null && (isRational(value) === null ? null : !isRational(value)),
  undefined: () => false,
  positive: (value) => signOf(value) === 1,
  negative: (value) => signOf(value) === -1,
};

const OF_SYSTEMS: Readonly<Record<string, (count: number) => boolean>> = {
  consistent: (count) => count > 0,
  inconsistent: (count) => count === 0,
  dependent: (count) => count === Infinity,
  independent: (count) => count === 1,
  intersecting: (count) => count > 0 && count < Infinity,
  coincident: (count) => count === Infinity,
  parallel: (count) => count === 0,
};

function countIn(word: string): number {
  return word.startsWith('infinite')
    ? Infinity
    : COUNTS.findIndex((names) => names.split('|').includes(word));
}

/** "Two distinct real roots", "real, rational and unequal". Null where a word is not known, or cannot be decided. */
function fitsClause(clause: string, { count, numbers, degree, isSystem }: Solutions): boolean | null {
  const words = clause.replace(IDLE, ' ').match(/\S+/g) ?? [];
  const [said, another] = words.map(countIn).filter((each) => each >= 0);
  const kinds = words.filter((word) => word in KINDS);
  const [isEqual, isDistinct, isMore] = ['equal', 'distinct', 'more'].map((word) =>
    words.some((each) => each === word),
  );
  const isKnown = (word: string): boolean =>
    word in KINDS ||
    (isSystem && word in OF_SYSTEMS) ||
    countIn(word) >= 0 ||
    /^(?:equal|distinct|more)$/.test(word);
  if (words.length === 0 || another !== undefined || !words.every(isKnown)) return null;
  const repeats = numbers !== null && numbers.length < (degree ?? 0);
  // Books differ on how to count the repeated roots of a cubic.
  if ((repeats && degree !== 2) || (isEqual && degree !== 2)) return null;
  if (words.some((word) => OF_SYSTEMS[word]?.(count) === false)) return false;
  if (isEqual ? !repeats : isDistinct && repeats && said !== 1) return false;
  const isOfReals = kinds.every((kind) => kind === 'real') && (said !== undefined || kinds.length === 0);
  const table = isOfReals ? [] : numbers?.map((value) => kinds.map((kind) => KINDS[kind]?.(value) ?? null));
  if (!table || table.flat().includes(null)) return null;
  const fitting = isOfReals ? count : table.filter((row) => row.every(Boolean)).length;
  if (said === undefined) return isOfReals || (fitting > 0 && fitting === table.length);
  return isMore ? fitting > said : fitting === (isEqual ? Math.min(said, 1) : said);
}

function fits(description: string, solutions: Solutions): boolean | null {
  const verdicts = description
    .toLowerCase()
    .replace(/complex(?: conjugates?)?|no[nt][- ]?real/g, 'imaginary')
    .replace(/unequal|different/g, 'distinct')
    .replace(/repeated|double/g, 'equal')
    .replace(/more than/g, 'more')
    .replace(/\bboth\b/g, '')
    .split(/,? and (?=(?:no|one|two|three|\d) )/)
    .map((clause) => fitsClause(clause, solutions));
  return verdicts.includes(null) ? null : verdicts.every(Boolean);
}

function solutionsIn(answer: Answer, { givens: [given, second] }: Question): Solutions | null {
  const about = { degree: given && !second ? degreeOf(given) : null, isSystem: second !== undefined };
  if (answer.kind === 'points') return { ...about, count: answer.points.length, numbers: null };
  const isEndless =
    answer.kind === 'word'
      ? answer.word === 'infinitelyMany'
      : answer.kind === 'region' && answer.region.between.includes(true);
  if (isEndless) return { ...about, count: Infinity, numbers: null };
  const values =
    answer.kind === 'roots'
      ? [...answer.roots, ...(answer.complex ?? [])]
      : answer.kind === 'value'
        ? [answer.value]
        : null;
  const numbers = values?.map(treeOf);
  if (!values || !numbers || numbers.some(hasVariable)) return null;
  const areAll =
    values.every(({ exact }) => exact) &&
    !(answer.kind === 'roots' && answer.isRealOnly && !answer.complex?.length);
  return {
    ...about,
    count: numbers.filter((value) => signOf(value) !== null).length,
    numbers: areAll ? numbers : null,
  };
}

/** Whether the solutions are as some words describe them: solve, and look. */
export const described: Derivation = (question, answered) => {
  const { givens, asks, conditions } = question;
  const [fact, another] = question.facts.filter(({ term }) => mustBeUsed(term));
  const isOfRoots =
    fact && isTerm(fact.term, 'rootsOfKind', 'noRoots', 'infinitelyMany', 'uniqueSolution', 'rootCount');
  if (!isOfRoots || another || asks.some(({ term }) => term !== 'whether')) return null;
  const isFunction =
    givens.length === 1 &&
    givens.some((given) => hasVariable(given) && (isExpression(given) || isOfSort(given, 'definition')));
  if (new Set(givens.flatMap(variablesOf)).size > givens.length) return null;
  const own = answered({
    ...question,
    facts: [],
    asks: [phrase(isFunction ? 'zeros' : 'solve')],
    conditions: { ...conditions, complex: false },
  });
  const solutions = own && solutionsIn(own.worked.answer, question);
  const isYes = solutions && fits(fact.said, solutions);
  if (!own || isYes === null) return null;
  return continued(own, [], { kind: 'yesNo', isYes }, (answer) =>
    ofKind(answer, 'yesNo', (said) => rightIf(said.isYes === isYes)),
  );
};
