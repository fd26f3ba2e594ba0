import { compound, type Expression, number, relation, variable } from '@algebra-photo-solver/notation';
import { refuse } from '../../core/decline';
import { tooLarge } from '../../core/limits';
import { chain, exact, type Found, workedOut } from '../../plane/maths';
import { aside, type Mention, type Step } from '../../steps/step';
import { asProgression } from './identify';
import { type Naming, placesFrom, termName } from './naming';
import { SEQUENCES as RULES } from './rules';
import {
  filledIn,
  formulaAt,
  FORMULAS,
  type Progression,
  type Recursive,
  recursionAt,
  type Sequence,
} from './sequence';

export const MOST_TERMS = 50;
/** Past this place, a formula is quicker than going term by term. */
const NEAR = 10;

export function startOf({ law }: Sequence): number {
  return law.kind === 'recursive' ? law.seeds[0].place : 1;
}

/** A progression with letters for its values, to state a formula. */
export function inLetters({ kind }: Progression, naming: Naming): Progression {
  return { kind, first: termName(naming, 1), step: variable(FORMULAS[kind].letter) };
}

/** "a_1 = 3, d = 2 and n = 10" */
export function valuesPutIn(law: Progression, naming: Naming, count?: Expression): Mention {
  const { first, step } = inLetters(law, naming);
  const place = count && count.kind !== 'variable' ? [relation(variable(naming.index), '=', count)] : [];
  return { all: [relation(first, '=', law.first), relation(step, '=', law.step), ...place] };
}

export function termFormulaStep(law: Progression, naming: Naming): Step {
  const general = filledIn('term', inLetters(law, naming), variable(naming.index));
  return aside(RULES.termFormula, relation(termName(naming), '=', general), FORMULAS[law.kind].called);
}

function joined(found: readonly Found<Expression>[], before: readonly Step[]): Found<Expression[]> {
  return {
    steps: [...before, ...found.flatMap(({ steps }) => steps)],
    value: found.map(({ value }) => value),
  };
}

function byRecursion(
  { law, naming, steps: before }: Sequence<Recursive>,
  places: readonly number[],
): Found<Expression[]> {
  const known = new Map(law.seeds.map(({ place, value }) => [place, value]));
  const termAt = (place: number): Expression =>
    known.get(place) ?? refuse('The rule needs an earlier term that is not given.');
  const seeds = law.seeds.map(({ place, value }) => relation(termName(naming, place), '=', value));
  const steps = [...before, aside(RULES.start, compound('comma', seeds))];
  for (let place = law.seeds[0].place + known.size; place <= Math.max(...places); place++) {
    if (known.size >= MOST_TERMS) throw tooLarge('The number of terms is');
    const used: Mention[] = [];
    const filled = recursionAt(law.recursion, naming.index, place, (earlier) => {
      used.push(relation(termName(naming, earlier), '=', termAt(earlier)));
      return termAt(earlier);
    });
    const found = workedOut(RULES.fromBefore, termName(naming, place), filled, { all: used });
    known.set(place, found.value);
    steps.push(...found.steps);
  }
  return { steps, value: places.map(termAt) };
}

/** Adds or multiplies on from the term before the first place, as a student would. */
function byStepping(
  { law, naming, steps }: Sequence<Progression>,
  places: readonly number[],
): Found<Expression[]> {
  const rule = law.kind === 'arithmetic' ? RULES.keepAdding : RULES.keepMultiplying;
  let before = exact(filledIn('term', law, number(Math.max(1, (places[0] ?? 1) - 1))));
  const found = places.map((place): Found<Expression> => {
    if (place === 1)
      return { steps: [aside(RULES.start, relation(termName(naming, 1), '=', before))], value: before };
    const next = filledIn('next', { ...law, first: before }, before);
    before = exact(next);
    return { steps: [aside(rule, chain(termName(naming, place), next, before), law.step)], value: before };
  });
  return joined(found, steps);
}

/** The terms at these places, after the steps that find the sequence. */
export function termsOf(
  sequence: Sequence,
  places: readonly number[],
  isStepped = false,
): Found<Expression[]> {
  const { law, naming, steps } = sequence;
  if (law.kind === 'recursive') {
    const progression = Math.min(...places) > NEAR && asProgression(sequence);
    return progression ? termsOf(progression, places) : byRecursion({ law, naming, steps }, places);
  }
  if (law.kind === 'explicit') {
    const at = (place: number): Found<Expression> =>
      workedOut(
        RULES.atPlace,
        termName(naming, place),
        formulaAt(law.formula, naming.index, place),
        relation(variable(naming.index), '=', number(place)),
      );
    return joined(places.map(at), steps);
  }
  if (isStepped) return byStepping({ law, naming, steps }, places);
  if (places.join() === '1')
    return {
      steps: steps.length > 0 ? steps : [aside(RULES.given, relation(termName(naming, 1), '=', law.first))],
      value: [exact(law.first)],
    };
  const at = (place: number): Found<Expression> =>
    workedOut(
      RULES.putIn,
      termName(naming, place),
      filledIn('term', law, number(place)),
      valuesPutIn(law, naming, number(place)),
    );
  return joined(places.map(at), [...steps, termFormulaStep(law, naming)]);
}

export function firstPlaces(sequence: Sequence, count: number, after = 0): number[] {
  if (count > MOST_TERMS) throw tooLarge('The number of terms is');
  return placesFrom(startOf(sequence) + after, count);
}
