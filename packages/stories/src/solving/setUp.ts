import { aside, contains, type Step, STORY_RULES, substitute } from '@algebra-photo-solver/algebra/toolkit';
import {
  compound,
  type Expression,
  mapChildren,
  negate,
  nodesOf,
  type Relation,
  relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import type { Words } from '../english/token';
import { quoted } from '../grammar/clauses';
import { need } from '../misread';
import type { Asked, Fact, Model, Unknown } from '../model';
import { minus, NOTHING, ZERO } from '../trees';

/** e, i and f would be read as a constant or a function, and l and o as digits. */
const LETTERS = 'xyzabcdghkmnpqrstuvw';

/** A model in letters, with as many of them as possible put in terms of the others. */
export interface SetUp {
  readonly steps: readonly Step[];
  readonly unknowns: ReadonlyMap<string, Unknown & { readonly label: string }>;
  /** In the order of the story, each in the letters of `equations` alone. */
  readonly definitions: Readonly<Record<string, Expression>>;
  readonly equations: readonly Relation[];
  readonly conditions: readonly Relation[];
  readonly asked: readonly Asked[];
}

const isGap = (node: Expression): node is Extract<Expression, { kind: 'call' }> =>
  node.kind === 'call' && node.name === 'abs';

/** "Their difference" is a - b or b - a. Each choice is a reading, which holds only if it comes out positive. */
export function withGapsSettled(
  facts: readonly Fact[],
  conditions: readonly Relation[],
): (readonly [Fact[], Relation[]])[] {
  const gap = facts.flatMap((fact) => nodesOf(fact.relation)).find(isGap);
  if (!gap) return [[[...facts], [...conditions]]];
  const [first = ZERO, second = ZERO] =
    gap.argument.kind === 'sum'
      ? [...gap.argument.terms.slice(0, -1), gap.argument.terms.at(-1)].slice(-2)
      : [];
  const turned =
    second.kind === 'negate' && gap.argument.kind === 'sum' && gap.argument.terms.length === 2
      ? minus(second.operand, first)
      : negate(gap.argument);
  return [gap.argument, turned].flatMap((difference) => {
    const settle = (node: Expression): Expression => (node === gap ? difference : mapChildren(node, settle));
    const settled = facts.map((fact) => ({ ...fact, relation: mapChildren(fact.relation, settle) }));
    return withGapsSettled(settled, [...conditions, relation(difference, '>', ZERO)]);
  });
}

function lettered(model: Model, used: readonly string[]): Map<string, Unknown & { label: string }> {
  const unknowns = new Map<string, Unknown & { label: string }>();
  for (const [label, unknown] of [...model.unknowns].filter(([name]) => used.includes(name))) {
    const letter = [...unknown.letters, ...LETTERS].find(
      (each) => LETTERS.includes(each.toLowerCase()) && !unknowns.has(each),
    );
    need(letter);
    unknowns.set(letter, { ...unknown, label });
  }
  return unknowns;
}

function definitionIn({ sides: [left, right], signs }: Relation): [string, Expression] | null {
  for (const [named, value] of [
    [left, right],
    [right, left],
  ] as const) {
    if (signs[0] === '=' && named?.kind === 'variable' && value && !variablesOf(value).includes(named.name))
      return [named.name, value];
  }
  return null;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function openingSteps(model: Model, unused: readonly Words[]): Step[] {
  const { story } = model;
  const conversions = [...model.amounts].flatMap((amount) => {
    const { conversion, unit, per } = amount;
    if (!conversion || !unit) return [];
    const written = story.text.slice(amount.start, amount.end);
    if (unit.dimension === 'percent') return aside(STORY_RULES.asDecimal, conversion, written);
    return aside(STORY_RULES.convert, conversion, written, per ? `${unit.many} per ${per.one}` : unit.many);
  });
  const all = unused.map((words) => `“${quoted(story, words)}”`);
  return [...(all.length > 0 ? [aside(STORY_RULES.notUsed, NOTHING, { all })] : []), ...conversions];
}

export function setUp(
  model: Model,
  facts: readonly Fact[],
  conditions: readonly Relation[],
  unused: readonly Words[],
): SetUp {
  const used = [...facts.map((fact) => fact.relation), ...model.asked.map(({ tree }) => tree)].flatMap(
    variablesOf,
  );
  const unknowns = lettered(model, used);
  need(used.every((name) => model.unknowns.has(name)));
  const letters = Object.fromEntries([...unknowns].map(([letter, { label }]) => [label, variable(letter)]));
  const inLetters = <Tree extends Statement>(tree: Tree): Tree => substitute(tree, letters) as Tree;

  const told = facts.map((fact) => inLetters(fact.relation));
  let definitions: Record<string, Expression> = {};
  const rest: Relation[] = [];
  for (const fact of told) {
    const [letter, value] = definitionIn(substitute(fact, definitions)) ?? [];
    if (letter && value) {
      const updated = Object.entries(definitions).map(([name, tree]) => [
        name,
        substitute(tree, { [letter]: value }),
      ]);
      definitions = { ...Object.fromEntries(updated), [letter]: value };
    } else rest.push(fact);
  }
  const equations = rest.map((fact) => substitute(fact, definitions));
  const replaced = Object.keys(definitions).filter((letter) =>
    rest.some((fact) => contains(fact, (node) => node.kind === 'variable' && node.name === letter)),
  );

  const steps = [...openingSteps(model, unused), ...model.working];
  const named = [...unknowns].map(([letter, { label }]) => `${letter} be ${label}`);
  if (named.length > 0) steps.push(aside(STORY_RULES.name, NOTHING, { all: named }));
  const rows = model.table.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell : inLetters(cell))),
  );
  if (rows.length > 0) steps.push({ ...aside(STORY_RULES.table, NOTHING), layout: { kind: 'table', rows } });
  facts.forEach(({ source }, place) => {
    const shown = told[place] as Relation;
    steps.push(
      typeof source === 'string'
        ? aside(STORY_RULES.reason, shown, capitalised(source))
        : aside(STORY_RULES.translate, shown, quoted(model.story, source)),
    );
  });
  if (replaced.length > 0)
    steps.push(aside(STORY_RULES.substitute, compound('lines', equations), { all: replaced }));
  const known = conditions.filter((condition) => variablesOf(condition).every((name) => name in letters));
  const asked = model.asked.map((each) => ({ ...each, tree: inLetters(each.tree) }));
  return { steps, unknowns, definitions, equations, conditions: known.map(inLetters), asked };
}
