// Redraws icon.png and mark.png from mark.svg: node client/assets/draw-icons.mjs
import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = (side) => sharp(here('mark.svg'), { density: 600 }).resize(side, side);

const GRADIENT = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
  <linearGradient id="g" x2="0" y2="1"><stop stop-color="#43a1e9"/><stop offset="1" stop-color="#4393e9"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#g)"/>
</svg>`;

// The mark keeps the wide margin that Android's adaptive icons need; the plain icon crops most of it away.
await mark(1024).png({ palette: true }).toFile(here('mark.png'));
const closeUp = await mark(1536).extract({ left: 256, top: 256, width: 1024, height: 1024 }).png().toBuffer();
const icon = await sharp(Buffer.from(GRADIENT))
  .composite([{ input: closeUp }])
  .toBuffer();
await sharp(icon).removeAlpha().png({ compressionLevel: 9 }).toFile(here('icon.png'));
