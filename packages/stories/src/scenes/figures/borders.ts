import { amountsIn } from '../../english/token';
import { clauseOf, type Story } from '../../grammar/clauses';
import { find, has } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import { Model } from '../../model';
import { minus, ONE, plus, times, whole, ZERO } from '../../trees';
import { relation } from '@algebra-photo-solver/notation';

const BORDER = 'frame|border|path|pathway|walk|walkway|sidewalk|strip|margin|deck|mat';

/** A rectangle with a border of even width, outside it or cut from it: how wide is the border? */
export function borderProblem(story: Story): Model | null {
  const { words, questions } = story;
  const [name] = find(words, BORDER) ?? [];
  const [length, width, extra] = amountsIn(words, 'length');
  if (
    !name ||
    !length ||
    !width ||
    extra ||
    !has(only(questions).words, `( wide _* ${BORDER} / width of the ${BORDER} / wide be it )`)
  )
    return null;
  const model = new Model(story, 'Border problem', 'never');
  const label = `the width of the ${name.word}`;
  const gap = model.unknown(label, 'positive');
  const isInside = has(words, 'cut|mow|plow|plough|inside|within|leave');
  need(
    !has(words, '( outside|outer|including / one|two|three side )') &&
      (isInside || !has(words, 'floor|room|rug')),
  );
  const sides = [length, width].map((side) =>
    (isInside ? minus : plus)(model.take(side), times(whole(2), gap)),
  );
  const [given, other] = [times(length.tree, width.tree), times(...sides)];
  const [ring, inner, outer] = isInside
    ? [minus(given, other), other, given]
    : [minus(other, given), given, other];
  const [amount, another] = model.openAmounts();
  const said = amount
    ? clauseOf(story, amount).words
    : (find(words, `area of the ${BORDER} _* equal|same _* area|that of the NOUN`) ?? misread());
  need(
    !another &&
      (!amount || (amount.unit ? amount.unit.dimension === 'area' : isInside && amount.value.toNumber() < 1)),
    said,
  );
  const isLeft = has(said, 'remain|remaining|left|leave|uncut');
  if (!amount) model.equate(ring, inner, said);
  else if (!amount.unit)
    model.equate(inner, times(isLeft ? model.take(amount) : minus(ONE, model.take(amount)), outer), said);
  else {
    const isAll = has(said, 'total|together|combined|and') && !has(said, `total? area of the ${BORDER} be`);
    need(isInside ? isLeft || has(said, BORDER) : isAll || has(said, BORDER), said);
    model.equate(isInside && isLeft ? inner : isAll && !isInside ? outer : ring, model.take(amount), said);
  }
  model.conditions.push(...sides.map((side) => relation(side, '>', ZERO)));
  model.asked.push({ tree: gap, label, unit: length.unit });
  model.accept(`${BORDER}|remaining|increase`);
  return model;
}
