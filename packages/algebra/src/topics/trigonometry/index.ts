import { type Expression, interval } from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { hasPi, isTrigonometric } from '../../core/constants';
import { contains, hasVariable, isEquation } from '../../core/shape';
import { either, isAbout, type Reader, topicOf } from '../../plane/readers';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { hasDegrees, isRatio, unitOf } from './angles';
import { readEquation } from './equations';
import {
  conversionExercise,
  coterminalExercise,
  exactRatioExercise,
  type Measured,
  quadrantExercise,
  referenceExercise,
} from './measures';
import { takeRange } from './range';
import { algebraicExercise, compositionExercise, readAllRatios, readClaim, readRatio } from './readRay';
import { TRIG } from './rules';
import { identityExercise, simplifyingExercise } from './simplifying';
import * as waves from './waves';

/** The one number that is given, or that "find" was followed by. */
function takeConstant(givens: Givens): Expression | null {
  const tree = givens.takeExpression();
  return tree && !hasVariable(tree) ? tree : null;
}

function measured(written: Expression | null, { conditions }: Givens): Measured | null {
  const unit = written && !contains(written, isTrigonometric) && unitOf(written, conditions.radians);
  const size = written && unit && unit.sizeOf(written);
  return written && unit && size ? { written, size, unit } : null;
}

function ofAngle(read: (angle: Measured, givens: Givens, ask: Phrase) => Exercise | null): Reader {
  return (givens, ask) => {
    const angle = measured(takeConstant(givens), givens);
    return angle && read(angle, givens, ask);
  };
}

function ofWave(read: (wave: waves.Wave) => Exercise | null): Reader {
  return (givens) => {
    const wave = waves.takeWave(givens);
    return wave && read(wave);
  };
}

const conversion: Reader = (givens) => {
  const { radians } = givens.conditions;
  const spoken = givens.question.facts.filter(({ term }) => term === 'inDegrees');
  const angle = radians || spoken.length > 0 ? takeConstant(givens) : null;
  if (!angle || contains(angle, isTrigonometric)) return null;
  if (hasDegrees(angle)) return radians ? conversionExercise(angle, true, givens) : null;
  const wantsDegrees =
    spoken.some(({ said }) => /^(?:in)?to /i.test(said)) ||
    !/(?:to|into) radian/i.test(givens.question.instruction + givens.question.text);
  if (wantsDegrees)
    return spoken.length > 0 && (radians || hasPi(angle)) ? conversionExercise(angle, false, givens) : null;
  return spoken.length > 0 && !hasPi(angle) ? conversionExercise(angle, true, givens) : null;
};

const exactValue: Reader = (givens) => {
  const tree = takeConstant(givens);
  if (!tree || !contains(tree, isTrigonometric)) return null;
  const angle = isRatio(tree) ? measured(tree.argument, givens) : null;
  return angle && isRatio(tree) ? exactRatioExercise(tree, angle, givens) : compositionExercise(tree);
};

const coterminal = ofAngle((angle, givens, { said }) => {
  const range = takeRange(givens, [angle.written]);
  const { unit } = angle;
  if (!range || (range.within && range.unit.radians !== unit.radians)) return null;
  if (range.within) return coterminalExercise(angle, [{ ...range.within, includesTo: false }], true);
  if (/least|smallest/i.test(said))
    return coterminalExercise(angle, [interval(unit.of(0), unit.of(360), false, true)], true);
  const [positive, negative] = [
    interval(unit.of(0), unit.of(720), false, true),
    interval(unit.of(-720), unit.of(0), true, false),
  ];
  const wanted = [
    ...(/positive/i.test(said) ? [positive] : []),
    ...(/negative/i.test(said) ? [negative] : []),
  ];
  return coterminalExercise(angle, wanted.length > 0 ? wanted : [positive, negative], false);
});

const simplifying: Reader = (givens) => {
  const tree = givens.takeExpression();
  givens.has('inTermsOf');
  return tree ? (algebraicExercise(tree) ?? simplifyingExercise(tree)) : null;
};

const identity: Reader = (givens) => {
  const stated = givens.take('equation');
  return stated && isEquation(stated) ? identityExercise(stated) : null;
};

const ofExpression = either(conversion, exactValue, simplifying);

/** Angles, their ratios, waves, and equations in them. */
export const trigonometry = topicOf(TRIG, {
  solve: readEquation,
  solutions: readEquation,
  solveFor: readEquation,
  unasked: either(readRatio, readEquation, ofExpression, (givens, ask) =>
    givens.question.givens.every(isEquation) ? ofWave(waves.graph)(givens, ask) : null,
  ),
  value: either(readRatio, readEquation, ofExpression),
  evaluate: either(readRatio, ofExpression),
  simplify: ofExpression,
  allRatios: readAllRatios,
  whether: readClaim,
  prove: identity,
  referenceAngle: ofAngle(referenceExercise),
  quadrant: ofAngle((angle, givens) =>
    hasDegrees(angle.written) || angle.unit.radians || isAbout(givens, 'angle')
      ? quadrantExercise(angle)
      : null,
  ),
  coterminal,
  graph: ofWave(waves.graph),
  range: ofWave(waves.range),
  amplitude: ofWave(waves.amplitude),
  period: ofWave(waves.period),
  frequency: ofWave(waves.frequency),
  midline: ofWave(waves.midline),
  phaseShift: ofWave(waves.phaseShift),
  maximum: ofWave((wave) => waves.extreme(wave, true)),
  minimum: ofWave((wave) => waves.extreme(wave, false)),
});
