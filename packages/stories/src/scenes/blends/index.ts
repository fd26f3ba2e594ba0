import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, isAmount, isPlural, type Words } from '../../english/token';
import { unit } from '../../english/units';
import { type Clause, clauseOf, type Story } from '../../grammar/clauses';
import { type Comparison, comparisonsIn } from '../../grammar/comparisons';
import { askedPhrase, keysOf, namedIn, nounPhrase, pluralOf } from '../../grammar/nouns';
import { find, has, keyFor, without } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import { type Asked, Model } from '../../model';
import { over, plus, times } from '../../trees';
import { type Blend, blendIn, MIXED_RATE, MIXING } from './rows';

const WORTH = 'interest|profit|value|worth|income|cost|price|earn|receipt|money';
const FULL = '( all _? _? be filled|sold|used|occupied|rented / be full / sold out / answer|use all )';
const MADE =
  'final|make|get|obtain|produce|form|create|yield|total|mixture|mix|blend|need|want|fill|prepare|order|require|into|invest|give|for';
const BY_SIZE = {
  low: 'the ( cheaper|weaker|lower-priced / less expensive|concentrated / lower interest? rate|price|priced )',
  high: 'the ( dearer|stronger|higher-priced / more? expensive|concentrated / higher interest? rate|price|priced )',
};
const ITEMS = 'ticket|stamp|bill|coin|question|problem|seat|book|share|pass';

/** The rows that these words name, by their rates or else by their names. The mixture is one past the last row. */
function rowsIn(words: Words, { rows, rates, mixedRate }: Blend): number[] {
  const values = [...rows, ...(mixedRate ? [mixedRate] : [])].map(({ value }) => value);
  const said = amountsIn(words).filter((amount) => rates.includes(amount));
  const sizes = rows.map(({ value }) => value).toSorted((a, b) => a.compare(b));
  const end = keyFor(words, BY_SIZE);
  if (end && said.length === 0 && rates.length > 0 && rows.length === 2)
    return [values.indexOf(sizes[Number(end === 'high')] ?? misread())];
  const byRate = said.map(({ value }) => values.findIndex((other) => other.equals(value)));
  return [
    ...new Set(
      said.length > 0
        ? byRate
        : namedIn(
            words,
            rows.map(({ name }) => name),
          ),
    ),
  ];
}

/** The row that a number is the amount of: "10 liters | of a solution that is 50% acid". None for the total. */
function rowOf(story: Story, amount: Amount, blend: Blend): number | undefined {
  const rest = after(clauseOf(story, amount).words, amount);
  const described = find(
    rest,
    '^ ( of? DET? ( NOUN|ADJ|VERB )* ( of NOUN+ )? ) ( ( that|which _ / VERB|AUX+ ) of|for|at|worth? / at|worth|of|for )? #',
  );
  const isSplit =
    has(before(story.words, amount), 'some|part of _? $') ||
    has(rest, '^ ( part|some / #money and #money / ( NOUN|ADJ|of )* ( and|between / to? VERB part|some ) )');
  const phrase = nounPhrase(without(rest, '^ of DET?')).filter((token) => !has([token], ITEMS));
  const [row, other] = isSplit
    ? []
    : rowsIn(described && (amount.unit || described.length === 1) ? described : phrase, blend);
  return other === undefined && row !== blend.rows.length ? row : undefined;
}

function labelsFor(
  { words, questions }: Story,
  blend: Blend,
  measure: Amount['unit'],
): Pick<Asked, 'label' | 'unit'>[] {
  const item = [...questions.flatMap(askedPhrase), ...words].find(
    (token) => isPlural(token) && has([token], ITEMS),
  )?.lemma;
  return blend.rows.map(({ label, price }) => {
    const many = `${pluralOf(item ?? 'item')} at ${price}`;
    if (price)
      return measure
        ? { label: `the amount at ${price}`, unit: measure }
        : { label: `the number of ${many}`, unit: { one: `${item ?? 'item'} at ${price}`, many } };
    if (blend.title === 'Interest') return { label: `the amount at ${label.split(' ')[0]}`, unit: measure };
    if (measure || blend.mixedRate) return { label: `the amount of ${label}`, unit: measure };
    const one = item && blend.rates.length > 0 && !label.includes(item) ? `${label} ${item}` : label;
    return { label: `the number of ${pluralOf(one)}`, unit: { one, many: pluralOf(one) } };
  });
}

function compare(
  { clause, left, inner, right, step, of }: Comparison,
  blend: Blend,
  columns: readonly Expression[][],
  model: Model,
): void {
  const mine = [...left, ...inner];
  // In "and twice as much at 6%" and "$50 more than that at 8%", the other row is understood.
  const isUnsaid =
    blend.rows.length === 2 && (right.length === 0 || has(right, '^ that|this ( amount|much|sum )? at|in'));
  const sides = isUnsaid ? [[...inner, ...right], left] : [inner, left];
  const row = only(
    sides.map((words) => rowsIn(words, blend)).find(({ length }) => length > 0) ?? [],
    clause.words,
  );
  const other = isUnsaid ? 1 - row : only(rowsIn(right, blend), clause.words);
  const isMoney = step?.unit?.dimension === 'money' && blend.title !== 'Interest';
  const isWorth = isMoney || (has(without(mine, 'money'), WORTH) && !has(mine, 'number|many|invest'));
  const [first, second] = [row, other].map((place) => columns[Number(isWorth)]?.[place]);
  need(
    row !== other &&
      first &&
      second &&
      !(isWorth && has(left, 'cost|price')) &&
      !has(left, '^ his|her NOUN have'),
    clause.words,
  );
  model.equate(first, of(second), clause.words);
}

/** The rows that a question asks for. It must ask for amounts, and not for what they are worth. */
function rowsAsked(question: Clause, blend: Blend, { clauses }: Story): number[] {
  const phrase = askedPhrase(question);
  const rest = without(
    after(question.words, phrase.at(-1) ?? find(question.words, 'how _')?.at(-1)),
    '( if|so / to get|make|earn|obtain|produce|form|create ) _*',
  );
  const isPriced =
    has(phrase, '#|each') || (blend.title === 'Interest' && !has(phrase, 'interest|profit|income'));
  need(
    has(question.words, '( how many|much|large|big / number|amount|quantity|volume )') &&
      (isPriced || !has(phrase, WORTH)),
    question.words,
  );
  need(
    !has(
      question.words,
      '( much AUX _* cost|spend|earn|worth $ / many leg|wheel|!points AUX|do / much _? AUX _ _? earn|make|receive at|from|on|in )',
    ),
    question.words,
  );
  const all = blend.rows.map((_, row) => row);
  const named = [phrase, rest]
    .map((words) => (has(words, 'each') ? all : rowsIn(words, blend)))
    .find(({ length }) => length > 0);
  const told = clauses.flatMap((clause) => (clause.isQuestion ? [] : keysOf(clause.words)));
  need(named ?? keysOf(phrase).every((key) => told.includes(key)), question.words);
  return has(question.words, '( altogether|total / in all )') && !has(question.words, 'each|if|to')
    ? [all.length]
    : (named ?? all);
}

/** Tickets, coins, mixtures and investments: in each row, amount × rate = worth, and both columns add up. */
export function blendProblem(story: Story): Model | null {
  const model = new Model(story, '', 'never');
  const comparisons = comparisonsIn(model);
  const blend = blendIn(model);
  if (!blend) return null;
  const { rows, mixedRate, totalWorth } = blend;
  model.title = blend.title;
  const isRepeat = ({ value, unit: named }: Amount): boolean =>
    named === totalWorth?.unit && totalWorth?.value.equals(value) === true;
  const isSingle = ({ value, unit: named }: Amount): boolean =>
    value.isOne() && (!named || named.dimension === 'time');
  const isSaidAgain = (amount: Amount): boolean =>
    blend.rates.some(({ value, unit: named }) => value.equals(amount.value) && named === amount.unit) &&
    clauseOf(story, amount).isQuestion;
  model.place([
    ...blend.rates,
    ...model.openAmounts().filter((amount) => isRepeat(amount) || isSingle(amount) || isSaidAgain(amount)),
  ]);

  const amounts = model.openAmounts();
  const { asking } = story;
  const askedUnit = asking.find((token) => token.unit && !token.value)?.unit;
  const measure =
    amounts[0]?.unit ?? blend.rates[0]?.per ?? (blend.title === 'Interest' ? totalWorth?.unit : askedUnit);
  const labels = labelsFor(story, blend, measure);
  const range = measure || mixedRate || blend.title === 'Interest' ? 'positive' : 'count';
  const cells = labels.map(({ label }, row) =>
    model.unknown(label, range, range === 'count' ? rows[row]?.label[0] : ''),
  );
  let total: Amount | undefined;
  const isTopUp = has(story.words, 'replace|replaced with|by');
  const original = isTopUp ? (rowOf(story, only(amounts), blend) ?? misread()) : undefined;
  for (const amount of amounts) {
    const { words, verb } = clauseOf(story, amount);
    // What is drained and replaced leaves the total as it was.
    const row = isTopUp ? undefined : rowOf(story, amount, blend);
    const isSum = blend.title === 'Interest';
    need(
      (amount.unit === amounts[0]?.unit || (isSum && !amount.unit)) &&
        (amount.unit?.dimension !== 'money' || isSum),
      words,
    );
    // What a theater has room for is not what it sold.
    need(
      !(verb?.lemma === 'have' && has(words, '# seats') && !has(story.words, FULL)) &&
        (row === undefined ? (total ??= amount).value.equals(amount.value) : cells[row]?.kind === 'variable'),
      words,
    );
    need(
      row !== undefined ||
        !mixedRate ||
        isTopUp ||
        has([...before(words, amount).slice(-5), ...after(words, amount).slice(0, 4)], MADE) ||
        rowsIn(amountsIn(after(words, amount)).slice(0, 1), blend)[0] === rows.length,
      words,
    );
    if (row !== undefined) cells[row] = amount.tree;
    model.take(amount);
  }
  const worths = rows.map(({ rate }, row) => times(rate, cells[row] as Expression));
  const all = total?.tree ?? plus(...cells);
  const worth = totalWorth?.tree ?? (mixedRate && times(mixedRate.tree, all));
  need(!mixedRate || total || has(story.words, `${MIXING}|add|evaporate`));
  const said = totalWorth && clauseOf(story, totalWorth).words;
  if (total) model.equate(plus(...cells), total.tree, clauseOf(story, total).words);
  for (const comparison of comparisons) compare(comparison, blend, [cells, worths], model);
  // "The adult tickets brought in $100" is the worth of one row.
  need(
    !said ||
      rowsIn(said, blend).length !== 1 ||
      amountsIn(said).length > 1 ||
      has(said, 'total|and|net|overall') ||
      rowsIn(find(after(story.words, said.at(-1)), '^ and NOUN') ?? [], blend).length > 0 ||
      rowsIn(without(said, 'VERB'), blend).length === 0,
    said,
  );
  if (worth) model.equate(plus(...worths), worth, said ?? 'What is in the parts is all in the mixture');
  const level = story.clauses.find(({ words }) =>
    has(words, '( interest|income _* be ( equal / the same ) / the same amount? of? interest|income )'),
  );
  const even = story.clauses.find(({ words }) => has(words, 'equal|same number|amount of NOUN|ADJ|,+ and'));
  if (even && rowsIn(even.words, blend).length === rows.length) {
    for (const cell of cells.slice(1)) model.equate(cell, cells[0] as Expression, even.words);
    model.accept('same|equal', even.words);
  }
  if (level && !worth && rows.length === 2) {
    model.equate(...(worths as [Expression, Expression]), level.words);
    model.accept('same|equal', level.words);
  }
  const lines = rows.map(({ label, rate }, row) => [label, cells[row] ?? '', rate, worths[row] ?? '']);
  model.table = [
    ['', ...blend.heads.split(',')],
    ...lines,
    ['Total', all, mixedRate?.tree ?? '', worth ?? ''],
  ];

  if (!worth && model.accept(MIXED_RATE, asking)) {
    const [rate] = blend.rates;
    const label = `the ${rate?.unit === unit('percent') ? 'strength' : 'price'} of the mixture`;
    model.asked.push({ tree: over(plus(...worths), all), label, unit: rate?.unit, per: rate?.per });
  } else if (original !== undefined) {
    need(mixedRate && has(asking, 'how many|much _* replace|replaced|drain|drained|remove'), asking);
    model.asked.push({
      tree: cells[1 - original] ?? misread(),
      label: 'the amount to replace',
      unit: measure,
    });
  } else {
    for (const row of new Set(story.questions.flatMap((question) => rowsAsked(question, blend, story)))) {
      const tree = cells[row] ?? all;
      if (tree.kind !== 'number')
        model.asked.push({ tree, ...(labels[row] ?? { label: 'the total', unit: measure }) });
    }
  }
  const telling = story.clauses.filter(
    ({ words }) => !words.some(isAmount) && rowsIn(words, blend).length > 0,
  );
  model.accept(
    'be|contain|have|consist|collect|save|sell|buy|put|use',
    telling.flatMap(({ words }) => words),
  );
  model.accept(
    `${MIXING}|answer|invest|each|per|every|rest|remainder|remaining|average|daily|sum|pair|increase|reduce`,
  );
  model.accept(
    `( discount NOUN / a sum of / ${FULL} / net profit / more|less expensive|concentrated / loss )`,
  );
  need(
    !story.clauses.some(
      ({ words, verb }) => has(words, 'spend|find|lose one|1|a dime|nickel|quarter|penny') && verb,
    ),
  );
  if (has(story.words, 'worth either')) model.accept('or');
  return model;
}
