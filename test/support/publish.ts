import { importRecords } from '@machiakari/server/ingest/import-file';
import { feedRecord } from './feed-record';

/** Sends records in our own format through the real importer, as one file, and returns their incidents' ids. */
export async function publish({ services }, changes) {
  const records = changes.map((change) => feedRecord(change, services.clock()));
  const summary = await importRecords(services, records, {});
  if (summary.rejected > 0) throw new Error(`The importer rejected a record: ${JSON.stringify(summary)}`);
  const rows = await services.db.selectFrom('incidents').select(['id', 'source_key']).execute();
  const ids = new Map(rows.map((row) => [row.source_key, String(row.id)]));
  return records.map(({ id }) => ids.get(id));
}
