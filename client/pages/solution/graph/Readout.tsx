import type { Graph } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MathText } from '../../../components/math';
import { colors, radii, space, type } from '../../../theme';
import { withMinusSigns } from '../figure/drawing';
import { colorOf } from '../figure/GraphView';
import { statementOf } from './values';

interface Props {
  graph: Graph;
  traced: number | null;
  onStep: (way: 1 | -1) => void;
}

/** The traced point's numbers, between the buttons that move it. */
export function Readout({ graph, traced, onStep }: Props): ReactElement {
  const { xAxis, yAxis, curves, marks } = graph;
  const isAt = (x: number): boolean => traced !== null && Math.abs(x - traced) < xAxis.step / 1e6;
  const names = marks
    .filter(({ x, name }) => isAt(x) && name !== '')
    .map(({ name, label }) => `${name} ${label}`);
  const tick = xAxis.ticks.find(({ at }) => isAt(at));
  const drawn = curves.flatMap((curve, at) =>
    traced !== null && curve.hasHeights ? { heights: curve.heightsAt(traced), color: colorOf(at) } : [],
  );
  // Of a function in pieces, only the piece that is there has anything to say.
  const present = drawn.filter(({ heights }) => heights.length > 0);
  const hasSeveral = drawn.length > 1 || graph.needsEqualScales;
  const size = hasSeveral ? 15 : 17;
  return (
    <View style={styles.readout}>
      <IconButton icon="chevron-left" label="Move left" color={colors.deep} onPress={() => onStep(-1)} />
      <View aria-live="polite" testID="readout" style={styles.middle}>
        {traced === null ? (
          <Text style={type.caption}>Drag to move, pinch to zoom</Text>
        ) : (
          // Several heights get a row of their own, so that the graph above keeps its size as they change.
          <View style={[styles.values, hasSeveral && styles.stacked]}>
            <MathText
              text={tick ? `${xAxis.name} = ${tick.label}` : statementOf(xAxis.name, [traced])}
              size={size}
              bold
            />
            <View style={styles.values}>
              {(present.length > 0 ? present : drawn.slice(0, 1)).map(({ heights, color }, at) => (
                <MathText key={at} text={statementOf(yAxis.name, heights)} size={size} color={color} bold />
              ))}
            </View>
          </View>
        )}
        {traced !== null && (
          <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            {withMinusSigns(names.join(', ')) || 'Tap the graph, or drag the ring'}
          </Text>
        )}
      </View>
      <IconButton icon="chevron-right" label="Move right" color={colors.deep} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderRadius: radii.step,
    backgroundColor: colors.white,
  },
  middle: { flex: 1, alignItems: 'center', paddingVertical: space.xs },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    columnGap: space.md,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'center' },
  name: { ...type.caption, maxWidth: '100%', fontSize: 13 },
});
