import { constant, type Expression, isExpression, number } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { logarithmOf } from '../../core/logarithm';
import { isEquation } from '../../core/shape';
import { isFixed, takePoints } from '../../plane/points';
import { either, type Reader, topicOf } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { changeOfBaseExercise } from './changeOfBase';
import { condenseExercise } from './condense';
import { expandExercise } from './expand';
import { exponentialFormExercise, logFormExercise } from './forms';
import { knownIn, knownLogsExercise } from './knownLogs';
import {
  factorExercise,
  initialValueExercise,
  type Model,
  rateExercise,
  takeModel,
  throughPointsExercise,
  wayExercise,
} from './models';
import { exponentFormExercise, onePowerExercise, radicalFormExercise } from './radicals';
import { LOGS } from './rules';
import { hasLogarithm } from './terms';

/** The one expression, whether it is given or is itself what is asked for. */
function takeExpression(givens: Givens): Expression | null {
  const [tree, another] = [
    ...givens.alsoAsks('value').flatMap(({ values }) => values),
    ...givens.takeAll('number', 'expression'),
  ];
  return tree && !another && isExpression(tree) ? tree : null;
}

function ofExpression(read: (tree: Expression, givens: Givens, ask: Phrase) => Exercise | null): Reader {
  return (givens, ask) => {
    const tree = takeExpression(givens);
    return tree && read(tree, givens, ask);
  };
}

/** Every letter is taken to be positive, so a condition that says so is used. */
function ofLogarithms(read: (tree: Expression, givens: Givens) => Exercise | null): Reader {
  return ofExpression((tree, givens) => {
    givens.alsoAsks('expand', 'expandLog');
    givens.has('inTermsOfLogs');
    givens.takeWhere((given) => given.kind === 'relation' && given.signs.join() === '>');
    return hasLogarithm(tree) ? read(tree, givens) : null;
  });
}

function ofEquation(read: typeof logFormExercise): Reader {
  return (givens) => {
    const equation = givens.take('equation', 'assignment');
    return equation && isEquation(equation) ? read(equation) : null;
  };
}

function ofModel(read: (model: Model, givens: Givens, ask: Phrase) => Exercise | null): Reader {
  return (givens, ask) => {
    const model = takeModel(givens);
    givens.alsoAsks('whether');
    return model && read(model, givens, ask);
  };
}

const changeOfBase = ofExpression((tree, givens) => {
  const [asked] = givens.alsoAsks('newBase');
  givens.alsoAsks('evaluate');
  const logarithm = (givens.has('changeOfBase') || asked) && logarithmOf(tree);
  if (!logarithm) return null;
  const named = /common/i.test(asked?.said ?? '') ? number(10) : constant('e');
  return changeOfBaseExercise(
    logarithm,
    (asked?.values[0] as Expression | undefined) ?? named,
    asked !== undefined,
    givens,
  );
});

const fromKnownLogs = ofExpression((wanted, givens) => {
  const known = givens.takeWhere((given) => knownIn(given) !== null).flatMap((given) => knownIn(given) ?? []);
  const stated = givens.facts('assigned').map(({ values: [given] }) => given && knownIn(given));
  givens.has('inTermsOf', 'changeOfBase');
  givens.alsoAsks('evaluate');
  return stated.every((each) => each)
    ? knownLogsExercise(wanted, [...known, ...stated.flatMap((each) => each ?? [])], givens)
    : null;
});

const expand = ofLogarithms(expandExercise);
const inTermsOfLogs: Reader = (givens, ask) => (givens.has('inTermsOfLogs') ? expand(givens, ask) : null);
const asOnePower = ofExpression((tree, givens) => {
  const { term, values: [form] = [] } = givens.fact('asPowerOf', 'inForm') ?? {};
  const isPower = form?.kind === 'power' && form.exponent.kind === 'variable';
  const base = term === 'asPowerOf' ? form : isPower ? form.base : null;
  return base && isExpression(base) ? onePowerExercise(tree, base, givens) : null;
});

const general = either(asOnePower, fromKnownLogs, changeOfBase, inTermsOfLogs);

const throughPoints: Reader = (givens) => {
  const [first, second, third] = givens.has('exponentialThrough') ? takePoints(givens) : [];
  return first && second && !third && isFixed([first, second])
    ? throughPointsExercise([first, second])
    : null;
};

const growthOrDecay = ofModel((model, givens) => {
  if (givens.alsoAsks('growthOrDecay').length > 0) return { ...wayExercise(model, null), label: 'Kind' };
  const claim = givens.fact('isGrowth', 'isDecay');
  return claim && wayExercise(model, claim.term === 'isGrowth' ? 'growth' : 'decay');
});

/** Logarithms, the forms of a power, and exponential models. */
export const logarithms = topicOf(LOGS, {
  expand,
  expandLog: expand,
  condense: ofLogarithms(condenseExercise),
  toLogForm: ofEquation(logFormExercise),
  toExponentialForm: either(ofEquation(exponentialFormExercise), ofExpression(exponentFormExercise)),
  toRadicalForm: ofExpression(radicalFormExercise),
  newBase: changeOfBase,
  value: general,
  evaluate: general,
  simplify: asOnePower,
  unasked: either(general, throughPoints),
  equationOf: either(throughPoints, (givens, ask) => {
    const [form] = givens.alsoAsks('toLogForm', 'toExponentialForm');
    return form
      ? ofEquation(form.term === 'toLogForm' ? logFormExercise : exponentialFormExercise)(givens, ask)
      : null;
  }),
  whether: growthOrDecay,
  growthOrDecay,
  percentRate: ofModel((model, givens, ask) => rateExercise(model, ask, givens)),
  growthFactor: ofModel(factorExercise),
  initialValue: ofModel(initialValueExercise),
});
