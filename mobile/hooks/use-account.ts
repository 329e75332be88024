import { HOUR_MS } from '@machiakari/core/time';
import { useQuery } from '@tanstack/react-query';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { loadAccount, loadOperator } from '@/services/account';
import { storedAddressHint } from '@/storage/account-notes';
import { useMemberKey } from './use-member-key';

/** The signed-in member as the server has them now. */
export function useAccount() {
  const { http, member } = useSession();
  return useQuery({
    queryKey: useMemberKey('account'),
    enabled: !!member,
    queryFn: ({ signal }) => loadAccount(http, signal),
  }).data;
}

export function useAddressHint(memberId: string): string | undefined {
  const hint = storedAddressHint.read(useParts().keyValues);
  return hint?.memberId === memberId ? hint.text : undefined;
}

export function useOperator() {
  const { http } = useSession();
  return useQuery({
    queryKey: ['operator'],
    staleTime: HOUR_MS,
    queryFn: ({ signal }) => loadOperator(http, signal),
  }).data;
}
