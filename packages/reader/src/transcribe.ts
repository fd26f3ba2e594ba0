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

/** With how far down the view its highest and lowest tokens are, in cells. */
export interface PlacedGuess extends Guess {
  readonly highest: number;
  readonly lowest: number;
}

/** A guess under way, with what the decoder needs to go on. */
interface Path extends PlacedGuess {
  readonly token: number;
  readonly step: number;
  readonly place: Tensor;
  readonly past: Tensor;
  /** The least sure that the decoder has been of where a token is. */
  readonly focus: number;
}

const TOKENS = [...vocabulary.tokens];
const END = 0;
const [PLUS, DIVIDE] = [TOKENS.indexOf('+'), TOKENS.indexOf('÷')];
const DIVIDE_WEIGHT = 10;
/** These have no ink, so they leave the place where it was. */
const INKLESS = '↑↓↩“” \n';
/** These are spread along a bar, a root sign or a problem's number, so a vague place for one is no sign of a slip. */
const SPREAD_OUT = '⟨‖⟩√∛№_';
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
  return {
    markup: '',
    chance: 1,
    token: END,
    step: 0,
    place,
    past,
    focus: 1,
    highest: Infinity,
    lowest: -Infinity,
  };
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
  const down = Number(pointed.data[1]);
  const chances = waryOfBlur(valuesOf(outputs, 'chances'));
  const least = WORTH_FOLLOWING * (chances[likeliest(chances)] ?? 0);
  return [...chances.entries()]
    .filter(([, chance]) => chance >= least)
    .sort(([, a], [, b]) => b - a)
    .map(([token, chance]) => {
      const written = token === END ? '' : (TOKENS[token] ?? '');
      const hasInk = !INKLESS.includes(written);
      return {
        markup: path.markup + written,
        chance: path.chance * chance,
        token,
        step: path.step + 1,
        place: hasInk ? pointed : path.place,
        past: outputs.history as Tensor,
        focus: SPREAD_OUT.includes(written) ? path.focus : Math.min(path.focus, valueOf(outputs, 'focus')),
        highest: hasInk ? Math.min(path.highest, down) : path.highest,
        lowest: hasInk ? Math.max(path.lowest, down) : path.lowest,
      };
    });
}

/** Writes down what a view says, then goes back to the likeliest turnings that it passed. */
export async function transcribe({ encoder, decoder }: Networks, view: View): Promise<PlacedGuess[]> {
  const memory = await encoder.run(inputFor(view));
  const turnings = [start(decoder)];
  const guesses: PlacedGuess[] = [];
  while (turnings.length > 0 && guesses.length < MOST_GUESSES) {
    let path = turnings.sort((a, b) => a.chance - b.chance).pop();
    while (path && !hasEnded(path) && path.step < MOST_TOKENS && path.chance > HOPELESS) {
      const [next, ...others] = await onward(decoder, memory, path);
      turnings.push(...others);
      path = next;
    }
    if (!path) break;
    const { markup, highest, lowest } = path;
    guesses.push({ markup, highest, lowest, chance: hasEnded(path) ? Math.min(path.chance, path.focus) : 0 });
    if (!hasEnded(path)) break;
  }
  return guesses.sort((a, b) => b.chance - a.chance);
}
