import { expect, test } from 'vitest';
import { CASES } from './support/cases';
import { hasHermes, runOnHermes } from './support/hermes';
import { pressAll, sketch } from './support/keys';

const KEYS = ['100÷3=×3=', '2 mixed 1/3+8^1/3', '3 ⁿ√ 27÷(1-1)=', 'sin 1)= angle +1'];

test.runIf(hasHermes)('the engine and the keys give the same on Hermes', () => {
  const source = `
    import { calculate } from '../src';
    import { CASES } from './support/cases';
    import { pressAll, sketch } from './support/keys';
    export default {
      results: CASES.map(({ input, text, angle }) => ({ input, ...calculate(text, angle), exact: null })),
      sketches: ${JSON.stringify(KEYS)}.map((keys) => sketch(pressAll(keys))),
    };`;
  expect(runOnHermes(source, import.meta.dirname)).toMatchObject({
    results: CASES.map(({ input, shows }) => ({ input, ...shows })),
    sketches: KEYS.map((keys) => sketch(pressAll(keys))),
  });
});
