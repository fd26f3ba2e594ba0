import { piecesOf } from '../words/pieces';
import { NARROWS, outputIn } from './scene';

/** A formula, and what its scene says that it gives. */
export interface Model {
  readonly name: string;
  readonly input: string;
  readonly formula: string;
  /** Such as t ≥ 0. */
  readonly limits: readonly string[];
  /** The first words of what it gives: "total cost". */
  readonly output: string;
  /** The 2010 of "t years since 2010". */
  readonly firstYear: number | null;
  readonly scene: string;
}

export const TIME = '(?:second|minute|hour|day|week|month|year|decade)s?';

const FORMULA = /^([A-Za-z])(?:\(([a-z])\))? ?= ?([^=]+)$/;
const SINCE = /\byears (?:since|after) (?:the year )?([12]\d{3})\b/;
/** What is asked is then not the function's own output. */
const SHIFTS = /\b(?:change|average|difference|rate|per|increase|decrease|gained|lost|velocity|speed)\b/;
const SMALL_WORDS = /^(?:the|an?|of|in|its?|his|her|their|this|to|be|there)$/;

function numbersIn(text: string): number[] {
  return (text.replace(/,/g, '').match(/[\d.]+/g) ?? []).map(Number);
}

function lettersIn(formula: string): string[] {
  return [...new Set(formula.replace(/sqrt|log|ln|sin|cos|pi|e(?=\^)/g, '').match(/[a-z]/gi))];
}

/** Two formulas in one input that are brought in together, and so measure alike. */
export function rivalsIn(scene: string): { formulas: string[]; input: string } | null {
  const maths = piecesOf(scene).filter(
    ({ kind, text }) => kind === 'maths' && /[\d=]/.test(text) && !/^[a-z] ?> ?0$/.test(text),
  );
  const formulas = maths.flatMap(({ text }) => FORMULA.exec(text)?.[3] ?? []);
  const [input, second] = lettersIn(formulas.join());
  const areTogether =
    maths.length === 2 && formulas.length === 2 && scene.slice(maths[0]?.end, maths[1]?.start) === ' and ';
  return areTogether && input && !second && !NARROWS.test(scene) ? { formulas, input } : null;
}

export function modelIn(scene: string): Model | null {
  const maths = piecesOf(scene).filter(({ kind }) => kind === 'maths');
  const [written, another] = maths.filter(({ text }) => text.includes('='));
  const [, name, parameter, formula = ''] = FORMULA.exec(written?.text ?? '') ?? [];
  const [input, second] = lettersIn(formula);
  if (!written || another || !name || !input || second || (parameter ?? input) !== input) return null;
  const output = outputIn(scene.slice(0, written.start), scene.slice(written.end), name);
  const limits = maths.map(({ text }) => text).filter((text) => /[<>≤≥]/.test(text));
  const year = SINCE.exec(scene)?.[1];
  // A throw's speed and an account's deposit, told before the formula, are in it. Any other number may not be.
  const isGrowth = new RegExp(String.raw`\^\(?[-\d.]*${input}`).test(formula);
  const isBuiltIn = (amount: string): boolean =>
    output?.startsWith('height') === true ||
    (isGrowth &&
      (amount.endsWith('%') || numbersIn(amount).every((size) => numbersIn(formula).includes(size))));
  const isSpare = ({ text, start }: (typeof maths)[number]): boolean =>
    /\d/.test(text) && !/[=<>≤≥]/.test(text) && text !== year && !(start < written.start && isBuiltIn(text));
  return output && !maths.some(isSpare) && !NARROWS.test(scene.replace(/half-life|how (?:much|many)/g, ''))
    ? { name, input, formula, limits, output, firstYear: year ? Number(year) : null, scene }
    : null;
}

/** Every word was in the scene, so it brings in nothing new. */
export function isFamiliar(words: string, { scene }: Model): boolean {
  const isKnown = (word: string): boolean =>
    SMALL_WORDS.test(word) || new RegExp(`\\b${word.replace(/s$/, '')}`, 'i').test(scene);
  return (words.replace(/['’]s/g, '').match(/[a-z]+/g) ?? []).every(isKnown) && !/\d/.test(words);
}

export function isOutput(words: string, model: Model): boolean {
  const [head = ''] = /(?:number of )?[a-z]+/.exec(words.replace(/^\w+['’]s /, '')) ?? [];
  const isShifted = SHIFTS.test(words.replace(head, ''));
  return new RegExp(`^(?:total )?${head}\\b`).test(model.output) && isFamiliar(words, model) && !isShifted;
}

/** Whether the scene says that the input counts this unit. True where none is named. */
export function countsIn(
  unit: string | undefined,
  { input, scene }: Pick<Model, 'input' | 'scene'>,
): boolean {
  const units = `${unit?.replace(/s\??$/, '') ?? ''}s?`;
  const glosses = [
    `${input},? (?:in )?${units}`,
    `${units},? ${input}`,
    `${input} (?:is|represents) (?:the )?(?:number of |(?:elapsed )?(?:time,? )?(?:measured )?\\(?in )${units}`,
  ];
  return unit === undefined || new RegExp(`\\b(?:${glosses.join('|')})\\b`).test(scene);
}
