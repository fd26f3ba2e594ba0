import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Any smaller, and wrapping inside a fraction or bracket is the easier way to read it. */
const SMALLEST_UNWRAPPED = 0.8;
/** Any smaller, and scrolling is. */
const SMALLEST_SCALE = 0.6;
/** Text does not narrow quite in step with its size. */
const SLACK = 0.97;

export interface Fit {
  readonly size: number;
  readonly room: number;
}

/** Told the guessed width of a term that overflows, and what share of it is in view. */
export type OnOverflow = (width: number, share: number) => void;

/** How to draw maths so that its widest term fits, and the way for a term to say that it does not. */
export function useFit(text: string, size: number, { wraps = true } = {}): [Fit, OnOverflow] {
  const { width, fontScale } = useWindowDimensions();
  const drawing = [text, size, width, fontScale].join();
  const fresh = { drawing, scale: 1, room: Infinity };
  const [fit, setFit] = useState(fresh);
  const { scale, room } = fit.drawing === drawing ? fit : fresh;

  function refit(termWidth: number, share: number): void {
    const needed = scale * share;
    if (wraps && needed < SMALLEST_UNWRAPPED && room === Infinity)
      return setFit({ drawing, scale, room: termWidth * share * SLACK });
    // What must scroll anyway gives up only some of the system's enlargement, but a grid is best seen at once.
    const least = wraps ? Math.max(SMALLEST_SCALE, 1 / fontScale) : SMALLEST_SCALE;
    const next = needed >= SMALLEST_SCALE ? needed * SLACK : least;
    if (next < scale) setFit({ drawing, scale: next, room: (room * next) / scale });
  }
  return [{ size: size * fontScale * scale, room }, refit];
}
