import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from '../../../components/Icon';
import { guarded } from '../../../components/TapGuard';
import { colors, pressedLook, sizes, type } from '../../../theme';

interface Props {
  text: string;
  /** Tells it from the same link on the other steps. */
  label: string;
  isOpen: boolean;
  onToggle: () => void;
}

export function Opener({ text, label, isOpen, onToggle }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isOpen}
      onPress={guarded(onToggle)}
      style={({ pressed }) => [styles.opener, pressed && pressedLook]}
    >
      <Text style={styles.text}>{text}</Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.deep} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target, maxWidth: '100%', gap: 2 },
  text: { ...type.label, flexShrink: 1, fontSize: 14, color: colors.deep },
});
