import { constant, type Expression, fraction } from '@algebra-photo-solver/notation';
import { ONE, plus, square, times, whole } from '../../trees';

type Formula = (measure: (name: string) => Expression) => readonly [left: Expression, right: Expression];

export interface Shape {
  readonly title: string;
  /** The words that show it, as a pattern. */
  readonly cue: string;
  /** Each measure, and the words for it. */
  readonly measures: Readonly<Record<string, string>>;
  /** Like parts that the story tells apart by place or size. */
  readonly cast?: { readonly noun: string; readonly count: number };
  /** A formula is used when the story names its measure, or `always`. */
  readonly formulas: Readonly<Record<string, readonly [reason: string, formula: Formula]>>;
}

const [TWO, HALF, PI] = [whole(2), fraction(ONE, whole(2)), constant('pi')];
const PERIMETER = 'perimeter|fence|fencing|border';
const AREA = 'area|carpet';
const parts = (measure: (name: string) => Expression, count: number): Expression =>
  plus(...Array.from({ length: count }, (_, place) => measure(`${place}`)));

function angles(cue: string, count: number, degrees: number, reason: string): Shape {
  return {
    title: 'Angles',
    cue,
    measures: {},
    cast: { noun: 'angle', count },
    formulas: { always: [`${reason} add up to ${degrees}°`, (m) => [parts(m, count), whole(degrees)]] },
  };
}

/** The first whose cue is in the story is taken. */
export const SHAPES: readonly Shape[] = [
  angles('supplementary|supplement', 2, 180, 'Supplementary angles'),
  angles('complementary|complement', 2, 90, 'Complementary angles'),
  angles('angle _* right triangle', 2, 90, 'The two acute angles of a right triangle'),
  angles('( angle _* triangle / triangle _* angle )', 3, 180, 'The angles of a triangle'),
  {
    title: 'Right triangle',
    cue: 'hypotenuse',
    measures: { hypotenuse: 'hypotenuse' },
    cast: { noun: 'leg', count: 2 },
    formulas: {
      always: [
        'By the Pythagorean theorem',
        (m) => [plus(square(m('0')), square(m('1'))), square(m('hypotenuse'))],
      ],
    },
  },
  {
    title: 'Right triangle',
    cue: 'ladder',
    measures: { length: 'long|length|ladder', distance: 'from|away', height: 'high|height|up' },
    formulas: {
      always: [
        'The ladder, the wall and the ground make a right triangle',
        (m) => [plus(square(m('distance')), square(m('height'))), square(m('length'))],
      ],
    },
  },
  {
    title: 'Trapezoid',
    cue: 'trapezoid|trapezium',
    measures: { area: AREA, height: 'height' },
    cast: { noun: 'base', count: 2 },
    formulas: {
      area: [
        'Area is half the height times the sum of the bases',
        (m) => [m('area'), times(HALF, m('height'), parts(m, 2))],
      ],
    },
  },
  {
    title: 'Triangle',
    cue: 'equilateral',
    measures: { perimeter: PERIMETER, side: 'side' },
    formulas: {
      perimeter: ['The three sides are equal', (m) => [m('perimeter'), times(whole(3), m('side'))]],
    },
  },
  {
    title: 'Triangle',
    cue: 'isosceles',
    measures: {
      perimeter: PERIMETER,
      base: '( base / shortest|third side )',
      'equal side': '( other|equal NUM|two? sides / leg )',
    },
    formulas: {
      perimeter: [
        'Two of the sides are equal',
        (m) => [m('perimeter'), plus(times(TWO, m('equal side')), m('base'))],
      ],
    },
  },
  {
    title: 'Triangle',
    cue: 'triangle|triangular',
    measures: { perimeter: PERIMETER, area: AREA, base: 'base', height: 'height|altitude|tall|high' },
    cast: { noun: 'side', count: 3 },
    formulas: {
      perimeter: ['The perimeter is the sum of the sides', (m) => [m('perimeter'), parts(m, 3)]],
      area: [
        'Area is half the base times the height',
        (m) => [m('area'), times(HALF, m('base'), m('height'))],
      ],
    },
  },
  {
    title: 'Circle',
    cue: 'circle|circular|radius|diameter|circumference',
    measures: {
      radius: 'radius',
      diameter: 'diameter',
      circumference: 'circumference|perimeter',
      area: 'area',
    },
    formulas: {
      diameter: ['The diameter is twice the radius', (m) => [m('diameter'), times(TWO, m('radius'))]],
      circumference: [
        'The circumference is 2π times the radius',
        (m) => [m('circumference'), times(TWO, PI, m('radius'))],
      ],
      area: [
        'The area is π times the square of the radius',
        (m) => [m('area'), times(PI, square(m('radius')))],
      ],
    },
  },
  {
    title: 'Square',
    cue: 'square',
    measures: { perimeter: PERIMETER, area: AREA, side: 'side' },
    formulas: {
      perimeter: ['The four sides are equal', (m) => [m('perimeter'), times(whole(4), m('side'))]],
      area: ['The area is the square of a side', (m) => [m('area'), square(m('side'))]],
    },
  },
  {
    title: 'Rectangle',
    cue: 'rectangle|rectangular|wide|width',
    measures: {
      perimeter: PERIMETER,
      area: AREA,
      diagonal: 'diagonal',
      length: 'length|long|tall',
      width: 'width|wide|breadth',
    },
    formulas: {
      perimeter: [
        'The perimeter is twice the length plus twice the width',
        (m) => [m('perimeter'), plus(times(TWO, m('length')), times(TWO, m('width')))],
      ],
      area: ['Area is length times width', (m) => [m('area'), times(m('length'), m('width'))]],
      diagonal: [
        'By the Pythagorean theorem',
        (m) => [plus(square(m('length')), square(m('width'))), square(m('diagonal'))],
      ],
    },
  },
  ...['piece', 'part'].flatMap((noun) =>
    ['two|2', 'three|3'].map((count, extra): Shape => ({
      title: 'Pieces of a length',
      cue: `cut _* into ${count} ${noun}`,
      measures: {
        'whole length': 'long|board|rope|wire|ribbon|pipe|string|cable|tubing|plank|rod|lumber|wood',
      },
      cast: { noun, count: 2 + extra },
      formulas: { always: ['The pieces make up the whole', (m) => [parts(m, 2 + extra), m('whole length')]] },
    })),
  ),
];
