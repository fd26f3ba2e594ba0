import {
  apply,
  type Expression,
  isExpression,
  nodesOf,
  sameTree,
  variable,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { titled } from '../../plane/features';
import { either, type Reader, type Readers, topicOf } from '../../plane/readers';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { callsOnly, type Definitions, hasInverse, takeDefinitions, withCalls } from './definitions';
import { throughFormulas } from './equations';
import { FUNCTIONS } from './rules';
import { valueExercise } from './values';

/** What is meant where no call is named: the function that is built from the others, or the only one. */
function implied(definitions: Definitions): Expression | null {
  const all = Object.values(definitions);
  const built = all.filter(({ formula }) => callsOnly(formula, definitions));
  const [only, another] = built.length > 0 ? built : all;
  return only && !another ? apply(only.name, only.parameters.map(variable)) : null;
}

function value(givens: Givens, { values: [asked] }: Phrase): Exercise | null {
  const definitions = takeDefinitions(givens);
  const [built] = Object.values(definitions).filter(({ formula }) => callsOnly(formula, definitions));
  // "where f(x) and g(x) are given"
  if (built)
    givens.takeWhere((given) =>
      nodesOf(built.formula).some((node) => node.kind === 'apply' && sameTree(node, given)),
    );
  const listed = asked
    ? [asked]
    : givens.takeAll('call', 'list').flatMap((given) => (given.kind === 'list' ? given.items : given));
  const named =
    listed.length > 0 ? listed.map((each) => withCalls(each, definitions)) : [implied(definitions)];
  const letters = new Set(Object.values(definitions).flatMap(({ parameters }) => parameters));
  const inputs = [...letters].flatMap((name) => {
    const input = givens.assigned(name);
    return input ? [[name, input] as const] : [];
  });
  const exercises: Exercise[] = [];
  for (const tree of named) {
    if (!tree || !isExpression(tree) || !callsOnly(tree, definitions) || hasInverse(tree)) return null;
    const wanted = substitute(tree, Object.fromEntries(inputs));
    const isOwnFormula = Object.values(definitions).some(
      ({ written, formula }) =>
        sameTree(written.sides[0] as Expression, wanted) && !callsOnly(formula, definitions),
    );
    if (isOwnFormula || (inputs.length > 0 && wanted === tree)) return null;
    exercises.push(valueExercise(wanted, definitions, givens.conditions));
  }
  // A heading may name the operation: "Divide. Find (f/g)(x)."
  givens.alsoAsks('divide', 'expand', 'combine');
  const [first, ...others] = exercises;
  return first ? (others.length > 0 ? titled('Function values', [first, ...others]) : first) : null;
}

const named: Reader = (givens, ask) =>
  value(
    givens,
    givens.alsoAsks('value').length === 1
      ? (givens.question.asks.find(({ term }) => term === 'value') ?? ask)
      : ask,
  );

const READERS: Readers = {
  value: either(throughFormulas, value),
  solveFor: either(throughFormulas, value),
  solve: either(throughFormulas, value),
  solutions: throughFormulas,
  evaluate: value,
  simplify: value,
  divide: named,
  expand: named,
  combine: named,
  unasked: either(throughFormulas, value),
};

/** Functions given by a formula: their values and their properties. */
export const functions = topicOf(FUNCTIONS, READERS);
