import { setTimeout as sleep } from 'node:timers/promises';
import { dayAndTime } from '@machiakari/core/dates-in-words';
import { SECOND_MS } from '@machiakari/core/time';
import type { Db } from '../db/connect';
import { describe } from '../ingest/import-command';
import type { ImportParts } from '../ingest/pipeline';
import { sumCounts } from '../ingest/summary';
import { OperatorError } from '../operator-error';
import { lazy } from '../places/lazy';
import { loadGazetteer } from '../places/load';
import { addSource, disableSource, enableSource, removeSource, schedulesNamed } from './changes';
import { defineOwnSource, type OwnSourceFlags } from './own-source';
import { runSource, type Outcome } from './run';
import { listSchedules, stateOfSchedule, type Schedule } from './schedules';

const clock = () => new Date();
const named = async (db: Db, ids: string[]) => schedulesNamed(await listSchedules(db), ids);
const inWords = (time: Date | null) => time && dayAndTime(time, 'en');

function describeSchedule(schedule: Schedule): string {
  const { definition, newestAt, checkedAt, dueAt, failure } = schedule;
  const state = stateOfSchedule(schedule, clock());
  const { id, options, address, everyMinutes, quietDays, licence, termsUrl } = definition;
  const cause =
    state === 'stale'
      ? `nothing new for over ${quietDays} d`
      : state === 'failing' && (failure ?? 'No worker has fetched it. Is one running?');
  const facts = {
    name: options.sourceName,
    cause,
    address: `${address}, every ${everyMinutes} min`,
    terms: [licence, termsUrl].filter(Boolean).join(', '),
    newest: inWords(newestAt),
    fetched: inWords(checkedAt),
    next: inWords(dueAt),
  };
  const lines = Object.entries(facts).flatMap(([label, fact]) => (fact ? `  ${label.padEnd(9)}${fact}` : []));
  return [`${id}: ${state}`, ...lines].join('\n');
}

export async function list(db: Db, json = false): Promise<void> {
  const schedules = await listSchedules(db);
  const plain = schedules.map((schedule) => {
    const { definition, ...status } = schedule;
    const { id, options, address, everyMinutes, licence, termsUrl } = definition;
    const state = stateOfSchedule(schedule, clock());
    return { id, name: options.sourceName, state, address, everyMinutes, licence, termsUrl, ...status };
  });
  console.log(json ? JSON.stringify(plain) : schedules.map(describeSchedule).join('\n\n'));
}

export async function enable(db: Db, ids: string[], mirror?: string | false): Promise<void> {
  for (const { definition } of await named(db, ids))
    await enableSource(db, definition, clock(), mirror === false ? null : mirror);
  for (const { definition } of await named(db, ids)) {
    const { id, address, everyMinutes, termsUrl } = definition;
    console.log(`${id} is enabled: the worker fetches ${address} every ${everyMinutes} min.`);
    if (termsUrl) console.log(`  Its terms are at ${termsUrl}`);
  }
}

export async function disable(db: Db, ids: string[]): Promise<void> {
  for (const { definition } of await named(db, ids)) {
    await disableSource(db, definition.id);
    console.log(`${definition.id} is disabled. Its incidents stay.`);
  }
}

export async function add(db: Db, id: string, address: string, flags: OwnSourceFlags): Promise<void> {
  await addSource(db, await defineOwnSource(db, id, address, flags));
  console.log(`${id} is added. Start it with: npm run -s admin -- sources enable ${id}`);
}

export async function remove(db: Db, ids: string[]): Promise<void> {
  for (const { definition } of await named(db, ids)) {
    await removeSource(db, definition.id);
    console.log(`${definition.id} is removed. Its incidents stay.`);
  }
}

/** A worker takes up a source seconds after it is enabled, so a run by hand often has to wait its turn. */
async function runInTurn(parts: ImportParts, id: string): Promise<Outcome> {
  const refusal = (cause: string) => ({ summaries: [], error: new OperatorError(cause) });
  for (let waits = 0; ; waits++) {
    const outcome = await runSource(parts, id);
    if (outcome) return outcome;
    const [{ enabledAt, barredUntil } = {}] = await named(parts.db, [id]);
    if (!enabledAt) return refusal(`It is disabled: first run \`sources enable ${id}\`.`);
    if (barredUntil && barredUntil > clock())
      return refusal(`The publisher asks for no requests until ${inWords(barredUntil)}.`);
    if (waits === 0) console.error(`${id}: waiting for another process that is fetching it…`);
    await sleep(SECOND_MS);
  }
}

/** Fetches these, or else all that are enabled, whether due or not. False if any failed or could not be run. */
export async function run(db: Db, ids: string[], json = false): Promise<boolean> {
  const all = await listSchedules(db);
  const chosen = ids.length > 0 ? schedulesNamed(all, ids) : all.filter(({ enabledAt }) => enabledAt);
  if (chosen.length === 0) throw new OperatorError('No source is enabled: choose one from `sources list`.');
  const parts = { db, clock, gazetteer: lazy(() => loadGazetteer(db)) };

  const results = await Promise.all(
    chosen.map(async ({ definition: { id } }) => {
      const { summaries, error } = await runInTurn(parts, id);
      const failure = error?.message ?? null;
      for (const { file, line, reason } of summaries.flatMap(({ rejections }) => rejections))
        console.error(`${file}, line ${line}: rejected: ${reason}`);
      if (!json && (!failure || summaries.length > 0)) console.log(describe(id, sumCounts(summaries)));
      if (failure) console.error(`${id}: ${failure}`);
      return { id, ...sumCounts(summaries), failure };
    }),
  );
  if (json) console.log(JSON.stringify(results));
  return results.every(({ failure }) => !failure);
}
