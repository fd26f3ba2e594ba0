import type { Token } from './tokens';

/** What the letters of a text stand for. Each that is left out is settled from the text itself. */
export interface LetterOptions {
  /** Whether `i` is the imaginary unit. It is, unless the text solves for it, indexes with it or has it in a formula. */
  readonly imaginary?: boolean;
  /** `false` makes `e` an ordinary letter. */
  readonly euler?: boolean;
  /** All the letters that name functions. */
  readonly functions?: readonly string[];
}

export type Letters = Required<LetterOptions>;

/** One character for each token, so that a pattern can describe a run of them: 0 is any number, and # any name. */
function outlineOf(tokens: readonly Token[]): string {
  return tokens
    .map(({ type, text }) => {
      if (type === 'number' || type === 'vulgar' || type === 'recurring') return '0';
      if (type === 'symbol' && text.length > 1) return '&';
      return type === 'letter' || type === 'symbol' ? text : '#';
    })
    .join('');
}

const INVERSE = String.raw`\^(?:-0|\(-0\))`;
const DEFINED = /(?:^|[;,&])([A-Za-z])\((?!\1)[A-Za-zα-ω](?:,[A-Za-z])*\)=/g;
const APPLIED = new RegExp(
  String.raw`f(?=\()|[gh](?=\((?:-?[0A-Za-zα-ω]\)|[fgh]\())|[fgh](?=${INVERSE}\()`,
  'g',
);
const COMBINED = /\([fgh](?:[-+×÷/∘o]?[fgh])+\)(?=\()|\([A-Za-z](?:∘[A-Za-z])+\)/g;

/** P is a function where P(x) = … defines it; f, g and h also where they are applied and never stand as plain letters. */
export function functionsAmong(tokens: readonly Token[]): string[] {
  const mayName = ({ type, text }: Token, at: number): boolean =>
    text === '∘' || (type === 'letter' && ('fgh'.includes(text) || tokens[at + 1]?.text === '('));
  if (!tokens.some(mayName)) return [];
  const outline = outlineOf(tokens);
  const defined = [...outline.matchAll(DEFINED)].map(([, name = '']) => name);
  const combined = (outline.match(COMBINED) ?? []).filter((names) => /[∘f]/.test(names));
  const rest = outline.replace(COMBINED, '#');
  const applied = [...(rest.match(APPLIED) ?? []), ...(combined.join('').match(/[A-Za-np-z]/g) ?? [])].filter(
    (name) => !new RegExp(String.raw`${name}(?!\(|${INVERSE}\()`).test(rest),
  );
  return [...new Set([...defined, ...applied])].sort();
}

function isImaginaryIn(tokens: readonly Token[], functions: readonly string[]): boolean {
  if (!tokens.some(({ text }) => text === 'i')) return true;
  const outline = outlineOf(tokens);
  if (/_\(?i|i_|(?:^|[;,&])i=/.test(outline)) return false;
  const others = (outline.match(/[A-Za-hj-zα-ω]/g) ?? []).filter((letter) => !functions.includes(letter));
  // With i as its only letter, 2i + 3 = 7 is solved for it.
  if (others.length === 0) return !/[<≤>≥]/.test(outline) && !/^[^=]*i[^=]*=[^=]*$|^[-+0]*=.*i/.test(outline);
  return others.every((letter) => 'abwxyz'.includes(letter));
}

export function lettersOf(tokens: readonly Token[], options: LetterOptions): Letters {
  const functions = options.functions ?? functionsAmong(tokens);
  return {
    functions,
    imaginary: options.imaginary ?? isImaginaryIn(tokens, functions),
    euler: options.euler ?? true,
  };
}
