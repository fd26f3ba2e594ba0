import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { choiceKeys } from '../components/choiceKeys';
import { Icon, type IconName } from '../components/Icon';
import { useZoomRelief } from '../components/useLargeText';
import { colors, pressedLook, radii, space, webOnly } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Solve: 'camera-outline',
  Calculator: 'calculator-variant-outline',
  Study: 'school-outline',
  History: 'history',
};

const LIGHT = {
  bar: colors.white,
  line: colors.divider,
  idle: colors.muted,
  on: colors.deep,
  pill: colors.pale,
};
const DARK = {
  bar: colors.black,
  line: colors.black,
  idle: colors.silver,
  on: colors.white,
  pill: colors.charcoal,
};

/** Black under the camera, white elsewhere. Unlike the stock bar, it grows with the system's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const look = state.routes[state.index]?.name === 'Solve' ? DARK : LIGHT;
  const relief = useZoomRelief();
  const fontSize = 12 * Math.sqrt(relief);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: look.bar, borderColor: look.line },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const color = selected ? look.on : look.idle;
        const open = (): void => navigation.navigate(name);
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={open}
            {...choiceKeys(open)}
            style={({ pressed }) => [styles.tab, pressed && pressedLook]}
          >
            <View style={[styles.pill, { width: 54 * relief }, selected && { backgroundColor: look.pill }]}>
              <Icon name={ICONS[name as keyof TabRoutes]} size={22} color={color} />
            </View>
            <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={[styles.label, { color, fontSize }]}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // `order` draws it last in a browser, where it comes first.
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, ...webOnly({ order: 1 }) },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  pill: { maxWidth: '100%', alignItems: 'center', paddingVertical: 3, borderRadius: radii.pill },
  label: { marginTop: 2, fontWeight: '600' },
});
