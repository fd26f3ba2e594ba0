/** Whole numbers that words describe: "the first five primes", "the multiples of 7 between 100 and 300". */
import { dotted, type Expression, list, number, print, sum } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { valueAnswer } from '../../answers/values';
import { isValue, ofKind, sameValues } from '../../check/kit';
import { refuse } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { primePowers } from '../../core/primes';
import { chain, exact, type Found, maths } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import type { Exercise } from '../topic';
import { NUMBERS as RULES } from './rules';

const MOST_TRIED = 10_000;
const MOST_LISTED = 50;
const MOST_SHOWN = 8;

export type Family = Found<readonly number[]>;

function testIn(said: string, divisor: number): (whole: number) => boolean {
  const [isOdd, isEven, isPrime] = [/odd/i, /\beven/i, /prime/i].map((word) => word.test(said));
  return (whole) =>
    whole % divisor === 0 &&
    !(whole % 2 === 0 ? isOdd : isEven) &&
    (!isPrime || (whole > 1 && primePowers(BigInt(whole)).has(BigInt(whole))));
}

function gapOf(members: readonly number[]): number | null {
  const [gap, ...others] = members.slice(1).map((member, at) => member - (members[at] ?? 0));
  return gap && others.every((other) => other === gap) && members.length > MOST_SHOWN ? gap : null;
}

export function familyIn({ values, said }: Phrase): Family | null {
  const wholes = values.map((value) => Number(print(value)));
  if (!wholes.every((whole) => Number.isSafeInteger(whole) && whole >= 0)) return null;
  const isDivisorLast = /(?:divisible by|multiples of) \S+$/i.test(said);
  const divisor = isDivisorLast ? wholes.pop() : /divisible|multiples/i.test(said) ? wholes.shift() : 1;
  const [a = 0, b, spare] = wholes;
  const isCounted = /^(?:first|1st) /i.test(said);
  const isOpen = /between/i.test(said) && !/inclusive/i.test(said);
  if (!divisor || spare !== undefined || (b !== undefined && !isCounted && !/between|from/i.test(said)))
    return null;
  const [from, to] = /digit/i.test(said)
    ? [10 ** (a - 1), 10 ** a - 1]
    : b === undefined
      ? [1, /up ?to/i.test(said) ? a : a - 1]
      : isCounted
        ? [1, MOST_TRIED]
        : [a + Number(isOpen), b - Number(isOpen)];
  if (!(to - from <= MOST_TRIED) || to > MOST_TRIED * 100) throw tooLarge('The range is');
  const fits = testIn(said, divisor);
  const members: number[] = [];
  for (let whole = from; whole <= to && !(isCounted && members.length === b); whole++)
    if (fits(whole)) members.push(whole);
  if (members.length === 0) refuse('There are no such numbers.');
  if ((isCounted && members.length !== b) || (!gapOf(members) && members.length > MOST_LISTED))
    throw tooLarge('The list is');
  const written = (some: readonly number[]): Expression[] => some.map((whole) => number(whole));
  const shown = gapOf(members)
    ? dotted(written(members.slice(0, 3)), written(members.slice(-1)))
    : list(written(members));
  return { steps: [aside(RULES.members, shown, isOpen)], value: members };
}

export function treesOf({ value }: Family): Expression[] {
  if (value.length > MOST_LISTED) throw tooLarge('The list is');
  return value.map((whole) => number(whole));
}

export function membersExercise(family: Family): Exercise {
  const trees = treesOf(family);
  return {
    type: 'other',
    work: () => ({
      title: 'Listing numbers',
      steps: family.steps.map((each) => ({ ...each, shown: list(trees) })),
      answer: { kind: 'list', items: trees.map((tree) => ({ exact: tree })), isOrdered: false },
    }),
    check: (answer) => ofKind(answer, 'list', ({ items }) => sameValues(items, trees)),
  };
}

function tally(family: Family, isSum: boolean): Found<Expression> {
  const members = family.value;
  const gap = gapOf(members);
  if (!gap) {
    const total = sum(treesOf(family));
    const value = isSum ? exact(total) : number(members.length);
    return {
      steps: [isSum ? aside(RULES.total, chain(total, value)) : aside(RULES.countMembers, value)],
      value,
    };
  }
  const ends = { a: number(members[0] ?? 0), l: number(members[members.length - 1] ?? 0) };
  const counting = maths('(l - a)/d + 1', { ...ends, d: number(gap) });
  const adding = maths('n × (a + l)/2', { ...ends, n: exact(counting) });
  const steps: Step[] = [aside(RULES.countGaps, chain(counting, exact(counting)), gap)];
  return isSum
    ? { steps: [...steps, aside(RULES.pairEnds, chain(adding, exact(adding)))], value: exact(adding) }
    : { steps, value: exact(counting) };
}

/** How many there are, or their sum. The check goes through them one by one. */
export function tallyExercise(family: Family, isSum: boolean): Exercise {
  const truth = family.value.reduce((total, member) => total + (isSum ? member : 1), 0);
  return {
    type: 'other',
    work() {
      const { steps, value } = tally(family, isSum);
      return {
        title: isSum ? 'Adding numbers' : 'Counting numbers',
        steps: [...family.steps, ...steps],
        answer: valueAnswer(value),
      };
    },
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, number(truth))),
  };
}
