import { withinBudget, type Rounding, type Worked, separateRounding } from './engine';
import { workGivenEquations } from './givenEquations';
import { anglePair, triangleAngles } from './kinds/angles';
import { twoBundles } from './kinds/bundles';
import { percentCharge } from './kinds/charges';
import { comparedAmounts } from './kinds/comparisons';
import { feeAndRate } from './kinds/fees';
import { simpleInterest } from './kinds/interest';
import { namedValues, pricedItems } from './kinds/items';
import { solutions, twoInvestments } from './kinds/mixtures';
import { MOTION_PLOTS } from './kinds/motion';
import { consecutiveIntegers, oneNumber, severalNumbers, twoNumbers, whatPercent } from './kinds/numbers';
import { stepsOnANumber } from './kinds/numberSteps';
import { oneAge } from './kinds/oneAge';
import { afterPercentChange, percentChange, shareOfIncome, shareOfWhole } from './kinds/percent';
import { countsInRatio, wholeFromPart } from './kinds/ratios';
import { equalShares, priceOfOne, twoPieces } from './kinds/sharing';
import { shapeMeasures } from './kinds/shapes';
import { comparedWithStated } from './kinds/statedAmount';
import { leaningLadder, rightTriangle, triangleSides } from './kinds/triangles';
import { workingTogether } from './kinds/workRates';
import type { Model } from './model';
import { misread, need, normalised, understood } from './reading/story';
import { storyModels } from './stories';
import { workModel } from './work';

/** Each reads the whole text as its own kind of problem, or declines with `misread`. */
const KINDS: readonly ((text: string) => Model)[] = [
  whatPercent,
  oneNumber,
  consecutiveIntegers,
  twoNumbers,
  severalNumbers,
  stepsOnANumber,
  countsInRatio,
  wholeFromPart,
  namedValues,
  pricedItems,
  twoBundles,
  priceOfOne,
  equalShares,
  twoPieces,
  feeAndRate,
  workingTogether,
  solutions,
  twoInvestments,
  simpleInterest,
  percentCharge,
  percentChange,
  afterPercentChange,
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
  oneAge,
];

function modelsOf(text: string): Model[] {
  return [...KINDS.flatMap((read) => understood(() => read(text))), ...storyModels(text)].filter(
    ({ asked, facts, quantities }) => asked.length > 0 && facts.length === quantities.length,
  );
}

function numbersIn({ finalAnswer }: Worked): string {
  return String(finalAnswer.match(/-?\d+(?:[./]\d+)?/g)?.sort());
}

/** Throws a Decline unless every number and relation is accounted for, and every reading gives one answer. */
export function workWordProblem(text: string, noted: Rounding | null): Worked {
  const { story, rounding } = separateRounding(text);
  const plain = normalised(story);
  return withinBudget(() => {
    const evaluated = (noted ?? rounding) ? null : workGivenEquations(story);
    if (evaluated) return evaluated;
    const [worked = misread(), ...others] = modelsOf(plain).map((model) =>
      workModel(model, plain.includes('%'), noted ?? rounding),
    );
    need(others.every((other) => numbersIn(other) === numbersIn(worked)));
    return worked;
  });
}
