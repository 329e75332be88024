import type { Database } from '../../db/connect';
import { latestSeq } from '../import-order';
import { emptySnapshot } from './encode';
import { readChanges } from './read-changes';
import type { Snapshot } from './snapshot';

async function catchUp(database: Database, held: Snapshot): Promise<Snapshot> {
  const latest = await latestSeq(database.db);
  if (latest === held.seq) return held;
  // The sequence only runs backwards in a database that has been restored.
  return readChanges(database, latest < held.seq ? emptySnapshot() : held);
}

/** Each call gives a snapshot that holds every import committed before the call. */
export function followIncidents(database: Database): () => Promise<Snapshot> {
  let held = emptySnapshot();
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Snapshot> | undefined;

  // A check that is under way may have looked too early, so callers share the one that starts after it.
  return () => {
    if (waiting) return waiting;
    waiting = running.then(async () => {
      waiting = undefined;
      return (held = await catchUp(database, held));
    });
    running = waiting.catch(() => {});
    return waiting;
  };
}
