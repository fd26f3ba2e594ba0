import { countsIn, isFamiliar, isOutput, type Model, modelIn, rivalsIn, TIME } from './model';
import { ROUNDING } from './rounding';
import { SCALED, SENTENCE_END } from './scene';

const AMOUNT = String.raw`[$£€₹]?(\d+(?:,\d{3})*(?:\.\d+)?)`;
const WHEN = String.raw`(?:when|at what time|how long(?: after [a-z ]+?)?|(?:after |in )?how many (${TIME})(?: after [a-z ]+?)?)`;
const WILL = '(?:does|will|did|is|would)(?: it take(?: for)?)?';
const STARTED = 'put|placed|poured|bought|purchased|dropped|thrown|launched|kicked|opened';
const WAY = '(?:growth|decay|increase|decrease|depreciation|appreciation)';

const PERIODS: Readonly<Record<string, string>> = {
  annual: 'year',
  yearly: 'year',
  monthly: 'month',
  weekly: 'week',
  daily: 'day',
  hourly: 'hour',
};
const PERIOD = Object.keys(PERIODS).join('|');
/** A unit of time, a shorter one, and how many of those it holds. */
const PARTS = [
  ['decade', 'year', 10],
  ['year', 'month', 12],
  ['year', 'week', 52],
  ['year', 'day', 365],
  ['week', 'day', 7],
  ['day', 'hour', 24],
  ['hour', 'minute', 60],
  ['minute', 'second', 60],
] as const;

function definitionOf({ name, input, formula }: Model): string {
  return `${name}(${input}) = ${formula}`;
}

function isUnlimited({ limits }: Model): boolean {
  return limits.every((limit) => /^[a-z] ?[>≥] ?0$/.test(limit));
}

function isWave({ formula }: Model): boolean {
  return /sin|cos/.test(formula);
}

/** A request that needs no limit on the input. A wave in time is in radians. */
function asking(request: string, model: Model): string | false {
  return isUnlimited(model) && `${definitionOf(model)}. ${request}${isWave(model) ? ' in radians' : ''}`;
}

function valueAt(amount: string, model: Model): string | false {
  // Without π, a wave's angle may as well be in degrees.
  const isClear = !isWave(model) || /π|pi/.test(model.formula);
  return isClear && asking(`Find ${model.name}(${amount.replace(/,/g, '')})`, model);
}

/** Nothing that a scene counts or measures is negative. */
function limitsOf({ limits, input }: Model): string {
  return limits.join(', ') || `${input} > 0`;
}

function placeOf(extreme: string, model: Model): string {
  return `${definitionOf(model)}, ${limitsOf(model)}. Find the x-coordinate of the ${extreme} point`;
}

/** The same growth by another period: "after m months", or "the monthly rate" with the time still in years. */
function inOtherPeriod(model: Model, words: string): string | false {
  const letters = [...new Set(words.replace(/['’]s/g, '').match(/\b[b-z]\b/g))];
  const [change, another] = letters.flatMap((input) =>
    PARTS.flatMap(([long, short, count]) => {
      const isBetween = (from: string, to: string): boolean =>
        countsIn(from, model) && countsIn(to, { input, scene: words });
      if (isBetween(long, short)) return { input, time: `(${input}/${count})` };
      return isBetween(short, long) ? { input, time: `(${count}${input})` } : [];
    }),
  );
  const rest = words.replace(
    new RegExp(
      String.raw`\b(?:${PERIOD}|${WAY}|rate|approximate(?:ly)?|equivalent|same|after|where|is|represents|time|number|terms|with|[b-z]${change ? `|${TIME}` : ''})\b`,
      'g',
    ),
    '',
  );
  if (another || !isFamiliar(rest, model) || !(change || new RegExp(PERIOD).test(words))) return false;
  const { input, time } = change ?? { input: model.input, time: model.input };
  const formula = model.formula.replace(new RegExp(`(?<![a-z])${model.input}(?![a-z])`, 'g'), time);
  return `${definitionOf({ ...model, input, formula })}. Which function is approximately equivalent?`;
}

type Asking = readonly [pattern: string, inMaths: (model: Model, ...found: string[]) => string | false];

/** These do not depend on the unit of the output. */
const OF_THE_INPUT: readonly Asking[] = [
  [
    `find the (?:(${PERIOD}) )?(?:percent(?:age)? (?:rate )?(?:of )?${WAY}|(?:percent )?(?:rate of ${WAY}|${WAY} rate)|percent rate of change|(interest rate))(?: (?:of|in|for|on) (.+?))?(?: (?:per|each) (${TIME}))?`,
    (model, period, interest, words = '', unit) =>
      countsIn(PERIODS[period], model) &&
      countsIn(unit, model) &&
      isFamiliar(words, model) &&
      // Interest that is compounded in between has two rates.
      (!interest || model.formula.endsWith(`^${model.input}`)) &&
      asking('Find the percent rate of change', model),
  ],
  [
    `find the period(?:,? in (${TIME}),?)?(?: of (.+))?`,
    (model, unit, words = '') =>
      countsIn(unit, model) &&
      isFamiliar(words.replace(/function|model|graph/, ''), model) &&
      asking('Find the period', model),
  ],
  [
    `${WHEN} ${WILL} (.+?) reach (?:its|the|a) (m..imum) (.+)`,
    (model, unit, who, which, words) =>
      countsIn(unit ?? TIME, model) &&
      isFamiliar(who, model) &&
      isOutput(words, model) &&
      placeOf(which, model),
  ],
  [
    'which (?:function|equation|expression|model)(?: best| approximately| (?:can|could) be used to)* (?:model|represent|approximate|give|show)s? (.+)',
    inOtherPeriod,
  ],
  [
    '(in terms of .+?),? (?:is|can be) (?:given|modell?ed|represented|approximated) by(?: the (?:function|equation))?',
    inOtherPeriod,
  ],
];

const OF_THE_OUTPUT: readonly Asking[] = [
  [
    String.raw`find the (.+?),? (?:when|with|at|after|for|if) ([a-z]) ?= ?${AMOUNT}(?: ([a-z]+))?`,
    (model, words, letter, amount, unit) =>
      isOutput(words, model) && letter === model.input && countsIn(unit, model) && valueAt(amount, model),
  ],
  [
    `find the (.+?),? (?:after|at|for|of(?: [a-z]+ing)?) ${AMOUNT} ([a-z]+)`,
    (model, words, amount, unit) => isOutput(words, model) && countsIn(unit, model) && valueAt(amount, model),
  ],
  [
    `find the (.+?),? ${AMOUNT} (${TIME}) after ((?:it|the [a-z]+) (?:is|was) (?:${STARTED}))`,
    (model, words, amount, unit, start) =>
      isOutput(words, model) &&
      countsIn(unit, model) &&
      isFamiliar(start.replace(/\b(?:is|was)\b/, ''), model) &&
      valueAt(amount, model),
  ],
  [
    String.raw`find the (.+?),? in (?:the year )?(\d{4})`,
    (model, words, year) =>
      isOutput(words, model) &&
      model.firstYear !== null &&
      Number(year) >= model.firstYear &&
      countsIn('year', model) &&
      valueAt(String(Number(year) - model.firstYear), model),
  ],
  [
    `how many ([a-z]+)(?: of ([a-z ]+?))? (?:will )?(?:remain|(?:are|be) left) after ${AMOUNT} (${TIME})`,
    (model, measure, words = '', amount, unit) =>
      /^(?:mass|amount|number)/.test(model.output) &&
      new RegExp(`(?:in|number of) ${measure}`).test(model.scene) &&
      !/decayed|lost|used|removed/.test(model.scene) &&
      isFamiliar(words, model) &&
      countsIn(unit, model) &&
      valueAt(amount, model),
  ],
  [
    'find the (?:initial|starting|original) (.+)',
    (model, words) => isOutput(words, model) && countsIn(TIME, model) && valueAt('0', model),
  ],
  [
    `find the (.+?) (?:when|from which) (it|the [a-z]+) (?:was|is) (?:first )?((?:${STARTED}).*)`,
    (model, words, who, start) =>
      isOutput(words, model) &&
      isFamiliar(`${who} ${start}`, model) &&
      countsIn(TIME, model) &&
      model.firstYear === null &&
      new Set(model.scene.match(new RegExp(`\\b(?:${STARTED}|removed|taken)\\b`, 'g'))).size === 1 &&
      valueAt('0', model),
  ],
  [
    `find the average rate of change(?: (?:of|in) th(?:e|is) ([^,]+?))?(?:, in ([a-z ]+) per (${TIME}),)? (?:from|between) (?:[a-z] ?= ?)?${AMOUNT}(?: (${TIME}))? (?:to|and) (?:[a-z] ?= ?)?${AMOUNT}(?: (${TIME}))?`,
    (model, words, measure = '', per, from, fromUnit, to, toUnit) =>
      (!words || words === 'function' || isOutput(words, model)) &&
      isFamiliar(measure, model) &&
      [per, fromUnit, toUnit].every((unit) => countsIn(unit, model)) &&
      model.firstYear === null &&
      asking(`Find the average rate of change on [${from}, ${to}]`, model),
  ],
  [
    'find the (m..imum) (.+?)(?: reached(?: by .+)?| (?:it |the [a-z]+ )reaches)?',
    (model, which, words) =>
      isOutput(words, model) &&
      (isWave(model)
        ? asking(`Find the ${which}`, model)
        : `${definitionOf(model)}, ${limitsOf(model)}. Find the ${which}`),
  ],
  [
    'how many ([a-z]+) (?:must|should) (?:be [a-z]+|(?:it|they|the [a-z]+) (?:sell|make|produce)) (?:in order )?to (m..im)i[sz]e (?:the |its |their )?(.+)',
    (model, unit, which, words) =>
      countsIn(unit, model) && isOutput(words, model) && placeOf(`${which}um`, model),
  ],
  [
    `${WHEN} ${WILL} (.+?) (?:hit|reach|strike|land on|return to) the ground`,
    (model, unit, who) =>
      countsIn(unit ?? TIME, model) &&
      isFamiliar(who, model) &&
      isOutput('height', model) &&
      !/above (?!(?:the )?ground)/.test(model.scene) &&
      `Solve ${model.formula} = 0, ${limitsOf({ ...model, limits: [] })}`,
  ],
  [
    `${WHEN} ${WILL} the (.+?) (?:to )?(?:reach|be|equal|(?:grow|rise|fall|drop) to) ${AMOUNT}((?: [a-z]+){0,2})`,
    (model, unit, words, amount, measure) =>
      countsIn(unit ?? TIME, model) &&
      isOutput(words + measure, model) &&
      !isWave(model) &&
      `Solve ${model.formula} = ${amount.replace(/,/g, '')}, ${limitsOf(model)}`,
  ],
];

/** Everyday ways to ask for a quantity, with its name put in. */
const PLAINER: readonly (readonly [RegExp, string])[] = [
  [/ ?[.?]$/, ''],
  [/^(?:according to|based on|using) (?:the|this) (?:model|function|equation), /, ''],
  [/^(?:approximately|about) (?=how)|(?<=the )(?:approximate|predicted|expected|estimated) /, ''],
  [/^what will (the .+) be (?=after|in \d)/, 'find $1 '],
  [/^(?:what (?:is|was|will be)|calculate|determine|work out)/, 'find'],
  [/^find its /, 'find the '],
  [
    /^how many ([a-z]+) (?:are|were|will) (?:there )?(?:be )?(?:present )?(?=after|in \d)/,
    'find the number of $1 ',
  ],
  [
    /^by what percent (?:does|did|is) (.+) (increas|decreas)(?:e|ing)(?= each| per)/,
    'find the percent $2e of $1',
  ],
  [/^how much (?:is|was|will) (.+?)(?: be)? worth/, 'find the value of $1'],
  [/^how high (?:is|was|will) (.+?)(?: be)?(?= after| at| \d)/, 'find the height of $1'],
  [/the ([a-z]+) (?:to )?(?:cool|warm|heat)(?: down| up)? to/, 'the temperature of the $1 reach'],
  [
    /^how (?:long|many ([a-z]+)) does it take (?:for )?(?:the [a-z ]+ )?to (?:complete|make) one (?:full |complete )?(?:revolution|cycle|rotation)$/,
    'find the period in $1',
  ],
  [/(?<=period) in $/, ''],
  [/the ([a-z]+) (?:to )?be worth/, 'the value of the $1 be'],
  [/ ?°f\b/, ' degrees fahrenheit'],
  [/ ?°c\b/, ' degrees celsius'],
];

const WHEN_EQUAL = new RegExp(
  `^(?:approximately )?(?:${WHEN}|what is (?:the best approximation of )?the time(?:, [a-z],)? (?:at which|when))(?: will| do| are)? (?:the (?:two )?|both )([a-z]+) (?:are |be )?(?:the same|equal)\\?$`,
);

/** "Two populations are modelled by … When are the populations the same?" */
function whenEqual(scene: string, asking: string, rounding: string): string | null {
  const [, unit, things] = WHEN_EQUAL.exec(asking) ?? [];
  const rivals = things && scene.includes(things.replace(/s$/, '')) ? rivalsIn(scene) : null;
  if (!rivals || !countsIn(unit, { input: rivals.input, scene })) return null;
  return `Solve ${rivals.formulas.join(' = ')}, ${rivals.input} > 0 ${rounding.replace(/^,| of an? [a-z]+/g, '') || 'approximately'}`;
}

const TO_ROUND = new RegExp(String.raw`,? ?\b(?=round|to the|correct|give)${ROUNDING},?(?:\.$)?`, 'i');

/**
 * "h(t) = … gives the height of a ball after t seconds. When does it hit the ground?" as its maths alone. Null
 * unless the formula is said to give the very quantity that is asked about, in the units that are used.
 */
export function withoutModelScene(written: string): string | null {
  const stem = written.replace(/^[^\d=]*\bfunctions?\b[^\d=]*\.\n(?=.*\. [A-Z])/, '');
  const [rounding = ''] = TO_ROUND.exec(stem) ?? [];
  const sentences = stem
    .replace(TO_ROUND, ' ')
    .replace(/(?<=[.?]) +([a-z])(?=[a-z]+ [^.]*\?\s*$)/, (_, first: string) => ` ${first.toUpperCase()}`)
    .trim()
    .split(SENTENCE_END);
  const last = (sentences.pop() ?? '').toLowerCase();
  const model = modelIn(sentences.join(' '));
  if (!model) return whenEqual(sentences.join(' '), last, rounding);
  const [toWhole = '', unit] =
    new RegExp(`^to the nearest (${TIME}), (?=when|how long|(?:after )?how many ${TIME})`).exec(last) ?? [];
  const request = PLAINER.reduce(
    (text, [words, plain]) => text.replace(words, plain),
    last.slice(toWhole.length),
  );
  const askings = SCALED.test(model.scene) ? OF_THE_INPUT : [...OF_THE_INPUT, ...OF_THE_OUTPUT];
  const manner = toWhole
    ? 'to the nearest integer'
    : rounding.replace(/^,| of an? [a-z]+/g, '') || (/approx|about/.test(last) ? 'approximately' : '');
  for (const [pattern, inMaths] of countsIn(unit, model) ? askings : []) {
    const found = new RegExp(`^${pattern}$`).exec(request);
    const question = found && inMaths(model, ...found.slice(1));
    if (question) return `${question} ${manner}`;
  }
  return null;
}
