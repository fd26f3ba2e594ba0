import { divide, type Expression, number, variable, variablesOf } from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import type { Answer, Word } from '../../answers/answer';
import { valueAnswer, wordAnswer } from '../../answers/values';
import { hasVariable } from '../../core/shape';
import { ONE } from '../../plane/maths';
import { takeFacts, takeMentions } from '../../plane/points';
import { either, isAbout, type Reader, topicOf } from '../../plane/readers';
import { asksForLetters, requirementExercise } from '../../plane/requirement';
import { shifted } from '../../plane/writing';
import { NO_TASK } from '../../task';
import { rationalOf } from '../../toolkit';
import { drillExercise } from '../drills';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { powerExercise } from './binomial';
import { binomialConstant, byPlace, byStatedPlace, ofBinomial } from './readBinomial';
import { multiplicityExercise, signRuleExercise } from './countingZeros';
import * as features from './describe';
import { isFactorExercise, remainderExercise, takeDivision, takeFactors, valueByDivision } from './division';
import { countIn, factorListExercise, fromZerosExercise } from './fromZeros';
import { shortcutExercise, threeCubesExercise } from './identities';
import { factorFurther, numbersIn, takeHeadStart, zerosDrill, zerosFurther } from './knownFactor';
import { divisionRequirement } from './missing';
import { partialFractionsExercise } from './partialFractions';
import { possibleZerosExercise, rationalZerosExercise, withCandidates } from './rationalZeros';
import { POLYNOMIALS } from './rules';
import { inOneLetter, type InOneLetter, resolved, takeFormula, takeSubject } from './stated';
import { type Terms, termsIn } from './terms';

function takeTerms(givens: Givens, letter?: string): Terms | null {
  const named = givens.question.givens.find((given) => isOfSort(given, 'definition'));
  const tree = takeSubject(givens);
  const own = named?.kind === 'relation' ? variablesOf(named.sides[0] as Expression) : [];
  return tree && termsIn(tree, letter ?? (own.length === 1 ? own[0] : undefined));
}

function feature(read: features.Feature): Reader {
  return (givens) => {
    const terms = takeTerms(givens);
    givens.alsoAsks('whether');
    givens.has('standardForm');
    return terms && features.featureExercise(terms, read);
  };
}

function ofPolynomial(read: (stated: InOneLetter, givens: Givens) => Exercise | null): Reader {
  return (givens) => {
    const stated = inOneLetter(takeFormula(givens));
    return stated && read(stated, givens);
  };
}

function ofExpression(read: (tree: Expression) => Exercise | null): Reader {
  return (givens) => {
    const tree = takeSubject(givens);
    return tree && read(tree);
  };
}

const isPolynomial: Reader = (givens, ask) =>
  givens.has('isPolynomial') ? ofExpression(features.isPolynomialExercise)(givens, ask) : null;

function termInLetters(isWhole: boolean): Reader {
  return either(
    ofBinomial((binomial, { values }) => powerExercise(binomial, values[0] as Expression, isWhole)),
    (givens, { values }) => {
      const letters = values[0] as Expression;
      const [letter, another] = variablesOf(letters);
      const terms = letter ? takeTerms(givens, another ? undefined : letter) : null;
      return terms && features.featureExercise(terms, features.termWith(letters, isWhole));
    },
  );
}

const namedCoefficient: Reader = (givens) => {
  const named = givens.fact('namedTerm');
  return named && termInLetters(false)(givens, named);
};

const inOrder: Reader = (givens) => {
  const isAscending = givens.has('ascendingOrder');
  const terms = isAscending || givens.has('standardForm', 'descendingOrder') ? takeTerms(givens) : null;
  const isBare =
    givens.question.givens.every((given) => isOfSort(given, 'expression')) && !givens.conditions.complex;
  givens.alsoAsks('simplify', 'expand', 'combine', 'expansionOf');
  return terms && isBare && hasVariable(terms.written) ? features.orderExercise(terms, isAscending) : null;
};

/** "A fourth-degree trinomial with a leading coefficient of 2" */
const described: Reader = (givens) => {
  const stated = (term: 'degree' | 'leadingCoefficient' | 'constantTerm' | 'termCount'): Answer[] =>
    takeFacts(givens, [term], ({ values }) => values.length === 1).map(({ values }) =>
      valueAnswer(values[0] as Expression),
    );
  const kinds = givens.question.facts.flatMap(({ term, said }) =>
    term === 'polynomial' && /^(?:mono|bi|tri)nomial$/i.test(said) ? said.toLowerCase() : [],
  );
  const claims = [
    ...[
      ...stated('degree'),
      ...givens
        .facts('ofDegree')
        .map((fact) => valueAnswer(number(countIn(fact, fact.values[0] as Expression)))),
    ].map((value) => [features.degree, value] as const),
    ...[...stated('leadingCoefficient'), ...(givens.has('monic') ? [valueAnswer(ONE)] : [])].map(
      (value) => [features.leadingCoefficient, value] as const,
    ),
    ...stated('constantTerm').map((value) => [features.constantTerm, value] as const),
    ...stated('termCount').map((value) => [features.termCount, value] as const),
    ...kinds.map((word) => [features.kind, wordAnswer(word as Word)] as const),
  ];
  // Beside other claims, "in standard form" only says how they are to be read.
  const isAboutForm = givens.has('standardForm') && claims.length === 0;
  const isBare = givens.question.givens.every((given) => isOfSort(given, 'expression'));
  const terms = claims.length > 0 || (isAboutForm && isBare) ? takeTerms(givens) : null;
  return (
    terms && features.featureExercise(terms, isAboutForm ? features.isStandard : features.having(claims))
  );
};

const whichKind: Reader = (givens, ask) => {
  const [asked] = givens.alsoAsks('polynomialKind', 'degreeName');
  const exercise =
    asked && feature(asked.term === 'degreeName' ? features.degreeName : features.kind)(givens, ask);
  return exercise ? { ...exercise, label: 'Kind' } : null;
};

const isFactor: Reader = (givens) => {
  const divisions = takeFactors(givens);
  const isOpen = divisions?.some(({ dividend, divisor }) =>
    variablesOf(dividend).some((name) => !variablesOf(divisor).includes(name)),
  );
  return divisions && !isOpen ? isFactorExercise(divisions, givens) : null;
};

const areZeros: Reader = (givens) => {
  const zeros = numbersIn(givens.facts('areZeros').flatMap(({ values }) => values));
  const stated = zeros.length > 0 ? inOneLetter(takeFormula(givens)) : null;
  if (!stated) return null;
  const { tree: dividend, letter } = stated;
  return isFactorExercise(
    zeros.map((zero) => ({ dividend, divisor: shifted(letter, zero), letter })),
    givens,
  );
};

const remainder: Reader = (givens) => {
  const division = takeDivision(givens);
  return division && remainderExercise(division, givens);
};

/** Only what a drill cannot read: a dividend that is named, or apart from its divisor. */
const quotient: Reader = (givens, { term }) => {
  const isApart = isAbout(givens, 'dividedBy') || (term === 'divide' && givens.question.givens.length > 1);
  const division = isApart ? takeDivision(givens) : null;
  givens.alsoAsks('divide', 'remainder');
  return (
    division &&
    drillExercise({
      tree: divide(division.dividend, division.divisor),
      task: { ...NO_TASK, ...givens.conditions, goal: 'divide' },
    })
  );
};

const missingLetters: Reader = (givens, ask) =>
  asksForLetters(ask) ? requirementExercise(divisionRequirement(givens), givens) : null;

const bySynthetic: Reader = (givens, { values: [asked] }) => {
  const [at] =
    asked?.kind === 'apply' && givens.conditions.method === 'synthetic-division' ? asked.arguments : [];
  const formula =
    asked?.kind === 'apply' && at && rationalOf(at)
      ? resolved({ ...asked, arguments: [variable('x')] }, givens)
      : null;
  givens.takeAll('definition');
  return formula && at && inOneLetter(formula) ? valueByDivision(formula, 'x', at, givens) : null;
};

const shortcut: Reader = (givens) => {
  const tree = isAbout(givens, 'byIdentity') ? takeSubject(givens) : null;
  return tree && shortcutExercise(tree);
};

const fromHeadStart: Reader = (givens, { term }) => {
  const start = takeHeadStart(givens);
  givens.alsoAsks('whether');
  if (!start) return null;
  return term === 'factor'
    ? factorFurther(start, givens)
    : zerosFurther(start, givens, term === 'otherZeros');
};

const multiplicities = ofPolynomial((stated, givens) => {
  const isAsked = givens.alsoAsks('multiplicities').length > 0;
  givens.alsoAsks('zeros');
  takeMentions(givens, 'zeros');
  return isAsked ? multiplicityExercise(stated, givens) : null;
});

const byCandidates = ofPolynomial((stated, givens) =>
  isAbout(givens, 'rationalZeroTheorem') ? withCandidates(stated, zerosDrill(stated, givens)) : null,
);

const zeros = either(multiplicities, fromHeadStart, byCandidates, fromZerosExercise);

const expansion: Reader = (givens) => {
  const tree = takeSubject(givens);
  return tree && drillExercise({ tree, task: { ...NO_TASK, ...givens.conditions, goal: 'expand' } });
};

/** What a polynomial is made of, its factors and zeros, and the binomial theorem. */
export const polynomials = topicOf(POLYNOMIALS, {
  degree: feature(features.degree),
  degreeName: feature(features.degreeName),
  leadingCoefficient: feature(features.leadingCoefficient),
  leadingTerm: feature(features.leadingTerm),
  constantTerm: either(binomialConstant, feature(features.constantTerm)),
  termCount: (givens, ask) =>
    isAbout(givens, 'polynomial', 'expansion') ? feature(features.termCount)(givens, ask) : null,
  polynomialKind: feature(features.kind),
  mostTurns: feature(features.mostTurns),
  mostZeros: feature(features.mostZeros),
  listTerms: ofExpression(features.termsExercise),
  partialFractions: ofExpression(partialFractionsExercise),
  endBehavior: feature(features.endBehavior),
  coefficientOf: termInLetters(false),
  termIn: termInLetters(true),
  nthTerm: byPlace,
  firstTerms: byPlace,
  middleTerm: byPlace,
  lastTerm: byPlace,
  expansionOf: either(inOrder, expansion),
  remainder,
  divide: quotient,
  whether: either(whichKind, isFactor, areZeros, isPolynomial, described),
  prove: either(isFactor, areZeros),
  factor: either(fromHeadStart, fromZerosExercise, ofExpression(threeCubesExercise)),
  factorsOf: factorListExercise,
  zeros,
  solve: zeros,
  solutions: zeros,
  otherZeros: fromHeadStart,
  multiplicities,
  possibleZeros: ofPolynomial(possibleZerosExercise),
  rationalZeros: ofPolynomial(rationalZerosExercise),
  signRule: ofPolynomial((stated, givens) => {
    givens.alsoAsks('signRule');
    return signRuleExercise(stated);
  }),
  equationOf: fromZerosExercise,
  value: either(missingLetters, bySynthetic),
  solveFor: missingLetters,
  evaluate: shortcut,
  simplify: either(inOrder, shortcut),
  expand: either(inOrder, shortcut),
  combine: inOrder,
  unasked: either(
    byStatedPlace,
    namedCoefficient,
    inOrder,
    shortcut,
    isFactor,
    missingLetters,
    fromZerosExercise,
    quotient,
  ),
});
