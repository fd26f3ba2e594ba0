import {
  type Expression,
  isExpression,
  type List,
  negate,
  number,
  print,
  product,
  type Relation,
  relation,
  type Statement,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, type Phrase, type Term } from '@algebra-photo-solver/questions';
import { refuse } from '../../core/decline';
import { isEquation } from '../../core/shape';
import type { Givens } from '../givens';
import {
  integerOf,
  type Naming,
  referenceOf,
  referencesIn,
  SUM_NAME,
  termName,
  USUAL_NAMING,
} from './naming';

export type Kind = 'arithmetic' | 'geometric';

export interface Known {
  readonly place: number;
  readonly value: Expression;
}

/** All that a question says about its sequence. */
export interface Clues {
  naming: Naming;
  kind: Kind | 'quadratic' | 'fibonacci' | null;
  listed: Expression[];
  /** The listed terms are followed by dots. */
  continues: boolean;
  isSeries: boolean;
  /** Explicit formulas for term n. */
  formulas: Expression[];
  /** a_n = a_(n - 1) + 2 */
  recursion: Relation | null;
  /** The sum of n terms, as a formula. */
  sumFormula: Expression | null;
  terms: Known[];
  /** Sums of the first so many terms. */
  sums: Known[];
  /** Equations between terms: a_3 + a_7 = 6. */
  links: Relation[];
  /** The common difference or ratio. */
  step: Expression | null;
  count: number | null;
  /** The last terms, in order. */
  ending: Expression[];
  /** The sum of all the terms, however many they are. */
  total: Expression | null;
  isInfinite: boolean;
  isPositive: boolean;
}

export function noClues(naming: Naming): Clues {
  const nothing = { kind: null, recursion: null, sumFormula: null, step: null, count: null, total: null };
  const flags = { continues: false, isSeries: false, isInfinite: false, isPositive: false };
  return {
    naming,
    ...nothing,
    ...flags,
    listed: [],
    formulas: [],
    terms: [],
    sums: [],
    links: [],
    ending: [],
  };
}

function once<Key extends 'kind' | 'step' | 'count' | 'total' | 'recursion' | 'sumFormula'>(
  clues: Clues,
  key: Key,
  value: Clues[Key],
): boolean {
  const text = (held: Clues[Key]): string =>
    typeof held === 'object' && held ? print(held as Statement) : `${held}`;
  if (clues[key] !== null && text(clues[key]) !== text(value))
    refuse('The question says two different things about its sequence.');
  clues[key] = value;
  return true;
}

function addList(
  clues: Clues,
  { items, continues = true, ending = [], isSeries }: Partial<List> & Pick<List, 'items'>,
): boolean {
  if (clues.listed.length > 0 || !items.every(isExpression)) return false;
  Object.assign(clues, { listed: items, continues, isSeries: isSeries ?? false });
  clues.ending.push(...ending);
  return true;
}

function addStep(clues: Clues, kind: Kind, step: Expression): boolean {
  return once(clues, 'kind', kind) && once(clues, 'step', step);
}

function addInfiniteSum(clues: Clues, value: Expression): boolean {
  clues.isInfinite = true;
  return once(clues, 'total', value);
}

/** The value of a term or a sum at a place, which may be the letter n. */
function addValue(clues: Clues, isSum: boolean, place: Expression, value: Expression): boolean {
  const at = integerOf(place);
  // "If the first term is a_1" only names it.
  if (referenceOf(value)) return !isSum && print(value) === print(termName(clues.naming, place));
  if (at !== null) return (isSum ? clues.sums : clues.terms).push({ place: at, value }) > 0;
  if (print(place) === '∞' && isSum) return addInfiniteSum(clues, value);
  if (print(place) !== clues.naming.index) return false;
  const isFormula = variablesOf(value).includes(clues.naming.index);
  if (isSum) return once(clues, isFormula ? 'sumFormula' : 'total', value);
  return (isFormula ? clues.formulas : clues.ending).push(value) > 0;
}

function addLetter(clues: Clues, letter: string, value: Expression): boolean {
  if (letter === 'd' || letter === 'r')
    return addStep(clues, letter === 'd' ? 'arithmetic' : 'geometric', value);
  if (letter === 'a') return addValue(clues, false, number(1), value);
  if (letter === 'l') return clues.ending.push(value) > 0;
  if (letter === SUM_NAME) return once(clues, 'total', value);
  return letter === clues.naming.index && integerOf(value) !== null && once(clues, 'count', integerOf(value));
}

/** Whether the maths says something about the sequence, which is then added. */
export function addMaths(clues: Clues, given: Statement): boolean {
  if (given.kind === 'list') return addList(clues, given);
  if (
    given.kind === 'sum' &&
    given.terms.length > 2 &&
    variablesOf(given).length === 0 &&
    referencesIn(given).length === 0
  )
    return addList(clues, { items: given.terms, continues: false, isSeries: true });
  if (given.kind === 'compound' && given.joiner !== 'or')
    return given.parts.every((part) => addMaths(clues, part));
  if (given.kind !== 'relation') return false;
  const { name, index } = clues.naming;
  // "for n ≥ 2" only says where a rule starts.
  if (!isEquation(given)) return new RegExp(`^${index} [≥>] [0-3]$`).test(print(given));
  const [left, right] = given.sides as [Expression, Expression];
  const named = referenceOf(left);
  if (referencesIn(right).length === 0) {
    if (left.kind === 'variable') return addLetter(clues, left.name, right);
    if (named)
      return (
        [name, SUM_NAME].includes(named.name) && addValue(clues, named.name === SUM_NAME, named.place, right)
      );
  }
  const references = referencesIn(given);
  if (references.length === 0 || references.some((each) => each.name !== name)) return false;
  if (references.every(({ place }) => integerOf(place) !== null)) return clues.links.push(given) > 0;
  return named !== null && once(clues, 'recursion', given);
}

function addLink(clues: Clues, { term, values, said }: Phrase): boolean {
  const [first, second, third] = values as [Expression, Expression, Expression | undefined];
  const at = (place: Expression): Expression => termName(clues.naming, place);
  const link = (left: Expression, right: Expression): boolean =>
    clues.links.push(relation(left, '=', right)) > 0;
  if (term === 'termIsTimes')
    return link(
      at(first),
      product([third ? second : number(/thrice/i.test(said) ? 3 : 2), at(third ?? second)]),
    );
  if (!third) return true;
  if (term === 'sumOfTwoTerms') return link(sum([at(first), at(second)]), third);
  if (term === 'termExceeds') return link(at(first), sum([at(second), third]));
  return link(at(first), sum([at(third), /less/i.test(said) ? negate(second) : second]));
}

/** The place or count that a phrase such as "the sum of the first 5 terms" names, and what it is said to be. */
export function countAndValues({ term, values, said }: Phrase): readonly Statement[] {
  const hasFirst = term === 'firstTerms' || (term === 'partialSum' && /(?:first|1st) \S+ terms/i.test(said));
  if (hasFirst && integerOf(values[0]) !== 1)
    refuse('Only the first terms of a sequence can be counted off.');
  return values.slice(Number(hasFirst));
}

/** A property with no value is only spoken of, as under "given the first term and the common ratio". */
function addFact(clues: Clues, fact: Phrase): boolean {
  const values = countAndValues(fact);
  const last = values[values.length - 1];
  if (last && isEquation(last)) return addMaths(clues, last);
  const [first, second, third, fourth] = values as readonly (Expression | undefined)[];
  switch (fact.term) {
    case 'arithmetic':
    case 'geometric':
    case 'quadratic':
    case 'fibonacci':
      return once(clues, 'kind', fact.term);
    case 'nthTerm':
    case 'partialSum':
      return !first || !second || addValue(clues, fact.term === 'partialSum', first, second);
    case 'twoTerms':
      return (
        !third ||
        (!!first &&
          !!second &&
          !!fourth &&
          values.length === 4 &&
          addValue(clues, false, first, third) &&
          addValue(clues, false, second, fourth))
      );
    case 'firstAndLast':
      return (
        !second ||
        (!!first &&
          !!third &&
          !fourth &&
          addValue(clues, false, first, second) &&
          addLetter(clues, 'l', third))
      );
    case 'firstTerms':
      return (
        !second ||
        (values[1]?.kind === 'list' ? addMaths(clues, values[1]) : addList(clues, { items: values.slice(1) }))
      );
    case 'generalTerm':
      return !first || clues.formulas.push(first) > 0;
    case 'lastTerm':
      return !first || addLetter(clues, 'l', first);
    case 'commonDifference':
      return first ? addLetter(clues, 'd', first) : true;
    case 'commonRatio':
      return first ? addLetter(clues, 'r', first) : true;
    case 'termCount':
    case 'hasTerms':
      return !first || addLetter(clues, clues.naming.index, first);
    case 'sumToInfinity':
      return !first || addInfiniteSum(clues, first);
    case 'seriesSum':
      return !first || once(clues, 'total', first);
    case 'sumOfTwoTerms':
    case 'termExceeds':
    case 'termIsMore':
    case 'termIsTimes':
      return addLink(clues, fact);
    case 'infinite':
      return (clues.isInfinite = true);
    case 'positiveTerms':
      return (clues.isPositive = true);
    case 'inTermsOf':
      return values.map((value) => print(value)).join() === clues.naming.index;
    default:
      return fact.term === 'recursiveFormula';
  }
}

const SEQUENCE_WORDS: readonly Term[] = [
  'sequence',
  'arithmetic',
  'geometric',
  'sequenceKind',
  'commonDifference',
  'commonRatio',
  'nthTerm',
  'firstTerms',
  'nextTerms',
  'generalTerm',
  'recursiveFormula',
  'partialSum',
  'sumToInfinity',
  'seriesSum',
  'sigmaNotation',
];

export function namingIn(trees: readonly Statement[]): Naming {
  const references = trees.flatMap(referencesIn);
  const term = references.find(({ name }) => name !== SUM_NAME);
  const [index = USUAL_NAMING.index] = references.flatMap(({ place }) => variablesOf(place));
  return { name: term?.name ?? USUAL_NAMING.name, isCall: term?.isCall ?? false, index };
}

function isOfSequence(trees: readonly Statement[], phrases: readonly Phrase[]): boolean {
  const isSubscripted = trees.some((tree) =>
    referencesIn(tree).some(({ isCall, name }) => !isCall && !'xyzmv'.includes(name)),
  );
  const isRecursive = (tree: Statement): boolean =>
    isEquation(tree) &&
    tree.sides.every((side) =>
      referencesIn(side).some(({ name }) => name === referenceOf(tree.sides[0])?.name),
    );
  return (
    phrases.some(({ term }) => SEQUENCE_WORDS.includes(term)) ||
    trees.some((tree) => (tree.kind === 'list' && tree.continues) || isRecursive(tree)) ||
    (isSubscripted &&
      trees.some((tree) => isEquation(tree) && /^(?:[dr]|\w_n)$/.test(print(tree.sides[0] as Expression))))
  );
}

/** Only an arithmetic sequence has a common difference to ask for. */
function impliedKind(phrases: readonly Phrase[]): Kind | null {
  const names = phrases.map(({ term, values }) => (term === 'value' && values[0] ? print(values[0]) : term));
  const hasDifference = names.includes('commonDifference') || names.includes('d');
  const hasRatio = names.includes('commonRatio') || names.includes('r');
  return hasDifference === hasRatio ? null : hasDifference ? 'arithmetic' : 'geometric';
}

/** "3, 7 and 11" comes in pieces. */
function takeLoneTerms(clues: Clues, givens: Givens): void {
  const { givens: all, text } = givens.question;
  const [head, tail] = all.filter(
    (given) => given.kind === 'list' || (isExpression(given) && !referenceOf(given)),
  );
  if (head?.kind !== 'list' || head.continues || !tail || !isExpression(tail) || !/,[^,.?]* and /.test(text))
    return;
  clues.listed = [...clues.listed, tail];
  givens.taken.add(tail);
}

/** In "the sum of 10 terms of 2, 5, 8, … is 155", the list stands between a fact and its value. */
function withValueAfterList(fact: Phrase, givens: Givens): Phrase {
  const { text } = givens.question;
  const after = text.slice(text.indexOf(fact.said) + fact.said.length);
  const isSplit =
    ['partialSum', 'nthTerm'].includes(fact.term) &&
    text.includes(fact.said) &&
    /^ of [^?]*?(?:\.{3}|…),? is [-\d]/.test(after);
  const value = isSplit && countAndValues(fact).length === 1 ? givens.take('number') : null;
  return value ? { ...fact, values: [...fact.values, value] } : fact;
}

/** Takes all that is said of a sequence. Null where the question is not about one. */
export function takeClues(givens: Givens): Clues | null {
  const { givens: maths, facts, asks } = givens.question;
  const trees = [...maths, ...[...facts, ...asks].flatMap(({ values }) => values)];
  if (!isOfSequence(trees, [...facts, ...asks])) return null;
  const clues = noClues(namingIn(trees));
  for (const fact of facts)
    if (!givens.taken.has(fact) && addFact(clues, withValueAfterList(fact, givens))) givens.taken.add(fact);
  givens.takeWhere((given) => addMaths(clues, given));
  takeLoneTerms(clues, givens);
  clues.kind ??= impliedKind([...facts, ...asks]);
  // "The sequence 3n + 2"
  if (clues.listed.length + clues.formulas.length === 0) {
    const isFormula = (given: Statement): boolean =>
      isOfSort(given, 'expression') && variablesOf(given).join() === clues.naming.index;
    clues.formulas.push(...(givens.takeWhere(isFormula) as Expression[]));
  }
  return clues;
}
