import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';

const LATEST_ROUND = sql<number>`(select coalesce(max(seq), 0) from alert_rounds)`;

/**
 * Runs the last writes of a transaction as one round. It is numbered at the very end, under a lock that lasts until
 * the commit: a long round holds up no short one, and whoever sees round n also sees all before it.
 */
export async function asRound<Result>(
  tx: Db,
  now: Date,
  write: (roundId: number) => Promise<Result>,
): Promise<Result> {
  const { id } = await tx
    .insertInto('alert_rounds')
    .values({ sent_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const result = await write(id);
  await takeTurn(tx, 'round-order');
  await tx
    .updateTable('alert_rounds')
    .set({ seq: sql`${LATEST_ROUND} + 1` })
    .where('id', '=', id)
    .execute();
  return result;
}

export async function latestRound(db: Db): Promise<number> {
  return (await db.selectNoFrom(LATEST_ROUND.as('seq')).executeTakeFirstOrThrow()).seq;
}

/** The latest round that was sent by then, or 0. */
export async function roundSentBy(db: Db, instant: Date): Promise<number> {
  const round = await db
    .selectFrom('alert_rounds')
    .select(({ fn }) => fn.max('seq').as('seq'))
    .where('sent_at', '<=', instant)
    .executeTakeFirst();
  return round?.seq ?? 0;
}

/** Some consecutive rounds, with the lower bounds by which an index finds their notifications. */
export interface RoundSpan {
  since: number;
  upTo: number;
  firstId: number;
  firstSentAt: Date;
}

/** The rounds after `since`, up to and including `upTo`. Null if there are none. */
export async function roundsBetween(db: Db, since: number, upTo: number): Promise<RoundSpan | null> {
  if (since >= upTo) return null;
  // Materialized, or the planner would look for the least id by walking all rounds from the first.
  const { rows } = await sql<Pick<RoundSpan, 'firstId' | 'firstSentAt'>>`
    with span as materialized (select * from alert_rounds where seq > ${since} and seq <= ${upTo})
    select min(id) as "firstId", min(sent_at) as "firstSentAt" from span having count(*) > 0`.execute(db);
  return rows[0] ? { since, upTo, ...rows[0] } : null;
}
