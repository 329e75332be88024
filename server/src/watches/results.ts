import { instantSchema, type PageQuery } from '@machiakari/core/api/common';
import type { Incident } from '@machiakari/core/api/incidents';
import type { WatchResults } from '@machiakari/core/api/watches';
import { searchOf } from '@machiakari/core/rules/watches';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import { LATEST_SEQ } from '../incidents/import-order';
import { listIncidents } from '../incidents/queries';
import { presentIncident, selectIncidents } from '../incidents/rows';
import type { Services } from '../services';
import { UNSEEN_MATCHES } from './matching';
import { settingsOf, type StoredWatch } from './queries';

/** The same key as a search's, since one cursor pages through both. */
const positionSchema = z.tuple([instantSchema, z.number().int()]);

async function newest(db: Db, condition: RawBuilder<boolean>, limit: number): Promise<Incident[]> {
  const rows = await selectIncidents(db)
    .where(condition)
    .orderBy(sql`incidents.dated_at desc, incidents.id desc`)
    .limit(limit)
    .execute();
  return rows.map(presentIncident);
}

function cityWideNotices({ db }: Services, watch: StoredWatch, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, positionSchema);
  return (watch.city_codes ?? []).map((code) =>
    newest(
      db,
      sql`incidents.location_precision = 'city' and incidents.municipality_code = ${code}
        and incidents.status <> 'withdrawn'
        and (${watch.categories.length === 0} or incidents.category = any(${watch.categories}))
        and ${after ? sql`(incidents.dated_at, incidents.id) < (${after[0]}, ${after[1]})` : true}`,
      limit,
    ),
  );
}

/** Listed apart, because a report that came late would be far down a list by date. */
function unseenMatches(db: Db, watch: StoredWatch, limit: number) {
  const ids = sql`array(select unseen.id from watches, lateral (select id from ${UNSEEN_MATCHES}) as unseen
    where watches.id = ${watch.id})`;
  return newest(db, sql`incidents.id = any(${ids}) and incidents.status <> 'withdrawn'`, limit);
}

/** Everything that the watch matches, history included, newest first. */
export async function watchResults(
  services: Services,
  watch: StoredWatch,
  page: PageQuery,
): Promise<WatchResults> {
  const { db } = services;
  const { asOf } = await db.selectNoFrom(LATEST_SEQ.as('asOf')).executeTakeFirstOrThrow();
  const oneMore = { ...page, limit: page.limit + 1 };
  const [cityWide, nearby, unseen] = await Promise.all([
    Promise.all(cityWideNotices(services, watch, oneMore)),
    listIncidents(services, { ...searchOf(settingsOf(watch)), ...oneMore }),
    page.cursor ? [] : unseenMatches(db, watch, page.limit),
  ]);

  const byId = new Map([...nearby.items, ...cityWide.flat()].map((incident) => [incident.id, incident]));
  const merged = [...byId.values()].sort(
    (a, b) => Date.parse(b.datedAt) - Date.parse(a.datedAt) || Number(b.id) - Number(a.id),
  );
  const positionOf = ({ datedAt, id }: Incident) => [datedAt, Number(id)];
  return { ...toPage(merged, page.limit, positionOf, (incident) => incident), unseen, asOf };
}
