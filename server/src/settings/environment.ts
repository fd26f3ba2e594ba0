import * as z from 'zod';
import { OperatorError } from '../support/operatorError';

export type Environment = Readonly<Record<string, string | undefined>>;

export const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
export const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

export function wholeNumber(min: number, max = 1e9): z.ZodType<number, unknown> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

/** An empty variable counts as unset, since that is how Compose passes one on. Errors never quote a value. */
export function readEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const set = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = schema.safeParse(Object.fromEntries(set));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new OperatorError(['These settings are not valid:', ...faults].join('\n'));
}
