import type { Layout } from '@algebra-photo-solver/algebra';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import type { Pen, Piece } from '../pieces';
import { Term } from '../Term';
import { useFit } from '../useFit';
import { longDivisionPiece, stackedPiece, syntheticDivisionPiece } from './columns';
import { factorTreePiece } from './factorTree';
import type { Rows } from './grid';
import { spokenLayout } from './spokenLayout';
import { signChartPiece, tablePiece } from './tables';

const DRAWINGS: Record<Layout<string>['kind'], { draw: (rows: Rows, pen: Pen) => Piece; size: number }> = {
  table: { draw: tablePiece, size: 16 },
  longDivision: { draw: longDivisionPiece, size: 18 },
  syntheticDivision: { draw: syntheticDivisionPiece, size: 18 },
  stacked: { draw: stackedPiece, size: 20 },
  factorTree: { draw: factorTreePiece, size: 17 },
  signChart: { draw: signChartPiece, size: 17 },
};

/** Work as a class sets it out. Like other maths, it shrinks to fit, and only then scrolls. */
export const LayoutView = memo(function LayoutView({ layout }: { layout: Layout<string> }): ReactElement {
  const { draw, size } = DRAWINGS[layout.kind];
  const label = spokenLayout(layout);
  const [fit, refit] = useFit(label, size, { wraps: false });
  const pen = { ...fit, color: colors.ink, bold: false };
  const piece = draw(layout.rows, pen);
  return (
    <View accessible role="img" aria-label={label} style={styles.layout}>
      <Term piece={piece} above={piece.above} pen={pen} onOverflow={refit} />
    </View>
  );
});

const styles = StyleSheet.create({ layout: { flexDirection: 'row', maxWidth: '100%' } });
