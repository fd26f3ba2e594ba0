import { readFileSync } from 'node:fs';
import { parse, print } from '@algebra-photo-solver/notation';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadReader } from '../src';
import { photograph } from './support/photograph';
import { inColumns, stacked, Typesetter } from './support/typeset';

const serif = new Typesetter('pt-serif');
const sans = new Typesetter('libre-franklin');
const sample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url));
const reads = (problemText, instruction = '') => ({ status: 'read', problemText, instruction });
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: '#ddd8d0' } });

let reader;
beforeAll(async () => {
  reader = await loadReader();
});

describe('printed maths in a font that training never saw', () => {
  it.each([
    '3x^2-5x+1=0',
    '(x^2-9)/(x+3)',
    '(2/3+4)/6',
    '2 1/2+3/4',
    'root(3,5x-4)=sqrt(9)',
    '|2x-7|≥3',
    'log(2,x+6)=5',
    '48÷6×2.5',
    '(2/3)/(-7/5)',
    '27^(2/3)',
    '3^2+2^4/2',
    '(1/2+5/6)/(2/3+7/9)',
    'root(4,81x^12)',
    'A=(1/2)bh',
    'f(x)=2x+3',
    'c-8>0',
    '0.272727…+2',
  ])('reads %s', async (text) => {
    expect(await reader.read(await photograph(serif.maths(text)))).toEqual(reads(print(parse(text).tree)));
  });

  it('reads a system, a line for each equation', async () => {
    const picture = await photograph(sans.maths('2x+y=7; x-3y=0'));
    expect(await reader.read(picture)).toEqual(reads('2x + y = 7\nx - 3y = 0'));
  });

  it('reads polynomials that are added in columns', async () => {
    const picture = await photograph(inColumns(serif.maths('2x^2+7x-3'), serif.maths('4x^2-x+8', '+')));
    expect(await reader.read(picture)).toEqual(reads('(2x^2 + 7x - 3) + (4x^2 - x + 8)'));
  });

  it('leaves it to the student whether a bare minus subtracts the whole lower row', async () => {
    const picture = await photograph(inColumns(serif.maths('5x^2+2x-3'), serif.maths('3x^2-x+8', '−')));
    expect(await reader.read(picture)).toMatchObject({ status: 'doubtful' });
  });

  it('reads a word problem', async () => {
    const lines = ['The sum of two numbers is 48. One number', 'is 6 more than the other. Find the numbers.'];
    const picture = await photograph(stacked(lines.map((line) => serif.words(line))));
    expect(await reader.read(picture)).toEqual(reads(lines.join(' ')));
  });
});

describe('what stands around a problem', () => {
  it.each(['31.', '10)', '(a)'])('drops the number %s', async (label) => {
    expect(await reader.read(await photograph(serif.maths('5x-3=22', label)))).toEqual(reads('5x - 3 = 22'));
  });

  it('takes words as the instruction', async () => {
    const picture = await photograph(stacked([sans.words('Solve for y:'), serif.maths('3x+2y=11')]));
    expect(await reader.read(picture)).toEqual(reads('3x + 2y = 11', 'Solve for y'));
  });

  it('reads an instruction in words of its own', async () => {
    const picture = await photograph(
      stacked([sans.words('Simplify the quotient below.'), serif.maths('(6x^3)/(2x)')]),
    );
    expect(await reader.read(picture)).toMatchObject({
      status: 'read',
      instruction: 'Simplify the quotient below',
    });
  });

  it('ignores a blank for the answer', async () => {
    expect(await reader.read(await photograph(sans.words('53 + 44 = ____')))).toEqual(reads('53 + 44'));
  });

  it('ignores slivers of the lines above and below', async () => {
    const page = stacked(['9x+4=85', '4x-7=13', '6x+2=50'].map((text) => serif.maths(text)));
    const picture = await photograph(
      { ...page, svg: `<g transform="translate(0 -1.16)">${page.svg}</g>`, above: 1.4, below: 0.75 },
      { margin: 0.05, degrees: 0 },
    );
    expect(await reader.read(picture)).toEqual(reads('4x - 7 = 13'));
  });

  it('offers numbered problems to pick from', async () => {
    const picture = await photograph(stacked([serif.maths('x+y=9', '1)'), serif.maths('x-y=4', '2)')]));
    expect(await reader.read(picture)).toMatchObject({
      status: 'several',
      drafts: ['x + y = 9', 'x - y = 4'],
    });
  });
});

describe('real conditions', () => {
  const drawing = serif.maths('7x-4=3x+12');
  const shoot = (shot) => photograph(drawing, shot);
  const edited = async (edit) => edit(sharp(await shoot())).toBuffer();

  it.each([
    ['a tilt of 20°', () => shoot({ degrees: -20 })],
    ['a deep shadow on ruled paper', () => shoot({ shadow: 0.6, ruled: true })],
    ['blur', () => shoot({ blur: 0.04 })],
    ['small print', () => shoot({ size: 16 })],
    ['a picture on its side', () => edited((image) => image.rotate(90))],
    ['a picture upside down', () => edited((image) => image.rotate(180))],
    ['light on dark', () => edited((image) => image.negate())],
    ['sixteen bits a channel', () => edited((image) => image.toColourspace('rgb16').png())],
    ['a problem far away', () => shoot({ size: 36, margin: 16 })],
    [
      'ink on a transparent ground',
      () =>
        sharp(
          Buffer.from(
            `<svg width="420" height="90"><g transform="translate(20 60) scale(50)">${drawing.svg}</g></svg>`,
          ),
        )
          .png()
          .toBuffer(),
    ],
  ])('reads through %s', async (_, picture) => {
    expect(await reader.read(await picture())).toEqual(reads('7x - 4 = 3x + 12'));
  });

  it.each([
    ['linear-equation.jpg', '2x + 3 = 11'],
    ['handwritten-quadratic.jpg', 'x^2 - 5x + 6 = 0'],
  ])('reads the sample %s', async (name, text) => {
    expect(await reader.read(sample(name))).toEqual(reads(text));
  });

  it.each([
    ['a blue chat bubble', '#fff', '#1673e6', 'white'],
    ['a dark chat bubble', '#f4f4f4', '#303034', 'white'],
    ['a white card on a dark screen', '#161616', '#fff', 'black'],
  ])('finds maths in %s', async (_, ground, card, ink) => {
    const svg = `<svg width="900" height="1200"><rect width="900" height="1200" fill="${ground}"/>
      <g transform="translate(260 500) scale(44)" fill="${ink}">
        <rect x="-0.6" y="-1.3" width="${drawing.width + 1.2}" height="2" rx="0.5" fill="${card}"/>${drawing.svg}
      </g></svg>`;
    expect(await reader.read(await sharp(Buffer.from(svg)).png().toBuffer())).toEqual(
      reads('7x - 4 = 3x + 12'),
    );
  });

  it('keeps pictures apart that are read at the same time', async () => {
    const readings = await Promise.all(
      [sample('linear-equation.jpg'), await shoot()].map((image) => reader.read(image)),
    );
    expect(readings).toEqual([reads('2x + 3 = 11'), reads('7x - 4 = 3x + 12')]);
  });
});

describe('knowing when it does not know', () => {
  it.each([
    ['a wall', () => sample('blank-wall.jpg')],
    ['prose', () => photograph(serif.words('The rain had stopped by the evening.'))],
    ['one pixel', () => canvas(1, 1).png().toBuffer()],
    ['a thread of pixels', () => canvas(2, 5000).png().toBuffer()],
  ])('finds nothing in %s', async (_, picture) => {
    expect(await reader.read(await picture())).toEqual({ status: 'nothing' });
  });

  it('does not accept a picture too blurred to read', async () => {
    const reading = await reader.read(await photograph(serif.maths('38x+65=893'), { blur: 0.16 }));
    expect(reading.status).not.toBe('read');
  });

  it.each([0.04, 0.05, 0.06, 0.07, 0.08, 0.09])(
    'does not take ÷ for + through a blur of %s em',
    async (blur) => {
      const reading = await reader.read(await photograph(serif.maths('(31+85)×40÷8'), { blur, size: 24 }));
      expect([undefined, '(31 + 85) × 40 ÷ 8']).toContain(reading.problemText);
    },
  );

  it.each([
    ['a gap after each point', '7. 2+31. 45=', '7.2 + 31.45'],
    ['a full stop for times', '5.(x + 1) = 20', '5 × (x + 1) = 20'],
    ['decimal commas', '0,2x = 4,125', '0.2x = 4.125'],
  ])('does not misread %s', async (_, written, meant) => {
    expect([undefined, meant]).toContain(
      (await reader.read(await photograph(serif.words(written)))).problemText,
    );
  });

  it.each([4, 6, 8, 10, 12])('does not take 6 for 5 when the camera shakes by %i pixels', async (length) => {
    const kernel = Array.from({ length: 3 * 13 }, (_, at) => Number(at >= 13 && at <= 13 + length));
    const picture = sharp(await photograph(serif.maths('6y+16=64'))).convolve({
      width: 13,
      height: 3,
      kernel,
    });
    expect([undefined, '6y + 16 = 64']).toContain((await reader.read(await picture.toBuffer())).problemText);
  });

  it('stops when it is cancelled', async () => {
    const reading = reader.read(sample('linear-equation.jpg'), { signal: AbortSignal.abort() });
    await expect(reading).rejects.toThrow(/aborted/);
  });

  it('takes a number alone for a problem only when the student wrote a note', async () => {
    const picture = await photograph(serif.maths('0.375'));
    expect(await reader.read(picture)).toMatchObject({ status: 'doubtful', drafts: ['0.375'] });
    expect(await reader.read(picture, { hasNote: true })).toEqual(reads('0.375'));
  });

  it('offers a draft where a sum makes no sense', async () => {
    const reading = await reader.read(await photograph(sans.words('(3 + 4 × 2')));
    expect(reading).toMatchObject({ status: 'doubtful', drafts: expect.arrayContaining(['(3+4×2']) });
  });

  it('rejects bytes that are no picture', async () => {
    await expect(reader.read(Buffer.from('2x + 3 = 11'))).rejects.toThrow(/unsupported image format/);
  });
});
