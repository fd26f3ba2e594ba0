import { piecesOf } from '../words/pieces';
import { ROUNDING } from './rounding';
import { NARROWS, SENTENCE_END } from './scene';

/** A formula, and what its scene says that it gives. */
interface Model {
  readonly name: string;
  readonly input: string;
  readonly formula: string;
  /** Such as t ≥ 0. */
  readonly limits: readonly string[];
  /** The first words of what it gives: "total cost". */
  readonly output: string;
  readonly scene: string;
}

const FORMULA = /^([A-Za-z])(?:\(([a-z])\))? ?= ?([^=]+)$/;
const GIVES =
  'gives|represents|models|describes|approximates|estimates|(?:can be|is) used to (?:model|find|estimate|calculate)';
const GIVEN = 'given|modell?ed|represented|described|approximated|estimated|calculated|found|determined';
const TIME = '(?:second|minute|hour|day|week|month|year)s?';
const AMOUNT = String.raw`[$£€₹]?(\d+(?:,\d{3})*(?:\.\d+)?)`;
const WHEN = String.raw`(?:when|at what time|how long(?: after [a-z ]+?)?|(?:after |in )?how many (${TIME})(?: after [a-z ]+?)?)`;
const WILL = '(?:does|will|did|is|would)(?: it take(?: for)?)?';

/** The numbers are then in other units than they seem. */
const SCALED = /\b(?:hundreds?|thousands?|millions?|billions?|dozens?)\b/i;
/** What is asked is then not the function's own output. */
const SHIFTS = /\b(?:change|average|difference|rate|per|increase|decrease|gained|lost|velocity|speed)\b/;
const SMALL_WORDS = /^(?:the|an?|of|in|its?|his|her|their|this|to|be|there)$/;

function outputIn(before: string, after: string, name: string): string | undefined {
  const quantity = String.raw`(?:[Tt]he|[Ii]ts|\w+['’]s) (?:\w+['’]s )?([a-z]+(?: of [a-z]+| [a-z]+)?)`;
  return (new RegExp(String.raw`\b${name}(?:\([a-z]\))? (?:is|represents) ${quantity}`).exec(
    before + after,
  ) ??
    new RegExp(`^,? (?:${GIVES}) ${quantity}`).exec(after) ??
    new RegExp(
      String.raw`(?:^|[.\n] ?|and )${quantity}[^.]* (?:is|be) (?:${GIVEN}) (?:by|using|with)(?: [a-z]+){0,3}:?\s$`,
    ).exec(before))?.[1];
}

function modelIn(scene: string): Model | null {
  const maths = piecesOf(scene).filter(({ kind }) => kind === 'maths');
  const [written, another] = maths.filter(({ text }) => text.includes('='));
  const [, name, parameter, formula = ''] = FORMULA.exec(written?.text ?? '') ?? [];
  const [input, second] = new Set(formula.replace(/sqrt|log|ln|pi|e(?=\^)/g, '').match(/[a-z]/gi));
  if (!written || another || !name || !input || second || (parameter ?? input) !== input) return null;
  const [before, after] = [scene.slice(0, written.start), scene.slice(written.end)];
  const output = outputIn(before, after, name);
  const limits = maths.map(({ text }) => text).filter((text) => /[<>≤≥]/.test(text));
  // A throw's speed and starting height are in its formula already. Any other number may not be.
  const isSpare = ({ text, start }: (typeof maths)[number]): boolean =>
    /\d/.test(text) && !/[=<>≤≥]/.test(text) && !(start < written.start && output?.startsWith('height'));
  return output && !maths.some(isSpare) && !NARROWS.test(scene)
    ? { name, input, formula, limits, output, scene }
    : null;
}

/** Every word was in the scene, so it brings in nothing new. */
function isFamiliar(words: string, { scene }: Model): boolean {
  const isKnown = (word: string): boolean =>
    SMALL_WORDS.test(word) || new RegExp(`\\b${word.replace(/s$/, '')}`, 'i').test(scene);
  return (words.replace(/['’]s/g, '').match(/[a-z]+/g) ?? []).every(isKnown) && !/\d/.test(words);
}

function isOutput(words: string, model: Model): boolean {
  const [head = ''] = /(?:number of )?[a-z]+/.exec(words.replace(/^\w+['’]s /, '')) ?? [];
  const isShifted = SHIFTS.test(words.replace(head, ''));
  return new RegExp(`^(?:total )?${head}\\b`).test(model.output) && isFamiliar(words, model) && !isShifted;
}

function countsIn(unit: string | undefined, { input, scene }: Model): boolean {
  const units = `${unit?.replace(/s\??$/, '') ?? ''}s?`;
  const glosses = [
    `${input},? (?:in )?${units}`,
    `${units},? ${input}`,
    `${input} (?:is|represents) (?:the )?(?:number of |(?:elapsed )?(?:time,? )?(?:measured )?\\(?in )${units}`,
  ];
  return unit === undefined || new RegExp(`\\b(?:${glosses.join('|')})\\b`).test(scene);
}

function definitionOf({ name, input, formula }: Model): string {
  return `${name}(${input}) = ${formula}`;
}

function valueAt(amount: string, model: Model): string | false {
  const place = amount.replace(/,/g, '');
  const isAllowed = model.limits.every((limit) => /^[a-z] ?[>≥] ?0$/.test(limit));
  return isAllowed && `${definitionOf(model)}. Find ${model.name}(${place})`;
}

/** Nothing that a scene counts or measures is negative. */
function limitsOf({ limits, input }: Model): string {
  return limits.join(', ') || `${input} > 0`;
}

type Asking = readonly [pattern: string, inMaths: (model: Model, ...found: string[]) => string | false];

const ASKINGS: readonly Asking[] = [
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
    'find the (?:initial|starting|original) (.+)',
    (model, words) => isOutput(words, model) && countsIn(TIME, model) && valueAt('0', model),
  ],
  [
    'find the (m..imum) (.+?)(?: reached(?: by .+)?| (?:it |the [a-z]+ )reaches)?',
    (model, which, words) =>
      isOutput(words, model) && `${definitionOf(model)}, ${limitsOf(model)}. Find the ${which}`,
  ],
  [
    `${WHEN} ${WILL} (.+?) reach (?:its|the|a) (m..imum) (.+)`,
    (model, unit, who, which, words) =>
      countsIn(unit ?? TIME, model) &&
      isFamiliar(who, model) &&
      isOutput(words, model) &&
      `${definitionOf(model)}, ${limitsOf(model)}. Find the x-coordinate of the ${which} point`,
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
    `${WHEN} ${WILL} the (.+?) (?:to )?(?:reach|be|equal) ${AMOUNT}((?: [a-z]+)?)`,
    (model, unit, words, amount, measure) =>
      countsIn(unit ?? TIME, model) &&
      isOutput(words + measure, model) &&
      `Solve ${model.formula} = ${amount.replace(/,/g, '')}, ${limitsOf(model)}`,
  ],
];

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
  const asking = (sentences.pop() ?? '')
    .toLowerCase()
    .replace(/^(?:according to|based on|using) (?:the|this) (?:model|function|equation), /, '')
    .replace(/^(?:what (?:is|was|will be)|calculate|determine|work out)/, 'find')
    .replace(/^how many ([a-z]+) (?:are|were|will) (?:there )?(?:be )?(?=after)/, 'find the number of $1 ')
    .replace(/ ?[.?]$/, '');
  const model = SCALED.test(sentences.join()) ? null : modelIn(sentences.join(' '));
  for (const [pattern, inMaths] of model ? ASKINGS : []) {
    const found = new RegExp(`^${pattern}$`).exec(asking);
    const question = model && found && inMaths(model, ...found.slice(1));
    if (question) return `${question} ${rounding.replace(/^,| of an? [a-z]+/g, '')}`;
  }
  return null;
}
