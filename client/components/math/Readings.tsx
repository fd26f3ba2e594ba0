import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { card, colors, pressedLook, sizes, space, type } from '../../theme';
import { guarded } from '../TapGuard';
import { MathText } from './MathText';

interface Props {
  readonly readings: readonly string[];
  readonly onPick: (text: string) => void;
}

/** The ways that a problem can be read, typeset, to pick from. Each button is named by its spoken maths. */
export function Readings({ readings, onPick }: Props): ReactElement {
  return (
    <View testID="readings" style={styles.readings}>
      <Text role="alert" style={type.label}>
        Which do you mean?
      </Text>
      <View style={styles.cards}>
        {readings.map((reading) => (
          <Pressable
            key={reading}
            role="button"
            onPress={guarded(() => onPick(reading))}
            style={({ pressed }) => [styles.reading, pressed && pressedLook]}
          >
            <MathText text={reading} size={20} centered />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { gap: space.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  reading: {
    ...card,
    borderColor: colors.deep,
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: space.sm,
  },
});
