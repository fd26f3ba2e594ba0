import { FORMS } from './askedForm';
import { FAULTS } from './core/faults';
import { FACTORING } from './factoring/rulebook';
import { METHODS } from './methods';
import { SIMPLIFY } from './simplifying/rulebook';
import { BALANCE } from './solving/sentences/balance';
import { CHECKING } from './solving/sentences/checking';
import { SOLVE } from './solving/sentences/equations';
import { FOLDING } from './steps/fold';
import { type Rulebook, rulesById } from './steps/step';
import { EQUATIONS } from './topics/equations/rulebook';
import { EXPRESSIONS } from './topics/expressions/rulebook';
import { INEQUALITIES } from './topics/inequalities/rulebook';
import { SYSTEMS } from './topics/systems/rulebook';
import { STATEMENTS } from './workStatement';

const BOOKS: readonly Rulebook[] = [
  FOLDING,
  FAULTS,
  SIMPLIFY,
  FACTORING,
  BALANCE,
  SOLVE,
  CHECKING,
  EXPRESSIONS,
  EQUATIONS,
  INEQUALITIES,
  SYSTEMS,
  STATEMENTS,
  METHODS,
  FORMS,
];

/** Every rule that `workTask` and the toolkit use, by its id. */
export const BASE_RULES: Rulebook = rulesById(BOOKS);
