import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Any smaller, and scrolling is the easier way to read it. */
const SMALLEST_SCALE = 0.6;
/** Text does not narrow quite in step with its size. */
const SLACK = 0.97;

/** The size to draw maths at so that its widest term fits, and the way for a term to say what share of it does. */
export function useFit(text: string, size: number): [size: number, onOverflow: (share: number) => void] {
  const { width, fontScale } = useWindowDimensions();
  const drawing = [text, size, width, fontScale].join();
  const [fit, setFit] = useState({ drawing, scale: 1 });
  const scale = fit.drawing === drawing ? fit.scale : 1;

  function shrink(share: number): void {
    const needed = scale * share;
    // What must scroll anyway gives up only some of the system's enlargement.
    const next = needed >= SMALLEST_SCALE ? needed * SLACK : Math.max(SMALLEST_SCALE, 1 / fontScale);
    if (next < scale) setFit({ drawing, scale: next });
  }
  return [size * fontScale * scale, shrink];
}
