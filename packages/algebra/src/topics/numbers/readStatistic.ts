import { type Expression, print } from '@algebra-photo-solver/notation';
import { labelOf, type Phrase, type Term } from '@algebra-photo-solver/questions';
import type { Found } from '../../plane/maths';
import { takeFacts } from '../../plane/points';
import type { Givens } from '../givens';
import { together } from '../together';
import type { Exercise } from '../topic';
import { type Deviation, deviationExercise } from './deviation';
import { familyIn, treesOf } from './families';
import { missingValueExercise, type Statistic, statisticExercise } from './statistics';
import { rationalsOf, takeList } from './values';

const DEVIATIONS: readonly Deviation[] = ['meanDeviation', 'variance', 'standardDeviation'];
const OFFERED: readonly Term[] = ['mean', 'median', 'mode', 'range', 'quartiles'];
const QUARTILES: readonly Statistic[] = ['lowerQuartile', 'median', 'upperQuartile'];
const STATISTICS: Partial<Record<Term, readonly Statistic[]>> = {
  mean: ['mean'],
  median: ['median'],
  mode: ['mode'],
  range: ['range'],
  lowerQuartile: ['lowerQuartile'],
  upperQuartile: ['upperQuartile'],
  interquartileRange: ['interquartileRange'],
  quartiles: QUARTILES,
  fiveNumbers: ['minimum', ...QUARTILES, 'maximum'],
};

/** A list, or the numbers that words describe. */
function takeData(givens: Givens): Found<Expression[]> | null {
  const fact = givens.fact('family');
  const family = fact && familyIn(fact);
  const trees = fact ? family && treesOf(family) : takeList(givens);
  takeFacts(
    givens,
    ['dataCount'],
    ({ values: [count] }) => count !== undefined && print(count) === `${trees?.length}`,
  );
  return trees && trees.length > 1 ? { steps: family?.steps ?? [], value: trees } : null;
}

/** Where neither is named, both are given. */
function samplesFor({ term, said }: Phrase): boolean[] {
  if (term === 'meanDeviation' || /population/i.test(said)) return [false];
  return /sample/i.test(said) ? [true] : [false, true];
}

export function takeStatistic(ask: Phrase, givens: Givens): Exercise | null {
  const {
    term,
    values: [named],
  } = ask;
  const stated = named?.kind === 'variable' && givens.fact('meanIs');
  if (stated) return missingValueExercise(stated, named.name, givens.conditions);
  const place = named && Number(print(named));
  const wanted = term === 'quartile' && place ? QUARTILES.slice(place - 1, place) : (STATISTICS[term] ?? []);
  const deviation = DEVIATIONS.find((each) => each === term);
  const data = deviation || wanted.length > 0 ? takeData(givens) : null;
  const values = data && rationalsOf(data.value);
  if (!values) return null;
  const [first, ...others] = deviation
    ? samplesFor(ask).map((isSample) => deviationExercise(deviation, values, isSample, givens.conditions))
    : wanted.map((each) => statisticExercise(each, data.value, values, givens.conditions));
  if (!first) return null;
  const exercise = others.length > 0 ? together([first, ...others]) : first;
  const unasked = OFFERED.filter((name) => !givens.question.asks.some((each) => each.term === name));
  return {
    ...exercise,
    work() {
      const worked = exercise.work();
      return { ...worked, steps: [...data.steps, ...worked.steps] };
    },
    alternatives: () => unasked.map((name) => ({ label: labelOf(name), note: `find the ${name}` })),
  };
}
