// Questions that test a sequence, or make three terms into one.
import { type Expression, relation, variablesOf } from '@algebra-photo-solver/notation';
import type { Answer, Word, Worked } from '../../answers/answer';
import { treeOf, valueAnswer, valueOf, wordAnswer } from '../../answers/values';
import { allOf, eachPart, isValue, isWord, ofKind, rightIf, sameValue, solves } from '../../check/kit';
import { Undecided, verdictOf } from '../../check/undecided';
import { refuse } from '../../core/decline';
import { exact, type Found, formula, isNil, known, maths } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { type Clues, type Kind, noClues } from './clues';
import { asProgression, KINDS, recursiveIn, sequencesFor } from './identify';
import { areEqual, testListed } from './listed';
import { placesFrom, termName } from './naming';
import { solvedFor } from './progression';
import { SEQUENCES as RULES } from './rules';
import { formulaAt, type Sequence } from './sequence';
import { termsOf } from './terms';
import { areInProgression, fitsClues, truthOf } from './truth';

const TESTED = 5;

/** The sequence that a formula defines, apart from all else that is said of it. */
function definedIn(clues: Clues): Sequence | null {
  const { naming, formulas, sumFormula, terms, recursion } = clues;
  if (recursion)
    return recursiveIn({
      ...noClues(naming),
      recursion,
      terms,
      listed: terms.length > 0 ? [] : clues.listed.slice(0, 1),
    });
  return formulas.length > 0 || sumFormula
    ? (sequencesFor({ ...noClues(naming), formulas, sumFormula })[0] ?? null)
    : null;
}

function termsToTest(clues: Clues): Found<readonly Expression[]> {
  const defined = definedIn(clues);
  if (defined)
    return termsOf(
      defined,
      placesFrom(1, Math.max(clues.kind || clues.listed.length === 0 ? TESTED : 1, clues.listed.length)),
    );
  return clues.listed.length > 2 && clues.ending.length === 0
    ? known(clues.listed)
    : refuse('At least three terms in a row are needed to tell.');
}

/** A formula's first terms can show that it is not a progression, but only its form can show that it is one. */
function testKind(kind: Kind, clues: Clues, terms: readonly Expression[]): Found<Expression | null> {
  const [found, defined] = [testListed(kind, terms), definedIn(clues)];
  if (found.value && defined && !asProgression(defined))
    refuse('I cannot tell whether this formula keeps that pattern.');
  return found;
}

function trueTerms(clues: Clues): { terms: readonly Expression[]; given: Parameters<typeof sameValue>[2] } {
  const defined = definedIn(clues);
  const truth = defined && truthOf(defined);
  return { terms: truth ? placesFrom(1, 8).map(truth.term) : clues.listed, given: truth?.given() };
}

function isTrulyOf(kind: Kind, clues: Clues): boolean {
  const { terms, given } = trueTerms(clues);
  const verdict = areInProgression(kind, terms, given);
  if (verdict === 'unknown') throw new Undecided();
  return verdict === 'right';
}

function trueStep(kind: Kind, clues: Clues, answer: Answer): Verdict {
  const {
    terms: [a, b],
    given,
  } = trueTerms(clues);
  return ofKind(answer, 'value', ({ value }) =>
    a && b ? isValue(value, maths(kind === 'arithmetic' ? 'b - a' : 'b/a', { a, b }), given) : 'unknown',
  );
}

function withStep(answer: Answer, label: string, kind: Kind, step: Expression): Answer {
  const stepLabel = kind === 'arithmetic' ? 'Common difference' : 'Common ratio';
  return {
    kind: 'parts',
    parts: [
      { label, answer },
      { label: stepLabel, answer: valueAnswer(step) },
    ],
  };
}

/** Arithmetic, geometric or neither; with `wantsStep`, the difference or ratio too. */
export function kindExercise(clues: Clues, wantsStep: boolean): Exercise {
  return {
    type: 'other',
    label: 'Kind',
    work(): Worked {
      const terms = termsToTest(clues);
      const steps: Step[] = [...terms.steps];
      for (const kind of KINDS) {
        const { steps: own, value: step } = testKind(kind, clues, terms.value);
        steps.push(...own);
        if (!step) continue;
        if (isNil(step)) refuse('A constant sequence is both arithmetic and geometric.');
        return {
          title: 'Kind of sequence',
          steps,
          answer: wantsStep ? withStep(wordAnswer(kind), 'Kind', kind, step) : wordAnswer(kind),
        };
      }
      return { title: 'Kind of sequence', steps, answer: wordAnswer('neither') };
    },
    check: (answer) =>
      verdictOf(() => {
        const kind = KINDS.find((each) => isTrulyOf(each, clues));
        const word: Word = kind ?? 'neither';
        return kind && wantsStep
          ? eachPart(answer, [(part) => isWord(part, word), (part) => trueStep(kind, clues, part)])
          : isWord(answer, word);
      }),
  };
}

/** The first way in which other descriptions differ from the terms, as a step. */
function disagreement(clues: Clues, terms: readonly Expression[]): Step | null {
  const { naming, listed, formulas } = clues;
  const claimed = [
    ...listed.map((value, at) => ({ place: at + 1, value })),
    ...clues.terms,
    ...formulas.flatMap((each) =>
      terms.map((_, at) => ({ place: at + 1, value: exact(formulaAt(each, naming.index, at + 1)) })),
    ),
  ];
  const termAt = (place: number): Expression =>
    terms[place - 1] ?? refuse('I cannot test a term that far along.');
  const wrong = claimed.find(({ place, value }) => place > 0 && !areEqual(termAt(place), value));
  return wrong
    ? aside(
        RULES.disagrees,
        relation(termName(naming, wrong.place), '≠', wrong.value),
        wrong.place,
        termAt(wrong.place),
        wrong.value,
      )
    : null;
}

/** Whether all that is said is true of one sequence: that it is arithmetic, has this ratio, or has these terms. */
export function whetherExercise(clues: Clues, wantsStep: boolean): Exercise | null {
  const { kind, step, listed, formulas, recursion, sums, links, total, count } = clues;
  const descriptions = Number(listed.length > 0) + formulas.length + Number(recursion !== null);
  if (
    kind === 'quadratic' ||
    kind === 'fibonacci' ||
    (!kind && descriptions < 2) ||
    sums.length + links.length > 0 ||
    total ||
    count
  )
    return null;
  const isYesWithStep = (isYes: boolean): boolean => isYes && wantsStep && kind !== null;
  return {
    type: 'other',
    label: kind === 'geometric' ? 'Geometric' : 'Arithmetic',
    work(): Worked {
      const terms = termsToTest(clues);
      const tested = kind ? testKind(kind, clues, terms.value) : known(null);
      const otherStep =
        tested.value && step && !areEqual(tested.value, step)
          ? aside(RULES.otherStep, relation(tested.value, '≠', step), step)
          : null;
      const objection = otherStep ?? disagreement(clues, terms.value);
      const answer: Answer = { kind: 'yesNo', isYes: !objection && (!kind || tested.value !== null) };
      const steps = [
        ...terms.steps,
        ...tested.steps,
        ...(objection ? [objection] : kind ? [] : [aside(RULES.agrees, { answer })]),
      ];
      const label = kind === 'geometric' ? 'Geometric' : 'Arithmetic';
      return {
        title: 'Kind of sequence',
        steps,
        answer:
          kind && tested.value && isYesWithStep(answer.isYes)
            ? withStep(answer, label, kind, tested.value)
            : answer,
      };
    },
    check: (answer) =>
      verdictOf(() => {
        const defined = definedIn(clues);
        const [first, second] = listed as [Expression, Expression];
        const own =
          defined ??
          (kind &&
            isTrulyOf(kind, clues) && {
              naming: clues.naming,
              steps: [],
              law: {
                kind,
                first,
                step: maths(kind === 'arithmetic' ? 'b - a' : 'b/a', { a: first, b: second }),
              },
            });
        const fits = own ? fitsClues(own, clues, null) : 'wrong';
        if (fits === 'unknown') return fits;
        const says = (part: Answer): Verdict =>
          ofKind(part, 'yesNo', ({ isYes }) => rightIf(isYes === (fits === 'right')));
        return kind && isYesWithStep(fits === 'right')
          ? eachPart(answer, [says, (part) => trueStep(kind, clues, part)])
          : says(answer);
      }),
  };
}

/** "Find k so that k + 2, 4k - 6 and 3k - 2 are in arithmetic progression." */
export function missingLetterExercise({ kind, listed }: Clues, letter: string): Exercise | null {
  const [a, b, c] = listed;
  const letters = [...new Set(listed.flatMap(variablesOf))];
  if ((kind !== 'arithmetic' && kind !== 'geometric') || !a || !b || !c || letters.join() !== letter)
    return null;
  const isArithmetic = kind === 'arithmetic';
  return {
    type: 'equation',
    work() {
      const equation = formula(isArithmetic ? 'b - a = c - b' : 'b/a = c/b', { a, b, c });
      const { steps, value } = solvedFor(equation, letter);
      if (value.length === 0) refuse(`No single value of ${letter} settles this.`);
      return {
        title: isArithmetic ? 'Arithmetic sequence' : 'Geometric sequence',
        steps: [aside(isArithmetic ? RULES.middleIsMean : RULES.middleIsGeometricMean, equation), ...steps],
        answer: { kind: 'roots', unknown: letter, roots: value.map((root) => valueOf(root)) },
      };
    },
    check: (answer) =>
      ofKind(answer, 'roots', ({ roots }) =>
        allOf([
          solves(answer, formula(isArithmetic ? '2b = a + c' : 'b^2/(ac) = 1', { a, b, c }), letter),
          ...roots.map((root) =>
            areInProgression(
              kind,
              listed.map((term) => substitute(term, { [letter]: treeOf(root) })),
            ),
          ),
        ]),
      ),
  };
}
