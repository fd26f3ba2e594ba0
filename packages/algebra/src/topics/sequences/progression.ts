import {
  compound,
  type Expression,
  fraction,
  number,
  power,
  type Relation,
  relation,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { refuse } from '../../core/decline';
import {
  exact,
  type Found,
  formula,
  isNil,
  known,
  maths,
  summary,
  workedOut,
  writtenLike,
} from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { realSign, solveEquation, solveSystem, substitute } from '../../toolkit';
import { type Clues, type Kind, type Known } from './clues';
import { testListed } from './listed';
import { integerOf, termName, withTerms } from './naming';
import { SEQUENCES as RULES } from './rules';
import { filledIn, FORMULAS, type Progression, type Sequence } from './sequence';

const FIRST = 'a_1';
/** The second term, and any later one. */
const TERM_AT = { arithmetic: ['a + d', 'a + kd'], geometric: ['a × r', 'a × r^k'] };

/** The solutions of an equation, in one step that opens. */
export function solvedFor(
  equation: Relation,
  letter: string,
  shownAs: Expression = variable(letter),
): Found<readonly Expression[]> {
  const { steps, roots } = solveEquation(equation, letter);
  const value = roots.map((root) => writtenLike(equation, root));
  if (value.length === 0) return known(value);
  const shown = compound(
    'or',
    value.map((root) => relation(shownAs, '=', root)),
  );
  return { steps: [summary(RULES.solveFor, shown, steps, shownAs)], value };
}

/** The first term, the last and the sum of an arithmetic series say how many terms it has. */
function countFromEnds({ kind, terms, ending: [last], total }: Clues): Found<number | null> {
  const first = terms.find(({ place }) => place === 1)?.value;
  if (kind !== 'arithmetic' || !first || !last || !total) return known(null);
  const equation = formula('(n/2)(a + l) = s', { a: first, l: last, s: total });
  const { steps, value } = solvedFor(equation, 'n');
  return { steps: [aside(RULES.countFromEnds, equation), ...steps], value: integerOf(value[0]) };
}

/** With the number of terms known, the last term and the total are a term and a sum like any other. */
function placed(clues: Clues, count: number | null): Pick<Clues, 'terms' | 'sums'> {
  const { listed, terms, sums, ending, total } = clues;
  const ends =
    count === null ? [] : ending.map((value, at) => ({ place: count - ending.length + 1 + at, value }));
  return {
    terms: [...listed.map((value, at) => ({ place: at + 1, value })), ...terms, ...ends].sort(
      (a, b) => a.place - b.place,
    ),
    sums: count !== null && total ? [...sums, { place: count, value: total }] : sums,
  };
}

/** Each clue as an equation in the first term and the difference or ratio. */
function equationsOf(kind: Kind, clues: Clues, { terms, sums }: Pick<Clues, 'terms' | 'sums'>): Relation[] {
  const law = { kind, first: variable(FIRST), step: variable(FORMULAS[kind].letter) };
  const termAt = (place: number): Expression =>
    place === 1
      ? law.first
      : maths(TERM_AT[kind][Number(place > 2)] as string, { a: law.first, k: number(place - 1) });
  return [
    ...terms
      .filter(({ place }) => place !== 1)
      .map(({ place, value }) => relation(termAt(place), '=', value)),
    ...sums.map(({ place, value }) => relation(filledIn('sum', law, number(place)), '=', value)),
    ...clues.links.map((link) => withTerms(link, ({ place }) => termAt(integerOf(place) ?? 1))),
    ...(clues.isInfinite && clues.total && kind === 'geometric'
      ? [formula('a/(1 - r) = s', { a: law.first, s: clues.total })]
      : []),
  ];
}

function stepsFromTerms(kind: Kind, [from, to]: readonly [Known, Known]): Found<readonly Expression[]> {
  const gap = to.place - from.place;
  if (kind === 'arithmetic') {
    const change = maths('(b - a)/k', { a: from.value, b: to.value, k: number(gap) });
    const { steps, value } = workedOut(RULES.differenceBetween, 'd', change, from.place, to.place, gap);
    return { steps, value: [value] };
  }
  if (isNil(from.value)) refuse('A geometric sequence has no term that is 0.');
  const raised = gap === 1 ? variable('r') : power(variable('r'), number(gap));
  const ratio = workedOut(
    RULES.ratioBetween,
    raised,
    fraction(to.value, from.value),
    from.place,
    to.place,
    gap,
  );
  const roots = gap === 1 ? known([ratio.value]) : solvedFor(relation(raised, '=', ratio.value), 'r');
  return { steps: [...ratio.steps, ...roots.steps], value: roots.value };
}

/** The values of the difference or ratio, where the clues give them without the first term. */
function stepsIn(kind: Kind, clues: Clues, terms: readonly Known[]): Found<readonly Expression[]> | null {
  if (clues.step) return known([exact(clues.step)]);
  if (clues.listed.length > 1) {
    const { steps, value } = testListed(kind, clues.listed);
    return {
      steps,
      value: [
        value ??
          refuse(`These terms do not form ${FORMULAS[kind].called} sequence. Check how they were read.`),
      ],
    };
  }
  const [from] = terms;
  const to = terms.find(({ place }) => place !== from?.place);
  return from && to ? stepsFromTerms(kind, [from, to]) : null;
}

function tooLittle(): never {
  return refuse('Too little is given to find the sequence.');
}

/** Puts one known value into the first equation, and solves that for the other. */
function otherValue(
  equations: readonly Relation[],
  values: Record<string, Expression>,
  letter: string,
  shownAs: Expression,
): Found<readonly Expression[]> {
  const equation = substitute(
    equations.find((each) => variablesOf(each).includes(letter)) ?? tooLittle(),
    values,
  );
  const { steps, value } = solvedFor(equation, letter, shownAs);
  return { steps: [aside(RULES.asEquations, equation), ...steps], value };
}

/** a_17 = a_10 + 7 settles the difference, and leaves the first term a letter. */
function differenceAlone(kind: Kind, equation: Relation): Found<Progression>[] {
  const {
    steps,
    value: [step],
  } = kind === 'arithmetic' ? solvedFor(equation, 'd') : tooLittle();
  if (!step || variablesOf(step).includes(FIRST)) tooLittle();
  return [
    { steps: [aside(RULES.asEquations, equation), ...steps], value: { kind, first: variable('a'), step } },
  ];
}

function bothValues(kind: Kind, equations: readonly Relation[]): Found<Progression>[] {
  const { letter } = FORMULAS[kind];
  const [only = tooLittle(), another] = equations;
  if (!another) return differenceAlone(kind, only);
  const pair = [only, another];
  const { steps, points, isDependent } = solveSystem(pair);
  if (isDependent) tooLittle();
  return points.map(({ [FIRST]: first = tooLittle(), [letter]: step = tooLittle() }) => {
    const found = compound('comma', [
      relation(variable(FIRST), '=', first),
      relation(variable(letter), '=', step),
    ]);
    const solved = summary(RULES.solveFor, found, steps, { all: [FIRST, letter] });
    return {
      steps: [aside(RULES.asEquations, compound('lines', pair)), solved],
      value: { kind, first, step },
    };
  });
}

/** Each arithmetic or geometric sequence that the clues lead to. There are two where the ratio's sign is open. */
export function progressionsFor(kind: Kind, clues: Clues): Sequence<Progression>[] {
  const { naming } = clues;
  const { letter } = FORMULAS[kind];
  const count =
    clues.count === null && !clues.step && clues.listed.length < 2
      ? countFromEnds(clues)
      : known(clues.count);
  const given = placed(clues, count.value);
  const equations = equationsOf(kind, clues, given);
  const first = given.terms.find(({ place }) => place === 1)?.value;
  const steps =
    stepsIn(kind, clues, given.terms) ??
    (first && otherValue(equations, { [FIRST]: first }, letter, variable(letter)));
  const withStep = (step: Expression, before: readonly Step[]): Found<Progression>[] => {
    const firsts = first
      ? known([first])
      : otherValue(equations, { [letter]: step }, FIRST, termName(naming, 1));
    return firsts.value.map((each) => ({
      steps: [...before, ...firsts.steps],
      value: { kind, first: each, step },
    }));
  };
  const found = steps
    ? steps.value.flatMap((step) => withStep(step, steps.steps))
    : bothValues(kind, equations);
  return found
    .filter(({ value }) => !clues.isPositive || (realSign(value.step) ?? 1) > 0 || kind === 'arithmetic')
    .map(({ steps: own, value }) => ({ naming, law: value, steps: [...count.steps, ...own] }));
}
