import { type InferenceSession, Tensor } from 'onnxruntime-web';
import vocabulary from '../model/vocabulary.json';
import { type Memory, stretchesOf } from './memory';
import { inputFor, likeliest, type Networks, valueOf, valuesOf } from './networks';
import type { View } from './picture';

export interface Guess {
  readonly markup: string;
  readonly chance: number;
}

/** What one look made of a picture, likeliest first. What the chances leave of 1 belongs to no guess. */
export type Transcript = readonly Guess[];

/** A token, its own chance, and the place of its ink in cells. One with no ink has no place. */
export interface Mark {
  readonly token: string;
  readonly chance: number;
  readonly x: number;
  readonly y: number;
  /** How sure the decoder is of that place, given the token. */
  readonly focus: number;
}

/** Its chance leaves out how its words and labels are spelled. */
export interface MarkedGuess {
  readonly marks: readonly Mark[];
  readonly chance: number;
}

/** A guess under way, with what the decoder needs to go on. */
interface Path extends MarkedGuess {
  readonly markup: string;
  readonly token: number;
  readonly step: number;
  readonly place: Tensor;
  readonly past: Tensor;
}

/** A point on the way to a finished guess. */
interface Junction {
  readonly at: Path;
  readonly end: MarkedGuess;
}

/** In pixels, as in training/scenes.py. */
export const CELL = 8;
const TOKENS = [...vocabulary.tokens];
const END = 0;
const [PLUS, DIVIDE] = [TOKENS.indexOf('+'), TOKENS.indexOf('÷')];
const DIVIDE_WEIGHT = 10;
/** These have no ink, so they leave the place where it was. */
const INKLESS = '↑↓↩“”» \n';
/** These are spread along a bar, a root sign or a problem's number, so a vague place for one is no sign of a slip. */
const SPREAD_OUT = '⟨‖⟩√∛№_文';
/** Within words and within a label, these are only other spellings of one another. */
const SPELLING = { words: /[a-z .,:;?!'"-]/i, label: /[^»∎]/ };
/** Here the next token is close by. Maths may go back to the start of a bar, and a block to that of a line. */
const AMONG_WORDS = /“[^”]+$/;
const MOST_TOKENS = 180;
const MOST_GUESSES = 8;
/** Two guesses have met again when they share this many tokens, the last within this many cells. */
const MEETING = { tokens: 3, cells: 0.5 };
const CLOSED = /[⟨√∛][^⟨√∛⟩]*⟩|[↑↓][^↑↓↩]*↩|“[^“”]*”|№[^№»]*»|[([{][^()[\]{}]*[)\]}]|\|[^|]*\|/g;
/** Another token is followed up when its chance is at least this share of the likeliest's. */
const WORTH_FOLLOWING = 0.04;
/** A guess that falls below this is noise, and not worth finishing. */
const HOPELESS = 1e-3;
/** A turning that is less likely than this could neither be accepted nor stand in another's way. */
const WORTH_RETURNING = 0.008;

function start(decoder: InferenceSession): Path {
  const history = decoder.inputMetadata.find(({ name }) => name === 'past');
  // Its one axis with no fixed size is that of the steps so far.
  const shape = history?.isTensor ? history.shape.map((size) => (typeof size === 'number' ? size : 0)) : [];
  const [place, past] = [new Tensor(new Float32Array(2), [1, 1, 2]), new Tensor(new Float32Array(), shape)];
  return { markup: '', marks: [], chance: 1, token: END, step: 0, place, past };
}

function hasEnded({ token, step }: Path): boolean {
  return token === END && step > 0;
}

/** Blur joins the dots of ÷ to its bar, and every look then errs alike. So a hint of ÷ counts heavily against +. */
function waryOfBlur(chances: Float32Array): Float32Array {
  const doubt = DIVIDE_WEIGHT * (chances[DIVIDE] ?? 0);
  return chances.map((chance, token) =>
    token === PLUS && doubt > 0 ? chance ** 2 / (chance + doubt) : chance,
  );
}

/** The next tokens that would differ only in spelling. Beside a digit, even a full stop is more than that. */
function spellingAfter(markup: string): RegExp | null {
  if (/№[^»]{0,8}$/.test(markup)) return SPELLING.label;
  return /“([^”]*[^”\d])?$/.test(markup) ? SPELLING.words : null;
}

/** Gives the likeliest spelling the chance of them all, so that no guess is spent on another. */
function pooled(chances: Float32Array, spelling: RegExp | null): Float32Array {
  if (!spelling) return chances;
  const alike = chances.map((chance, token) => (spelling.test(TOKENS[token] ?? '') ? chance : 0));
  const rest = chances.map((chance, token) => chance - (alike[token] ?? 0));
  rest[likeliest(alike)] = alike.reduce((sum, chance) => sum + chance);
  return rest;
}

/** The ways to go on by one token, each found from the place of the one before. The likeliest comes first. */
async function onward(decoder: InferenceSession, memory: Memory, path: Path): Promise<Path[]> {
  const outputs = await decoder.run({
    ...memory,
    token: new Tensor(Int32Array.of(path.token), [1, 1]),
    step: new Tensor(Float32Array.of(path.step), [1, 1]),
    place: path.place,
    past: path.past,
  });
  const pointed = outputs.pointed as Tensor;
  const [x = NaN, y = NaN] = valuesOf(outputs, 'pointed');
  const [own, spelling] = [waryOfBlur(valuesOf(outputs, 'chances')), spellingAfter(path.markup)];
  const chances = pooled(own, spelling);
  const least = WORTH_FOLLOWING * (chances[likeliest(chances)] ?? 0);
  return [...chances.entries()]
    .filter(([, chance]) => chance >= least)
    .sort(([, a], [, b]) => b - a)
    .map(([token, chance]) => {
      const written = token === END ? '' : (TOKENS[token] ?? '');
      const hasInk = !INKLESS.includes(written);
      const focus =
        SPREAD_OUT.includes(written) || spelling?.test(written)
          ? 1
          : valueOf(outputs, 'focus') / Math.max(0.5, chance);
      const mark = {
        token: written,
        chance: own[token] ?? 0,
        x: hasInk ? x : NaN,
        y: hasInk ? y : NaN,
        focus,
      };
      return {
        markup: path.markup + written,
        marks: token === END ? path.marks : [...path.marks, mark],
        chance: path.chance * chance,
        token,
        step: path.step + 1,
        place: hasInk ? pointed : path.place,
        past: outputs.history as Tensor,
      };
    });
}

/** The brackets, bars and quotes that are still open. */
function unclosed(markup: string): string {
  const signs = markup.replace(/[^⟨√∛‖⟩↑↓↩“”№»()[\]{}|]/g, '');
  const rest = signs.replace(CLOSED, '');
  return rest === signs ? rest : unclosed(rest);
}

/** Where a path has come back to the way of a finished guess, it ends as that did, and need not be decoded again. */
function rejoined(path: Path, junctions: readonly Junction[]): MarkedGuess | null {
  const [last, tail] = [path.marks.at(-1), path.markup.slice(-MEETING.tokens)];
  const met = junctions.find(({ at }) => {
    const other = at.marks.at(-1);
    const isThere = last && other && Math.hypot(last.x - other.x, last.y - other.y) < MEETING.cells;
    return isThere && at.markup.endsWith(tail) && unclosed(at.markup) === unclosed(path.markup);
  });
  if (!met) return null;
  const marks = [...path.marks, ...met.end.marks.slice(met.at.marks.length)];
  return { marks, chance: (path.chance * met.end.chance) / met.at.chance };
}

/**
 * Writes down what a view says, then goes back to the likeliest turnings that it passed.
 * Unless it is known, the recogniser of print says whether the writing is by hand.
 */
export async function transcribe(
  networks: Networks,
  view: View,
  isByHand?: boolean,
): Promise<{ guesses: MarkedGuess[]; isHandwritten: boolean }> {
  const { encoder, decoder } = isByHand ? networks.hand : networks.print;
  const { handwritten, ...memory } = await encoder.run(inputFor(view));
  if (isByHand === undefined && Number(handwritten?.data[0]) > 0) return transcribe(networks, view, true);
  const stretchAt = stretchesOf(memory, view.width / CELL);
  const turnings = [start(decoder)];
  const junctions: Junction[] = [];
  const follow = async (path: Path | undefined): Promise<MarkedGuess | null> => {
    if (!path || path.step > MOST_TOKENS || path.chance < HOPELESS) return null;
    const known = hasEnded(path) ? path : rejoined(path, junctions);
    if (known) return known;
    const seen = AMONG_WORDS.test(path.markup) ? stretchAt(Number(path.place.data[0])) : memory;
    const [next, ...others] = await onward(decoder, seen, path);
    turnings.push(...others);
    const end = await follow(next);
    if (end) junctions.push({ at: path, end });
    return end;
  };

  const guesses: MarkedGuess[] = [];
  while (guesses.length < MOST_GUESSES) {
    const turning = turnings.sort((a, b) => a.chance - b.chance).pop();
    const end = turning && turning.chance >= WORTH_RETURNING ? await follow(turning) : null;
    if (!end) break;
    guesses.push({ marks: end.marks, chance: Math.min(end.chance, ...end.marks.map(({ focus }) => focus)) });
  }
  return {
    guesses: guesses.sort((a, b) => b.chance - a.chance),
    isHandwritten: isByHand ?? false,
  };
}
