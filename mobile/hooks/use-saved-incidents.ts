import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import { incidentMatcher } from '@machiakari/core/rules/incident-filter';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { databaseOf } from '@/storage/database';
import { dropWithdrawn, keepViewed, readSaved } from '@/storage/viewed-incidents';
import type { SqlDatabase } from '@/types/app-parts';
import { rereadClips } from './use-stored-clips';

interface SavedIncidents {
  /** `opened` marks one that was read in Detail, which outlasts those that were only seen on the map or in a list. */
  remember(incidents: Incident[], options?: { opened?: boolean }): Promise<void>;
  find(id: string): Promise<Incident | null>;
  /** Newest first. */
  search(filter: Omit<IncidentFilter, 'area'>): Promise<Incident[]>;
  /** For an incident that the server no longer has. */
  forget(id: string): Promise<void>;
}

/**
 * The incidents that open without a network: those viewed last, and the member's clips. Where there is no storage, or
 * it fails, nothing is saved and nothing throws, so a screen that is online works as ever.
 */
export function useSavedIncidents(): SavedIncidents {
  const { member: parts, reportError } = useParts();
  const memberId = useSession().member?.id ?? null;
  const queries = useQueryClient();

  return useMemo(() => {
    const attempt = async <Result>(work: (db: SqlDatabase) => Promise<Result>) =>
      parts && databaseOf(parts)(work).catch((error: unknown) => void reportError?.(error));
    const read = async (id?: string) => (await attempt((db) => readSaved(db, memberId, id))) ?? [];

    return {
      remember: (incidents, options) => attempt((db) => keepViewed(db, incidents, options?.opened ?? false)),
      find: async (id) => (await read(id))[0] ?? null,
      search: async (filter) =>
        (await read())
          .filter(incidentMatcher(filter, new Date()))
          .sort((one, other) => Date.parse(other.datedAt) - Date.parse(one.datedAt)),
      async forget(id) {
        await attempt((db) => dropWithdrawn(db, id));
        await rereadClips(queries);
      },
    };
  }, [parts, reportError, memberId, queries]);
}
