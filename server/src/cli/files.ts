import { readFile } from 'node:fs/promises';
import { OperatorError } from '../support/operatorError';

const CAUSES: Readonly<Record<string, string>> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

export async function readInput(path: string): Promise<Buffer> {
  try {
    return await readFile(path);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot read ${path}: ${CAUSES[code] ?? message}.`);
  }
}

export async function readText(path: string): Promise<string> {
  const bytes = await readInput(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`Cannot read ${path}: it is not UTF-8 text. Save it as UTF-8.`);
  }
}
