import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as notation from '../src';

const { layout, parse, parseCalculation, print, sameTree, speak, splitProse } = notation;
const RUNS = { seed: 1, numRuns: 3000 };
const whole = fc.nat(1200).map(String);
const letter = fc.constantFrom(...'xxyabsplniortEfghdcC');

function expressions(algebra) {
  const leaves = [
    whole.map(notation.number),
    fc.tuple(whole, whole).map((parts) => notation.number(parts.join('.'))),
    fc.record({ kind: fc.constant('mixed'), whole, numerator: whole, denominator: whole }),
    fc.constantFrom('pi', 'e').map(notation.constant),
    fc
      .tuple(fc.constantFrom('0.', '1.4', '0.00', '2.11'), whole.filter(Number))
      .map((parts) => notation.recurring(...parts)),
    ...(algebra ? [letter.map(notation.variable), letter.map(notation.variable)] : []),
  ];
  return fc.letrec((tie) => {
    const node = tie('node');
    const several = fc.array(node, { minLength: 2, maxLength: 4 });
    const two = (build) => fc.tuple(node, node).map(([a, b]) => build(a, b));
    const branches = [
      several.map(notation.sum),
      several.map((factors) => notation.product(factors)),
      several.map((factors) => notation.product(factors, true)),
      ...[
        notation.negate,
        notation.root,
        notation.log,
        notation.percent,
        notation.factorial,
        notation.degrees,
      ].map((build) => node.map((a) => build(a))),
      ...[notation.fraction, notation.divide, notation.power, notation.root, notation.log].map(two),
      fc.tuple(fc.constantFrom('sin', 'atan', 'abs'), node).map((parts) => notation.call(...parts)),
      ...(algebra
        ? [
            node.map(notation.plusMinus),
            node.map((index) => notation.subscript('a', index)),
            fc.tuple(several, fc.boolean()).map((parts) => notation.apply('F', ...parts)),
            node.map((a) => notation.combination('∘', ['F', 'G'], a)),
            two((n, r) => notation.choose('combinations', n, r)),
            fc.tuple(node, node, node).map((parts) => notation.summation('k', ...parts)),
            two((value, limit) =>
              notation.piecewise([
                { value, condition: notation.relation(notation.variable('x'), '<', limit) },
              ]),
            ),
          ]
        : []),
    ];
    return { node: fc.oneof({ maxDepth: 4 }, fc.oneof(...leaves), fc.oneof(...branches)) };
  }).node;
}

it.each([
  ['algebra', parse, true],
  ['a calculation', parseCalculation, false],
])('printing then parsing %s gives the same tree', (_, read, algebra) => {
  fc.assert(
    fc.property(expressions(algebra), (tree) => {
      const text = print(tree);
      fc.pre(text.length <= notation.MAX_CALCULATION_LENGTH);
      const used = notation.functionsOf(tree);
      const parsed = read(text, { imaginary: false, functions: used.length > 0 ? used : undefined });
      expect(parsed.ok && sameTree(parsed.tree, tree), text).toBe(true);
    }),
    RUNS,
  );
});

it('gives any text a tree that can be shown, or a fault inside the text', () => {
  const piece = fc.constantFrom(...'0129.,+-×÷/^()[]|=<;%√²⁻₂½ xeπ_#', 'log', 'root', 'sin', ' or ');
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 10 }), (text) => {
      const parsed = parse(text);
      if (parsed.ok) expect([speak(parsed.tree), layout(parsed.tree)[0].length].every(Boolean)).toBe(true);
      else expect(parsed.fault.span.end).toBeLessThanOrEqual(text.length);
      expect(splitProse(text).length > 0).toBe(text.trim() !== '');
    }),
    RUNS,
  );
});
