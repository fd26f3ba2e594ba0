import { createElement, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { EmptyState } from '../components/EmptyState';
import { PillButton } from '../components/PillButton';
import { colors } from '../theme';
import type { LaterPages } from './laterPages';

const useLaterPages = create<{ pages: LaterPages | 'loading' | 'failed' }>(() => ({ pages: 'loading' }));

/** Half of the app's code. It is fetched right after the first page is drawn, so the rest then works offline. */
export function fetchLaterPages(): void {
  import('./laterPages').then(
    ({ LATER_PAGES }) => {
      useLaterPages.setState({ pages: LATER_PAGES });
      // Runs each page's modules in a task of its own, so that the first tap on it has only to draw.
      for (const load of Object.values(LATER_PAGES)) setTimeout(load);
    },
    () => useLaterPages.setState({ pages: 'failed' }),
  );
}

/** Not `React.lazy`: Suspense holds each page back for 300 ms, even one that has arrived. */
function standIn(name: keyof LaterPages): ComponentType {
  return function LaterPage(props: object): ReactElement {
    const { pages } = useLaterPages();
    if (pages === 'loading')
      return (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.deep} style={styles.waiting} />
      );
    if (pages !== 'failed') return createElement(pages[name]() as ComponentType, props);
    return (
      <EmptyState icon="wifi-off" message="No connection.">
        <PillButton label="Retry" tone="black" onPress={fetchLaterPages} />
      </EmptyState>
    );
  };
}

/** A page's component must keep its identity between renders. */
const standIns: Partial<Record<keyof LaterPages, ComponentType>> = {};

export function later(name: keyof LaterPages): () => ComponentType {
  return () => (standIns[name] ??= standIn(name));
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
