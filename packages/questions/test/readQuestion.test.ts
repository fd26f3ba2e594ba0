import { print } from '@algebra-photo-solver/notation';
import { expect, it } from 'vitest';
import { readQuestion } from '../src';
import { AREAS } from '../src/vocabulary';

const said = ({ term, values }) => [term, ...values.map((value) => print(value))].join(' ');

it('gives each term one entry', () => {
  const terms = AREAS.flatMap((area) => Object.keys(area));
  expect(terms.filter((term, place) => terms.indexOf(term) < place)).toEqual([]);
});

it.each([
  ['Name: ____\nExercise 4.2\n3. Factorise x^2 - 1 [2 marks]', ['factor'], ['x^2 - 1']],
  ['Hence, solve 2x = 6. Show clear algebraic working.', ['solve'], ['2x = 6']],
  ['If 20 - x = 15, what is 3x?', ['value 3x'], ['20 - x = 15']],
  ['12 divided by 3 + 18 divided by 2', ['unasked'], ['12 ÷ 3 + 18 ÷ 2']],
  ['x squared plus 4 equals 20', ['unasked'], ['x^2 + 4 = 20']],
  ['When x is subtracted from 5x, the result is', ['unasked'], ['5x - x']],
  ['Simplify the square of the sum of x and 2', ['simplify'], ['(x + 2)^2']],
  ['Find the gradient and the y-intercept of y = 2x', ['slope', 'yIntercept'], ['y = 2x']],
  ['Mr. Lee asked his class to factor x^2 - 4. What is the answer?', ['factor'], ['x^2 - 4']],
])('reads %j', (problem, asks, givens) => {
  const { question } = readQuestion(problem, '');
  expect([question.asks.map(said), question.givens.map((given) => print(given))]).toEqual([asks, givens]);
});

it('quotes the words that it does not know, and keeps the maths', () => {
  const { kind, words, givens } = readQuestion('Differentiate x^2 + 1', '');
  expect([kind, words, givens.map((given) => print(given))]).toEqual([
    'unread',
    ['Differentiate'],
    ['x^2 + 1'],
  ]);
});

it('gives each numbered problem its instruction', () => {
  expect(readQuestion('Expand:\n1. 2(x + 1)\n2. 3(x - 1)', '').problems).toEqual([
    'Expand: 2(x + 1)',
    'Expand: 3(x - 1)',
  ]);
});

it('refuses a text past its limit', () => {
  expect(readQuestion('x + '.repeat(600), '')).toMatchObject({ kind: 'declined', reason: 'limit' });
});
