import { isExpression, print, type Statement, variable, variablesOf } from '@algebra-photo-solver/notation';
import { isOfSort, type Phrase } from '@algebra-photo-solver/questions';
import { Decline } from '../../core/decline';
import { either, firstRead, isAbout, type Reader, type Readers, topicOf } from '../../plane/readers';
import { takeCurves } from '../../plane/curve';
import { features, isToBeGraphed, titled } from '../../plane/features';
import { AXES, interceptExercise } from '../../plane/intercepts';
import { isMet } from '../../plane/maths';
import { takeMentions } from '../../plane/points';
import { asksForLetters, requirementExercise } from '../../plane/requirement';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { patternExercise, turnRequirement } from './missing';
import {
  discriminantExercise,
  discriminantRequirement,
  natureExercise,
  takeDemand,
  takeDemandOn,
} from './discriminant';
import { directrixExercise, focusExercise } from './focus';
import { fromPointsExercise } from './fromPoints';
import { fromRootsExercise } from './fromRoots';
import { type Parabola, parabolaOf, readParabola, turnOf } from './parabola';
import { type Quadratic, readMeeting, readQuadratic } from './quadratic';
import { relatedRootsRequirement } from './relatedRoots';
import { QUADRATICS } from './rules';
import {
  axisExercise,
  CHIPS,
  drawParabola,
  extremeExercise,
  extremeFor,
  openingExercise,
  vertexExercise,
  wayOf,
} from './vertex';
import { perfectSquareExercise, rewritingExercise, standardFormFor, takePattern } from './vertexForm';
import { combinationExercise, combinationRequirement, symmetricExercise } from './vieta';

function ofParabola(make: (parabola: Parabola, givens: Givens, ask: Phrase) => Exercise | null): Reader {
  return (givens, ask) => {
    const parabola = readParabola(givens);

    return parabola && make(parabola, givens, ask);
  };
}

function ofQuadratic(make: (quadratic: Quadratic, givens: Givens) => Exercise | null): Reader {
  return (givens) => {
    const quadratic = readQuadratic(givens);
    takeMentions(givens, 'discriminant', 'zeros', 'solutions');
    return quadratic && make(quadratic, givens);
  };
}

/** The parabola in the form that the question names, if it names one. */
function rewriting(parabola: Parabola, givens: Givens): Exercise | null {
  const shown = takePattern(givens, parabola);
  const isStandard = givens.has('standardForm');
  const isVertex = givens.alsoAsks('vertexForm').length > 0;
  const form =
    shown ??
    (isVertex
      ? 'vertex'
      : givens.has('generalForm')
        ? 'expanded'
        : isStandard && parabola.curve.named
          ? standardFormFor(parabola)
          : null);
  if (!form) return null;
  return rewritingExercise(
    parabola,
    form,
    isStandard ? 'Standard form' : form === 'vertex' ? 'Vertex form' : 'General form',
  );
}

/** A limit such as t ≥ 0 changes nothing about a vertex that lies within it, and is a maximum or minimum there too. */
function takeLimitsMet(parabola: Parabola, givens: Givens): void {
  const isLimit = (given: Statement): boolean =>
    isOfSort(given, 'inequality') && variablesOf(given).join() === parabola.letter;
  if (!givens.question.givens.some(isLimit)) return;
  const lacking = wayOf(parabola).value === 'up' ? 'maximum' : 'minimum';
  if (givens.question.asks.some(({ term }) => term === lacking)) return;
  givens.takeWhere(
    (given) => isLimit(given) && isMet(given, { [parabola.letter]: turnOf(parabola).value[0] }),
  );
}

/** "Write it in this form, and hence find …" */
function afterRewriting(make: (parabola: Parabola, givens: Givens, ask: Phrase) => Exercise | null): Reader {
  return ofParabola((parabola, givens, ask) => {
    takeLimitsMet(parabola, givens);
    const isFirst = givens.question.asks.find(({ term }) => term !== 'graph') === ask;
    const [first, second] = [isFirst ? rewriting(parabola, givens) : null, make(parabola, givens, ask)];
    return first && second ? titled('Parabola', [first, second]) : second;
  });
}

function vertex(parabola: Parabola, givens: Givens, { said }: Phrase): Exercise {
  const claimed = /max|high/i.test(said) ? 'Maximum' : /min|low/i.test(said) ? 'Minimum' : null;
  if (claimed && (parabola.isSideways || claimed !== extremeFor(wayOf(parabola).value)))
    throw new Decline(
      'unsupported',
      `This parabola has no ${claimed.toLowerCase()} point. Ask for its vertex.`,
    );
  return vertexExercise(parabola, givens);
}

/** "The equation of the axis of symmetry" */
function lineOfParabola(parabola: Parabola, givens: Givens): Exercise | null {
  if (takeMentions(givens, 'axisOfSymmetry')) return axisExercise(parabola);
  return takeMentions(givens, 'directrix') ? directrixExercise(parabola) : null;
}

function extreme(parabola: Parabola, givens: Givens, { term }: Phrase): Exercise | null {
  const isOpen = givens.alsoAsks('extremum').length > 0;
  if (isOpen) givens.alsoAsks('whether', 'maximum', 'minimum');
  return extremeExercise(parabola, isOpen ? null : term === 'maximum' ? 'Maximum' : 'Minimum', givens);
}

function opening(parabola: Parabola, givens: Givens): Exercise | null {
  const isOpen = givens.alsoAsks('opening').length > 0;
  const claimed = isOpen ? null : givens.has('opensUp') ? 'up' : givens.has('opensDown') ? 'down' : null;
  givens.alsoAsks('whether');
  return isOpen || claimed ? openingExercise(parabola, claimed) : null;
}

function graph(parabola: Parabola, givens: Givens, ask: Phrase): Exercise | null {
  if (!isToBeGraphed(ask, parabola.curve, givens)) return null;
  const covered = ['vertex', 'axisOfSymmetry', 'intercepts', 'xIntercept', 'yIntercept'] as const;
  givens.alsoAsks(...covered);
  takeMentions(givens, ...covered);
  return features('Graph of a parabola', parabola.curve, {
    parts: [
      vertexExercise(parabola, givens),
      axisExercise(parabola),
      ...AXES.map((axis) => interceptExercise(parabola.curve, axis, givens)),
    ],
    chips: CHIPS,
    draw: () => drawParabola(parabola),
  });
}

function completing(parabola: Parabola, givens: Givens): Exercise | null {
  const isCompleting = givens.conditions.method === 'completing-the-square';
  if (isCompleting && parabola.curve.named) return rewritingExercise(parabola, 'vertex', 'Vertex form');
  return givens.has('perfectSquare') || isCompleting ? perfectSquareExercise(parabola, givens) : null;
}

function nature(quadratic: Quadratic, givens: Givens): Exercise | null {
  const isOpen = givens.alsoAsks('natureOfRoots').length > 0;
  const claimed = isOpen ? null : takeDemand(givens);
  givens.alsoAsks('whether');
  return isOpen || claimed ? natureExercise(quadratic, claimed) : null;
}

function equation(givens: Givens): Exercise | null {
  if (!isAbout(givens, 'quadratic', 'parabola', 'vertex', 'focus')) return null;
  const isVertex = givens.alsoAsks('vertexForm').length > 0;
  const form =
    takePattern(givens, { a: variable('a'), letter: 'x' }) ??
    (isVertex ? 'vertex' : givens.has('generalForm') ? 'expanded' : null);
  const isFunction = isAbout(givens, 'function');

  givens.alsoAsks('equationOf');
  const written =
    isFunction || isAbout(givens, 'parabola')
      ? 'function'
      : isAbout(givens, 'polynomial')
        ? 'polynomial'
        : 'equation';
  return firstRead(givens, [
    (trial) => fromPointsExercise(trial, form, isFunction),
    (trial) => (form === 'vertex' ? null : fromRootsExercise(trial, written)),
  ]);
}

function missingLetters(givens: Givens, ask: Phrase): Exercise | null {
  if (!asksForLetters(ask)) return null;
  const unknowns = givens.question.asks.flatMap(({ values }) => values.map((value) => print(value)));
  const quadratic = isAbout(givens, 'tangentLine') ? readMeeting(givens) : readQuadratic(givens, unknowns);
  if (!quadratic) return null;
  takeMentions(givens, 'zeros', 'solutions', 'discriminant');
  const demand = takeDemandOn(givens);
  return requirementExercise(
    demand ? discriminantRequirement(quadratic, demand) : combinationRequirement(quadratic, givens),
    givens,
  );
}

function fromRelatedRoots(givens: Givens, ask: Phrase): Exercise | null {
  const unknowns = givens.question.asks.flatMap(({ values }) => values.map((value) => print(value)));
  takeMentions(givens, 'zeros', 'solutions');
  return asksForLetters(ask) ? requirementExercise(relatedRootsRequirement(givens, unknowns), givens) : null;
}

function fromTurn(givens: Givens, ask: Phrase): Exercise | null {
  const [curve, another] = asksForLetters(ask) ? takeCurves(givens) : [];
  const parabola = curve && !another ? parabolaOf(curve) : null;
  return parabola && requirementExercise(turnRequirement(parabola, givens), givens);
}

/** "… can be written in the form (x + a)^2 + b. Find a and b." */
function lettersOfForm(parabola: Parabola, givens: Givens, ask: Phrase): Exercise | null {
  const [pattern] = givens.fact('inForm')?.values ?? [];
  givens.has('isInteger');
  return pattern && asksForLetters(ask) ? patternExercise(parabola, pattern, givens) : null;
}

function symmetric(givens: Givens, { values: [wanted], said }: Phrase): Exercise | null {
  const letters = givens.fact('namedRoots')?.values.map((value) => print(value));
  const quadratic = letters && readQuadratic(givens);
  return quadratic && wanted && isExpression(wanted)
    ? symmetricExercise(quadratic, letters, wanted, said, givens)
    : null;
}

const READERS: Readers = {
  vertex: afterRewriting(vertex),
  axisOfSymmetry: afterRewriting(axisExercise),
  whereItOccurs: ofParabola((parabola) => ({ ...axisExercise(parabola), label: 'At' })),
  maximum: afterRewriting(extreme),
  minimum: afterRewriting(extreme),
  extremum: afterRewriting(extreme),
  opening: ofParabola(opening),
  focus: ofParabola(focusExercise),
  directrix: ofParabola(directrixExercise),
  vertexForm: either(ofParabola(rewriting), equation),
  graph: ofParabola(graph),
  discriminant: ofQuadratic(discriminantExercise),
  natureOfRoots: ofQuadratic(nature),
  sumOfRoots: ofQuadratic((quadratic, givens) => combinationExercise(quadratic, 'sum', givens)),
  productOfRoots: ofQuadratic((quadratic, givens) => combinationExercise(quadratic, 'product', givens)),
  sumAndProduct: either(
    ofQuadratic((quadratic, givens) =>
      titled('Sum and product of roots', [
        combinationExercise(quadratic, 'sum', givens),
        combinationExercise(quadratic, 'product', givens),
      ]),
    ),
    equation,
  ),
  whether: either(
    ofParabola((parabola, givens, ask) =>
      givens.question.asks.some(({ term }) => term === 'extremum')
        ? extreme(parabola, givens, ask)
        : opening(parabola, givens),
    ),
    ofQuadratic(nature),
    (givens) => {
      const meeting = isAbout(givens, 'tangentLine') ? readMeeting(givens) : null;
      return meeting && nature(meeting, givens);
    },
  ),
  equationOf: either(ofParabola(lineOfParabola), equation, ofParabola(rewriting)),
  zeros: equation,
  solutions: equation,
  value: either(symmetric, fromRelatedRoots, missingLetters, fromTurn, ofParabola(lettersOfForm)),
  solveFor: missingLetters,
  unasked: either(equation, ofParabola(rewriting), ofParabola(completing), missingLetters, ofParabola(graph)),
};

/** Parabolas, and what a quadratic's coefficients say about its roots. */
export const quadratics = topicOf(QUADRATICS, READERS);
