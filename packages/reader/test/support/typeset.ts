import { createRequire } from 'node:module';
import { type Box, layout, parse } from '@algebra-photo-solver/notation';
import { type Font, openSync } from 'fontkit';

/** Faces that the reader's training leaves out. */
export const UNSEEN_FONTS = ['lora', 'pt-serif', 'cabin', 'libre-franklin'] as const;
export type FontName = (typeof UNSEEN_FONTS)[number];

/** SVG with its baseline at y = 0, in ems. */
export interface Drawing {
  readonly svg: string;
  readonly width: number;
  readonly above: number;
  readonly below: number;
}

const AXIS = 0.3;
const SCRIPT_SIZE = 0.68;
const UNDERLINED: Readonly<Record<string, string>> = { '≤': '<', '≥': '>' };

function moved({ svg }: Drawing, x: number, y = 0): string {
  return `<g transform="translate(${x} ${y})">${svg}</g>`;
}

function scaled({ svg, width, above, below }: Drawing, across: number, down = across): Drawing {
  const sizes = { width: width * across, above: above * down, below: below * down };
  return { svg: `<g transform="scale(${across} ${down})">${svg}</g>`, ...sizes };
}

function lifted(drawing: Drawing, rise: number): Drawing {
  return {
    ...drawing,
    svg: moved(drawing, 0, -rise),
    above: drawing.above + rise,
    below: drawing.below - rise,
  };
}

function stroke(path: string): string {
  return `<path d="${path}" fill="none" stroke="black" stroke-width="0.05" stroke-linejoin="round"/>`;
}

export function gap(width: number): Drawing {
  return { svg: '', width, above: 0, below: 0 };
}

export function beside(...drawings: Drawing[]): Drawing {
  return drawings.reduce(
    (row, next) => ({
      svg: row.svg + moved(next, row.width),
      width: row.width + next.width,
      above: Math.max(row.above, next.above),
      below: Math.max(row.below, next.below),
    }),
    gap(0),
  );
}

export function stacked(lines: readonly Drawing[]): Drawing {
  return lines.reduce((block, line) => {
    const y = block.below + 0.4 + line.above;
    const width = Math.max(block.width, line.width);
    return { svg: block.svg + moved(line, 0, y), width, above: block.above, below: y + line.below };
  });
}

/** Two rows that end level, over a rule. */
export function inColumns(upper: Drawing, lower: Drawing): Drawing {
  const width = Math.max(upper.width, lower.width);
  const rows = stacked([upper, lower].map((row) => beside(gap(width - row.width), row)));
  return { ...rows, svg: rows.svg + stroke(`M0 ${rows.below + 0.25}h${width}`), below: rows.below + 0.3 };
}

function fraction(top: Drawing, bottom: Drawing): Drawing {
  const width = Math.max(top.width, bottom.width) + 0.3;
  const [over, under] = [lifted(top, AXIS + 0.14 + top.below), lifted(bottom, AXIS - 0.18 - bottom.above)];
  const parts = [over, under].map((part) => moved(part, (width - part.width) / 2));
  return {
    svg: parts.join('') + stroke(`M0.08 ${-AXIS}H${width - 0.08}`),
    width,
    above: over.above,
    below: under.below,
  };
}

function radical(index: Drawing, inside: Drawing): Drawing {
  const [top, left] = [-inside.above - 0.16, Math.max(0, index.width - 0.28)];
  const hook = inside.below + (top - inside.below) * 0.42;
  const sign = stroke(
    `M${left + 0.05} ${hook + 0.05}l0.12 -0.06L${left + 0.36} ${inside.below}L${left + 0.66} ${top}h${inside.width + 0.1}`,
  );
  const svg = sign + moved(index, 0.04, hook - 0.14) + moved(inside, left + 0.7);
  return { svg, width: left + inside.width + 0.82, above: 0.1 - top, below: inside.below };
}

/** Sets problems as a textbook would, with none of the code that drew the reader's training pictures. */
export class Typesetter {
  private readonly upright: Font;
  private readonly italic: Font;

  constructor(name: FontName) {
    const { resolve } = createRequire(import.meta.url);
    const open = (style: string): Font =>
      openSync(resolve(`@fontsource/${name}/files/${name}-latin-400-${style}.woff`)) as Font;
    [this.upright, this.italic] = [open('normal'), open('italic')];
  }

  words(text: string, font = this.upright): Drawing {
    return beside(...[...text].map((character) => this.character(character, font)));
  }

  /** `label` is a problem number, or any words that go before the maths. */
  maths(text: string, label = ''): Drawing {
    const parsed = parse(text);
    if (!parsed.ok) throw new Error(`Cannot typeset ${text}: ${parsed.fault.message}`);
    const lines = layout(parsed.tree).map((line) => this.row(line, 1));
    return beside(this.words(label && `${label}  `), stacked(lines));
  }

  private character(character: string, font: Font): Drawing {
    const plain = UNDERLINED[character];
    if (plain) {
      const sign = lifted(this.character(plain, font), 0.07);
      return { ...sign, svg: sign.svg + stroke(`M0.07 0H${sign.width - 0.07}`) };
    }
    // The fonts' Latin files have no π.
    if (character === 'π')
      return {
        ...gap(0.6),
        above: 0.7,
        svg: stroke('M0.04 -0.38Q0.1 -0.47 0.2 -0.46H0.58M0.23 -0.46L0.13 0M0.44 -0.46Q0.36 0.06 0.53 -0.03'),
      };
    const glyph = font.glyphForCodePoint(character.charCodeAt(0));
    const svg = `<path d="${glyph.path.scale(1, -1).toSVG()}"/>`;
    const em = font.unitsPerEm;
    return scaled(
      { svg, width: glyph.advanceWidth, above: 0.72 * em, below: Math.max(0.04 * em, -glyph.bbox.minY) },
      1 / em,
    );
  }

  private row(boxes: readonly Box[], spacing: number): Drawing {
    const drawn: Drawing[] = [];
    for (const box of boxes) drawn.push(this.box(box, spacing, drawn.at(-1)));
    return beside(...drawn);
  }

  private box(box: Box, spacing: number, before = gap(0)): Drawing {
    const small = (content: readonly Box[]): Drawing => scaled(this.row(content, 0.2), SCRIPT_SIZE);
    switch (box.kind) {
      case 'text': {
        const space = gap(
          { operator: 0.24 * spacing, joiner: 0.4, comma: 0.1, name: 0.06, variable: 0.015, upright: 0 }[
            box.role
          ],
        );
        return beside(
          space,
          this.words(box.text, box.role === 'variable' ? this.italic : this.upright),
          space,
        );
      }
      case 'fraction':
        return fraction(this.row(box.numerator, spacing), this.row(box.denominator, spacing));
      case 'raised': {
        const exponent = small(box.content);
        return lifted(exponent, before.above - 0.33 + Math.max(0, exponent.below - 0.2));
      }
      case 'lowered':
        return lifted(small(box.content), -0.22);
      case 'radical':
        return radical(scaled(small(box.index), 0.8), this.row(box.radicand, spacing));
      case 'brackets': {
        const inside = this.row(box.content, spacing);
        const tall = Math.max(1, (inside.above + inside.below) / 1.15);
        const rise = tall > 1 ? (inside.above - inside.below) / 2 - AXIS * tall : 0;
        const bracket = (sign: string): Drawing => lifted(scaled(this.words(sign), tall ** 0.3, tall), rise);
        return beside(bracket(box.open), inside, bracket(box.close));
      }
      case 'overline': {
        const digits = this.row(box.content, spacing);
        return { ...digits, svg: digits.svg + stroke(`M0.03 -0.85H${digits.width - 0.03}`), above: 0.9 };
      }
      default:
        throw new Error(`Cannot typeset a box of the kind ${box.kind}`);
    }
  }
}
