import { type Expression, number, relation, sameTree, variablesOf } from '@algebra-photo-solver/notation';
import { ORDINALS } from '../../english/numberWords';
import { type Story } from '../../grammar/clauses';
import type { Names } from '../../grammar/parser';
import { readPassage } from '../../grammar/passage';
import { find, has, isAll, without } from '../../grammar/pattern';
import { IS } from '../../grammar/statements';
import { need } from '../../misread';
import { Model } from '../../model';
import { minus, plus, times, ZERO } from '../../trees';
import { OTHERS } from '../cast';
import { INTRODUCTIONS, record } from './pieces';

const PLACES = ['hundred-thousands', 'ten-thousands', 'thousands', 'hundreds', 'tens', 'units'];

/** A number of several digits, and the number that they make in reverse. */
export function readDigits(story: Story): Model {
  const { words } = story;
  const model = new Model(story, 'Digit problem');
  const size = Number(
    find(words, '# digit number|positive|counting|integer')?.[0]?.value?.toString() ??
      (has(words, '( hundreds / # digit )') && !has(words, 'two|2 digit') ? 3 : 2),
  );
  need(Number.isInteger(size) && size >= 2 && size <= PLACES.length);
  const digits = PLACES.slice(-size).map((place) => model.unknown(`the ${place} digit`, 'digit', place[0]));
  const valueOf = (row: readonly Expression[]): Expression =>
    plus(...row.map((digit, place) => times(number(10 ** (size - 1 - place)), digit)));
  const [original, reversed] = [valueOf(digits), valueOf(digits.toReversed())];
  const NUMBER =
    '( the|a|an|this|that|what )? ( certain|given|original|first|positive|counting|whole|same / NUM digit )* number|integer';
  const TURNED = 'reversed|interchanged|switched|swapped|exchanged';
  const names: Names = {
    all: digits,
    one: original,
    named(name) {
      if (isAll(name, `( ${NUMBER} / the original|first / it|i )`)) return [original];
      if (
        isAll(
          name,
          `( the new|resulting|reversed|second ( NUM digit )? number formed|obtained? / the number so|thus? formed|obtained / the result / the number reversed / ( ${NUMBER} / the new number ) ( with its|the digit ${TURNED} / formed|obtained by reversing|interchanging its|the digit ) )`,
        )
      )
        return [reversed];
      const digit = without(name, `( of|in ${NUMBER} $ / ^ ( the !digit / that ) in|at )`);
      if (isAll(digit, '( the|its|these|my|whose )? #? digits')) return digits;
      if (isAll(digit, 'the other digit?') && size === 2) return OTHERS.slice(0, 1);
      if (isAll(digit, 'the other two|2 digit?') && size === 3) return OTHERS;
      if (isAll(digit, 'the|its|my middle digit') && size === 3) return digits.slice(1, 2);
      if (!isAll(digit, "( the|its|my|whose )? original? _ 's? ( digit|place )? ( digit )?")) return null;
      const places = [...PLACES.slice(0, -2), 'tens|ten', 'units|unit|ones|one|last'].slice(-size);
      const place = places.findIndex((pattern, at) =>
        has(digit, `${pattern}|${ORDINALS[at]} 's? digit|place`),
      );
      return place < 0 ? null : digits.slice(place, place + 1);
    },
  };
  const REVERSAL = `( ( the order|position|place of )? the|its digit ( of ${NUMBER} )? ( will? be|get ${TURNED} / interchange|change|swap their? place ) / ( we|you )? reverse|interchange|reversing|interchanging the|its digit ( of ${NUMBER} )? )`;
  const moved = (make: typeof minus) => (step: Expression) => [relation(reversed, '=', make(original, step))];
  const changes = (verb: string): string =>
    `( ${REVERSAL} ,? ( ( ${NUMBER} / it ) will? be? ${verb} / ${verb} ( ${NUMBER} / its value ) ) by # / ${NUMBER} be? ${verb} by # when|if ${REVERSAL} )`;
  const pieces = readPassage(model, names, [
    ...INTRODUCTIONS,
    [`<worked> ,? ${REVERSAL}`, (value) => [relation(value, '=', reversed)]],
    [changes('increase|increases'), moved(plus)],
    [changes('decrease|decreases|reduce'), moved(minus)],
    [
      '<name> have its|a digit sum ( equal to / of ) #',
      (_, total) => [relation(plus(...digits), '=', total)],
    ],
    ['in <name>', () => []],
    [
      `${REVERSAL} ,? ( the number / it / you|we get a number that|which ) ${IS} <value>`,
      (value) => [relation(reversed, '=', value)],
    ],
    // What follows names the new number outright. A bare "the number" would be the new one too, and is read above.
    [`${REVERSAL}`, () => (has(words, `${TURNED} ,? the number be|exceed|increase|decrease`) ? null : [])],
    ['<name> have a value ( of / that+ be ) <value>', (left, right) => [relation(left, '=', right)]],
    ['<name> ( have / consist of ) NUM digit', () => []],
    [
      `<worked> ,? the result be ( expressed by )? the digit in reverse order`,
      (value) => [relation(value, '=', reversed)],
    ],
  ]);
  record(model, pieces, digits);
  if (model.asked.every(({ tree }) => sameTree(tree, original))) {
    const shown = size === 2 ? digits.map((tree) => ({ tree, label: variablesOf(tree)[0] ?? '' })) : [];
    model.asked.splice(0, model.asked.length, ...shown, { tree: original, label: 'the number' });
  }
  model.conditions.push(relation(digits[0] as Expression, '>', ZERO));
  return model;
}
