import type { Solve } from '../../stores/history';

export type HistoryRow =
  { kind: 'day'; key: string; date: Date; count: number } | { kind: 'solve'; key: string; solve: Solve };

const DAY = new Intl.DateTimeFormat('en-US', { month: 'long', day: 'numeric', year: 'numeric' });
const MOMENT = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** The solves, which come newest first, each local day's under a heading. */
export function groupByDay(solves: readonly Solve[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let day: Extract<HistoryRow, { kind: 'day' }> | undefined;
  for (const solve of solves) {
    const date = new Date(solve.createdAt);
    if (day?.key !== date.toDateString()) {
      day = { kind: 'day', key: date.toDateString(), date, count: 0 };
      rows.push(day);
    }
    day.count += 1;
    rows.push({ kind: 'solve', key: solve.id, solve });
  }
  return rows;
}

export function nameOfDay(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  return date.toDateString() === yesterday.toDateString() ? 'Yesterday' : DAY.format(date);
}

export function dateAndTime({ createdAt }: Solve): string {
  return MOMENT.format(new Date(createdAt));
}

export function countOfSolves(count: number): string {
  return count === 1 ? '1 solve' : `${count} solves`;
}
