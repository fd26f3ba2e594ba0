import { Rational } from '@algebra-photo-solver/calculator';
import { amount, Model, plus, stated, times } from '../model';
import { misread, need, Story, type Mention } from '../reading/story';
import { keysOf, unitsAskedIn } from '../reading/vocabulary';

const HUNDREDTH = Rational.of(1, 100);

function distinctRates(story: Story): Rational[] {
  const values = story.take(({ unit }) => unit === '%').map(({ value }) => value);
  return values
    .filter((value, index) => values.findIndex((other) => other.equals(value)) === index)
    .sort((a, b) => a.compare(b));
}

function percentText(rate: Rational): string {
  return `${rate.toDecimalText() ?? rate.toString()}%`;
}

function mentions(text: string, rate: Rational): boolean {
  return new RegExp(`(?<![\\d.])${percentText(rate)}`).test(text);
}

/** "How much 20% acid must be added to 10 liters of 50% acid to make it 30%?" */
export function solutions(text: string): Model {
  const pure = text
    .replace(/\b(?:pure|distilled) water\b|(?<=\b(?:much|of|with|add|adding) )water\b/gi, '0% water')
    .replace(/(?<!% )\bpure (?=[a-z])/gi, '100% ');
  const story = new Story(pure);
  need(story.says(/\b(?:solutions?|mix|mixed|mixture|alloy|blend)\b/) && !story.says(/\$|(?<!\b0)% water/));
  const all = story.numbers();
  // A mixture's strength lies between those of its two parts.
  const [weak = misread(), target = misread(), strong = misread(), extra] = distinctRates(story);
  story.takeHeadcount(2, /^ (?:solutions|kinds|types|alloys)\b/);
  const size = story.numbers()[0] ?? misread();
  story.takeRepeats([size]);
  need(
    extra === undefined &&
      size.unit !== '' &&
      unitsAskedIn(story.question).every((unit) => unit === size.unit),
  );

  const isMade = (mention: Mention): boolean =>
    /\bto (?:get|make|obtain|produce|create|yield) (?:an?|the) $/.test(mention.before);
  need(all.every((mention) => mention.unit !== '%' || !isMade(mention) || mention.value.equals(target)));

  const next = all[all.indexOf(size) + 1];
  const isAttached =
    next?.unit === '%' &&
    next.clause === size.clause &&
    /^ of (?:an? |the )?(?:[a-z]+ ){0,3}?(?:(?:that|which) (?:is|contains) |containing )?$/.test(size.after);
  need(isAttached || /\b(?:needs?|wants?|make|get|obtain|produce|total of) $/.test(size.before));
  const sized = isAttached ? next.value : target;

  const model = new Model('Mixture problem');
  const nameOf = (rate: Rational): string => (rate.isZero() ? 'water' : `the ${percentText(rate)} solution`);
  const parts = [weak, strong].map((rate) => ({
    rate,
    quantity: model.quantity('x', `the amount of ${nameOf(rate)}`, size.unit, 'positive'),
  }));
  const total = plus(...parts.map((part) => part.quantity.tree));
  const known = parts.find((part) => part.rate.equals(sized));
  model.fact(
    known?.quantity.tree ?? total,
    stated(size),
    `There are ${size.digits} ${size.unit} ${known ? `of ${nameOf(sized)}` : 'in all'}`,
  );
  model.fact(
    plus(
      ...parts
        .filter((part) => !part.rate.isZero())
        .map((part) => times(amount(part.rate.multiply(HUNDREDTH)), part.quantity.tree)),
    ),
    times(amount(target.multiply(HUNDREDTH)), known ? total : stated(size)),
    'Strength times amount gives the pure substance, and the two parts hold as much of it as the mixture',
  );

  const [, wanted = misread()] =
    /^(?:how (?:much|many)|(?:find|what is) the (?:amount|number))(.*?)(?: to (?:make|get|obtain|produce|create|yield)\b.*)?$/.exec(
      story.question,
    ) ?? [];
  const asked = parts.filter(
    (part) => part !== known && (/\beach\b/.test(wanted) || mentions(wanted, part.rate)),
  );
  // "How much of the 30% mixture is made?" asks for neither part.
  need(!new RegExp(`^[^%]*(?<![\\d.])${percentText(target)}`).test(wanted) || /^[^%]*\beach\b/.test(wanted));
  model.asked = asked.map((part) => part.quantity);
  story.finish('each both added add together total another other one only some all combined first second');
  return model;
}

function isInterest({ digits, after, clause }: Mention): boolean {
  const [before = ''] = clause.text.toLowerCase().split(`$${digits}`);
  return (
    /\b(?:interest|income|earn\w*|return)\b[^,%]*$/.test(before) ||
    /^ (?:in |of )?(?:[a-z]+ )?interest\b/.test(after)
  );
}

/** "She invests $20,000, part at 3% and the rest at 5%, and earns $900 in a year." */
export function twoInvestments(text: string): Model {
  const story = new Story(text);
  need(story.says(/\b(?:invest\w*|loans?|accounts?|deposit\w*|borrow\w*)\b/));
  const marked = story.numbers(({ unit }) => unit === '%');
  const rates = distinctRates(story);
  const money = story.take(({ unit }) => unit === '$').sort((a, b) => b.value.compare(a.value));
  const [principal = misread(), interest, extra] = money.filter(
    (each, index) => !money[index - 1]?.value.equals(each.value),
  );
  need(extra === undefined && rates.length === (interest === undefined ? 3 : 2));
  // A sum that is tied to one rate is a part, not the total.
  need(
    !/^ (?:at|in(?:to)? an? \w+ (?:that|paying|earning|at)\b[a-z ]*) ?$/.test(principal.after) ||
      /\band $/.test(marked[1]?.before ?? ''),
  );
  need(
    !story.says(/\$[\d.]+ (?:at|in)\b[^.]*% [^.]*\b(?:some|another|additional|second)\b/) ||
      story.says(/\b(?:part|rest|remainder)\b/),
  );
  story.take(({ unit, value }) => unit === 'years' && value.isOne());
  story.takeHeadcount(
    2,
    /^ (?:[a-z]+ ){0,2}(?:accounts|loans|investments|funds|portfolios|stocks|bonds|parts|banks)\b/,
  );

  const [low = misread(), middle = misread(), high = middle] = rates;
  const model = new Model('Interest problem');
  const parts = [low, high].map((rate) => ({
    rate,
    quantity: model.quantity('x', `the amount at ${percentText(rate)}`, '$', 'positive'),
  }));
  model.fact(
    plus(...parts.map((part) => part.quantity.tree)),
    stated(principal),
    `The two amounts add up to $${principal.digits}`,
  );
  need(
    interest === undefined ||
      (isInterest(interest) && !/\b(?:first|second|one|other) [a-z]+ (?:earn|pa)/.test(interest.before)),
  );
  model.fact(
    plus(...parts.map((part) => times(amount(part.rate.multiply(HUNDREDTH)), part.quantity.tree))),
    interest === undefined ? times(amount(middle.multiply(HUNDREDTH)), stated(principal)) : stated(interest),
    "Rate times amount gives a year's interest on each part, and these add up to the total interest",
  );

  const [wanted = ''] = story.question.split(/ (?:in order )?to (?:earn|get|make|have|obtain)\b| so that /);
  need(
    /^(?:how much|(?:what (?:is|was|are|were)|find) the (?:amounts?|principal))\b/.test(wanted) &&
      !keysOf(wanted).some((key) => key === 'earn' || key === 'earned') &&
      !/^how much interest|amount of interest/.test(wanted),
  );
  model.asked = parts
    .filter((part) => /\beach\b/.test(wanted) || mentions(wanted, part.rate))
    .map((part) => part.quantity);
  story.finish(
    'each both total together combined interest per some rest remainder remaining other another one first second last all after average return split divided between',
  );
  return model;
}
