import { parse, sameTree } from '@algebra-photo-solver/notation';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import vocabulary from '../model/vocabulary.json';
import { interpret as interpretRows } from '../src/interpret';
import { mathsOf } from '../src/markup';
import { rowsOf } from '../src/rows';

const interpret = (markup) => interpretRows(rowsOf(markup));

function treeOf(text) {
  const parsed = parse(text);
  if (!parsed.ok) throw new Error(`${text}: ${parsed.fault.message}`);
  return parsed.tree;
}

describe('a line of markup', () => {
  it.each([
    ['a power', '3x↑2↩-5', '3x^2-5'],
    ['a sum as an exponent', '2↑x+1↩=8', '2^(x+1)=8'],
    ['a fraction as an exponent', '27↑⟨1‖3⟩↩', '27^(1/3)'],
    ['a letter after an exponent', 'x↑n↩y', '(x^n)y'],
    ['a fraction of sums', '⟨x+1‖x-2⟩', '(x+1)/(x-2)'],
    ['a nested fraction', '⟨⟨2‖3⟩+4‖6⟩', '(2/3+4)/6'],
    ['a stacked coefficient', '⟨1‖4⟩x', '(1/4)x'],
    ['division by a fraction', '6÷⟨1‖2⟩', '6÷(1/2)'],
    ['a mixed number', '2⟨1‖2⟩+1', '2 1/2+1'],
    ['a number times a fraction with a letter', '2⟨x‖3⟩', '2(x/3)'],
    ['a decimal times a fraction', '1.5⟨1‖3⟩', '1.5(1/3)'],
    ['a root that ends before a letter', '√2⟩x', 'sqrt(2)x'],
    ['a root after a letter', 'x√x+1⟩', 'x sqrt(x+1)'],
    ['a root with an index', '∛3‖125⟩', 'root(3,125)'],
    ['a logarithm with a base', '㏒↓2↩8=x', 'log(2,8)=x'],
    ['a logarithm with a letter as its base', '㏒↓a↩(81)=4', 'log(a,81)=4'],
    ['a logarithm of a product', '㏒2x', 'log(2x)'],
    ['bars', '|2x-1|≤5', 'abs(2x-1)<=5'],
    ['a dot for times', '3·4', '3*4'],
    ['a decimal comma, which makes every comma one', '0,25x=2,125', '0.25x=2.125'],
    ['commas between thousands', '2,125x=1,000,000', '2125x=1000000'],
    ['a recurring decimal', '0.16‾+1', '0.1666…+1'],
    ['a subscript', 'a↓n-1↩+2', 'a_(n-1)+2'],
    ['a trailing equals sign', '7-2=', '7-2'],
    ['a blank for the answer', '7-2=_', '7-2'],
    ['a blank drawn in pieces', '7-2=_-_', '7-2'],
    ['a question mark for the answer', '7-2=?', '7-2'],
    ['a full stop', '3x-6>0.', '3x-6>0'],
  ])('is read with %s', (_, markup, meant) => {
    const { text, parses } = mathsOf(markup);
    expect(parses).toBe(true);
    expect(sameTree(treeOf(text), treeOf(meant)), text).toBe(true);
  });

  it.each([
    ['an unknown symbol', '�x↑2↩dx'],
    ['a blank inside it', '3+_=7'],
    ['a fraction with no bar', '⟨12⟩+1'],
    ['a root that never ends', '√4x'],
    ['an exponent that never ends', '2↑3+1'],
    ['a problem number that joined it', '4.x+1=2'],
  ])('does not parse with %s', (_, markup) => {
    expect(mathsOf(markup).parses).toBe(false);
  });

  it('is still a draft that a student can mend', () => {
    expect(mathsOf('⟨x↑2↩‖3⟩+�=7').text).toBe('((x^2)/3)+?=7');
  });
});

describe('a transcript', () => {
  it.each([
    ['№4.»2x+3=7', '2x + 3 = 7', ''],
    ['№(b)»2x+3=7;“solve for x.”', '2x + 3 = 7', 'solve for x'],
    ['“Problem: Solve the inequality:”3x-6>0.', '3x - 6 > 0', 'Solve the inequality'],
    ['“A5 Question 2. Solve”3x=6', '3x = 6', 'Solve'],
    ['“Factor”\n№1)»x↑2↩-1', 'x^2 - 1', 'Factor'],
    ['x+y=3\nx-y=1', 'x + y = 3\nx - y = 1', ''],
    ['41-39=', '41 - 39', ''],
    ['“Write as a fraction”0.75', '0.75', 'Write as a fraction'],
    ['“Evaluate”3x+2“when”x=4', 'Evaluate 3x + 2 when x = 4', ''],
    ['x<2“or”x≥5', 'x < 2 or x ≥ 5', ''],
    ['文7x+1=8.', '7x + 1 = 8', ''],
    ['“If”h(t)=⟨t‖2⟩;“what is”\nh(-4)?', 'If h(t) = t/2, what is h(-4)?', ''],
    ['“A pen costs”$1.50.“What do”\n№12»“pens cost?”', 'A pen costs $1.50. What do 12 pens cost?', ''],
    ['“Find the next term of”2,-6,18,-54“in full.”', 'Find the next term of 2, -6, 18, -54 in full.', ''],
    ['“Find”2P“if”P=loan“amount of 5.”', 'Find 2P if P = loan amount of 5.', ''],
    ['“Which is on”y=2x?\n№(1)»(1,2)\n№(2)»(-1;5)', 'Which is on y = 2x?\n(1) (1, 2)\n(2) (-1, 5)', ''],
    ['“1. Twice a number is 8. Find it.”', 'Twice a number is 8. Find it.', ''],
  ])('%j is one problem', (markup, problem, instruction) => {
    expect(interpret(markup)).toEqual({ text: problem, instruction, isSound: true });
  });

  it.each([
    ['3x↑2↩-x\n+x↑2↩-7\n_', '(3x^2 - x) + (x^2 - 7)', true],
    ['(3x+1)\n-(x-7)\n_', '(3x + 1) - (x - 7)', true],
    ['“Multiply”\nx+1\n×x-7\n_', '(x + 1) × (x - 7)', true],
    ['3x+1\n-x+7\n_', '(3x + 1) - (x + 7)', false],
    ['3x+1\n-(x+1)+(7)\n_', '(3x + 1) - ((x + 1) + 7)', false],
    ['7a\n-3a\n_', '7a - 3a', false],
    ['“Subtract”\n7a+1\n+3a-2\n_', '(7a + 1) + (3a - 2)', false],
    ['“Multiply”\n7a+1\n-(3a-2)\n_', '(7a + 1) - (3a - 2)', false],
    ['3x+1\nx+7\n_', '(3x + 1) + (x + 7)', false],
  ])('%j is in columns, and sound only where its sign is plain', (markup, problem, isSound) => {
    expect(interpret(markup)).toMatchObject({ text: problem, isSound });
  });

  it('doubts a number alone', () => {
    expect(interpret('127')?.isSound).toBe(false);
  });

  it.each(['', '№1.»', '�', 'ab', '“It was the best of times.”', '“Solve”'])('%j is no problem', (markup) => {
    expect(interpret(markup)).toBeNull();
  });

  it('never passes markup on as sound', () => {
    const markups = fc.array(fc.constantFrom(...vocabulary.tokens.slice(1), ...'⟨‖⟩√↑↩12x+'.repeat(12)));
    fc.assert(
      fc.property(markups, (tokens) => {
        const content = interpret(tokens.join('').replace(/[“”№]/g, ''));
        return (
          !content?.isSound || content.text.split('\n').every((line) => parse(line.replace(/^= /, '')).ok)
        );
      }),
      { seed: 6, numRuns: 2000 },
    );
  });
});
