import { expect, it } from 'vitest';
import { looksAt } from '../src/looks';
import { loadNetworks } from '../src/networks';
import { photograph } from './support/photograph';
import { Typesetter } from './support/typeset';

it('doubts a guess that leaves out writing which the locator saw above or below it', async () => {
  const networks = await loadNetworks();
  const picture = await photograph(new Typesetter('lora').maths('2x+3=7'), { margin: 2 });
  const seesMore = {
    async run(feeds) {
      const outputs = await networks.locator.run(feeds);
      outputs.text.data.fill(1);
      return outputs;
    },
  };
  const firstGuess = async (locator) => (await looksAt({ ...networks, locator }, picture).next()).value[0];

  expect((await firstGuess(networks.locator)).chance).toBeGreaterThan(0.9);
  const partial = await firstGuess(seesMore);
  expect(partial.markup).toBe('2x+3=7');
  expect(partial.chance).toBeLessThanOrEqual(0.5);
});
