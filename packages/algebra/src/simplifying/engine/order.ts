import { mergeAbsoluteValues, simplifyAbsoluteValue } from '../rules/absoluteValues';
import {
  addNumbers,
  divideNumbers,
  matchNumberStyles,
  multiplyNumbers,
  readMixedNumber,
  readPercent,
} from '../rules/arithmetic';
import { cancelFactorials, chooseAsFactorials, evaluateFactorial } from '../rules/counting';
import { distribute, expandAtLast, expandPower } from '../rules/expanding';
import {
  combineNumberPowers,
  moveNegativeExponents,
  moveNegativeNumberExponents,
  powerOfPower,
  powerOfProduct,
  showFirstPower,
} from '../rules/exponents';
import {
  factorToCancel,
  invertDivisor,
  joinFractions,
  reduceFraction,
  signIntoNumerator,
} from '../rules/fractions';
import { addLikeFractions, addUnlikeFractions } from '../rules/fractionSums';
import { cancelExponential, matchBases } from '../rules/letterExponents';
import { combineNumberLogs, evaluateLog, undoLog } from '../rules/logarithms';
import { findNoValue, findNoValueInConstant } from '../rules/noValue';
import {
  addLikeNumberFractions,
  addUnlikeNumberFractions,
  reduceNumberFraction,
} from '../rules/numberFractions';
import { evaluatePower, flipFraction, powerOfI, trivialPower } from '../rules/powers';
import { multiplyTerms, zeroTerm } from '../rules/products';
import {
  divideRadicals,
  multiplyRadicals,
  multiplyUnlikeRadicals,
  nestedRootToPower,
  powerOfRoot,
  powerToRoot,
  rootToPower,
} from '../rules/radicalProducts';
import {
  factorRadicand,
  imaginaryRoot,
  nestedRoot,
  perfectRoot,
  rootOfFraction,
  simplifyRoot,
} from '../rules/radicals';
import { completeCubes, multiplyByConjugate, rationalizeMonomial } from '../rules/rationalizing';
import { readRecurring } from '../rules/recurring';
import { addScientific, combineScientific, raiseScientific, toStandardNotation } from '../rules/scientific';
import {
  addNegative,
  combineLikeTerms,
  doubleNegative,
  realPartFirst,
  removeBrackets,
  standardForm,
} from '../rules/sums';
import { evaluateInverse, evaluateTrigonometry, gatherDegrees } from '../rules/trigonometry';
import type { Stage } from './run';

/** Before the order of operations starts: ways of writing a number, and shortcuts that spare large numbers. */
const PREPARING: Stage = {
  innermostFirst: false,
  rules: [
    [findNoValue],
    [readMixedNumber, 'mixed'],
    [readRecurring, 'recurring'],
    [readPercent, 'percent'],
    [cancelFactorials, 'factorial'],
    [undoLog, 'log', 'call'],

    [matchBases, 'power'],
    [cancelExponential, 'fraction'],
    [showFirstPower, 'power'],
    [combineNumberPowers, 'power'],
    [toStandardNotation, 'power'],
    [moveNegativeNumberExponents, 'power'],
  ],
};

/** The order of operations: functions and powers, then products and quotients, then sums. */
const WORKING: Stage = {
  innermostFirst: true,
  rules: [
    [simplifyAbsoluteValue, 'call'],
    [chooseAsFactorials, 'choose'],
    [evaluateFactorial, 'factorial'],
    [evaluateLog, 'log', 'call'],
    [evaluateTrigonometry, 'call'],
    [evaluateInverse, 'call'],
    [gatherDegrees, 'degrees'],
    [imaginaryRoot, 'root'],
    [perfectRoot, 'root'],
    [trivialPower, 'power'],
    [powerOfI, 'power'],
    [flipFraction, 'power'],
    [evaluatePower, 'power'],
    [powerOfRoot, 'power'],
    [powerOfPower, 'power'],
    [powerOfProduct, 'power'],
    [powerToRoot, 'power'],
    [divideNumbers, 'fraction', 'divide'],
    [matchNumberStyles, 'fraction'],
    [multiplyNumbers, 'product'],
    [zeroTerm, 'product', 'fraction', 'divide'],
    [invertDivisor, 'fraction', 'divide'],
    [joinFractions, 'fraction'],
    [doubleNegative, 'negate'],
    [addLikeNumberFractions, 'fraction'],
    [reduceNumberFraction, 'fraction'],
    [nestedRoot, 'root'],
    [rootToPower, 'root'],
    [nestedRootToPower, 'root'],
    [multiplyRadicals, 'root'],
    [divideRadicals, 'root'],
    [rootOfFraction, 'root'],
    [simplifyRoot, 'root'],
    [multiplyUnlikeRadicals, 'root'],
    [factorRadicand, 'root'],
    [mergeAbsoluteValues, 'call'],
    [multiplyTerms, 'product'],
    [addLikeFractions, 'fraction'],
    [reduceFraction, 'fraction'],
    [factorToCancel, 'fraction'],
    [expandPower, 'power'],
    [distribute, 'sum'],
    [addNumbers, 'sum'],
    [addUnlikeNumberFractions, 'fraction'],
    [removeBrackets, 'sum'],
    [combineLikeTerms, 'sum'],
    [combineNumberLogs, 'log', 'call'],
    [addUnlikeFractions, 'fraction'],
    [addNegative, 'sum'],
  ],
};

/** What books ask of a final answer, left until last so that it does not get in the way. */
const FINISHING: Stage = {
  innermostFirst: false,
  rules: [
    [findNoValueInConstant],
    [moveNegativeExponents, 'power'],
    [expandAtLast, 'sum'],
    [rationalizeMonomial, 'fraction'],
    [multiplyByConjugate, 'fraction'],
    [completeCubes, 'root'],
    [signIntoNumerator, 'fraction'],
    [realPartFirst, 'sum'],
    [standardForm, 'sum'],
  ],
};

export const SIMPLIFYING: readonly Stage[] = [PREPARING, WORKING, FINISHING];

/** Arithmetic that keeps its numbers in scientific notation. */
export const SCIENTIFIC: readonly Stage[] = [
  { innermostFirst: true, rules: [[raiseScientific], [combineScientific], [addScientific]] },
];
