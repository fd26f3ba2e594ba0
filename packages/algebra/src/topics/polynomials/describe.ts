import { type Expression, number, print, sum } from '@algebra-photo-solver/notation';
import type { Answer, Word } from '../../answers/answer';
import { treeOf, wordAnswer } from '../../answers/values';
import { allOf, eachPart, isValue, isWord, ofKind, rightIf, sameValue, sameValues } from '../../check/kit';
import { Decline } from '../../core/decline';
import { keyOf, termsOf } from '../../core/shape';
import { ZERO } from '../../plane/maths';
import { aside, type Mention, type Step, step, type StepRule } from '../../steps/step';
import { realSign, simplified } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Exercise } from '../topic';
import { POLYNOMIALS } from './rules';
import { drawPolynomial, inOneLetter } from './stated';
import { standardFormSteps, type Term, type Terms, termsIn } from './terms';

/** Something that is read off the standard form. */
export interface Reading {
  readonly steps: readonly Step[];
  readonly answer: Answer;
}

export type Feature = (terms: Terms) => Reading;

const KINDS: readonly Word[] = ['monomial', 'monomial', 'binomial', 'trinomial'];
const NAMES: readonly Word[] = ['constant', 'linear', 'quadratic', 'cubic', 'quartic', 'quintic'];

function reading(rule: StepRule, found: Expression | Word, ...about: Mention[]): Reading {
  const answer: Answer =
    typeof found === 'string' ? wordAnswer(found) : { kind: 'value', value: { exact: found } };
  return { steps: [aside(rule, { answer }, ...about)], answer };
}

function leadOf({ terms: [lead, next] }: Terms): Term {
  if (!lead || lead.degree === next?.degree)
    throw new Decline('unsupported', 'No one term of this polynomial has the highest degree.');
  return lead;
}

export const degree: Feature = ({ terms: [lead] }) =>
  lead
    ? reading(
        lead.degree > 0 ? POLYNOMIALS.degree : POLYNOMIALS.constantDegree,
        number(lead.degree),
        lead.tree,
      )
    : reading(POLYNOMIALS.noDegree, 'undefined');

export const degreeName: Feature = (terms) => {
  const highest = terms.terms[0]?.degree ?? 0;
  const name = NAMES[highest];
  if (!name) throw new Decline('unsupported', `A polynomial of degree ${highest} has no everyday name.`);
  return reading(POLYNOMIALS.degreeName, name, highest);
};

export const leadingTerm: Feature = (terms) => reading(POLYNOMIALS.leadingTerm, leadOf(terms).tree);

export const leadingCoefficient: Feature = (terms) =>
  reading(POLYNOMIALS.leadingCoefficient, leadOf(terms).coefficient, leadOf(terms).tree);

export const constantTerm: Feature = ({ terms }) => {
  const constant = terms.find((term) => term.degree === 0);
  return reading(POLYNOMIALS.constantTerm, constant?.tree ?? ZERO, constant !== undefined);
};

export const termCount: Feature = ({ terms }) =>
  reading(POLYNOMIALS.countTerms, number(terms.length), { all: terms.map(({ tree }) => tree) });

export const mostTurns: Feature = (terms) =>
  reading(POLYNOMIALS.mostTurns, number(Math.max(0, leadOf(terms).degree - 1)), leadOf(terms).degree);

export const mostZeros: Feature = (terms) =>
  reading(POLYNOMIALS.mostZeros, number(leadOf(terms).degree), leadOf(terms).degree);

export const kind: Feature = ({ terms }) =>
  reading(POLYNOMIALS.kind, KINDS[terms.length] ?? 'polynomial', Math.max(1, terms.length));

/** The coefficient of these letters, or their whole term. */
export function termWith(letters: Expression, isWhole: boolean): Feature {
  return ({ terms }) => {
    const term = terms.find((each) => keyOf(each.letters) === keyOf(letters));
    return isWhole && term
      ? reading(POLYNOMIALS.termIn, term.tree, letters)
      : reading(POLYNOMIALS.coefficient, term?.coefficient ?? ZERO, letters, term?.tree ?? null);
  };
}

export const endBehavior: Feature = (terms) => {
  const lead = leadOf(terms);
  const { letter } = inOneLetter(lead.letters) ?? {};
  const sign = realSign(lead.coefficient);
  if (!letter || !sign) throw new Decline('unsupported', 'End behavior is for a polynomial in one letter.');
  const isEven = lead.degree % 2 === 0;
  const [left, right] = [sign > 0 === isEven, sign > 0].map((isUp): Word => (isUp ? 'rises' : 'falls')) as [
    Word,
    Word,
  ];
  return {
    steps: [
      ...leadingTerm(terms).steps,
      aside(
        POLYNOMIALS.rightEnd,
        { answer: wordAnswer(right) },
        letter,
        sign > 0 ? 'positive' : 'negative',
        right,
      ),
      aside(
        POLYNOMIALS.leftEnd,
        { answer: wordAnswer(left) },
        letter,
        isEven ? 'even' : 'odd',
        isEven ? 'same' : 'opposite',
        left,
      ),
    ],
    answer: {
      kind: 'parts',
      parts: [
        { label: 'Left end', answer: wordAnswer(left) },
        { label: 'Right end', answer: wordAnswer(right) },
      ],
    },
  };
};

function isSame(answer: Answer, truth: Answer): Verdict {
  if (truth.kind === 'parts')
    return eachPart(
      answer,
      truth.parts.map((part) => (said) => isSame(said, part.answer)),
    );
  if (truth.kind === 'word') return isWord(answer, truth.word);
  if (truth.kind === 'yesNo') return ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === truth.isYes));
  return truth.kind === 'value'
    ? ofKind(answer, 'value', ({ value }) => isValue(value, treeOf(truth.value)))
    : 'unknown';
}

/** The standard form is confirmed by its values, and a polynomial has only one. */
export function featureExercise(terms: Terms, feature: Feature): Exercise {
  const curve = feature === endBehavior ? inOneLetter(terms.written) : null;
  return {
    type: 'expression',
    work() {
      const { steps, answer } = feature(terms);
      return { title: 'Parts of a polynomial', steps: [...standardFormSteps(terms), ...steps], answer };
    },
    check: (answer) =>
      allOf([sameValue(terms.written, terms.standard), isSame(answer, feature(terms).answer)]),
    draw: () => curve && drawPolynomial(curve),
  };
}

/** Whether every feature has the value that is claimed for it. */
export function having(claims: readonly (readonly [Feature, Answer])[]): Feature {
  return (terms) => {
    const readings = claims.map(([feature]) => feature(terms));
    const isYes = claims.every(
      ([, claimed], at) => isSame(claimed, (readings[at] as Reading).answer) === 'right',
    );
    return { steps: readings.flatMap(({ steps }) => steps), answer: { kind: 'yesNo', isYes } };
  };
}

function isInOrder(written: Expression, direction: 1 | -1): boolean {
  const parts = termsOf(written).map((term) => termsIn(term)?.terms ?? []);
  const singles = parts.flatMap(([term, another]) => (term && !another ? term : []));
  return (
    singles.length === parts.length &&
    new Set(singles.map(({ letters }) => print(letters))).size === singles.length &&
    singles.every((term, at) => direction * (term.degree - (singles[at - 1] ?? term).degree) >= 0)
  );
}

export const isStandard: Feature = ({ written, standard }) => {
  const answer: Answer = { kind: 'yesNo', isYes: isInOrder(written, -1) };
  return { steps: [aside(POLYNOMIALS.compareOrder, standard, answer.isYes)], answer };
};

export function orderExercise(terms: Terms, isAscending: boolean): Exercise {
  const rising = sum([...termsOf(terms.standard)].reverse());
  return {
    type: 'expression',
    work() {
      const [first = step(POLYNOMIALS.standardForm, terms.standard)] = standardFormSteps(terms);
      return {
        title: isAscending ? 'Ascending powers' : 'Standard form',
        steps: isAscending ? [first, step(POLYNOMIALS.ascending, rising)] : [first],
        answer: { kind: 'value', value: { exact: isAscending ? rising : terms.standard } },
      };
    },
    check: (answer) =>
      ofKind(answer, 'value', ({ value }) =>
        allOf([isValue(value, terms.written), rightIf(isInOrder(treeOf(value), isAscending ? 1 : -1))]),
      ),
  };
}

/** The terms as they were written, each with its sign. */
export function termsExercise(tree: Expression): Exercise {
  const answer: Answer = { kind: 'list', items: termsOf(tree).map((exact) => ({ exact })), isOrdered: false };
  return {
    type: 'expression',
    work: () => ({ title: 'Terms', steps: [aside(POLYNOMIALS.listTerms, { answer })], answer }),
    check: (said) => ofKind(said, 'list', ({ items }) => sameValues(items, termsOf(tree))),
  };
}

/** Null where it turns into one when simplified, as x²/x does, since books differ there. */
export function isPolynomialExercise(tree: Expression): Exercise | null {
  const misfit = termsOf(tree).find((term) => !termsIn(term));
  if (misfit && termsIn(simplified(tree))) return null;
  const answer: Answer = { kind: 'yesNo', isYes: !misfit };
  const reason = aside(misfit ? POLYNOMIALS.misfit : POLYNOMIALS.allFit, misfit ?? tree, misfit ?? null);
  return {
    type: 'expression',
    work: () => ({ title: 'Polynomials', steps: [reason], answer }),
    check: (said) => isSame(said, answer),
  };
}
