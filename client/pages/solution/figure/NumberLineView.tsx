import type { NumberLine } from '@algebra-photo-solver/algebra';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { Label, labelsAcross, scaleOf } from './drawing';
import { placeLabels } from './placeLabels';

export const NUMBER_LINE_HEIGHT = 74;

const LINE = 46;
const EDGE = 4;
const ARROW = 8;

export function NumberLineView({ line, width }: { line: NumberLine; width: number }): ReactElement {
  const { axis, stretches, ends } = line;
  const right = width - EDGE;
  const toX = scaleOf(axis, EDGE + 2 * ARROW, right - 2 * ARROW);
  const arrow = (tip: number, back: number): string =>
    `M${tip + back} ${LINE - ARROW}L${tip} ${LINE}l${back} ${ARROW}`;
  const stretch = ({ from, to }: NumberLine['stretches'][number]): string =>
    `M${from === null ? EDGE : toX(from)} ${LINE}H${to === null ? right : toX(to)}` +
    (from === null ? arrow(EDGE, ARROW) : '') +
    (to === null ? arrow(right, -ARROW) : '');
  const ticks = axis.ticks.map(({ at }) => `M${toX(at)} ${LINE - 5}v10`);
  const named = ends.map(({ at, label }) => ({ x: toX(at), y: LINE - 2, texts: [label] }));

  return (
    <>
      <Svg width={width} height={NUMBER_LINE_HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={`M${EDGE} ${LINE}H${right}${ticks.join('')}`} stroke={colors.muted} />
        <Path d={stretches.map(stretch).join('')} stroke={colors.deep} strokeWidth={4.5} />
        {ends.map(({ at, included }) => (
          <Circle
            key={at}
            cx={toX(at)}
            cy={LINE}
            r={6.5}
            fill={included ? colors.deep : colors.white}
            stroke={colors.deep}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {labelsAcross(axis.ticks, toX, LINE + 10, width).map((place) => (
        <Label key={place.text} place={place} />
      ))}
      {placeLabels(named, { x: 0, y: 0, width, height: LINE }).map(
        (place, at) => place && <Label key={at} place={place} look="point" />,
      )}
    </>
  );
}
