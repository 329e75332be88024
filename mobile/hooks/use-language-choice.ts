import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDisplay } from '@/context/DisplayContext';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { sendLanguage } from '@/services/account';
import { storedUnsentChoice, type UnsentChoice } from '@/storage/account-notes';
import type { DisplayChoices } from '@/storage/display-choices';
import { useCatchUp } from './use-catch-up';

const UNSENT = ['unsent-language'];

function useUnsentChoice() {
  const { keyValues } = useParts();
  const queries = useQueryClient();
  return {
    read: () => storedUnsentChoice.read(keyValues) ?? null,
    write(choice: UnsentChoice) {
      storedUnsentChoice.write(keyValues, choice);
      queries.setQueryData(UNSENT, choice);
    },
  };
}

/** Sets the app's language. A member's choice is also noted for the server, which writes their alerts and mail. */
export function useChooseLanguage(): (language: DisplayChoices['language']) => void {
  const { choose } = useDisplay();
  const { member } = useSession();
  const unsent = useUnsentChoice();
  return (language) => {
    choose({ language });
    if (member) unsent.write({ memberId: member.id, madeAt: Date.now() });
  };
}

export function useLanguageSending(): void {
  const { language } = useDisplay();
  const { http, member } = useSession();
  const unsent = useUnsentChoice();
  const choice = useQuery({ queryKey: UNSENT, queryFn: unsent.read }).data;
  const madeAt = choice?.memberId === member?.id ? choice?.madeAt : undefined;

  useCatchUp(madeAt, async () => {
    if (madeAt === undefined) return;
    await sendLanguage(http, language);
    if (unsent.read()?.madeAt === madeAt) unsent.write(null);
  });
}
