import { cellsQuerySchema, incidentFilterSchema } from '@machiakari/core/api/incident-filter';
import { timeOfDay } from '@machiakari/core/attributes/time-of-day';
import { CATEGORY_CODES, categoryOf } from '@machiakari/core/categories';
import { haversineKm } from '@machiakari/core/geo';
import { refusals } from '@machiakari/core/refusal';
import { cellSize } from '@machiakari/core/rules/cells';
import { isHistory } from '@machiakari/core/rules/incident-dates';
import { incidentMatcher } from '@machiakari/core/rules/incident-filter';
import { foldTyping } from '@machiakari/core/text';
import { jstParts } from '@machiakari/core/time';
import { feedRecord } from '../support/feed-record';
import { pageOf } from './paging';

const PLACES = [
  [
    '新宿駅',
    'Shinjuku Station, Shinjuku, Tokyo',
    'station',
    '東京都',
    '新宿区',
    '13104',
    35.690921,
    139.70025,
  ],
  ['府中市', 'Fuchu, Tokyo', 'municipality', '東京都', '府中市', '13206', 35.6689, 139.4777],
  ['府中市', 'Fuchu, Hiroshima', 'municipality', '広島県', '府中市', '34208', 34.5683, 133.2364],
].map(([name, nameEn, kind, prefecture, municipality, municipalityCode, lat, lng]) => ({
  ...{ name, nameEn, kind, prefecture, municipality, municipalityCode, lat, lng },
  prefectureCode: municipalityCode.slice(0, 2),
  town: null,
}));

const nearestPlace = (point) => [...PLACES].sort((a, b) => haversineKm(a, point) - haversineKm(b, point))[0];

function toIncident({ withdrawn, attributes = [], ...record }, id, ingestedAt) {
  const { prefecture, municipality, municipalityCode, nameEn } = nearestPlace(record);
  return {
    ...{
      prefecture,
      municipality,
      municipalityCode,
      placeEn: nameEn,
      town: null,
      towns: [],
      locationPrecision: 'point',
    },
    ...{ timePrecision: 'minute', publishedKnown: true, datedAt: record.occurredAt, ingestedAt },
    ...{
      status: withdrawn ? 'withdrawn' : 'active',
      statusNote: null,
      statusAt: null,
      sourceUrl: null,
      avatarSpec: null,
    },
    ...record,
    id,
    attributes: [...attributes, timeOfDay(jstParts(record.occurredAt).hour)],
  };
}

export function fakeIncidents({ now, incidents, tell }) {
  const idsByKey = new Map();
  const matching = (query) =>
    [...incidents.values()]
      .filter(incidentMatcher(incidentFilterSchema.parse(query), now()))
      .sort((a, b) => b.datedAt.localeCompare(a.datedAt) || b.id - a.id);

  /** Stores records as one import. Other subjects hear of those that are new and not history. */
  function publish(changes) {
    const news = [];
    const ids = changes.map((change) => {
      const record = feedRecord(change, now());
      const earlier = incidents.get(idsByKey.get(record.id));
      const incident = toIncident(
        record,
        earlier?.id ?? String(incidents.size + 1),
        earlier?.ingestedAt ?? now().toISOString(),
      );
      idsByKey.set(record.id, incident.id);
      incidents.set(incident.id, incident);
      if (!earlier && !isHistory({ publishedAt: new Date(record.publishedAt), occurredAt: null }, now()))
        news.push(incident);
      return incident.id;
    });
    tell('onPublish', news);
    return ids;
  }

  const routes = {
    'GET /incidents': ({ query }) => pageOf(matching(query), query),

    'GET /incidents/cells'({ query }) {
      const size = cellSize(cellsQuerySchema.parse(query).zoom);
      const cells = {};
      for (const one of matching(query))
        (cells[[Math.floor(one.lat / size.lat), Math.floor(one.lng / size.lng)]] ??= []).push(one);
      const mean = (held, axis) => held.reduce((sum, one) => sum + one[axis], 0) / held.length;
      const items = Object.values(cells).map((held) => ({
        lat: mean(held, 'lat'),
        lng: mean(held, 'lng'),
        count: held.length,
      }));
      return { items, nextCursor: null };
    },

    'GET /incidents/:id'(_request, id) {
      if ((incidents.get(id)?.status ?? 'withdrawn') === 'withdrawn') throw refusals.notFound();
      return incidents.get(id);
    },

    'GET /categories': () => ({
      items: CATEGORY_CODES.map((code) => ({
        code,
        labelJa: categoryOf(code).ja,
        labelEn: categoryOf(code).en,
        icon: code,
        active: true,
      })),
      nextCursor: null,
    }),

    'GET /geocode': ({ query }) =>
      pageOf(
        PLACES.filter(({ name, nameEn }) =>
          [name, nameEn].some((text) => foldTyping(text).startsWith(foldTyping(query.q))),
        ),
        {},
      ),

    'GET /geocode/reverse': ({ query }) => nearestPlace({ lat: Number(query.lat), lng: Number(query.lng) }),
  };
  return { routes, controls: { publish } };
}
