import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solve } from '../src';

const small = fc.integer({ min: 2, max: 9 });
const problems = fc
  .tuple(small, small, small)
  .chain(([a, b, c]) =>
    fc.constantFrom(
      [`${a}(x - ${b}) = ${c}`, ''],
      [`(x + ${a})(x - ${b})`, 'expand'],
      [`x^2 - ${a * a}`, 'factor'],
      [`${a}000x = ${b}000`, ''],
      [`${a}x + ${b} >= ${c}`, ''],
      [`sqrt(${a * a * b}) + ${c}`, 'simplify'],
      [`x/${a} + ${b} = ${c}`, 'solve for x'],
      [`${a}x + ${b} = ${c}; x + y = ${b}`, ''],
    ),
  );

/** The ways in which people type and paste the same problem. */
const REWRITES = {
  'a lettered label': (text) => `(a) ${text}`,
  'a Roman label': (text) => `(iii) ${text}`,
  'a number': (text) => `4. ${text}`,
  'a dot for times': (text) => text.replace(/^(\d)\(/, '$1.('),
  'no spaces': (text) => text.replace(/ /g, ''),
  'doubled spaces': (text) => text.replace(/ /g, '  '),
  'no-break spaces': (text) => text.replace(/ /g, '\u00a0'),
  'grouped digits': (text) => text.replace(/(\d)000/g, '$1 000'),
  'Cyrillic letters': (text) => text.replace(/x/g, 'х'),
  'a cross for x': (text) => text.replace(/(?<=\d)x(?= \+ \d >)/, '×'),
  'typeset signs': (text) =>
    text.replace(/-/g, '−').replace('^2', '²').replace('>=', '≥').replace('sqrt', '√'),
  'look-alike signs': (text) => text.replace('^', 'ˆ').replace('>=', '=>'),
  'invisible times': (text) => text.replace(/(?<=[\d)])(?=[x(])/g, '\u2062'),
  bold: (text) => `**${text}**`,
  LaTeX: (text) =>
    `$${text
      .replace(/sqrt\((\d+)\)/, '\\sqrt{$1}')
      .replace(/x\/(\d)/, '\\frac{x}{$1}')
      .replace('>=', '\\geq')}$`,
  capitals: (text) => text.replace(/x/g, 'X'),
  marks: (text) => `${text} [3 marks]`,
};

test.each(Object.entries(REWRITES))('a problem with %s gives the same answer, or asks', (_, rewrite) => {
  const givesTheSame = ([problem, note]) => {
    const outcome = solve(rewrite(problem), note.replace(/ /g, '\u00a0 '));
    const offered =
      outcome.status === 'ambiguous' ? outcome.readings.map((text) => solve(text, note)) : [outcome];
    const { finalAnswer } = solve(problem, note);
    expect(finalAnswer).toBeDefined();
    expect(offered.map((each) => each.finalAnswer)).toContain(finalAnswer);
  };
  fc.assert(fc.property(problems, givesTheSame), { seed: 15, numRuns: 30 });
});
