import { confirmed, type Statistic, statisticExercise, treeOf } from '@algebra-photo-solver/algebra/toolkit';
import { NO_CONDITIONS } from '@algebra-photo-solver/questions';
import { placeOf } from '../english/numberWords';
import { type Amount, amountsIn, isAmount, type Words } from '../english/token';
import type { Story } from '../grammar/clauses';
import { find, findAll, has } from '../grammar/pattern';
import { misread, need } from '../misread';
import { Model } from '../model';
import { over, plus, whole } from '../trees';

const STATISTICS: Readonly<Record<string, Statistic>> = {
  mean: 'mean',
  average: 'mean',
  median: 'median',
  mode: 'mode',
  range: 'range',
};
const NAMED = Object.keys(STATISTICS).join('|');
const ASKED = `( find|calculate|determine|compute|identify|state|give / work out / what be ) DET|PRON|NOUN|'s* ${NAMED} ( ,? and? the? ${NAMED} )*`;
const LISTED = '# ( , # )+ ( ,? and # )?';
/** Each of these changes the data, picks from them, or names another statistic. */
const ALTERS =
  `remove|drop|add|increase|decrease|without|except|exclude|ignore|change|replace|not|if|than|another|next|double
  |speed|velocity|weighted|deviation|geometric|harmonic|frequency|frequencies|difference|interquartile|quartile|percentile|outlier|consecutive`.replace(
    /\s/g,
    '',
  );
const PICKS =
  'new|first|last|highest|lowest|largest|smallest|best|top|even|odd|prime|positive|negative|above|below|over|under|square|remaining';

/** The "six" of "the past six days", or the "three" of "three-year olds". */
function onlyDescribes(amount: Amount, data: readonly Amount[], { text }: Story): boolean {
  const isCount = !amount.conversion && amount.value.toNumber() === data.length;
  const isBefore = amount.start < (data[0]?.start ?? 0);
  return (
    (isCount && (isBefore || /(?:the|these) $/.test(text.slice(0, amount.start)))) ||
    (isBefore && /^(?:\w+-[a-z]|one (?!of|more|is|was)[a-z])/.test(text.slice(amount.start)))
  );
}

/** "Her scores are 72, 85 and 78. What does she need on the next test for an average of 80?" */
export function neededScoreProblem(story: Story): Model | null {
  const { words, asking } = story;
  const [listed, another] = findAll(words, '# ( , # )* ,? and #');
  const goal = find(words, 'average|mean NOUN? ( of / to? be / is )? #')?.at(-1);
  if (!listed || another || !isAmount(goal) || listed.includes(goal) || !has(asking, 'need|must|should|have'))
    return null;
  const model = new Model(story, 'Averages', 'never');
  const scores = amountsIn(listed);
  const isNext = has(asking, 'next') || asking.some((token) => placeOf(token) === scores.length + 1);
  need(
    isNext &&
      asking.includes(goal) &&
      scores.every(({ unit }) => unit === goal.unit) &&
      !has(words, 'count|worth|weighted|drop'),
    asking,
  );
  const label = 'the score needed';
  const tree = model.unknown(label, 'amount');
  const all = [...scores.map((score) => model.take(score)), tree];
  model.equate(
    over(plus(...all), whole(all.length)),
    model.take(goal),
    'The mean is the sum divided by how many there are',
  );
  model.place(
    model
      .openAmounts()
      .filter((count) => count.value.toNumber() === scores.length && !asking.includes(count)),
  );
  model.accept('average|mean');
  model.asked.push({ tree, label, unit: goal.unit });
  return model;
}

/** The mean, median, mode or range of one list of numbers. */
export function dataProblem(story: Story): Model | null {
  const { words, sentences } = story;
  const requests = findAll(words, ASKED);
  const [listed, another] =
    requests.length > 0 ? findAll(words, LISTED).filter((run) => amountsIn(run).length > 2) : [];
  if (!listed || another) return null;
  const data = amountsIn(listed);
  const asking: Words = sentences.filter((sentence) => has(sentence, ASKED)).flat();
  need(
    !has(words, ALTERS) &&
      !has(words, 'a|the|# new') &&
      !has(asking, `( ${PICKS} / per @time )`) &&
      story.questions.every(
        ({ sentence }) =>
          has(sentence, ASKED) ||
          sentences.indexOf(sentence) < sentences.findIndex((each) => each.includes(listed[0] as Amount)),
      ),
  );
  need(amountsIn(words).every((amount) => data.includes(amount) || onlyDescribes(amount, data, story)));
  const { unit, per } = data[data.length - 1] as Amount;
  // A unit that is said once, at the end, holds for all unless it was converted.
  const isShared = !data.at(-1)?.conversion;
  need(
    unit?.dimension !== 'clock' && data.every((amount) => amount.unit === unit || (isShared && !amount.unit)),
  );

  const model = new Model(story, 'Averages', 'never');
  const wanted = new Set(requests.flat().flatMap(({ lemma }) => STATISTICS[lemma] ?? []));
  const [trees, values] = [data.map((amount) => model.take(amount)), data.map(({ value }) => value)];
  for (const statistic of wanted) {
    const { steps, answer } = confirmed(statisticExercise(statistic, trees, values, NO_CONDITIONS));
    const results =
      answer.kind === 'list' ? answer.items : answer.kind === 'value' ? [answer.value] : misread();
    need(results.length === 1 || wanted.size === 1);
    if (results.length > 1) model.together = 'the modes';
    model.working.push(
      ...steps.filter(({ rule }) => !model.working.some((earlier) => earlier.rule === rule)),
    );
    model.asked.push(
      ...results.map((result) => ({ tree: treeOf(result), label: `the ${statistic}`, unit, per })),
    );
  }
  const told = sentences.filter((sentence) => has(sentence, `#|${NAMED}|round|answer`)).flat();
  model.place(told.filter((token) => !token.value));
  model.setAside([...told, ...story.asking]);
  return model;
}
