import { resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, type Environment } from './environment';

export interface DatabaseSettings {
  /** Null is the embedded database in `dataDir`. */
  readonly url: string | null;
  readonly dataDir: string;
}

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  DATA_DIR: z.string().optional(),
});

export function readDatabaseSettings(environment: Environment): DatabaseSettings {
  const set = readEnvironment(schema, environment);
  // The next install would delete whatever is kept inside node_modules.
  const home = process.cwd().replace(/(?<=[/\\])node_modules([/\\].*)?$/, '');
  return { url: set.DATABASE_URL ?? null, dataDir: resolve(set.DATA_DIR ?? resolve(home, '.data')) };
}
