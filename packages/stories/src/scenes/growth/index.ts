import type { Expression } from '@algebra-photo-solver/notation';
import { type Amount, amountsIn, before, isIn, type Token, wordSet, type Words } from '../../english/token';
import { unit } from '../../english/units';
import { clauseOf, type Story } from '../../grammar/clauses';
import { countedIn } from '../../grammar/nouns';
import { find, has, keyFor, without } from '../../grammar/pattern';
import { misread, need, only } from '../../misread';
import { type Asked, Model } from '../../model';
import { minus, ONE, over, times, whole } from '../../trees';
import {
  byPercent,
  byPeriod,
  compoundingIn,
  type Law,
  OF_ITSELF_YEARLY,
  rateFor,
  statedPeriod,
} from './laws';
import { type Span, spansIn } from './times';

export const COMPOUND =
  '( compounded|compounding|continuously / compound|continuous _? interest|annually|yearly|quarterly|monthly|daily|semiannually|semi-annually )';
const EXPONENTIAL =
  '( half-life|exponentially / double|triple _? _? _? every|each|in / doubling time / to double|triple / rate of growth|decay / by the same percentage|percent )';
export const INTEREST_QUESTIONS = {
  time: '( how long / how many @time )',
  rate: '^ _? _? _? _? _? _? _? rate',
  principal:
    '( ^ _? _? _? _? _? principal / ^ _? _? _? _? original|initial / much _* invest|borrow|deposit|lend )',
  interest: '^ _? _? _? _? _? _? interest',
  amount:
    '( balance|value|worth|owe|amount|population|left|remain|repay|accumulate / much|many|big|large _* have|be )',
};
const QUESTIONS = { halfLife: 'half-life', doubling: 'doubling time', ...INTEREST_QUESTIONS };
/** Each makes it a question about more than one sum that is left to grow or decay. */
const COMPLICATIONS =
  '( simple|withdraw|withdrawal|annuity|instalment|installment|exceed|another|further|additional|salary|raise|earlier|before|previously|prior / add to / second|third|fourth|fifth|last|next year / then invest|deposit|grow|fall|increase|decrease )';
/** Any other verb, as in "how much has decayed", asks for something else than the amount. */
const ABOUT_AMOUNT = wordSet(
  'be have do amount value remain leave owe owed repay accumulate accumulated predict expect contain weigh receive find calculate determine compute work exclude compound compounded compounding invest deposit form',
);

type Role = keyof typeof QUESTIONS;

/** The 14 of "carbon-14". */
function isotopesIn({ words }: Story): Amount[] {
  return amountsIn(words).filter(
    (amount) => amount.value.isNegative() && before(words, amount).at(-1)?.end === amount.start,
  );
}

/** Without an opening "if …," or "at this rate,". */
function fromAskingWord(question: Words): Words {
  return find(question, 'how|what|find|calculate|determine|compute|work _*') ?? question;
}

function asksForChange(question: Words): boolean {
  const isOtherVerb = (token: Token): boolean =>
    (token.tag === 'VERB' || /[^e]ed$/.test(token.word)) && !isIn(ABOUT_AMOUNT, token);
  return (
    question.some(isOtherVerb) ||
    /er$/.test(find(question, 'how much ADJ|ADV')?.at(-1)?.word ?? '') ||
    has(question, 'new|loss|growth|gain|increase|decrease|change|depreciation')
  );
}

function isGrowthStory({ words }: Story): boolean {
  const isSteady =
    words.some(({ unit: named, per }) => named?.dimension === 'percent' && per) ||
    has(words, `( #percent annually|yearly / annual growth|decay|depreciation / ${OF_ITSELF_YEARLY} )`);
  return has(words, COMPOUND) || has(words, EXPONENTIAL) || (isSteady && !has(words, 'interest|principal'));
}

/** The start and the end, as far as they are given. */
function sumsIn(model: Model, sums: readonly Amount[], asked: Role): { start?: Amount; end?: Amount } {
  const [first, second, third] = sums;
  need(
    !third &&
      sums.every(
        ({ per, unit: named, value }) =>
          !per && value.sign() > 0 && (!named || named.family === (first?.unit ?? named).family),
      ),
  );
  const isEnd = (sum: Amount): boolean =>
    has(
      before(clauseOf(model.story, sum).words, sum),
      '( amount|grow|decay|fall|drop|rise|decline to / save|reach|accumulate|become ) $',
    );
  need(
    !sums.some((sum) => has(before(model.story.words, sum), 'interest ( earn|pay )? be|of $')) &&
      !has(model.story.words, '#money in|of? interest'),
  );
  if (!second)
    return first && (asked === 'principal' || (isEnd(first) && asked !== 'amount'))
      ? { end: first }
      : { start: first };
  return first && isEnd(first) ? { start: second, end: first } : { start: first, end: second };
}

function multipleIn(model: Model, words: Words): Expression | undefined {
  const count = keyFor(words, { 2: 'double', 3: 'triple' });
  model.accept('double|triple', words);
  return count === undefined ? undefined : whole(Number(count));
}

function countedUnit(story: Story, sum: Amount | undefined): Asked['unit'] {
  if (!sum) return { one: 'times its starting size', many: 'times its starting size' };
  const isOfPeople =
    !sum.unit && has(story.words, 'town|city|village|country') && has(story.words, 'population');
  const thing = sum.unit ? undefined : find(story.words, 'how many NOUN')?.at(-1);
  if (thing) return { one: thing.lemma, many: thing.word };
  return isOfPeople ? { one: 'person', many: 'people' } : countedIn(story, sum);
}

/** Money goes to the cent, and things that are counted to a whole number. */
function placesFor(named: Asked['unit']): number | undefined {
  return named && ('family' in named ? (named.symbol ? 2 : undefined) : 0);
}

/** Compound interest, and anything else that is multiplied by a fixed factor as time passes. */
export function growthProblem(story: Story): Model | null {
  if (!isGrowthStory(story)) return null;
  const { words } = story;
  const isMoney =
    has(words, COMPOUND) &&
    has(words, 'interest|invest|investment|account|principal|lend|borrow|deposit|earn|apr|#money');
  const model = new Model(story, isMoney ? 'Compound interest' : 'Growth and decay', 'never');
  const question = only(story.questions).words;
  const wanted = without(fromAskingWord(question), '( #percent _* / if _* )');
  const asked = keyFor(wanted, QUESTIONS) ?? misread(question);
  need(!has(words, COMPLICATIONS) && !has(question, 'interest _* per|each year'), question);
  const isotopes = isotopesIn(story);
  const firstNumber = amountsIn(words).find((amount) => !isotopes.includes(amount));
  const scenery = story.sentences.filter(
    (sentence) => (sentence.at(-1)?.end ?? 0) < (firstNumber?.start ?? 0),
  );
  model.setAside([...isotopes, ...(isotopes.length > 0 ? scenery.flat() : [])]);
  model.accept('( half yearly / twice a year )');
  const [percent, otherPercent] = model.openAmounts('percent');
  const spans = spansIn(model, isotopes);
  const sums = model
    .openAmounts()
    .filter(
      (amount) => !isotopes.includes(amount) && !['percent', 'time'].includes(amount.unit?.dimension ?? ''),
    );
  const { start, end } = sumsIn(model, sums, asked);
  need(!otherPercent);
  const periods = spans.map((span) => statedPeriod(model, span));
  const open = spans.filter((_, place) => !periods[place]);
  const change = start && end && over(model.take(end), model.take(start));
  const isObserved = !percent && !periods.some(Boolean) && asked !== 'rate';
  const observed = isObserved ? open.shift() : undefined;
  const [span, otherSpan] = open;
  need(!otherSpan && periods.filter(Boolean).length <= (percent ? 0 : 1));
  model.accept(
    '( interest|compound|compounded|compounding|half-life / each method / a sum of / by the same percent|percentage / minimum _? _? rate )',
  );
  const ask = (
    label: string,
    letter: string,
    named: Asked['unit'],
    value: Expression,
    reason: string,
  ): Model =>
    model.answer(
      { label, unit: named, places: sums.length > 0 ? placesFor(named) : undefined },
      value,
      reason,
      letter,
    );

  if (asked === 'rate') {
    const compounding = compoundingIn(model, undefined, isMoney);
    const factor = change ?? multipleIn(model, words);
    need(factor && span && !percent && !periods.some(Boolean));
    const rate = rateFor(factor, span.in(compounding.unit), compounding);
    return ask(
      'the yearly rate',
      'r',
      unit('percent'),
      rate,
      'Divide the end by the start, and undo the power to find the rate',
    );
  }
  const law: Law = percent
    ? byPercent(model.take(percent), compoundingIn(model, percent, isMoney))
    : (periods.find(Boolean) ?? observedLaw(change, observed));
  if (asked === 'time' || asked === 'halfLife' || asked === 'doubling') {
    const multiple =
      asked === 'time' ? multipleIn(model, question) : asked === 'doubling' ? whole(2) : over(ONE, whole(2));
    const factor = multiple ?? (observed ? undefined : change);
    need(factor && !span && (!multiple || observed || !end));
    model.setAside(sums);
    const label = { time: 'the time', halfLife: 'the half-life', doubling: 'the doubling time' }[asked];
    return ask(
      label,
      't',
      law.unit,
      law.timeFor(factor),
      `${law.reason}, so take logarithms to find the time`,
    );
  }
  need(span && (!observed || (span.isAsked && asked === 'amount')) && (observed || !change));
  const factor = law.factorAfter(span.in(law.unit));
  if (asked === 'principal') {
    need(end);
    return ask(
      isMoney ? 'the principal' : 'the starting amount',
      'P',
      countedUnit(story, end),
      over(model.take(end), factor),
      `${law.reason}, so divide to go back`,
    );
  }
  need(start || (asked === 'amount' && !isMoney));
  const total = times(start ? model.take(start) : ONE, factor);
  if (asked === 'interest' && start)
    return ask(
      'the interest',
      'I',
      countedUnit(story, start),
      minus(total, start.tree),
      `${law.reason}, and the interest is what was added`,
    );
  const isLookingBack = has(wanted, 'was|were|did') && has(words, 'now|currently|today|after');
  need(!isLookingBack && !asksForChange(wanted), question);
  const label = isMoney
    ? 'the final amount'
    : has(words, 'population')
      ? 'the population'
      : has(words, 'half-life|decay')
        ? 'the amount left'
        : 'the amount';
  return ask(label, 'A', countedUnit(story, start), total, law.reason);
}

function observedLaw(change: Expression | undefined, observed: Span | undefined): Law {
  need(change && observed && !observed.isAsked);
  return byPeriod(change, observed, 'The amount is multiplied by the same factor in equal times');
}
