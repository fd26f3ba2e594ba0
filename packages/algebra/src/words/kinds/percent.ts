import { fraction, type Expression } from '@algebra-photo-solver/notation';
import { amount, minus, Model, plus, stated, times, type Quantity } from '../model';
import { misread, need, only, Story, type Mention } from '../reading/story';
import { keysOf } from '../reading/vocabulary';

function atMostOne(mentions: readonly Mention[]): Mention | undefined {
  need(mentions.length <= 1);
  return mentions[0];
}

/** The number that the story gives for a role, or else a new unknown. */
function known(
  model: Model,
  given: Mention | undefined,
  letter: string,
  label: string,
  unit: string,
): Expression {
  return given === undefined ? model.quantity(letter, label, unit, 'positive').tree : stated(given);
}

const INTEREST_QUESTIONS: Readonly<Record<string, RegExp>> = {
  r: /\b(?:what|find)\b[a-z ]*\brate\b/,
  t: /\bhow (?:long|many years)\b|\bfind the time\b/,
  I: /\bhow much (?:simple |total )?interest\b|\b(?:find|what (?:is|was|will be)|calculate) the (?:amount of )?(?:simple |total )?interest\b/,
  P: /\bprincipal\b|\bhow much\b[a-z' ]*\b(?:borrow|invest|deposit|lend|lent|loan)|\b(?:amount|size) (?:of [a-z]+ (?:loan|deposit|investment)|borrowed|invested|deposited)|\bhow much was (?:the|his|her|their) (?:loan|deposit|investment)/,
};

/** I = Prt, with any one of the four missing. */
export function simpleInterest(text: string): Model {
  const story = new Story(text.replace(/(%(?: simple)?(?: interest)?) (?:per|a) (?:year|annum)/, '$1'));
  need(
    story.says(/\binterest\b/) &&
      !story.says(/\b(?:balance|worth|grow|grew|owe[sd]?|repa(?:y|id)|amounts to|a month|per month)\b/),
  );
  const rate = atMostOne(story.take(({ unit }) => unit === '%'));
  const time = atMostOne(story.take(({ unit }) => unit === 'years' || unit === 'months'));
  const interest = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        (/^ (?:in |of )?(?:simple )?interest\b/.test(after) ||
          /\binterest (?:(?:earned|paid|charged|due) )?(?:of|is|was|will be|came to) $|\bearn(?:s|ed)? $/.test(
            before,
          )),
    ),
  );
  const principal = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        (/\b(?:deposit|invest|borrow|len[dt]|loan|principal|put|place|on $)/.test(before) ||
          /^ (?:[a-z]+ )?(?:loan|invest|deposit|borrowed)/.test(after)),
    ),
  );

  // "He paid back the $3000, plus $660 interest" only repeats the principal.
  story.takeRepeats(principal === undefined ? [] : [principal]);

  const model = new Model('Simple interest');
  const years =
    time?.unit === 'months'
      ? fraction(stated(time), amount(12))
      : known(model, time, 't', 'the time', 'years');
  const factors = [
    known(model, principal, 'P', 'the principal', '$'),
    known(model, rate, 'r', 'the interest rate', '%'),
    years,
  ];
  const ordered = [
    ...factors.filter((factor) => factor.kind !== 'variable'),
    ...factors.filter((factor) => factor.kind === 'variable'),
  ];
  model.fact(
    known(model, interest, 'I', 'the interest', '$'),
    times(...ordered),
    'Simple interest is the principal times the yearly rate times the time in years',
  );
  const missing = only(model.quantities);
  need(INTEREST_QUESTIONS[missing.letter]?.test(story.question));
  model.asked = [missing];
  story.finish(
    `interest after later back off ago${/\btotal (?!(?:simple |amount of )?interest)/.test(story.text) ? '' : ' total'}${story.says(/\bplus \$\S+ (?:in )?interest/) ? ' plus' : ''}`,
  );
  return model;
}

const RISE = 'increase|raise|gain|growth|rise';
const FALL = 'decrease|drop|reduction|decline|loss';

/** "The price rose from $15 to $18. Find the percent increase." */
export function percentChange(text: string): Model {
  const story = new Story(text);
  const asks = new RegExp(
    `\\bpercent(?:age)? (?:of )?(?:(${RISE})|(${FALL})|change)\\b|\\bwhat percent(?:age)? did\\b.*\\b(?:(${RISE}|grow)|(${FALL}|fall))\\b`,
  );
  const [, rise, fall, didRise = rise, didFall = fall] = asks.exec(story.question) ?? misread();
  const isYear = ({ unit, digits, before }: Mention): boolean =>
    unit === '' && /^(?:19|20)\d\d$/.test(digits) && /\b(?:in|since|year) $/.test(before);
  const hasYears = story.take(isYear).length > 0;
  const hasSpan =
    story.take(
      ({ unit, before, after }) =>
        /^(?:years|months|weeks|days)$/.test(unit) &&
        (/^ (?:ago|later)/.test(after) || /\b(?:in|over|after|(?:past|last)) $/.test(before)),
    ).length > 0;
  const [first = misread(), second = misread(), extra] = story.take();
  need(
    extra === undefined &&
      first.unit !== '%' &&
      (first.unit === second.unit ||
        (first.unit !== '$' && second.unit !== '$' && [first.unit, second.unit].includes(''))),
  );
  need(
    ![first, second].some(
      ({ before, after }) =>
        new RegExp(
          `\\b(?:by|(?:${RISE}|${FALL}|change) (?:of|was|is)|gained|lost|rose|fell|dropped|increased|decreased|grew|up|down) (?:about )?$`,
        ).test(before) || new RegExp(`^ (?:${RISE}|${FALL})`).test(after),
    ),
  );

  const isFromTo = /\bfrom (?:about )?$/.test(first.before) && /\bto (?:about )?$/.test(second.before);
  need(
    isFromTo ||
      ((didRise ?? didFall) !== undefined &&
        (hasYears ||
          hasSpan ||
          story.says(/\b(?:last|this|next) (?:year|month|week)|\b(?:now|today|originally|later|from)\b/))),
  );
  const [small, large] = first.value.compare(second.value) < 0 ? [first, second] : [second, first];
  const grew = isFromTo ? first === small : didRise !== undefined;
  need(grew ? didFall === undefined : didRise === undefined);

  const model = new Model('Percent change');
  const word = grew ? 'increase' : 'decrease';
  const original = grew ? small : large;
  const rate = model.quantity('p', `the percent ${word}`, '%', 'positive');
  model.fact(
    times(stated(original), rate.tree),
    minus(stated(large), stated(small)),
    `The ${word} is a percent of the original amount, ${original.digits}`,
  );
  model.asked = [rate];
  story.finish(
    'percent percentage increase increased increases decrease decreased decreases reduced change last next later ago after before per each average first one loss then cut',
  );
  return model;
}

interface Charge {
  readonly name: string;
  readonly words: string;
  /** How the charge changes the price, what the outcome is called, and the words that name it. */
  readonly result: { readonly join: typeof minus; readonly label: string; readonly words: string } | null;
  /** Words that show a sum of money to be the one that the rate applies to. */
  readonly base: RegExp;
  readonly baseLabel: string;
}

const TOTAL = 'total(?: cost| price| bill| amount)?|final (?:cost|price)';
const CHARGES: readonly Charge[] = [
  {
    name: 'commission',
    words: 'commission',
    result: null,
    base: /\b(?:sold|sell|sells|selling|sales?|worth|price|booking)\b/,
    baseLabel: 'the amount of the sale',
  },
  {
    name: 'sales tax',
    words: '(?:sales )?tax',
    result: { join: plus, label: 'the total cost', words: TOTAL },
    base: /\b(?:price|priced|costs?|bought|buys|purchased?|sells|on an?)\b/,
    baseLabel: 'the price',
  },
  {
    name: 'tip',
    words: 'tip',
    result: { join: plus, label: 'the total', words: TOTAL },
    base: /\b(?:bill|meal|check|dinner|lunch|breakfast|costs?)\b/,
    baseLabel: 'the bill',
  },
  {
    name: 'discount',
    words: 'discount',
    result: {
      join: minus,
      label: 'the sale price',
      words: '(?:sale|new|discounted|reduced|final) price|on sale for|(?:marked down|reduced|discounted) to',
    },
    base: /\b(?:original(?:ly)?|regular(?:ly)?|list|normally|usually|priced|marked|from|costs?|an? \$)/,
    baseLabel: 'the original price',
  },
  {
    name: 'markup',
    words: 'markup',
    result: { join: plus, label: 'the list price', words: '(?:list|selling|retail) price' },
    base: /\b(?:wholesale|costs?|bought|buys|paid|pays|original)\b/,
    baseLabel: 'the original cost',
  },
];

/** Tax, tip, commission, discount or markup: the charge is the rate times the base. */
export function percentCharge(text: string): Model {
  const story = new Story(
    text
      .replace(/% off\b/g, '% discount')
      .replace(/\b(?:discounted|marked down|reduced)(?: by)? ([\d.]+%)/g, 'at a $1 discount')
      .replace(/\bmarked (?:(?:it|them|the \w+) )?up(?: by)? ([\d.]+%)/g, 'at a $1 markup'),
  );
  const {
    name,
    words,
    result,
    base: baseWords,
    baseLabel,
  } = only(CHARGES.filter((charge) => story.says(new RegExp(`\\b(?:${charge.words})\\b`))));
  need(!story.says(/\b(?:salary|coupon|shipping|keeps?|kept|over|above)\b/));
  const rates = story.take(({ unit }) => unit === '%');
  const rate = rates[0];
  need(rates.every((each) => rate?.value.equals(each.value)));

  const isCharge = new RegExp(
    `\\b(?:${words}) (?:(?:amount|paid|charged|on (?:the|this|his|her) [a-z]+) )?(?:of|is|was|came to|will be) $`,
  );
  const charge = atMostOne(
    story.take(
      ({ unit, before, after }) =>
        unit === '$' &&
        (isCharge.test(before) || new RegExp(`^ (?:in |as |of |for )?(?:an? )?(?:${words})\\b`).test(after)),
    ),
  );
  const isResult = new RegExp(
    `\\b(?:${result?.words})(?: (?:of|for) (?:an?|the|his|her) [a-z]+)?(?: (?:of|is|was))? $`,
  );
  const outcome =
    name === 'tip'
      ? undefined
      : atMostOne(story.take(({ unit, before }) => unit === '$' && result !== null && isResult.test(before)));
  const base = atMostOne(
    story.take(({ unit, before, after }) => unit === '$' && baseWords.test(`${before}$ ${after}`)),
  );
  // What was paid for a thing on sale is not its original price, unless the story says so.
  need(
    name !== 'discount' ||
      base === undefined ||
      !/\b(?:paid|pays|bought|now|sale)\b/.test(base.before) ||
      /\b(?:original|regular|list|normal|usual|from $|an? $)/.test(base.before),
  );
  need(name !== 'discount' || base === undefined || !/^ with\b/.test(base.after));
  need(name !== 'sales tax' || base === undefined || !/\btotal\b/.test(base.before));
  need(result?.join !== plus || !story.says(/\bwith (?:the )?(?:sales )?(?:tax|tip)\b(?! rate| of)/));

  const model = new Model('Percent problem');
  const baseTree = known(model, base, 'b', baseLabel, '$');
  const rateTree = known(model, rate, 'r', `the ${name} rate`, '%');
  const chargeTree = known(model, charge, name.replace('sales ', ''), `the ${name}`, '$');
  const question = story.question.replace(
    / (?:on|for|when|whose|that|with|if) [^.]*?(?=\.|$| and (?:what|the|find|how))/g,
    '',
  );
  const asksResult =
    result !== null &&
    new RegExp(`\\b(?:${result.words})\\b(?! of (?:the )?(?:${words}))(?! (?:${words}|sales))`).test(
      question,
    );
  if (result !== null && (asksResult || outcome !== undefined)) {
    const verb = result.join === plus ? 'plus' : 'minus';
    model.fact(
      known(model, outcome, 's', result.label, '$'),
      result.join(baseTree, chargeTree),
      `${result.label} is ${baseLabel} ${verb} the ${name}`,
    );
  }
  model.fact(chargeTree, times(rateTree, baseTree), `The ${name} is the rate times ${baseLabel}`);

  const asksRate = /\b(?:rate|percent|percentage)\b/.test(question);
  const asksCharge = new RegExp(
    `(?<!(?:rate|percent) of (?:the )?(?:sales )?|percent )\\b(?:${words})\\b(?! rate| percent)`,
  ).test(question);
  const asksBase =
    /\b(?:original|regular|purchase|wholesale) (?:price|cost)|\b(?:total|his|her) sales\b|\bthe bill\b/.test(
      question,
    ) ||
    (result === null && /\b(?:price|sell)\b/.test(question));
  const isAsked = ({ label, unit }: Quantity): boolean =>
    unit === '%'
      ? asksRate
      : label === baseLabel
        ? asksBase
        : label === result?.label
          ? asksResult
          : asksCharge;
  model.asked = model.quantities.filter(isAsked);
  need(model.asked.length === [asksRate, asksCharge, asksBase, asksResult].filter(Boolean).length);
  story.finish(
    `${result === null ? 'each every all gets ' : ''}commission tax tip discount discounted markup total percent percentage last reduced left`,
  );
  return model;
}

/** "18 of the 24 students passed. What percent passed?", and "75% of 24 students passed. How many passed?" */
export function shareOfWhole(text: string): Model {
  const story = new Story(text);
  story.take(({ value, unit, after }) => value.isOne() && unit === '' && /^ serving/.test(after));
  const [first = misread(), second = misread(), extra] = story.take();
  need(extra === undefined);
  const rate = [first, second].find(({ unit }) => unit === '%');
  const isPartFirst =
    first.clause === second.clause &&
    /^[a-z ]*\bof (?:the |his |her |their |its )?$/.test(first.after) &&
    first.after.split(' ').length <= 6;
  const isWholeFirst =
    /^ (?:[a-z]+ )?of (?:them|which|these|those|the|his|her|its)\b/.test(second.after) ||
    /\b(?:of (?:which|these|them|those),?) $/.test(second.before) ||
    /^(?:out )?of (?:the |his |her )?$/.test(first.before) ||
    /\btotal\b/.test(first.before + first.after);
  need(
    isPartFirst ||
      isWholeFirst ||
      (rate === undefined && /^ (?:[a-z]+ )?(?:from|are|were|is)\b/.test(second.after)),
  );
  const [part, whole] = isPartFirst ? [first, second] : [second, first];
  need(
    rate === undefined
      ? part.value.compare(whole.value) < 0 && (part.unit === whole.unit || part.unit === '')
      : rate === part,
  );

  // The question must be about the part that the story describes, and bring in nothing new such as the others.
  const { question } = story;
  need(rate === undefined ? /^what percent(?:age)?\b/.test(question) : /^how (?:many|much)\b/.test(question));
  const told = keysOf(
    story
      .statements()
      .map((clause) => clause.text)
      .join(' '),
  );
  const isAmong =
    (keys: readonly string[]) =>
    (key: string): boolean =>
      keys.some((other) => other.slice(0, 4) === key.slice(0, 4));
  const asked = keysOf(question).filter((key) => !/^(?:percent|percentage|total|get|come|money)$/.test(key));
  const described = keysOf(
    isPartFirst ? `${first.before} ${second.after}` : `${second.before} ${second.after}`,
  ).filter((key) => isPartFirst || !keysOf(first.after.split(/,| and /)[0] ?? '').includes(key));
  need(
    asked.every(isAmong(told)) &&
      isAmong(asked)(described[described.length - 1] ?? '') &&
      !/ and /.test(second.after),
  );

  const model = new Model('Percent problem');
  const unknown =
    rate === undefined
      ? model.quantity('p', 'the percent', '%', 'positive')
      : model.quantity('n', 'the amount', whole.unit, whole.unit === '' ? 'count' : 'positive');
  const sides =
    rate === undefined
      ? ([times(stated(whole), unknown.tree), stated(part)] as const)
      : ([unknown.tree, times(stated(rate), stated(whole))] as const);
  model.fact(...sides, 'The part is the percent times the whole');
  model.asked = [unknown];
  story.finish('percent percentage total one each');
  return model;
}

/** "She earns $3000 a month and pays $750 for rent. What percent of her pay goes to rent?" */
export function shareOfIncome(text: string): Model {
  const story = new Story(text);
  const [whole = misread(), part = misread(), extra] = story.take(({ unit }) => unit === '$');
  const [, purpose = misread()] =
    /^what percent(?:age)? of (?:his|her|their) (?:total |monthly |weekly )?(?:pay|income|salary|earnings|paycheck) (?:goes|went|is spent|does \w+ spend) (?:to|on|for|toward) ([a-z ]+)$/.exec(
      story.question,
    ) ?? [];
  const periods = new Set(story.text.match(/\b(?:week|month|year)(?=ly\b|\b)/g));
  need(extra === undefined && periods.size <= 1 && part.value.compare(whole.value) < 0);
  need(
    /\b(?:paid|earns|makes|income|salary)\b/.test(whole.before) &&
      keysOf(purpose).every((key) => keysOf(part.before + part.after).includes(key)),
  );
  const model = new Model('Percent problem');
  const rate = model.quantity('p', 'the percent', '%', 'positive');
  model.fact(times(stated(whole), rate.tree), stated(part), 'The whole times the percent is the part');
  model.asked = [rate];
  story.finish('percent percentage per each total monthly weekly gets spends spent');
  return model;
}
