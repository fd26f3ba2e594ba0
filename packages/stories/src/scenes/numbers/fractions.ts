import {
  type Expression,
  number,
  type Relation,
  relation,
  variablesOf,
} from '@algebra-photo-solver/notation';
import { amountsIn } from '../../english/token';
import { clauseOf, quoted, type Story } from '../../grammar/clauses';
import type { Names } from '../../grammar/parser';
import { readPassage } from '../../grammar/passage';
import { has, isAll, without } from '../../grammar/pattern';
import { IS } from '../../grammar/statements';
import { misread, need } from '../../misread';
import { Model } from '../../model';
import { minus, over, plus, times, whole } from '../../trees';
import { record } from './pieces';

const BOTH = 'both? ( each of )? the? numerator and the? denominator';

/** "What number must be added to the numerator and denominator of 3/7 to give 2/3?" */
function readShiftedFraction(model: Model): Model {
  const { story } = model;
  const [given = misread(), result = misread()] = amountsIn(story.words);
  const [, top, bottom] = /^(\d+) ?\/ ?(\d+)$/.exec(quoted(story, [given])) ?? misread([given]);
  need(
    isAll(
      story.words,
      `if|when? ( what / a certain? / the same ) number ,? when? must|should|can? be? ( added to / subtracted from ) ${BOTH} of ( the fraction )? # ,?
      ( to? get|give|make|obtain|produce ( a fraction )? / the result be ) ( equal|equivalent to )? # .? ( ( find / what be ) the number .? )?`,
    ),
    story.words,
  );
  const tree = model.unknown('the number', 'any', 'n');
  const shifted = (digits = ''): Expression =>
    (has(story.words, 'added') ? plus : minus)(number(digits), tree);
  model.equate(over(shifted(top), shifted(bottom)), result.tree, clauseOf(story, given).sentence);
  model.asked.push({ tree, label: 'the number' });
  model.place(story.words);
  model.echoes = 'never';
  return model;
}

/** A fraction whose numerator and denominator are changed. */
export function readFraction(story: Story): Model {
  const model = new Model(story, 'Number problem');
  if (has(story.words, 'denominator of ( the fraction )? #')) return readShiftedFraction(model);
  const [top, bottom] = ['numerator', 'denominator'].map((part) =>
    model.unknown(`the ${part}`, 'integer', part[0]),
  ) as [Expression, Expression];
  const FRACTION = '( the|a|this )? certain|original? fraction';

  const names: Names = {
    all: [top, bottom],
    named(name) {
      const part = without(name, `( ^ the|a|its / of ${FRACTION} $ )`);
      if (isAll(name, `( ${BOTH} ( of ${FRACTION} )? / both|each )`)) return [top, bottom];
      return isAll(name, FRACTION)
        ? [over(top, bottom)]
        : isAll(part, 'numerator')
          ? [top]
          : isAll(part, 'denominator')
            ? [bottom]
            : null;
    },
  };
  const BECOMES = `( ,|then )* ( ( the value of )? the resulting|new? fraction|result / it ) ( ${IS} / be? reduce|simplify to ) #`;
  const changed = (...values: Expression[]): Relation[] | null => {
    const changes = values.slice(0, -1);
    const [above, below] = [top, bottom].map(
      (part) => changes.find((change) => String(variablesOf(change)) === String(variablesOf(part))) ?? part,
    ) as [Expression, Expression];
    const result = values.at(-1) as Expression;
    const [p, q] = result.kind === 'fraction' ? [result.numerator, result.denominator] : [result, whole(1)];
    return changes.every((change) => change === above || change === below)
      ? [relation(times(q, above), '=', times(p, below))]
      : null;
  };

  const pieces = readPassage(model, names, [
    [`<worked> ( ,? and ( <worked> / <value> ) )? ${BECOMES}`, changed],
    [`<altered> ${BECOMES}`, changed],
  ]);
  record(model, pieces, [top, bottom]);
  need(model.asked.length <= 1);
  model.asked.splice(0, 1, {
    tree: over(top, bottom),
    label: 'the fraction',
    ...model.asked.find(({ tree }) => tree.kind === 'variable'),
  });
  return model;
}
