import type { Page } from '@machiakari/core/api/common';
import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import { LIMITS } from '@machiakari/core/limits';
import { useSession } from '@/context/SessionContext';
import { isGone, RequestFailure } from '@/services/http';
import { fetchCells, fetchIncidentPage, fetchOneIncident } from '@/services/incidents';
import { cellSpecks, incidentSpeck, totalOf, type Speck } from '@/utils/map-specks';
import type { Survey } from '@/utils/map-survey';
import { useSavedIncidents } from './use-saved-incidents';

const LIST_PAGE = 30;
const MAP_PAGE = LIMITS.pageSize.most;

type Detail = Omit<Survey, 'bbox'>;

const isUnreachable = (error: unknown) => error instanceof RequestFailure && error.kind === 'unreachable';

/** Incidents from the server, or from those saved on this phone when the server is out of reach. */
export function useIncidentSource() {
  const { http } = useSession();
  const saved = useSavedIncidents();

  /** With none saved the failure stands, since an empty answer would read as "no reports". */
  async function savedInstead(error: unknown, { area = '', ...filter }: IncidentFilter) {
    const all = isUnreachable(error) ? await saved.search(filter) : [];
    const found = all.filter(({ municipalityCode }) => municipalityCode.startsWith(area));
    if (found.length === 0) throw error;
    return found;
  }

  async function seenPage(query: Parameters<typeof fetchIncidentPage>[1], signal: AbortSignal) {
    const page = await fetchIncidentPage(http, query, signal);
    void saved.remember(page.items);
    return page;
  }

  async function freshSpecks(
    filter: IncidentFilter,
    { cellZoom: zoom, closeUp }: Detail,
    signal: AbortSignal,
  ) {
    const cells = await fetchCells(http, { ...filter, zoom }, signal);
    const total = totalOf(cells);
    if (total === 0 || (total > MAP_PAGE && !closeUp)) return cellSpecks(cells, zoom, []);
    const { items, nextCursor } = await seenPage({ ...filter, limit: MAP_PAGE }, signal);
    return nextCursor === null ? items.map(incidentSpeck) : cellSpecks(cells, zoom, items);
  }

  return {
    page: (
      filter: IncidentFilter,
      cursor: string | undefined,
      signal: AbortSignal,
    ): Promise<Page<Incident>> =>
      seenPage({ ...filter, cursor, limit: LIST_PAGE }, signal).catch(async (error: unknown) => {
        if (cursor) throw error;
        return { items: await savedInstead(error, filter), nextCursor: null };
      }),

    total: (filter: IncidentFilter, signal: AbortSignal): Promise<number> =>
      fetchCells(http, { ...filter, zoom: 0 }, signal).then(
        totalOf,
        async (error: unknown) => (await savedInstead(error, filter)).length,
      ),

    specks: (filter: IncidentFilter, detail: Detail, signal: AbortSignal): Promise<Speck[]> =>
      freshSpecks(filter, detail, signal).catch(async (error: unknown) =>
        (await savedInstead(error, filter)).map(incidentSpeck),
      ),

    /** Null for one that the server no longer has. */
    async one(id: string, signal: AbortSignal): Promise<Incident | null> {
      try {
        const incident = await fetchOneIncident(http, id, signal);
        void saved.remember([incident], { opened: true });
        return incident;
      } catch (error) {
        if (isGone(error)) return saved.forget(id).then(() => null);
        throw error;
      }
    },
  };
}
