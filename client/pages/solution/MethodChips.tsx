import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { colors, pressedLook, radii, sizes, space, type } from '../../theme';

interface Props {
  labels: readonly string[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function MethodChips({ labels, chosen, onChoose }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  chips: { paddingHorizontal: space.md, gap: space.sm },
  chip: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.pale,
  },
  chosen: { backgroundColor: colors.ink },
  label: { ...type.label, fontSize: 14 },
  chosenLabel: { color: colors.white },
});
