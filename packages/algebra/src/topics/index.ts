import { type Expression, isExpression, nodesOf, variablesOf } from '@algebra-photo-solver/notation';
import { isTerm, type Question } from '@algebra-photo-solver/questions';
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

/** Every other topic needs a fact, an ask or a notation of its own, or a relation between two letters. */
const OF_PLAIN_ALGEBRA = TOPICS.filter((topic) =>
  [polynomials, logarithms, complexNumbers, drills, approximations].includes(topic),
);

const PLAIN_KINDS: ReadonlySet<Expression['kind']> = new Set([
  'number',
  'mixed',
  'variable',
  'sum',
  'negate',
  'product',
  'fraction',
  'divide',
  'power',
  'root',
]);

function isPlainAlgebra({ givens, asks, facts, options, conditions }: Question): boolean {
  const [given, ask] = [givens[0], asks[0]];
  if (!given || !ask || givens.length + asks.length + facts.length + options.length > 2) return false;
  return (
    conditions.method === null &&
    ask.values.length === 0 &&
    isTerm(ask.term, 'unasked', 'simplify', 'evaluate', 'expand', 'factor', 'solve') &&
    (isExpression(given) || (given.kind === 'relation' && variablesOf(given).length === 1)) &&
    nodesOf(given).every(({ kind }) => PLAIN_KINDS.has(kind))
  );
}

/** The topics that could take a question, in order. */
export function topicsFor(question: Question): readonly Topic[] {
  return isPlainAlgebra(question) ? OF_PLAIN_ALGEBRA : TOPICS;
}
