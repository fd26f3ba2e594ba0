import type { Curve, Graph, Point } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect as Box } from 'react-native-svg';
import { MathText } from '../../../components/math';
import { colors, curveColors, space } from '../../../theme';
import type { Rect, Size } from '../../../utils/geometry';
import { Label, labelsAcross } from './drawing';
import { holds, LABEL_HEIGHT } from './placeLabels';
import { axisNamesOf, labelsOf, scalesOf } from './plot';

export function colorOf(curve: number): string {
  return curveColors[curve % curveColors.length] ?? colors.deep;
}

/** Dashes mean only one thing: a line that is no part of the graph. */
function penOf(
  { isDashed }: Curve,
  at: number,
): { stroke: string; strokeWidth: number; strokeDasharray?: number[] } {
  return { stroke: colorOf(at), strokeWidth: 2.5, strokeDasharray: isDashed ? [7, 5] : undefined };
}

interface Props {
  graph: Graph;
  size: Size;
  frame: Rect;
  /** Labels say what each point is, where there is room. */
  isNamed?: boolean;
  /** A part of the frame that no label may take. */
  kept?: Rect;
  /** The place across at which each curve gets a ring. */
  traced?: number | null;
}

export function GraphView({ graph, size, frame, isNamed = false, kept, traced = null }: Props): ReactElement {
  const { xAxis, yAxis, curves, asymptotes, marks, shade } = graph;
  const { toX, toY } = scalesOf({ across: xAxis, up: yAxis }, frame);
  const bottom = frame.y + frame.height;
  const isInView = ({ x, y }: Point): boolean => holds(frame, { x: toX(x), y: toY(y) });
  const across = (at: number): string =>
    at >= yAxis.min && at <= yAxis.max ? `M${frame.x} ${toY(at)}h${frame.width}` : '';
  const down = (at: number): string =>
    at >= xAxis.min && at <= xAxis.max ? `M${toX(at)} ${frame.y}V${bottom}` : '';
  const grid = [...xAxis.ticks.map(({ at }) => down(at)), ...yAxis.ticks.map(({ at }) => across(at))];
  const through = (runs: readonly (readonly Point[])[]): string =>
    runs
      .map((run) => `M${run.map(({ x, y }) => `${toX(x).toFixed(1)} ${toY(y).toFixed(1)}`).join('L')}`)
      .join('');
  const rings =
    traced === null
      ? []
      : curves.flatMap((curve, at) =>
          curve.heightsAt(traced).map((y) => ({ x: traced, y, color: colorOf(at) })),
        );
  const names = axisNamesOf(graph, frame);

  return (
    <>
      <Svg {...size} fill="none" strokeLinejoin="round">
        <Box {...frame} rx={6} fill={colors.mist} />
        <Path d={grid.join('')} stroke={colors.pale} />
        <Path d={through(shade)} fill={colors.azure} fillOpacity={0.32} />
        <Path d={down(0) + across(0)} stroke={colors.muted} />
        <Path
          d={through(asymptotes.flatMap(({ runs }) => runs))}
          stroke={colors.ink}
          strokeWidth={1.5}
          strokeDasharray={[4, 4]}
        />
        {traced !== null && <Path d={down(traced)} stroke={colors.ink} strokeOpacity={0.35} />}
        {curves.map((curve, at) => (
          <Path key={at} d={through(curve.runs)} {...penOf(curve, at)} />
        ))}
        {rings.filter(isInView).map(({ x, y, color }, at) => (
          <Circle
            key={at}
            cx={toX(x)}
            cy={toY(y)}
            r={11}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
            strokeWidth={2}
          />
        ))}
        {marks.filter(isInView).map(({ x, y, isOpen }, at) => (
          <Circle
            key={at}
            cx={toX(x)}
            cy={toY(y)}
            r={isOpen ? 4.5 : 5.5}
            fill={isOpen ? colors.white : colors.ink}
            stroke={isOpen ? colors.ink : colors.white}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {labelsAcross(xAxis.ticks, toX, bottom + 2, size.width).map((place) => (
        <Label key={place.text} place={place} />
      ))}
      {yAxis.ticks.map(({ at, label }) => (
        <Label
          key={at}
          align="flex-end"
          place={{
            text: label,
            x: 0,
            y: toY(at) - LABEL_HEIGHT / 2,
            width: frame.x - 4,
            height: LABEL_HEIGHT,
          }}
        />
      ))}
      {names.map((place, at) => (
        <Label key={at} place={place} look="axis" />
      ))}
      {labelsOf(graph, frame, isNamed, [...names, ...(kept ? [kept] : [])]).map((label, at) => (
        <Label key={at} {...label} />
      ))}
    </>
  );
}

export function Legend({ graph }: { graph: Graph }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {graph.curves.map((curve, at) => (
        <View key={at} style={styles.entry}>
          <Svg width={19} height={4} style={styles.swatch}>
            <Line x1={0} y1={2} x2={19} y2={2} {...penOf(curve, at)} />
          </Svg>
          <MathText text={curve.label} size={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  swatch: { flexShrink: 0 },
});
