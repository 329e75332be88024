import { SECOND_MS } from '@machiakari/core/time';
import { useSyncExternalStore } from 'react';

function onEveryTick(listener: () => void) {
  const timer = setInterval(listener, SECOND_MS / 4);
  return () => clearInterval(timer);
}

/** Counts down to zero by the clock, since timers stand still while the person is in their mail app. */
export function useSecondsUntil(instant: number): number {
  return useSyncExternalStore(onEveryTick, () => Math.max(0, Math.ceil((instant - Date.now()) / SECOND_MS)));
}
