import { SECOND_MS } from '@machiakari/core/time';
import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useLocalSearchParams, type Href } from 'expo-router';
import { useCallback } from 'react';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { askForCode, exchangeCode } from '@/services/sign-in';
import { storedAddressHint } from '@/storage/account-notes';
import { goBack } from '@/utils/go-back';

export interface SentCode {
  email: string;
  resendAt: number;
}

export function useCodeRequest(onSent: (sent: SentCode) => void, path?: string) {
  const { http } = useSession();
  return useMutation({
    mutationFn: (email: string) => askForCode(http, email, path),
    onSuccess: (waitSeconds, email) => onSent({ email, resendAt: Date.now() + waitSeconds * SECOND_MS }),
  });
}

export function useCodeCheck(email: string) {
  const { keyValues } = useParts();
  const { http, setSession } = useSession();
  return useMutation({
    async mutationFn(code: string) {
      const session = await exchangeCode(http, email, code);
      const text = email.replace(/^(.{1,2}).*@/, '$1•••@');
      storedAddressHint.write(keyValues, { memberId: session.user.id, text });
      await setSession(session);
    },
  });
}

// Anyone can write a link to this screen, so `next` may only lead to a route of the app's own.
const OWN_ROUTE = /^\/(\w|$)/;

/** Once someone is signed in, goes on to the route that `next` names, or else back. */
export function useLeaveWhenSignedIn(): void {
  const signedIn = !!useSession().member;
  const { next } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      if (!signedIn) return;
      if (typeof next === 'string' && OWN_ROUTE.test(next)) router.dismissTo(next as Href);
      else goBack();
    }, [signedIn, next]),
  );
}
