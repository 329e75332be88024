import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { createHttp } from '@/services/http';
import { createQueryClient } from '@/services/query-client';
import { useParts } from './PartsContext';
import { requiredContext } from './required-context';

const PROBE_MS = 3000;

interface Connection {
  /** The device has no network, or the last request did not reach the server. */
  offline: boolean;
  noteAnswer: (answered: boolean) => void;
}

const [ConnectionContext, useConnection] = requiredContext<Connection>('ConnectionContext');
export { useConnection };

/** Holds the cache of server data, knows whether the server is within reach, and refreshes when it is again. */
export function ConnectionProvider({ children }: PropsWithChildren) {
  const parts = useParts();
  const [queries] = useState(() => createQueryClient(parts.reportError));
  const [connected, setConnected] = useState(true);
  const [answering, noteAnswer] = useState(true);
  const offline = !connected || !answering;
  const wasOffline = useRef(false);

  useEffect(() => parts.watchNetwork(setConnected), [parts]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (answering || !connected) return;
    const http = createHttp(parts, { language: 'en', onAnswer: noteAnswer });
    const probe = () => void http.get('/health').catch(() => {});
    const timer = setInterval(probe, PROBE_MS);
    return () => clearInterval(timer);
  }, [answering, connected, parts]);

  useEffect(() => {
    if (wasOffline.current && !offline) void queries.invalidateQueries();
    wasOffline.current = offline;
  }, [offline, queries]);

  return (
    <ConnectionContext value={{ offline, noteAnswer }}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}
