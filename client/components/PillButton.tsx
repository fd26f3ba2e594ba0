import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Text, type StyleProp, type ViewStyle } from 'react-native';
import { colors, disabledLook, pressedLook, sizes, space, type } from '../theme';
import { Icon, type IconName } from './Icon';
import { guarded } from './TapGuard';
import { useZoomRelief } from './useLargeText';

const TONES = {
  primary: { fill: colors.deep, border: colors.deep, text: colors.white },
  outline: { fill: colors.white, border: colors.ink, text: colors.ink },
  white: { fill: colors.white, border: colors.white, text: colors.ink },
  black: { fill: colors.ink, border: colors.ink, text: colors.white },
  charcoal: { fill: colors.charcoal, border: colors.charcoal, text: colors.white },
  danger: { fill: colors.red, border: colors.red, text: colors.white },
  link: { fill: 'transparent', border: 'transparent', text: colors.deep },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** For a row of lesser actions. */
  small?: boolean;
  /** Takes up the spare width of its row. */
  grow?: boolean;
  disabled?: boolean;
  /** Shows a spinner and takes no presses, but keeps the keyboard's focus. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton(props: Props): ReactElement {
  const { label, onPress, tone = 'primary', icon, small, grow, disabled, busy, style } = props;
  const { fill, border, text } = TONES[tone];
  // A zoomed browser has room for two pills in a row only if they are bare.
  const bare = useZoomRelief() < 1 && !small;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : guarded(onPress)}
      style={({ pressed }) => [
        styles.pill,
        small && styles.small,
        grow && styles.grow,
        bare && styles.bare,
        { backgroundColor: fill, borderColor: border },
        style,
        pressed && pressedLook,
        disabled && disabledLook,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !busy && !bare && <Icon name={icon} size={small ? 18 : 20} color={text} />}
      <Text style={[styles.label, small && styles.smallLabel, { color: text }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: 26,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.md, gap: 6 },
  grow: { flexGrow: 1, paddingHorizontal: space.md },
  bare: { paddingHorizontal: space.md },
  label: { ...type.label, flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: 14 },
});
