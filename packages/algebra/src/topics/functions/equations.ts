import {
  type Expression,
  functionsOf,
  isExpression,
  relation,
  type Statement,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort, type Phrase } from '@algebra-photo-solver/questions';
import { holdsAt } from '../../check/kit';
import { contains, hasVariable } from '../../core/shape';
import { exerciseFor } from '../../exercise';
import { aside } from '../../steps/step';
import type { Givens } from '../givens';
import type { Exercise } from '../topic';
import {
  callsOnly,
  type Definitions,
  implied,
  inlined,
  takeDefinitions,
  usedBy,
  withCalls,
} from './definitions';
import { afterInverses } from './usingInverses';
import { FUNCTIONS } from './rules';

function isIndirect(node: Expression): boolean {
  if (node.kind === 'combination') return node.operator === '∘';
  return (
    node.kind === 'apply' &&
    (node.inverse === true || node.arguments.some((input) => input.kind !== 'variable' && hasVariable(input)))
  );
}

/** "makes the function less than 0", as f(x) < 0. */
function takeBounds(givens: Givens, definitions: Definitions): Statement[] {
  const call = implied(definitions);
  return (call ? givens.facts('outputsBeyond') : []).flatMap(({ said, values: [bound] }) => {
    const [strict, loose] = /less/i.test(said) ? (['<', '≤'] as const) : (['>', '≥'] as const);
    return call && bound && isExpression(bound)
      ? relation(call, /equal/i.test(said) ? loose : strict, bound)
      : [];
  });
}

/** The question is asked again, with formulas in place of the calls in its equations and in `asks`. */
export function throughFormulas(givens: Givens, asks: readonly Phrase[]): Exercise | null {
  const { question } = givens;
  const own = takeDefinitions(givens);
  const { givens: all } = question;
  // A limit on the input of f is no limit on the x of f(g(x)). One such as x ≠ 3 only repeats what its formula says.
  const isNested = all.some((given) => contains(withCalls(given, own), isIndirect));
  const limits = isNested
    ? givens.takeWhere((given) => isOfSort(given, 'inequality') && functionsOf(given).length === 0)
    : [];
  if (limits.some((limit) => limit.kind !== 'relation' || limit.signs.join() !== '≠')) return null;
  const stated = givens
    .takeAll('equation', 'definition', 'inequality', 'assignment')
    .map((given) => withCalls(given, own));
  stated.push(...takeBounds(givens, own));
  const calling = stated.filter((given) => functionsOf(given).length > 0);
  if (calling.length === 0 || !calling.every((given) => callsOnly(given, own))) return null;
  return afterInverses([...calling, ...asks.flatMap(({ values }) => values)], own, (definitions) => {
    const plain = stated.map((given) => inlined(given, definitions));
    // "Given that f(3) = 0" is a hint, and no equation.
    const open = plain.filter((given) => variablesOf(given).length > 0);
    if (open.length === 0 || plain.some((given) => !open.includes(given) && holdsAt(given) !== 'right'))
      return null;
    const plainAsks = asks.map((ask): Phrase => {
      const values = ask.values
        .map((value) => withCalls(value, own))
        .map((value) => (callsOnly(value, own) ? inlined(value, definitions) : value));
      return ask.term === 'unasked' ? { ...ask, term: 'solve' } : { ...ask, values };
    });
    const steps = calling.flatMap((given) => {
      const line = plain[stated.indexOf(given)] as Statement;
      return open.includes(line)
        ? aside(FUNCTIONS.intoEquation, line, given, usedBy(given, definitions))
        : [];
    });
    const {
      drill: _,
      alternatives: __,
      ...exercise
    } = exerciseFor({
      ...question,
      facts: question.facts.filter((fact) => !givens.taken.has(fact)),
      givens: open,
      asks: plainAsks,
    });
    for (const fact of question.facts) givens.taken.add(fact);
    return {
      ...exercise,
      work() {
        const worked = exercise.work();
        return { ...worked, steps: [...steps, ...worked.steps] };
      },
    };
  });
}

/** "Solve f(x) = 7", "if f(2) = 9, find k". */
export function readEquation(givens: Givens): Exercise | null {
  return throughFormulas(givens, givens.alsoAsks('solve', 'solveFor', 'solutions', 'value', 'unasked'));
}
