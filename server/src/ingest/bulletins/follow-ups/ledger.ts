import { sql } from 'kysely';
import type { Db } from '../../../db/connect';
import type { IncidentRecord } from '../../reader';
import type { Entry } from './entry';

/** Stores entries. An older download never replaces what the publisher has since edited. */
export async function remember(tx: Db, source: string, entries: Entry[]): Promise<void> {
  await sql`
    insert into bulletin_ledger (source_name, id, revised_at, offers, seeks, entry)
    select distinct on (id) ${source}, id, "revisedAt", offers, seeks, entry
    from json_array_elements(${JSON.stringify(entries)}::json) with ordinality as given (entry, position),
      json_to_record(entry) as fields (id text, "revisedAt" timestamptz, offers text[], seeks text[])
    order by id, "revisedAt" desc, position desc
    on conflict (source_name, id) do update
    set revised_at = excluded.revised_at, offers = excluded.offers, seeks = excluded.seeks, entry = excluded.entry
    where excluded.revised_at >= bulletin_ledger.revised_at and excluded.entry::text <> bulletin_ledger.entry::text
      and (excluded.entry ->> 'undated')::boolean is not true
  `.execute(tx);
}

function reviveRecord(record: IncidentRecord | null | undefined): void {
  if (!record) return;
  record.occurredAt &&= new Date(record.occurredAt);
  record.publishedAt &&= new Date(record.publishedAt);
  if (record.status) record.status.at &&= new Date(record.status.at);
}

/** JSON has made strings of the dates. */
function revive(entry: Entry): Entry {
  reviveRecord(entry.record);
  for (const { standIn } of entry.followUp?.references ?? []) reviveRecord(standIn);
  return { ...entry, sentAt: new Date(entry.sentAt), revisedAt: new Date(entry.revisedAt) };
}

/** These entries, with every other that is linked to them through a chain of marks. */
export async function recall(tx: Db, source: string, ids: string[]): Promise<Entry[]> {
  const ledger = tx.selectFrom('bulletin_ledger').select('entry').where('source_name', '=', source);
  const entries: Entry[] = [];
  let rows = await ledger.where(sql<boolean>`id = any(${ids})`).execute();
  while (rows.length > 0) {
    const fresh = rows.map(({ entry }) => revive(entry));
    entries.push(...fresh);
    const offers = [...new Set(fresh.flatMap((entry) => entry.offers))];
    const seeks = [...new Set(fresh.flatMap((entry) => entry.seeks))];
    // One index probe for each mark: overlap with an array of thousands is slow to check.
    const linked = sql<boolean>`id = any(array(
      select id from unnest(${offers}::text[]) as mark, lateral (select id from bulletin_ledger where seeks @> array[mark] offset 0) as seeking
      union select id from unnest(${seeks}::text[]) as mark, lateral (select id from bulletin_ledger where offers @> array[mark] offset 0) as offering
      except select unnest(${entries.map(({ id }) => id)}::text[])))`;
    rows = await ledger.where(linked).execute();
  }
  return entries;
}
