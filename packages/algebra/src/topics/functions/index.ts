import { either, type Readers, topicOf } from '../../plane/readers';
import { rulesById } from '../../steps/step';
import { ASYMPTOTES } from './asymptoteRules';
import { readBackwards, readShown, readValues, readValueThenEquation } from './calls';
import { readEquation } from './equations';
import { readImagePoint, readThroughInput } from './implicit';
import { INVERSES } from './inverseRules';
import { MOVES } from './moveRules';
import { readCompared, readDescribing, readMoved } from './moving';
import { claims, graph, PROPERTY_READERS, readMissingInput } from './properties';
import { PROPERTIES } from './propertyRules';
import { RELATIONS } from './relationRules';
import { FUNCTIONS } from './rules';

const values = either(
  readMoved,
  readCompared,
  readBackwards,
  readValueThenEquation,
  readEquation,
  readValues,
  readThroughInput,
  readMissingInput,
);

/** Under a heading that names the operation, what is asked comes next. */
const underHeading = either((givens, ask) => {
  const [asked, another] = givens.alsoAsks('value');
  return another ? null : readValues(givens, asked ?? ask);
});

const READERS: Readers = {
  ...PROPERTY_READERS,
  value: either(values, (givens, ask) =>
    givens.alsoAsks('excludedInputs').length > 0 ? PROPERTY_READERS.excludedInputs(givens, ask) : null,
  ),
  solveFor: values,
  solve: values,
  solutions: readEquation,
  evaluate: readValues,
  simplify: readValues,
  divide: underHeading,
  expand: underHeading,
  combine: underHeading,
  transformations: either(readMoved, readDescribing),
  equationOf: either(readMoved, PROPERTY_READERS.equationOf),
  imagePoint: readImagePoint,
  whether: claims,
  prove: either(claims, readShown),
  graph,
  unasked: either(readMoved, readCompared, claims, readEquation, readValues, graph),
};

const BOOKS = [FUNCTIONS, PROPERTIES, INVERSES, ASYMPTOTES, RELATIONS, MOVES];

/** Functions and relations: their values, their properties and their graphs. */
export const functions = topicOf(rulesById(BOOKS), READERS);
