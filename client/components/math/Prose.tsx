import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { type Box, layout, type ProsePart, splitProse } from '@algebra-photo-solver/notation';
import { colors } from '../../theme';
import { spokenSentence } from '../../utils/spoken';
import { type Pen, type Piece, rowPiece, textPiece } from './pieces';
import { Term, widthThatFits } from './Term';
import { typeset } from './typeset';
import { useFit } from './useFit';
import { termsOf } from './wrapping';

export interface TextLook {
  readonly size?: number;
  readonly color?: string;
  readonly bold?: boolean;
  readonly centered?: boolean;
  readonly testID?: string;
}

type TextBox = Extract<Box, { kind: 'text' }>;

function boxesOf(part: ProsePart): Box[] {
  return part.kind === 'words'
    ? [{ kind: 'text', text: part.text, role: 'upright' }]
    : layout(part.tree).flat();
}

interface ProsePen extends Pen {
  /** Maths up to this wide moves to the next line whole, rather than breaking at a sign. */
  readonly widestUnbroken: number;
}

function staysWhole(part: ProsePart, pen: ProsePen): boolean {
  return part.kind === 'maths' && typeset(boxesOf(part), pen).width <= pen.widestUnbroken;
}

function spaced({ text, role }: TextBox, gap: string): string {
  if (role === 'operator' || role === 'joiner') return `\u00a0${text}${gap}`;
  return role === 'comma' ? text + gap : text;
}

/** Maths with nothing stacked or raised is set as running text. */
function runningText(part: ProsePart, pen: ProsePen): ReactNode[] {
  const gap = staysWhole(part, pen) ? '\u00a0' : ' ';
  return (boxesOf(part) as TextBox[]).map((box, at) =>
    box.role === 'variable' ? (
      <Text key={at} style={styles.italic}>
        {box.text}
      </Text>
    ) : (
      spaced(box, gap)
    ),
  );
}

/** Words and terms to wrap between. Punctuation stays with the maths before it, and only a wide term shrinks. */
function unbreakablePieces(parts: readonly ProsePart[], pen: ProsePen, widePen: Pen): Piece[] {
  const groups: Piece[][] = [];
  for (const part of parts) {
    if (part.kind === 'maths') {
      const terms = staysWhole(part, pen) ? [boxesOf(part)] : termsOf(boxesOf(part));
      for (const term of terms) {
        const piece = typeset(term, pen);
        groups.push([piece.width > widthThatFits() ? typeset(term, widePen) : piece]);
      }
      continue;
    }
    for (const word of part.text.match(/\S* |\S+/g) ?? []) {
      const piece = textPiece(word.replace(' ', '\u00a0'), 'upright', pen);
      const last = groups[groups.length - 1];
      if (last && /^[.,;:?!]* ?$/.test(word)) last.push(piece);
      else groups.push([piece]);
    }
  }
  return groups.map(rowPiece);
}

interface Props extends TextLook {
  readonly text: string;
  /** The width of its lines, where that is known to be more than a card's. */
  readonly room?: number;
}

/** A sentence with its maths typeset. */
export const Prose = memo(function Prose(props: Props): ReactElement {
  const { text, size = 16, color = colors.ink, bold = false, centered = false, testID } = props;
  const { fontScale } = useWindowDimensions();
  const [fit, refit] = useFit(text, size);
  const parts = splitProse(text);
  const pen = { size: size * fontScale, color, bold, widestUnbroken: props.room ?? widthThatFits() + 40 };

  if (parts.flatMap(boxesOf).every((box) => box.kind === 'text')) {
    const font = { fontSize: size, lineHeight: size * 1.35, color };
    return (
      <Text
        testID={testID}
        style={[styles.sentence, font, bold && styles.bold, centered && styles.centeredText]}
      >
        {parts.map((part) => runningText(part, pen))}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSentence(text)}
      testID={testID}
      style={[styles.flow, centered && styles.centeredFlow]}
    >
      {unbreakablePieces(parts, pen, { ...pen, ...fit }).map((piece, at) => {
        // Equal room above and below the axis lets flexbox line up each wrapped line by centring it.
        const reach = Math.max(piece.above, piece.below + pen.size * 0.12);
        return (
          <View key={at} style={[styles.word, { height: 2 * reach }]}>
            <Term piece={piece} above={reach} pen={{ ...pen, room: fit.room }} onOverflow={refit} />
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  sentence: { flexShrink: 1 },
  italic: { fontStyle: 'italic' },
  bold: { fontWeight: '700' },
  centeredText: { textAlign: 'center' },
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  centeredFlow: { justifyContent: 'center' },
  word: { maxWidth: '100%' },
});
