import { numberTree } from '../engine';
import { Rational } from '@algebra-photo-solver/calculator';
import { power, type Expression } from '@algebra-photo-solver/notation';
import { amount, Model, plus, stated, times, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { addFacts, readEquality } from '../reading/statements';
import { misread, need, only, Story, type Mention } from '../reading/story';
import { relationWordsIn, unitsAskedIn } from '../reading/vocabulary';

/** Gives the expression for a measure of the shape, by its name. */
type Measures = (name: string) => Expression;

interface Shape {
  readonly noun: RegExp;
  /** Each length that defines the shape, with the words that name it. */
  readonly lengths: Readonly<Record<string, string>>;
  readonly formulas: Readonly<
    Record<
      string,
      { readonly reason: string; readonly sides: (of: Measures) => readonly [Expression, Expression] }
    >
  >;
}

const HALF = numberTree(Rational.HALF);
const squared = (tree: Expression): Expression => power(tree, amount(2));

const SHAPES: readonly Shape[] = [
  {
    noun: /\btrapezoid(?:al)?\b/,
    lengths: { height: 'height|high|tall', 'first base': 'bases', 'second base': 'bases' },
    formulas: {
      area: {
        reason: 'The area of a trapezoid is half its height times the sum of its bases',
        sides: (of) => [times(HALF, of('height'), plus(of('first base'), of('second base'))), of('area')],
      },
    },
  },
  {
    noun: /\btriang(?:le|ular)\b(?=.*\barea\b)|\barea\b.*\btriang(?:le|ular)\b/,
    lengths: { base: 'base|width|wide', height: 'height|altitude|high|tall' },
    formulas: {
      area: {
        reason: 'The area of a triangle is half its base times its height',
        sides: (of) => [times(HALF, of('base'), of('height')), of('area')],
      },
    },
  },
  {
    noun: /\bequilateral\b/,
    lengths: { side: 'sides?' },
    formulas: {
      perimeter: {
        reason: 'An equilateral triangle has three equal sides',
        sides: (of) => [times(amount(3), of('side')), of('perimeter')],
      },
    },
  },
  {
    noun: /\b(?:a|the) square\b(?! root)/,
    lengths: { side: 'sides?' },
    formulas: {
      perimeter: {
        reason: 'A square has four equal sides',
        sides: (of) => [times(amount(4), of('side')), of('perimeter')],
      },
      area: {
        reason: 'The area of a square is its side squared',
        sides: (of) => [squared(of('side')), of('area')],
      },
    },
  },
  {
    noun: /\brectang(?:le|ular)\b|\b(?:length|long)\b.*\b(?:width|wide)\b|\b(?:width|wide)\b.*\b(?:length|long)\b/,
    lengths: { length: 'length|long', width: 'width|wide|breadth' },
    formulas: {
      perimeter: {
        reason: 'The perimeter of a rectangle is twice its length plus twice its width',
        sides: (of) => [plus(times(amount(2), of('length')), times(amount(2), of('width'))), of('perimeter')],
      },
      area: {
        reason: 'The area of a rectangle is its length times its width',
        sides: (of) => [times(of('length'), of('width')), of('area')],
      },
      diagonal: {
        reason: 'The diagonal is the hypotenuse of a right triangle, so the Pythagorean theorem applies',
        sides: (of) => [plus(squared(of('length')), squared(of('width'))), squared(of('diagonal'))],
      },
    },
  },
];

const OTHER_FIGURES =
  /\b(?:circle|circular|semicircle|parallelogram|rhombus|box|prism|volume|deep|depth|border|walkway|path|cost|similar|inside|around it|angle|tiles|against|along|next to|borders)\b|[$%]/;

/** The one unit of length in a story, which its areas must be the square of. */
export function lengthUnitOf(story: Story): string {
  const units = [...story.numbers().map(({ unit }) => unit), ...unitsAskedIn(story.question)];
  const [unit = '', other] = new Set(
    units.filter((each) => each !== '').map((each) => each.replace('square ', '')),
  );
  need(other === undefined && /^(?:feet|inches|yards|miles|units|\w*meters)?$/.test(unit));
  return unit;
}

function namesIn(text: string, words: Readonly<Record<string, string>>): string[] {
  const bare = text
    .toLowerCase()
    .replace(/\blengths? of (?=(?:the|its|each|one|a) (?:side|base|diagonal))|\bside length\b/g, 'side ')
    .replace(/\bside (?=(?:the|its) (?:base|diagonal))/, '');
  return Object.keys(words).filter((name) => new RegExp(`\\b(?:${words[name]})\\b`).test(bare));
}

/** The measure that a number is given for: "18 inches high", "a height of 18 inches", "area 207". */
function measureOf(
  { before, after, unit, clause }: Mention,
  words: Readonly<Record<string, string>>,
): string {
  if (unit.startsWith('square')) return /\bperimeter (?:\w+ )?$/.test(before) ? misread() : 'area';
  const [adjective] =
    /^ (?:long|wide|high|tall|(?:in|on (?:a|each)) (?:length|width|height|side))\b/.exec(after) ?? [];
  const lead = before.split(/,| and | with | whose | (?:that|which) has /).pop() ?? '';
  const named = namesIn(lead.replace(/\b(?:long|wide|high|tall)\b/, ''), words);
  if (named.length === 0 && /^ of (?:fenc|fram|trim|edging)/.test(after)) return 'perimeter';
  // "The perimeter of a rectangle of width 8 is 40": the last name is this number's, and the first is the next one's.
  const [, nearest] = /\b(\w+) (?:of )?$/.exec(lead) ?? [];
  if (named.length === 2 && /\b(?:of|with) (?:an? )?\w+ (?:of )?$/.test(lead))
    return only(namesIn(nearest ?? '', words));
  if (/^ (?:is|was) $/.test(before))
    return only(namesIn(/^the (\w+) of /i.exec(clause.text)?.[1] ?? '', words));
  return only(named.length > 0 ? named : namesIn(adjective ?? '', words));
}

/** Perimeters and areas of rectangles, squares, triangles and trapezoids. */
export function shapeMeasures(text: string): Model {
  const story = new Story(
    text
      .replace(
        /\b(?:is|are) (\S+ (?:\w+ )?)longer than (?:it is|they are) wide/,
        'has this shape. The length is $1more than the width',
      )
      .replace(/\bis (\S+ times) as long as it is wide/, 'has this shape. The length is $1 the width')
      .replace(/\bthe distance around\b/gi, 'the perimeter of'),
  );
  const shape = SHAPES.find(({ noun }) => story.says(noun)) ?? misread();
  need(
    !story.says(OTHER_FIGURES) &&
      (shape.noun.test('equilateral') || 'base' in shape.lengths || !story.says(/\btriang/)),
  );
  const unit = lengthUnitOf(story);
  const words = { ...shape.lengths, perimeter: 'perimeter', area: 'area', diagonal: 'diagonal' };
  const model = new Model('Geometry problem');
  const unknowns = new Map<string, Quantity>();
  for (const name of Object.keys(words).filter(
    (each) =>
      each in shape.lengths ||
      namesIn(story.text, words).includes(each) ||
      (each === 'perimeter' && story.says(/ of (?:fenc|fram|trim|edging)/)) ||
      (each === 'area' && story.says(/\d square /)),
  )) {
    const letter =
      name in shape.lengths || name === 'diagonal' ? name.replace(/^\w+ /, '') : name.toUpperCase();
    unknowns.set(
      name,
      model.quantity(
        letter.replace('length', 'L'),
        `the ${name}`,
        name === 'area' && unit ? `square ${unit}` : unit,
        'positive',
      ),
    );
  }
  const of: Measures = (name) => unknowns.get(name)?.tree ?? misread();
  const nouns: Nouns = {
    one(phrase) {
      const [name, another] = namesIn(phrase, words);
      const isPlain =
        !/\d|\b(?:and|is|has|with)\b|^(?!The).* of an? (?!rectang|triang|square|trapez)/.test(phrase) &&
        relationWordsIn(phrase).every((word) => /^(?:square|each|one)$/.test(word));
      return name !== undefined && another === undefined && isPlain ? of(name) : null;
    },
    acceptsUnit: () => true,
  };
  addFacts(story, model, (clause) => readEquality(clause.text, nouns));

  const given = story.take();
  given.forEach((mention, index) => {
    const pairedWith = (joint: RegExp): number =>
      joint.test(mention.after) && given[index + 1]?.clause === mention.clause
        ? 0
        : joint.test(mention.before)
          ? 1
          : -1;
    const isBases =
      'first base' in shape.lengths &&
      /\bbases\b/.test(mention.before + (mention.before === ' and ' ? given[index - 1]?.before : ''));
    const name = isBases
      ? ['first base', 'second base'][pairedWith(/^ and $/)]
      : 'width' in shape.lengths
        ? ['length', 'width'][pairedWith(/^ (?:by|x) $/)]
        : undefined;
    const measure = name ?? measureOf(mention, words);
    model.fact(of(measure), stated(mention), `The ${measure} is ${mention.digits}`);
  });
  for (const name of unknowns.keys()) {
    const formula = name in shape.lengths ? null : (shape.formulas[name] ?? misread());
    if (formula !== null) model.fact(...formula.sides(of), formula.reason);
  }

  const question = story.question
    .replace(/ (?:with|whose|that|which|having|when)\b.*/, '')
    .replace(/\bhow long is (?=.*\b(?:side|base|diagonal))/, '');
  need(/^(?:find|what|how (?:long|wide|high|tall)|determine|calculate|the|each|its|one|a)\b/.test(question));
  const [asking = misread()] = story.clauses.filter((clause) => clause.isQuestion);
  const [, figure = ''] =
    / of the (?!rectangle|triangle|square|trapezoid|base|side|diagonal)([a-z ]+)$/.exec(question) ?? [];
  need(story.clauses.length === 1 || story.saysElsewhere(asking, figure));
  const asked = /\bdimensions\b/.test(question) ? Object.keys(shape.lengths) : namesIn(question, words);
  model.asked = asked.map((name) => unknowns.get(name) ?? misread());
  story.finish('square each one total');
  return model;
}
