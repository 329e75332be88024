import type { Source } from '@machiakari/core/api/sources';
import type { Db } from '../../db/connect';
import { PUBLISHERS } from '../../ingest/sightings/publishers';
import { theftSourceOf } from '../../ingest/theft/reader';
import { TRAFFIC_SOURCE } from '../../ingest/traffic/reader';
import { allAreas } from '../../places/areas';
import { lazy } from '../../places/lazy';
import type { Definition } from '../definitions';
import { listSchedules, type Schedule } from '../schedules';
import { loadHoldings, NO_HOLDINGS, type Holdings } from './holdings';
import { reachOfCode, reachOfRecords, touches, type Reach } from './reach';

type Facts = Pick<Definition, 'options' | 'nameEn' | 'area' | 'categories' | 'rhythm' | 'licence'>;

/** All that is known of one source: what it says of itself, how it is fetched, and what is stored of it. */
export interface Profile extends Pick<Source, 'name' | 'kind'> {
  reach: Reach;
  holdings: Holdings;
  facts: Facts | undefined;
  schedule: Schedule | undefined;
}

const yearlySources = lazy((): Facts[] => [
  { options: TRAFFIC_SOURCE, nameEn: 'National Police Agency: traffic accidents', licence: 'PDL 1.0' },
  ...allAreas()
    .filter(({ parent }) => !parent)
    .map(({ code, name, label }) => ({
      options: theftSourceOf(name),
      nameEn: `${label} police: theft data`,
      area: code,
    })),
]);

const OTHER_KNOWN_SOURCES: Facts[] = [
  { options: PUBLISHERS.sapporo, nameEn: 'Sapporo bear sightings', area: '01100' },
];

/** Every source that is enabled or has records, and reports on any of the area with this JIS code. */
export async function profilesFor(db: Db, area?: string): Promise<Profile[]> {
  const [schedules, stored] = await Promise.all([listSchedules(db), loadHoldings(db, area)]);
  const enabled = schedules.flatMap(({ enabledAt, definition }) =>
    enabledAt ? definition.options.sourceName : [],
  );

  return [...new Set([...enabled, ...stored.keys()])]
    .map((name): Profile => {
      const isIt = ({ options }: Facts) => options.sourceName === name;
      const schedule = schedules.find(({ definition }) => isIt(definition));
      const yearly = yearlySources().find(isIt);
      const facts = yearly ?? schedule?.definition ?? OTHER_KNOWN_SOURCES.find(isIt);
      const holdings = stored.get(name) ?? NO_HOLDINGS;
      const kind = yearly ? 'yearly' : enabled.includes(name) ? 'feed' : 'imported';
      // A few of a national source's files, imported by hand, do not cover the country.
      const stated = kind === 'feed' ? facts?.area : facts?.area || undefined;
      const reach = stated === undefined ? reachOfRecords(holdings) : reachOfCode(stated);
      return { name: { ja: name, en: facts?.nameEn ?? name }, kind, reach, holdings, facts, schedule };
    })
    .filter(({ reach }) => touches(reach, area));
}
