import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { webOnly } from '../theme';
import { PageFrame } from './PageFrame';

/** What surrounds each tab's page. A browser keeps the other tabs beneath the one in view, within the keyboard's reach. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.page, !focused && styles.beneath]}>
      <PageFrame>{children}</PageFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // Unlike `display: none`, this keeps a list's layout and its place.
  beneath: webOnly({ visibility: 'hidden' }),
});
