import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';
import type { View } from './picture';

export interface Recogniser {
  readonly encoder: InferenceSession;
  readonly decoder: InferenceSession;
}

export interface Networks {
  readonly locator: InferenceSession;
  readonly finder: InferenceSession;
  readonly print: Recogniser;
  readonly hand: Recogniser;
}

async function load(name: string): Promise<InferenceSession> {
  return InferenceSession.create(await readFile(new URL(`../model/${name}.onnx`, import.meta.url)));
}

async function loadRecogniser(name: string): Promise<Recogniser> {
  return { encoder: await load(`${name}-encoder`), decoder: await load(`${name}-decoder`) };
}

export async function loadNetworks(): Promise<Networks> {
  // The server spreads pictures over its own worker threads.
  env.wasm.numThreads = 1;
  return {
    locator: await load('locator'),
    finder: await load('finder'),
    print: await loadRecogniser('print'),
    hand: await loadRecogniser('hand'),
  };
}

export function inputFor({ levels, width, height }: View): InferenceSession.FeedsType {
  return { grey: new Tensor(levels, [1, 1, height, width]) };
}

export function valuesOf(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  return outputs[name]?.data as Float32Array;
}

export function valueOf(outputs: InferenceSession.ReturnType, name: string): number {
  return valuesOf(outputs, name)[0] ?? NaN;
}

export function likeliest(chances: Float32Array): number {
  return chances.indexOf(Math.max(...chances));
}
