import { jstDay } from '@machiakari/core/time';
import { useMutation } from '@tanstack/react-query';
import { commonWords } from '@/constants/i18n/common';
import { useMemberParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useShowToast } from '@/context/ToastContext';
import { loadAccountCopy } from '@/services/account';
import { useFailureText, useWords } from './use-words';

/** Fetches all that the server holds about the member, and offers it to them as a file. */
export function useAccountCopy() {
  const { offerFile } = useMemberParts();
  const { http } = useSession();
  const { retry } = useWords(commonWords);
  const showToast = useShowToast();
  const failureText = useFailureText();

  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      offerFile({
        name: `machiakari-${jstDay(Date.now())}.json`,
        type: 'application/json',
        text: JSON.stringify(await loadAccountCopy(http), null, 2),
      }),
  });

  function offer() {
    mutate(undefined, {
      onError: (error) => showToast({ text: failureText(error), action: { label: retry, onPress: offer } }),
    });
  }

  return { offer, isPending };
}
