import { listed } from '../engine';
import { Rational } from '@algebra-photo-solver/calculator';
import { amount, Model, plus, stated, times, type Quantity } from '../model';
import type { Nouns } from '../reading/phrases';
import { addFacts, readEquality, uninverted } from '../reading/statements';
import { misread, need, only, Story, valueOf, type Mention } from '../reading/story';
import { dollars } from '../sentence';
import { keysOf, relationWordsIn, stem, UNIT, unitAt, unitsAskedIn, wordsOf } from '../reading/vocabulary';

/** One of the things being counted or weighed, and what one of it is worth in dollars. */
interface Kind {
  readonly name: string;
  readonly keys: readonly string[];
  readonly price: Rational;
}

interface Counted extends Kind {
  readonly quantity: Quantity;
}

const COINS: Readonly<Record<string, number>> = {
  penny: 1,
  nickel: 5,
  dime: 10,
  quarter: 25,
  halfdollar: 50,
};
const CENT = Rational.of(1, 100);
const GOODS = 'tickets?|pass(?:es)?|stamps?|coins?|bills?|seats?|admissions?|postcards?|shares?|bonds?';
const UNDERSTOOD =
  'each per apiece total together altogether combined both all some first last one only spent share';

function dollarsOf({ value, unit }: Mention): Rational {
  return unit === 'cents' ? value.multiply(CENT) : value;
}

function isMoney({ unit }: Mention): boolean {
  return unit === '$' || unit === 'cents';
}

function kindsNamedIn(phrase: string, kinds: readonly Counted[]): Counted[] {
  const keys = keysOf(phrase);
  return kinds.filter((kind) => kind.keys.some((key) => keys.includes(key)));
}

/** The kind that a phrase is the number of. "The value of the dimes" is not one. */
function countedBy(phrase: string, kinds: readonly Counted[]): Counted | null {
  const named = kindsNamedIn(phrase, kinds);
  const isPlain =
    !/\d|\b(?:value|worth|cost|price|money|and)\b/i.test(phrase) &&
    relationWordsIn(phrase).every((word) => word === 'one');
  return isPlain && named.length === 1 ? only(named) : null;
}

function readCounts(
  story: Story,
  model: Model,
  kinds: readonly Counted[],
  reword: (text: string) => string,
): void {
  const unit = kinds[0]?.quantity.unit;
  const nouns: Nouns = {
    one: (phrase) => countedBy(phrase, kinds)?.quantity.tree ?? null,
    acceptsUnit: (each) => each === unit,
  };
  addFacts(
    story,
    model,
    (clause) => {
      const turned = uninverted(clause.text);
      if (turned === null) return readEquality(clause.text, nouns);
      // "His sister has 5 more dimes than nickels" tells of other coins.
      const owner = turned.lead.replace(/\b(?:found|counted|bought|sold|contains|holds|noticed)\b/, '');
      return relationWordsIn(owner).length === 0 &&
        (clause === story.clauses[0] || story.saysElsewhere(clause, owner.replace(/^the \w+/i, '')))
        ? readEquality(turned.text, nouns)
        : null;
    },
    reword,
  );

  story.takeHeadcount(kinds.length);
  for (const count of story.take((mention) => mention.unit === unit)) {
    const noun =
      count.after.split(/,| (?:and|for|in|at|to|with|worth|were|was|are|that|which|consisting|made)\b/)[0] ??
      '';
    const [kind, another] = kindsNamedIn(noun, kinds);
    const isList =
      kindsNamedIn(/^[a-z ,]*?(?= (?:for|worth|with|in)\b|$)/.exec(count.after)?.[0] ?? '', kinds).length ===
      kinds.length;
    if (kind !== undefined && another === undefined && !isList) {
      model.fact(kind.quantity.tree, stated(count), `${kind.quantity.label} is ${count.digits}`);
      continue;
    }
    const isOfAll =
      isList ||
      unit !== '' ||
      new RegExp(
        `\\b(?:${GOODS}|people|persons|items|passengers|visitors|customers|patrons|guests|friends)\\b`,
      ).test(noun);
    need(
      isOfAll ||
        (/\b(?:total|number of \w+|attendance)\b/.test(count.before) &&
          kindsNamedIn(count.before, kinds).length === 0),
    );
    model.fact(
      plus(...kinds.map((each) => each.quantity.tree)),
      stated(count),
      `There are ${count.digits} ${unit ? `${unit} ` : ''}in all`,
    );
  }
}

function askedKinds(story: Story, kinds: readonly Counted[]): Quantity[] {
  const { question } = story;
  const unit = kinds[0]?.quantity.unit;
  need(
    /^(?:how many|(?:find|determine|what (?:is|was)) (?:the number|how many))\b/.test(question) ||
      (unit !== '' && /^how much\b/.test(question)),
  );
  need(
    !/\b(?:total|altogether|together|combined|in all|money|cost|spend|worth|value)\b/.test(
      question.replace(/\b(?:to (?:make|get|obtain|produce)|so that).*/, ''),
    ),
  );
  need(unitsAskedIn(question).every((asked) => asked === unit));
  const named = kindsNamedIn(question, kinds);
  return (/\beach\b/.test(question) ? kinds : named).map((kind) => kind.quantity);
}

/** Number times value, summed over the kinds, is the total value. */
function valueModel(
  story: Story,
  topic: string,
  kinds: readonly Kind[],
  worth: Mention,
  reword = (text: string): string => text,
): Model {
  need(kinds.length >= 2 && kinds.length <= 4 && kinds.every((kind) => kind.keys.length > 0));
  const model = new Model(topic);
  const unit = unitAt(
    ` ${new RegExp(`(?:\\bper|\\ba|\\ban|/) ?(${UNIT})\\b`).exec(story.text.toLowerCase())?.[1]}`,
  ).unit;
  need(!/days|weeks|months|years|minutes/.test(unit));
  const counted = kinds.map((kind) => {
    const label = unit === '' ? `the number of ${kind.name}` : `the amount of ${kind.name}`;
    return {
      ...kind,
      quantity: model.quantity(kind.name.charAt(0), label, unit, unit === '' ? 'count' : 'positive'),
    };
  });
  // "$2 in dimes" is not the worth of all the kinds.
  const valued = kindsNamedIn(
    /^ (?:worth )?(?:in|of|on|for|from) [a-z ,'-]*/.exec(worth.after)?.[0] ?? '',
    counted,
  );
  const owners = kindsNamedIn(
    /(?:\S+ ){0,6}$/.exec(worth.before.split(/,| and (?=the)/).pop() ?? '')?.[0] ?? '',
    counted,
  );
  need([valued, isRate(worth) ? [] : owners].every(({ length }) => length === 0 || length === kinds.length));
  readCounts(story, model, counted, reword);
  const values = plus(...counted.map((kind) => times(amount(kind.price), kind.quantity.tree)));
  if (isRate(worth)) {
    const size =
      model.facts.find((fact) => fact.left.kind === 'sum')?.right ??
      plus(...counted.map((kind) => kind.quantity.tree));
    model.fact(
      values,
      times(amount(dollarsOf(worth)), size),
      'Amount times price gives what each part costs, and together they cost the same as the mixture',
    );
  } else {
    model.fact(
      values,
      amount(dollarsOf(worth)),
      `Multiply each number by the value of one: ${listed(counted.map(({ name, price }) => `${dollars(price)} for ${name}`))}. Together they are worth ${dollars(dollarsOf(worth))}`,
    );
  }
  model.asked = askedKinds(story, counted);
  story.finish(UNDERSTOOD);
  return model;
}

function isRate({ after }: Mention): boolean {
  return new RegExp(`^(?: (?:per|a|an) |/)(?:${UNIT})\\b`).test(after);
}

/** Coins, and stamps, bills or tickets that are named by their value: "41-cent stamps". */
export function namedValues(text: string): Model {
  const kinds = new Map<string, Kind>();
  // The number in such a name is no amount of anything, so the name is hidden behind a word while the story is read.
  const spelledOut = text.replace(
    new RegExp(`(\\$[\\d.]+ [a-z]+)( and (?:how many )?\\$[\\d.]+ [a-z]+ (${GOODS}))`),
    '$1 $3$2',
  );
  const hidden = spelledOut.replace(
    new RegExp(
      `(\\$[\\d.]+|\\d+ cents?)(?: ((?:(?!in |of |for |on |worth |and |per |each |an? )[a-z-]+ ){0,2}?(?:${GOODS}))\\b|(?=,? (?:and |or )?(?:\\$[\\d.]+|\\d+ cents?),? (?:and \\S+ (?:cents? )?)?(?:stock )?(${GOODS})\\b))`,
      'gi',
    ),
    (match, face: string, noun: string | undefined, laterNoun: string | undefined, at: number) => {
      if (
        noun === undefined &&
        /\b(?:has|have|had|paid|worth|of|is|was|spent|totaling) $/.test(spelledOut.slice(0, at)) &&
        match.includes('.')
      )
        return match;
      const price = face.startsWith('$') ? valueOf(face) : valueOf(face.replace(/\D/g, '')).multiply(CENT);
      const key =
        [...kinds].find(([, kind]) => kind.price.equals(price))?.[0] ?? `kind${'qwxz'.charAt(kinds.size)}`;
      const words = (noun ?? laterNoun ?? '').toLowerCase();
      const plural = `${stem(words)}s`.replace(/sss$/, 'sses');
      const name = /^(?!stock).* /.test(words) ? plural : `${face.replace(/ cents?/, '-cent')} ${plural}`;
      if (!kinds.has(key)) kinds.set(key, { name, keys: keysOf(`${key} ${words}`), price });
      return key;
    },
  );
  const named = [...kinds.values()];
  for (const [key, kind] of kinds) {
    const isOwn = (word: string): boolean =>
      named.every((other) => other === kind || !other.keys.includes(word));
    kinds.set(key, { ...kind, keys: kind.keys.filter(isOwn) });
  }
  for (const word of wordsOf(hidden)) {
    const cents = COINS[stem(word)];
    const name = stem(word) === 'penny' ? 'pennies' : `${stem(word).replace('half', 'half-')}s`;
    if (cents !== undefined)
      kinds.set(stem(word), { name, keys: [stem(word)], price: Rational.of(cents, 100) });
  }
  need(kinds.size >= 2 && !/\ban? (?:penny|nickel|dime|quarter)\b/i.test(text));
  const story = new Story(hidden);
  const worth = only(story.take(isMoney));
  need(!isRate(worth));
  const reword = (clause: string): string =>
    clause.replace(/\bkind[qwxz]\b/g, (key) => kinds.get(key)?.name ?? key);
  return valueModel(
    story,
    story.says(/\bkind[qwxz]\b/) ? 'Value problem' : 'Coin problem',
    [...kinds.values()],
    worth,
    reword,
  );
}

const PRICE_VERB =
  /\b(?:costs?|costing|sells?|sold|selling|priced|is|was|are|were|pays?|paid|worth|at|for)(?: (?:him|her|them|for|at|only))* $/;
const EACH = new RegExp(`^(?: each| apiece|(?: per| an?|/) ?(?:${UNIT}|ticket|person)\\b)?`);

/** What a price is the price of: "$12 for adults", or "adult tickets cost $12". */
function pricedThing(price: Mention): string {
  const [, following] =
    /^ (?:for|per) (?:each |an? |the |one )?([a-z' -]+?)(?=,| (?:and|or|while|but)\b|$)/.exec(
      price.after.replace(EACH, ''),
    ) ?? [];
  if (following !== undefined) return following;
  need(PRICE_VERB.test(price.before));
  const subject = price.before
    .replace(PRICE_VERB, '')
    .replace(/[ ,]*(?:(?:which|that) )?(?:(?:is|are|was|were|sells?|sold) )?$/, '')
    .replace(/ (?:which|that)$/, '');
  return (
    subject
      .split(
        /,|\b(?:and|while|but|with|mix|mixes|mixing|blend|blends|combine|combines|if|(?:cost|price) (?:of|for)|bought|sold|sells|uses?|using)\b/,
      )
      .pop() ?? ''
  )
    .replace(/^\s*(?:(?:each|an?|the|one|some|of) )*/, '')
    .trim();
}

/** Prices "for adults" are those of adult tickets. */
function pluralName(name: string, story: Story): string {
  if (story.says(/\btickets?\b/) && !new RegExp(`\\b(?:${GOODS})$`).test(name))
    return `${name.replace(/\S+$/, stem)} tickets`;
  return /(?:s|children|men)$/.test(name) ? name : `${name}s`.replace(/childs$/, 'children');
}

/** Tickets, or the parts of a blend, whose prices the story gives. */
export function pricedItems(text: string): Model {
  const story = new Story(text);
  const money = story.take(isMoney).sort((a, b) => dollarsOf(a).compare(dollarsOf(b)));
  need(money.length >= 3 && !story.says(/%/));
  const isBlend = money.every(isRate);
  // A blend's price lies between those of its parts, and a total is above every price.
  const worth = (isBlend ? money[1] : money[money.length - 1]) ?? misread();
  need(
    isBlend
      ? money.length === 3 && /\b(?:mix|mixture|blend|wants?|so that|budget)\b/.test(worth.clause.text)
      : !isRate(worth) && !/^ (?:each|per|apiece)\b/.test(worth.after),
  );
  need(
    isBlend ||
      /\b(?:total\w*|receipts|revenue|sales|collect\w*|t(?:ook|akes) in|br(?:ought|ings) in|paid|spent|made|raised|worth|earned|received|for)\b/.test(
        worth.clause.text.toLowerCase(),
      ),
  );
  const things = money
    .filter((price) => price !== worth)
    .map((price) => ({ name: pricedThing(price), price: dollarsOf(price) }));
  const kinds = things.map(({ name, price }) => {
    const elsewhere = things.filter((other) => other.name !== name).flatMap((other) => keysOf(other.name));
    const keys = keysOf(name).filter(
      (key) => !elsewhere.includes(key) && !new RegExp(`^(?:${GOODS}|one)$`).test(key),
    );
    need(wordsOf(name).length <= 4);
    // Two sorts of one thing are told apart by their prices, and can be asked for only together.
    if (things.every((other) => other.name === name))
      return { name: `${dollars(price)} ${name}`, keys: ['$'], price };
    return { name: isBlend ? name : pluralName(name, story), keys, price };
  });
  need(new Set(kinds.map((kind) => kind.name)).size === kinds.length);
  return valueModel(story, isBlend ? 'Mixture problem' : 'Value problem', kinds, worth);
}
