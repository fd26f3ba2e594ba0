import { childrenOf, type Expression, number, product, variablesOf } from '@algebra-photo-solver/notation';
import { numberValue } from '../../core/numbers';
import { factorsOf, keyOf, opposite, termsOf, unsigned } from '../../core/shape';

type Values = Readonly<Record<string, Expression>>;

/** A term as the number or letter in front, and what that multiplies. */
function split(term: Expression, isCoefficient: (factor: Expression) => boolean): [Expression, Expression] {
  const factors = factorsOf(unsigned(term));
  return [
    product(factors.filter(isCoefficient)),
    product(factors.filter((factor) => !isCoefficient(factor))),
  ];
}

/** The same tree but for the pattern's letters, which stand for numbers: √b and √3. */
function matchTree(pattern: Expression, tree: Expression, letters: readonly string[]): Values | null {
  if (pattern.kind === 'variable' && letters.includes(pattern.name))
    return numberValue(tree) ? { [pattern.name]: tree } : null;
  if (!variablesOf(pattern).some((name) => letters.includes(name)))
    return keyOf(pattern) === keyOf(tree) ? {} : null;
  if (pattern.kind === 'sum') return matchForm(pattern, tree, letters);
  const [wanted, held] = [childrenOf(pattern), childrenOf(tree)];
  if (pattern.kind !== tree.kind || wanted.length !== held.length) return null;
  const matches = wanted.map((child, place) => matchTree(child, held[place] as Expression, letters));
  return matches.includes(null) ? null : (Object.assign({}, ...matches) as Values);
}

/** The numbers that make a pattern such as ax^2 + bx + c or a + b√2 read as `tree`. Null where it has another form. */
export function matchForm(pattern: Expression, tree: Expression, letters: readonly string[]): Values | null {
  const isLetter = (factor: Expression): boolean =>
    factor.kind === 'variable' && letters.includes(factor.name);
  const isNumber = (factor: Expression): boolean => numberValue(factor) !== null;
  const spare = new Set(termsOf(tree));
  const values: Record<string, Expression> = {};
  for (const wanted of termsOf(pattern)) {
    const [letter, rest] = split(wanted, (factor) => isLetter(factor) || isNumber(factor));
    const term = [...spare].find((each) => matchTree(rest, split(each, isNumber)[1], letters));
    const [size, held] = term ? split(term, isNumber) : [number(0), rest];
    const coefficient =
      term && (term.kind === 'negate') !== (wanted.kind === 'negate') ? opposite(size) : size;
    const matches = [matchTree(letter, coefficient, letters), term ? matchTree(rest, held, letters) : {}];
    if (matches.includes(null)) return null;
    Object.assign(values, ...matches);
    if (term) spare.delete(term);
  }
  return spare.size === 0 && variablesOf(pattern).every((name) => name in values || !letters.includes(name))
    ? values
    : null;
}
