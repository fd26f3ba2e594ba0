import { Rational, gcd, lcm } from '@algebra-photo-solver/calculator';
import { listed, numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { amountsIn, before } from '../english/token';
import type { Story } from '../grammar/clauses';
import { has } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';

const GREATEST = '( greatest|largest|most|maximum|longest|widest|biggest / as ADJ as possible )';
const LEAST = 'smallest|least|fewest|minimum|shortest';
const ALIKE = '( identical|equal|equally|evenly / the same )';

/** Equal groups with nothing left over call for the greatest common factor, and things that coincide for the least common multiple. */
export function multipleProblem(story: Story): Model | null {
  const { words, questions } = story;
  const amounts = amountsIn(words).filter(
    (amount) => !amount.value.isOne() && !(amount.word === 'two' && amountsIn(words).length > 2),
  );
  const follows = (cue: string): boolean => amounts.every((amount) => has(before(words, amount), `${cue} $`));
  const asking = questions.flatMap((question) => question.words);
  const isFactor =
    has(words, GREATEST) &&
    has(words, ALIKE) &&
    has(asking, '( greatest|largest|maximum number|length / longest|widest|wide|long )');
  const isCycle = follows('every') && has(asking, 'again|both|together|same') && has(asking, 'many @time');
  const isMultiple =
    isCycle ||
    (has(asking, `${LEAST} total? number`) &&
      has(words, ALIKE) &&
      follows('NOUN of') &&
      !has(asking, 'of pack|package|box|group|bag'));
  if (amounts.length < 2 || amounts.length > 4 || isFactor === isMultiple) return null;
  need(
    amounts.every(({ value, unit }) => value.isInteger() && value.sign() > 0 && unit === amounts[0]?.unit) &&
      !(isFactor && amounts.some((amount) => has(before(words, amount), 'every|each|least|most $'))),
  );
  const model = new Model(story, isFactor ? 'Greatest common factor' : 'Least common multiple');
  const value = amounts
    .map((amount) => amount.value.numerator)
    .reduce((a, b) => (isFactor ? gcd(a, b) : lcm(a, b)));
  const label = `the ${model.title.toLowerCase()}`;
  const tree = model.unknown(label, 'count', 'n');
  const numbers = listed(amounts.map((amount) => model.take(amount)));
  model.equate(
    tree,
    numberTree(Rational.of(value)),
    isFactor
      ? `It must divide ${numbers} with nothing left over, so take ${label}`
      : `It must be a multiple of ${numbers}, so take ${label}`,
  );
  model.asked.push({ tree, label, unit: amounts[0]?.unit });
  only(questions);
  // These stories say in many ways that nothing is left over; the numbers are what must all have a place.
  model.setAside(words.filter((token) => !amounts.includes(token as never)));
  return model;
}
