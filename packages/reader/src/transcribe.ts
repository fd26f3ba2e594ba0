import { type InferenceSession, Tensor } from 'onnxruntime-web';
import vocabulary from '../model/vocabulary.json';
import { inputFor, likeliest, type Networks, valueOf, valuesOf } from './networks';
import type { View } from './picture';

export interface Guess {
  readonly markup: string;
  readonly chance: number;
}

/** What one look made of a picture, likeliest first. What the chances leave of 1 belongs to no guess. */
export type Transcript = readonly Guess[];

/** A guess under way, with what the decoder needs to go on. */
interface Path extends Guess {
  readonly token: number;
  readonly step: number;
  readonly place: Tensor;
  readonly past: Tensor;
  /** The least sure that the decoder has been of where a token is. */
  readonly focus: number;
}

const TOKENS = [...vocabulary.tokens];
const END = 0;
/** A line for the answer, which has no one place. */
const BLANK = TOKENS.indexOf('_');
const FRACTION = TOKENS.indexOf('⟨');
const RAISE = TOKENS.indexOf('↑');
/** These have no ink, so they leave the place where it was. */
const INKLESS = '↑↓↩“” \n';
/** How far a fraction's bar is above the middle of a digit, in cells, of which the digit is about two high. */
const [LEVEL, RAISED] = [0.25, 0.75];
const MOST_TOKENS = 160;
const MOST_GUESSES = 5;
/** Another token is followed up when its chance is at least this share of the likeliest's. */
const WORTH_FOLLOWING = 0.04;
/** A guess that falls below this is noise, and not worth finishing. */
const HOPELESS = 1e-4;

function start(decoder: InferenceSession): Path {
  const history = decoder.inputMetadata.find(({ name }) => name === 'past');
  // Its one axis with no fixed size is that of the steps so far.
  const shape = history?.isTensor ? history.shape.map((size) => (typeof size === 'number' ? size : 0)) : [];
  const [place, past] = [new Tensor(new Float32Array(2), [1, 1, 2]), new Tensor(new Float32Array(), shape)];
  return { markup: '', chance: 1, token: END, step: 0, place, past, focus: 1 };
}

function hasEnded({ token, step }: Path): boolean {
  return token === END && step > 0;
}

/** A fraction whose bar is well above the digit before it is an exponent: 27^(2/3), and not the mixed number 27 2/3. */
function withExponentNoticed(chances: Float32Array, path: Path, pointed: Tensor): Float32Array {
  const rise = Number(path.place.data[1]) - Number(pointed.data[1]);
  if (rise < LEVEL || !/\d$/.test(path.markup)) return chances;
  const misplaced = (chances[FRACTION] ?? 0) * Math.min(1, (rise - LEVEL) / (RAISED - LEVEL));
  const moved = { [FRACTION]: -misplaced, [RAISE]: misplaced };
  return chances.map((chance, token) => chance + (moved[token] ?? 0));
}

/** The ways to go on by one token, each found from the place of the one before. The likeliest comes first. */
async function onward(
  decoder: InferenceSession,
  memory: InferenceSession.ReturnType,
  path: Path,
): Promise<Path[]> {
  const outputs = await decoder.run({
    ...memory,
    token: new Tensor(Int32Array.of(path.token), [1, 1]),
    step: new Tensor(Float32Array.of(path.step), [1, 1]),
    place: path.place,
    past: path.past,
  });
  const pointed = outputs.pointed as Tensor;
  const chances = withExponentNoticed(valuesOf(outputs, 'chances'), path, pointed);
  const least = WORTH_FOLLOWING * (chances[likeliest(chances)] ?? 0);
  return [...chances.entries()]
    .filter(([, chance]) => chance >= least)
    .sort(([, a], [, b]) => b - a)
    .map(([token, chance]) => ({
      markup: token === END ? path.markup : path.markup + TOKENS[token],
      chance: path.chance * chance,
      token,
      step: path.step + 1,
      place: INKLESS.includes(TOKENS[token] ?? '') ? path.place : pointed,
      past: outputs.history as Tensor,
      focus: token === END || token === BLANK ? path.focus : Math.min(path.focus, valueOf(outputs, 'focus')),
    }));
}

/** Writes down what a view says, then goes back to the likeliest turnings that it passed. */
export async function transcribe({ encoder, decoder }: Networks, view: View): Promise<Transcript> {
  const memory = await encoder.run(inputFor(view));
  const turnings = [start(decoder)];
  const guesses: Guess[] = [];
  while (turnings.length > 0 && guesses.length < MOST_GUESSES) {
    let path = turnings.sort((a, b) => a.chance - b.chance).pop();
    while (path && !hasEnded(path) && path.step < MOST_TOKENS && path.chance > HOPELESS) {
      const [next, ...others] = await onward(decoder, memory, path);
      turnings.push(...others);
      path = next;
    }
    if (!path) break;
    guesses.push({ markup: path.markup, chance: hasEnded(path) ? Math.min(path.chance, path.focus) : 0 });
    if (!hasEnded(path)) break;
  }
  return guesses.sort((a, b) => b.chance - a.chance);
}
