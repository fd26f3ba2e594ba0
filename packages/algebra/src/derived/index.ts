import type { Derivation } from './derivation';
import { described } from './described';
import { alreadyInForm, combined, coordinate, selected, shown } from './narrowing';
import { afterConstants, byCancelling } from './stages';

/** Each asks something simpler than it was asked, so they end. */
export const DERIVATIONS: readonly Derivation[] = [
  shown,
  described,
  selected,
  coordinate,
  combined,
  alreadyInForm,
  afterConstants,
  byCancelling,
];
