import { isFinished, layoutEntry, speakEntry } from '@algebra-photo-solver/calculator';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useCalculator } from '../../stores/calculator';
import { useSettings } from '../../stores/settings';
import { colors, radii, space } from '../../theme';
import { moveCursor } from './actions';
import { claimsTouch, CursorRef } from './entryPieces';
import { fitted, type Room } from './fitted';
import { typesetEntry } from './typesetEntry';

/** The id of the part that takes a keyboard's focus. */
export const ENTRY_ID = 'calculator-entry';

/** How much is kept in view on each side of the cursor. */
const LOOK_AHEAD = 40;

/** The nearest scroll offset at which the stretch from `start` to `end` is in view. */
function offsetShowing(start: number, end: number, offset: number, extent: number): number {
  return Math.max(0, Math.min(start, Math.max(offset, end - extent)));
}

function Spoken(props: ViewProps): ReactElement {
  const row = useCalculator((state) => state.session.entry.row);
  return <View accessible role="group" aria-label={`Expression: ${speakEntry(row)}`} {...props} />;
}

interface TypedProps {
  size: number;
  room: Room;
  onCursorAt: (left: number, top: number, width: number, height: number) => void;
}

function Typed({ size, room, onCursorAt }: TypedProps): ReactElement {
  const session = useCalculator((state) => state.session);
  const format = useSettings((state) => state.resultFormat);
  const content = useRef<View>(null);
  const cursor = useRef<View>(null);

  const row = layoutEntry(session, format);
  const line = fitted(size, { ...room, width: room.width - 2 * space.md }, (fittedSize) =>
    typesetEntry(row, { size: fittedSize, color: colors.ink, bold: false }, format),
  );
  // The width is a guess, and measuring on every key would cost a second layout.
  const surelyFits = line.width < 0.7 * room.width && line.above + line.below <= room.height;
  useEffect(() => {
    if (!surelyFits && content.current) cursor.current?.measureLayout(content.current, onCursorAt);
  });

  return (
    <View
      ref={content}
      aria-hidden
      onStartShouldSetResponder={claimsTouch}
      onResponderRelease={() => moveCursor(Infinity)}
      style={[styles.content, isFinished(session) && styles.finished]}
    >
      <View
        onStartShouldSetResponder={claimsTouch}
        onResponderRelease={() => moveCursor(0)}
        style={styles.lead}
      />
      <CursorRef value={cursor}>{line.element}</CursorRef>
    </View>
  );
}

/** A long or tall entry first shrinks, then scrolls to follow the cursor. A key redraws only its inner parts. */
export function ExpressionLine({ size }: { size: number }): ReactElement {
  const [room, setRoom] = useState<Room>({ width: Infinity, height: Infinity });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const offset = useRef({ x: 0, y: 0 });

  const showCursor: TypedProps['onCursorAt'] = (left, top, width, height) => {
    const x = offsetShowing(left - LOOK_AHEAD, left + width + LOOK_AHEAD, offset.current.x, room.width);
    const y = offsetShowing(top, top + height, offset.current.y, room.height);
    if (x !== offset.current.x) across.current?.scrollTo({ x, animated: false });
    if (y !== offset.current.y) down.current?.scrollTo({ y, animated: false });
  };

  return (
    <Spoken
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
          id={ENTRY_ID}
          horizontal
          style={styles.entry}
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current.x = nativeEvent.contentOffset.x)}
          contentContainerStyle={styles.filling}
        >
          <Typed size={size} room={room} onCursorAt={showCursor} />
        </ScrollView>
      </ScrollView>
    </Spoken>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  entry: { borderRadius: radii.step },
  filling: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    userSelect: 'none',
  },
  finished: { opacity: 0.85 },
  lead: { width: space.md, alignSelf: 'stretch' },
});
