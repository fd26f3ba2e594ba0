import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TextRole } from '@algebra-photo-solver/notation';
import { colors } from '../../theme';

export interface Pen {
  /** The font size, with the system's text scale already applied. */
  readonly size: number;
  readonly color: string;
  readonly bold: boolean;
  /** The width at which what is inside a fraction, root or bracket wraps. */
  readonly room?: number;
  /** The letter that stands for a place still to be filled. */
  readonly gap?: string;
}

/**
 * Drawn maths, and how far it reaches above and below the axis that fraction bars and minus signs share.
 * Heights follow from the font size, so nothing waits for a layout pass. Flexbox settles the widths; `width` is a guess.
 */
export interface Piece {
  readonly element: ReactElement;
  readonly above: number;
  readonly below: number;
  readonly width: number;
}

/** The maths axis lies a little below the middle of a line of text. */
const TEXT_ABOVE = 0.68;
const TEXT_BELOW = 0.56;
const SPACING: Readonly<Record<TextRole, readonly [before: number, after: number]>> = {
  upright: [0, 0],
  variable: [0.02, 0.05],
  name: [0.08, 0.04],
  operator: [0.24, 0.24],
  joiner: [0.5, 0.5],
  comma: [0, 0.4],
};

function strokeOf({ size, bold }: Pen): number {
  return Math.max(1, size * (bold ? 0.09 : 0.065));
}

export function textPiece(text: string, role: TextRole, { size, color, bold }: Pen): Piece {
  const [before, after] = SPACING[role];
  const height = size * (TEXT_ABOVE + TEXT_BELOW);
  const font = {
    fontSize: size,
    lineHeight: height,
    height,
    color,
    marginLeft: before * size,
    paddingRight: after * size,
  };
  return {
    element: (
      <Text
        allowFontScaling={false}
        style={[styles.text, font, role === 'variable' && styles.italic, bold && styles.bold]}
      >
        {text}
      </Text>
    ),
    above: size * TEXT_ABOVE,
    below: size * TEXT_BELOW,
    width: size * (text.length * 0.6 + before + after),
  };
}

/** Pieces side by side, on one axis. */
export function rowPiece(pieces: readonly Piece[]): Piece {
  if (pieces.length === 1) return pieces[0] as Piece;
  const above = Math.max(0, ...pieces.map((piece) => piece.above));
  return {
    element: (
      <View style={styles.row}>
        {pieces.map((piece, at) =>
          piece.above === above ? (
            <Fragment key={at}>{piece.element}</Fragment>
          ) : (
            <View key={at} style={{ marginTop: above - piece.above }}>
              {piece.element}
            </View>
          ),
        )}
      </View>
    ),
    above,
    below: Math.max(0, ...pieces.map((piece) => piece.below)),
    width: pieces.reduce((total, piece) => total + piece.width, 0),
  };
}

export function fractionPiece(numerator: Piece, denominator: Piece, pen: Pen): Piece {
  const bar = Math.round(strokeOf(pen));
  const inset = { paddingHorizontal: pen.size * 0.12 };
  return {
    element: (
      <View style={[styles.fraction, { marginHorizontal: pen.size * 0.1 }]}>
        <View style={inset}>{numerator.element}</View>
        <View style={[styles.bar, { height: bar, backgroundColor: pen.color }]} />
        <View style={inset}>{denominator.element}</View>
      </View>
    ),
    above: numerator.above + numerator.below + bar / 2,
    below: denominator.above + denominator.below + bar / 2,
    width: Math.max(numerator.width, denominator.width) + pen.size * 0.44,
  };
}

/** Moves a piece up from the axis, or down if `rise` is negative. */
export function shiftedPiece(piece: Piece, rise: number): Piece {
  return { ...piece, above: piece.above + rise, below: piece.below - rise };
}

function outlinePiece(path: string, width: number, around: Pick<Piece, 'above' | 'below'>, pen: Pen): Piece {
  const { above, below } = around;
  return {
    element: (
      <Svg width={width} height={above + below} style={styles.outline}>
        <Path d={path} stroke={pen.color} strokeWidth={strokeOf(pen)} strokeLinejoin="round" fill="none" />
      </Svg>
    ),
    above,
    below,
    width,
  };
}

export function radicalPiece(index: Piece | null, radicand: Piece, pen: Pen): Piece {
  const { size, color } = pen;
  const bar = Math.round(strokeOf(pen));
  const gap = size * 0.06;
  const above = radicand.above + bar + gap;
  const [width, foot] = [size * 0.6, above + radicand.below - size * 0.12];
  const hook = foot - size * 0.45;
  const path = `M1 ${hook + size * 0.08}L${width * 0.24} ${hook}L${width * 0.52} ${foot}L${width - 1} ${gap + bar / 2}H${width}`;
  const covered: Piece = {
    element: (
      <View
        style={{
          marginTop: gap,
          marginRight: size * 0.08,
          borderTopWidth: bar,
          borderColor: color,
          paddingHorizontal: size * 0.06,
        }}
      >
        {radicand.element}
      </View>
    ),
    above,
    below: radicand.below,
    width: radicand.width + size * 0.2,
  };
  const radical = [outlinePiece(path, width, covered, pen), covered];
  if (!index) return rowPiece(radical);
  const tucked = {
    ...index,
    element: <View style={{ marginLeft: size * 0.18, marginRight: -width * 0.5 }}>{index.element}</View>,
  };
  return rowPiece([shiftedPiece(tucked, above - hook + index.below), ...radical]);
}

/** A bracket or bar as tall as what it encloses. */
export function bracketPiece(bracket: string, content: Pick<Piece, 'above' | 'below'>, pen: Pen): Piece {
  const height = content.above + content.below;
  const width = Math.min(pen.size * 0.3 + height * 0.06, pen.size * 0.55);
  const [top, bottom, middle] = [pen.size * 0.14, height - pen.size * 0.06, height / 2 + pen.size * 0.04];
  const across = (share: number): number => width * ('([{'.includes(bracket) ? share : 1 - share);
  const [tip, back, waist] = [across(0.85), across(0.3), across(0.5)];
  const path =
    bracket === '|'
      ? `M${waist} ${top}V${bottom}`
      : '[]'.includes(bracket)
        ? `M${tip} ${top}H${back}V${bottom}H${tip}`
        : '{}'.includes(bracket)
          ? `M${tip} ${top}C${across(0.1)} ${top} ${tip} ${middle} ${across(0.1)} ${middle}C${tip} ${middle} ${across(0.1)} ${bottom} ${tip} ${bottom}`
          : `M${tip} ${top}Q${across(-0.3)} ${middle} ${tip} ${bottom}`;
  return outlinePiece(path, width, content, pen);
}

export function overlinePiece(content: Piece, pen: Pen): Piece {
  const bar = { top: pen.size * 0.08, height: Math.round(strokeOf(pen)), backgroundColor: pen.color };
  return {
    ...content,
    element: (
      <View>
        {content.element}
        <View style={[styles.overline, bar]} />
      </View>
    ),
  };
}

/** Pieces one under another, with the axis through the middle of them all. */
export function columnPiece(rows: readonly Piece[], alignItems: 'center' | 'flex-start'): Piece {
  const height = rows.reduce((total, row) => total + row.above + row.below, 0);
  return {
    element: (
      <View style={{ alignItems }}>
        {rows.map((row, at) => (
          <Fragment key={at}>{row.element}</Fragment>
        ))}
      </View>
    ),
    above: height / 2,
    below: height / 2,
    width: Math.max(...rows.map((row) => row.width)),
  };
}

export function highlightPiece(content: Piece): Piece {
  return { ...content, element: <View style={styles.highlight}>{content.element}</View> };
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false, flexShrink: 0 },
  outline: { flexShrink: 0 },
  italic: { fontStyle: 'italic' },
  bold: { fontWeight: '700' },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fraction: { alignItems: 'center' },
  overline: { position: 'absolute', left: 1, right: 0 },
  bar: { alignSelf: 'stretch' },
  highlight: { backgroundColor: colors.highlight, borderRadius: 4 },
});
