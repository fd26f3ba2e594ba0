import { layout, parse } from '@algebra-photo-solver/notation';
import { clausesOf, summandsOf, termsOf } from '../components/math/wrapping';
import { typeset } from '../components/math/typeset';

function cutsOf(text, cut) {
  const [line] = layout(parse(text).tree);
  return cut(line).map((boxes) => boxes.map((box) => box.text).join(''));
}

test('a line wraps between its answers first', () => {
  expect(cutsOf('x = 1 or x = 2, y = 3', clausesOf)).toEqual(['x=1', 'orx=2,', 'y=3']);
});

test('a long equation wraps at its equals sign first', () => {
  expect(cutsOf('x + 9 + y = 12 + 9', clausesOf)).toEqual(['x+9+y', '=12+9']);
  expect(cutsOf('y = 12 + 9', clausesOf)).toEqual(['y=12+9']);
});

test('only a long number may wrap inside', () => {
  expect(cutsOf('123456789012345 + 1234567890123456x', termsOf)).toEqual([
    '123456789012345',
    '+12345',
    '67890',
    '12345',
    '6x',
  ]);
});

test('the letter stays with its value', () => {
  expect(cutsOf('x = 1 + y or x = 2', termsOf)).toEqual(['x=1', '+y', 'orx=2']);
});

test('a short product is not split over two lines', () => {
  expect(cutsOf('3y × 5 + 4 × 5', termsOf)).toHaveLength(2);
});

test('a product of brackets is one summand', () => {
  expect(cutsOf('(x+2)(x+3) + 2(x+1)(x+3)', summandsOf)).toHaveLength(2);
});

test('a numerator wraps to the room that there is', () => {
  const [line] = layout(parse('((x+2)(x+3) + 2(x+1)(x+3) + 3(x+1)(x+2))/(x+1)').tree);
  const pen = { size: 18, color: 'black', bold: false };
  const [whole, wrapped] = [typeset(line, pen), typeset(line, { ...pen, room: 200 })];
  expect(whole.width).toBeGreaterThan(300);
  expect(wrapped.width).toBeLessThanOrEqual(200);
  expect(wrapped.above).toBeGreaterThan(whole.above);
});
