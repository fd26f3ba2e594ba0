import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import { BUNDLED } from '../buildServer';

const dependenciesIn = (file) => Object.entries(JSON.parse(readFileSync(file, 'utf8')).dependencies ?? {});

it('installs with the package exactly what its bundled workspaces need', () => {
  const needed = globSync(['server/package.json', 'packages/*/package.json'])
    .flatMap(dependenciesIn)
    .filter(([name]) => !BUNDLED.test(name));
  expect(Object.fromEntries(dependenciesIn('package.json'))).toEqual(Object.fromEntries(needed));
});
