import type { ResultFormat } from '@algebra-photo-solver/calculator';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSettings } from '../../stores/settings';
import { useTape, type CalcEntry } from '../../stores/tape';
import { space, type } from '../../theme';
import { TapeRow } from './TapeRow';

interface Props {
  rows: readonly CalcEntry[];
  format: ResultFormat;
}

const Rows = memo(function Rows({ rows, format }: Props): ReactElement {
  const list = useRef<FlashListRef<CalcEntry>>(null);
  const newest = rows[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newest]);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="always"
      data={rows}
      extraData={format}
      nestedScrollEnabled
      drawDistance={100}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TapeRow row={item} format={format} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.rows}
    />
  );
});

export function Tape(): ReactElement {
  // Deferred, so that "=" and the format key paint the result before the list is drawn again.
  const rows = useDeferredValue(useTape((state) => state.rows));
  const format = useDeferredValue(useSettings((state) => state.resultFormat));
  const loaded = useTape((state) => state.loaded);
  useEffect(() => void useTape.getState().load(), []);

  return (
    <View role="region" aria-label="Tape" style={styles.tape}>
      {rows.length > 0 && <Rows rows={rows} format={format} />}
      {rows.length === 0 && loaded && (
        <Text maxFontSizeMultiplier={1.3} style={styles.empty}>
          Your tape is empty. Press = to keep a calculation here.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tape: { flexGrow: 4, flexBasis: 52 },
  rows: { paddingBottom: space.xs },
  empty: { ...type.caption, margin: 'auto', paddingHorizontal: space.xl, textAlign: 'center' },
});
