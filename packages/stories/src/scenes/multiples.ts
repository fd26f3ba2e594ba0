import { Rational, gcd, lcm } from '@algebra-photo-solver/calculator';
import { listed, numberTree } from '@algebra-photo-solver/algebra/toolkit';
import { placeOf } from '../english/numberWords';
import { type Amount, amountsIn, before, type Token, type Words } from '../english/token';
import type { Story } from '../grammar/clauses';
import { contentOf, namedIn } from '../grammar/nouns';
import { findAll, has } from '../grammar/pattern';
import { need } from '../misread';
import { Model } from '../model';

const GREATEST = '( greatest|largest|most|maximum|longest|widest|biggest / as ADJ as possible )';
const LEAST = 'smallest|least|fewest|minimum|shortest';
const ALIKE = '( identical|identically|equal|equally|evenly / the same )';

/** "Every 6 days", or "every sixth day". */
function asAmount(token: Token): Amount[] {
  const value = Rational.of(placeOf(token));
  return value.isZero() ? amountsIn([token]) : [{ ...token, value, tree: numberTree(value) }];
}

/** Equal groups with nothing left over call for the greatest common factor, and things that coincide for the least common multiple. */
export function multipleProblem(story: Story): Model | null {
  const { words, asking } = story;
  const amounts = words
    .flatMap((token, place) => (words[place - 1]?.word === 'every' ? asAmount(token) : amountsIn([token])))
    .filter((amount, _, all) => !amount.value.isOne() && !(amount.word === 'two' && all.length > 2));
  const follows = (cue: string): boolean =>
    amounts.every(({ start }) =>
      has(
        words.filter((token) => token.start < start),
        `${cue} $`,
      ),
    );
  const isFactor =
    has(words, GREATEST) &&
    has(words, ALIKE) &&
    has(asking, '( greatest|largest|maximum possible? number|length|size / longest|widest|wide|long )');
  const isCycle =
    follows('every') &&
    has(asking, 'again|both|together|same') &&
    has(asking, '( many @time / many NOUN _* before|until / how long )');
  const isMultiple =
    isCycle ||
    (has(asking, `${LEAST} total|possible? number`) &&
      (has(words, ALIKE) || has(asking, 'could|can be|have')) &&
      follows('NOUN of') &&
      !has(
        asking,
        `number of ${findAll(words, 'NOUN of #')
          .map(([group]) => group?.lemma)
          .join('|')}|pack|package|box|group|bag`,
      ));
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

  const numbers = listed(amounts.map((amount) => model.take(amount)));
  const reason = isFactor
    ? `It must divide ${numbers} with nothing left over`
    : `It must be a multiple of ${numbers}`;
  // These stories say in many ways that nothing is left over; the numbers are what must all have a place.
  const isOnTopic = (sentence: Words): boolean =>
    has(sentence, `( #|both|together|left|each|every|want / ${ALIKE} )`) ||
    namedIn(sentence, [contentOf(asking)]).length > 0;
  model.setAside(story.sentences.filter(isOnTopic).flat());
  return model.answer(
    { label, unit: amounts[0]?.unit },
    numberTree(Rational.of(value)),
    `${reason}, so take ${label}`,
    'n',
    'count',
  );
}
