import { rulebook } from '../steps/step';
import { ABOUT_FRACTIONS, ABOUT_TERMS } from './sentences/algebra';
import { ABOUT_NUMBERS } from './sentences/numbers';
import { ABOUT_POWERS } from './sentences/powers';

/** After its own mentions, a step of the simplifier has one more: "before = after". */
export const SIMPLIFY = rulebook('simplify', {
  ...ABOUT_NUMBERS,
  ...ABOUT_FRACTIONS,
  ...ABOUT_TERMS,
  ...ABOUT_POWERS,
});

export type RuleName = keyof typeof SIMPLIFY;
