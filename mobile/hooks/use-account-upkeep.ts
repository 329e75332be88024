import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/context/SessionContext';
import { useAccount } from './use-account';
import { useClipSync } from './use-clip-sync';
import { useLanguageSending } from './use-language-choice';
import { useRevocations } from './use-sign-out';

/** An operator may make a member a moderator, or stop them being one, while they are signed in. */
function useCurrentRole(): void {
  const { member, token, setSession } = useSession();
  const account = useAccount();
  const { mutate } = useMutation({ mutationFn: setSession });

  useEffect(() => {
    if (token && account && account.role !== member?.role)
      mutate({ token, user: { id: account.id, role: account.role } });
  }, [token, account, member?.role, mutate]);
}

/** Keeps the phone and the server in step about the member. */
export function useAccountUpkeep(): void {
  useCurrentRole();
  useClipSync();
  useLanguageSending();
  useRevocations();
}
