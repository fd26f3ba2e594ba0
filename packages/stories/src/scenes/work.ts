import { type Expression, negate } from '@algebra-photo-solver/notation';
import { type Amount, amountsIn, type Words } from '../english/token';
import { clauseOf, type Story } from '../grammar/clauses';
import { type Comparison, comparisonsIn } from '../grammar/comparisons';
import { contentOf, keysOf, namedIn, ownWords, stretchOf, textOf } from '../grammar/nouns';
import { beyond, find, findAll, has, without } from '../grammar/pattern';
import { need, only } from '../misread';
import { Model } from '../model';
import { minus, ONE, over, plus } from '../trees';

const TOGETHER =
  '( together|both / with _* help / two of them / two|2|three|3|all pipe|tap / and the NOUN be open|opened / stay|left open / ^ if? DET? NOUN and DET|PRON? NOUN can )';
const EMPTYING = 'drain|drainpipe|empty|emptied|leak|outlet';
const FILLING = 'fill|filled|inlet|faucet|tap';

/** Everyone must be doing the same job, and one that can be shared. */
function needOneJob({ words }: Story): void {
  const jobs = findAll(
    without(words, 'same|certain|whole|entire|size|full'),
    'VERB|paint|mow|rake|clean a|an|the|one|their ADJ* NOUN+',
  ).filter((job) => !has(job, '( ^ take|use|open|be / job|work|task|pipe|drain|content|piece )'));
  const [first = [], ...others] = jobs.map((job) =>
    job.slice(2).map(({ word }) => word.replace(/cistern/, 'tank')),
  );
  need(
    others.every(
      (names) =>
        first.join(' ').endsWith(names.join(' ')) &&
        (names.length === first.length || !has(jobs[0] ?? [], 'small|big|large')),
    ),
  );
  need(
    !has(
      words,
      '( read|drive|walk|run|eat|sing|travel|!turns / to fill|paint|mow|do|clean|build|wash|finish|complete two|three|2|3|both )',
    ),
  );
}

function aloneLabel(name: Words, story: Story): string {
  const isProper = name.length === 1 && !has(story.words, `DET|PRON ${name[0]?.word}`);
  return `the time for ${isProper ? '' : 'the '}${textOf(name.map((token) => ({ ...token, isName: token.isName || isProper })))} alone`;
}

/** The times alone of two who are compared, and which of them are asked for. */
function comparedTimes(
  model: Model,
  { left, right, words, step, of, clause }: Comparison,
  asking: Words,
): Expression[] {
  const isPace = has(words, 'fast|faster|quickly') && !step;
  const nouns = (side: Words): Words =>
    contentOf(side)
      .filter(({ tag }) => tag !== 'VERB')
      .slice(0, 2);
  const subject = has(left, '^ if? it take')
    ? beyond(left, 'take')
    : has(clause.subject, '_')
      ? clause.subject
      : left;
  const names = ownWords([nouns(subject), nouns(find(right, "^ ( it take )? DET? ( NOUN|ADJ|'s )+") ?? [])]);
  const isNamed = names.every(({ length }) => length > 0);
  const isFirstSlow = !isPace && has(words, 'longer|more|long|slower');
  const paces = isFirstSlow ? ['slower', 'faster'] : ['faster', 'slower'];
  const labels = names.map((name, place) =>
    isNamed ? aloneLabel(name, model.story) : `the time for the ${paces[place]} one alone`,
  );
  const trees = labels.map((label) => model.unknown(label, 'positive', 't')) as [Expression, Expression];
  need(isPace || has(words, 'longer|more|less|long|faster|slower|fewer'), clause.words);
  // Twice as fast is half as long, and 2 hours faster is 2 hours less.
  const isTurned = isPace || has(words, 'faster|slower');
  model.equate(
    trees[Number(isTurned)] as Expression,
    of(trees[Number(!isTurned)] as Expression),
    clause.words,
  );
  const byPace = paces.flatMap((pace, place) => (has(asking, pace) ? place : []));
  const asked = has(asking, 'each')
    ? [0, 1]
    : byPace.length > 0
      ? byPace
      : namedIn(asking, isNamed ? names : []);
  for (const place of asked)
    model.asked.push({ tree: trees[place] as Expression, label: labels[place] ?? '' });
  model.accept('faster|slower', asking);
  return trees;
}

/** In one hour each does 1/t of the job, and what they do adds up. */
export function workProblem(story: Story): Model | null {
  const { words, questions } = story;
  const times = amountsIn(words, 'time');
  const asking = questions.flatMap((question) => question.sentence);
  if (!has(words, TOGETHER) || times.length === 0 || times.some(({ per }) => per)) return null;
  if (
    !has(asking, 'long|time|@time') ||
    !has(words, 'can|could|take|fill') ||
    has(words, '( age|spend|save / how|as|#time old )')
  )
    return null;
  const model = new Model(story, 'Working together', 'ifPlain');
  needOneJob(story);
  const [compared, other] = comparisonsIn(model);
  const open = model.openAmounts('time');
  const isShared = (time: Amount): boolean => {
    const { words: said, sentence, subject } = clauseOf(story, time);
    const isJoint = has(said, '( together|both|they / with _* help )') || has(subject, 'and');
    return (
      (isJoint ||
        (has(sentence, `^ if|when|with? _? _? ${TOGETHER}`) && amountsIn(sentence, 'time').length === 1)) &&
      !has(said, 'alone')
    );
  };
  const [shared, extra] = open.filter(isShared);
  const alone = open.filter((time) => time !== shared);
  need(!extra && !other);
  const isEmptying = has(asking, 'to empty|drain');
  const rateOf = (time: Expression, said: Words): Expression => {
    const isOut = has(said, EMPTYING) && !has(said, 'fill|filled');
    need(
      !isOut ||
        has(said, 'empty|emptied|drain the|it|a') ||
        has(said, 'empty|emptied') ||
        has(words, FILLING),
      said,
    );
    return isOut === isEmptying || !has(words, FILLING) ? over(ONE, time) : negate(over(ONE, time));
  };
  const ask = (label: string): Expression => {
    model.asked.push({ tree: model.unknown(label, 'positive', 't'), label });
    return model.unknown(label, 'positive');
  };

  const rates = alone.map((time) => rateOf(model.take(time), stretchOf(story, time, alone)));
  if (compared && shared) {
    need(alone.length === 0);
    rates.push(...comparedTimes(model, compared, asking).map((time) => over(ONE, time)));
  } else if (shared) {
    const worker = contentOf(
      find(beyond(asking, 'take|for|would|will'), '( take the? )? ADJ? NOUN')?.filter(
        ({ lemma }) => lemma !== 'take',
      ) ?? [],
    );
    const known = keysOf(clauseOf(story, only(alone)).subject);
    need(
      worker.length > 0 && !keysOf(worker).every((key) => known.includes(key)) && !has(words, EMPTYING),
      asking,
    );
    rates.push(over(ONE, ask(aloneLabel(worker, story))));
  } else if (compared) {
    const isPace = has(compared.words, 'fast|faster');
    need(!isPace && compared.clause !== clauseOf(story, only(alone)), compared.clause.words);
    rates.push(rateOf(compared.of(only(alone).tree), compared.clause.words));
  }
  need(
    shared ||
      (rates.length > 1 &&
        has(words, TOGETHER) &&
        !has(asking, 'alone') &&
        (has(asking, TOGETHER) || has(words, EMPTYING))),
    asking,
  );
  const together = shared ? model.take(shared) : ask('the time together');
  const [full, ...again] = amountsIn([
    ...(find(words, '# full') ?? []),
    ...(find(asking, 'remaining #') ?? []),
  ]);
  need(
    !full || (!shared && has(words, '# full') && again.every(({ value }) => value.add(full.value).isOne())),
  );
  model.place(again);
  const job = full ? (isEmptying ? model.take(full) : minus(ONE, model.take(full))) : ONE;
  model.equate(
    plus(...rates),
    over(job, together),
    `The parts of the job done in one ${times[0]?.unit?.one} add up`,
  );
  model.asked.forEach((asked, place) => (model.asked[place] = { ...asked, unit: times[0]?.unit }));
  model.accept(
    `( each|remaining / one|1 ADJ? pipe|tap|person|machine|pump|worker|man|job|room|lawn|house|wall|tank|car / one of / ${rates.length === 3 ? 'three|3' : 'two|2'} NOUN|ADJ / work together / both|open|opened|full )`,
  );
  return model;
}
