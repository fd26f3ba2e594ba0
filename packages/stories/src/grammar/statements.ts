import { substitute } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, type Relation, relation, variablesOf } from '@algebra-photo-solver/notation';
import { minus, over, plus, times } from '../trees';
import { gap, LESS, MORE, type Rule } from './phrases';

const equal = (left: Expression, right: Expression): Relation[] => [relation(left, '=', right)];
/** For rules whose last value is what the others make. */
const making =
  (make: (...items: Expression[]) => Expression | null) =>
  (...values: Expression[]) => {
    const made = make(...values.slice(0, -1));
    return made && equal(made, values.at(-1) as Expression);
  };

/** a : b : c = 2 : 3 : 4 */
export function inRatio(...values: Expression[]): Relation[] | null {
  const size = values.length / 2;
  const [[first, ...others], [unit, ...terms]] = [values.slice(0, size), values.slice(size)];
  if (
    !first ||
    !unit ||
    others.length !== terms.length ||
    ![unit, ...terms].every(({ kind }) => kind === 'number')
  )
    return null;
  return others.flatMap((other, place) => equal(other, times(over(terms[place] as Expression, unit), first)));
}

const ALSO = '( also|now|then|only|still|exactly|just )?';
export const IS = `( ( will|would|must|should )? ${ALSO} ( be|become ${ALSO} ( equal|equivalent to? / the same size? as / a result of )? / have the same value as / result in / equal to? / make|give|yield|total / amount|come to ) / = )`;
const RESULT = `( ,|.|and|then|if )* ( ( the|their|my|his|her final|new? result|answer|sum|difference|product|quotient|total|remainder|outcome / it ) ${IS} / <who> will? ( get|obtain|have / end up with / be left with ) / for|give a result|sum|total of / find that the result be / be|give|yield )`;
const GIVES =
  '( ,? ( they|you|we )? will|to? get|give|make|equal|be you? ( a total|sum|product of )? / to / to give a|an total|answer|sum|product of )';
const SAME_RESULT = `${RESULT} the same result|answer? as when|if?`;
const THEY = '( <list> / that|which|they|who <all> / <unsaid> )';
const TERMS = '# ( to|: # )+';
const RATIO = `( a|the? ratio of? ${TERMS} / a ${TERMS} ratio )`;
const CHANGED = '( <altered> / <worked> ,? and <worked> ) ,? then?';

/** What several numbers can be made into, with its noun and its verb. */
const OPERATIONS = [
  ['sum|total', 'add|added|sum', plus],
  ['product', 'multiply|multiplied', times],
  ['difference', 'subtract|subtracted', gap],
] as const;

/** "If 3 is added to each, the first becomes twice the second" is about the changed numbers. */
function afterChanges(...values: Expression[]): Relation[] | null {
  const [changes, [left, right]] = [values.slice(0, -2), values.slice(-2) as [Expression, Expression]];
  const changed = Object.fromEntries(changes.map((change) => [String(variablesOf(change)), change]));
  const isPlain = [left, right].every((side) => String(variablesOf(side)) in changed);
  return isPlain ? equal(substitute(left, changed), substitute(right, changed)) : null;
}

export const STATEMENTS: readonly Rule<readonly Relation[]>[] = [
  ['^ one <one> <value> $', equal],
  [`<value> ,? together? ${IS} <value>`, equal],
  ['<value> give a sum|result|total of #', equal],
  [
    `( <value> / that|which <sole> / <worked> ,? the result ) ( exceed / be ${MORE} than ) <value> by <value>`,
    (a, b, c) => equal(a, plus(b, c)),
  ],
  [`<value> be ${LESS} than <value> by <value>`, (a, b, c) => equal(a, minus(b, c))],
  [`<worked> ${RESULT} <value>`, equal],
  [`<worked> ${RESULT} if|when <worked>`, equal],
  ['<worked> ,? # be obtained', equal],

  ['<worked> ( to get|give|make|obtain / ,? give|yield|leave ) <value>', equal],
  ['( the sum|difference|result when / the result of ) <worked> be <value>', equal],
  [`<worked> ${SAME_RESULT} <worked>`, equal],
  [
    `<worked> ${SAME_RESULT} ( it be )? <sole> <change>`,
    (a, it, change) => equal(a, substitute(change, { it })),
  ],
  [`that|which <sole> ${IS} <value>`, equal],
  ...OPERATIONS.flatMap(([noun, verb, make]): Rule<Relation[]>[] =>
    [
      `${THEY} when|if|can? be? ${verb} together? up? ${GIVES}? <value>`,
      `${THEY} ( have|with|give|and a|the? ${noun} of? ) <value>`,
      `${THEY} equal|give|make|and # when ${verb} together?`,
      `<who> ${verb} <names> together? up? ${GIVES} <value>`,
      `the ${noun} of which <all> ${IS} <value>`,
      `${CHANGED} the|their new? ${noun} ${IS} <value>`,
    ].map((pattern) => [pattern, making(make)]),
  ),
  [`${THEY} ( together? total ${GIVES}? / together equal|make|be ) <value>`, making(plus)],
  ['( <names> / that|which <all> / the <name> and <name> ) equal #', making(plus)],
  ['write|express # as <value>', equal],
  [
    '<names> be equal',
    (...values) => values.slice(1).flatMap((value) => equal(value, values[0] as Expression)),
  ],
  ['together <names> make|equal|total|be #', making(plus)],
  [
    ', one <one> ( of which be )? <value> ,',
    (a, b) => (variablesOf(b).includes('other') ? equal(a, b) : null),
  ],
  [
    `${CHANGED} ( they / the|their new|resulting? numbers|ratio|results ) ${IS} ( in ${RATIO} / ${TERMS} )`,
    inRatio,
  ],
  [
    `${CHANGED} ( they / the numbers|results ) will|would? be|become ( equal / the same )`,
    (...values) => (values.length === 2 ? equal(...(values as [Expression, Expression])) : null),
  ],
  [`${CHANGED} <name> ( become / will|would be|become ) <value>`, afterChanges],
  ['<value> be between # and #', (a, low, high) => [relation(a, '>', low), relation(a, '<', high)]],
  [`${THEY} ( differ by <value> / be # apart )`, making(gap)],
  ...OPERATIONS.slice(1).map(([noun, , make]): Rule<Relation[]> => [
    `the sum and the? ${noun} of <names> be # and # ,? respectively?`,
    (a, b, sum, other, more) =>
      more ? null : [making(plus)(a, b, sum), making(make)(a, b, other)].flatMap((each) => each ?? []),
  ]),
  [
    'whose sum and product be <all> #',
    (...values) => [plus, times].flatMap((make) => making(make)(...values) ?? []),
  ],
  [`${THEY} ( ( ${IS} )? in / have ) ${RATIO}`, inRatio],
  [`the ratio of <term> to <term> ${IS} <part>`, (a, b, part) => equal(a, times(part, b))],
  [
    `( the ratio of|between <list> / the ratio of <term> ( to <term> )+ / their|whose ratio <all> ) ${IS} ${TERMS}`,
    inRatio,
  ],
  [
    '<value> be divided by <value> ,? the quotient be # ,? ( and the remainder be / with a? remainder of? ) #',
    (a, b, quotient, remainder) => equal(a, plus(times(quotient, b), remainder)),
  ],
  [
    'divide <value> by <value> yield|give # with a remainder of #',
    (a, b, quotient, remainder) => equal(a, plus(times(quotient, b), remainder)),
  ],
  ['<value> be ( at least / no|not less than ) <value>', (a, b) => [relation(a, '≥', b)]],
  ['<value> be ( at most / no|not more|greater than ) <value>', (a, b) => [relation(a, '≤', b)]],
  ['<value> be more|greater than <value>', (a, b) => [relation(a, '>', b)]],
  ['<value> be less than <value>', (a, b) => [relation(a, '<', b)]],
];
