import { factorsOf, hasVariable, substitute } from '@algebra-photo-solver/algebra/toolkit';
import { call, type Expression, negate, power, root, variable } from '@algebra-photo-solver/notation';
import { minus, ONE, over, plus, square, times, whole } from '../trees';

/** A pattern, and what its captured values make. With no maker they are passed on as they are. */
export type Rule<Made> = readonly [pattern: string, make?: (...values: Expression[]) => Made | null];

export const MORE =
  'more|greater|larger|bigger|higher|older|elder|longer|taller|wider|heavier|faster|farther|further|large';
export const LESS = 'less|lesser|fewer|smaller|lower|younger|shorter|narrower|lighter|slower|cheaper';

/** Stands for "it" in "double it and add 3". */
const IT = variable('it');

function inTurn(start: Expression, ...changes: Expression[]): Expression {
  return changes.reduce((value, change) => substitute(change, { it: value }), start);
}

const mean = (...items: Expression[]): Expression => over(plus(...items), whole(items.length));
const ofTwo =
  (make: (a: Expression, b: Expression) => Expression) =>
  (...items: Expression[]) =>
    items.length === 2 ? make(...(items as [Expression, Expression])) : null;
/** "Their difference" does not say which is larger. */
export const gap = ofTwo((a, b) => call('abs', minus(a, b)));
const cube = (a: Expression): Expression => power(a, whole(3));
const inverse = (a: Expression): Expression => over(ONE, a);
const OF_EACH = Object.entries({ square, cube, reciprocal: inverse });
const OWN = '( their|whose|the / , )';
const ITS = 'its|whose <one>';
const BE = '( must|should|can / have to )? be';
const SCALINGS = Object.entries({
  'double|doubled': times(whole(2), IT),
  'triple|tripled': times(whole(3), IT),
  'halve|halved': over(IT, whole(2)),
});

/** In "a half and a third of a number" both are parts of the number. */
function sharingTheLast(...items: Expression[]): Expression[] {
  const [part, ...rest] = factorsOf(items.at(-1) as Expression);
  const parts = [...items.slice(0, -1), part as Expression];
  const areParts = parts.every((item) => item.kind === 'fraction' && !hasVariable(item));
  return areParts ? parts.map((item) => times(item, ...rest)) : items;
}

/**
 * The phrases that stand for a number, from the loosest to the tightest. The scene supplies `name` (one quantity),
 * `names` (several), and `all`, `one`, `sole` and `unsaid`, which take no words: what "their", "its", "it" and a missing subject point to.
 * `step` is a number and `plain` a term that is no percentage, and `part` is a fraction.
 */
export const PHRASES: Readonly<Record<string, readonly Rule<Expression | readonly Expression[]>[]>> = {
  value: [
    ['<compared>'],
    ['<term> <added>*', plus],
    ['<term> ,? subtracted|taken from <term> ,?', (a, b) => minus(b, a)],
    ['<term> and <term> added to <term>', plus],
  ],
  compared: [
    [`<step> ${MORE} than <value>`, (a, b) => plus(b, a)],
    [`<step> ${LESS} than <value>`, (a, b) => minus(b, a)],
    [`#percent ${MORE} than <term>`, (a, b) => plus(b, times(a, b))],
    [`#percent ( ${LESS} than / off of? ) <term>`, (a, b) => minus(b, times(a, b))],
  ],
  added: [
    ['( ,? ( plus|+ / increased by / added to|by|with ) ) <plain> ,?'],
    ['plus <compared>'],
    ['( ,? ( minus|less|- / take away / decreased|diminished|reduced by ) ) <plain> ,?', negate],
  ],
  term: [
    ['<factor>'],
    ['<multiplier> <term>', times],
    ['<multiplier> as? ADJ|ADV as <term>', times],
    [`# times ${MORE} than <term>`, times],
    ['<noun> times <term>', times],
    ['# squared times <term>', (a, b) => times(square(a), b)],
    ['<simple> multiplied by <factor>', times],
    ['<noun> over #', over],
    ['<simple> ( divided by <factor> )+', (...parts) => parts.reduce(over)],
    [
      'the sum of <list> ,? divided by #',
      (...parts) => over(plus(...parts.slice(0, -1)), parts.at(-1) as Expression),
    ],
    [
      '<simple> divided by <multiplier> <simple>',
      (a, b, c) => (b.kind === 'fraction' ? over(a, times(b, c)) : null),
    ],
  ],
  multiplier: [
    ['the? # times of?'],
    ['<part> of?'],
    ['the? # of'],
    ['double', () => whole(2)],
    ['triple', () => whole(3)],
  ],
  factor: [
    ['<simple>'],
    ['the|a? sum|total of <list>', plus],
    ['the? sum of <term> plus <term>', plus],
    ['the? product of <list>', times],
    ['the? ( average|mean / arithmetic mean ) of <list>', mean],
    ['the? difference of|between|in <listed>', ofTwo(minus)],
    ['the? difference of|between|in <set>', gap],
    ['the? quotient of <list>', ofTwo(over)],
    [
      'the? ( quotient of <simple> divided by <simple> / ratio of <sole> <term> to <term> )',
      (...values) => values.slice(-2).reduce(over),
    ],
    ['the? !square of <operand>', square],
    ['<multiplier> it <sole>', times],
    ['the quantity of? ( <simple> <added> / <compared> )', plus],
    ['the? !cube of <operand>', cube],
    ['the? square root of <operand>', (a) => root(a)],
    ['the? !reciprocal of <operand>', inverse],
    ['the? opposite of <operand>', negate],
    [`${OWN} sum|total <all>`, plus],
    ['the combined|total age of <list>', plus],
    ['( their combined|total / the sum their ) age <all>', plus],
    [`${OWN} product <all>`, times],
    [`${OWN} average|mean <all>`, mean],
    [`${OWN} positive? difference <all>`, gap],
    [`${OWN} quotient <all>`, ofTwo(over)],
    [`${ITS} own? !square`, square],
    [`${ITS} own? !reciprocal`, inverse],
    [`${ITS} !cube`, cube],
    [`${ITS} ( opposite / additive inverse )`, negate],
    [`${ITS} positive? square root`, (a) => root(a)],
    [`${ITS} <part> part?`, (a, part) => times(part, a)],
    [`${ITS} double`, (a) => times(whole(2), a)],
  ],
  operand: [
    ['<factor>'],
    ['<multiplier> <simple>', times],
    [`<step> ${MORE} than <noun>`, (a, b) => plus(b, a)],
    [`<step> ${LESS} than <noun>`, (a, b) => minus(b, a)],
  ],
  simple: [
    ['the? number? #'],
    ['# squared', (a) => (a.kind === 'negate' ? null : square(a))],
    ['# cubed', cube],
    ['# <letter>', times],
    ['<noun>'],
  ],
  noun: [['<name>'], ['<name> squared', square]],
  item: [['<term>'], ['<compared>']],
  listed: [['<item> ( , <item> )* ,? and <item>', sharingTheLast]],
  set: [
    ['<names>'],
    ...OF_EACH.map(([name, make]): Rule<Expression[]> => [
      `( the? ${name} of <set> / their|whose ${name} <all> / the? !${name}s of <listed> )`,
      (...items) => items.map(make),
    ]),
  ],
  list: [['<listed>'], ['<set>']],
  /** Several numbers, after the same is done to each. */
  altered: [
    ['<step> be added to <names>', (step, ...items) => items.map((item) => plus(item, step))],
    ['<step> be subtracted|taken from <names>', (step, ...items) => items.map((item) => minus(item, step))],
    [
      '<names> be each|both? <change>',
      (...items) => items.slice(0, -1).map((item) => inTurn(item, items.at(-1) as Expression)),
    ],
    ['<who>? double <names>', (...items) => items.map((item) => times(whole(2), item))],
  ],
  /** What is done to a number, as an expression in `IT`. */
  change: [
    [
      '( add on? <plain> ( to <it> )? / <plain> be added ( to <it> )? / ( increase it? by / added to ) <plain> )',
      (a) => plus(IT, a),
    ],
    [
      '( ( subtract / take away ) <plain> ( from <it> )? / <plain> be ( subtracted / taken away? ) ( from <it> )? )',
      (a) => minus(IT, a),
    ],
    ['decrease|diminish|reduce it? by <plain>', (a) => minus(IT, a)],
    ['increase it? by #percent', (a) => plus(IT, times(a, IT))],
    ['decrease|reduce it? by #percent', (a) => minus(IT, times(a, IT))],
    ['multiply <it>? by <term>', (a) => times(a, IT)],
    ['divide <it>? by <term>', (a) => over(IT, a)],
    ['<scaling> <it>?'],
    ['( square <it> / squared )', () => square(IT)],
  ],
  scaling: SCALINGS.map(([verb, change]) => [verb, () => change]),
  it: [['( it|that / the|this|that answer|result|sum|total|product|quotient|difference )']],
  further: [['( ,|.|and|then|if|when )+ ( <who> / <it>? be )? then? <change>']],
  who: [['i|you|we|he|she']],
  /** A clause that works something out: "3 is added to a number". */
  worked: [
    [`<value> ${BE} added to <value> <further>*`, (a, b, ...changes) => inTurn(plus(b, a), ...changes)],
    [
      `<value> ${BE} subtracted|taken from <value> <further>*`,
      (a, b, ...changes) => inTurn(minus(b, a), ...changes),
    ],
    ['<list> be added together?', plus],
    ['<list> be multiplied together?', times],
    ['<set> be subtracted', gap],
    ['<value> ,? when added to <value>', plus],
    ['( <value> / that|which <sole> ) ,? when <change> <further>*', inTurn],
    [`<value> ${BE} <change> <further>*`, inTurn],
    ['by <name> must|should <term> be multiplied', (a, b) => times(b, a)],
    ['by <name> must|should <term> be divided', (a, b) => over(b, a)],
    [
      '( <who> / NOUN )? add <value> to|and <value> <further>*',
      (a, b, ...changes) => inTurn(plus(b, a), ...changes),
    ],
    [
      '<who>? ( subtract / take away? ) <value> from <value> <further>*',
      (a, b, ...changes) => inTurn(minus(b, a), ...changes),
    ],
    ['<who>? multiply <value> by <term> <further>*', (a, b, ...changes) => inTurn(times(b, a), ...changes)],
    ['<who>? divide <value> by <term> <further>*', (a, b, ...changes) => inTurn(over(a, b), ...changes)],
    ['<who>? <scaling> <term> <further>*', (scaling, a, ...changes) => inTurn(a, scaling, ...changes)],
    ['<who> square <noun> <further>*', (a, ...changes) => inTurn(square(a), ...changes)],
    ['increase <term> by #percent', (a, b) => plus(a, times(b, a))],
    ['decrease|reduce <term> by #percent', (a, b) => minus(a, times(b, a))],
    ['( ( <who> / NOUN )? be? think of / <who>? take|pick|choose / start with ) <term> <further>+', inTurn],
  ],
};
