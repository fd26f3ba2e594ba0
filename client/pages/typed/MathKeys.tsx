import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { MATH_KEYS, type MathKey } from './insertKey';

const MARGIN = 4;

/** Out of the tab order: with a hardware keyboard each of these is typed as it is. */
export function MathKeys({ onKey }: { onKey: (key: MathKey) => void }): ReactElement {
  const columns = Math.floor((useWindowDimensions().width - 2 * MARGIN) / sizes.target);
  return (
    <View style={styles.keys}>
      {MATH_KEYS.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.slice(0, columns).map((key) => (
            <Pressable
              key={key.label}
              role="button"
              aria-label={key.label}
              tabIndex={-1}
              onPress={() => onKey(key)}
              style={styles.target}
            >
              {({ pressed }) => (
                <View style={[styles.key, pressed && styles.pressed]}>
                  <Text
                    maxFontSizeMultiplier={1.3}
                    style={[styles.face, key.face.includes('x') && styles.italic]}
                  >
                    {key.face}
                  </Text>
                </View>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { paddingHorizontal: MARGIN, paddingTop: MARGIN },
  row: { flexDirection: 'row' },
  target: { flex: 1, minWidth: sizes.target, minHeight: sizes.target, padding: 2 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  pressed: { backgroundColor: colors.cell },
  face: { fontSize: 19, color: colors.ink },
  italic: { fontStyle: 'italic' },
});
