import type { Graph } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { MathText } from '../../../components/math';
import { colors, radii, space } from '../../../theme';
import { Label, scaleOf } from './drawing';

export const GRAPH_HEIGHT = 168;

/** The second curve is dashed as well as red, for students who cannot tell the colours apart. */
const PENS = [
  { stroke: colors.deep, strokeWidth: 2.5 },
  { stroke: colors.red, strokeWidth: 2.5, strokeDasharray: [7, 4] },
];
const penOf = (index: number): (typeof PENS)[number] | undefined => PENS[index % PENS.length];

const TOP = 6;
const BOTTOM = GRAPH_HEIGHT - 18;
const CROWDED = 76;

export function GraphView({ graph, width }: { graph: Graph; width: number }): ReactElement {
  const { xAxis, yAxis, curves, marks } = graph;
  const left = 8 + 6.5 * Math.max(1, ...yAxis.ticks.map(({ label }) => label.length));
  const right = width - 2;
  const toX = scaleOf(xAxis, left, right);
  const toY = scaleOf(yAxis, BOTTOM, TOP);
  const across = (at: number): string => `M${left} ${toY(at)}H${right}`;
  const down = (at: number): string => `M${toX(at)} ${TOP}V${BOTTOM}`;
  const grid = [...xAxis.ticks.map(({ at }) => down(at)), ...yAxis.ticks.map(({ at }) => across(at))];
  const axes = [
    xAxis.min <= 0 && xAxis.max >= 0 ? down(0) : '',
    yAxis.min <= 0 && yAxis.max >= 0 ? across(0) : '',
  ];

  return (
    <>
      <Svg width={width} height={GRAPH_HEIGHT} fill="none">
        <Rect x={left} y={TOP} width={right - left} height={BOTTOM - TOP} rx={6} fill={colors.mist} />
        <Path d={grid.join('')} stroke={colors.pale} />
        <Path d={axes.join('')} stroke={colors.muted} />
        {curves.map(({ runs }, index) => (
          <Path
            key={index}
            d={runs
              .map(
                (run) => `M${run.map(({ x, y }) => `${toX(x).toFixed(1)} ${toY(y).toFixed(1)}`).join('L')}`,
              )
              .join('')}
            strokeLinejoin="round"
            {...penOf(index)}
          />
        ))}
        {marks.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={toX(x)}
            cy={toY(y)}
            r={5.5}
            fill={colors.ink}
            stroke={colors.white}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {xAxis.ticks.map(({ at, label }) => (
        <Label key={at} text={label} x={toX(at)} y={BOTTOM + 3} room={width} />
      ))}
      {yAxis.ticks.map(({ at, label }) => (
        <Label key={at} text={label} x={left - 4} y={toY(at) - 7} room={width} align="right" />
      ))}
      {marks.map(({ x, y, label }, index) => {
        const crowded = index % 2 === 1 && Math.abs(toX(x) - toX(marks[index - 1]!.x)) < CROWDED;
        const below = crowded || toY(y) < TOP + 26;
        return (
          <Label key={index} strong text={label} x={toX(x)} y={toY(y) + (below ? 9 : -25)} room={width} />
        );
      })}
    </>
  );
}

export function Legend({ graph }: { graph: Graph }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {graph.curves.map(({ label }, index) => (
        <View key={index} style={styles.entry}>
          <Svg width={18} height={4} style={styles.swatch}>
            <Line x1={0} y1={2} x2={18} y2={2} {...penOf(index)} />
          </Svg>
          <MathText text={label} size={14} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 6 },
  swatch: { flexShrink: 0, borderRadius: radii.card },
});
