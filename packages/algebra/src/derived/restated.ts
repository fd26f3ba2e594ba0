import {
  apply,
  type Expression,
  isExpression,
  print,
  relation,
  type Statement,
  variable,
} from '@algebra-photo-solver/notation';
import { isOfSort, isTerm, mustBeUsed, type Term } from '@algebra-photo-solver/questions';
import type { Answer } from '../answers/answer';
import { treeOf } from '../answers/values';
import { ofKind, rightIf } from '../check/kit';
import { checkWritten } from '../checkWritten';
import { contains, isEquation } from '../core/shape';
import { substitute } from '../core/substitute';
import { aside, asides, type Step } from '../steps/step';
import { together } from '../topics/together';
import { continued, type Derivation, phrase, without } from './derivation';
import { DERIVED_RULES as RULES } from './rules';

function graphIn(answer: Answer): Statement | undefined {
  if (answer.kind === 'function')
    return answer.where ? undefined : relation(answer.named, '=', answer.formula);
  return answer.kind === 'equation' && answer.equations.length === 1 ? answer.equations[0] : undefined;
}

const FEATURES: readonly Term[] = [
  'vertex',
  'axisOfSymmetry',
  'focus',
  'directrix',
  'xIntercept',
  'yIntercept',
  'intercepts',
  'zeros',
  'domain',
  'range',
  'maximum',
  'minimum',
];

/** A feature of a graph that is only described, or that has been moved: its equation is found first. */
export const byItsEquation: Derivation = (question, answered) => {
  const stated = question.facts.filter(({ term, values }) => mustBeUsed(term) && values.length > 0);
  const isMoved =
    question.facts.some(({ term }) => term === 'moved') &&
    /\b(?:new|resulting|translated|shifted|transformed) (?:graph|function|parabola)[^.]*\.?$/.test(
      question.text.split('\n')[0] ?? '',
    );
  // Zeros alone leave a parabola's height open.
  const isFixed =
    question.givens.length === 0 &&
    stated.length > 1 &&
    stated.some(({ term }) => isTerm(term, 'vertex', 'focus'));
  if (!(isMoved || isFixed) || !question.asks.every(({ term }) => FEATURES.includes(term))) return null;
  const first = answered({ ...question, asks: [phrase('equationOf')], options: [] });
  const graph = first && graphIn(first.worked.answer);
  const second = graph && answered({ ...question, givens: [graph], facts: [] });
  return first && second
    ? continued(first, asides(second.worked.steps), second.worked.answer, second.exercise.check)
    : null;
};

/** Whether the ends of a graph go as some words say. */
export const ends: Derivation = (question, answered) => {
  const claims = question.facts.filter(({ term }) => term === 'endGoes');
  if (claims.length === 0 || question.asks.some(({ term }) => term !== 'whether')) return null;
  const own = answered({ ...claims.reduce(without, question), asks: [phrase('endBehavior')] });
  if (own?.worked.answer.kind !== 'parts') return null;
  const { parts } = own.worked.answer;
  const isYes = claims.every(({ said }) => {
    const end = parts[/left/i.test(said) ? 0 : 1]?.answer;
    return end?.kind === 'word' && said.toLowerCase().startsWith(end.word);
  });
  return continued(own, [], { kind: 'yesNo', isYes }, (answer) =>
    ofKind(answer, 'yesNo', (said) => rightIf(said.isYes === isYes)),
  );
};

/** A number's "standard form" is scientific notation in Britain and India, and its ordinary digits in the US. */
export const standardNumber: Derivation = (question, answered) => {
  const fact = question.facts.find(({ term }) => term === 'standardForm');
  const [given, another] = question.givens;
  const isAsked = question.asks.every(({ term }) => isTerm(term, 'unasked', 'evaluate', 'simplify'));
  if (!fact || !given || another || !isOfSort(given, 'number') || !isAsked || question.conditions.complex)
    return null;
  const [scientific, ordinary] = (['toScientific', 'toDecimal'] as const).map(
    (term) => answered({ ...without(question, fact), asks: [phrase(term)] })?.exercise,
  );
  if (/^-?[\d.,]+$/.test(print(given))) return scientific ?? null;
  if (/^-?[1-9](?:\.\d+)? × 10\^\S+$/.test(print(given))) return ordinary ?? null;
  return scientific &&
    ordinary &&
    contains(given, (node) => node.kind === 'power' && print(node.base) === '10')
    ? together([
        { ...scientific, label: 'With a power of ten' },
        { ...ordinary, label: 'As an ordinary number' },
      ])
    : null;
};

/** A function is the inverse of its inverse. */
export const fromInverse: Derivation = (question, answered) => {
  const [given, another] = question.givens.filter((each) => !isExpression(each));
  const [named, formula] = given && !another && isEquation(given) ? given.sides : [];
  if (
    named?.kind !== 'apply' ||
    !named.inverse ||
    !formula ||
    print(named.arguments[0] as Expression) !== 'x'
  )
    return null;
  const wanted = apply(named.name, named.arguments);
  const mentioned = [
    ...question.givens.filter(isExpression),
    ...question.asks.flatMap(({ values }) => values),
  ];
  const isAsked =
    mentioned.map((each) => print(each)).join() === print(wanted) &&
    question.asks.every(({ term }) => isTerm(term, 'value', 'equationOf'));
  const own = isAsked
    ? answered({ ...question, givens: [relation(variable('y'), '=', formula)], asks: [phrase('inverse')] })
    : null;
  const found = own?.worked.answer;
  if (!own || found?.kind !== 'function') return null;
  const answer = { ...found, named: wanted };
  // Its last step would call the result the inverse.
  const solved = { ...own, worked: { ...own.worked, steps: own.worked.steps.slice(0, -1) } };
  return continued(solved, [aside(RULES.inverseOfInverse, { answer })], answer, (said) =>
    ofKind(said, 'function', (other) => own.exercise.check({ ...other, named: found.named })),
  );
};

/** "Factorise A. Hence solve A = 0." */
export const hence: Derivation = (question, answered) => {
  const wanted = question.asks.flatMap(({ term, values }) => (term === 'value' ? values : []));
  const [subject, equation, third] = [...wanted, ...question.givens];
  if (
    !subject ||
    !equation ||
    third ||
    !isEquation(equation) ||
    print(equation.sides[0] as Expression) !== print(subject)
  )
    return null;
  if (!/\bsolve\b/i.test(`${question.instruction} ${question.text}`)) return null;
  const asks = question.asks.filter(({ term }) => !isTerm(term, 'value', 'solve'));
  const first = answered({
    ...question,
    givens: [subject],
    asks: asks.length > 0 ? asks : [phrase('unasked')],
  });
  const method = question.facts.some(({ term }) => term === 'inForm')
    ? 'completing-the-square'
    : question.conditions.method;
  const second = answered({
    ...question,
    givens: [equation],
    asks: [phrase('solve')],
    facts: [],
    conditions: { ...question.conditions, method },
  });
  return (
    first &&
    second &&
    together([
      { ...first.exercise, label: 'Rewritten' },
      { ...second.exercise, label: 'Solutions' },
    ])
  );
};

/** A feature that is told beside the equation adds nothing, once it is seen to be true. With letters, it gives their values. */
export const withToldFeatures: Derivation = (question, answered) => {
  const told = question.facts.filter(({ term, values }) => FEATURES.includes(term) && values.length === 1);
  if (
    told.length === 0 ||
    question.givens.length !== 1 ||
    question.asks.some(({ term }) => isTerm(term, 'whether', 'unasked', 'prove'))
  )
    return null;
  const rest = told.reduce(without, question);
  if (rest.facts.some(({ term }) => mustBeUsed(term))) return null;
  const known: Statement[] = [];
  const steps: Step[] = [];
  for (const {
    term,
    values: [value],
  } of told) {
    const own = answered({ ...rest, asks: [phrase(term)] });
    if (!own || !value) return null;
    const { answer } = own.worked;
    const found =
      answer.kind === 'points' && answer.points.length === 1 ? answer.points.flat().map(treeOf) : [];
    const named = (value.kind === 'point' ? value.coordinates : []).flatMap((each, at) =>
      each.kind === 'variable' && found[at] ? [[each.name, found[at]] as const] : [],
    );
    if (
      checkWritten(own.exercise, print(substitute(value, Object.fromEntries(named))), null).verdict !==
      'right'
    )
      return null;
    known.push(...named.map(([name, size]) => relation(variable(name), '=', size)));
    steps.push(...(named.length > 0 ? asides(own.worked.steps) : []));
  }
  const last = answered(known.length > 0 ? { ...rest, givens: known, facts: [] } : rest);
  return (
    last && {
      ...last.exercise,
      drill: undefined,
      work: () => ({ ...last.worked, steps: [...steps, ...last.worked.steps] }),
    }
  );
};
