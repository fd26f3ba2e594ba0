import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradient, space } from '../theme';

interface Props {
  children: ReactNode;
  /** The buttons, which stay in view below the content. */
  footer: ReactNode;
}

/** A page on the blue gradient, with its content centred. */
export function Backdrop({ children, footer }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradient} style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg, gap: space.sm },
});
