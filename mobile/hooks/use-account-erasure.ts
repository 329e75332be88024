import { useMutation } from '@tanstack/react-query';
import { settingsWords } from '@/constants/i18n/settings';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { closeAccount } from '@/services/account';
import { storedAddressHint, storedUnsentChoice } from '@/storage/account-notes';
import { eraseClipsOf } from '@/storage/clips';
import { databaseOf } from '@/storage/database';
import { forgetPostsOf } from '@/storage/post-queue';
import { eraseViewed } from '@/storage/viewed-incidents';
import { useWords } from './use-words';

/** Deletes the account on the server, and then whatever the phone holds of it. */
export function useAccountErasure(memberId: string) {
  const { done } = useWords(settingsWords).erase;
  const { keyValues, reportError } = useParts();
  const parts = useMemberParts();
  const { http, setSession } = useSession();
  const showToast = useShowToast();

  async function eraseHere() {
    await Promise.all([
      setSession(null),
      forgetPostsOf(parts, memberId),
      databaseOf(parts)((db) => eraseClipsOf(db, memberId)),
      databaseOf(parts)(eraseViewed),
    ]);
    storedAddressHint.write(keyValues, null);
    storedUnsentChoice.write(keyValues, null);
  }

  return useMutation({
    mutationFn: () => closeAccount(http),
    async onSuccess() {
      // The account is gone by now, so a fault of the phone's must not look like a deletion that failed.
      await eraseHere().catch((error: unknown) => reportError?.(error));
      showToast({ text: done });
    },
  });
}
