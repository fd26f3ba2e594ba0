import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { confirm } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/HeaderAction';
import { List } from '../../components/List';
import { Page } from '../../components/Page';
import { PillButton } from '../../components/PillButton';
import { showToast } from '../../components/Toast';
import type { TabPageProps } from '../../navigation/routes';
import { deleteAllSolves } from '../../stores/deleteSolves';
import { useHistory } from '../../stores/history';
import { colors, space, type } from '../../theme';
import { countOfSolves, groupByDay, nameOfDay, type HistoryRow } from './days';
import { SolveRow } from './SolveRow';

async function clearAll(): Promise<void> {
  const sure = await confirm({
    title: 'Clear all solves?',
    message: 'This deletes every solve and its photo from this device. It cannot be undone.',
    confirmLabel: 'Clear all',
  });
  if (sure) await deleteAllSolves();
}

export function HistoryPage({ navigation }: TabPageProps<'History'>): ReactElement {
  // A new solve's own page is drawn first.
  const { solves, loaded } = useDeferredValue(useHistory());
  const rows = useMemo(() => groupByDay(solves), [solves]);
  // Drawn again on each visit, so that "Today" moves on.
  const focused = useIsFocused();

  if (rows.length === 0) {
    return (
      <Page title="History" scroll={false}>
        {loaded ? (
          <EmptyState icon="history" message="No solves yet — snap a problem on the Solve tab.">
            <PillButton
              label="Snap a problem"
              icon="camera-outline"
              onPress={() => navigation.navigate('Solve')}
            />
          </EmptyState>
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.deep} style={styles.loading} />
        )}
      </Page>
    );
  }

  return (
    <Page title="History" scroll={false} actions={<ClearAll />}>
      <List
        testID="solves"
        data={rows}
        extraData={focused}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

function ClearAll(): ReactElement {
  const onPress = (): void =>
    void clearAll().catch(() => showToast("Couldn't delete every solve from this device."));
  return <HeaderAction label="Clear all" icon="delete-sweep-outline" onPress={onPress} />;
}

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  if (item.kind === 'solve') return <SolveRow solve={item.solve} />;
  return (
    <View style={styles.day}>
      <Text role="heading" aria-level={2} style={type.heading}>
        {nameOfDay(item.date, new Date())}
      </Text>
      <Text style={type.caption}>{countOfSolves(item.count)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1 },
  list: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
});
