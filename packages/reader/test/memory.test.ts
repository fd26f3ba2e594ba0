import { Tensor } from 'onnxruntime-web';
import { expect, it } from 'vitest';
import { stretchesOf } from '../src/memory';

const [ROWS, COLUMNS] = [3, 50];
const cells = (from, to) =>
  Array.from({ length: ROWS }, (_, y) => Array.from({ length: to - from }, (_, x) => [from + x, y])).flat(2);
const centres = new Tensor(Float32Array.from(cells(0, COLUMNS)), [1, ROWS * COLUMNS, 2]);

it.each([
  [0, 0, 24],
  [20.5, 8, 40],
  [49.5, 40, 50],
])('keeps every row of the columns around %d', (x, from, to) => {
  const { data, dims } = stretchesOf({ centres }, COLUMNS)(x).centres;
  expect([...data]).toEqual(cells(from, to));
  expect(dims).toEqual([1, ROWS * (to - from), 2]);
});
