import {
  call,
  constant,
  type Expression,
  number,
  print,
  relation,
  sum,
  variable,
} from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { allOf, isWord, ofKind, rightIf, sameValue } from '../../check/kit';
import { refuse } from '../../core/decline';
import { hasVariable } from '../../core/shape';
import { added } from '../../core/term';
import { chain, exact, type Found, isNil, maths, ONE, workedOut } from '../../plane/maths';
import { aside } from '../../steps/step';
import { compare } from '../../toolkit';
import type { Verdict } from '../../types';
import { type Clues } from './clues';
import { counted, type SequenceTask } from './exercise';
import { asProgression } from './identify';
import { type Naming, placesFrom, sumName, termName } from './naming';
import { SEQUENCES as RULES } from './rules';
import { filledIn, formulaAt, type Progression, type Sequence } from './sequence';
import { firstPlaces, inLetters, startOf, termsOf, valuesPutIn } from './terms';
import { isTruly } from './termTasks';
import { areInProgression, converges, TRIED_PLACES, type Truth } from './truth';

/** The sum of a progression's first terms. The last term, if it is at hand, makes an arithmetic one shorter. */
export function progressionSum(
  law: Progression,
  naming: Naming,
  count: Expression,
  last?: Expression,
): Found<Expression> {
  const n = variable(naming.index);
  const byEnds = (first: Expression, end: Expression, howMany: Expression): Expression =>
    maths('(n/2)(a + l)', { a: first, l: end, n: howMany });
  const hasEnds = last && law.kind === 'arithmetic';
  const general = hasEnds
    ? byEnds(termName(naming, 1), termName(naming), n)
    : filledIn('sum', inLetters(law, naming), n);
  const put = hasEnds
    ? {
        all: [
          relation(termName(naming, 1), '=', law.first),
          relation(termName(naming), '=', last),
          relation(n, '=', count),
        ],
      }
    : valuesPutIn(law, naming, count);
  const filled = hasEnds ? byEnds(law.first, last, count) : filledIn('sum', law, count);
  const stated = aside(
    law.kind === 'arithmetic' ? RULES.arithmeticSum : RULES.geometricSum,
    relation(sumName(n), '=', general),
  );
  const { steps, value } = workedOut(RULES.putIn, sumName(count), filled, put);
  return { steps: [stated, ...steps], value };
}

export function addedUp(terms: readonly Expression[]): Found<Expression> {
  const written = sum(terms.map((term, at) => (at > 0 ? added(term) : term)));
  const value = exact(written);
  return { steps: [aside(RULES.addUp, chain(written, value))], value };
}

/** Null where the series diverges. */
export function infiniteSum({ kind, first, step }: Progression): Found<Expression | null> {
  const answer = wordAnswer('diverges');
  if (kind === 'arithmetic' && !(isNil(first) && isNil(step)))
    return { steps: [aside(RULES.growsForEver, { answer })], value: null };
  if (hasVariable(step)) refuse('Whether this series has a sum depends on the letter in its ratio.');
  const size = call('abs', step);
  if (compare(exact(size), ONE) >= 0)
    return { steps: [aside(RULES.diverges, relation(size, '≥', ONE))], value: null };
  const named = sumName(constant('infinity'));
  const { steps, value } = workedOut(
    RULES.infiniteSum,
    named,
    maths('a/(1 - r)', { a: first, r: step }),
    first,
    step,
  );
  return { steps: [aside(RULES.converges, relation(size, '<', ONE)), ...steps], value };
}

/** An infinite geometric sum is its first term plus the ratio times itself. */
export function isInfiniteSum(
  answer: Answer,
  terms: readonly Expression[],
  truth: Pick<Truth, 'given'>,
): Verdict {
  const [first = ONE, second = ONE] = terms;
  const ratio = maths('b/a', { a: first, b: second });
  const given = truth.given();
  if (areInProgression('geometric', terms, given) !== 'right')
    return areInProgression('arithmetic', terms, given) === 'right' &&
      sameValue(first, second, given) === 'wrong'
      ? isWord(answer, 'diverges')
      : 'unknown';
  const verdict = converges(ratio, given);
  if (verdict !== 'right') return verdict === 'wrong' ? isWord(answer, 'diverges') : verdict;
  return isTruly(answer, maths('a^2/(a - b)', { a: first, b: second }), truth);
}

function sumOf(
  sequence: Sequence,
  count: number,
  { ending, sumFormula, listed, continues }: Clues,
  isWhole: boolean,
): Found<Expression> {
  const { naming } = sequence;
  if (startOf(sequence) !== 1) refuse('A sum needs a sequence that starts at term 1.');
  if (sumFormula)
    return workedOut(
      RULES.atPlace,
      sumName(number(count)),
      formulaAt(sumFormula, naming.index, count),
      relation(variable(naming.index), '=', number(count)),
    );
  const progression = asProgression(sequence);
  const terms = progression
    ? null
    : !continues && count === listed.length
      ? { steps: [], value: listed }
      : termsOf(sequence, firstPlaces(sequence, count));
  const found = progression
    ? progressionSum(progression.law, naming, number(count), isWhole ? ending[ending.length - 1] : undefined)
    : addedUp(terms?.value ?? []);
  return { ...found, steps: [...((progression ?? terms)?.steps ?? []), ...found.steps] };
}

/** The sum of the first `count` terms, or of all of them. */
export function sumTask(clues: Clues, count: number | null): SequenceTask {
  return {
    key: `sum ${count}`,
    label: count === null ? 'Sum' : print(sumName(number(count))),
    isOfSeries: true,
    work(found) {
      const whole = count === null ? counted(found) : { sequence: found, count };
      if (whole.count < 1) refuse('A sum needs at least one term.');
      const { steps, value } = sumOf(whole.sequence, whole.count, clues, count === null);
      return { steps, value: valueAnswer(value) };
    },
    check: (answer, truth, found) => isTruly(answer, truth.sum(count ?? counted(found).count), truth),
  };
}

export const sumFormulaTask: SequenceTask = {
  key: 'sum formula',
  label: 'Sum',
  isOfSeries: true,
  work(found) {
    const { law, naming, steps } =
      asProgression(found) ??
      refuse('I have a formula for the sum of an arithmetic or geometric series only.');
    const n = variable(naming.index);
    const total = progressionSum(law, naming, n);
    return {
      steps: [...steps, ...total.steps],
      value: { kind: 'function', named: sumName(n), formula: total.value },
    };
  },
  check: (answer, truth, { naming }) =>
    ofKind(answer, 'function', ({ formula }) =>
      allOf(
        TRIED_PLACES.map((count) =>
          sameValue(truth.sum(count), formulaAt(formula, naming.index, count), truth.given()),
        ),
      ),
    ),
};

/** The sum to infinity, or only whether there is one. */
export function infiniteSumTask(isYesOrNo = false): SequenceTask {
  return {
    key: 'infinite sum',
    label: isYesOrNo ? 'Converges' : 'Sum to infinity',
    isOfSeries: true,
    work(found) {
      const { law, steps } =
        asProgression(found) ?? refuse('I can find an infinite sum only for a geometric series.');
      const total = infiniteSum(law);
      if (isYesOrNo)
        return {
          steps: [...steps, ...total.steps.slice(0, 1)],
          value: { kind: 'yesNo', isYes: total.value !== null },
        };
      return {
        steps: [...steps, ...total.steps],
        value: total.value ? valueAnswer(total.value) : wordAnswer('diverges'),
      };
    },
    check(answer, truth) {
      const terms = placesFrom(1, 5).map(truth.term);
      if (!isYesOrNo) return isInfiniteSum(answer, terms, truth);
      const diverges = isInfiniteSum(wordAnswer('diverges'), terms, truth);
      return diverges === 'unknown'
        ? diverges
        : ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === (diverges === 'wrong')));
    },
  };
}
