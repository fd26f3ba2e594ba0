import type { Plan } from './plan';

function onTheClock(time: number | string): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "2 free corrections left, until 7:15 PM" */
export function describeCorrections({ left, until }: NonNullable<Plan['corrections']>): string {
  return `${left} free ${left === 1 ? 'correction' : 'corrections'} left, until ${onTheClock(until)}`;
}

/** "Resets in 5 h 20 min, at 7:00 PM", in the device's time zone. */
export function describeReset(resetsAt: number, now: number): string {
  const minutes = Math.max(1, Math.ceil((resetsAt - now) / 60_000));
  const wait = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return `Resets in ${wait.filter(Boolean).join(' ')}, at ${onTheClock(resetsAt)}`;
}
