import { piecesOf } from '../words/pieces';

const MEASURES = ['length', 'width', 'side', 'area', 'perimeter'];
const IDLE =
  /^(?:the|an?|of|is|are|has|its|and|by|as|with|if|this|whose|can|be|each|one|represented|represents|expressed|given|which|what|find|write|for|expression|polynomial|trinomial|rectangle|rectangular|square|garden|field|room|patio|pool|rug)$/;
/** By what is asked and what is given, each by its first letter. */
const FORMULAS: Readonly<Record<string, string>> = {
  'a lw': 'lw',
  'p lw': '2l + 2w',
  'l aw': 'a/w',
  'w al': 'a/l',
  'l pw': '(p - 2w)/2',
  'w lp': '(p - 2l)/2',
  'a s': 's^2',
  'p s': '4s',
  's p': 'p/4',
};

/** "A rectangle has a length of 3x and a width of x - 4. What is its area?" as its maths alone. */
export function withoutRectangle(stem: string): string | null {
  const [shape, another] = new Set(stem.match(/\brectang|\bsquare/g));
  if (!shape || another) return null;
  const givens = new Map<string, string>();
  let named: string | undefined;
  for (const { kind, text } of piecesOf(stem)) {
    const word = text.toLowerCase();
    if (kind === 'maths') {
      if (!named || givens.has(named) || /[alpsw=<>]/.test(text)) return null;
      givens.set(named, text);
      named = undefined;
    } else if (MEASURES.includes(word) && !named) named = word.charAt(0);
    else if (kind === 'word' && !IDLE.test(word)) return null;
  }
  const key = `${named} ${[...givens.keys()].sort().join('')}`;
  const stated = [...givens].map(([letter, size]) => `${letter} = ${size}`).join(' and ');
  const isLettered = [...givens.values()].some((size) => /[xyn]/.test(size));
  return FORMULAS[key] && isLettered && key.includes('s') === (shape === 'square')
    ? `If ${stated}, find ${FORMULAS[key]}`
    : null;
}
