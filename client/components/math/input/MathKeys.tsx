import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, radii, sizes } from '../../../theme';
import { typesetText } from '../typeset';
import { FRACTION, KEY_PAGES, type KeyPages } from './keys';
import type { MathInputControl } from './useMathInput';

const FRACTION_FACE = typesetText(FRACTION.face, { size: 15, color: colors.ink, bold: false }).element;
const PAGE_TURNS = [
  { face: '≤π…', label: 'More keys' },
  { face: 'x+…', label: 'First keys' },
] as const;

interface KeyProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly turnsPage?: boolean;
  readonly children: ReactNode;
}

/** Out of the tab order: with a hardware keyboard each of these is typed as it is. */
function KeyButton({ label, onPress, turnsPage, children }: KeyProps): ReactElement {
  return (
    <Pressable role="button" aria-label={label} tabIndex={-1} onPress={onPress} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.key, turnsPage && styles.turn, pressed && styles.pressed]}>{children}</View>
      )}
    </Pressable>
  );
}

/** Two rows of keys, low enough to sit on the phone's keyboard. On a 320 pt screen each is just a thumb wide. */
export function MathKeys({
  input,
  pages = KEY_PAGES,
}: {
  input: MathInputControl;
  pages?: KeyPages;
}): ReactElement {
  const [page, setPage] = useState<0 | 1>(0);
  function turn(): void {
    setPage(page === 0 ? 1 : 0);
    input.focus();
  }
  return (
    <View style={styles.keys}>
      {pages[page]?.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((key) => (
            <KeyButton key={key.label} label={key.label} onPress={() => input.pressKey(key)}>
              {key === FRACTION ? (
                FRACTION_FACE
              ) : (
                <Text
                  maxFontSizeMultiplier={key.face.length > 2 ? 1 : 1.3}
                  style={[
                    styles.face,
                    (key.face.includes('x') || /^[a-z]$/i.test(key.face)) && styles.italic,
                  ]}
                >
                  {key.face}
                </Text>
              )}
            </KeyButton>
          ))}
          {index > 0 && (
            <KeyButton label={PAGE_TURNS[page].label} turnsPage onPress={turn}>
              <Text allowFontScaling={false} style={styles.turnFace}>
                {PAGE_TURNS[page].face}
              </Text>
            </KeyButton>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { paddingHorizontal: 4, paddingTop: 4 },
  row: { flexDirection: 'row' },
  target: { flex: 1, minWidth: 0, minHeight: sizes.target, padding: 2 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  turn: { backgroundColor: colors.deep },
  pressed: { backgroundColor: colors.cell },
  face: { fontSize: 19, color: colors.ink },
  turnFace: { fontSize: 13, fontWeight: '700', color: colors.white },
  italic: { fontStyle: 'italic' },
});
