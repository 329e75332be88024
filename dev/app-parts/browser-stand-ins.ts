import type { MemberParts, Vault } from '@/types/app-parts';

/** Stands in for the keychain. */
export const browserVault = (key: string): Vault => ({
  read: async () => localStorage.getItem(key),
  write: async (secret) => localStorage.setItem(key, secret),
  clear: async () => localStorage.removeItem(key),
});

/** Stands in for the share sheet. */
export const downloadFile: MemberParts['offerFile'] = async ({ name, type, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
};
