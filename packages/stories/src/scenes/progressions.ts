import { progressionFormula } from '@algebra-photo-solver/algebra/toolkit';
import { type Expression, negate } from '@algebra-photo-solver/notation';
import { placeOf } from '../english/numberWords';
import { after, type Amount, amountsIn, type Words } from '../english/token';
import { clauseOf, type Story } from '../grammar/clauses';
import { countedIn } from '../grammar/nouns';
import { find, has } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { minus, whole } from '../trees';

const TOTAL = '( total|altogether / in all )';
const RISES = 'more|increase|raise|rise|increment|further|farther';
const FALLS = 'fewer|less|decrease';

/** "20 in the first row, 22 in the second and 24 in the third, and so on" */
function listedStep(story: Story, told: Words, amounts: readonly Amount[]): Expression | null {
  const [first, second, third, another] = amounts;
  if (!first || !second || !third || another || !has(told, 'first _* second _* third _* so on')) return null;
  need(second.value.subtract(first.value).equals(third.value.subtract(second.value)), story.words);
  return minus(second.tree, first.tree);
}

/** "The first row has 20 seats, and each row has 2 more than the one before." */
function statedStep(story: Story, amounts: readonly Amount[], period: string): Expression | null {
  const [first, change, another] = amounts;
  if (!first || !change || another || first.unit !== change.unit || first.per) return null;
  const [opening, changing] = [clauseOf(story, first).words, clauseOf(story, change).words];
  const isEach =
    has(changing, `each|every|per _? ${period}`) ||
    change.per?.one === period ||
    (period === 'year' && has(changing, 'annual|yearly'));
  const [rises, falls] = [has(changing, RISES), has(changing, FALLS)];
  if (!has(opening, `( first ${period} / starting|start|initial )`) || !isEach || rises === falls)
    return null;
  return rises ? change.tree : negate(change.tree);
}

/** An amount that changes by the same step in each row, week or year: one term of it, or the total of so many. */
export function progressionProblem(story: Story): Model | null {
  const { words, questions } = story;
  if (!has(words, 'first|starting|start|initial') || has(words, 'pattern') || questions.length !== 1)
    return null;
  const asking = only(questions).words;
  const ordinal = asking.find((token) => placeOf(token) > 1);
  const isTotal = has(asking, TOTAL) && !ordinal;
  const all = amountsIn(words);
  const length = isTotal
    ? all.findLast(
        (amount) =>
          !amount.per && (amount.unit?.dimension === 'time' || has(after(words, amount), '^ row|rows')),
      )
    : undefined;
  const period = ordinal ? after(asking, ordinal)[0]?.lemma : (length?.unit?.one ?? (length && 'row'));
  if (
    !period ||
    !/^(?:row|day|week|month|year|hour)$/.test(period) ||
    (ordinal && has(asking, `( ${TOTAL} / after|by|end|until|through )`))
  )
    return null;
  const amounts = all.filter(
    (amount) =>
      amount !== length && !(amount.word === 'one' && has(after(words, amount), '^ before|in|above|below')),
  );
  const step =
    listedStep(
      story,
      words.filter((token) => !asking.includes(token)),
      amounts,
    ) ?? statedStep(story, amounts, period);
  const [first] = amounts;
  if (!step || !first) return null;
  need(
    !has(words, 'not|percent|times|twice|double|half|except|only|last|already') &&
      first.unit?.dimension !== 'percent' &&
      (length?.value.isInteger() ?? true),
  );
  need(!length?.conversion && !find(asking, '#')?.some((token) => token !== length));

  const model = new Model(story, 'Arithmetic sequence', 'never');
  const label = ordinal ? `the amount in ${period} ${placeOf(ordinal)}` : 'the total';
  model.placeSentences('so on');
  const count = ordinal ? whole(placeOf(ordinal)) : (length as Amount).tree;
  return model.answer(
    { label, unit: countedIn(story, first) },
    progressionFormula(ordinal ? 'term' : 'sum', { kind: 'arithmetic', first: first.tree, step }, count),
    ordinal
      ? 'Term n of an arithmetic sequence is the first term plus n - 1 steps'
      : 'The sum of n terms is n/2 times the first term plus the last, which is n - 1 steps on',
    ordinal ? 'a' : 's',
    'amount',
  );
}
