import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
// @ts-expect-error The package's exports hide its own types.
import { createOCREngine } from 'tesseract-wasm';
import type { View } from './picture';

export interface Word {
  readonly text: string;
  readonly confidence: number;
  readonly left: number;
  readonly right: number;
}

interface Tesseract {
  loadModel(model: Uint8Array): void;
  setVariable(name: string, value: string): void;
  loadImage(image: { data: Uint8Array; width: number; height: number }): void;
  getTextBoxes(unit: 'word'): { text: string; confidence: number; rect: { left: number; right: number } }[];
}

/** The height in pixels at which Tesseract is shown a digit. */
export const PROSE_DIGIT_HEIGHT = 22;

/** Tesseract remarks on pictures through whatever `console.warn` is as it starts, and has no setting to stop that. */
function withoutWarnings<T>(start: () => Promise<T>): Promise<T> {
  const { warn } = console;
  console.warn = () => undefined;
  return start().finally(() => (console.warn = warn));
}

async function loadTesseract(): Promise<Tesseract> {
  const { resolve } = createRequire(import.meta.url);
  const beside = (name: string, file: string): Promise<Buffer> =>
    readFile(join(dirname(resolve(name)), file));
  const wasmBinary = await beside('tesseract-wasm', 'tesseract-core.wasm');
  const engine = await withoutWarnings<Tesseract>(() => createOCREngine({ wasmBinary }));
  engine.loadModel(gunzipSync(await beside('@tesseract.js-data/eng', '4.0.0_best_int/eng.traineddata.gz')));
  engine.setVariable('tessedit_pageseg_mode', '7');
  engine.setVariable('user_defined_dpi', '300');
  return engine;
}

let tesseract: Promise<Tesseract> | undefined;

/** Opaque grey pixels with the shadows divided out, since Tesseract takes one threshold for the whole picture. */
async function evenlyLit({ levels, width, height }: View): Promise<Uint8Array> {
  const blurred = (values: Float32Array): Promise<Buffer> =>
    sharp(Uint8Array.from(values), { raw: { width, height, channels: 1 } })
      .blur(PROSE_DIGIT_HEIGHT)
      .greyscale()
      .raw()
      .toBuffer();
  const [light, inside] = [await blurred(levels), await blurred(levels.map((level) => level && 255))];
  const pixels = new Uint8Array(4 * levels.length).fill(255);
  levels.forEach((level, at) => {
    const paper = (255 * (light[at] || 1)) / (inside[at] || 1);
    if (level > 0) pixels.fill(Math.min(255, (255 * level) / paper), 4 * at, 4 * at + 3);
  });
  return pixels;
}

/** Reads a printed line. Tesseract is loaded by the first that needs it. */
export async function wordsSeenIn(view: View): Promise<Word[]> {
  const [engine, data] = await Promise.all([(tesseract ??= loadTesseract()), evenlyLit(view)]);
  engine.loadImage({ data, width: view.width, height: view.height });
  return engine
    .getTextBoxes('word')
    .map(({ text, confidence, rect: { left, right } }) => ({ text, confidence, left, right }));
}
