import { relation } from '@algebra-photo-solver/notation';
import { type Amount, type Words } from '../english/token';
import { unit } from '../english/units';
import { clauseOf, type Story } from '../grammar/clauses';
import { kindOf, pluralOf, stretchOf } from '../grammar/nouns';
import { find, has } from '../grammar/pattern';
import { misread, need } from '../misread';
import { type Asked, Model } from '../model';
import { minus, over, plus, ZERO } from '../trees';

const UP = 'more|faster|increase|extra|additional|join|longer|later|greater|profit|higher';
const DOWN =
  '( less|fewer|slower|decrease|reduce|fail|drop|withdraw|sooner|earlier|keep|die|break|lower|save / all but )';

/** A fixed distance or bill, where more speed or more people would mean less time or less for each: (x + a)(T/x - b) = T. */
export function tradeOffProblem(story: Story): Model | null {
  const { words, asking } = story;
  const model = new Model(story, 'Rate problem', 'never');
  const amounts = model.openAmounts();
  const sums = model.openAmounts('money').sort((a, b) => a.value.compare(b.value));
  const isTrip = sums.length === 0;
  const [shift] = amounts.filter((amount) => (isTrip ? amount.per : !amount.unit));
  const [change] = isTrip ? model.openAmounts('time') : sums;
  const [total, second] = amounts.filter((amount) => amount !== shift && amount !== change);
  const isResale = !isTrip && has(words, 'buy _* sell _* profit');
  if (!shift || !change || !total || amounts.length !== (isResale ? 4 : 3)) return null;
  if (
    total.unit?.dimension !== (isTrip ? 'length' : 'money') ||
    total.per ||
    (!isTrip && !has(words, 'each|per|apiece|share'))
  )
    return null;
  const around = (amount: Amount): Words => stretchOf(story, amount, amounts);
  const [isUp, isDearer] = [shift, change].map((amount) => {
    const said = [around(amount), clauseOf(story, amount).words].find(
      (part) => has(part, UP) !== has(part, DOWN),
    );
    return said && !has(said, 'than #') ? has(said, UP) : undefined;
  });
  if (isUp === undefined || isDearer === undefined || isUp === isDearer) return null;
  need(
    !has(words, '( current|wind|upstream / round trip )') &&
      (isTrip || has(clauseOf(story, change).sentence, 'each|per|share')),
  );
  need(
    isTrip
      ? has(clauseOf(story, change).words, 'take|need|require|arrive|time|trip|make|cover')
      : shift.value.isInteger(),
  );

  const noun = kindOf(story, shift) || find(words, 'number|group|lot of NOUN')?.[2]?.lemma;
  const labels = isTrip
    ? ['speed', 'time']
    : [`number${noun ? ` of ${pluralOf(noun)}` : ''}`, 'cost for each'];
  const rate = model.unknown(`the original ${labels[0]}`, isTrip ? 'positive' : 'count', isTrip ? 'r' : 'n');
  const each = over(model.take(total), rate);
  const changed = [
    (isUp ? plus : minus)(rate, model.take(shift)),
    (isDearer ? plus : minus)(each, model.take(change)),
  ] as const;
  const isProfit = second && has(around(second), 'profit of? # $');
  const whole = second
    ? isProfit || second.value.compare(total.value) < 0
      ? plus(total.tree, model.take(second))
      : model.take(second)
    : total.tree;
  model.table = [
    ['', ...(isTrip ? ['Speed', 'Time', 'Distance'] : ['Number', 'Each', 'Total'])],
    ['Original', rate, each, total.tree],
    ['New', ...changed, whole],
  ];
  model.equate(
    over(whole, changed[0]),
    changed[1],
    isTrip
      ? 'The new time is the distance divided by the new speed'
      : 'The new amount for each is the total divided by the new number',
  );
  model.conditions.push(relation(changed[0], '>', ZERO));

  const units: Pick<Asked, 'unit' | 'per'>[] = isTrip
    ? [{ unit: shift.unit, per: shift.per }, { unit: shift.per ?? unit('hour') }]
    : [{}, { unit: total.unit }];
  const cues = isTrip
    ? ['rate|speed|fast', '( how long / many @time )']
    : ['( how many / number )', 'much|amount|cost|price'];
  // What only might have happened is not what is asked about. Of what did happen, either may be.
  const isImagined = has(words, 'would|could');
  const isFirst = has(asking, 'original|originally|usual|buy|purchase|first');
  cues.forEach((cue, column) => {
    if (!has(asking, cue)) return;
    const trees = [[rate, each][column], ...(isImagined || isFirst ? [] : [changed[column]])];
    trees.forEach((tree = misread(), row) =>
      model.asked.push({
        tree,
        label: `the ${row === 0 ? 'original' : 'new'} ${labels[column]}`,
        ...units[column],
      }),
    );
  });
  need(!has(asking, 'would|new|faster|slower|sell|total'), asking);
  model.accept(`( ${UP} / ${DOWN} / each|per|average|remaining|remainder|rest|than )`);
  return model;
}
