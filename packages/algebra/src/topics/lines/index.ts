import { print } from '@algebra-photo-solver/notation';
import { isTerm, type Phrase } from '@algebra-photo-solver/questions';
import { either, firstRead, isAbout, type Reader, type Readers, topicOf } from '../../plane/readers';
import { titled } from '../../plane/features';
import { isName } from '../../plane/points';
import { asksForLetters, requirementExercise } from '../../plane/requirement';
import { PLANE } from '../../plane/rules';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { readCircle } from './circle';
import { centreExercise, circleEquationExercise, widthExercise } from './circleTasks';
import { graphExercise } from './graph';
import { intersectionExercise } from './intersections';
import { claim, interceptsAsked, lineEquation, lineSlope, position, solutionCount } from './lineTasks';
import { membershipExercise } from './membership';
import { REQUIREMENTS } from './missing';
import {
  distance,
  equidistantPoint,
  midpoint,
  otherEnd,
  quadrants,
  section,
  sectionRatio,
} from './pointTasks';
import { LINES } from './rules';
import { someSolutions } from './samples';
import { triangleExercise } from './triangles';
import { centroidExercise, shapeExercise } from './shapes';

function circleEquation(givens: Givens): Exercise | null {
  const form = givens.has('standardForm') ? 'standard' : givens.has('generalForm') ? 'general' : null;
  const circle = readCircle(givens);
  givens.alsoAsks('equationOf');
  return circle && circleEquationExercise(circle, form);
}

function ofCircle(givens: Givens, { term }: Phrase): Exercise | null {
  const circle = readCircle(givens);
  if (!circle) return null;
  const asked =
    term === 'centre'
      ? centreExercise(circle, givens)
      : widthExercise(circle, term === 'radius' ? 'Radius' : 'Diameter', givens);
  const isRewritten =
    !givens.question.asks.some((ask) => ask.term === 'equationOf') &&
    term === 'centre' &&
    givens.has('standardForm');
  return isRewritten ? titled('Circle', [circleEquationExercise(circle, 'standard'), asked]) : asked;
}

function equation(givens: Givens): Exercise | null {
  if (isAbout(givens, 'parabola', 'quadratic', 'polynomial')) return null;
  // A line through a circle's points is not what "the equation of the circle" asks for, though a tangent is.
  const isCircle = isAbout(givens, 'circle');
  return firstRead(
    givens,
    isCircle && !isAbout(givens, 'tangentLine') ? [circleEquation] : [lineEquation, circleEquation],
  );
}

function missingLetters(givens: Givens, ask: Phrase): Exercise | null {
  if (!asksForLetters(ask)) return null;
  const unknowns = givens.question.asks.flatMap(({ values }) => values.map((value) => print(value)));
  givens.takeWhere((given) => isName(given) && !unknowns.includes(print(given)));
  return firstRead(
    givens,
    REQUIREMENTS.map((read) => (trial: Givens) => requirementExercise(read(trial, unknowns), trial)),
  );
}

/** "Find AB", and "find the coordinates of M" beside what M is. */
function named(givens: Givens, ask: Phrase): Exercise | null {
  const [name] = ask.values;
  if (!name || !isName(name)) return null;
  const other = givens.question.asks.find(({ term }) => term !== 'value');
  if (!other) return print(name).length === 2 ? distance(givens) : otherEnd(givens);
  if (
    givens.question.asks.length > 2 ||
    print(name).length > 1 ||
    !isTerm(other.term, 'midpoint', 'section', 'intersection', 'linesMeet', 'crossesAxis', 'centre')
  )
    return null;
  givens.taken.add(ask);
  givens.taken.add(other);
  return READERS[other.term]?.(givens, other) ?? null;
}

/** "Write in standard form", "find the line through these points" and "a linear function with …" name no task. */
function unnamed(givens: Givens): Exercise | null {
  return isAbout(
    givens,
    'standardForm',
    'generalForm',
    'inForm',
    'line',
    'linear',
    'circle',
    'through',
    'equationOf',
  )
    ? equation(givens)
    : null;
}

const graph: Reader = (givens, ask) => graphExercise(ask, givens);
const intercepts: Reader = (givens, ask) => interceptsAsked(ask, givens);

const READERS: Readers = {
  slope: either(position, lineSlope),
  xIntercept: intercepts,
  yIntercept: intercepts,
  intercepts,
  crossesAxis: intercepts,
  equationOf: equation,
  slopeInterceptForm: lineEquation,
  pointSlopeForm: lineEquation,
  perpendicularBisector: lineEquation,
  parallelOrPerpendicular: position,
  natureOfRoots: solutionCount,
  consistency: solutionCount,
  whether: either(shapeExercise, claim),
  shapeKind: shapeExercise,
  centroid: centroidExercise,
  solutions: membershipExercise,
  intersection: intersectionExercise,
  linesMeet: intersectionExercise,
  quadrant: quadrants,
  someSolutions,
  triangleMeasure: triangleExercise,
  distance,
  midpoint,
  otherEndpoint: otherEnd,
  section,
  trisection: section,
  sectionRatio,
  centre: ofCircle,
  radius: ofCircle,
  diameter: ofCircle,
  graph: either(graph, (givens) => (givens.alsoAsks('quadrant').length > 0 ? quadrants(givens) : null)),
  value: either(missingLetters, named),
  equidistantPoint,
  solveFor: missingLetters,
  unasked: either(unnamed, missingLetters, graph, (givens) =>
    isAbout(givens, 'located') ? quadrants(givens) : null,
  ),
};

/** Points, lines and circles in the coordinate plane. */
export const lines = topicOf({ ...PLANE, ...LINES }, READERS);
