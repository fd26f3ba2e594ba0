import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { clamp } from '../../utils/geometry';

const LOOP_MS = 2600;

/** Each is drawn between two moments of the loop. `length` is a little over the path's own. */
const STROKES = [
  { d: 'M14 122H186m-9-7 9 7-9 7', length: 200, width: 3, from: 0, to: 0.18 },
  { d: 'M62 186V14m-7 9 7-9 7 9', length: 200, width: 3, from: 0.1, to: 0.28 },
  { d: 'M40 26Q108 306 176 26', length: 330, width: 5, from: 0.24, to: 0.68 },
] as const;

const ROOTS = [69.9, 146.1];

/** From 0 to 1 over and over; it stays at 1 for a student who has asked for less motion. */
function useLoop(): number {
  const [moment, setMoment] = useState(0);
  useEffect(() => {
    const began = Date.now();
    let nextFrame = requestAnimationFrame(function advance() {
      setMoment(((Date.now() - began) % LOOP_MS) / LOOP_MS);
      nextFrame = requestAnimationFrame(advance);
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => {
      if (!still) return;
      cancelAnimationFrame(nextFrame);
      setMoment(1);
    });
    return () => cancelAnimationFrame(nextFrame);
  }, []);
  return moment;
}

/** Axes, a parabola and its roots, which draw themselves. */
export function DrawingParabola(): ReactElement {
  const moment = useLoop();
  const progress = (from: number, to: number): number => clamp((moment - from) / (to - from), 0, 1);
  return (
    <View aria-hidden>
      <Svg
        width={200}
        height={200}
        fill="none"
        stroke={colors.white}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {STROKES.filter(({ from }) => moment > from).map(({ d, length, width, from, to }) => (
          <Path
            key={d}
            d={d}
            strokeWidth={width}
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - progress(from, to))}
          />
        ))}
        {ROOTS.map((x) => (
          <Circle key={x} cx={x} cy={122} r={8 * progress(0.66, 0.74)} fill={colors.ink} strokeWidth={3} />
        ))}
      </Svg>
    </View>
  );
}
