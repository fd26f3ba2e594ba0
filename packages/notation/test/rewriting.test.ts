import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as notation from '../src';

const { cleanText, fraction, number, parse, power, print, product, readingsOf, root, sum, variable } =
  notation;

const whole = fc.oneof(fc.integer({ min: 2, max: 12 }), fc.integer({ min: 1000, max: 90000 })).map(number);
const letter = fc.constantFrom('x', 'y', 'a').map(variable);
const raised = fc.tuple(letter, fc.integer({ min: 2, max: 4 })).map(([base, n]) => power(base, number(n)));
const monomial = fc.tuple(whole, fc.oneof(letter, raised)).map((factors) => product(factors));
const joined = (term) =>
  fc.tuple(term, term, fc.boolean()).map(([a, b, minus]) => sum([a, minus ? notation.negate(b) : b]));
const binomial = joined(fc.oneof(whole, monomial));
const part = fc.oneof(whole, monomial, binomial);
const term = fc.oneof(
  whole,
  monomial,
  fc.tuple(part, part).map((parts) => fraction(...parts)),
  fc.tuple(whole, binomial).map((factors) => product(factors)),
  fc.tuple(part, fc.constantFrom(null, number(3))).map((parts) => root(...parts)),
  fc.constantFrom(['0.', '3'], ['1.', '27'], ['0.4', '7']).map((parts) => notation.recurring(...parts)),
  whole.map((angle) => notation.call('tan', angle)),
);
const problems = fc
  .tuple(fc.oneof(term, joined(term)), fc.constantFrom('=', '≥'), term)
  .map((parts) => notation.relation(...parts));

function latex(node) {
  switch (node.kind) {
    case 'relation':
      return node.sides.map(latex).join(node.signs[0] === '=' ? ' = ' : ' \\geq ');
    case 'sum':
      return node.terms.map(latex).join('+').replaceAll('+-', '-');
    case 'negate':
      return `-${latex(node.operand)}`;
    case 'product':
      return node.factors.map((f) => (f.kind === 'sum' ? `\\left(${latex(f)}\\right)` : latex(f))).join('');
    case 'fraction':
      return `\\frac{${latex(node.numerator)}}{${latex(node.denominator)}}`;
    case 'power':
      return `${latex(node.base)}^{${latex(node.exponent)}}`;
    case 'root':
      return `\\sqrt${node.index ? '[3]' : ''}{${latex(node.radicand)}}`;
    case 'recurring':
      return `${node.digits}\\overline{${node.repeating}}`;
    case 'call':
      return `\\tan ${latex(node.argument)}`;
    default:
      return print(node);
  }
}

const retyped = (pattern, replacement) => (tree) => print(tree).replace(pattern, replacement);
const GROUP = /(?<![.\d])(\d{1,2})(\d{3})(?![\d.])/g;

it.each([
  ['as LaTeX', (tree) => `\\(${latex(tree)}\\)`],
  ['as LaTeX in dollars', (tree) => `$$\n${latex(tree)}\n$$`],
  ['in bold', (tree) => `**${print(tree)}**`],
  ['with no spaces', retyped(/ /g, '')],
  ['with odd spaces', retyped(/ /g, '\u00a0 \u200b')],
  ['with invisible operators', retyped(/(\d)([xy(])|(tan)/g, '$1$3\u2062$2')],
  [
    'with look-alikes',
    retyped(/[xya^≥-]/g, (c) => ({ x: 'х', y: 'у', a: c, '^': 'ˆ', '≥': '=>', '-': '–' })[c]),
  ],
  ['with tg', retyped(/tan/g, 'tg')],
  ['with digits grouped by spaces', retyped(GROUP, '$1 $2')],
  ['with digits grouped by commas', retyped(GROUP, '$1,$2')],
  ['with the index in square brackets', retyped(/root\(3, /g, 'sqrt[3](')],
  ['with recurring digits in brackets', retyped(/\.(3|27)\1+…/g, '.($1)')],
  ['with a bare monomial below', retyped(/(?<=[xya]|\^\d\))\/\((\d+[xya])\)/g, '/$1')],
  ['with a point for times', retyped(/(?<![\d.^])(\d+)\((?=\d+[ xya])/g, '$1.(')],
])('a problem written %s is the same tree, or asks and offers it', (_, rewrite) => {
  const same = (text, tree) => {
    const parsed = parse(text);
    return parsed.ok && print(parsed.tree).replace(' × (', '(') === print(tree);
  };
  fc.assert(
    fc.property(problems, (tree) => {
      for (const text of [rewrite(tree), cleanText(rewrite(tree))]) {
        const offered = [text, ...readingsOf(text)];
        expect(
          offered.some((reading) => same(reading, tree)),
          text,
        ).toBe(true);
      }
    }),
    { seed: 15, numRuns: 300 },
  );
});
