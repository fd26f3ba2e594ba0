/** Reads the questions that name calls: f(4), f⁻¹(x), f(x) = 7. */
import {
  asInterval,
  functionsOf,
  piecewise,
  type Expression,
  isExpression,
  nodesOf,
  print,
  relation,
  sameTree,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Phrase } from '@algebra-photo-solver/questions';
import { printAnswer } from '../../answers/printAnswer';
import { treeOf, valueAnswer } from '../../answers/values';
import { isValue, ofKind, sameValue } from '../../check/kit';
import { Decline } from '../../core/decline';
import { hasVariable, isEquation } from '../../core/shape';
import { titled } from '../../plane/features';
import { exact } from '../../plane/maths';
import { takeFacts } from '../../plane/points';
import { aside } from '../../steps/step';
import { compare, substitute } from '../../toolkit';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import { callsOnly, type Definitions, hasInverse, implied, takeDefinitions, withCalls } from './definitions';
import { throughFormulas } from './equations';
import { inverseExercise } from './inverse';
import { INVERSES } from './inverseRules';
import { limited, renamed, subjectFor, takeOwnLimits } from './subject';
import { afterInverses, inverseValueExercise } from './usingInverses';
import { valueExercise } from './values';

function itemsOf(tree: Statement): readonly Statement[] {
  return tree.kind === 'list' && !tree.continues ? tree.items : [tree];
}

/** "x = 2", or "x = -1, 0, 1" for a function of one letter. */
function takeInputs(givens: Givens, definitions: Definitions): Record<string, Expression>[] {
  const letters = new Set(Object.values(definitions).flatMap(({ parameters }) => parameters));
  const assigned = [...letters].flatMap((name) => {
    const input = givens.assigned(name);
    return input ? [[name, input] as const] : [];
  });
  const [name] = assigned.length === 1 ? (assigned[0] ?? []) : [];
  if (name === undefined) return [Object.fromEntries(assigned)];
  const more = givens.takeAll('number', 'list').flatMap(itemsOf).filter(isExpression);
  for (let next; (next = givens.assigned(name));) more.push(next);
  return [Object.fromEntries(assigned), ...more.map((input) => ({ [name]: input }))];
}

function exerciseOf(wanted: Expression, definitions: Definitions, givens: Givens): Exercise | null {
  const [only, another] = Object.values(definitions);
  const own =
    wanted.kind === 'apply' && (wanted.inverse || (only && !another)) ? definitions[wanted.name] : null;
  const subject = own ? limited(subjectFor(own.written.sides[0] as Expression, definitions), givens) : null;
  const [input] = wanted.kind === 'apply' && wanted.inverse ? wanted.arguments : [];
  if (subject && input?.kind === 'variable') return inverseExercise(renamed(subject, input.name));
  if (subject && input && !hasVariable(input) && !callsOnly(input, definitions))
    return inverseValueExercise(subject, input, givens.conditions);
  // A limit such as x ≥ 0 makes the function one piece, with no value elsewhere.
  if (own && subject?.limit && !input) {
    const formula = piecewise([{ value: own.formula, condition: subject.limit }]);
    return own.formula.kind === 'piecewise'
      ? null
      : valueExercise(wanted, { [own.name]: { ...own, formula } }, givens.conditions);
  }
  if (subject?.limit) return null;
  const limits = takeOwnLimits(givens);
  if (hasInverse(wanted) && Object.keys(limits).length > 0) return null;
  const inPieces = Object.values(definitions).map((each) => {
    const condition = hasVariable(wanted) ? undefined : limits[each.name];
    return [
      each.name,
      condition ? { ...each, formula: piecewise([{ value: each.formula, condition }]) } : each,
    ];
  });
  return afterInverses([wanted], Object.fromEntries(inPieces), (all) =>
    valueExercise(wanted, all, givens.conditions),
  );
}

/** The h ≠ 0 of a difference quotient only says where a formula has a value. */
function takeExclusions(givens: Givens): void {
  givens.takeWhere((given) => given.kind === 'relation' && given.signs.join() === '≠');
}

/** The f(x) of f(x) = 2x + 1, which leaves nothing to work out. */
function isOwnFormula(tree: Statement, definitions: Definitions): boolean {
  return Object.values(definitions).some(
    ({ written, formula }) =>
      sameTree(written.sides[0] as Expression, tree) && !callsOnly(formula, definitions),
  );
}

/** What is asked for, after any calls that stand alone, as those of a list do. A lone f beside them only points. */
export function takeCalls(
  givens: Givens,
  definitions: Definitions,
  asked: readonly Statement[],
): Statement[] {
  const isCalling = (given: Statement): boolean =>
    itemsOf(given).every(
      (item) => isExpression(item) && callsOnly(withCalls(item, definitions), definitions),
    );
  const first = givens.question.asks.find(({ values }) => values.length > 0)?.values[0];
  const alone = givens.takeWhere(isCalling).filter((given) => !asked.some((each) => sameTree(each, given)));
  const all = [...(first === asked[0] ? alone : []), ...asked].flatMap(itemsOf);
  const isPointer = (tree: Statement): boolean =>
    tree.kind === 'variable' || (!asked.includes(tree) && isOwnFormula(tree, definitions));
  return all
    .filter((each) => !isPointer(each) || all.length === 1)
    .map((each) => withCalls(each, definitions));
}

/** The calls that are asked for or stand alone, each at any inputs that are given. */
export function readValues(givens: Givens, { values: [asked] }: Phrase): Exercise | null {
  const definitions = takeDefinitions(givens);
  const [built] = Object.values(definitions).filter(({ formula }) => callsOnly(formula, definitions));
  // "where f(x) and g(x) are given"
  if (built)
    givens.takeWhere((given) =>
      nodesOf(built.formula).some((node) => node.kind === 'apply' && sameTree(node, given)),
    );
  const listed = takeCalls(givens, definitions, asked ? [asked] : []);
  const named = listed.length > 0 ? listed : [implied(definitions)];
  const inputs = takeInputs(givens, definitions);
  const exercises: Exercise[] = [];
  for (const tree of named) {
    if (!tree || !isExpression(tree) || !callsOnly(tree, definitions)) return null;
    for (const values of inputs) {
      const wanted = substitute(tree, values);
      const exercise =
        isOwnFormula(wanted, definitions) || (Object.keys(values).length > 0 && wanted === tree)
          ? null
          : exerciseOf(wanted, definitions, givens);
      if (!exercise) return null;
      exercises.push(exercise);
    }
  }
  if (named.every((tree) => tree && hasVariable(substitute(tree, inputs[0] ?? {})))) takeExclusions(givens);
  takeFacts(givens, ['onInterval'], ({ values: [stated] }) => {
    const ends = stated && asInterval(stated);
    const called = named
      .flatMap((tree) => (tree ? nodesOf(tree) : []))
      .flatMap((node) => (node.kind === 'apply' ? node.arguments : []));
    // The [x, x + h] beside a difference quotient only repeats its inputs.
    return Boolean(
      ends &&
      hasVariable(ends) &&
      [ends.from, ends.to].every((end) => called.some((input) => sameTree(input, end))),
    );
  });
  // A heading may name the operation: "Divide. Find (f/g)(x)."
  givens.alsoAsks('divide', 'expand', 'combine');
  if (named.some((tree) => tree && hasInverse(tree))) givens.alsoAsks('inverse');
  const [first, ...others] = exercises;
  return first && others.length > 0 ? titled('Function values', [first, ...others]) : (first ?? null);
}

/** "Evaluate k(2). Solve k(t) = 7." */
export function readValueThenEquation(givens: Givens, ask: Phrase): Exercise | null {
  const { question } = givens;
  const isLast = question.asks[question.asks.length - 1] === ask;
  if (!isLast || !/\bsolve\b/i.test(`${question.instruction} ${question.text}`)) return null;
  const value = readValues(givens, ask);
  const solving = value && throughFormulas(givens, [{ term: 'solve', values: [], said: '' }]);
  return solving && titled('Function values', [value, { ...solving, label: 'Solution' }]);
}

/** "Show that gf(x) = 6x + 1": the left side is worked out, and must be the right. */
export function readShown(givens: Givens): Exercise | null {
  const definitions = takeDefinitions(givens);
  const stated = givens.take('equation');
  takeExclusions(givens);
  const [left, right] = stated && isEquation(stated) ? withCalls(stated, definitions).sides : [];
  if (!left || !right || !callsOnly(left, definitions) || functionsOf(right).length > 0) return null;
  const exercise = exerciseOf(left, definitions, givens);
  return (
    exercise && {
      ...exercise,
      work() {
        const worked = exercise.work();
        const { answer } = worked;
        const found =
          answer.kind === 'function' ? answer.formula : answer.kind === 'value' ? treeOf(answer.value) : null;
        if (found && sameValue(right, found) === 'right') return worked;
        throw new Decline(
          'unsupported',
          `${print(left)} works out as ${printAnswer(answer)}, so check how the question was read.`,
        );
      },
    }
  );
}

/** "If f(6) = 7, find f⁻¹(7)." */
export function readBackwards(givens: Givens, { values: [asked] }: Phrase): Exercise | null {
  const [wanted, another] = asked?.kind === 'apply' ? asked.arguments : [];
  if (asked?.kind !== 'apply' || !wanted || another || hasVariable(wanted)) return null;
  const facts = givens
    .takeWhere((given) => isEquation(given) && variablesOf(given).length === 0)
    .filter(isEquation);
  const [fact, second] = facts.filter(
    ({ sides: [call, output] }) =>
      call?.kind === 'apply' &&
      call.name === asked.name &&
      call.inverse !== asked.inverse &&
      output &&
      functionsOf(output).length === 0 &&
      compare(output, wanted) === 0,
  );
  const [input] = fact?.sides[0]?.kind === 'apply' ? fact.sides[0].arguments : [];
  if (!fact || second || !input) return null;
  return {
    type: 'other',
    work: () => ({
      title: 'Inverse functions',
      steps: [aside(INVERSES.readBackwards, relation(asked, '=', input), fact)],
      answer: valueAnswer(exact(input)),
    }),
    check: (answer) => ofKind(answer, 'value', ({ value }) => isValue(value, input)),
  };
}
