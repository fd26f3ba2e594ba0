import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { loadReader } from '../src';
import { multipleChoice, paragraph, worksheet } from './support/pages';
import { photograph } from './support/photograph';
import { Typesetter } from './support/typeset';

const reader = await loadReader();
const serif = new Typesetter('pt-serif');
const sans = new Typesetter('libre-franklin');

describe('a photo of a question', () => {
  it('reads words, maths and options', async () => {
    const drawing = multipleChoice(serif, 'If `f(x)=x^2-5`, what is the value of `f(-3)`?', [
      '4',
      '-14',
      '1/2',
      'sqrt(7)',
    ]);
    expect(await reader.read(await photograph(drawing))).toEqual({
      status: 'read',
      problemText: 'If f(x) = x^2 - 5, what is the value of f(-3)?\n(1) 4\n(2) -14\n(3) 1/2\n(4) √7',
      instruction: '',
    });
  });

  it('reads money in a story of several lines', async () => {
    const story = 'A coat costs $46.80 after a 10% discount. What was its price before the sale began?';
    const reading = await reader.read(await photograph(paragraph(sans, story, 16), { degrees: -6 }));
    expect(reading).toMatchObject({ status: 'read', problemText: story });
  });

  it('names the figure that it needs', async () => {
    const drawing = paragraph(
      serif,
      'The table below shows the height of a plant. What is its height after 9 days?',
    );
    expect(await reader.read(await photograph(drawing))).toMatchObject({
      status: 'needsFigure',
      figure: 'table',
    });
  });
});

describe('a photo of a worksheet', async () => {
  const problems = ['4x + 1 = 9', '3(y - 2) = 12', 'x/5 = 8', 'x^2 - 16 = 0', '7 - 2x = 1', '6x = 2x + 20'];
  const picture = await photograph(worksheet(serif, 'Solve each equation.', problems), {
    size: 30,
    degrees: 3,
  });

  it('lists its problems in order, under their instruction and without its title or name', async () => {
    expect(await reader.read(picture)).toMatchObject({
      status: 'several',
      working: null,
      problems: problems.map((text, at) => ({
        label: `${at + 1})`,
        instruction: 'Solve each equation',
        text,
      })),
    });
  });

  it('gives each a box that holds it alone', async () => {
    const { width, height } = await sharp(picture).metadata();
    for (const { box, text } of (await reader.read(picture)).problems) {
      const [left, top, across, down] = [
        box.x * width,
        box.y * height,
        box.width * width,
        box.height * height,
      ].map(Math.floor);
      const crop = await sharp(picture).extract({ left, top, width: across, height: down }).toBuffer();
      expect(await reader.read(crop)).toMatchObject({ status: 'read', problemText: text });
    }
  });
});
