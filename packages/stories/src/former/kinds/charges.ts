import { minus, Model, plus, times, type Quantity } from '../model';
import { need, only, Story } from '../reading/story';
import { atMostOne, known } from './roles';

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
      .replace(
        /\b(?:marked down|reduced|discounted) from (\$[\d.]+) to\b/,
        'originally $1 and is on sale for',
      )
      .replace(/% off\b/g, '% discount')
      .replace(/\b(?:discounted|marked down|reduced)(?: by)? ([\d.]+%)/g, 'at a $1 discount')
      .replace(/\bmark(?:ed|s)? (?:(?:it|them|the \w+) )?up(?: by)? ([\d.]+%)/g, 'at a $1 markup')
      .replace(
        /\b([Tt]he (?:sales )?(?:tax|tip|commission)) on (an? \$[\d.]+ [a-z]+) (is|was)\b/,
        'On $2, $1 $3',
      )
      .replace(/(\bon sale for \$[\d.]+),? after (an? [\d.]+% discount)/, '$1 at $2'),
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
  need(name !== 'sales tax' || base === undefined || !/\btotal\b(?! cost of an? $)/.test(base.before));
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
