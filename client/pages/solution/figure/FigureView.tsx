import type { Figure } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../components/useLayout';
import { GRAPH_HEIGHT, GraphView, Legend } from './GraphView';
import { NUMBER_LINE_HEIGHT, NumberLineView } from './NumberLineView';

export function FigureView({ figure }: { figure: Figure }): ReactElement {
  const [layout, measure] = useLayout();
  const isGraph = figure.kind === 'graph';
  return (
    <View accessible role="img" aria-label={figure.description} testID="figure" onLayout={measure}>
      <View aria-hidden style={[styles.drawing, { height: isGraph ? GRAPH_HEIGHT : NUMBER_LINE_HEIGHT }]}>
        {layout && isGraph && <GraphView graph={figure} width={layout.width} />}
        {layout && !isGraph && <NumberLineView line={figure} width={layout.width} />}
      </View>
      {isGraph && <Legend graph={figure} />}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { overflow: 'hidden' } });
