import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../theme';
import { PageHeader, useIsInTab } from './PageHeader';

interface Props {
  title: string;
  children: ReactNode;
  /** Controls at the right end of the header. */
  actions?: ReactNode;
  /** False for a page that brings its own list or fixed layout, and its own padding. */
  scroll?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

/** A white page with its header, clear of the status and home bars. */
export function Page({ title, children, actions, scroll = true, footer }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const inTab = useIsInTab();
  return (
    <View style={[styles.page, !inTab && { paddingBottom: bottom }]}>
      <PageHeader title={title} actions={actions} />
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.white },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.md },
  fixed: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
