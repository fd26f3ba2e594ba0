import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { holdFocus } from '../services/focus';
import { webOnly } from '../theme';

/** What surrounds each page. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const page = useRef<View>(null);
  const focused = useIsFocused();
  useFocusEffect(useCallback(() => holdFocus(page.current), []));
  return (
    <View ref={page} tabIndex={-1} style={[styles.page, !focused && styles.beneath]}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // Out of a browser keyboard's reach. Unlike `display: none`, this keeps a list's layout and its place.
  beneath: webOnly({ visibility: 'hidden' }),
});
