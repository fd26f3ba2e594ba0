import { type Expression, negate, number, relation, variable } from '@algebra-photo-solver/notation';
import type { Answer, Part } from '../../answers/answer';
import { treeOf, valueOf } from '../../answers/values';
import { allOf, eachPart, holdsAt, ofKind, sameValues, signOf } from '../../check/kit';
import { fromFactors, fromPolynomial } from '../../core/convert';
import { Decline } from '../../core/decline';
import { factorize } from '../../core/factorize';
import { Polynomial } from '../../core/polynomial';
import { hasImaginary, termsOf } from '../../core/shape';
import { groupBy } from '../../core/term';
import { summary, ZERO } from '../../plane/maths';
import { aside, opening, type Step } from '../../steps/step';
import { asides, factor, solveEquation, substitute } from '../../toolkit';
import type { Verdict } from '../../types';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { zerosDrill } from './knownFactor';
import { POLYNOMIALS } from './rules';
import { drawPolynomial, type InOneLetter } from './stated';

interface Group {
  readonly multiplicity: number;
  readonly zeros: readonly Expression[];
  readonly step: Step;
  readonly answer: Answer;
}

function groupsOf({ polynomial, letter }: InOneLetter, complex: boolean): Group[] {
  return groupBy(factorize(polynomial).factors, ({ power }) => String(power))
    .map((alike): Group => {
      const factors = alike.map(({ base }) => fromPolynomial(base));
      const solved = factors.map((tree) => solveEquation(relation(tree, '=', ZERO), letter, { complex }));
      const zeros = solved.flatMap(({ roots }) => roots);
      const answer: Answer = { kind: 'roots', unknown: letter, roots: zeros.map((zero) => valueOf(zero)) };
      const said = aside(
        POLYNOMIALS.multiplicity,
        { answer },
        { all: factors.filter((_, at) => solved[at]?.roots.length) },
        alike[0].power,
      );
      return {
        multiplicity: alike[0].power,
        zeros,
        answer,
        step: opening(said, asides(solved.flatMap(({ steps }) => steps))),
      };
    })
    .filter(({ zeros }) => zeros.length > 0)
    .sort((a, b) => a.multiplicity - b.multiplicity);
}

/** A zero of multiplicity m is a zero of the first m - 1 derivatives too, but not of the next. */
function hasMultiplicity(
  { polynomial, letter }: InOneLetter,
  zero: Expression,
  multiplicity: number,
): Verdict {
  let derived = polynomial;
  const verdicts: Verdict[] = [];
  for (let order = 0; order <= multiplicity; order++, derived = derived.derivative(letter))
    verdicts.push(
      holdsAt(
        relation(fromPolynomial(derived), order < multiplicity ? '=' : '≠', ZERO),
        { [letter]: zero },
        { complex: true },
      ),
    );
  return allOf(verdicts);
}

export function multiplicityExercise(stated: InOneLetter, givens: Givens): Exercise {
  const complex = !givens.question.facts.some(({ term }) => term === 'realOnly');
  const drill = zerosDrill(stated, givens, complex);
  let found: Group[] | undefined;
  const groups = (): Group[] => (found ??= groupsOf(stated, complex));
  return {
    type: 'equation',
    work() {
      if (groups().length === 0) throw new Decline('unsupported', 'This polynomial has no real zeros.');
      const parts = groups().map(({ multiplicity, zeros, answer }): Part => ({
        label: `${zeros.length > 1 ? 'Zeros' : 'Zero'} of multiplicity ${multiplicity}`,
        answer,
      }));
      const factored = summary(
        POLYNOMIALS.factorFully,
        fromFactors(factorize(stated.polynomial)),
        factor(stated.tree).steps,
      );
      return {
        title: 'Zeros and multiplicities',
        steps: [factored, ...groups().map(({ step }) => step)],
        answer: { kind: 'parts', parts },
      };
    },
    check(answer) {
      const said = answer.kind === 'parts' ? answer.parts : [];
      const zeros = said.map((part) =>
        part.answer.kind === 'roots' ? [...part.answer.roots, ...(part.answer.complex ?? [])] : [],
      );
      return allOf([
        drill.check({ kind: 'roots', unknown: stated.letter, roots: zeros.flat() }),
        ...zeros.flatMap((each, at) =>
          each.map((zero) => hasMultiplicity(stated, treeOf(zero), groups()[at]?.multiplicity ?? 0)),
        ),
      ]);
    },
    draw: () =>
      drawPolynomial(
        stated,
        groups()
          .flatMap(({ zeros }) => zeros)
          .filter((zero) => !hasImaginary(zero)),
      ),
  };
}

function countsFor(signs: readonly (number | null)[]): { changes: number; counts: Expression[] } {
  const changes = signs.filter((sign, at) => at > 0 && sign !== signs[at - 1]).length;
  return {
    changes,
    counts: Array.from({ length: Math.floor(changes / 2) + 1 }, (_, at) => number(changes - 2 * at)),
  };
}

/** Descartes' rule of signs. */
export function signRuleExercise({ polynomial, letter }: InOneLetter): Exercise {
  const mirrored = polynomial.substitute(letter, Polynomial.variable(letter).neg());
  const sides = [
    { label: 'Positive zeros', rule: POLYNOMIALS.positiveZeros, of: polynomial, at: number(1) },
    { label: 'Negative zeros', rule: POLYNOMIALS.negativeZeros, of: mirrored, at: negate(number(1)) },
  ];
  return {
    type: 'expression',
    work() {
      const found = sides.map((side) => ({
        ...side,
        ...countsFor(side.of.terms.map(({ coefficient }) => coefficient.sign())),
      }));
      return {
        title: 'Rule of signs',
        steps: found.map(({ rule, of, changes, counts }) =>
          aside(rule, fromPolynomial(of), changes, { all: counts, joiner: 'or' }, variable(letter)),
        ),
        answer: {
          kind: 'parts',
          parts: found.map(({ label, counts }) => ({
            label,
            answer: { kind: 'list', items: counts.map((exact) => ({ exact })), isOrdered: false },
          })),
        },
      };
    },
    check: (answer) =>
      eachPart(
        answer,
        sides.map(({ at }) => (part) => {
          const signs = termsOf(fromPolynomial(polynomial)).map((term) =>
            signOf(substitute(term, { [letter]: at })),
          );
          return ofKind(part, 'list', ({ items }) => sameValues(items, countsFor(signs).counts));
        }),
      ),
  };
}
