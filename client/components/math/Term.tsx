import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Piece } from './pieces';

/** Less than the narrowest place that holds maths. */
const SURELY_FITS = 150;

interface Props {
  readonly piece: Piece;
  /** How far the line that it stands in reaches above the axis. */
  readonly above: number;
}

/** A part of a line that cannot wrap, and so scrolls if it is wider than the line. */
export function Term({ piece, above }: Props): ReactElement {
  const onAxis = { marginTop: above - piece.above };
  if (piece.width < SURELY_FITS) return <View style={onAxis}>{piece.element}</View>;
  return (
    <ScrollView horizontal persistentScrollbar tabIndex={0} style={[styles.scroller, onAxis]}>
      {piece.element}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, maxWidth: '100%' },
});
