import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { guarded } from '../../components/TapGuard';
import { colors, pressedLook, radii, sizes, type } from '../../theme';

interface Props {
  labels: readonly string[];
  chosen: number | null;
  onChoose: (index: number | null) => void;
}

/** Any more would push the steps off a small screen. */
const SHOWN_AT_FIRST = 3;

/** The ways and tasks that are not on show. The chip of the one that is leads back. */
export function MethodChips({ labels, chosen, onChoose }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const isCut = !showsAll && labels.length > SHOWN_AT_FIRST;
  const chips = labels
    .slice(0, isCut ? SHOWN_AT_FIRST - 1 : undefined)
    .map((label, at) =>
      at === chosen
        ? { label: 'Back to the first way', onPress: () => onChoose(null) }
        : { label, onPress: () => onChoose(at) },
    );
  if (isCut) chips.push({ label: `${labels.length - chips.length} more…`, onPress: () => setShowsAll(true) });
  return (
    <View role="group" aria-label="Other ways and tasks" style={styles.chips}>
      {chips.map(({ label, onPress }, at) => (
        <Pressable
          key={at}
          role="button"
          onPress={guarded(onPress)}
          style={({ pressed }) => [styles.chip, at === chosen && styles.back, pressed && pressedLook]}
        >
          <Text style={[styles.label, at === chosen && styles.backLabel]}>{label}</Text>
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
  back: { backgroundColor: colors.ink },
  label: { ...type.label, fontSize: 13, textAlign: 'center' },
  backLabel: { color: colors.white },
});
