import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { holdFocus } from '../services/focus';

/** What surrounds each page. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const page = useRef<View>(null);
  useFocusEffect(useCallback(() => holdFocus(page.current), []));
  return (
    <View ref={page} tabIndex={-1} style={styles.page}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
