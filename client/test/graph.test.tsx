import { figureFor } from '@algebra-photo-solver/algebra';
import { screen, within } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { placeLabels } from '../pages/solution/figure/placeLabels';
import { scalesOf, windowFor } from '../pages/solution/figure/plot';
import { explore, startExploring } from '../pages/solution/graph/exploring';
import { statementOf } from '../pages/solution/graph/values';
import { overlap } from '../utils/geometry';
import { press } from './support/press';
import { openSolution } from './support/solution';
import { layOut } from './support/solving';

const FRAME = { x: 30, y: 0, width: 300, height: 400 };
const PARABOLA = 'y = x^2 - 4x + 3';
const readout = () =>
  within(screen.getByTestId('readout'))
    .getAllByRole('img')
    .map(({ props }) => props['aria-label']);

async function openGraph(problem: string) {
  await openSolution(problem);
  await press(/^Open the graph/);
  layOut('graph', { x: 0, y: 0, width: 380, height: 500 });
}

test('a tap opens the graph, described aloud, with its vertex labelled and traced', async () => {
  await openGraph(PARABOLA);
  expect(screen.getByRole('img', { name: /^The graph of y equals x squared.*vertex/ })).toBeOnTheScreen();
  expect(screen.getAllByText('vertex (2, −1)')).not.toEqual([]);
  expect(readout()).toEqual(['x equals 2', 'y equals minus 1']);
  await press('Move right');
  expect(readout()).toEqual(['x equals 2.5', 'y equals minus 0.75']);
});

test('the table of values follows the zoom, and Reset brings it back', async () => {
  await openGraph(PARABOLA);
  await press('Table');
  const table = () => screen.getByRole('img', { name: /^Table/ }).props['aria-label'];
  expect(table()).toContain('x: 0, y: 3. x: 1, y: 0. x: 2, y: minus 1.');
  await press('Zoom in');
  expect(table()).toContain('x: 1.5, y: minus 0.75.');
  await press('Reset the view');
  expect(table()).not.toContain('1.5');
});

function explored(problem: string, movesIn: (scales) => object[]) {
  const graph = figureFor(problem, '');
  const start = startExploring(graph, windowFor(graph, FRAME));
  const before = scalesOf(start.window, FRAME);
  const state = movesIn(before).reduce((last, move) => explore(graph, FRAME, last, move), start);
  return { ...state, before, after: scalesOf(state.window, FRAME) };
}

test('a drag carries the plane with the finger, unless it starts on the ring', () => {
  const by = { x: 40, y: -25 };
  const panned = explored(PARABOLA, () => [
    { kind: 'grab', at: { x: 40, y: 10 } },
    { kind: 'drag', at: { x: 80, y: -15 }, by },
  ]);
  expect(panned.after.toX(1) - panned.before.toX(1)).toBeCloseTo(40);
  expect(panned.after.toY(1) - panned.before.toY(1)).toBeCloseTo(-25);
  const slid = explored(PARABOLA, ({ toX, toY }) => [
    { kind: 'grab', at: { x: toX(2), y: toY(-1) } },
    { kind: 'drag', at: { x: toX(3.51), y: 0 }, by },
  ]);
  expect([slid.traced, slid.after.toX(1)]).toEqual([3.5, slid.before.toX(1)]);
});

test('a pinch keeps the point between the fingers still, and has a limit', () => {
  const { before, after } = explored(PARABOLA, ({ toX, toY }) => [
    { kind: 'zoom', times: 1e9, at: { x: toX(3), y: toY(0) } },
  ]);
  expect([after.toX(3), after.toY(0)]).toEqual([
    expect.closeTo(before.toX(3)),
    expect.closeTo(before.toY(0)),
  ]);
  expect((after.toX(4) - after.toX(3)) / (before.toX(4) - before.toX(3))).toBeLessThan(200);
});

test('stepping stops at an irrational intercept, and keeps the point in view', () => {
  const steps = (count) => () => Array(count).fill({ kind: 'step', way: 1 });
  expect(explored('y = x^2 - 2', steps(3)).traced).toBeCloseTo(Math.SQRT2);
  const { traced, window } = explored('y = x^2 - 2', steps(20));
  expect(traced).toBeLessThan(window.across.max);
  expect(traced ** 2 - 2).toBeLessThan(window.up.max);
});

test('a circle is round', () => {
  const { toX, toY } = explored('x^2 + y^2 = 25', () => []).after;
  expect(toX(5) - toX(0)).toBeCloseTo(toY(0) - toY(5));
});

test.each([
  [[0.1 + 0.2], 'y = 0.3'],
  [[Math.SQRT2, -Math.SQRT2], 'y ≈ 1.414 or y ≈ -1.414'],
  [[1234567], 'y = 1234567'],
  [[2 ** -30], 'y ≈ 9.31 × 10^(-10)'],
  [[], 'y is undefined'],
])('the heights %j read "%s"', (heights, text) => expect(statementOf('y', heights)).toBe(text));

test('labels stay inside the frame and never cover one another', () => {
  const point = fc.record({
    x: fc.integer({ min: 30, max: 330 }),
    y: fc.integer({ min: 0, max: 400 }),
    texts: fc.constant(['x-intercept (-1/2, 0)', '(-1/2, 0)']),
  });
  const area = ({ width, height }) => Math.max(0, width) * Math.max(0, height);
  const property = fc.property(fc.array(point, { minLength: 1, maxLength: 8 }), (points) => {
    const places = placeLabels(points, FRAME).filter(Boolean);
    expect(places).not.toEqual([]);
    for (const [at, place] of places.entries()) {
      expect(area(overlap(place, FRAME))).toBeCloseTo(area(place));
      for (const other of places.slice(0, at)) expect(area(overlap(place, other))).toBe(0);
    }
  });
  fc.assert(property, { seed: 17, numRuns: 100 });
});
