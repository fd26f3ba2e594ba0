import type { Rational } from '@algebra-photo-solver/calculator';
import {
  call,
  constant,
  type Expression,
  fraction,
  log,
  number,
  power,
  print,
  product,
} from '@algebra-photo-solver/notation';
import { scaled } from '../../core/convert';
import { numberTree } from '../../core/numbers';
import { contains, keyOf, opposite, termsOf } from '../../core/shape';
import { type Line, replaceParts } from '../line';
import { listed, move, type Rewrite, rewrite, widening } from '../moves';
import { joinTerms, multiplied, positiveFirst, splitTerm } from '../terms';
import { isZero } from '../values';
import { removal, swapSides } from './balance';
import { powerFormOf, shareBase } from './commonBase';

interface Logarithm {
  readonly base: Expression;
  readonly argument: Expression;
}

export function logOf(tree: Expression): Logarithm | null {
  if (tree.kind === 'log') return { base: tree.base ?? number(10), argument: tree.argument };
  return tree.kind === 'call' && tree.name === 'ln' ? { base: constant('e'), argument: tree.argument } : null;
}

function writeLog(base: Expression, argument: Expression): Expression {
  if (base.kind === 'constant' && base.name === 'e') return call('ln', argument);
  return log(argument, keyOf(base) === '10' ? null : base);
}

/** A term that is a number times one logarithm. */
function logTermOf(term: Expression): (Logarithm & { readonly coefficient: Rational }) | null {
  const { coefficient, above, below } = splitTerm(term);
  const [only] = above;
  const parts = only && above.length === 1 && below.length === 0 ? logOf(only) : null;
  return parts && { ...parts, coefficient };
}

/** The base of the first logarithm that holds the unknown. */
function workingBase(line: Line): Expression | null {
  return line.blocks.flatMap((block) => logOf(block) ?? [])[0]?.base ?? null;
}

/** log(2, x) + log(4, x) becomes log(2, x) + (1/2)log(2, x), and 3/log(2, 10) becomes 3log(2). */
export function changeBase(line: Line): Rewrite | null {
  const base = workingBase(line);
  const own = base && powerFormOf(base);
  if (!base || !own) return null;
  const facts = new Set<string>();
  const converted = (node: Expression): Expression | null => {
    const { coefficient, above, below } = splitTerm(node);
    const divisor = node.kind === 'fraction' && below.length === 1 && below[0] ? logOf(below[0]) : null;
    if (divisor && above.length === 0 && !line.has(node) && keyOf(divisor.argument) === keyOf(base)) {
      return scaled(coefficient, [writeLog(base, divisor.base)]);
    }
    const parts = logOf(node);
    const form = parts && keyOf(parts.base) !== keyOf(base) ? powerFormOf(parts.base) : null;
    if (!parts || !form?.base || !shareBase([own, form])) return null;
    return scaled(own.exponent.divide(form.exponent), [writeLog(base, parts.argument)]);
  };
  const changed = replaceParts(line.relation, (node) => {
    const result = converted(node);
    if (result) facts.add(`${print(node)} = ${print(result)}`);
    return result ?? (logOf(node) ? node : null);
  });
  return facts.size > 0 ? rewrite(move(changed, `Change to one base: ${listed([...facts])}`)) : null;
}

/** (log x)^2 = log(x^2) becomes (log x)^2 = 2 log x, which is safe because log x already needs x > 0. */
export function bringPowerDown(line: Line): Rewrite | null {
  const raised = line.blocks.flatMap((block) =>
    block.kind === 'power' && logOf(block.base) ? [keyOf(block.base)] : [],
  );
  if (raised.length === 0) return null;
  const facts = new Set<string>();
  const lowered = replaceParts(line.relation, (node) => {
    const parts = logOf(node);
    if (parts?.argument.kind !== 'power') return null;
    const plain = writeLog(parts.base, parts.argument.base);
    if (!raised.includes(keyOf(plain))) return null;
    const result = multiplied(parts.argument.exponent, plain);
    facts.add(`${print(node)} = ${print(result)}`);
    return result;
  });
  return facts.size > 0 ? rewrite(move(lowered, `Use the power property: ${listed([...facts])}`)) : null;
}

/** log(2, x - 1) = 3 becomes x - 1 = 2^3, and log(x + 1) = log(7) becomes x + 1 = 7. */
export function removeLogarithm(line: Line): Rewrite | null {
  const [left, right] = [logOf(line.left), logOf(line.right)];
  if (left && right && keyOf(left.base) === keyOf(right.base)) {
    const action = 'Two logarithms with the same base are equal only when their arguments are equal';
    return rewrite(widening(line.withSides(left.argument, right.argument), action));
  }
  const isLog = (node: Expression): boolean =>
    logOf(node) !== null &&
    (line.has(node) || keyOf(logOf(node)?.base ?? node) === keyOf(left?.base ?? node));
  if (!left || !line.has(line.left) || contains(line.right, isLog)) return null;
  const raised = power(left.base, line.right);
  const action = `Rewrite in exponential form. The equation says that ${print(left.base)} to the power ${print(line.right)} is ${print(left.argument)}`;
  if (line.has(left.base)) return rewrite(widening(line.withSides(raised, left.argument), action));
  return rewrite(move(line.withSides(left.argument, raised), action));
}

/** One step from log(x) + 2log(3) = 1 + log(x - 1) towards one logarithm a side. */
export function condenseLogarithms(line: Line): Rewrite | null {
  const base = workingBase(line);
  if (!base) return null;
  const partsOf = (term: Expression): ReturnType<typeof logTermOf> => {
    const parts = logTermOf(term);
    return parts && keyOf(parts.base) === keyOf(base) ? parts : null;
  };
  const [left = [], right = []] = line.sides.map((side) => termsOf(side).filter((term) => !isZero(term)));
  const [logs, plain] = [
    [...left, ...right].filter(partsOf),
    [...left, ...right].filter((term) => !partsOf(term)),
  ];
  const areAlike = line.blocks.length === 1 && logs.every(line.has);
  if (logs.length < 2 || areAlike || plain.some(line.has)) return null;

  if (plain.length > 0 && !left.some(partsOf))
    return rewrite(swapSides(line, ' to put the logarithms on the left'));
  const strays = [...left.filter((term) => !partsOf(term)), ...right.filter(partsOf)];
  if (plain.length > 0 && strays.length > 0) {
    const gather = (own: readonly Expression[], far: readonly Expression[]): Expression =>
      positiveFirst([
        ...own.filter((term) => !strays.includes(term)),
        ...far.filter((term) => strays.includes(term)).map(opposite),
      ]);
    const gathered = line.withSides(gather(left, right), gather(right, left));
    return rewrite(move(gathered, removal(strays), ' to get the logarithms alone on one side'));
  }

  const facts: string[] = [];
  const lift = (term: Expression, _at: number, side: readonly Expression[]): Expression => {
    const parts = partsOf(term);
    const times = side.length > 1 ? parts?.coefficient.abs() : parts?.coefficient;
    if (!parts || !times || times.isOne()) return term;
    const lifted = writeLog(base, power(parts.argument, numberTree(times)));
    facts.push(`${print(scaled(times, [writeLog(base, parts.argument)]))} = ${print(lifted)}`);
    return times.equals(parts.coefficient) ? lifted : opposite(lifted);
  };
  const lifted = line.withSides(joinTerms(left.map(lift)), joinTerms(right.map(lift)));
  if (facts.length > 0) return rewrite(widening(lifted, `Use the power property: ${listed(facts)}`));

  const join = (side: readonly Expression[]): Expression => {
    const argumentsWith = (sign: number): Expression[] =>
      side
        .flatMap((term) => partsOf(term) ?? [])
        .filter((parts) => parts.coefficient.sign() === sign)
        .map((parts) => parts.argument);
    const [above, below] = [argumentsWith(1), argumentsWith(-1)];
    if (above.length + below.length < 2) return joinTerms(side);
    return writeLog(base, below.length > 0 ? fraction(product(above), product(below)) : product(above));
  };
  const joined = [left, right].filter((side) => side.filter(partsOf).length > 1);
  if (joined.length === 0) return null;
  const rules = [
    ...(joined.some((side) => side.filter((term) => term.kind !== 'negate').length > 1)
      ? ['a sum of logarithms is the logarithm of the product']
      : []),
    ...(joined.flat().some((term) => term.kind === 'negate')
      ? ['a difference of logarithms is the logarithm of the quotient']
      : []),
  ];
  return rewrite(
    widening(line.withSides(join(left), join(right)), `Combine the logarithms: ${listed(rules)}`),
  );
}
