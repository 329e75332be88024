import type { Database } from '../../db/connect';
import { latestSeq } from '../import-order';
import { emptySnapshot } from './encode';
import { readChanges } from './read-changes';
import type { Snapshot } from './snapshot';

/** Each call gives a snapshot that holds every import committed before the call. */
export function followIncidents(database: Database): () => Promise<Snapshot> {
  let held = emptySnapshot();
  let reading: Promise<unknown> | undefined;
  const catchUp = () =>
    (reading ??= readChanges(database, held)
      .then((next) => (held = next))
      .finally(() => (reading = undefined)));

  return async () => {
    const before = held;
    const latest = await latestSeq(database.db);
    // The sequence only runs backwards in a database that has been restored.
    if (latest < before.seq && held === before) held = emptySnapshot();
    if (held.seq < latest) await catchUp();
    // That read may have been under way already, and begun too early.
    if (held.seq < latest) await catchUp();
    return held;
  };
}
