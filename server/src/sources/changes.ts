import { foldTyping } from '@machiakari/core/text';
import type { Db } from '../db/connect';
import { OperatorError } from '../operator-error';
import { BUILT_IN, type Definition } from './definitions';
import { listSchedules, type Schedule } from './schedules';

/** `jma` stands for `jma-warnings` and `jma-earthquakes`. */
export function schedulesNamed(all: Schedule[], typed: string[]): Schedule[] {
  const named = typed.map(foldTyping).flatMap((id) => {
    const exact = all.filter(({ definition }) => definition.id === id);
    const found =
      exact.length > 0 ? exact : all.filter(({ definition }) => id === 'jma' && definition.method === id);
    if (found.length > 0) return found;
    const ids = all.map(({ definition }) => definition.id);
    throw new OperatorError(`"${id}" is not a source. Use one of: ${ids.join(', ')}.`);
  });
  return [...new Set(named)];
}

/** A mirror is given as the folder that stands for the publisher's, or as the feed or file itself. */
function mirrorAddress({ id, method }: Definition, mirror: string): string {
  if (method === 'file' || mirror.endsWith('.xml')) return mirror;
  const file = BUILT_IN.find((source) => source.id === id)
    ?.address.split('/')
    .at(-1);
  return mirror.replace(/\/?$/, `/${file}`);
}

/** Ends a fetch that is under way, which would otherwise store its outcome over the change. */
const FRESH_START = { lease: null, leased_until: null, failures: 0, failure: null };

/** It is due at once. `mirror` is kept from before unless it is given; null goes back to the publisher. */
export async function enableSource(
  db: Db,
  source: Definition,
  now: Date,
  mirror?: string | null,
): Promise<void> {
  const moved = mirror !== undefined && {
    address: mirror && mirrorAddress(source, mirror),
    barred_until: null,
  };
  const change = { ...FRESH_START, ...moved, enabled_at: now, due_at: now };
  await db
    .insertInto('source_schedules')
    .values({ id: source.id, ...change })
    .onConflict((conflict) => {
      const update = conflict.column('id').doUpdateSet(change);
      return moved ? update : update.where('source_schedules.enabled_at', 'is', null);
    })
    .execute();
}

export async function disableSource(db: Db, id: string): Promise<void> {
  await db
    .updateTable('source_schedules')
    .set({ ...FRESH_START, enabled_at: null })
    .where('id', '=', id)
    .execute();
}

/** It starts out disabled. */
export async function addSource(db: Db, source: Definition): Promise<void> {
  for (const { definition } of await listSchedules(db)) {
    if (definition.id === source.id)
      throw new OperatorError(
        `There is already a source "${source.id}": choose another id, or remove that one.`,
      );
    if (definition.options.sourceName === source.options.sourceName)
      throw new OperatorError(`The source "${definition.id}" already has that name: choose another.`);
  }
  await db
    .insertInto('source_schedules')
    .values({ id: source.id, definition: JSON.stringify(source) })
    .execute();
}

export async function removeSource(db: Db, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('source_schedules')
    .where('id', '=', id)
    .where('definition', 'is not', null)
    .executeTakeFirst();
  if (!numDeletedRows) throw new OperatorError(`"${id}" is built in: disable it instead.`);
}
