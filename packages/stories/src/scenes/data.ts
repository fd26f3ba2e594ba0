import { confirmed, type Statistic, statisticExercise, treeOf } from '@algebra-photo-solver/algebra/toolkit';
import { NO_CONDITIONS } from '@algebra-photo-solver/questions';
import { type Amount, amountsIn, type Words } from '../english/token';
import type { Story } from '../grammar/clauses';
import { findAll, has } from '../grammar/pattern';
import { misread, need } from '../misread';
import { Model } from '../model';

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

  const model = new Model(story, 'Averages');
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
  model.echoes = 'never';
  model.place(words.filter((token) => !token.value));
  model.setAside(words);
  return model;
}
