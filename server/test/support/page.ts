import { photograph } from '../../../packages/reader/test/support/photograph';
import { stacked, Typesetter } from '../../../packages/reader/test/support/typeset';

/** A photo of numbered problems, one under another. */
export function pageOf(problems: readonly string[]): Promise<Buffer> {
  const typesetter = new Typesetter('lora');
  const lines = problems.map((text, place) => {
    const line = typesetter.maths(text, `${place + 1}.`);
    return { ...line, below: line.below + 0.8 };
  });
  return photograph(stacked(lines), { size: Math.min(48, 600 / problems.length) });
}
