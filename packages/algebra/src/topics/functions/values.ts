import {
  childrenOf,
  type Expression,
  type ExpressionOf,
  isExpression,
  nodesOf,
  print,
  relation,
  sameTree,
  variable,
} from '@algebra-photo-solver/notation';
import type { Conditions } from '@algebra-photo-solver/questions';
import type { Worked } from '../../answers/answer';
import { treeOf, wordAnswer } from '../../answers/values';
import { allOf, checkAnswer, isValue } from '../../check/kit';
import { spelledOut } from '../../check/numbers/evaluate';
import { Decline } from '../../core/decline';
import { contains, hasVariable } from '../../core/shape';
import { withReplaced } from '../../core/substitute';
import { chain, type Found, isMet, summary } from '../../plane/maths';
import { aside, type Remark, remark, type Step, type StepRule } from '../../steps/step';
import { NO_TASK, type Task } from '../../task';
import { compare, NoValue, simplify, workTask } from '../../toolkit';
import type { Exercise } from '../topic';
import { type Call, type Definitions, filledIn, hasInverse, inlined, isCall, keyFor } from './definitions';
import { FUNCTIONS } from './rules';

const OPERATIONS: Readonly<Record<ExpressionOf<'combination'>['operator'], StepRule>> = {
  '+': FUNCTIONS.sum,
  '-': FUNCTIONS.difference,
  '×': FUNCTIONS.product,
  '÷': FUNCTIONS.quotient,
  '∘': FUNCTIONS.composition,
};

export function replaced(tree: Expression, part: Expression, by: Expression): Expression {
  return withReplaced(tree, (node) => (sameTree(node, part) ? by : null));
}

/** The piece that holds a call's input. Null where none does. */
function pieceFor(call: Call, definitions: Definitions): Found<Expression | null> {
  const filled = filledIn(call, definitions);
  const written = definitions[keyFor(call)]?.formula;
  if (filled.kind !== 'piecewise' || written?.kind !== 'piecewise') return { steps: [], value: filled };
  if (call.arguments.some(hasVariable))
    throw new Decline('unsupported', 'A piecewise function needs a number, to tell which piece applies.');
  const [piece, ...others] = filled.pieces.filter(({ condition }) => isMet(condition));
  const input = { all: call.arguments };
  if (!piece)
    return { steps: [aside(FUNCTIONS.noPiece, { answer: wordAnswer('undefined') }, input)], value: null };
  if (others.some(({ value }) => compare(value, piece.value) !== 0))
    throw new Decline('unsupported', `Two pieces give different values for ${print(call)}.`);
  const { condition, value } = written.pieces[filled.pieces.indexOf(piece)] ?? piece;
  return { steps: [aside(FUNCTIONS.piece, piece.condition, input, condition, value)], value: piece.value };
}

function puttingIn(call: Call, definitions: Definitions): Remark {
  const { parameters = [], written = call } = definitions[keyFor(call)] ?? {};
  const isSame = call.arguments.every((input, at) => sameTree(input, variable(parameters[at] ?? '')));
  return isSame
    ? remark(FUNCTIONS.formulaFor, call)
    : remark(
        FUNCTIONS.putIn,
        { all: call.arguments },
        { all: parameters },
        print(written).length < 40 && written,
      );
}

/** An inner call's number, with its working. Where it has none, the last steps will say why. */
function innerValue(call: Call, filled: Expression, definitions: Definitions, task: Task): Found<Expression> {
  const { rule, about } = puttingIn(call, definitions);
  try {
    const { steps, result } = simplify(filled, task);
    return { steps: [summary(rule, chain(call, filled, result), steps, ...about)], value: result };
  } catch (error) {
    if (!(error instanceof NoValue)) throw error;
    return { steps: [aside(rule, relation(call, '=', filled), ...about)], value: filled };
  }
}

/** Replaces the calls from the inside out. The value is null where an input is in no piece. */
function withoutCalls(wanted: Expression, definitions: Definitions, task: Task): Found<Expression | null> {
  const steps: Step[] = [];
  let line = wanted;
  const write = ({ rule, about }: Remark): void => {
    steps.push(aside(rule, relation(wanted, '=', line), ...about));
  };
  while (contains(line, isCall)) {
    const joined = nodesOf(line).find((node) => node.kind === 'combination');
    if (joined) {
      line = replaced(line, joined, spelledOut(joined));
      write(remark(OPERATIONS[joined.operator], joined.names[0] ?? '', joined.names[1] ?? ''));
      continue;
    }
    const calls = nodesOf(line)
      .filter((node) => node.kind === 'apply')
      .filter((node) => !childrenOf(node).some((child) => contains(child, isCall)))
      .filter((node, at, all) => all.findIndex((other) => sameTree(other, node)) === at);
    const said = [];
    for (const call of calls) {
      const piece = pieceFor(call, definitions);
      steps.push(...piece.steps);
      if (!piece.value) return { steps, value: null };
      const isNumber = call !== line && !hasVariable(piece.value) && !contains(piece.value, isCall);
      const found = isNumber ? innerValue(call, piece.value, definitions, task) : null;
      steps.push(...(found?.steps ?? []));
      said.push(found ? remark(FUNCTIONS.valueFor, call, found.value) : puttingIn(call, definitions));
      line = replaced(line, call, found?.value ?? piece.value);
    }
    write(said.length === 1 && said[0] ? said[0] : remark(FUNCTIONS.eachCall, { all: calls }));
  }
  return { steps, value: line };
}

function taskOf(conditions: Conditions): Task {
  return { ...NO_TASK, ...conditions, goal: 'simplify' };
}

function titleOf(wanted: Expression): string {
  const calls = nodesOf(wanted).filter(isCall);
  const isComposed = calls.some((call) =>
    call.kind === 'combination'
      ? call.operator === '∘'
      : childrenOf(call).some((input) => contains(input, isCall)),
  );
  if (isComposed) return 'Composition of functions';
  const names = new Set(
    calls.flatMap((call) => ('names' in call ? call.names : 'name' in call ? call.name : [])),
  );
  return names.size > 1 ? 'Operations on functions' : 'Function values';
}

/** f(4), f(x + h), (f∘g)(x), or any expression in such calls. */
export function valueExercise(
  wanted: Expression,
  definitions: Definitions,
  conditions: Conditions,
): Exercise {
  const task = taskOf(conditions);
  return {
    type: 'expression',
    label: print(wanted),
    work(): Worked {
      const { steps, value } = withoutCalls(wanted, definitions, task);
      const rest = value ? workTask(value, task) : { steps: [], answer: wordAnswer('undefined') };
      const isIdle = value && rest.steps.every(({ shown }) => !('answer' in shown) && sameTree(shown, value));
      const named = rest.steps.map((each): Step => {
        const { shown } = each;
        if ('answer' in shown || !isExpression(shown) || print(wanted).length > 12) return each;
        return { ...each, shown: relation(wanted, '=', shown), effect: 'aside' };
      });
      return { title: titleOf(wanted), steps: [...steps, ...(isIdle ? [] : named)], answer: rest.answer };
    },
    check: (answer) =>
      allOf([
        checkAnswer(inlined(wanted, definitions), task, answer),
        answer.kind === 'value' &&
        !hasVariable(treeOf(answer.value)) &&
        !hasVariable(wanted) &&
        !hasInverse(wanted)
          ? isValue(answer.value, wanted, { ...conditions, functions: definitions })
          : 'right',
      ]),
  };
}
