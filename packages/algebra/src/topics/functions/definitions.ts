import {
  apply,
  combination,
  type Expression,
  type ExpressionOf,
  functionsOf,
  isExpression,
  mapChildren,
  product,
  type Relation,
  type Statement,
  variable,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { isOfSort } from '@algebra-photo-solver/questions';
import { spelledOut } from '../../check/numbers/evaluate';
import { Decline } from '../../core/decline';
import { spend } from '../../core/limits';
import { contains, isEquation } from '../../core/shape';
import { substitute } from '../../toolkit';
import type { Givens } from '../givens';

export type Call = ExpressionOf<'apply'>;

export interface Definition {
  readonly name: string;
  readonly parameters: readonly string[];
  /** It may call other functions. */
  readonly formula: Expression;
  readonly written: Relation;
}

export type Definitions = Readonly<Record<string, Definition>>;

function definitionOf(written: Statement): Definition[] {
  const [left, formula] = isEquation(written) && isOfSort(written, 'definition') ? written.sides : [];
  if (left?.kind !== 'apply' || !formula || !isEquation(written)) return [];
  return [{ name: left.name, parameters: left.arguments.flatMap(variablesOf), formula, written }];
}

/** Beside f(x) = 2x + 3, both f(x) = 7 and f(x) = g(x) are equations to solve. */
function fitness({ formula, parameters }: Definition): number {
  const usesLetter = variablesOf(formula).some((name) => parameters.includes(name));
  return Number(usesLetter) + 2 * Number(functionsOf(formula).length === 0 && usesLetter);
}

function nameIn(tree: Expression | undefined, names: readonly string[]): string | null {
  return tree?.kind === 'variable' && names.includes(tree.name) ? tree.name : null;
}

/** fg(2) as British exams mean it: f(g(2)). */
function withCompositions<Tree extends Statement>(tree: Tree, names: readonly string[]): Tree {
  const inner = mapChildren<Statement>(tree, (child) => withCompositions(child, names));
  if (inner.kind !== 'product' || inner.explicit) return inner as Tree;
  const factors = [...inner.factors];
  for (let at = factors.length - 1; at > 0; at--) {
    const [call, name] = [factors[at], nameIn(factors[at - 1], names)];
    if (!name || !call || (call.kind !== 'apply' && call.kind !== 'combination')) continue;
    const isPlain = call.kind === 'apply' && !call.inverse && call.arguments.length === 1;
    const composed = isPlain
      ? combination('∘', [name, call.name], call.arguments[0] as Expression)
      : apply(name, [call]);
    factors.splice(at - 1, 2, composed);
  }
  return product(factors) as Tree;
}

/** The functions that a question defines, which takes none of them. */
export function definitionsIn(givens: readonly Statement[]): Definitions {
  const definitions: Record<string, Definition> = {};
  const all = givens.flatMap(definitionOf);
  const names = all.map(({ name }) => name);
  for (const each of all) {
    const earlier = definitions[each.name];
    if (!earlier || fitness(each) > fitness(earlier))
      definitions[each.name] = { ...each, formula: withCompositions(each.formula, names) };
  }
  return definitions;
}

export function takeDefinitions(givens: Givens): Definitions {
  const definitions = definitionsIn(givens.question.givens);
  for (const { written } of Object.values(definitions)) givens.taken.add(written);
  // "the function f" only points to its definition.
  givens.takeWhere((given) => given.kind === 'variable' && given.name in definitions);
  return definitions;
}

/** With every mention of a function as a call: fg(2) as a composition, and f + g as f(x) + g(x). */
export function withCalls<Tree extends Statement>(tree: Tree, definitions: Definitions): Tree {
  const names = Object.keys(definitions);
  const composed = withCompositions(tree, names);
  const letter = variable(definitions[names[0] ?? '']?.parameters[0] ?? 'x');
  const isBare =
    isExpression(composed) &&
    functionsOf(composed).length === 0 &&
    variablesOf(composed).every((name) => names.includes(name));
  if (!isBare) return composed;
  const called = (node: Expression): Expression => {
    const name = nameIn(node.kind === 'power' ? node.base : node, names);
    if (name && node.kind !== 'power') return apply(name, [letter]);
    // f² is f∘f in one book and f·f in another, so only f⁻¹ is read.
    if (name && node.kind === 'power') return isMinusOne(node.exponent) ? apply(name, [letter], true) : node;
    return mapChildren(node, called);
  };
  return called(composed) as Tree;
}

function isMinusOne(tree: Expression): boolean {
  return tree.kind === 'negate' && tree.operand.kind === 'number' && tree.operand.digits === '1';
}

export function isCall(node: Expression): boolean {
  return node.kind === 'apply' || node.kind === 'combination';
}

export function hasInverse(tree: Statement): boolean {
  return contains(tree, (node) => node.kind === 'apply' && node.inverse === true);
}

/** Whether it calls a function, and only ones that are defined without going round in a circle. */
export function callsOnly(tree: Statement, definitions: Definitions): boolean {
  const isDefined = (name: string, through: readonly string[]): boolean => {
    const definition = definitions[name];
    spend(1);
    return (
      definition !== undefined &&
      !through.includes(name) &&
      functionsOf(definition.formula).every((inner) => isDefined(inner, [...through, name]))
    );
  };
  const names = functionsOf(tree);
  return (
    names.length > 0 &&
    names.every((name) => isDefined(name, [])) &&
    !variablesOf(tree).some((name) => name in definitions && !isParameter(name, definitions))
  );
}

function isParameter(name: string, definitions: Definitions): boolean {
  return Object.values(definitions).some(({ parameters }) => parameters.includes(name));
}

/** The formula with a call's inputs in it. */
export function filledIn(call: Call, definitions: Definitions): Expression {
  const definition = definitions[keyFor(call)];
  if (definition?.parameters.length !== call.arguments.length)
    throw new Decline('unsupported', `${call.name} is not used in the way that it is defined.`);
  const inputs = definition.parameters.map((name, at) => [name, call.arguments[at]]);
  return substitute(definition.formula, Object.fromEntries(inputs));
}

/** With every call replaced by its formula, and nothing worked out. */
export function inlined<Tree extends Statement>(tree: Tree, definitions: Definitions): Tree {
  spend(1);
  const inner = mapChildren<Statement>(tree, (child) => inlined(child, definitions));
  if (inner.kind === 'combination') return inlined(spelledOut(inner), definitions) as Tree;
  return (inner.kind === 'apply' ? inlined(filledIn(inner, definitions), definitions) : inner) as Tree;
}

/** The definitions that a tree needs, as they were written. */
export function usedBy(tree: Statement, definitions: Definitions): { readonly all: readonly Statement[] } {
  const used = functionsOf(tree).flatMap((name) => definitions[name]?.written ?? []);
  return { all: used };
}

/** What is meant where no call is named: the function that is built from the others, or the only one. */
export function implied(definitions: Definitions): Expression | null {
  const all = Object.values(definitions);
  const built = all.filter(({ formula }) => callsOnly(formula, definitions));
  const [only, another] = built.length > 0 ? built : all;
  return only && !another ? apply(only.name, only.parameters.map(variable)) : null;
}

/** Its key among the definitions. An inverse has one once it has been found. */
export function keyFor({ name, inverse }: Call): string {
  return inverse ? `${name}⁻¹` : name;
}
