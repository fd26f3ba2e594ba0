import { type Expression, type Relation, relation } from '@algebra-photo-solver/notation';
import { over, plus, times } from '../trees';
import { gap, type Rule } from './phrases';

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
const RESULT = `( ,|.|and|then|if )* ( ( the|their final|new? result|answer|sum|difference|product|quotient|total / it ) ${IS} / <who> will? get|obtain|have / for|give a result|sum|total of / find that the result be / be|give|yield )`;
const GIVES = '( to? get|give|make|equal|be / to / to give a|an total|answer|sum|product of )';
const THEY = '( <list> / that|which|they|who <all> )';
const ADDS = '( when|if? be? add|added|sum together? up? / together? total )';
const MULTIPLIES = '( when|if? be? multiply|multiplied together? )';
const RATIO = 'the? ratio of? # ( to|: # )+';
const HAVE = '( have|with|give / that|which have|give ) a|the';

export const STATEMENTS: readonly Rule<readonly Relation[]>[] = [
  ['^ one <one> <term> $', equal],
  [`<value> ,? together? ${IS} <value>`, equal],
  ['<value> give a sum|result|total of #', equal],
  ['<value> exceed <value> by <value>', (a, b, c) => equal(a, plus(b, c))],
  [`<worked> ${RESULT} <value>`, equal],
  [`<worked> ${RESULT} if|when <worked>`, equal],
  ['<worked> ,? # be obtained', equal],
  ['<worked> ,? the result exceed <value> by <value>', (a, b, c) => equal(a, plus(b, c))],
  ['<worked> ( to get|give|make / give|yield ) <value>', equal],
  ['the sum|difference|result when <worked> be <value>', equal],
  [
    `( ${THEY} ( ${ADDS} ${GIVES}? / together equal|make|be ) / <all> ${ADDS} ${GIVES}? ) <value>`,
    making(plus),
  ],
  ['( <names> / that|which <all> / the <name> and <name> ) equal #', making(plus)],
  [`( ${THEY} / <all> ) ${MULTIPLIES} ${GIVES} #`, making(times)],
  ['<altered> ,? then? the|their sum|total will|would? be <value>', making(plus)],
  ['<altered> ,? then? the|their product will|would? be <value>', making(times)],
  ['<altered> ,? then? the|their difference will|would? be <value>', making(gap)],
  [
    `<altered> ,? then? ( they / the|their new|resulting? numbers|ratio|results ) ${IS} ( in ${RATIO} / # ( to|: # )+ )`,
    inRatio,
  ],
  ['<value> be between # and #', (a, low, high) => [relation(a, '>', low), relation(a, '<', high)]],
  [`( <set> / <all> ) ( ${HAVE} / and a ) sum|total of <value>`, making(plus)],
  [`( <set> / <all> ) ( ${HAVE} / and a ) product of <value>`, making(times)],
  [`( <set> / <all> ) ( ${HAVE} / and a ) difference of <value>`, making(gap)],
  ['( <set> / that|which|they <all> ) ( differ by <value> / be # apart )', making(gap)],
  [
    'whose sum and product be <all> #',
    (...values) => [plus, times].flatMap((make) => making(make)(...values) ?? []),
  ],
  [`( <list> / that|which|they <all> ) ( ${IS} )? in a? ${RATIO}`, inRatio],
  [
    `( the ratio of <set> / the ratio of <term> ( to <term> )+ / their|whose ratio <all> ) ${IS} # ( to|: # )+`,
    inRatio,
  ],
  [
    '<value> be divided by <value> ,? the quotient be # ,? and the remainder be #',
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
