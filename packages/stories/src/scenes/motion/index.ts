import { rationalOf } from '@algebra-photo-solver/algebra/toolkit';
import { call, type Expression } from '@algebra-photo-solver/notation';
import { after, amountsIn, isAmount, type Words } from '../../english/token';
import { unit } from '../../english/units';
import { type Clause, clauseOf, type Story } from '../../grammar/clauses';
import { type Comparison, comparisonsIn } from '../../grammar/comparisons';
import { namedIn, textOf } from '../../grammar/nouns';
import { find, findAll, has, keyFor, without } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import { Model } from '../../model';
import { estimate, minus, ONE, over, plus, times } from '../../trees';
import { AHEAD, type Column, COLUMNS, Journeys, SAME_TIME, STILL } from './journeys';

type Pair = [Expression, Expression];
type Table = Record<Column, Pair> & { readonly flow?: Pair };

const QUESTIONS = {
  time: '( how long|soon / how many @time / much|what time / when will|would|do )',

  distance: '( how far / how many @length / the|what distance )',
  speed: '( how fast / speed|rate )',
};
const MOVING =
  'leave|travel|go|take|come|came|reverse|row|swim|bike|move|use|drive|fly|head|start|return|walk|ride|run|turn|meet|arrive|follow|paddle|continue|begin|be|jog';
const pair = (cell: (row: number) => Expression): Pair => [cell(0), cell(1)];

function columnAsked({ words }: Clause): Column {
  const asking = without(words, '( if|before|until _* / to VERB the distance )');
  // Each answer is for one column, so "the speed and the distance" would be half answered.
  need(
    !has(asking, 'speed|rate _* and the distance|time / distance|time _* and the|its|his|her speed|rate'),
    words,
  );
  if (has(asking, 'long be the trail|road|route|path|track|course')) return 'distance';
  return keyFor(asking, QUESTIONS) ?? misread(words);
}

function ask(model: Model, tree: Expression, label: string, column: Column): void {
  const { words } = model.story;
  const length = amountsIn(words, 'length')[0]?.unit ?? misread();
  const time =
    amountsIn(words).find(({ per }) => per)?.per ?? amountsIn(words, 'time')[0]?.unit ?? unit('hour');
  need(amountsIn(words, 'clock').length < 2 || time.one === 'hour');
  const units =
    column === 'time' ? { unit: time } : { unit: length, per: column === 'speed' ? time : undefined };
  if (!model.asked.some((asked) => asked.label === label)) model.asked.push({ tree, label, ...units });
}

function oneJourney(model: Model, journeys: Journeys): void {
  const { words, clauses, questions } = model.story;
  const [first] = journeys.amounts;
  const isAside = (clause: Clause): boolean =>
    !clause.isQuestion &&
    !clause.words.some(isAmount) &&
    after(words, first).includes(clause.words[0] ?? misread());
  need(
    !has(
      words,
      '( each way / round trip / return|back|again|home|faster|slower|opposite|more|halfway / #time a|per|each )',
    ) && !clauses.some(isAside),
  );
  const cell = (column: Column): Expression =>
    journeys.inColumn(column).map((amount) => journeys.treeOf(amount))[0] ??
    model.unknown(`the ${column}`, 'positive', column === 'speed' ? 'r' : column[0]);
  const column = columnAsked(only(questions));
  need(
    journeys.inColumn(column).length === 0 && !has(questions[0]?.words ?? [], 'left|remain|home'),
    questions[0]?.words,
  );
  model.equate(cell('distance'), times(cell('speed'), cell('time')), 'Distance is speed times time');
  ask(model, cell(column), `the ${column}`, column);
}

/** "Ann's speed", "the walking time", "the faster speed" */
function labeller(
  { plot, names }: Journeys,
  { words }: Story,
  comparison: Comparison | undefined,
  fasterRow: number,
): (column: Column | '', row: number) => string {
  return (column, row) => {
    const gerund = words.find((token) => token.word.endsWith('ing') && namedIn([token], names)[0] === row);
    const name = gerund
      ? [gerund]
      : without(names[row] ?? [], `( back / one|other|another|VERB|${MOVING}+ $ )`).slice(-1);
    const plain =
      comparison && column !== 'time'
        ? row === fasterRow
          ? 'faster'
          : 'slower'
        : row === 0
          ? 'first'
          : 'second';
    if (plot === 'current') return `the ${column} ${row === 0 ? 'with' : 'against'} the flow`;
    if (plot === 'return' && name.length === 0) return `the ${row === 0 ? 'outward' : 'return'} ${column}`;
    const isPerson = name.some(
      (token) => token.isName || (token.tag === 'NOUN' && token.word === words[0]?.word),
    );
    return isPerson
      ? `${textOf(name.map((token) => ({ ...token, isName: true })))}'s ${column}`
      : `the ${textOf(name) || plain} ${column}`;
  };
}

function flowLabels({ words }: Story): string[] {
  return has(words, 'wind|air')
    ? ['the speed in still air', 'the speed of the wind']
    : ['the speed in still water', 'the speed of the current'];
}

/** Fills the gaps of the table with letters, and ties its rows together. */
function tableOf(model: Model, journeys: Journeys, labelOf: (column: Column, row: number) => string): Table {
  const { plot, given, delay, totals } = journeys;
  const { story } = model;
  const unknown = (label: string, letters: string): Expression => model.unknown(label, 'positive', letters);
  const flow =
    plot === 'current'
      ? pair((part) => journeys.flow[part] ?? unknown(flowLabels(story)[part] ?? '', part === 0 ? 'r' : 'cw'))
      : undefined;
  const speed = pair((row) => {
    const carried = flow && (row === 0 ? plus : minus)(...flow);
    if (carried && given.speed[row])
      model.equate(carried, given.speed[row], `The flow ${row === 0 ? 'adds to' : 'takes from'} the speed`);
    return given.speed[row] ?? carried ?? unknown(labelOf('speed', row), 'rs');
  });
  if (flow && journeys.amounts.every(({ per }) => per)) return { speed, time: speed, distance: speed, flow };
  if (given.time.length === 0 && (delay || plot === 'apart'))
    given.time = pair(() => unknown(delay ? 'the time for the later one' : 'the time', 't'));
  if (delay) {
    const named = journeys.rowNamed(clauseOf(story, delay).subject);
    const [first = NaN, second = NaN] = speed.map((tree) => estimate(tree, () => NaN));
    const isAhead = has(after(story.words, delay), `^ ${AHEAD}`);
    // Only the slower can be caught up with.
    const slower = plot === 'chase' && first + second > 0 ? Number(second < first) : undefined;
    const told = isAhead ? (named ?? 0) : 1 - (named ?? 1);
    const early = isAhead && !has(story.words, 'in advance') ? (slower ?? told) : told;
    need(given.time[0] === given.time[1] || journeys.inColumn('time').length === 0);
    given.time[early] = plus(given.time[early] ?? misread(), journeys.treeOf(delay));
  }
  need(
    (delay ||
      (plot !== 'chase' &&
        !has(story.words, '( #time before|after the / #time later / earlier / leave|start later )'))) &&
      !(has(story.words, 'north|south') && has(story.words, 'east|west')),
  );
  const time = pair(
    (row) =>
      given.time[row] ??
      (given.distance[row]
        ? over(given.distance[row], speed[row] as Expression)
        : unknown(labelOf('time', row), 'tu')),
  );
  const distance = pair((row) => {
    const covered = times(speed[row] as Expression, time[row] as Expression);
    if (given.distance[row] && given.time[row])
      model.equate(covered, given.distance[row], 'Speed times time is distance');
    return given.distance[row] ?? covered;
  });
  const table = { speed, time, distance, flow };
  const lines = [0, 1].map((row) => [
    labelOf('' as Column, row).replace(/^the +|'s $| $/g, ''),
    ...COLUMNS.map((column) => table[column][row] ?? ''),
  ]);
  model.table = [['', 'Speed', 'Time', 'Distance'], ...lines];
  for (const [column, total] of totals) {
    const isGap = column === 'distance' && has(story.words, 'same direction');
    const both = isGap ? call('abs', minus(...distance)) : plus(...table[column]);
    model.equate(
      both,
      journeys.treeOf(total),
      isGap ? 'The gap is the difference of the distances' : `The two ${column}s add up`,
    );
  }
  if (/chase|return|current/.test(plot) && given.distance.length === 0)
    model.equate(...distance, 'The two distances are the same');
  if (has(story.words, SAME_TIME) && given.time.length === 0)
    model.equate(...time, 'The two times are the same');
  return table;
}

function twoJourneys(model: Model, journeys: Journeys, comparison: Comparison | undefined): void {
  const { story } = model;
  const { plot, delay } = journeys;
  journeys.fill();
  const [left, right] = comparison
    ? [[...comparison.left, ...comparison.inner], comparison.right].map((words) => journeys.rowNamed(words))
    : [];
  const around = comparison && journeys.rowNamed(comparison.clause.sentence);
  const row = left ?? (right === undefined ? (around ?? 0) : 1 - right);
  const fasterRow = comparison && has(comparison.words, 'slower|less|decrease|reduce') ? 1 - row : row;
  const labelOf = labeller(journeys, story, comparison, fasterRow);
  const table = tableOf(model, journeys, labelOf);
  if (comparison) {
    const isOfSpeed =
      comparison.step?.per ?? has([...comparison.left, ...comparison.words], 'speed|rate|fast|faster|slower');
    const isOfTime = comparison.step?.unit?.dimension === 'time';
    need(
      (isOfTime ? !isOfSpeed && !delay : isOfSpeed && plot !== 'current') &&
        right !== row &&
        ((left ?? right ?? around) !== undefined || (plot === 'apart' && !delay)),
      comparison.clause.words,
    );
    const cells = table[isOfTime ? 'time' : 'speed'];
    model.equate(
      cells[row] as Expression,
      comparison.of(cells[1 - row] as Expression),
      comparison.clause.words,
    );
  }
  for (const question of story.questions) {
    const [column, { words }] = [columnAsked(question), question];
    const isPaced = has(words, 'faster') !== has(words, 'slower');
    const faster = isPaced && !comparison ? fasterGiven(journeys, words) : fasterRow;
    if (isPaced && !comparison) model.echoes = 'never';
    const byPace = isPaced ? (has(words, 'faster') ? faster : 1 - faster) : undefined;
    const [untold, alsoUntold] = [0, 1].filter((each) => !journeys.given.speed[each]);
    const byLack = column === 'speed' && !table.flow && alsoUntold === undefined ? untold : undefined;
    const named = has(words, 'each|both|and') ? undefined : (byPace ?? journeys.rowNamed(words) ?? byLack);
    need(!has(words, '( total|altogether / in all / round|whole|entire trip / gas|fuel )'), words);
    if (table.flow && column === 'speed' && named === undefined) {
      const isDrift = has(without(words, STILL), '( current|wind|stream / of|be the river|water )');
      const isOwn = has(words, `( ${STILL} / and )`) || !isDrift;
      need(has(words, STILL) || isDrift || !has(words, 'average'), words);
      flowLabels(story).forEach(
        (label, part) =>
          (part === 0 ? isOwn : isDrift) && ask(model, table.flow?.[part] as Expression, label, column),
      );
    } else if (column === 'time' && (delay || plot === 'apart')) {
      const [later, earlier] = table.time.toSorted(
        (a, b) => Number(a.kind === 'sum') - Number(b.kind === 'sum'),
      ) as Pair;
      const [start] = amountsIn(story.words, 'clock');
      const since = find(
        words,
        '( after _ _? _? _? leave|start|begin / have|do|will _ _? _? _? have? be? travel|drive|fly|ride|walk|run _? when|before|until )',
      );
      const isFromFirst =
        since && (has(since, 'first') || table.time[journeys.rowNamed(since) ?? -1]?.kind === 'sum');
      need(!delay || plot === 'chase', words);
      if (has(words, 'what time') || (start && has(words, 'when')))
        model.asked.push({
          tree: plus(start?.tree ?? misread(words), earlier),
          label: 'the time',
          unit: start?.unit,
        });
      else ask(model, isFromFirst ? earlier : later, 'the time', column);
    } else if (column === 'distance' && /chase|return|current/.test(plot)) {
      // "How far did he drive?" may mean both ways, so the answer says which it is.
      if (plot !== 'chase' && !has(words, 'be|to|from|between')) model.echoes = 'never';
      ask(model, table.distance[0], plot === 'chase' ? 'the distance' : 'the distance each way', column);
    } else {
      need(
        (named !== undefined || has(words, 'each|both|their|speeds|rates|and|two')) &&
          !has(words, 'far from|apart'),
        words,
      );
      for (const each of named === undefined ? [0, 1] : [named])
        ask(model, table[column][each] as Expression, labelOf(column, each), column);
    }
  }
  const moving = story.clauses.filter(
    ({ words }) => !words.some(isAmount) && !has(words, 'stop|rest|wait|break|cancel|change'),
  );
  model.accept(
    MOVING,
    moving.flatMap(({ words }) => words),
  );
  model.accept(
    '( each|rest|remainder|faster|slower|every / increase|decrease|reduce its|his|her|the? speed? to )',
  );
}

function fasterGiven({ given }: Journeys, asking: Words): number {
  const [first, second] = [0, 1].map((row) => rationalOf(given.speed[row] ?? misread(asking)));
  return first && second ? Number(first.compare(second) < 0) : misread(asking);
}

/** All the distance over all the time. There and back, any distance gives the same answer, so 1 will do. */
function averageSpeed(model: Model, journeys: Journeys): Model {
  journeys.fill();
  const { plot, given } = journeys;
  need(/return|legs/.test(plot) && model.story.questions.length === 1);
  if (plot === 'return' && journeys.amounts.length === 2) given.distance = [ONE, ONE];
  const { distance, time } = tableOf(model, journeys, labeller(journeys, model.story, undefined, 0));
  const speed = model.unknown('the average speed', 'positive', 'v');
  model.equate(
    speed,
    over(plus(...distance), plus(...time)),
    'Average speed is all the distance divided by all the time',
  );
  ask(model, speed, 'the average speed', 'speed');
  model.accept('average|per');
  return model;
}

/** "Returning, the rate was increased 10 mph" compares that journey with the other. */
function changesIn(model: Model): Comparison[] {
  return model.story.clauses.flatMap((clause) => {
    const words =
      find(clause.words, 'increase|decrease|reduce ( his|her|its|the speed|rate )? by? #length') ?? [];
    const [step] = amountsIn(words);
    model.place(words);
    const of = (other: Expression): Expression =>
      (has(words, 'increase') ? plus : minus)(other, step?.tree ?? misread());
    return step ? [{ clause, left: clause.sentence, inner: [], right: [], words, step, of }] : [];
  });
}

/** Distance = speed × time, for one journey or two. */
export function motionProblem(story: Story): Model | null {
  const { words, questions } = story;
  const hasSpeed =
    has(words, 'speed|fast|rate') || amountsIn(words, 'length').some(({ per }) => per?.dimension === 'time');
  if (!hasSpeed || !has(words, '#length') || questions.length === 0) return null;
  const model = new Model(story, 'Distance, speed and time');
  const [comparison, extra] = [...comparisonsIn(model), ...changesIn(model)];
  need(!extra, extra?.clause.words);
  model.place(
    findAll(words, 'two|2 ADJ|NOUN').flatMap((found) => found.slice(0, 1).filter(({ unit }) => !unit)),
  );
  const journeys = new Journeys(model, comparison);
  if (
    !comparison &&
    has(story.asking, 'average speed|rate') &&
    has(story.asking, 'round|whole|entire|total trip|journey') &&
    journeys.inColumn('speed').length === 2
  )
    return averageSpeed(model, journeys);
  const isSingle =
    !comparison &&
    journeys.amounts.length === 2 &&
    COLUMNS.every((column) => journeys.inColumn(column).length < 2);
  if (isSingle) oneJourney(model, journeys);
  else twoJourneys(model, journeys, comparison);
  model.accept(`( average|per / no wind|current / without )`);
  return model;
}
