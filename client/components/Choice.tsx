import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { card, colors, pressedLook, sizes, space } from '../theme';
import { choiceKeys } from './choiceKeys';
import { Icon } from './Icon';

interface Props {
  label: string;
  chosen: boolean;
  onChoose: () => void;
  children: ReactNode;
}

/** One card of a `radiogroup`. */
export function Choice({ label, chosen, onChoose, children }: Props): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onChoose}
      {...choiceKeys(onChoose)}
      style={({ pressed }) => [styles.choice, chosen && styles.chosen, pressed && pressedLook]}
    >
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? colors.deep : colors.muted}
      />
      <View style={styles.content}>{children}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  choice: {
    ...card,
    flexGrow: 1,
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  chosen: { borderColor: colors.deep, backgroundColor: colors.mist },
  content: { flexGrow: 1, flexShrink: 1 },
});
