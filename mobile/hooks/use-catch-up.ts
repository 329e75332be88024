import { useMutation } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useConnection } from '@/context/ConnectionContext';

const AGAIN_MS = 20_000;

/**
 * Tells the server what has happened on the phone. For as long as `owed` is set, `send` runs: whenever `owed` changes,
 * when the network returns, and now and then after a failure. Two runs never overlap.
 */
export function useCatchUp(owed: string | number | undefined, send: () => Promise<unknown>): void {
  const { offline } = useConnection();
  const { mutate } = useMutation({ scope: { id: useId() }, mutationFn: send });

  useEffect(() => {
    if (owed === undefined || offline) return;
    mutate();
    const timer = setInterval(() => mutate(), AGAIN_MS);
    return () => clearInterval(timer);
  }, [owed, offline, mutate]);
}
