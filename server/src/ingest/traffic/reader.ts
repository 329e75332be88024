import { HOUR_MS, jstParts, MINUTE_MS } from '@machiakari/core/time';
import { OperatorError } from '../../operator-error';
import { BadRow, readEach } from '../bad-row';
import type { IncidentRecord, Reader } from '../reader';
import { Columns } from '../tables/columns';
import { fromSexagesimal } from '../tables/coordinates';
import { atTime, calendarDay, refuseFuture, type Moment } from '../tables/dates';
import { survey, Tally } from '../tables/survey';
import { JIS_PREFECTURES } from './codes';
import { TRAFFIC_LAYOUT, type Accident, type TrafficField } from './layout';
import { describeAccident } from './words';

export const TRAFFIC_SOURCE = {
  sourceName: '警察庁 交通事故統計',
  sourceUrl: 'https://www.npa.go.jp/publications/statistics/koutsuu/opendata/index_opendata.html',
};

/**
 * A file opens with accidents that were reported late, about 3% of all, so its year is the latest of its first rows
 * and not their commonest. A stray mistyped year has too small a share.
 */
const YEAR_SURVEY = { rows: 20_000, leastShare: 0.02 };

/** 交通事故統計の本票: one national file a year, with a row for each accident in which someone was hurt. */
export const trafficReader: Reader = {
  name: 'National traffic accidents',

  recognises: (document) =>
    document.kind === 'table' && new Columns(document.header, TRAFFIC_LAYOUT).has('number'),

  async *read(document, { now }) {
    if (document.kind !== 'table') return;
    const columns = new Columns(document.header, TRAFFIC_LAYOUT);
    if (!columns.has('year') && !columns.has('lat'))
      throw new OperatorError(
        'It is a supplement (補充票 or 高速票), without dates or places: import the 本票 (honhyo) file.',
      );
    columns.require('prefecture', 'station', 'municipality', 'year', 'month', 'day', 'lat', 'lng');

    const years = new Tally<number>();
    await survey(
      document,
      (cells) => years.add(jstParts(momentOf(numbersOf(columns.of(cells)), now).at).year),
      YEAR_SURVEY.rows,
    );
    const fileYear = Math.max(...years.ranked(YEAR_SURVEY.leastShare));
    yield* readEach(document.rows, ({ cells }) => toRecord(numbersOf(columns.of(cells)), fileYear, now));
  },
};

function numbersOf(cell: (field: TrafficField) => string): Accident {
  return (field) => {
    const text = cell(field);
    if (!text) return NaN;
    const value = Number(text);
    return Number.isNaN(value) ? Number(text.normalize('NFKC').replace(/[,\s](?=\d{3}\b)/g, '')) : value;
  };
}

function whole(code: Accident, field: TrafficField): number {
  const value = code(field);
  if (!Number.isInteger(value)) throw new BadRow(`${TRAFFIC_LAYOUT[field][0]} is not a whole number`);
  return value;
}

function momentOf(code: Accident, now: Date): Moment {
  const day = calendarDay(whole(code, 'year'), whole(code, 'month'), whole(code, 'day'));
  const [hour, minute] = [code('hour'), code('minute')];
  const hasMinute = minute >= 0 && minute < 60;
  const sinceMidnightMs = hour * HOUR_MS + (hasMinute ? minute * MINUTE_MS : 0);
  return refuseFuture(
    atTime(
      day,
      hour >= 0 && hour < 24 ? { sinceMidnightMs, precision: hasMinute ? 'minute' : 'hour' } : null,
    ),
    now,
  );
}

/** 424857124 is 42°48′57.124″. Republished copies hold plain degrees instead. NaN for nonsense. */
function unpackDegrees(packed: number): number {
  if (packed <= 180) return packed;
  const [minutes, seconds] = [Math.floor(packed / 1e5) % 100, (packed % 1e5) / 1000];
  return minutes < 60 && seconds <= 60 ? fromSexagesimal(Math.floor(packed / 1e7), minutes, seconds) : NaN;
}

function toRecord(code: Accident, fileYear: number, now: Date): IncidentRecord {
  const police = whole(code, 'prefecture');
  const prefectureCode = JIS_PREFECTURES.get(police);
  if (!prefectureCode) throw new BadRow(`都道府県コード ${police} is not one of the police's`);
  const { at, precision } = momentOf(code, now);
  const [lat, lng] = [unpackDegrees(code('lat')), unpackDegrees(code('lng'))];
  const { title, summary, attributes } = describeAccident(code);

  return {
    sourceName: TRAFFIC_SOURCE.sourceName,
    sourceUrl: TRAFFIC_SOURCE.sourceUrl,
    // Numbers start again in each file, so with the accident's own year thousands would collide.
    key: `${fileYear}-${police}-${whole(code, 'station')}-${whole(code, 'number')}`,
    category: 'traffic',
    coded: true,
    bulk: true,
    title,
    summary,
    attributes,
    occurredAt: at,
    timePrecision: precision,
    publishedAt: null,
    place: {
      municipalityCode: prefectureCode + String(code('municipality')).padStart(3, '0'),
      point: lat && lng ? { lat, lng } : undefined,
    },
  };
}
