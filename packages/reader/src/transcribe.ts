import { type InferenceSession, Tensor } from 'onnxruntime-web';
import vocabulary from '../model/vocabulary.json';
import { inputFor, likeliest, type Networks, valueOf, valuesOf } from './networks';
import type { View } from './picture';

export interface Transcript {
  readonly markup: string;
  /** The chance of its least certain token, or of that token's place. */
  readonly confidence: number;
}

const TOKENS = [...vocabulary.tokens];
const END = 0;
const MOST_TOKENS = 200;
/** A reading whose every token is certain has a total surprise of 0. Past this it is noise, and not worth ending. */
const MOST_SURPRISE = 12;

/** The decoder's memory of its own steps, with none along the one axis that grows. */
function noHistory(decoder: InferenceSession): Tensor {
  const past = decoder.inputMetadata.find(({ name }) => name === 'past');
  const shape = past?.isTensor ? past.shape : [];
  return new Tensor(
    new Float32Array(),
    shape.map((size) => (typeof size === 'number' ? size : 0)),
  );
}

/** Writes down what a view says, one token at a time, each found from the place of the one before. */
export async function transcribe({ encoder, decoder }: Networks, view: View): Promise<Transcript> {
  const memory = await encoder.run(inputFor(view));
  let [markup, confidence, surprise, token] = ['', 1, 0, END];
  let place: Tensor = new Tensor(new Float32Array(2), [1, 1, 2]);
  let past: Tensor = noHistory(decoder);
  for (let step = 0; step < MOST_TOKENS && surprise < MOST_SURPRISE; step++) {
    const outputs = await decoder.run({
      ...memory,
      token: new Tensor(Int32Array.of(token), [1, 1]),
      step: new Tensor(Float32Array.of(step), [1, 1]),
      place,
      past,
    });
    const chances = valuesOf(outputs, 'chances');
    token = likeliest(chances);
    const chance = Math.min(chances[token] ?? 0, token === END ? 1 : valueOf(outputs, 'focus'));
    confidence = Math.min(confidence, chance);
    surprise -= Math.log(chance);
    if (token === END) return { markup, confidence };
    markup += TOKENS[token];
    [place, past] = [outputs.pointed as Tensor, outputs.history as Tensor];
  }
  return { markup, confidence: 0 };
}
