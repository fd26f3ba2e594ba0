import { expect, it } from 'vitest';
import { locate } from '../src/locate';
import { glanceAt } from '../src/looks';
import { loadNetworks } from '../src/networks';
import { decode } from '../src/picture';
import { photograph } from './support/photograph';
import { Typesetter } from './support/typeset';

const networks = await loadNetworks();

async function firstGuess(text, change) {
  const picture = await decode(await photograph(new Typesetter('lora').maths(text), { margin: 2 }));
  const location = await locate(networks, picture);
  const glance = await glanceAt(
    { networks, picture, circumstances: {} },
    { ...location, ...change(location) },
    'line',
  );
  return glance.verdict.guesses[0];
}

it('doubts a guess that leaves out writing which was seen above or below it', async () => {
  const taller = ({ region, digitHeight }) => ({
    region: { ...region, bottom: region.bottom + 2 * digitHeight },
  });
  expect((await firstGuess('2x+3=7', () => ({}))).chance).toBeGreaterThan(0.9);
  const partial = await firstGuess('2x+3=7', taller);
  expect(partial.markup).toBe('2x+3=7');
  expect(partial.chance).toBeLessThanOrEqual(0.5);
});

it('sees an exponent that reaches above the line as it was found', async () => {
  const lower = ({ region, digitHeight }) => ({
    region: { ...region, top: region.top + digitHeight },
    headroom: 1.2 * digitHeight,
  });
  expect((await firstGuess('4x^(5/3)=9', lower)).markup).toBe('4x↑⟨5‖3⟩↩=9');
});
