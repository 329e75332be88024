import type { Place } from '@machiakari/core/api/places';
import { CATEGORY_CODES, type CategoryCode } from '@machiakari/core/categories';
import { pointAway } from '@machiakari/core/geo';
import { DAY_MS, HOUR_MS, jstDay, jstDayStart, MINUTE_MS } from '@machiakari/core/time';
import { importRecords } from '@machiakari/server/ingest/import-file';
import type { Gazetteer } from '@machiakari/server/places/gazetteer';
import type { Services } from '@machiakari/server/services';
import { SAMPLE_DESCRIPTIONS, SAMPLE_KINDS } from './samples/reports';
import { seeded } from './samples/seeded';

const DAYS = 90;
const LATE_SHARE = 0.05;

/** The words of a made-up report, in our own import format. */
export function sampleReport(id: string, category: CategoryCode) {
  const { oneOf } = seeded(`words ${id}`);
  const { reports, described } = SAMPLE_KINDS[category];
  const [title, account] = oneOf(reports);
  const summary = described ? `${account}\n■不審者の特徴\n・${oneOf(SAMPLE_DESCRIPTIONS)}` : account;
  return { id, sourceName: 'サンプル (sample data)', category, title, summary };
}

/** Every municipality, with the crowded ones many times over, so that reports fall where people live. */
function likelyPlaces(gazetteer: Gazetteer): Place[] {
  return gazetteer.prefectures().flatMap(({ prefectureCode }) =>
    gazetteer.municipalitiesOf(prefectureCode).flatMap((place, position) => {
      const wards = gazetteer.municipalitiesOf(place.municipalityCode ?? '');
      if (wards.length > 0) return wards.flatMap((ward) => Array<Place>(10).fill(ward));
      const weight = place.name.endsWith('区') ? 70 : position === 0 ? 30 : place.name.endsWith('市') ? 2 : 1;
      return Array<Place>(weight).fill(place);
    }),
  );
}

function sampleIncident(day: string, category: CategoryCode, number: number, places: Place[]) {
  const id = `${day}-${category}-${number}`;
  const { share, oneOf } = seeded(id);
  const place = oneOf(places);
  const locationPrecision = oneOf(SAMPLE_KINDS[category].precisions ?? (['point', 'point', 'town'] as const));
  const occurred = jstDayStart(day).getTime() + 6 * HOUR_MS + Math.floor(share() * 200) * 5 * MINUTE_MS;
  const delay = share() < LATE_SHARE ? 9 * DAY_MS : (1 + share() * 20) * HOUR_MS;
  return {
    ...sampleReport(id, category),
    ...(locationPrecision !== 'city' && pointAway(place, 0.2 + 2 * share(), 360 * share())),
    address: place.name,
    locationPrecision,
    occurredAt: new Date(occurred).toISOString(),
    publishedAt: new Date(occurred + delay).toISOString(),
  };
}

/** Fills the last 90 days up to this minute. A day's reports are always the same, so only new ones are added. */
export async function feedSamples(services: Services) {
  const now = services.clock();
  const places = likelyPlaces(await services.gazetteer());
  const days = Array.from({ length: DAYS + 1 }, (_, back) => jstDay(now.getTime() - back * DAY_MS));
  const records = days.flatMap((day) =>
    CATEGORY_CODES.flatMap((category) =>
      Array.from({ length: SAMPLE_KINDS[category].daily }, (_, number) =>
        sampleIncident(day, category, number, places),
      ),
    ),
  );
  return importRecords(
    services,
    records.filter(({ publishedAt }) => new Date(publishedAt) <= now),
  );
}
