import type { Axis } from './types';

const TICKS_WANTED = 6;

/** 1, 2 or 5 times a power of ten. */
function roundStep(rough: number): number {
  const unit = 10 ** Math.floor(Math.log10(rough));
  return unit * ([1, 2, 5].find((times) => times * unit >= rough) ?? 10);
}

function tickLabel(value: number): string {
  return String(value).replace(/e\+?(-?\d+)/, ' × 10^($1)');
}

/** An axis that holds the values, with `margin` times their spread to spare at each end. It takes in 0 if that is near. */
export function axisAround(name: string, values: readonly number[], margin: number): Axis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const spread =
    highest - lowest || Math.max(Math.abs(highest), Math.abs(highest) < 0.1 && highest !== 0 ? 0 : 4);
  const reach = 1.5 * spread;
  const min = Math.min(lowest - margin * spread, lowest > 0 && lowest < reach ? -0.15 * spread : Infinity);
  const max = Math.max(
    highest + margin * spread,
    highest < 0 && -highest < reach ? 0.15 * spread : -Infinity,
  );
  const step = roundStep((max - min) / TICKS_WANTED);
  const first = Math.ceil(min / step);
  const ticks = Array.from({ length: Math.floor(max / step) - first + 1 }, (_, count) => {
    const at = Number(((first + count) * step).toPrecision(12));
    return { at, label: tickLabel(at) };
  });
  return { name, min, max, ticks };
}
