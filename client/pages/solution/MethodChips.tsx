import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, pressedLook, radii, sizes, type } from '../../theme';

interface Props {
  labels: readonly string[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function MethodChips({ labels, chosen, onChoose }: Props): ReactElement {
  return (
    <View style={styles.chips}>
      {labels.map((label, index) => (
        <Pressable
          key={label}
          role="button"
          aria-pressed={index === chosen}
          accessibilityState={{ selected: index === chosen }}
          onPress={() => onChoose(index)}
          style={({ pressed }) => [styles.chip, index === chosen && styles.chosen, pressed && pressedLook]}
        >
          <Text style={[styles.label, index === chosen && styles.chosenLabel]}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minHeight: sizes.target,
    justifyContent: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.pale,
  },
  chosen: { backgroundColor: colors.ink },
  label: { ...type.label, fontSize: 13, textAlign: 'center' },
  chosenLabel: { color: colors.white },
});
