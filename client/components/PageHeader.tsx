import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space, type } from '../theme';
import { IconButton } from './IconButton';
import { useZoomRelief } from './useLargeText';

interface Props {
  title: string;
  /** Controls at the right end. */
  actions?: ReactNode;
  color?: string;
  /** False on a page that has its own Back button. */
  back?: boolean;
}

export function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** A tab's header ends in the gear; any other page's starts with Back. */
export function PageHeader({ title, actions, color = colors.ink, back = true }: Props): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const inTab = useIsInTab();
  const relief = useZoomRelief();
  const fontSize = (inTab ? type.title.fontSize : 20) * relief;
  const hasBack = back && !inTab;
  return (
    <View style={[styles.header, { marginTop: top }, !hasBack && { paddingLeft: space.lg * relief }]}>
      {hasBack && (
        <IconButton icon="arrow-left" label="Back" color={color} onPress={() => navigation.goBack()} />
      )}
      <Text
        role="heading"
        aria-level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={inTab ? 1.2 : 1.4}
        style={[styles.title, { color, fontSize }]}
      >
        {title}
      </Text>
      {actions}
      {inTab && (
        <IconButton
          icon="cog-outline"
          label="Settings"
          color={color}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.header,
    padding: space.xs,
  },
  title: { ...type.title, flex: 1, minWidth: 0 },
});
