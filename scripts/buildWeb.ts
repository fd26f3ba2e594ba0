import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { exportApp } from './expo';

/** The best quality takes ten times as long to save another tenth. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb(folder: string): Promise<void> {
  await exportApp('--platform web', folder);
  const files = await glob('**/*.{js,html,css,json,ttf,svg}', { cwd: folder, absolute: true });
  await Promise.all(files.map(precompress));
}
