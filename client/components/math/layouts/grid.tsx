import { layout, parse } from '@algebra-photo-solver/notation';
import { StyleSheet, View } from 'react-native';
import { isShortWord } from '../../../utils/spoken';
import { columnPiece, type Pen, type Piece, textPiece } from '../pieces';
import { inner } from '../typeset';

export type Rows = readonly (readonly string[])[];

/** Each rule is given by its colour. */
export interface Cell {
  readonly piece?: Piece;
  readonly align?: 'flex-start' | 'center' | 'flex-end';
  readonly fill?: string;
  readonly ruleUnder?: string;
  readonly ruleLeft?: string;
  readonly ruleThrough?: string;
}

/** In font sizes. */
const WIDEST_CELL = 9;
const WORDS_ON_A_LINE = /\S.{0,11}(?=\s|$)|\S+/g;
const SIGNS: Readonly<Record<string, string>> = { '-': '−', '+': '+', '=': '=' };

/** Maths, a lone sign or a few words, wrapped so that no cell crowds out the others. */
export function cellPiece(text: string, pen: Pen): Piece | undefined {
  if (text === '') return undefined;
  const parsed = parse(text);
  if (parsed.ok && !isShortWord(text))
    return inner(layout(parsed.tree).flat(), { ...pen, room: WIDEST_CELL * pen.size });
  const lines = (SIGNS[text] ?? text).match(WORDS_ON_A_LINE) ?? [text];
  const pieces = lines.map((line) => textPiece(line, 'upright', pen));
  return pieces.length > 1 ? columnPiece(pieces, 'center') : pieces[0];
}

/** Drawn a column at a time: the rows' heights are known, and flexbox gives each column its widest cell's width. */
export function gridPiece(rows: readonly (readonly Cell[])[], pen: Pen, gap: number): Piece {
  const [across, down] = [gap * pen.size, 0.14 * pen.size];
  const reach = (side: 'above' | 'below'): number[] =>
    rows.map((row) => Math.ceil(down + Math.max(0, ...row.map(({ piece }) => piece?.[side] ?? 0))));
  const [above, below] = [reach('above'), reach('below')];
  const count = Math.max(0, ...rows.map((row) => row.length));
  const columns = Array.from({ length: count }, (_, at) => rows.map((row): Cell => row[at] ?? {}));
  const height = [...above, ...below].reduce((total, part) => total + part, 0);
  return {
    element: (
      <View style={styles.grid}>
        {columns.map((column, columnAt) => (
          <View key={columnAt}>
            {column.map(({ piece, align = 'center', fill, ruleUnder, ruleLeft, ruleThrough }, at) => (
              <View
                key={at}
                style={{
                  height: above[at]! + below[at]!,
                  paddingTop: above[at]! - (piece?.above ?? 0),
                  paddingHorizontal: across,
                  alignItems: align,
                  backgroundColor: fill,
                }}
              >
                {piece?.element}
                {ruleUnder && <View style={[styles.under, { backgroundColor: ruleUnder }]} />}
                {ruleLeft && <View style={[styles.upright, { left: 0, backgroundColor: ruleLeft }]} />}
                {ruleThrough && (
                  <View style={[styles.upright, { left: '50%', backgroundColor: ruleThrough }]} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    ),
    above: height / 2,
    below: height / 2,
    width: columns.reduce(
      (total, column) => total + 2 * across + Math.max(...column.map(({ piece }) => piece?.width ?? 0)),
      0,
    ),
  };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', alignSelf: 'flex-start' },
  under: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  upright: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
