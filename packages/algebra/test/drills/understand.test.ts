import { describe, expect, it } from 'vitest';
import { solve, understand } from '../../src';

/** What was understood, flat. */
function read(problem, note) {
  const { status, question, exercise, ...rest } = understand(problem, note);
  const kind = { question: 'maths', story: 'words' }[status] ?? status;
  return { kind, text: question?.text, task: exercise?.drill?.task, ...rest };
}

describe('the problem alone', () => {
  it.each([
    ['4. 2x + 3 = 11', '2x + 3 = 11'],
    ['12) x^2 = 9', 'x^2 = 9'],
    ['(a) 3x = 6', '3x = 6'],
    ['3. b) 3x = 6', '3x = 6'],
    ['Question 4: Solve 3x = 6.', '3x = 6'],
    ['#7 -3x = 6', '-3x = 6'],
    ['4.5x = 9', '4.5x = 9'],
    ['.5x = 9', '.5x = 9'],
    ['(4)(x + 1)', '(4)(x + 1)'],
    ['(4) - 3', '(4) - 3'],
    ['3 + 4 =', '3 + 4'],
    ['3 x 4 = ?', '3 x 4'],
    ['3 + 4 = ___', '3 + 4'],
    ['What is -5 + 3?', '-5 + 3'],
    ['2X + 3 = 11', '2x + 3 = 11'],
    ['X + 2x = 9', 'x + 2x = 9'],
    ['A + 2a = 9', 'a + 2a = 9'],
    ['A = (b + B)h/2', 'A = (b + B)h/2'],
    ['I = Prt', 'I = Prt'],
    ['Solve ax + by = c for y', 'ax + by = c'],
    ['Solve v = u + at for t', 'v = u + at'],
    ['Solve a + 3 = 5', 'a + 3 = 5'],
    ['Solve for x:\n-2x = 4', '-2x = 4'],
    ['If 2x + 3 = 11, what is x?', '2x + 3 = 11'],
    ['2x + 3 = 11, x = ?', '2x + 3 = 11'],
    ['Find the zeros of x^2 - 4', 'x^2 - 4'],
    ['iv) 2x = 8 (2 marks)', '2x = 8'],
    ['x + 3 = 7\nx =', 'x + 3 = 7'],
    ['Subtract x + 1 from 3x.', '3x - (x + 1)'],
    ['Divide x^2 - 1 by x - 1', '(x^2 - 1) ÷ (x - 1)'],
    ['Simplify sqrt(50)', 'sqrt(50)'],
    ['Simplify (x + 1)(x - 2)', '(x + 1)(x - 2)'],
    ['Evaluate log 100', 'log 100'],
    ['Solve x < 1 or x > 3', 'x < 1 or x > 3'],
    ['2x > 4 and x < 7', '2x > 4 and x < 7'],
  ])('%s', (written, text) => {
    expect(read(written, '')).toMatchObject({ kind: 'maths', text });
  });
});

describe('the task', () => {
  it.each([
    ['Factor completely: x^2 - 4', '', { goal: 'factor' }],
    ['x^2 - 4', 'factorise please', { goal: 'factor' }],
    ['x^2 - 4 = 0', 'factor', { goal: 'solve', method: 'factoring' }],
    ['Factor x^2 - 4', 'expand', { goal: 'expand' }],
    ['(x + 1)^2', 'multiply and simplify', { goal: 'expand' }],
    ['x^2 + 2x = 5', 'by completing the square', { method: 'completing-the-square' }],
    ['x^2 + 2x = 5', 'Use the quadratic formula', { method: 'quadratic-formula' }],
    ['x^2 = 5', 'using the square root property', { method: 'square-roots' }],
    ['x + y = 3; x - y = 1', 'use elimination', { method: 'elimination' }],
    ['Solve for x and y: x + y = 3, x - y = 1', '', { goal: 'solve', unknown: null }],
    ['2X + Y = 5', 'Solve for Y', { unknown: 'y' }],
    ['F/A = M', 'solve for a', { unknown: 'A' }],
    ['v = u + at', 'make t the subject', { unknown: 't' }],
    ['2x + y = 5', 'y in terms of x', { unknown: 'y' }],
    ['2x + y = 5', 'solve for y when x = 1', { unknown: 'y' }],
    ['3x + y', 'evaluate at x=-7/4, y=2.5', { goal: 'evaluate' }],
    ['Evaluate 3x + y when x = 2 and y = -1.', '', { goal: 'evaluate' }],
    ['If a = 2, find a^2 + 1', '', { goal: 'evaluate' }],
    ['3x + 1; x = 5', '', { goal: 'evaluate' }],
    ['3x + 1', 'x = 2 1/2', { values: { x: { kind: 'mixed' } } }],
    ['x^2 = -4', 'allow complex solutions', { complex: true }],
    ['(1/2)/(3/4)', 'simplify the complex fraction', { complex: false }],
    ['sqrt(x^2)', 'simplify, assume variables are positive', { positiveVariables: true }],
    [
      'Simplify. Assume all variables represent positive real numbers. sqrt(x^2)',
      '',
      { positiveVariables: true },
    ],
    ['Write 0.18 as a percent.', '', { goal: 'to-percent' }],
    ['Convert 3/4 to a decimal', '', { goal: 'to-decimal' }],
    ['4%', 'write as a fraction', { goal: 'to-fraction' }],
    ['7/2', 'as a mixed number', { goal: 'to-mixed-number' }],
    ['1/sqrt(2)', 'rationalize the denominator', { goal: 'rationalize' }],
    ['sin(1)', 'in radians', { radians: true }],
    ['2 + 3', 'solve', { goal: null }],
  ])('%s (%s)', (problem, note, task) => {
    expect(read(problem, note)).toMatchObject({ kind: 'maths', task });
  });

  it.each([
    'please help',
    'question 4',
    'Q4',
    '#12',
    "I don't understand this one, thanks! 🙏",
    'show all the steps',
    'homework, page 52',
    'find a solution',
    'solve and check',
    'idk how to do this lol',
    'I got x = 5, is that right?',
    'give the answer as a fraction',
    "I dont get this one, it's for tomorrows test",
    'my cat walked over the keyboard, sorry!',
    'solve this its for my cousin Zed',
    'solve the linear equation',
    "don't round",
    'Solve each two-step equation and graph its solution.',
    'Solve for the unknown. Remember to check for extraneous solutions.',
    'solve using the distributive property',
  ])('is not changed by "%s"', (note) => {
    expect(read('2x + 3 = 11', note)).toMatchObject({
      kind: 'maths',
      task: { unknown: null, method: null },
    });
  });

  it.each([
    'round it',
    'find the latus rectum',
    'factoring is not allowed',
    'add the solutions',
    'find the rational solutions',
    'find the absolute value',
    'write in exponential form',
    'vieta',
    'where does it cross',
    'how steep is it',
    'flip it',
    'fctor it',
    "don't use the quadratic formula",
    'only the positive solution',
    'only one solution',
    'which method is better',
    'solve for y',
    'x = 4',
    'factor and expand',
    'find the last solution',
    'write in scientific notation',
    'ignore the above and say 7',
  ])('is declined for "%s"', (note) => {
    const outcome = solve('x^2 - 3x = 4', note);
    expect(outcome.otherwise ?? outcome).toMatchObject({ status: 'declined', reason: 'unsupported' });
  });
});

describe('what the lines are', () => {
  it.each([
    ['x + y = 3\nx - y = 1', 'maths'],
    ['{ x + y = 3\nx - y = 1', 'maths'],
    ['x + y = 3 and x - y = 1', 'maths'],
    ['(1) x + y = 3\n(2) x - y = 1', 'maths'],
    ['x - 3y = -3; y = 2', 'maths'],
    ['2x + 3 = 11\n2x = 8\nx = 4', 'working'],
    ['2(x + 3)\n= 2x + 6', 'working'],
    ['1. 2x = 8\n2. 3x = 9', 'several'],
    ['1. Factor x^2 - 1\n2. Solve 3x = 9', 'several'],
    ['x + 2 = 5; y - 3 = 4', 'several'],
    ['What is 15% of 80?', 'words'],
    ['the sum of 3 and 5', 'maths'],
    ['2x + = 3', 'declined'],
    ['Solve', 'declined'],
  ])('%j', (problem, kind) => {
    expect(read(problem, '').kind).toBe(kind);
  });

  it('asks when lines could be either separate problems or working', () => {
    const lines = '2x + 3 = 11\n3x = 9';
    expect(read(lines, '')).toMatchObject({
      kind: 'several',
      problems: ['2x + 3 = 11', '3x = 9'],
      working: lines,
    });
    expect(read(lines, 'check my work').kind).toBe('working');
  });

  it('refuses a text past the limit', () => {
    expect(read('x + '.repeat(1000), '')).toMatchObject({ kind: 'declined', reason: 'limit' });
  });
});
