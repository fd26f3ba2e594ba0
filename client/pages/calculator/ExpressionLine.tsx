import { isFinished, layoutEntry, speakEntry } from '@algebra-photo-solver/calculator';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { colors, space } from '../../theme';
import { moveCursor } from './actions';
import { fitted, type Room } from './fitted';
import { CursorRef, typesetEntry } from './typesetEntry';

/** How much is kept in view on each side of the cursor. */
const LOOK_AHEAD = 40;

/** The nearest scroll offset at which the stretch from `start` to `end` is in view. */
function offsetShowing(start: number, end: number, offset: number, extent: number): number {
  return Math.max(0, Math.min(start, Math.max(offset, end - extent)));
}

/** A long or tall entry first shrinks, then scrolls to follow the cursor. */
export function ExpressionLine({ size }: { size: number }): ReactElement {
  const session = useCalculator((state) => state.session);
  const format = useSettings((state) => state.resultFormat);
  const [room, setRoom] = useState<Room>({ width: Infinity, height: Infinity });
  const [across, down] = [useRef<ScrollView>(null), useRef<ScrollView>(null)];
  const [contentRef, cursorRef] = [useRef<View>(null), useRef<View>(null)];
  const offset = useRef({ x: 0, y: 0 });

  const row = layoutEntry(session);
  const color = isFinished(session) ? colors.muted : colors.ink;
  const line = fitted(size, { ...room, width: room.width - 2 * space.md }, (fittedSize) =>
    typesetEntry(row, { size: fittedSize, color, bold: false }, format),
  );
  // The width is a guess, and measuring on every key would cost a second layout.
  const surelyFits = line.width < 0.7 * room.width && line.above + line.below <= room.height;

  useEffect(() => {
    if (surelyFits || !contentRef.current) return;
    cursorRef.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const x = offsetShowing(left - LOOK_AHEAD, left + width + LOOK_AHEAD, offset.current.x, room.width);
      const y = offsetShowing(top, top + height, offset.current.y, room.height);
      if (x !== offset.current.x) across.current?.scrollTo({ x, animated: false });
      if (y !== offset.current.y) down.current?.scrollTo({ y, animated: false });
    });
  });

  return (
    <View
      accessible
      role="group"
      aria-label={`Expression: ${speakEntry(session.entry.tokens)}`}
      testID="expression"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.line}
    >
      <ScrollView
        ref={down}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current.y = nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.filling}
      >
        <ScrollView
          ref={across}
          keyboardShouldPersistTaps="always"
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current.x = nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.filling}
        >
          <View
            ref={contentRef}
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => moveCursor(Infinity)}
            style={styles.content}
          >
            <View
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => moveCursor(0)}
              style={styles.lead}
            />
            <CursorRef value={cursorRef}>{line.element}</CursorRef>
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  filling: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    userSelect: 'none',
  },
  lead: { width: space.md, alignSelf: 'stretch' },
});
