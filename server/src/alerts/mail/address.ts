import { watchRefusals } from '@machiakari/core/api/watches';
import { DAY_MS } from '@machiakari/core/time';
import type { Services } from '../../services';
import { seal, unseal } from './sealing';

type Store = Pick<Services, 'db' | 'keys' | 'clock'>;

interface Proof {
  address: string;
  expires: number;
}

const proofKey = ({ keys }: Store, userId: string) => keys.keyFor(`address-proof:${userId}`);
const storageKey = ({ keys }: Store, userId: string) => keys.keyFor(`alert-address:${userId}`);

/** The app holds this between confirming an address and saving a watch, so an unused address is never stored. */
export function proveAddress(store: Store, userId: string, address: string): string {
  const proof: Proof = { address, expires: store.clock().getTime() + DAY_MS };
  return seal(proofKey(store, userId), JSON.stringify(proof));
}

export async function findAddress(store: Store, userId: string) {
  const row = await store.db
    .selectFrom('alert_addresses')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const address = row && unseal(storageKey(store, userId), row.sealed_address);
  return address ? { address, unsubscribeKey: row.unsubscribe_key } : null;
}

async function keepAddress(store: Store, userId: string, sealedProof: string): Promise<void> {
  const proof = JSON.parse(unseal(proofKey(store, userId), sealedProof) ?? 'null') as Proof | null;
  if (!proof || proof.expires < store.clock().getTime()) throw watchRefusals.addressNeeded();
  const columns = {
    sealed_address: seal(storageKey(store, userId), proof.address),
    // Derived, so that the link in an old mail works again whenever the same address is in use again.
    unsubscribe_key: store.keys.hash('unsubscribe', `${userId} ${proof.address}`),
    tries: 0,
    next_try_at: null,
  };
  await store.db
    .insertInto('alert_addresses')
    .values({ user_id: userId, ...columns })
    .onConflict((row) => row.column('user_id').doUpdateSet(columns))
    .execute();
}

/** After a change of watches: demands an address if one of them mails, and forgets it if none does. */
export async function settleAddress(store: Store, userId: string, proof: string | undefined): Promise<void> {
  const mailing = await store.db
    .selectFrom('watches')
    .select('id')
    .where('user_id', '=', userId)
    .where('email_mode', '<>', 'off')
    .executeTakeFirst();
  if (!mailing) await store.db.deleteFrom('alert_addresses').where('user_id', '=', userId).execute();
  else if (proof !== undefined) await keepAddress(store, userId, proof);
  else if (!(await findAddress(store, userId))) throw watchRefusals.addressNeeded();
}
