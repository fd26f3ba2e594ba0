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
import { combineScientific, toStandardNotation } from '../rules/scientific';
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
    findNoValue,
    readMixedNumber,
    readRecurring,
    readPercent,
    cancelFactorials,
    undoLog,
    combineScientific,
    showFirstPower,
    combineNumberPowers,
    toStandardNotation,
    moveNegativeNumberExponents,
  ],
};

/** The order of operations: functions and powers, then products and quotients, then sums. */
const WORKING: Stage = {
  innermostFirst: true,
  rules: [
    simplifyAbsoluteValue,
    chooseAsFactorials,
    evaluateFactorial,
    evaluateLog,
    evaluateTrigonometry,
    evaluateInverse,
    gatherDegrees,
    imaginaryRoot,
    perfectRoot,
    trivialPower,
    powerOfI,
    flipFraction,
    evaluatePower,
    powerOfRoot,
    powerOfPower,
    powerOfProduct,
    powerToRoot,
    divideNumbers,
    matchNumberStyles,
    multiplyNumbers,
    zeroTerm,
    invertDivisor,
    joinFractions,
    doubleNegative,
    addLikeNumberFractions,
    reduceNumberFraction,
    nestedRoot,
    rootToPower,
    nestedRootToPower,
    multiplyRadicals,
    divideRadicals,
    rootOfFraction,
    simplifyRoot,
    multiplyUnlikeRadicals,
    factorRadicand,
    mergeAbsoluteValues,
    multiplyTerms,
    addLikeFractions,
    reduceFraction,
    factorToCancel,
    expandPower,
    distribute,
    addNumbers,
    addUnlikeNumberFractions,
    removeBrackets,
    combineLikeTerms,
    combineNumberLogs,
    addUnlikeFractions,
    addNegative,
  ],
};

/** What books ask of a final answer, left until last so that it does not get in the way. */
const FINISHING: Stage = {
  innermostFirst: false,
  rules: [
    findNoValueInConstant,
    moveNegativeExponents,
    expandAtLast,
    rationalizeMonomial,
    multiplyByConjugate,
    completeCubes,
    signIntoNumerator,
    realPartFirst,
    standardForm,
  ],
};

export const SIMPLIFYING: readonly Stage[] = [PREPARING, WORKING, FINISHING];
