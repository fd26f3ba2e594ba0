import { colors } from '../../../theme';
import { bracketPiece, highlightPiece, type Pen, type Piece, rowPiece, textPiece } from '../pieces';
import { type Cell, cellPiece, gridPiece, type Rows } from './grid';

function signPiece(sign: string, pen: Pen): Piece {
  return textPiece(sign, 'operator', pen);
}

/** Two cells for each term, its sign and its size, so that like terms line up. The first term keeps its own sign. */
function termCells(terms: readonly string[], pen: Pen): Cell[] {
  const first = terms.findIndex(Boolean);
  return terms.flatMap((term, at): Cell[] => {
    if (term === '' || at === first) return [{}, { piece: cellPiece(term, pen), align: 'flex-end' }];
    return [
      { piece: signPiece(term.startsWith('-') ? '−' : '+', pen) },
      { piece: cellPiece(term.replace(/^-/, ''), pen), align: 'flex-end' },
    ];
  });
}

function underlined(cells: readonly Cell[], color: string, from = 0, to = cells.length): Cell[] {
  return cells.map((cell, at) => (at >= from && at <= to ? { ...cell, ruleUnder: color } : cell));
}

/** −( … ), with a rule under it. */
function subtracted(terms: readonly string[], pen: Pen): Cell[] {
  const cells = [...termCells(terms, pen), {}];
  const filled = cells.flatMap(({ piece }, at) => (piece ? at : []));
  const [open, close] = [(filled[0] ?? 1) - 1, (filled[filled.length - 1] ?? 0) + 1];
  const reach = rowPiece(cells.flatMap(({ piece }) => piece ?? []));
  const minus = textPiece('−', 'upright', pen);
  cells[open] = { piece: rowPiece([minus, bracketPiece('(', reach, pen)]), align: 'flex-end' };
  cells[close] = { piece: bracketPiece(')', reach, pen), align: 'flex-start' };
  return underlined(cells, pen.color, open, close);
}

export function longDivisionPiece([quotient = [], dividend = [], ...work]: Rows, pen: Pen): Piece {
  const result = { ...pen, color: colors.deep, bold: true };
  const divisor = cellPiece(dividend[0] ?? '', pen);
  const [, ...inside] = termCells(dividend.slice(1), pen);
  return gridPiece(
    [
      [{}, ...underlined([...termCells(quotient.slice(1), result), {}], pen.color)],
      [
        { piece: divisor && rowPiece([divisor, textPiece('', 'comma', pen)]) },
        { ruleLeft: pen.color },
        ...inside,
      ],
      ...work.map(([, ...terms], at) => [
        {},
        ...(at % 2 === 0 ? subtracted(terms, pen) : termCells(terms, at === work.length - 1 ? result : pen)),
      ]),
    ],
    pen,
    0,
  );
}

export function syntheticDivisionPiece([top = [], products = [], sums = []]: Rows, pen: Pen): Piece {
  const cellsOf = (row: readonly string[], rowPen: Pen): Cell[] =>
    row.map((text) => ({ piece: cellPiece(text, rowPen), align: 'flex-end' }));
  const walled = (cells: readonly Cell[], place: number): Cell[] =>
    cells.map((cell, at) => (at === place ? { ...cell, ruleLeft: pen.color } : cell));
  return gridPiece(
    [
      walled(cellsOf(top, pen), 1),
      underlined(walled(cellsOf(products, pen), 1), pen.color, 1),
      walled(cellsOf(sums, { ...pen, color: colors.deep, bold: true }), sums.length - 1),
    ],
    pen,
    0.4,
  );
}

export function stackedPiece(rows: Rows, pen: Pen): Piece {
  const lines = rows.map(([joiner = '', ...line], at): Cell[] => {
    const equals = line.includes('=') ? line.indexOf('=') : line.length;
    const cells: Cell[] = [
      ...termCells(line.slice(0, equals), pen),
      ...line.slice(equals).map((text): Cell => ({
        piece: text === '=' ? signPiece(text, pen) : cellPiece(text, pen),
        align: 'flex-end',
      })),
    ];
    // The sign applies to the whole line, so it stands apart from the first term.
    const sign = joiner && signPiece(joiner.replace('-', '−'), { ...pen, color: colors.deep, bold: true });
    const joined = sign ? rowPiece([highlightPiece(sign), textPiece('', 'comma', pen)]) : undefined;
    const whole = [{ piece: joined }, ...cells];
    return at === rows.length - 2 ? underlined(whole, pen.color) : whole;
  });
  return gridPiece(lines, pen, 0);
}
