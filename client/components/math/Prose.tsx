import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { type Box, layout, type ProsePart, speak, splitProse } from '@algebra-photo-solver/notation';
import { colors } from '../../theme';
import { type Pen, type Piece, rowPiece, textPiece } from './pieces';
import { Term } from './Term';
import { termsOf, typeset } from './typeset';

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

function spaced({ text, role }: TextBox): string {
  return role === 'operator' || role === 'joiner' ? `\u00a0${text} ` : role === 'comma' ? `${text} ` : text;
}

/** Words and terms to wrap between. Punctuation stays with the maths before it. */
function unbreakablePieces(parts: readonly ProsePart[], pen: Pen): Piece[] {
  const groups: Piece[][] = [];
  for (const part of parts) {
    if (part.kind === 'maths') {
      groups.push(...termsOf(boxesOf(part)).map((term) => [typeset(term, pen)]));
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

/** A sentence with its maths typeset. */
export const Prose = memo(function Prose(props: TextLook & { readonly text: string }): ReactElement {
  const { text, size = 16, color = colors.ink, bold = false, centered = false, testID } = props;
  const { fontScale } = useWindowDimensions();
  const parts = splitProse(text);
  const boxes = parts.flatMap(boxesOf);

  if (boxes.every((box) => box.kind === 'text')) {
    const font = { fontSize: size, lineHeight: size * 1.35, color };
    return (
      <Text
        testID={testID}
        style={[styles.sentence, font, bold && styles.bold, centered && styles.centeredText]}
      >
        {boxes.map((box, at) =>
          box.role === 'variable' ? (
            <Text key={at} style={styles.italic}>
              {box.text}
            </Text>
          ) : (
            spaced(box)
          ),
        )}
      </Text>
    );
  }

  const spoken = parts.map((part) => (part.kind === 'words' ? part.text : speak(part.tree))).join('');
  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      testID={testID}
      style={[styles.flow, centered && styles.centeredFlow]}
    >
      {unbreakablePieces(parts, { size: size * fontScale, color, bold }).map((piece, at) => {
        // Equal room above and below the axis lets flexbox line up each wrapped line by centring it.
        const reach = Math.max(piece.above, piece.below + size * fontScale * 0.12);
        return (
          <View key={at} style={[styles.word, { height: 2 * reach }]}>
            <Term piece={piece} above={reach} />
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
