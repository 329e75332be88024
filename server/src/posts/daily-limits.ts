import { postRefusals } from '@machiakari/core/api/post-refusals';
import { POST_LIMITS } from '@machiakari/core/api/posts';
import { LIMITS } from '@machiakari/core/limits';
import { DAY_MS } from '@machiakari/core/time';
import { spendAllowance } from '../auth/allowances';
import type { Db } from '../db/connect';
import type { Services } from '../services';

const DAILY = {
  posts: { uses: LIMITS.postsPerDay, refuse: postRefusals.postLimit },
  uploads: { uses: POST_LIMITS.uploadsPerDay, refuse: postRefusals.dailyLimit },
  flags: { uses: POST_LIMITS.flagsPerDay, refuse: postRefusals.dailyLimit },
  blocks: { uses: POST_LIMITS.blocksPerDay, refuse: postRefusals.dailyLimit },
};

/** Counts one act of a member, or refuses it if they have had their share of the last 24 hours. */
export async function spendDaily(
  tx: Db,
  { keys, clock }: Services,
  name: keyof typeof DAILY,
  memberId: string,
): Promise<void> {
  await spendAllowance(
    tx,
    { name, windowMs: DAY_MS, ...DAILY[name] },
    keys.hash('member', memberId),
    clock(),
  );
}
