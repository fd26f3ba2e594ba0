import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { card, colors, pressedLook, space, type } from '../theme';
import { Icon, type IconName } from './Icon';
import { guarded } from './TapGuard';

interface Props {
  title: string;
  detail: string;
  icon: IconName;
  onPress: () => void;
  /** For a screen reader, in place of the title and detail. */
  label?: string;
  tone?: keyof typeof TONES;
}

const TONES = {
  plain: { title: colors.ink, icon: colors.muted, surface: {} },
  blue: {
    title: colors.ink,
    icon: colors.deep,
    surface: { backgroundColor: colors.mist, borderColor: colors.cell },
  },
  danger: { title: colors.redText, icon: colors.redText, surface: {} },
};

/** A bordered card that does one thing when it is tapped. */
export function ActionRow({ title, detail, icon, onPress, label, tone = 'plain' }: Props): ReactElement {
  const look = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={label ?? `${title}, ${detail}`}
      onPress={guarded(onPress)}
      style={({ pressed }) => [styles.row, look.surface, pressed && pressedLook]}
    >
      <View style={styles.words}>
        <Text style={[type.label, { color: look.title }]}>{title}</Text>
        <Text style={type.caption}>{detail}</Text>
      </View>
      <Icon name={icon} size={22} color={look.icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
});
