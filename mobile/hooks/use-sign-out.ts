import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { settingsWords } from '@/constants/i18n/settings';
import { useConnection } from '@/context/ConnectionContext';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { createHttp } from '@/services/http';
import { revokeToken } from '@/services/sign-in';
import { storedAddressHint } from '@/storage/account-notes';
import { changeTokensToRevoke, tokensToRevoke } from '@/storage/revocations';
import { useCatchUp } from './use-catch-up';
import { useWords } from './use-words';

const REVOCATIONS = { queryKey: ['revocations'] };

/** Signs out at once, network or not. The token is set aside first, for `useRevocations`. */
export function useSignOut() {
  const words = useWords(settingsWords).signOut;
  const { keyValues } = useParts();
  const { revocations } = useMemberParts();
  const { token, setSession } = useSession();
  const { offline } = useConnection();
  const queries = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    async mutationFn() {
      if (token) await changeTokensToRevoke(revocations, (tokens) => [...tokens, token]);
      await setSession(null);
      storedAddressHint.write(keyValues, null);
      showToast({ text: offline ? words.doneHere : words.done });
    },
    onSettled: () => queries.invalidateQueries(REVOCATIONS),
  });
}

/** Has the server revoke every token that was signed out here, however long it takes to reach it. */
export function useRevocations(): void {
  const parts = useParts();
  const { revocations } = useMemberParts();
  const { noteAnswer } = useConnection();
  const { data, refetch } = useQuery({ ...REVOCATIONS, queryFn: () => tokensToRevoke(revocations) });

  useCatchUp(data?.at(-1), async () => {
    for (const token of await tokensToRevoke(revocations)) {
      await revokeToken(createHttp(parts, { language: 'en', token, onAnswer: noteAnswer }));
      await changeTokensToRevoke(revocations, (tokens) => tokens.filter((other) => other !== token));
    }
    await refetch();
  });
}
