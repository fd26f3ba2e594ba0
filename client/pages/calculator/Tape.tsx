import type { ResultFormat } from '@algebra-photo-solver/calculator';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { List } from '../../components/List';
import { useSettings } from '../../stores/settings';
import { useTape, type CalcEntry } from '../../stores/tape';
import { space, type } from '../../theme';
import { TapeRow } from './TapeRow';

const ROW_HEIGHT = 52;

interface Props {
  rows: readonly CalcEntry[];
  format: ResultFormat;
}

const Rows = memo(function Rows({ rows, format }: Props): ReactElement {
  const list = useRef<FlashListRef<CalcEntry>>(null);
  const newest = rows[0]?.id;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [newest]);
  return (
    <List
      ref={list}
      keyboardShouldPersistTaps="always"
      data={rows}
      extraData={format}
      nestedScrollEnabled
      drawDistance={100}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TapeRow row={item} format={format} />}
      contentContainerStyle={styles.rows}
    />
  );
});

/** The value as of the last frame, so that a key paints its result before the list is drawn again. */
function useAfterPaint<Value>(value: Value): Value {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setShown(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return shown;
}

export function Tape(): ReactElement {
  const { rows, loaded } = useAfterPaint(useTape());
  const format = useAfterPaint(useSettings((state) => state.resultFormat));
  const { fontScale } = useWindowDimensions();
  useEffect(() => void useTape.getState().load(), []);

  return (
    <View role="region" aria-label="Tape" style={[styles.tape, { flexBasis: ROW_HEIGHT * fontScale }]}>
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
  tape: { flexGrow: 4 },
  rows: { paddingBottom: space.xs },
  empty: { ...type.caption, margin: 'auto', paddingHorizontal: space.xl, textAlign: 'center' },
});
