import {
  type Expression,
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
import { allOf, type Given, holdsAt, rightIf, sameValue } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { isEquation } from '../core/shape';
import type { Own } from '../derived/derivation';
import { answered } from '../exercise';
import { aside, opening, type Step } from '../steps/step';
import type { Verdict } from '../types';
import { CHOICE_RULES as RULES } from './rules';
import { nameOf, shownOf, type Tested, type Trial } from './trial';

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
  const byValue = hasValue(about, fact, scene);
  return byValue.verdict === 'unknown' ? whether(about, [...scene, fact]) : byValue;
}

/** Whether the facts are true of the givens. */
function holds(about: Question): Found {
  const [facts, scene] = [true, false].map((isUsed) =>
    about.facts.filter(({ term }) => mustBeUsed(term) === isUsed),
  ) as [Phrase[], Phrase[]];
  const together = facts.length === 1 ? UNKNOWN : whether(about, about.facts);
  if (together.verdict !== 'unknown' || facts.length === 0) return together;
  const found = facts.map((fact) => holdsOf(about, fact, scene));
  return {
    ...(found.find(({ verdict }) => verdict === 'wrong') ?? found[0]),
    verdict: allOf(found.map(({ verdict }) => verdict)),
  };
}

function testClaim(stem: Question, claim: Claim): Found {
  const [[statement, another], [subject, second]] = [claim.givens, stem.givens];
  const isBare = claim.facts.length === 0 && stem.facts.every(({ term }) => !mustBeUsed(term));
  const asks = (...terms: Term[]): boolean => stem.asks.some(({ term }) => terms.includes(term));
  // "Which factorization is correct?"
  if (isBare && statement && !another && !subject && asks('factor', 'expand', 'simplify'))
    return holdsOf({ ...stem, givens: [statement] }, { term: 'alwaysTrue', values: [], said: '' }, []);
  // Statements I, II and III that may each be equivalent to the stem's expression.
  if (
    isBare &&
    statement &&
    !another &&
    subject &&
    !second &&
    asks('simplify') &&
    claim.isDenied !== undefined
  )
    return isExpression(statement) && isExpression(subject)
      ? { verdict: sameValue(subject, statement, stem.conditions) }
      : UNKNOWN;
  if (asks('factor', 'simplify')) return UNKNOWN;
  // "k(0) = 9"
  if (isBare && statement?.kind === 'relation' && !another && variablesOf(statement).length === 0) {
    const isDefined = stem.givens.every((given) => isOfSort(given, 'definition'));
    if (isDefined)
      return { verdict: holdsAt(statement, {}, { ...stem.conditions, functions: functionsIn(stem.givens) }) };
  }
  // "The zeros of g(x) are 1 and 2" names the function that each option defines.
  const givens = stem.givens.filter((given) => !(isExpression(given) && given.kind === 'apply'));
  return holds({ ...stem, givens: [...givens, ...claim.givens], facts: [...stem.facts, ...claim.facts] });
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
      isTerm(term, 'unasked', 'equationOf', 'combine', 'expand', 'factor', 'simplify', 'whether'),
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
