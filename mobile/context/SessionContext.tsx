import type { Member, SignedIn } from '@machiakari/core/api/auth';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { createHttp, type Http } from '@/services/http';
import { MEMBER_QUERIES } from '@/services/query-client';
import { keepSession, restoreSession } from '@/storage/session';
import { useConnection } from './ConnectionContext';
import { useDisplay } from './DisplayContext';
import { useParts } from './PartsContext';
import { requiredContext } from './required-context';

interface Session {
  /** False until the stored session has been read. */
  restored: boolean;
  member: Member | null;
  token: string | undefined;
  /** Calls the API as this member, in the app's language. */
  http: Http;
  /** Stores a session on this device, or forgets it when given null. */
  setSession: (session: SignedIn | null) => Promise<void>;
}

const [SessionContext, useSession] = requiredContext<Session>('SessionContext');
export { useSession };

export function SessionProvider({ children }: PropsWithChildren) {
  const parts = useParts();
  const { keyValues, reportError } = parts;
  const vault = parts.member?.vault;
  const { language } = useDisplay();
  const { noteAnswer } = useConnection();
  const queries = useQueryClient();
  const [stored, setStored] = useState<SignedIn | null | undefined>(vault ? undefined : null);
  const [refusedToken, setRefusedToken] = useState<string>();

  const refused = !!stored && stored.token === refusedToken;
  const { token, user: member = null } = (refused ? null : stored) ?? {};
  const memberId = member?.id;

  const http = useMemo(
    () =>
      createHttp(parts, {
        language,
        token,
        onAnswer: noteAnswer,
        onTokenRefused: () => setRefusedToken(token),
      }),
    [parts, language, token, noteAnswer],
  );

  useEffect(() => {
    if (!vault) return;
    restoreSession(vault, keyValues).then(setStored, (error: unknown) => {
      reportError?.(error);
      setStored(null);
    });
  }, [vault, keyValues, reportError]);

  useEffect(() => {
    if (!refused || !vault) return;
    keepSession(vault, keyValues, null).catch(reportError);
    router.navigate('/sign-in');
  }, [refused, vault, keyValues, reportError]);

  useEffect(() => {
    if (memberId) return () => queries.removeQueries({ queryKey: [MEMBER_QUERIES, memberId] });
  }, [memberId, queries]);

  async function setSession(session: SignedIn | null) {
    if (!session) setStored(null);
    if (vault) await keepSession(vault, keyValues, session);
    setStored(session);
  }

  return (
    <SessionContext value={{ restored: stored !== undefined, member, token, http, setSession }}>
      {children}
    </SessionContext>
  );
}
