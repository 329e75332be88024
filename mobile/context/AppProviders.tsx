import type { PropsWithChildren } from 'react';
import type { AppParts } from '@/types/app-parts';
import { ConnectionProvider } from './ConnectionContext';
import { DisplayProvider } from './DisplayContext';
import { PartsContext } from './PartsContext';
import { SessionProvider } from './SessionContext';
import { ToastProvider } from './ToastContext';

export function AppProviders({ parts, children }: PropsWithChildren<{ parts: AppParts }>) {
  return (
    <PartsContext value={parts}>
      <DisplayProvider>
        <ConnectionProvider>
          <SessionProvider>
            <ToastProvider>{children}</ToastProvider>
          </SessionProvider>
        </ConnectionProvider>
      </DisplayProvider>
    </PartsContext>
  );
}
