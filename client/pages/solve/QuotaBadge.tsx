import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useNow } from '../../components/useNow';
import { usePlan } from '../../stores/account';
import { colors, pressedLook, sizes, space, type } from '../../theme';
import { describeReset } from '../../utils/resetTime';

export function QuotaBadge(): ReactElement {
  const navigation = useNavigation();
  const { isPremium, freeSolvesLeft, resetsAt } = usePlan();
  const now = useNow();

  if (isPremium) {
    return (
      <View style={[styles.badge, styles.premium]}>
        <Icon name="crown-outline" size={18} />
        <Text style={[styles.count, styles.ink]}>Premium</Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens Premium"
      onPress={() => navigation.navigate('Paywall')}
      style={({ pressed }) => [styles.badge, styles.free, pressed && pressedLook]}
    >
      <Text
        maxFontSizeMultiplier={1.5}
        style={styles.count}
      >{`Free solves left today: ${freeSolvesLeft}`}</Text>
      <Text maxFontSizeMultiplier={1.5} style={styles.reset}>
        {describeReset(resetsAt, now)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: 24,
  },
  free: { minHeight: sizes.target, borderWidth: 1, borderColor: colors.muted, backgroundColor: colors.smoke },
  premium: { flexDirection: 'row', gap: 6, minHeight: 32, backgroundColor: colors.pale },
  count: { ...type.label, fontSize: 14, textAlign: 'center', color: colors.white },
  ink: { color: colors.ink },
  reset: { fontSize: 12, textAlign: 'center', color: colors.silver },
});
