import { takeTurn } from '../../db/locks';
import { BadRow } from '../bad-row';
import type { ReadContext, Reading } from '../reader';
import type { Bulletin } from './bulletin';
import { entryOf, type Entry } from './follow-ups/entry';
import { recall, remember } from './follow-ups/ledger';
import { incidentsByEntry } from './follow-ups/threads';
import { MAX_TEXT_LENGTH } from './text/sentences';

const BATCH_SIZE = 1000;

function withinLimit(bulletin: Bulletin): Bulletin {
  if (bulletin.title.length + bulletin.body.length <= MAX_TEXT_LENGTH) return bulletin;
  throw new BadRow(`its text is longer than ${MAX_TEXT_LENGTH} characters`);
}

/**
 * Reads the bulletins of one source. All of the file goes into the ledger before any incident comes out, so that
 * a bulletin and its follow-ups give one and the same record wherever in the file they stand.
 */
export async function* readBulletins<Item extends { line: number }>(
  source: string,
  items: AsyncIterable<Item> | Iterable<Item>,
  bulletinOf: (item: Item) => Bulletin,
  { tx, gazetteer }: ReadContext,
): AsyncIterable<Reading> {
  await takeTurn(tx, `bulletins:${source}`);
  const remembered: { line: number; id: string }[] = [];
  const pending: Entry[] = [];

  for await (const item of items) {
    const { line } = item;
    try {
      const entry = entryOf(withinLimit(bulletinOf(item)), gazetteer);
      if (entry) {
        remembered.push({ line, id: entry.id });
        if (pending.push(entry) === BATCH_SIZE) await remember(tx, source, pending.splice(0));
      } else yield { outcome: 'skipped', line, reason: 'a notice or a tally, not an incident' };
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      yield { outcome: 'rejected', line, reason: error.message };
    }
  }
  await remember(tx, source, pending);

  for (let start = 0; start < remembered.length; start += BATCH_SIZE) {
    const batch = remembered.slice(start, start + BATCH_SIZE);
    const ids = batch.map(({ id }) => id);
    const incidents = incidentsByEntry(await recall(tx, source, ids), gazetteer);
    for (const { line, id } of batch) {
      const [record, ...others] = incidents.get(id) ?? [];
      if (record) yield { outcome: 'record', line, record, others };
      else yield { outcome: 'skipped', line, reason: 'follows up something that is no known incident' };
    }
  }
}
