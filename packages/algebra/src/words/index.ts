import type { Worked } from '../types';
import { comparedAmounts } from './kinds/comparisons';
import { namedValues, pricedItems } from './kinds/items';
import { solutions, twoInvestments } from './kinds/mixtures';
import { MOTION_PLOTS } from './kinds/motion';
import { consecutiveIntegers, oneNumber, twoNumbers, whatPercent } from './kinds/numbers';
import { percentChange, percentCharge, shareOfIncome, shareOfWhole, simpleInterest } from './kinds/percent';
import { shapeMeasures } from './kinds/shapes';
import { comparedWithStated } from './kinds/statedAmount';
import { anglePair, leaningLadder, rightTriangle, triangleAngles, triangleSides } from './kinds/triangles';
import type { Model } from './model';
import { normalised, NOT_UNDERSTOOD } from './reading/story';
import { workModel } from './work';

/** Each reads the whole text as its own kind of problem, or throws NOT_UNDERSTOOD. The most general comes last. */
const KINDS: readonly ((text: string) => Model)[] = [
  whatPercent,
  oneNumber,
  consecutiveIntegers,
  twoNumbers,
  namedValues,
  pricedItems,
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

function modelOf(text: string): Model {
  for (const read of KINDS) {
    try {
      const model = read(text);
      if (model.asked.length > 0 && model.facts.length === model.quantities.length) return model;
    } catch (error) {
      if (error !== NOT_UNDERSTOOD) throw error;
    }
  }
  throw NOT_UNDERSTOOD;
}

/** Throws a Decline unless every number and relation in the text is accounted for. */
export function workWordProblem(text: string): Worked {
  return workModel(modelOf(normalised(text)));
}
