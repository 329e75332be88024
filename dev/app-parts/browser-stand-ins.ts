import type { MemberParts, Vault } from '@/types/app-parts';

const VAULT_KEY = 'dev.vault';

/** Stands in for the keychain. */
export const browserVault: Vault = {
  read: async () => localStorage.getItem(VAULT_KEY),
  write: async (secret) => localStorage.setItem(VAULT_KEY, secret),
  clear: async () => localStorage.removeItem(VAULT_KEY),
};

/** Stands in for the share sheet. */
export const downloadFile: MemberParts['offerFile'] = async ({ name, type, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};
