import { calculate } from '@algebra-photo-solver/calculator';
import {
  call,
  type Expression,
  fraction,
  isExpression,
  mapChildren,
  number,
  parse,
  print,
  type Statement,
} from '@algebra-photo-solver/notation';
import { approximationOf, isTrigonometric } from '../core/constants';
import { contains, hasVariable } from '../core/shape';

const NUMBER_IN_WORDS = /-?(?:\d+ \d+\/\d+|\d+\/\d+|\d[\d,]*(?:\.\d+)?)/g;

/** The sides of "x = √2 ≈ 1.41" that are numbers, exact first. Empty for anything but one value. */
function formsIn(tree: Statement): Expression[] {
  if (isExpression(tree)) return hasVariable(tree) ? [] : [tree];
  if (tree.kind !== 'relation' || !tree.signs.every((sign) => sign === '=' || sign === '≈')) return [];
  const forms = tree.sides.filter((side, place) => place > 0 || side.kind !== 'variable');
  return forms.some(hasVariable) ? [] : forms;
}

function formsOf(finalAnswer: string): Expression[] {
  const isSentence = /[A-Za-z]{3,} /.test(finalAnswer) && !/[=<>≤≥≠^√]|except/.test(finalAnswer);
  const numbers = isSentence ? (finalAnswer.match(NUMBER_IN_WORDS) ?? []) : [finalAnswer];
  const parsed = numbers.length === 1 && parse(numbers.join('').replace(/,$/, ''));
  return parsed && parsed.ok ? formsIn(parsed.tree) : [];
}

/** A sine or cosine depends on an angle mode that the answer does not carry, so its decimal stands in for it. */
function valueOf(finalAnswer: string): Expression | undefined {
  return formsOf(finalAnswer).find((form) => !contains(form, isTrigonometric));
}

/** The value of an answer that is one real number. */
export function numericValueOf(finalAnswer: string): number | null {
  const tree = valueOf(finalAnswer);
  const value = tree && approximationOf(tree)?.value;
  return value !== undefined && Number.isFinite(value) ? value : null;
}

function withCalculatorKeys(tree: Expression): Expression {
  const node = mapChildren(tree, withCalculatorKeys);
  if (node.kind === 'percent') return fraction(node.operand, number(100));
  return node.kind === 'log' && node.base ? fraction(call('ln', node.argument), call('ln', node.base)) : node;
}

/** The exact answer as the calculator reads it, if it is one real number. */
export function calculatorInput(finalAnswer: string): string | null {
  const tree = valueOf(finalAnswer);
  const text = tree && print(withCalculatorKeys(tree));
  return text && calculate(text, 'deg').fault === null ? text : null;
}
