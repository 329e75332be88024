import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { beginImport, sealImport } from '../../incidents/import-order';
import type { ImportSummary } from '../summary';
import { inheritFormerKeys, missingFromEditions } from './leaving';
import { matchStored, summarise, tallyAdded, type Outcome } from './outcomes';
import { dropSuperseded, numberRepeats } from './repeats';
import { lockSources } from './sources';
import type { Staging } from './staging';
import { insertNew, updateChanged, withdraw } from './write';

/** Brings the stored incidents in line with the staged rows, and completes the summary. */
export async function mergeStaged(
  tx: Db,
  staging: Staging,
  summary: ImportSummary,
  { clock, replace = false }: { clock: () => Date; replace?: boolean },
): Promise<void> {
  if (staging.hasEditions) await numberRepeats(tx);
  const sources = await sql<{ name: string }>`select distinct source_name as name from staged`.execute(tx);
  await lockSources(
    tx,
    sources.rows.map(({ name }) => name),
  );
  const duplicates = staging.hasFormerKeys ? await inheritFormerKeys(tx) : [];
  await dropSuperseded(tx);
  const leaving = duplicates.concat(staging.hasEditions ? await missingFromEditions(tx, replace) : []);

  const { earlyStamp } = staging;
  const tallies = await matchStored(tx, earlyStamp?.importId);
  const has = (...outcomes: Outcome[]) => tallies.some(({ outcome }) => outcomes.includes(outcome));
  let stamp = earlyStamp;
  const stamped = async () => (stamp ??= { importId: await beginImport(tx), now: clock() });

  if (leaving.length > 0) await withdraw(tx, leaving, await stamped());
  if (has('updated', 'repeated')) await updateChanged(tx, await stamped());
  const early = earlyStamp ? await tallyAdded(tx, earlyStamp.importId) : [];
  if (has('added', 'forestalled')) await insertNew(tx, await stamped());
  tallies.push(...early);
  summarise(summary, tallies, { rows: staging.rows, leaving: leaving.length });

  // Feeds are polled every minute, and a poll that brings nothing must wake nobody.
  if (leaving.length > 0 || has('added', 'forestalled', 'updated'))
    await sealImport(tx, (await stamped()).importId, clock());
  else if (earlyStamp) await tx.deleteFrom('imports').where('id', '=', earlyStamp.importId).execute();
}
