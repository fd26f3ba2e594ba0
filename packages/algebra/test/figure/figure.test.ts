import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parse } from '@algebra-photo-solver/notation';
import { figureFor } from '../../src';
import { graphOf } from '../../src/figure/graph';
import { STATEMENTS, SYSTEMS } from '../equations/arbitraries';

const figureOf = (problem, note = '') => figureFor(problem, note);

it('graphs both sides and marks where they meet', () => {
  const { curves, marks } = figureOf('2x+3=11');
  expect(curves.map(({ label }) => label)).toEqual(['y = 2x + 3', 'y = 11']);
  expect(marks).toMatchObject([{ x: 4, y: 11, label: 'x = 4' }]);
  for (const { x, y } of curves[0].runs.flat()) expect(y).toBeCloseTo(2 * x + 3);
});

it('leaves the axis to stand for a side that is 0, and rounds irrational labels', () => {
  const { curves, marks, xAxis } = figureOf('x^2-2=0');
  expect(curves).toHaveLength(1);
  expect(marks.map(({ label }) => label)).toEqual(['x ≈ -1.41', 'x ≈ 1.41']);
  expect(xAxis.ticks.every(({ at }) => Number.isInteger(at))).toBe(true);
});

it('marks real roots only, and the roots of an answer with ±', () => {
  expect(figureOf('x^3=8', 'allow complex solutions').marks.map(({ x }) => x)).toEqual([2]);
  expect(figureFor('x^2=9', '', 'x = ±3').marks.map(({ x }) => x)).toEqual([-3, 3]);
});

it('breaks a curve at an asymptote, and starts it at the edge of its domain', () => {
  for (const run of figureOf('1/(x-1)=2').curves[0].runs)
    expect(new Set(run.map(({ x }) => x > 1)).size).toBe(1);
  expect(figureOf('sqrt(x-1)=1').curves[0].runs[0][0].x).toBeCloseTo(1);
});

it('draws the lines of a system, upright ones too', () => {
  const { curves, marks } = figureOf('x=1; x+y=3');
  expect(curves[0].runs.flat().map(({ x }) => x)).toEqual([1, 1]);
  expect(marks).toMatchObject([{ x: 1, y: 2, label: '(1, 2)' }]);
});

it('draws both halves of a circle', () => {
  const heights = figureOf('x^2+y^2=25; y=x+1')
    .curves[0].runs.flat()
    .map(({ y }) => y);
  expect([Math.min(...heights), Math.max(...heights)]).toEqual([expect.closeTo(-5, 1), expect.closeTo(5, 1)]);
});

it('shades a number line, with open and filled ends', () => {
  expect(figureOf('(x-1)/(x+3)>=0')).toMatchObject({
    stretches: [
      { from: null, to: -3 },
      { from: 1, to: null },
    ],
    ends: [
      { at: -3, included: false },
      { at: 1, included: true },
    ],
  });
});

it.each([
  ['2(x+3)', ''],
  ['d=rt', 'solve for t'],
  ['x+y=3; y+z=5; x+z=4', ''],
  ['9^9^9x<1', ''],
  ['2x+', ''],
])('has none for %s (%s)', (problem, note) => expect(figureFor(problem, note)).toBeNull());

it('keeps everything that it draws inside its axes', () => {
  const isOn = ({ min, max }, value) =>
    value >= min - 1e-9 * Math.abs(min) && value <= max + 1e-9 * Math.abs(max);
  const fits = (problem) => {
    const figure = figureOf(problem);
    fc.pre(figure !== null);
    if (figure.kind === 'numberLine') return figure.ends.every(({ at }) => isOn(figure.axis, at));
    const points = [...figure.marks, ...figure.curves.flatMap(({ runs }) => runs.flat())];
    return points.every(({ x, y }) => isOn(figure.xAxis, x) && isOn(figure.yAxis, y));
  };
  fc.assert(fc.property(fc.oneof(...Object.values(STATEMENTS), SYSTEMS['2 by 2']), fits), {
    seed: 7,
    numRuns: 150,
  });
});

const tree = (text) => parse(text).tree;

it('shades where every inequality holds, and dashes a strict edge', () => {
  const { shade, curves } = graphOf({ curves: ['y > x + 1', 'x ≤ 2'].map(tree) });
  expect(curves.map(({ isDashed }) => isDashed)).toEqual([true, false]);
  expect(shade.length).toBeGreaterThan(10);
  for (const { x, y } of shade.flat()) expect(x <= 2 + 1e-9 && y >= x + 1 - 0.2).toBe(true);
});

it('names its marks, holes and asymptotes, and can be drawn over another window', () => {
  const graph = graphOf({
    curves: [tree('y = 1/(x - 1)')],
    marks: [{ at: tree('(0, -1)').coordinates, name: 'y-intercept' }],
    holes: [tree('(2, 1)').coordinates],
    asymptotes: ['x = 1', 'y = 0'].map(tree),
  });
  expect(graph.description).toBe(
    'The graph of y = 1/(x - 1). It approaches x = 1 and y = 0. Marked: y-intercept (0, -1) and hole (2, 1).',
  );
  expect(graph.curves[0].runs).toHaveLength(2);
  const far = graph.over({ min: 10, max: 20 }, { min: 0, max: 1 });
  expect(far.curves[0].runs).toHaveLength(1);
  expect(far.curves[0].heightsAt(11)).toEqual([0.1]);
});

it('gives no height at a hole or a pole, and exactly 0 where doubles miss it', () => {
  const heights = (drawing, x) => graphOf(drawing).curves[0].heightsAt(x);
  expect(heights({ curves: [tree('y = x + 1')], holes: [tree('(1, 2)').coordinates] }, 1)).toEqual([]);
  expect(heights({ curves: [tree('y = tan(x)')] }, 90)).toEqual([]);
  expect(heights({ curves: [tree('y = sin(x)')] }, 180)).toEqual([0]);
  expect(heights({ curves: [tree('y = 2^x')] }, -50)).toEqual([2 ** -50]);
  expect(heights({ curves: [tree('x^2 + y^2 = 25')] }, 5)).toHaveLength(1);
});

it('gives a piece its height at an end only where it includes that end', () => {
  const piece = (isIncluded) => ({
    relation: tree('y = x + 1'),
    where: { points: [tree('2')], at: [isIncluded], between: [false, true] },
  });
  expect([true, false].map((each) => graphOf({ curves: [piece(each)] }).curves[0].heightsAt(2))).toEqual([
    [3],
    [],
  ]);
});

it.each([
  [false, 360, '0° 90° 180° 270° 360°'],
  [true, 6.3, '0 π/2 π 3π/2 2π'],
])('ticks an angle as a class does (radians: %s)', (radians, max, labels) => {
  const { xAxis } = graphOf({ curves: [tree('y = sin(x)')], radians }).over(
    { min: -max / 8, max },
    { min: -1, max: 1 },
  );
  expect(xAxis.ticks.map(({ label }) => label).join(' ')).toBe(labels);
});

it('says when a label is rounded', () => {
  const { marks } = figureOf('y = x^2 - 2');
  expect(marks.map(({ label }) => label)).toEqual(expect.arrayContaining(['(0, -2)', '≈ (1.41, 0)']));
});

it.each([
  [['y = 2x', 'x + 2y = 6'], true],
  [['y = 2x', 'x + y = 6'], false],
  [['y = x^2', 'y = -x'], false],
])('%j needs equal scales, to show a right angle: %s', (curves, isNeeded) => {
  expect(graphOf({ curves: curves.map(tree) }).needsEqualScales).toBe(isNeeded);
});

it('shows the whole of a region that two curves enclose', () => {
  const { xAxis } = graphOf({ curves: ['y ≥ x^2 - 20', 'y < x + 10'].map(tree) });
  expect([xAxis.min < -5, xAxis.max > 6]).toEqual([true, true]);
});

it('does not let one steep end flatten a crossing', () => {
  expect(figureOf('x^5 - x - 1 = 0').yAxis.max).toBeLessThan(40);
});
