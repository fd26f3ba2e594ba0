import {
  type Expression,
  functionsOf,
  isExpression,
  list,
  print,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import {
  type Claim,
  isOfSort,
  isTerm,
  mustBeUsed,
  type Option,
  type Phrase,
  type Question,
  type Term,
} from '@algebra-photo-solver/questions';
import { sameSolutions } from '../check';
import { allOf, anyOf, type Given, holdsAt, isWord, rightIf, sameValue } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { isEquation } from '../core/shape';
import { substitute } from '../core/substitute';
import type { Own } from '../derived/derivation';
import { answered } from '../exercise';
import { aside, opening, type Step } from '../steps/step';
import { NO_TASK } from '../task';
import { callsOnly, definitionsIn, hasInverse, inlined } from '../topics/functions/definitions';
import type { Verdict } from '../types';
import { expressionToMatch } from './answers';
import { CHOICE_RULES as RULES } from './rules';
import { nameOf, says, shownOf, type Tested, type Trial } from './trial';

/** A verdict, and the working that it rests on. */
interface Found {
  readonly verdict: Verdict;
  readonly own?: Own;
}

const UNKNOWN: Found = { verdict: 'unknown' };

function flipped(verdict: Verdict): Verdict {
  return verdict === 'unknown' ? verdict : rightIf(verdict === 'wrong');
}

function functionsIn(givens: readonly Statement[]): Given['functions'] {
  const defined = givens.filter((given) => isOfSort(given, 'definition')).filter(isEquation);
  return Object.fromEntries(
    defined.flatMap(({ sides: [left, formula] }) =>
      left?.kind === 'apply' && formula
        ? [[left.name, { parameters: left.arguments.flatMap(variablesOf), formula }]]
        : [],
    ),
  );
}

function asked(about: Question, term: Phrase['term'], facts: readonly Phrase[]): Own | null {
  return answered({ ...about, asks: [{ term, values: [], said: '' }], facts });
}

function whether(about: Question, facts: readonly Phrase[]): Found {
  const own = asked(about, 'whether', facts);
  return own?.worked.answer.kind === 'yesNo' ? { verdict: rightIf(own.worked.answer.isYes), own } : UNKNOWN;
}

/** "Has a slope of 3": ask for the slope, and check 3 as the answer. */
function hasValue(about: Question, { term, values }: Phrase, scene: readonly Phrase[]): Found {
  const own = values.length > 0 ? asked(about, term, scene) : null;
  const text = print(values.length === 1 ? (values[0] as Statement) : list(values));
  return own
    ? { verdict: checkWritten(own.exercise, text, about.conditions.rounding).verdict, own }
    : UNKNOWN;
}

function holdsOf(about: Question, fact: Phrase, scene: readonly Phrase[]): Found {
  const [only, another] = about.givens;
  if (fact.term === 'alwaysTrue')
    return only && !another && isEquation(only)
      ? { verdict: sameValue(...(only.sides as [Expression, Expression]), about.conditions) }
      : UNKNOWN;
  if (fact.term === 'standardForm') return whether(about, [fact]);
  if (fact.term === 'hasNoParity') {
    const own = asked(about, 'parity', scene);
    return own ? { verdict: isWord(own.worked.answer, 'neither'), own } : UNKNOWN;
  }
  const byValue = hasValue(about, fact, scene);
  return byValue.verdict === 'unknown' ? whether(about, [...scene, fact]) : byValue;
}

/** Whether the facts are true of the givens. A divisor claims nothing, but says whose remainder is meant. */
function holds(about: Question): Found {
  const [facts, scene] = [true, false].map((isUsed) =>
    about.facts.filter(({ term }) => (mustBeUsed(term) && term !== 'dividedBy') === isUsed),
  ) as [Phrase[], Phrase[]];
  // Beside other facts, "in standard form" would be taken to say how to read the polynomial.
  const together =
    facts.length === 1 || /in standard form (?:and|with)/.test(about.text)
      ? UNKNOWN
      : whether(about, about.facts);
  if (together.verdict !== 'unknown' || facts.length === 0) return together;
  const found = facts.map((fact) => holdsOf(about, fact, scene));
  return {
    ...(found.find(({ verdict }) => verdict === 'wrong') ?? found[0]),
    verdict: allOf(found.map(({ verdict }) => verdict)),
  };
}

function testClaim(stem: Question, claim: Claim): Found {
  if (claim.givens.length + claim.facts.length === 0) return UNKNOWN;
  const [statement, another] = claim.givens;
  const subject = expressionToMatch(stem);
  const isBare = claim.facts.length === 0 && stem.facts.every(({ term }) => !mustBeUsed(term));
  const asks = (...terms: Term[]): boolean => stem.asks.some(({ term }) => terms.includes(term));
  // "Which factorization is correct?"
  if (isBare && statement && !another && stem.givens.length === 0 && asks('factor', 'expand', 'simplify'))
    return holdsOf({ ...stem, givens: [statement] }, { term: 'alwaysTrue', values: [], said: '' }, []);
  // Statements I, II and III that may each be equivalent to the stem's expression.
  if (
    claim.facts.length === 0 &&
    statement &&
    !another &&
    subject &&
    asks('simplify', 'value') &&
    claim.isDenied !== undefined
  )
    return isExpression(statement) && isExpression(subject)
      ? {
          verdict: sameValue(subject, statement, {
            ...stem.conditions,
            positiveVariables: stem.conditions.positiveVariables || /> ?0|positive/.test(stem.text),
          }),
        }
      : UNKNOWN;
  if (asks('factor', 'simplify', 'value')) return UNKNOWN;
  // "Which of the equations have the same solution?"
  if (says(stem, 'sameSolutions') && stem.givens.length === 0 && statement && claim.isDenied !== undefined) {
    const others =
      stem.options[0]?.claims.flatMap(({ text, givens }) => (text === claim.text ? [] : givens)) ?? [];
    return { verdict: anyOf(others.map((other) => sameSolutions(statement, other, NO_TASK))) };
  }
  // "Which statement is true when x = 2?"
  const assigned = stem.facts.filter(({ term }) => mustBeUsed(term));
  if (
    statement?.kind === 'relation' &&
    !another &&
    claim.facts.length === 0 &&
    assigned.length > 0 &&
    says(stem, 'statement') &&
    assigned.every(({ term }) => term === 'assigned')
  ) {
    const values = assigned
      .flatMap((fact) => fact.values)
      .filter(isEquation)
      .map(({ sides: [name, value] }) => [print(name as Expression), value as Expression]);
    return testClaim(
      { ...stem, facts: [] },
      { ...claim, givens: [substitute(statement, Object.fromEntries(values))] },
    );
  }
  // "k(0) = 9"
  if (isBare && statement?.kind === 'relation' && !another && variablesOf(statement).length === 0) {
    const isDefined = stem.givens.every((given) => isOfSort(given, 'definition'));
    if (isDefined)
      return { verdict: holdsAt(statement, {}, { ...stem.conditions, functions: functionsIn(stem.givens) }) };
  }
  // "f(x) + g(x) = 2x^2 - 8"
  const definitions = definitionsIn(stem.givens);
  const isOfDefined =
    statement &&
    !another &&
    functionsOf(statement).length > 0 &&
    callsOnly(statement, definitions) &&
    !hasInverse(statement);
  if (
    isBare &&
    isOfDefined &&
    isEquation(statement) &&
    says(stem, 'statement') &&
    stem.givens.every((given) => isOfSort(given, 'definition'))
  )
    return {
      verdict: sameValue(
        ...(inlined(statement, definitions).sides as [Expression, Expression]),
        stem.conditions,
      ),
    };
  // "The zeros of g(x) are 1 and 2" names the function that each option defines.
  const givens = stem.givens.filter((given) => !(isExpression(given) && given.kind === 'apply'));
  const facts = [...stem.facts, ...claim.facts];
  const found = holds({ ...stem, givens: [...givens, ...claim.givens], facts });
  // In "p(x) has three zeros", p(x) only points to the stem's function.
  const isPointer = isOfDefined && givens.length === 1 && /^\w\([a-z]\)$/.test(print(statement));
  return found.verdict === 'unknown' && isPointer ? holds({ ...stem, givens, facts }) : found;
}

function stepFor(option: Option, verdict: Verdict, [{ own } = UNKNOWN, another]: readonly Found[]): Step {
  const steps = own && !another ? own.worked.steps : [];
  const isTelling = verdict !== 'right' && own && !another && own.worked.answer.kind !== 'yesNo';
  const rule = verdict === 'right' ? RULES.fits : isTelling ? RULES.hasInstead : RULES.fails;
  return opening(
    aside(rule, isTelling ? { answer: own.worked.answer } : shownOf(option), nameOf(option)),
    steps,
  );
}

/** Options such as "real, rational and unequal" or "exactly two" describe the solutions without giving them. */
export const asDescriptions: Trial = ({ question }) => {
  const { asks, facts, conditions } = question;
  const isCounted = asks.some(({ term }) => term === 'natureOfRoots');
  const isAsked = [...asks, ...facts.filter(({ term }) => mustBeUsed(term))].every(
    ({ term, values }) =>
      values.length === 0 &&
      isTerm(
        term,
        'unasked',
        'zeros',
        'solutions',
        'natureOfRoots',
        'discriminant',
        'simplify',
        'combine',
        'expand',
      ),
  );
  if (!isAsked || (isCounted && conditions.complex)) return null;
  return (option) => {
    const isDescription = isCounted || /[a-z]{4}/i.test(option.text.replace(/zero|four|three/i, ''));
    const found = isDescription
      ? whether(question, [{ term: 'rootsOfKind', values: [], said: option.text }])
      : UNKNOWN;
    return { verdict: found.verdict, step: stepFor(option, found.verdict, []) };
  };
};

/** "Which of these has …?" and "Which statement is true?": what the stem and the option say together is tested. */
export const asClaims: Trial = ({ question }) => {
  if (
    !question.asks.every(({ term }) =>
      isTerm(
        term,
        'unasked',
        'equationOf',
        'combine',
        'expand',
        'factor',
        'simplify',
        'whether',
        'endBehavior',
        'value',
      ),
    )
  )
    return null;
  const known = new Map<string, Found>();
  return (option): Tested => {
    const found = option.claims.map((claim) => {
      const result = known.get(claim.text) ?? testClaim(question, claim);
      known.set(claim.text, result);
      return claim.isDenied ? { ...result, verdict: flipped(result.verdict) } : result;
    });
    const verdict = found.length > 0 ? allOf(found.map((each) => each.verdict)) : 'unknown';
    return { verdict, step: stepFor(option, verdict, found) };
  };
};
