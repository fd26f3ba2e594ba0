import { randomUUID } from 'node:crypto';
import type { Report } from '@algebra-photo-solver/api';
import { utcDay } from '@algebra-photo-solver/api/ledger';
import type { Database } from '../database/tables';

export interface StoredReport {
  readonly day: string;
  readonly problemText: string;
  readonly note: string;
  readonly finalAnswer: string;
  readonly source: string | null;
}

/** PostgreSQL's text cannot hold a NUL. */
function storable(text: string): string {
  return text.replaceAll('\0', '');
}

/** Only the day is kept, since a time could be matched to an identity's last solve. */
export async function saveReport(database: Database, report: Report, now: number): Promise<void> {
  await database
    .insertInto('reports')
    .values({
      id: report.reportId ?? randomUUID(),
      problem_text: storable(report.problemText),
      note: storable(report.note),
      final_answer: storable(report.finalAnswer),
      source: report.source ?? null,
      day: utcDay(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function withdrawReports(database: Database, ids: readonly string[]): Promise<void> {
  await database.deleteFrom('reports').where('id', 'in', ids).execute();
}

export function listReports(database: Database): Promise<StoredReport[]> {
  return database
    .selectFrom('reports')
    .select(['day', 'problem_text as problemText', 'note', 'final_answer as finalAnswer', 'source'])
    .orderBy('day', 'desc')
    .orderBy('problem_text')
    .execute();
}
