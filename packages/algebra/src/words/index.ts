import { withinBudget } from '../core/limits';
import type { Rounding, Worked } from '../types';
import { separateRounding } from '../wording';
import { anglePair, triangleAngles } from './kinds/angles';
import { twoBundles } from './kinds/bundles';
import { percentCharge } from './kinds/charges';
import { comparedAmounts } from './kinds/comparisons';
import { simpleInterest } from './kinds/interest';
import { namedValues, pricedItems } from './kinds/items';
import { solutions, twoInvestments } from './kinds/mixtures';
import { MOTION_PLOTS } from './kinds/motion';
import { consecutiveIntegers, oneNumber, twoNumbers, whatPercent } from './kinds/numbers';
import { percentChange, shareOfIncome, shareOfWhole } from './kinds/percent';
import { priceOfOne, twoPieces } from './kinds/sharing';
import { shapeMeasures } from './kinds/shapes';
import { comparedWithStated } from './kinds/statedAmount';
import { leaningLadder, rightTriangle, triangleSides } from './kinds/triangles';
import type { Model } from './model';
import { misread, need, normalised, NOT_UNDERSTOOD } from './reading/story';
import { workModel } from './work';

/** Each reads the whole text as its own kind of problem, or throws NOT_UNDERSTOOD. */
const KINDS: readonly ((text: string) => Model)[] = [
  whatPercent,
  oneNumber,
  consecutiveIntegers,
  twoNumbers,
  namedValues,
  pricedItems,
  twoBundles,
  priceOfOne,
  twoPieces,
  solutions,
  twoInvestments,
  simpleInterest,
  percentCharge,
  percentChange,
  shareOfWhole,
  shareOfIncome,
  anglePair,
  triangleAngles,
  triangleSides,
  rightTriangle,
  leaningLadder,
  shapeMeasures,
  ...MOTION_PLOTS,
  comparedWithStated,
  comparedAmounts,
];

function modelsOf(text: string): Model[] {
  return KINDS.flatMap((read) => {
    try {
      const model = read(text);
      return model.asked.length > 0 && model.facts.length === model.quantities.length ? [model] : [];
    } catch (error) {
      if (error !== NOT_UNDERSTOOD) throw error;
      return [];
    }
  });
}

function numbersIn({ finalAnswer }: Worked): string {
  return String(finalAnswer.match(/-?\d+(?:[./]\d+)?/g)?.sort());
}

/** Throws a Decline unless every number and relation is accounted for, and every reading gives one answer. */
export function workWordProblem(text: string, noted: Rounding | null): Worked {
  const { story, rounding } = separateRounding(text);
  const plain = normalised(story);
  return withinBudget(() => {
    const [worked = misread(), ...others] = modelsOf(plain).map((model) =>
      workModel(model, plain.includes('%'), noted ?? rounding),
    );
    need(others.every((other) => numbersIn(other) === numbersIn(worked)));
    return worked;
  });
}
