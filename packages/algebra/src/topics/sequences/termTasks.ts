import { compound, type Expression, number, print, relation, variable } from '@algebra-photo-solver/notation';
import type { Answer } from '../../answers/answer';
import { valueAnswer, valueOf } from '../../answers/values';
import { allOf, isValue, ofKind, rightIf, sameSequence, sameValues, signOf } from '../../check/kit';
import { refuse } from '../../core/decline';
import { exact, type Found, maths, summary, workedOut } from '../../plane/maths';
import { aside, type Step } from '../../steps/step';
import { compare, solveInequality, toNumber } from '../../toolkit';
import type { Verdict } from '../../types';
import { addMaths, type Kind, namingIn, noClues } from './clues';
import { type Case, counted, type SequenceTask } from './exercise';
import { asClosed, asProgression, recursiveIn } from './identify';
import { placesFrom, termName } from './naming';
import { placesOf, truePlaces } from './places';
import { SEQUENCES as RULES } from './rules';
import { filledIn, formulaAt, FORMULAS, generalTermOf, type Progression, type Sequence } from './sequence';
import { MOST_TERMS, startOf, termFormulaStep, termsOf, valuesPutIn } from './terms';
import { areInProgression, hasValue, TRIED_PLACES, type Truth, truthOf } from './truth';

function listAnswer(items: readonly Expression[], isOrdered: boolean): Answer {
  const [only, another] = items;
  return only && !another
    ? valueAnswer(only)
    : { kind: 'list', items: items.map((exact) => ({ exact })), isOrdered };
}

export function isTruly(answer: Answer, tree: Expression, truth: Pick<Truth, 'given'>): Verdict {
  return ofKind(answer, 'value', ({ value }) => isValue(value, tree, truth.given()));
}

/** Which terms are wanted, and the sequence with any steps that say why. */
export type Choice = (sequence: Case) => { sequence: Sequence; places: readonly number[] };

export function termsTask(
  label: string,
  choice: Choice,
  { key = label, isStepped = false } = {},
): SequenceTask {
  return {
    key,
    label,
    work(found) {
      const { sequence, places } = choice(found);
      const { steps, value } = termsOf(sequence, places, isStepped);
      const answer = listAnswer(value, true);
      return {
        steps: answer.kind === 'list' ? [...steps, aside(RULES.list, { answer })] : steps,
        value: answer,
      };
    },
    check(answer, truth, found) {
      const terms = choice(found).places.map(truth.term);
      if (terms.length === 1) return isTruly(answer, terms[0] as Expression, truth);
      return ofKind(answer, 'list', ({ items }) => sameSequence(items, terms, truth.given()));
    },
  };
}

/** "The fifth term" is a_5 only where the first is a_1. */
export function atOrdinals(places: readonly number[]): Choice {
  return (sequence) =>
    startOf(sequence) === 1 && Math.min(...places) >= 1
      ? { sequence, places }
      : refuse('Name the term by its subscript, since this sequence does not start at 1.');
}

export function fromTheEnd(back: number): Choice {
  return (found) => {
    const { sequence, count } = counted(found);
    const place = count + 1 - back;
    if (place < 1) refuse(`The sequence has only ${count} terms.`);
    const why =
      back > 1
        ? [
            aside(
              RULES.fromTheEnd,
              relation(maths('n - k + 1', { n: number(count), k: number(back) }), '=', number(place)),
              count,
              back,
              place,
            ),
          ]
        : [];
    return { sequence: { ...sequence, steps: [...sequence.steps, ...why] }, places: [place] };
  };
}

export const inTheMiddle: Choice = (found) => {
  const { sequence, count } = counted(found);
  const places = placesFrom(Math.ceil(count / 2), 2 - (count % 2));
  const why = aside(
    RULES.middle,
    compound(
      'comma',
      places.map((place) => termName(sequence.naming, place)),
    ),
    count,
    { all: places },
  );
  return { sequence: { ...sequence, steps: [...sequence.steps, why] }, places };
};

export const generalTermTask: SequenceTask = {
  key: 'general',
  label: 'General term',
  work(found) {
    const { law, naming, steps } = asClosed(found);
    const [named, formula] = [termName(naming), generalTermOf(law, naming.index)];
    const value: Answer = { kind: 'function', named, formula };
    if (law.kind === 'explicit')
      return { steps: steps.length > 0 ? steps : [aside(RULES.given, { answer: value })], value };
    const put = valuesPutIn(law, naming);
    const last =
      law.kind === 'arithmetic'
        ? workedOut(RULES.putIn, named, filledIn('term', law, variable(naming.index)), put).steps
        : [aside(RULES.putIn, { answer: value }, put)];
    return { steps: [...steps, termFormulaStep(law, naming), ...last], value };
  },
  check: (answer, truth, { naming }) =>
    ofKind(answer, 'function', ({ formula }) =>
      allOf(
        TRIED_PLACES.map((place) =>
          hasValue(truth, truth.term(place), formulaAt(formula, naming.index, place)),
        ),
      ),
    ),
};

function progression(sequence: Sequence, kind?: Kind): Sequence<Progression> {
  const found = asProgression(sequence);
  if (found && (!kind || found.law.kind === kind)) return found;
  return refuse(`This is not ${kind ? FORMULAS[kind].called : 'an arithmetic or geometric'} sequence.`);
}

export const recursiveTask: SequenceTask = {
  key: 'recursive',
  label: 'Recursive formula',
  work(found) {
    const { law, naming, steps } = progression(found);
    const before = termName(naming, maths('n - 1', { n: variable(naming.index) }));
    const { step } = law;
    const next =
      law.kind === 'geometric'
        ? maths('ra', { r: step, a: before })
        : step.kind === 'negate'
          ? maths('a - d', { a: before, d: step.operand })
          : maths('a + d', { a: before, d: step });
    const equations = [
      relation(termName(naming, 1), '=', exact(law.first)),
      relation(termName(naming), '=', next),
    ];
    return {
      steps: [...steps, aside(RULES.recursive, compound('lines', equations))],
      value: { kind: 'equation', equations },
    };
  },
  check: (answer, truth) =>
    ofKind(answer, 'equation', ({ equations }) => {
      const clues = noClues(namingIn(equations));
      if (!equations.every((each) => addMaths(clues, each))) return 'unknown';
      const written = clues.terms.length > 0 && recursiveIn(clues);
      // Books count from the first term or from the zeroth.
      if (!written || ![0, 1].includes(startOf(written))) return 'wrong';
      const terms = termsOf(written, placesFrom(startOf(written), 7)).value;
      return allOf(terms.map((term, at) => hasValue(truth, truth.term(at + 1), term)));
    }),
};

export function stepTask(kind: Kind): SequenceTask {
  const letter = variable(FORMULAS[kind].letter);
  return {
    key: kind,
    label: kind === 'arithmetic' ? 'Common difference' : 'Common ratio',
    work(found) {
      const { law, steps } = progression(found, kind);
      return {
        steps: steps.length > 0 ? steps : [aside(RULES.given, relation(letter, '=', law.step))],
        value: valueAnswer(law.step),
      };
    },
    check(answer, truth) {
      const terms = placesFrom(1, 5).map(truth.term);
      const step = maths(kind === 'arithmetic' ? 'b - a' : 'b/a', { a: truth.term(4), b: truth.term(5) });
      return allOf([areInProgression(kind, terms, truth.given()), isTruly(answer, step, truth)]);
    },
  };
}

function areNumbers(answer: Answer, truths: readonly number[]): Verdict {
  const items = answer.kind === 'list' ? answer.items : answer.kind === 'value' ? [answer.value] : null;
  return items ? sameValues(items, truths.map(number)) : 'wrong';
}

/** The counts were put back into the clues when the sequence was found. */
export const countTask: SequenceTask = {
  key: 'count',
  label: 'Number of terms',
  work({ steps, counts }) {
    if (counts.value.length === 0) refuse('The sequence has no last term, so its terms cannot be counted.');
    const value = listAnswer(counts.value.map(number), false);
    const all = [...steps, ...counts.steps];
    return { steps: counts.steps.length > 0 ? all : [...all, aside(RULES.count, { answer: value })], value };
  },
  check: (answer, _, { counts }) => areNumbers(answer, counts.value),
};

function within(
  {
    counts: {
      value: [count = Infinity],
    },
  }: Case,
  isFinite: boolean,
  places: readonly number[],
): number[] {
  return places.filter((place) => !isFinite || place <= count);
}

/** Which term a value is, or only whether it is one. */
export function placeTask(sought: Expression, isYesOrNo: boolean, isFinite: boolean): SequenceTask {
  return {
    key: 'place',
    label: isYesOrNo ? 'A term' : 'Term number',
    work(sequence) {
      const { steps, value } = placesOf(sequence, sought);
      const places = within(sequence, isFinite, value);
      if (places.length < value.length) refuse(`${print(sought)} would come after the last term.`);
      const answer: Answer = isYesOrNo
        ? { kind: 'yesNo', isYes: places.length > 0 }
        : listAnswer(places.map(number), false);
      const verdict =
        places.length > 0
          ? aside(RULES.isTerm, { answer }, sought, { all: places })
          : aside(RULES.isNoTerm, { answer }, sought);
      return { steps: [...(asProgression(sequence) ?? sequence).steps, ...steps, verdict], value: answer };
    },
    check(answer, _, sequence) {
      const places = within(sequence, isFinite, truePlaces(sequence, sought));
      return isYesOrNo
        ? ofKind(answer, 'yesNo', ({ isYes }) => rightIf(isYes === places.length > 0))
        : areNumbers(answer, places);
    },
  };
}

function firstPlacePast(
  { law, naming }: Sequence<Progression>,
  sign: '<' | '>',
  bound: Expression,
): Found<number> {
  const isPast = (place: number): boolean =>
    compare(exact(filledIn('term', law, number(place))), bound) === (sign === '<' ? -1 : 1);
  const inequality = relation(filledIn('term', law, variable(naming.index)), sign, bound);
  const steps: Step[] = [aside(RULES.past, inequality)];
  if (law.kind === 'geometric' || isPast(1)) {
    const place =
      placesFrom(1, MOST_TERMS).find(isPast) ??
      refuse(`None of the first ${MOST_TERMS} terms gets that far.`);
    return {
      steps: [...steps, aside(RULES.tryPlaces, relation(variable(naming.index), '=', number(place)))],
      value: place,
    };
  }
  const solved = solveInequality(inequality, naming.index);
  const [edge] = solved.region.points;
  if (!edge || !solved.region.between[1]) refuse('No term gets that far.');
  const place = Math.floor(toNumber(edge)) + 1;
  const n = variable(naming.index);
  return {
    steps: [
      ...steps,
      summary(RULES.solveFor, relation(n, '>', edge), solved.steps, n),
      aside(RULES.firstWhole, relation(n, '=', number(place))),
    ],
    value: place,
  };
}

/** The first term above or below a bound, with its place. */
export function firstPastTask(sign: '<' | '>', bound: Expression): SequenceTask {
  const placeIn = (sequence: Sequence): Found<number> => firstPlacePast(progression(sequence), sign, bound);
  return {
    key: 'past',
    work(sequence) {
      const known = progression(sequence);
      const place = placeIn(sequence);
      const {
        steps,
        value: [term = bound],
      } = termsOf({ ...known, steps: [...known.steps, ...place.steps] }, [place.value]);
      const parts = [
        { label: 'Term number', answer: valueAnswer(number(place.value)) },
        { label: 'Value', answer: { kind: 'value', value: valueOf(term) } as const },
      ];
      return { steps, value: { kind: 'parts', parts } };
    },
    check(answer, truth, sequence) {
      const place = placeIn(sequence).value;
      const isPast = (at: number): boolean =>
        signOf(maths('t - b', { t: truthOf(progression(sequence)).term(at), b: bound })) ===
        (sign === '<' ? -1 : 1);
      if (
        !isPast(place) ||
        placesFrom(Math.max(1, place - MOST_TERMS), Math.min(place - 1, MOST_TERMS)).some(isPast)
      )
        return 'unknown';
      return ofKind(answer, 'parts', ({ parts: [where, what] }) =>
        where && what
          ? allOf([areNumbers(where.answer, [place]), isTruly(what.answer, truth.term(place), truth)])
          : 'wrong',
      );
    },
  };
}
