import type { Axis, Stretch } from './types';

const TICKS_WANTED = 8;

/** 1, 2 or 5 times a power of ten. */
function roundStep(rough: number): number {
  const unit = 10 ** Math.floor(Math.log10(rough));
  return unit * ([1, 2, 5].find((times) => times * unit >= rough) ?? 10);
}

function tickLabel(value: number): string {
  return String(value).replace(/e\+?(-?\d+)/, ' × 10^($1)');
}

/** Students expect whole-number ticks, unless the values are all tiny. */
function leastSpread(size: number): number {
  return size > 0 && size < 0.2 ? size : Math.max(3, size / 2);
}

/** An axis that holds the values, with `margin` times their spread to spare at each end. It takes in 0 if that is near. */
export function axisAround(name: string, values: readonly number[], margin: number): Axis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const spread = Math.max(highest - lowest, leastSpread(Math.max(-lowest, highest)));
  const [middle, half] = [(lowest + highest) / 2, spread * (0.5 + margin)];
  const isNearZero = Math.abs(middle) < 3 * spread;
  const min = Math.min(middle - half, isNearZero ? -0.25 * spread : Infinity);
  const max = Math.max(middle + half, isNearZero ? 0.25 * spread : -Infinity);
  return axisOver(name, { min, max });
}

export function axisOver(name: string, { min, max }: Stretch): Axis {
  const step = roundStep((max - min) / TICKS_WANTED);
  const first = Math.ceil(min / step);
  const ticks = Array.from({ length: Math.floor(max / step) - first + 1 }, (_, count) => {
    const at = Number(((first + count) * step).toPrecision(12));
    return { at, label: tickLabel(at) };
  });
  return { name, min, max, ticks };
}
