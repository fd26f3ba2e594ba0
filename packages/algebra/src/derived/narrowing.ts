import {
  type Expression,
  isExpression,
  number,
  print,
  product,
  sum,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, isTerm, type Question } from '@algebra-photo-solver/questions';
import type { Answer, Value } from '../answers/answer';
import { treeOf, valueAnswer } from '../answers/values';
import { sameValues, signOf } from '../check/kit';
import { bothSigns } from '../check/signs';
import { hasVariable, keyOf } from '../core/shape';
import { chain, exact, maths } from '../plane/maths';
import { rationalOf } from '../solving/values';
import { aside, asides } from '../steps/step';
import { matchForm } from '../topics/forms/pattern';
import type { Exercise } from '../topics/topic';
import { continued, type Derivation, inequalityOf, phrase, valuesOf, without } from './derivation';
import { hasRepeatedRoots } from './repeatedRoots';
import { DERIVED_RULES as RULES } from './rules';

function areJust(truths: readonly Expression[], { conditions }: Question): Exercise['check'] {
  return (answer) => {
    const values = valuesOf(answer);
    return values ? sameValues(values, truths, conditions) : 'wrong';
  };
}

function asAnswer(values: readonly Value[], like?: Answer): Answer {
  if (like?.kind === 'roots') return { kind: 'roots', unknown: like.unknown, roots: values };
  const [only, another] = values;
  return only && !another
    ? { kind: 'value', value: only }
    : { kind: 'list', items: values, isOrdered: false };
}

/** "The greatest value of x" and "the sum of the values of k" leave their letter among the givens. */
function askingForRoots(question: Question): Question {
  const letter = question.givens.find((given) => isOfSort(given, 'letter'));
  const givens = question.givens.filter((given) => given !== letter);
  const isEquation = givens.some((given) => isOfSort(given, 'equation'));
  return {
    ...question,
    givens,
    asks: [letter ? phrase('value', letter) : phrase(isEquation ? 'solve' : 'zeros')],
  };
}

/** "The positive solution", "the smaller root", "the greatest possible value of k". */
export const selected: Derivation = (question, answered) => {
  const fact = question.facts.find(({ term }) => term === 'selection');
  const [ask, another] = question.asks;
  const isOfALetter = question.givens.some((given) => isOfSort(given, 'letter'));
  const said = (fact ?? (ask && isOfALetter && isTerm(ask.term, 'maximum', 'minimum') ? ask : null))?.said;
  if (!said || another) return null;
  const own = answered(fact ? without(question, fact) : askingForRoots(question));
  const values = own && valuesOf(own.worked.answer);
  if (!values?.every((value) => (value.exact ? signOf(value.exact) !== null : signOf(treeOf(value)))) || !own)
    return null;
  const [which = ''] = said.toLowerCase().split(' ');
  const beaten = /^(?:larg|great|big|high|max)/.test(which) ? -1 : 1;
  const signs = { positive: [1], negative: [-1], nonzero: [-1, 1], 'non-zero': [-1, 1] }[which];
  const kept = values.filter((value) =>
    signs
      ? signs.includes(signOf(treeOf(value)) ?? 0)
      : values.every((other) => signOf(maths('a - b', { a: treeOf(value), b: treeOf(other) })) !== beaten),
  );
  if (kept.length === 0) return null;
  const answer = asAnswer(kept, own.worked.answer);
  // A root that has no exact form can be judged only with the others, against the equation.
  const withOthers: Exercise['check'] = (said) =>
    own.exercise.check(
      asAnswer(
        [...(valuesOf(said) ?? []), ...values.filter((value) => !kept.includes(value))],
        own.worked.answer,
      ),
    );
  const check = kept.every((value) => value.exact) ? areJust(kept.map(treeOf), question) : withOthers;
  return continued(own, [aside(RULES.select, { answer }, which)], answer, check);
};

/** "Solve it, where x is an integer." */
export const wholeOnly: Derivation = (question, answered) => {
  const fact = question.facts.find(({ term }) => term === 'isInteger');
  const own = fact && answered(without(question, fact));
  const found = own?.worked.answer;
  if (
    !fact ||
    !own ||
    found?.kind !== 'roots' ||
    fact.values.map((value) => print(value)).join() !== found.unknown
  )
    return null;
  if (!found.roots.every(({ exact: tree }) => tree && signOf(tree) !== null)) return null;
  const signs = /positive|natural/i.test(fact.said)
    ? [1]
    : /negative/i.test(fact.said)
      ? [-1]
      : /whole/i.test(fact.said)
        ? [0, 1]
        : [-1, 0, 1];
  const kept = found.roots.filter(
    (root) => rationalOf(treeOf(root))?.isInteger() && signs.includes(signOf(treeOf(root)) ?? 0),
  );
  const answer = asAnswer(kept, found);
  return continued(
    own,
    [aside(RULES.keep, { answer }, fact.said.replace(/^(?:where|when|if|and) /i, ''))],
    answer,
    areJust(kept.map(treeOf), question),
  );
};

/** "The greatest possible value of b", where b is an integer and what is given leaves it an interval. */
export const extremeInteger: Derivation = (question, answered) => {
  const [fact, [ask, another]] = [question.facts.find(({ term }) => term === 'isInteger'), question.asks];
  if (
    !fact ||
    !ask ||
    another ||
    !isTerm(ask.term, 'maximum', 'minimum') ||
    !question.givens.some((given) => isOfSort(given, 'letter'))
  )
    return null;
  const first = answered(askingForRoots(without(question, fact)));
  const bounds = first && inequalityOf(first.worked.answer);
  const asks = [phrase(ask.term === 'maximum' ? 'greatestInteger' : 'leastInteger')];
  const second = bounds && answered({ ...question, givens: [bounds], facts: [fact], asks });
  return (
    first &&
    second &&
    continued(first, asides(second.worked.steps), second.worked.answer, second.exercise.check)
  );
};

function countOf(answer: Answer): number | undefined {
  if (answer.kind === 'points') return answer.points.length;
  if (answer.kind === 'equation') return answer.equations.length;
  if (answer.kind === 'word') return answer.word === 'none' ? 0 : undefined;
  return answer.kind === 'roots' && !answer.complex?.length ? answer.roots.length : undefined;
}

/** "The number of x-intercepts": find them, and count. Books differ on repeated zeros. */
export const counted: Derivation = (question, answered) => {
  const [fact, [ask, another]] = [question.facts.find(({ term }) => term === 'counted'), question.asks];
  const isOfZeros =
    !fact && ask?.term === 'natureOfRoots' && /^(?:how many|number of).* zero/i.test(ask.said);
  const isCountable =
    ask &&
    isTerm(ask.term, 'xIntercept', 'yIntercept', 'asymptotes', 'verticalAsymptote', 'intersection', 'value');
  if (another || !(isOfZeros || (fact && isCountable))) return null;
  if (
    ask.term === 'value' &&
    !/(?:number of|how many) (?:\w+ )?values/i.test(`${question.instruction} ${question.text}`)
  )
    return null;
  const own = answered(fact ? without(question, fact) : askingForRoots(question));
  const count = own && countOf(own.worked.answer);
  if (!own || typeof count !== 'number' || valuesOf(own.worked.answer)?.map(treeOf).some(hasVariable))
    return null;
  if (isOfZeros && hasRepeatedRoots(question.givens, count)) return null;
  const answer = valueAnswer(number(count));
  return continued(own, [aside(RULES.count, { answer })], answer, areJust([number(count)], question));
};

/** The sum or product of the solutions of any equation. Books differ on repeated and complex ones. */
export const combined: Derivation = (question, answered) => {
  const [ask, another] = question.asks;
  if (!ask || another || !isTerm(ask.term, 'sumOfRoots', 'productOfRoots')) return null;
  const own = answered(askingForRoots(question));
  const found = own?.worked.answer;
  if (!own || found?.kind !== 'roots' || found.complex?.length || found.isRealOnly) return null;
  const roots = found.roots.flatMap((root) => root.exact ?? []);
  if (roots.length < Math.max(1, found.roots.length) || hasRepeatedRoots(question.givens, roots.length))
    return null;
  const isSum = ask.term === 'sumOfRoots';
  const whole = isSum ? sum(roots) : product(roots, true);
  const last = aside(isSum ? RULES.add : RULES.multiply, chain(whole, exact(whole)));
  return continued(own, [last], valueAnswer(exact(whole)), areJust([whole], question));
};

/** "The y-coordinate of" whatever has points for its answer. */
export const coordinate: Derivation = (question, answered) => {
  const fact = question.facts.find(({ term }) => term === 'coordinateOf');
  const own = fact && question.asks.length === 1 ? answered(without(question, fact)) : null;
  if (!fact || own?.worked.answer.kind !== 'points') return null;
  const { points, letters = ['x', 'y'] } = own.worked.answer;
  const letter = fact.said.charAt(0).toLowerCase();
  const all = points.flatMap((point) => point[letters.indexOf(letter)] ?? []);
  const values = [...new Map(all.map((value) => [keyOf(treeOf(value)), value])).values()];
  if (values.length === 0 || values.some((value) => !value.exact)) return null;
  const answer = asAnswer(values);
  const last = aside(RULES.coordinate, { answer }, letter);
  return continued(own, [last], answer, areJust(values.map(treeOf), question));
};

/** "Give your answer in the form a ± √b" asks nothing more where the answer comes out so. */
export const alreadyInForm: Derivation = (question, answered) => {
  const [pattern] = question.facts.find(({ term }) => term === 'inForm')?.values ?? [];
  if (!pattern || !isExpression(pattern)) return null;
  const facts = question.facts.filter(({ term }) => !isTerm(term, 'inForm', 'isInteger'));
  const own = answered({ ...question, facts });
  const values = own && valuesOf(own.worked.answer)?.map(treeOf);
  const forms = bothSigns(pattern).filter(isExpression);
  const fits = (value: Expression): boolean =>
    !hasVariable(value) && forms.some((form) => matchForm(form, value, variablesOf(pattern)));
  return own && values?.length && values.every(fits) ? own.exercise : null;
};

/** "Show that the lines are parallel" is "are they parallel?", where the answer is yes. */
export const shown: Derivation = (question, answered) => {
  if (question.asks.some(({ term }) => term !== 'prove')) return null;
  const own = answered({ ...question, asks: [phrase('whether')] });
  return own?.worked.answer.kind === 'yesNo' && own.worked.answer.isYes ? own.exercise : null;
};
