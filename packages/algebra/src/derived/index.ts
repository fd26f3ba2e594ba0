import type { Derivation } from './derivation';
import { described } from './described';
import {
  alreadyInForm,
  combined,
  coordinate,
  counted,
  extremeInteger,
  selected,
  shown,
  wholeOnly,
} from './narrowing';
import { byItsEquation, ends, fromInverse, hence, standardNumber, withToldFeatures } from './restated';
import { afterConstants, byCancelling } from './stages';

/** Each asks something simpler than it was asked, so they end. */
export const DERIVATIONS: readonly Derivation[] = [
  shown,
  described,
  selected,
  coordinate,
  counted,
  combined,
  alreadyInForm,
  standardNumber,
  ends,
  fromInverse,
  byItsEquation,
  wholeOnly,
  extremeInteger,
  hence,
  withToldFeatures,
  afterConstants,
  byCancelling,
];
