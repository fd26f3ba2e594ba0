import { expect, test } from 'vitest';
import { hasHermes, runOnHermes } from '../../calculator/test/support/hermes';
import * as notation from '../src';

const TEXTS = [
  String.raw`\(\frac{x}{2} + \sqrt[3]{8} \le 0.1\overline{6}\)`,
  String.raw`\begin{cases} x+y=3 \\ x-y=1 \end{cases}`,
  '**2х + 𝑦 => 1 000**',
  '6x^2/3x',
  '1 200/4',
  'P(x) = Σ_(i=1)^5 0.333… + f⁻¹(x)',
  'floor(2.5)',
];

/** Has no free names, since its own text also runs on Hermes. */
function readAll({ cleanText, parse, print, speak }, texts) {
  return texts.map((text) => {
    const parsed = parse(text);
    return [cleanText(text), parsed.ok ? [print(parsed.tree), speak(parsed.tree)] : parsed.fault];
  });
}

test.runIf(hasHermes)('reading gives the same on Hermes', { timeout: 60_000 }, () => {
  const source = `import * as notation from '../src';
    export default (${readAll})(notation, ${JSON.stringify(TEXTS)});`;
  expect(runOnHermes(source, import.meta.dirname)).toEqual(readAll(notation, TEXTS));
});
