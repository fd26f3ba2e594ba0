import type { Scene } from '../model';
import { ageProblem } from './ages';
import { blendProblem } from './blends';
import { bundleProblem } from './bundles';
import { chargeProblem } from './charges';
import { dataProblem, neededScoreProblem } from './data';
import { figureProblem } from './figures';
import { borderProblem } from './figures/borders';
import { formulaProblem } from './formulas';
import { growthProblem } from './growth';
import { interestProblem } from './interest';
import { motionProblem } from './motion';
import { multipleProblem } from './multiples';
import { numberProblem } from './numbers';
import { partsProblem } from './parts';
import { patternProblem } from './patterns';
import { percentProblem } from './percents';
import { progressionProblem } from './progressions';
import { unitRateProblem } from './unitRates';
import { variationProblem } from './variation';
import { remainderProblem, sampleProblem, shareProblem } from './shares';
import { tariffProblem } from './tariffs';
import { tradeOffProblem } from './tradeOffs';
import { workProblem } from './work';

/** The kinds of problem that have formulas of their own. */
export const SCENES: readonly Scene[] = [
  numberProblem,
  ageProblem,
  partsProblem,
  tradeOffProblem,
  borderProblem,
  figureProblem,
  blendProblem,
  bundleProblem,
  workProblem,
  motionProblem,
  percentProblem,
  shareProblem,
  remainderProblem,
  sampleProblem,
  interestProblem,
  growthProblem,
  chargeProblem,
  tariffProblem,
  multipleProblem,
  formulaProblem,
  variationProblem,
  dataProblem,
  neededScoreProblem,
  progressionProblem,
  patternProblem,
  unitRateProblem,
];
