import type { Figure, Graph } from '@algebra-photo-solver/algebra';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { guarded } from '../../../components/TapGuard';
import { useLayout } from '../../../components/useLayout';
import { colors, pressedLook, radii } from '../../../theme';
import { positioned, type Size } from '../../../utils/geometry';
import { spokenSentence } from '../../../utils/spoken';
import { GraphView, Legend } from './GraphView';
import { NUMBER_LINE_HEIGHT, NumberLineView } from './NumberLineView';
import { frameOf, windowFor } from './plot';

const BADGE = 28;

const SmallGraph = memo(function SmallGraph({ graph, ...size }: { graph: Graph } & Size): ReactElement {
  const { across, up } = windowFor(graph, frameOf(graph, size));
  const shown = graph.over(across, up);
  const badge = { x: size.width - BADGE - 6, y: 10, width: BADGE, height: BADGE };
  return (
    <>
      <GraphView graph={shown} size={size} frame={frameOf(shown, size)} kept={badge} />
      <View style={[positioned(badge), styles.badge]}>
        <Icon name="arrow-expand" size={16} color={colors.deep} />
      </View>
    </>
  );
});

/** A number line, or a graph that a tap opens. */
export function FigureView({ figure, onOpen }: { figure: Figure; onOpen: () => void }): ReactElement {
  const [layout, measure] = useLayout();
  const height = useWindowDimensions().height > 700 ? 200 : 168;
  const description = spokenSentence(figure.description);
  if (figure.kind === 'numberLine')
    return (
      <View accessible role="img" aria-label={description} testID="figure" onLayout={measure}>
        <View aria-hidden style={{ height: NUMBER_LINE_HEIGHT }}>
          {layout && <NumberLineView line={figure} width={layout.width} />}
        </View>
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={`Open the graph. ${description}`}
      testID="figure"
      onLayout={measure}
      onPress={guarded(onOpen)}
      style={({ pressed }) => pressed && pressedLook}
    >
      <View aria-hidden style={{ height }}>
        {layout && <SmallGraph graph={figure} width={layout.width} height={height} />}
      </View>
      <Legend graph={figure} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.pale,
  },
});
