import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { textPiece, type Pen, type Piece } from './pieces';

/** Less than the narrowest place that holds maths. */
const SURELY_FITS = 150;

interface Props {
  readonly piece: Piece;
  /** How far the line that it stands in reaches above the axis. */
  readonly above: number;
  readonly pen: Pen;
}

/** Takes swipes and the keyboard's focus only while it really overflows. A phone hides scroll bars, so "…" says so. */
function Scroller({ piece, above, pen }: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflows = contentWidth > width + 1;
  const more = textPiece('…', 'name', pen);
  return (
    <View style={[styles.frame, { marginTop: above - piece.above }]}>
      <ScrollView
        horizontal
        persistentScrollbar
        scrollEnabled={overflows}
        scrollEventThrottle={50}
        tabIndex={overflows ? 0 : undefined}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.x + width > contentWidth - 2)}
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
  const { piece, above } = props;
  if (piece.width >= SURELY_FITS) return <Scroller {...props} />;
  return <View style={{ marginTop: above - piece.above }}>{piece.element}</View>;
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 1 },
});
