import sharp from 'sharp';
import type { Drawing } from './typeset';

export interface Shot {
  /** Pixels to the em. */
  readonly size: number;
  readonly degrees: number;
  /** In ems. */
  readonly margin: number;
  /** In ems. */
  readonly blur: number;
  /** How much darker one side is, from 0 to 1. */
  readonly shadow: number;
  readonly ruled: boolean;
}

const STEADY: Shot = { size: 48, degrees: 1, margin: 1, blur: 0.015, shadow: 0.2, ruled: false };

export function randomShot(random: () => number): Shot {
  return {
    size: 24 + 46 * random(),
    degrees: (random() - 0.5) * (random() < 0.25 ? 40 : 8),
    margin: 0.3 + 2 * random(),
    blur: 0.01 + 0.025 * random(),
    shadow: 0.55 * random(),
    ruled: random() < 0.2,
  };
}

/** A JPEG of the drawing on paper: tilted, unevenly lit, soft and grainy. */
export async function photograph(drawing: Drawing, given: Partial<Shot> = {}): Promise<Buffer> {
  const { size, degrees, margin, blur, shadow, ruled } = { ...STEADY, ...given };
  const [long, tall] = [drawing.width, drawing.above + drawing.below];
  const [cos, sin] = [
    Math.abs(Math.cos((degrees * Math.PI) / 180)),
    Math.abs(Math.sin((degrees * Math.PI) / 180)),
  ];
  const width = Math.round((long * cos + tall * sin + 2 * margin) * size);
  const height = Math.round((long * sin + tall * cos + 2 * margin) * size);
  const rules = Array.from(
    { length: ruled ? 41 : 0 },
    (_, line) => `M-99 ${(line - 20) * 1.5 + 0.1}h300`,
  ).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shade" y2="0.5"><stop stop-opacity="0" offset="0.3"/><stop stop-opacity="${shadow}" offset="0.7"/></linearGradient>
    <rect width="100%" height="100%" fill="#e4e0d6"/>
    <g transform="translate(${width / 2} ${height / 2}) rotate(${degrees}) scale(${size}) translate(${-long / 2} ${drawing.above - tall / 2})">
      <path d="${rules}" stroke="#9db0cc" stroke-width="0.035"/><g opacity="0.8">${drawing.svg}</g>
    </g>
    <rect width="100%" height="100%" fill="url(#shade)"/>
  </svg>`;
  const soft = sharp(Buffer.from(svg))
    .removeAlpha()
    .blur(Math.max(0.3, blur * size));
  const pixels = await soft.raw().toBuffer();
  let grain = 1;
  const grainy = pixels.map((level) => Math.max(0, level - ((grain = (grain * 48271) % 2147483647) % 17)));
  return sharp(grainy, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 70 })
    .toBuffer();
}
