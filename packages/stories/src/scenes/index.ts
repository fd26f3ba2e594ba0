import type { Scene } from '../model';
import { ageProblem } from './ages';
import { blendProblem } from './blends';
import { bundleProblem } from './bundles';
import { chargeProblem } from './charges';
import { dataProblem } from './data';
import { figureProblem } from './figures';
import { borderProblem } from './figures/borders';
import { formulaProblem } from './formulas';
import { growthProblem } from './growth';
import { interestProblem } from './interest';
import { motionProblem } from './motion';
import { multipleProblem } from './multiples';
import { numberProblem } from './numbers';
import { partsProblem } from './parts';
import { percentProblem } from './percents';
import { progressionProblem } from './progressions';
import { unitRateProblem } from './unitRates';
import { variationProblem } from './variation';
import { shareProblem } from './shares';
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
  interestProblem,
  growthProblem,
  chargeProblem,
  multipleProblem,
  formulaProblem,
  variationProblem,
  dataProblem,
  progressionProblem,
  unitRateProblem,
];
