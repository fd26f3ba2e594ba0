import exponents from './exponents.json';
import fractions from './fractions.json';
import inequalities from './inequalities.json';
import linearEquations from './linear-equations.json';
import orderOfOperations from './order-of-operations.json';
import polynomials from './polynomials.json';
import quadratics from './quadratics.json';
import radicals from './radicals.json';
import { topicsSchema } from './schema';

/** In teaching order. */
export const TOPICS = topicsSchema.parse([
  orderOfOperations,
  fractions,
  exponents,
  radicals,
  linearEquations,
  inequalities,
  polynomials,
  quadratics,
]);
