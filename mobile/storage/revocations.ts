import type { Vault } from '@/types/app-parts';

/** The tokens that were signed out on this phone and that the server has yet to revoke. */
export async function tokensToRevoke(vault: Vault): Promise<string[]> {
  return (await vault.read())?.split(' ') ?? [];
}

let earlier: Promise<unknown> = Promise.resolve();

/** Changes take turns, so that a sign-out is not overwritten by the end of an earlier one's revocation. */
export function changeTokensToRevoke(vault: Vault, change: (tokens: string[]) => string[]): Promise<void> {
  const done = earlier.then(async () => {
    const tokens = change(await tokensToRevoke(vault));
    await (tokens.length > 0 ? vault.write(tokens.join(' ')) : vault.clear());
  });
  earlier = done.catch(() => {});
  return done;
}
