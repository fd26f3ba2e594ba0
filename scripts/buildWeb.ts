import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import ICONS from '../client/assets/icons.json';
import { exportApp } from './expo';

/** The best quality takes ten times as long to save another tenth. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** The font has some 7,000 icons, and is half of what the first screen would load. */
async function keepUsedIcons(file: string): Promise<void> {
  // @ts-expect-error It ships no types.
  const { default: subsetFont } = await import('subset-font');
  await writeFile(
    file,
    await subsetFont(await readFile(file), String.fromCodePoint(...Object.values(ICONS))),
  );
}

export async function buildWeb(folder: string): Promise<void> {
  await exportApp('--platform web', folder);
  const find = (pattern: string): Promise<string[]> => glob(pattern, { cwd: folder, absolute: true });
  await Promise.all((await find('**/MaterialCommunityIcons.*.ttf')).map(keepUsedIcons));
  await Promise.all((await find('**/*.{js,html,css,json,ttf,svg}')).map(precompress));
}
