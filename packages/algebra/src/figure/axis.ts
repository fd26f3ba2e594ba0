import { Rational } from '@algebra-photo-solver/calculator';
import type { Axis, Stretch, Tick } from './types';

const TICKS_WANTED = 8;
const DEGREE_STEPS = [15, 30, 45, 90, 180, 360, 720];

/** What an axis measures, where that is an angle. */
export type AngleUnit = 'degrees' | 'radians';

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
export function axisAround(name: string, values: readonly number[], margin: number, unit?: AngleUnit): Axis {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const spread = Math.max(highest - lowest, leastSpread(Math.max(-lowest, highest)));
  const [middle, half] = [(lowest + highest) / 2, spread * (0.5 + margin)];
  const isNearZero = Math.abs(middle) < 3 * spread;
  const min = Math.min(middle - half, isNearZero ? -0.25 * spread : Infinity);
  const max = Math.max(middle + half, isNearZero ? 0.25 * spread : -Infinity);
  return axisOver(name, { min, max }, unit);
}

/** "-3π/2" */
function radiansLabel(degrees: number): string {
  const turns = Rational.of(BigInt(degrees), 180n);
  if (turns.isZero()) return '0';
  const times = String(turns.numerator).replace(/^(-?)1$/, '$1');
  return turns.isInteger() ? `${times}π` : `${times}π/${turns.denominator}`;
}

function ticksOver({ min, max }: Stretch, step: number, tickAt: (count: number) => Tick): Tick[] {
  const first = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, count) => tickAt(first + count));
}

/** An angle's ticks are the angles that a class knows, unless the stretch is too short or too long for those. */
export function axisOver(
  name: string,
  { min, max }: Stretch,
  unit?: AngleUnit,
  mostTicks = TICKS_WANTED,
): Axis {
  const rough = (max - min) / mostTicks;
  const degree = unit === 'radians' ? Math.PI / 180 : 1;
  const degrees = unit && rough > 5 * degree && DEGREE_STEPS.find((each) => each * degree >= rough);
  const step = degrees ? degrees * degree : roundStep(rough);
  const ticks = ticksOver({ min, max }, step, (count) => {
    if (degrees && unit === 'radians') return { at: count * step, label: radiansLabel(count * degrees) };
    const at = Number((count * step).toPrecision(12));
    return { at, label: tickLabel(at) + (unit === 'degrees' ? '°' : '') };
  });
  return { name, min, max, ticks, step };
}
