import type { Refusal } from '@machiakari/core/refusal';
import type { Db } from '../db/connect';
import { takeTurn } from '../db/locks';

/** So many uses in a sliding window. They are counted in the database, so every server shares them. */
export interface Allowance {
  name: string;
  uses: number;
  windowMs: number;
  refuse: (waitSeconds: number) => Refusal;
}

/** Throws the allowance's refusal if none of it is left. Others who ask for it wait until the transaction ends. */
export async function requireAllowance(
  tx: Db,
  allowance: Allowance,
  holderHash: string,
  now: Date,
): Promise<void> {
  await takeTurn(tx, `allowance:${allowance.name}:${holderHash}`);
  const blocking = await tx
    .selectFrom('allowance_uses')
    .select('frees_at')
    .where('holder_hash', '=', holderHash)
    .where('allowance', '=', allowance.name)
    .where('frees_at', '>', now)
    .orderBy('frees_at', 'desc')
    .offset(allowance.uses - 1)
    .limit(1)
    .executeTakeFirst();
  if (blocking) throw allowance.refuse(Math.ceil((blocking.frees_at.getTime() - now.getTime()) / 1000));
}

/** Takes one use, or throws the allowance's refusal. Returns an id with which the use can be given back. */
export async function spendAllowance(
  tx: Db,
  allowance: Allowance,
  holderHash: string,
  now: Date,
): Promise<number> {
  await requireAllowance(tx, allowance, holderHash, now);
  const use = await tx
    .insertInto('allowance_uses')
    .values({
      allowance: allowance.name,
      holder_hash: holderHash,
      frees_at: new Date(now.getTime() + allowance.windowMs),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return use.id;
}

export async function giveBackUses(db: Db, ids: number[]): Promise<void> {
  await db.deleteFrom('allowance_uses').where('id', 'in', ids).execute();
}
