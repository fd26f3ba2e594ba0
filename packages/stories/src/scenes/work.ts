import { type Expression, negate } from '@algebra-photo-solver/notation';
import { after, amountsIn, type Words } from '../english/token';
import { clauseOf, type Story } from '../grammar/clauses';
import { comparisonsIn } from '../grammar/comparisons';
import { contentOf, keyOf, keysOf, stretchOf, textOf } from '../grammar/nouns';
import { find, findAll, has, without } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { ONE, over, plus } from '../trees';

const TOGETHER = '( together|both / two|2 pipe / open )';
const EMPTYING = 'drain|empty|leak';

/** Everyone must be doing the same job, and one that can be shared. */
function needOneJob({ words }: Story): void {
  const jobs = findAll(
    without(words, 'same|certain|whole|entire|size'),
    'VERB|paint|mow|rake|clean a|an|the|one|their ADJ* NOUN+',
  ).filter((job) => !has(job, '( ^ take|use|open / job|work|task|pipe|drain )'));
  const [first = [], ...others] = jobs.map((job) => keysOf(job.slice(2)));
  need(
    others.every(
      (keys) =>
        (keys.some((key) => first.some((other) => other.endsWith(key))) && has(words, 'same|the')) ||
        String(keys) === String(first),
    ),
  );
  need(
    !jobs.some((job) => has(job, 'ADJ NOUN')) ||
      new Set(jobs.map((job) => String(keysOf(job.slice(2))))).size === 1,
  );
  need(!has(words, 'read|drive|walk|run|eat|sing|travel'));
}

/** In one hour each does 1/t of the job, and what they do adds up. */
export function workProblem(story: Story): Model | null {
  const { words, questions } = story;
  const times = amountsIn(words, 'time');
  if (
    !has(words, TOGETHER) ||
    times.length < 2 ||
    times.some(({ per }) => per) ||
    !has(questions[0]?.words ?? [], 'long|time|@time')
  )
    return null;
  if (!has(words, 'can|could|take')) return null;
  const model = new Model(story, 'Working together');
  needOneJob(story);
  const compared = comparisonsIn(model);
  const isShared = (part: Words): boolean => has(part, `( ${TOGETHER} / they )`) && !has(part, 'alone');
  const open = model.openAmounts('time');
  const [shared, extra] = open.filter(
    (time) =>
      isShared(clauseOf(story, time).words) ||
      has(clauseOf(story, time).sentence, '^ ( if they )? work? together'),
  );
  const alone = open.filter((time) => time !== shared);
  need(!extra);
  const asking = questions.flatMap((question) => question.sentence);
  const unit = times[0]?.unit;
  const ask = (label: string): Expression => {
    const tree = model.unknown(label, 'positive', 't');
    model.asked.push({ tree, label, unit });
    return tree;
  };

  const rates = alone.map((time) => {
    const stretch = stretchOf(story, time, alone);
    need(has(stretch, 'fill') || !has(stretch, EMPTYING) || has(words, 'fill'), stretch);
    return has(stretch, EMPTYING) && !has(stretch, 'fill')
      ? negate(over(ONE, model.take(time)))
      : over(ONE, model.take(time));
  });
  const timeOf = (part: Words): string =>
    `the time for ${
      textOf(
        contentOf(part)
          .filter(({ tag }) => tag === 'NOUN')
          .slice(0, 1)
          .map((token) => ({ ...token, isName: true })),
      ) || 'one'
    } alone`;
  if (compared.length > 0) {
    const comparison = only(compared);
    need(
      shared &&
        alone.length === 0 &&
        has(comparison.words, 'longer|more|less|long') &&
        has(asking, 'each|alone'),
    );
    const labels = [comparison.left, comparison.right].map(timeOf);
    const [left, right] = (
      labels[0] === labels[1] ? ['the time for one alone', 'the time for the other alone'] : labels
    ).map(ask) as [Expression, Expression];
    model.equate(left, comparison.of(right), comparison.clause.words);
    rates.push(over(ONE, left), over(ONE, right));
  } else if (shared) {
    const worker = after(asking, find(asking, 'take|for')?.at(-1)).slice(0, 2);
    need(
      alone.length === 1 &&
        !keysOf(clauseOf(story, alone[0] ?? shared).subject).some((key) => worker.map(keyOf).includes(key)),
      asking,
    );
    rates.push(over(ONE, ask(timeOf(worker))));
  } else need(has(asking, TOGETHER) && !has(asking, 'alone'), asking);
  const together = shared ? model.take(shared) : ask('the time together');
  model.equate(plus(...rates), over(ONE, together), `The parts of the job done in one ${unit?.one} add up`);
  model.accept('( each / one|1 ADJ? NOUN / two|2 NOUN / work together / both|open )');
  model.echoesQuestion = false;
  return model;
}
