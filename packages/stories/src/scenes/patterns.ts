import type { Rational } from '@algebra-photo-solver/calculator';
import { numberTree } from '@algebra-photo-solver/algebra/toolkit';
import type { Expression } from '@algebra-photo-solver/notation';
import { ORDINALS } from '../english/numberWords';
import { amountsIn, type Words } from '../english/token';
import { MONTHS, WEEKDAYS } from '../english/vocabulary';
import { clauseOf, type Story } from '../grammar/clauses';
import { countedIn, kindOf } from '../grammar/nouns';
import { has } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { plus, times } from '../trees';

const GOES_ON = 'pattern continue|continues';

/** How far the row, day or month that is asked about lies past those that are told, which must come in turn. */
function stepsAhead(told: Words, asking: Words, count: number): number {
  const steps = [ORDINALS, WEEKDAYS, MONTHS].flatMap((series) => {
    const placesIn = (words: Words): number[] =>
      words.map(({ word }) => series.indexOf(word)).filter((place) => place >= 0);
    const [places, [asked, another]] = [placesIn(told), placesIn(asking)];
    const since = (place: number): number => (place - (places[0] ?? 0) + series.length) % series.length;
    const isInTurn = places.length === count && places.every((place, turn) => since(place) === turn);
    return isInTurn && asked !== undefined && another === undefined ? [since(asked) - count + 1] : [];
  });
  return only(
    steps.filter((step) => step > 0),
    asking,
  );
}

function between(values: readonly Rational[], way: 'subtract' | 'divide'): Rational[] {
  return values.slice(1).map((value, place) => value[way](values[place] as Rational));
}

/** The value that they all have. One value alone shows no pattern. */
function common([first, ...others]: readonly Rational[]): Rational | undefined {
  return first && others.length > 0 && others.every((other) => other.equals(first)) ? first : undefined;
}

function continued(values: readonly Rational[], steps: number): [Expression, reason: string] {
  const last = numberTree(values.at(-1) as Rational, true);
  const gaps = between(values, 'subtract');
  const [gap, growth] = [common(gaps), common(between(gaps, 'subtract'))];
  const ratio = values.some((value) => value.isZero()) ? undefined : common(between(values, 'divide'));
  const repeated = (value: Rational): Expression[] =>
    Array.from({ length: steps }, () => numberTree(value, true));
  if (gap) return [plus(last, ...repeated(gap)), `Each amount is the one before plus ${gap}`];
  if (ratio) return [times(last, ...repeated(ratio)), `Each amount is the one before times ${ratio}`];
  need(growth);
  for (let step = 0; step < steps; step++) gaps.push((gaps.at(-1) as Rational).add(growth));
  return [
    plus(last, ...gaps.slice(-steps).map((each) => numberTree(each, true))),
    `Each step is the step before plus ${growth}`,
  ];
}

/** "3 on Monday, 6 on Tuesday and 12 on Wednesday. If this pattern continues, how many on Friday?" */
export function patternProblem(story: Story): Model | null {
  if (!has(story.words, GOES_ON)) return null;
  const amounts = amountsIn(story.words);
  const [first = misread()] = amounts;
  const [{ sentence }, { words: asking }] = [clauseOf(story, first), only(story.questions)];
  const kind = kindOf(story, first);
  need(
    amounts.every((amount) => sentence.includes(amount) && [kind, ''].includes(kindOf(story, amount))),
    sentence,
  );
  need(
    !has(asking, '( total|altogether|by|after|before|through|until|next / in all )') &&
      (first.unit || has(asking, kind || '$')),
    asking,
  );
  const model = new Model(story, 'Number pattern');
  model.place(amounts);
  model.accept(GOES_ON);
  const [next, reason] = continued(
    amounts.map(({ value }) => value),
    stepsAhead(sentence, asking, amounts.length),
  );
  return model.answer(
    { label: 'the amount asked for', unit: countedIn(story, first) },
    next,
    reason,
    'n',
    first.unit ? 'amount' : 'count',
  );
}
