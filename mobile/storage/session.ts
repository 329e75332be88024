import { signedInSchema, type SignedIn } from '@machiakari/core/api/auth';
import { z } from 'zod';
import type { KeyValues, Vault } from '@/types/app-parts';
import { storedValue } from './stored-value';

// The keychain outlives an uninstall and this mark does not, so a token without it belongs to an earlier install.
const signedInHere = storedValue('signed-in-here', z.boolean());

export async function restoreSession(vault: Vault, keyValues: KeyValues): Promise<SignedIn | null> {
  if (!signedInHere.read(keyValues)) {
    await vault.clear();
    return null;
  }
  return signedInSchema.safeParse(JSON.parse((await vault.read()) ?? 'null')).data ?? null;
}

export async function keepSession(
  vault: Vault,
  keyValues: KeyValues,
  session: SignedIn | null,
): Promise<void> {
  if (session) await vault.write(JSON.stringify(session));
  signedInHere.write(keyValues, session !== null);
  if (!session) await vault.clear();
}
