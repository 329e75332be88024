import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Incident } from '@machiakari/core/api/incidents';
import type { Post } from '@machiakari/core/api/posts';
import { useIncidentPages } from './use-incidents';
import type { Rows } from './use-pages';

export type AreaRow = { key: string; date: string } & ({ incident: Incident } | { post: Post });

/** A filter's incidents and the given posts as one list, newest first. */
export function useAreaRows(filter: IncidentFilter, posts: Post[]): Rows<AreaRow> {
  const rows = useIncidentPages(filter, { keepPrevious: true });
  if (!rows.items) return { ...rows, items: undefined };

  // A post waits for the page on which its date falls, or later pages would push it down as they arrive.
  const reached = (rows.loadMore && rows.items.at(-1)?.datedAt) ?? '';
  const items = [
    ...rows.items.map((incident) => ({ key: incident.id, date: incident.datedAt, incident })),
    ...posts
      .map((post) => ({ key: post.id, date: post.createdAt, post }))
      .filter(({ date }) => date >= reached),
  ];
  return { ...rows, items: items.sort((a, b) => Date.parse(b.date) - Date.parse(a.date)) };
}
