import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../useLayout';
import { textPiece, type Pen, type Piece } from './pieces';
import type { OnOverflow } from './useFit';

/** Less than the narrowest place that holds maths, also in a zoomed browser. */
export function widthThatFits(): number {
  return Math.min(150, Dimensions.get('window').width - 150);
}

interface Props {
  readonly piece: Piece;
  /** How far the line that it stands in reaches above the axis. */
  readonly above: number;
  readonly pen: Pen;
  readonly onOverflow: OnOverflow;
}

/** Takes swipes and the keyboard's focus only while it really overflows. A phone hides scroll bars, so "…" says so. */
function Scroller({ piece, above, pen, onOverflow }: Props): ReactElement {
  const [frame, measureFrame] = useLayout();
  const width = frame?.width ?? Infinity;
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflows = contentWidth > width + 1;
  const share = overflows ? width / contentWidth : 1;
  const report = useEffectEvent(() => onOverflow(piece.width, share));
  useEffect(() => void (share < 1 && report()), [share]);
  const more = textPiece('…', 'name', pen);
  return (
    <View style={[styles.frame, { marginTop: above - piece.above }]} onLayout={measureFrame}>
      <ScrollView
        horizontal
        persistentScrollbar
        scrollEnabled={overflows}
        scrollEventThrottle={50}
        tabIndex={overflows ? 0 : undefined}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(nativeEvent.contentOffset.x + nativeEvent.layoutMeasurement.width > contentWidth - 2)
        }
        style={styles.scroller}
      >
        {piece.element}
      </ScrollView>
      {overflows && (
        <View style={{ marginTop: piece.above - more.above, opacity: isAtEnd ? 0 : 1 }}>{more.element}</View>
      )}
    </View>
  );
}

/** A part of a line that cannot wrap, and so scrolls if it is wider than the line. */
export function Term(props: Props): ReactElement {
  const { piece, above, pen } = props;
  // Measured afresh for other maths, or a new width would be held against an old one.
  if (piece.width >= widthThatFits()) return <Scroller key={`${piece.width} ${pen.room}`} {...props} />;
  return <View style={{ marginTop: above - piece.above }}>{piece.element}</View>;
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 1 },
});
