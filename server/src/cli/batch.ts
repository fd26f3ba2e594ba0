import { dirname } from 'node:path';
import { ZodError } from 'zod';
import { BATCH_KINDS, type Answerer } from './batchKinds';
import { readText } from './files';
import { optimiseOnlyHotWebAssembly } from './webAssembly';

interface Line {
  readonly number: number;
  /** Null where the line is not a JSON object. */
  readonly fields: Readonly<Record<string, unknown>> | null;
}

function fieldsOf(text: string): Line['fields'] {
  try {
    return text.startsWith('{') ? (JSON.parse(text) as Line['fields']) : null;
  } catch {
    return null;
  }
}

function linesOf(text: string): Line[] {
  return text
    .split(/\r\n?|\n/)
    .flatMap((line, index) =>
      line.trim() === '' ? [] : [{ number: index + 1, fields: fieldsOf(line.trim()) }],
    );
}

function causeOf(error: unknown): string {
  if (error instanceof ZodError)
    return error.issues.map(({ path, message }) => `"${path.join('.')}" ${message}`).join('; ');
  return (error instanceof Error && (error.message || error.name)) || String(error);
}

async function answerLine(answerer: Answerer, { number, fields }: Line): Promise<object> {
  try {
    if (fields === null) throw new SyntaxError('not a JSON object');
    return await answerer.answer(fields);
  } catch (error) {
    return { ...answerer.blank, error: `Line ${number}: ${causeOf(error)}` };
  }
}

function showProgress(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
}

export async function batch(kind: keyof typeof BATCH_KINDS, file: string): Promise<void> {
  optimiseOnlyHotWebAssembly();
  const lines = linesOf(await readText(file));
  const hasPhotos = lines.some(({ fields }) => fields?.file);
  const answerer = await BATCH_KINDS[kind](dirname(file), hasPhotos);
  let faults = 0;
  for (const [index, line] of lines.entries()) {
    showProgress(`${index + 1} of ${lines.length}`);
    const start = performance.now();
    const answer = await answerLine(answerer, line);
    const ms = Number((performance.now() - start).toFixed(3));
    if ('error' in answer) faults += 1;
    showProgress('');
    console.log(JSON.stringify({ id: line.fields?.id ?? null, ...answer, ms }));
  }
  await answerer.close?.();
  if (faults > 0)
    console.error(`${faults} of ${lines.length} lines could not be answered: see their "error".`);
}
