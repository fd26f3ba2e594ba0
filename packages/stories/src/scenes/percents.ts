import type { Expression } from '@algebra-photo-solver/notation';
import { after, type Amount, amountsIn, before, isAmount, type Words } from '../english/token';
import { unit } from '../english/units';
import { type Clause, clauseOf, type Story } from '../grammar/clauses';
import { askedPhrase, countedIn, stretchOf } from '../grammar/nouns';
import { find, has, keyFor, without } from '../grammar/pattern';
import { misread, need, only } from '../misread';
import { Model } from '../model';
import { minus, ONE, plus, times } from '../trees';

/** The part that a percentage is of the base, by its name. */
const PARTS = {
  tax: 'tax',
  tip: 'tip',
  commission: 'commission',
  markup: '( markup|mark-up / mark it|them? up )',
  discount: '( discount|discounted|off / mark it|them? down / sale price / on !sale ADP|,|. )',
  profit: 'profit',
  decrease:
    '( decrease|fall|drop|reduce|reduction|decline|loss|cut / less|lower than the|its original|regular )',
  increase: '( increase|rise|rose|grow|raise|improvement|gain / more|higher than the|its original|regular )',
};
type Part = keyof typeof PARTS;
type Role = 'base' | 'part' | 'result' | 'rate';

const RESULT =
  '( sale|new|final|total|list|selling|discounted price|cost|bill|amount|population|value|salary / now / on sale for / total be|of / this year / # in all )';
const BASE = '( original|originally|regular|regularly|wholesale|before|first|old / last year )';

function roleOf(amount: Amount, story: Story, part: Part, rivals: readonly Amount[]): Role | undefined {
  const stretch = stretchOf(story, amount, rivals);
  const [left, right] = [before(stretch, amount), after(stretch, amount)];
  const name = part === 'discount' ? 'discount' : PARTS[part];
  if (has(right, `^ in|of? sales? ${name}`)) return 'part';
  if (has(left, '( from about? / on|of a|an|the / sales of ) $')) return 'base';
  if (part === 'discount' && has(left, 'save $')) return 'part';
  if (has(left, 'to about? $')) return 'result';
  const isNamed =
    has(before(clauseOf(story, amount).words, amount), `${name} ( _* be / of ) $`) &&
    !has(left, 'including|rate');
  if (isNamed || has(before(story.words, amount), part === 'commission' ? 'earn $' : 'by $')) return 'part';
  const isSold =
    (has(before(clauseOf(story, amount).words, amount), 'sell ( DET|PRON|ADJ|NOUN )* for|at $') &&
      has(story.words, 'profit|loss|gain')) ||
    (part === 'discount' && has(left, '!paid $'));
  if (
    isSold ||
    (rivals.length === 1 &&
      has(clauseOf(story, amount).sentence, `( ${PARTS[part]} be? !included / inclusive / !includes )`))
  )
    return 'result';
  if (has(stretch, BASE) || part === 'commission') return 'base';
  const isAfter =
    has(clauseOf(story, amount).sentence, '( after|including _? _? #percent|discount|tax / pay # _* off )') &&
    rivals.length === 1;
  return isAfter || has(stretch, RESULT) ? 'result' : undefined;
}

function rolesAsked(question: Clause, part: Part): Role[] {
  const whole = has(question.words, 'how much AUX') ? question.words : askedPhrase(question);
  const cut = whole.find(({ word }) => word === 'and');
  const cues = {
    rate: 'rate|percent|percentage',
    base: part === 'commission' ? '( sale / selling price )' : BASE,
    result: part === 'commission' ? '$ ^' : `( ${RESULT} / pay )`,
    part: `( ${PARTS[part]} / save )`,
  };
  const roleIn = (phrase: Words): Role =>
    has(phrase, `without|before the? sales? ${PARTS[part]}`)
      ? 'base'
      : (keyFor(without(phrase, '( on|of|for a|the #? NOUN _* / if _* )'), cues) ?? misread(question.words));
  return (cut ? [before(whole, cut), after(whole, cut)] : [whole]).map(roleIn);
}

/** "$200 rises by 10% and then falls by 20%": each change is of the amount before it. */
function changesInTurn(model: Model): Model {
  const { story } = model;
  const rates = model.openAmounts('percent');
  const start = only(model.openAmounts().filter((amount) => !rates.includes(amount)));
  need(
    has(story.words, '#percent _* then|further|later|followed _* #percent') &&
      rates.every((rate) => rate.start > start.start && !rate.per) &&
      !has(story.words, 'original|first|to|now') &&
      has(story.asking, 'the final|new price|cost|value|amount|salary|population'),
  );
  const factors = rates.map((rate) => {
    const said = stretchOf(story, rate, rates);
    const part = keyFor(said, PARTS) ?? misread(said);
    need(part !== 'commission', said);
    model.accept(PARTS[part], said);
    return (part === 'discount' || part === 'decrease' ? minus : plus)(ONE, model.take(rate));
  });
  const reason = 'Each change multiplies the amount before it';
  return model.answer(
    { label: 'the final amount', unit: countedIn(story, start) },
    times(model.take(start), ...factors),
    reason,
  );
}

/** Tax, tips, commission, discounts and other changes: part = rate × base, and result = base ± part. */
export function percentProblem(story: Story): Model | null {
  const { words, questions, clauses } = story;
  const [from, to] = amountsIn(find(words, 'change from # to #') ?? []);
  const part =
    from && to ? (to.value.compare(from.value) < 0 ? 'decrease' : 'increase') : keyFor(words, PARTS);
  if (
    !part ||
    !has(words, '#percent|percent|percentage|rate') ||
    has(words, '( ^ what be # / be #percent of / what percent|percentage of the )')
  )
    return null;
  const model = new Model(story, 'Percent problem', from ? 'never' : 'always');
  const [rate, otherRate] = model.openAmounts('percent');
  if (otherRate) return changesInTurn(model);
  const amounts = model.openAmounts().filter((amount) => amount !== rate);
  const [first = misread()] = amounts;
  need(
    amounts.length === (rate ? 1 : 2) &&
      amounts.every((amount) => amount.unit === first.unit) &&
      !has(words, 'to #percent'),
  );
  need(
    Object.entries(PARTS).every(
      ([name, cue]) => name === part || !has(words, cue) || `${part} ${name}` === 'discount decrease',
    ),
  );
  // "A bike costs $200. Its weight rises by 10%" is about two things.
  const changed =
    rate && /crease/.test(part) && !has(clauseOf(story, rate).words, 'after')
      ? without(clauseOf(story, rate).subject, 'price|cost|value|DET|PRON')
      : [];
  need(
    changed.every((noun) => clauseOf(story, first).words.some(({ lemma }) => lemma === noun.lemma)),
    changed,
  );
  need(!questions.some(({ subject }) => has(subject, 'owner|seller|buyer')) && !has(story.asking, 'both'));

  const asked = questions.flatMap((question) => rolesAsked(question, part));
  const roles = amounts.map((amount) => roleOf(amount, story, part, amounts));
  // An amount with no word of its own is the base, unless that is asked for; of two, the earlier.
  roles.forEach((role, place) => {
    const free = (['base', 'result'] as const).find((each) => !roles.includes(each) && !asked.includes(each));
    need(role ?? (free === 'base' || !rate || has(words, '( on sale / after|improvement )')));
    roles[place] = role ?? free;
  });
  need(new Set(roles).size === roles.length && !roles.some((role) => !role || asked.includes(role)));
  const isDown = part === 'discount' || part === 'decrease';
  const result =
    part === 'discount' ? 'the sale price' : /tax|tip/.test(part) ? 'the total' : 'the new amount';
  const labels = {
    base: 'the original amount',
    part: `the ${part}`,
    result,
    rate: /crease/.test(part) ? `the percent ${part}` : `the ${part} rate`,
  };
  const cell = (role: Role): Expression => {
    const given = role === 'rate' ? rate : amounts[roles.indexOf(role)];
    return given
      ? model.take(given)
      : model.unknown(labels[role], 'positive', role === 'rate' ? 'r' : role === 'part' ? part[0] : 'xy');
  };
  model.equate(
    cell('part'),
    times(cell('rate'), cell('base')),
    `The ${part} is the rate times the original amount`,
  );
  if ([...roles, ...asked].includes('result')) {
    model.equate(
      cell('result'),
      (isDown ? minus : plus)(cell('base'), cell('part')),
      `The ${part} is ${isDown ? 'taken off' : 'added on'}`,
    );
  }
  for (const role of asked)
    model.asked.push({
      tree: cell(role),
      label: labels[role],
      unit: role === 'rate' ? unit('percent') : countedIn(story, first),
    });
  model.accept(
    `( ${PARTS[part]} / without the? sales? ${PARTS[part]} / percent|percentage|hourly|annual|reduce|increase|decrease )`,
  );
  model.accept(
    'be|buy|sell|work',
    clauses.flatMap((clause) => (clause.words.some(isAmount) ? [] : clause.words)),
  );
  return model;
}
