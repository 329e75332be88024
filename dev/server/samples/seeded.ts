import { createHash } from 'node:crypto';

/** Chance that repeats: the same seed always gives the same draws. */
export function seeded(seed: string) {
  let draws = 0;
  const share = () => createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    share,
    oneOf: <Item>(items: readonly Item[]) => items[Math.floor(share() * items.length)] as Item,
  };
}
