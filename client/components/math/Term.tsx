import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Piece } from './pieces';

/** Less than the narrowest place that holds maths. */
const SURELY_FITS = 150;

interface Props {
  readonly piece: Piece;
  /** How far the line that it stands in reaches above the axis. */
  readonly above: number;
}

/** Takes swipes and the keyboard's focus only while it really overflows. */
function Scroller({ piece, above }: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const overflows = contentWidth > width + 1;
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      scrollEnabled={overflows}
      tabIndex={overflows ? 0 : undefined}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={[styles.scroller, { marginTop: above - piece.above }]}
    >
      {piece.element}
    </ScrollView>
  );
}

/** A part of a line that cannot wrap, and so scrolls if it is wider than the line. */
export function Term({ piece, above }: Props): ReactElement {
  if (piece.width >= SURELY_FITS) return <Scroller piece={piece} above={above} />;
  return <View style={{ marginTop: above - piece.above }}>{piece.element}</View>;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxWidth: '100%' },
});
