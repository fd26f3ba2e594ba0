import { parse, print } from '@algebra-photo-solver/notation';
import { View } from 'react-native';
import { colors } from '../../../theme';
import type { Pen, Piece } from '../pieces';
import { type Cell, cellPiece, gridPiece, type Rows } from './grid';

const SIGN_FILLS: Readonly<Record<string, string>> = { '+': colors.greenFill, '-': colors.redFill };

export function tablePiece(rows: Rows, pen: Pen): Piece {
  const cells = rows.map((row, at) =>
    row.map((text, place): Cell => ({
      piece: cellPiece(text, pen),
      fill: at === 0 ? colors.pale : undefined,
      ruleUnder: colors.cell,
      ruleLeft: place > 0 ? colors.cell : undefined,
    })),
  );
  return gridPiece(cells, pen, 0.45);
}

/** "-2 < x < 1" is from -2 to 1, and an end that runs on for ever is ''. */
function endsOf(interval: string): readonly [from: string, to: string] | null {
  const parsed = parse(interval);
  if (!parsed.ok || parsed.tree.kind !== 'relation') return null;
  const [first = '', second = '', third] = parsed.tree.sides.map((side) => print(side));
  if (third !== undefined) return [first, third];
  return parsed.tree.signs[0] === '<' ? ['', second] : [second, ''];
}

/** The numbers around and between intervals that follow on from one another, or null if they do not. */
function boundariesOf(intervals: readonly string[]): string[] | null {
  const ends = intervals.map(endsOf);
  if (!ends.every((each, at) => each && (at === 0 || each[0] === ends[at - 1]?.[1]))) return null;
  return [ends[0]?.[0] ?? '', ...ends.map((each) => each?.[1] ?? '')];
}

/** A boundary's number takes no room of its own, so that each sign stands midway between two lines. */
function overhanging(piece: Piece): Piece {
  const { width, element } = piece;
  return {
    ...piece,
    width: 0,
    element: (
      <View style={{ width: 2 * width, marginHorizontal: -width, alignItems: 'center' }}>{element}</View>
    ),
  };
}

/** Signs between the boundary numbers, as on a number line. That is half as wide as a head for each interval. */
export function signChartPiece(rows: Rows, pen: Pen): Piece {
  const [[, ...intervals] = [], ...factors] = rows;
  const boundaries = boundariesOf(intervals);
  if (!boundaries) return tablePiece(rows, pen);
  const woven = (atBoundary: (text: string) => Cell, between: (at: number) => Cell): Cell[] =>
    boundaries.flatMap((text, at) => [
      ...(text === '' ? [] : [atBoundary(text)]),
      ...(at < intervals.length ? [between(at)] : []),
    ]);
  const bold = { ...pen, bold: true };
  const widthOf = (at: number): number => cellPiece(boundaries[at] ?? '', bold)?.width ?? pen.size;
  const head = woven(
    (text) => ({ piece: overhanging(cellPiece(text, bold)!) }),
    (at) => {
      const width = (widthOf(at) + widthOf(at + 1) - pen.size) / 2;
      return { piece: { element: <View style={{ minWidth: width }} />, width, above: 0, below: 0 } };
    },
  );
  const body = factors.map(([factor = '', ...signs], row): Cell[] => {
    const isWhole = row === factors.length - 1;
    return [
      { piece: cellPiece(factor, pen), align: 'flex-start' },
      ...woven(
        () => ({ ruleThrough: colors.muted }),
        (at) => ({
          piece: cellPiece(signs[at] ?? '', isWhole ? bold : pen),
          fill: isWhole ? SIGN_FILLS[signs[at] ?? ''] : undefined,
        }),
      ),
    ];
  });
  const lines = [[{}, ...head], ...body];
  const isRuled = (at: number): boolean => at === 0 || at === lines.length - 2;
  return gridPiece(
    lines.map((line, at) =>
      line.map((cell) => ({ ...cell, ruleUnder: isRuled(at) ? pen.color : undefined })),
    ),
    pen,
    0.25,
  );
}
