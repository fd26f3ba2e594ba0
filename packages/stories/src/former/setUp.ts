import { listed, numberValue, hasVariable, substitute, type Step } from './engine';
import { print, relation, variablesOf, type Expression, type Relation } from '@algebra-photo-solver/notation';
import { minus, plus, type Fact, type Model, type Quantity } from './model';
import { need } from './reading/story';

/** A quantity in terms of the unknowns. */
export interface Definition {
  readonly quantity: Quantity;
  readonly value: Expression;
  readonly reason: string;
  /** Nothing else depends on it, so it is worked out only at the end. */
  readonly isAfterthought: boolean;
}

export interface SetUp {
  readonly unknowns: readonly Quantity[];
  readonly definitions: readonly Definition[];
  readonly equations: readonly Relation[];
  /** The right side, where the one equation is already of the form n = 0.15(80). */
  readonly calculation: Expression | null;
  readonly steps: readonly Step[];
}

type Solved = readonly [letter: string, value: Expression];

function asStated({ left, right }: Fact): Solved | null {
  if (left.kind === 'variable' && !variablesOf(right).includes(left.name)) return [left.name, right];
  return right.kind === 'variable' && !variablesOf(left).includes(right.name) ? [right.name, left] : null;
}

/** From a + b = 20, b is 20 - a; from a - b = 4, a is b + 4. */
function fromSumOrDifference({ left, right }: Fact, asked: readonly string[]): Solved | null {
  const [first, second, third] = left.kind === 'sum' && !hasVariable(right) ? left.terms : [];
  if (
    first?.kind !== 'variable' ||
    second === undefined ||
    third !== undefined ||
    variablesOf(second).includes(first.name)
  )
    return null;
  if (second.kind === 'variable') {
    const keepsSecond = asked.includes(second.name) && !asked.includes(first.name);
    return keepsSecond ? [first.name, minus(right, second)] : [second.name, minus(right, first)];
  }
  return second.kind === 'negate' && second.operand.kind === 'variable'
    ? [first.name, plus(second.operand, right)]
    : null;
}

/** Given numbers are put in first, then plain comparisons, and a total is rearranged only if nothing else will do. */
function nextDefinition(
  facts: readonly Fact[],
  asked: readonly string[],
): { fact: Fact; solved: Solved; isAfterthought: boolean } | null {
  const candidates = (
    solve: (fact: Fact) => Solved | null,
  ): NonNullable<ReturnType<typeof nextDefinition>>[] =>
    facts.flatMap((fact) => {
      const solved = solve(fact);
      const isUsed = facts.some(
        (other) =>
          other !== fact && [other.left, other.right].flatMap(variablesOf).includes(solved?.[0] ?? ''),
      );
      return solved === null ? [] : [{ fact, solved, isAfterthought: !isUsed }];
    });
  const stated = candidates(asStated);
  return (
    stated.find(({ solved: [, value] }) => numberValue(value) !== null || value.kind === 'mixed') ??
    stated.find(({ isAfterthought }) => isAfterthought) ??
    stated[0] ??
    candidates((fact) => fromSumOrDifference(fact, asked))[0] ??
    null
  );
}

/** Writes as many quantities as it can in terms of the others, as a textbook does, leaving the fewest equations. */
export function setUp(model: Model, hasPercent: boolean): SetUp {
  need(model.facts.length === model.quantities.length);
  let facts: readonly Fact[] = model.facts;
  let definitions: Definition[] = [];
  while (facts.length > 1) {
    const next = nextDefinition(
      facts,
      model.asked.map(({ letter }) => letter),
    );
    const quantity = model.quantities.find(({ letter }) => letter === next?.solved[0]);
    if (next === null || quantity === undefined) break;
    const put = (tree: Expression): Expression => substitute(tree, { [quantity.letter]: next.solved[1] });
    facts = facts
      .filter((fact) => fact !== next.fact)
      .map((fact) => ({ ...fact, left: put(fact.left), right: put(fact.right) }));
    definitions = [
      ...definitions.map((earlier) => ({ ...earlier, value: put(earlier.value) })),
      { quantity, value: next.solved[1], reason: next.fact.reason, isAfterthought: next.isAfterthought },
    ];
  }
  const unknowns = model.quantities.filter((quantity) =>
    definitions.every((definition) => definition.quantity !== quantity),
  );
  const equations = facts.map(({ left, right }) =>
    right.kind === 'variable' && left.kind !== 'variable'
      ? relation(right, '=', left)
      : relation(left, '=', right),
  );
  need(unknowns.every(({ letter }) => equations.some((equation) => variablesOf(equation).includes(letter))));

  const meanings = unknowns.map(
    ({ letter, label, unit }) => `${letter} be ${label}${unit === '%' ? ', as a decimal' : ''}`,
  );
  const calculation = calculationIn(equations);
  const steps = [
    ...(calculation ? [] : [{ math: '', explanation: `Name what is not known. Let ${listed(meanings)}.` }]),
    ...definitions
      .filter(({ value, isAfterthought }) => hasVariable(value) && !isAfterthought)
      .map(({ quantity, value, reason }) => ({
        math: print(value),
        explanation: `${reason}. So ${quantity.label} is ${print(value)}.`,
      })),
    ...equations.map((equation, index) => ({
      math: print(equation),
      explanation: `${facts[index]?.reason}. ${calculation ? `Let ${listed(meanings)}` : 'Write that as an equation'}${hasPercent ? ', with each percent as a decimal' : ''}.`,
    })),
  ];
  return { unknowns, definitions, equations, calculation, steps };
}

function calculationIn(equations: readonly Relation[]): Expression | null {
  const [left, right] = equations.length === 1 ? (equations[0]?.sides ?? []) : [];
  return left?.kind === 'variable' && right !== undefined && !hasVariable(right) ? right : null;
}
