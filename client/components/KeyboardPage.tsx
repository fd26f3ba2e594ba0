import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';
import { raiseToasts } from './Toast';

interface Props {
  color: string;
  /** Where toasts go, clear of the fields and the keyboard. */
  toastTop?: number;
  children: ReactNode;
}

/** A page with a text field. It shrinks above the keyboard, which on edge-to-edge Android would also cover it. */
export function KeyboardPage({ color, toastTop = space.xs, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => raiseToasts(toastTop), [toastTop]));
  return (
    <View style={[styles.fill, { paddingBottom: bottom, backgroundColor: color }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
