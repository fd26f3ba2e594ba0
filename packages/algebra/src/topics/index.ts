import { approximations } from './approximations';
import { complexNumbers } from './complexNumbers';
import { drills } from './drills';
import { forms } from './forms';
import { functions } from './functions';
import { givenEquations } from './givenEquations';
import { lines } from './lines';
import { logarithms } from './logarithms';
import { numbers } from './numbers';
import { polynomials } from './polynomials';
import { quadratics } from './quadratics';
import { regions } from './regions';
import { sequences } from './sequences';
import { solutionSets } from './solutionSets';
import { trigonometry } from './trigonometry';
import type { Topic } from './topic';

/** The first that takes an ask, and can work it, answers it. */
export const TOPICS: readonly Topic[] = [
  sequences,
  trigonometry,
  lines,
  quadratics,
  regions,
  polynomials,
  functions,
  logarithms,
  numbers,
  complexNumbers,
  drills,
  givenEquations,
  solutionSets,
  forms,
  approximations,
];
