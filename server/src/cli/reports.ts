import { listReports } from '../accounts/reports';
import { openDatabase } from '../database/open';
import { readDatabaseSettings } from '../settings/database';
import { createLog } from '../support/log';
import { printable } from './terminal';

export async function reports(options: { json?: true }): Promise<void> {
  const database = await openDatabase(
    readDatabaseSettings(process.env),
    'read',
    createLog('warn', process.stderr),
  );
  const stored = await listReports(database).finally(() => database.destroy());
  if (stored.length === 0) console.error('There are no reports.');
  for (const report of stored) {
    const { day, source, problemText, note, finalAnswer } = report;
    console.log(
      options.json
        ? JSON.stringify(report)
        : printable(`${day}  ${source ?? '-'}  ${problemText}${note && `  (${note})`}  →  ${finalAnswer}`),
    );
  }
}
