import type { Place } from '@machiakari/core/api/places';
import { jstParts } from '@machiakari/core/time';
import type { Gazetteer } from '../../places/gazetteer';
import { BadRow, readEach } from '../bad-row';
import type { IncidentRecord, ReadContext, Reader } from '../reader';
import { fingerprint } from '../fingerprint';
import { Columns } from '../tables/columns';
import { readDateAndTime, refuseFuture } from '../tables/dates';
import { survey, Tally } from '../tables/survey';
import { THEFT_LAYOUT, type Theft, type TheftField } from './layout';
import { describeTheft } from './words';

const FIELDS = Object.keys(THEFT_LAYOUT) as TheftField[];
/** The whole of the file for an offence that did not occur that year. */
const NO_ROWS = /行はありません/;
/** The National Police Agency's list of every prefecture's page. */
const SOURCE_URL = 'https://www.npa.go.jp/toukei/seianki/hanzaiopendatalink.html';

export function theftSourceOf(prefecture: string) {
  const force = prefecture === '東京都' ? '警視庁' : `${prefecture}警察`;
  return { sourceName: `${force} 犯罪オープンデータ`, sourceUrl: SOURCE_URL };
}

/** What a file is an edition of, by the commonest values in its rows: some lie over a border or in an earlier year. */
interface Edition {
  prefecture?: string;
  year?: number;
}

/** 犯罪オープンデータ: one file for each prefecture, year and kind of theft, without ids or coordinates. */
export const theftReader: Reader = {
  name: 'Police theft table',

  recognises(document) {
    if (document.kind !== 'table') return false;
    const columns = new Columns(document.header, THEFT_LAYOUT);
    const marks = (['offence', 'station', 'policeBox', 'code', 'town', 'hour'] as const).filter((field) =>
      columns.has(field),
    );
    return marks.length >= 4 || NO_ROWS.test(document.header[0] ?? '');
  },

  async *read(document, context) {
    if (document.kind !== 'table' || NO_ROWS.test(document.header[0] ?? '')) return;
    const columns = new Columns(document.header, THEFT_LAYOUT).require(
      'offence',
      'municipality',
      'town',
      'date',
    );
    const [prefectures, years] = [new Tally<string>(), new Tally<number>()];
    await survey(document, (cells) => {
      const { theft, moment } = understand(columns.of(cells), context);
      prefectures.add(theft.prefecture);
      years.add(moment && jstParts(moment.at).year);
    });
    const edition = { prefecture: prefectures.ranked()[0], year: years.ranked()[0] };
    yield* readEach(document.rows, ({ cells }) => toRecord(understand(columns.of(cells), context), edition));
  },
};

function understand(cell: (field: TheftField) => string, { gazetteer, now }: ReadContext) {
  const theft = {} as Theft;
  for (const field of FIELDS) theft[field] = cell(field).normalize('NFKC').replace(/\s/g, '');
  theft.offence = theft.offence.replace('狙い', 'ねらい');
  const coded = codedMunicipality(theft, gazetteer);
  theft.prefecture ||= coded?.prefecture ?? '';
  theft.municipality ||= coded?.municipality ?? '';
  return {
    theft,
    municipalityCode: coded?.municipalityCode ?? undefined,
    moment: refuseFuture(readDateAndTime(cell('date'), theft.hour), now),
  };
}

/** The code has six digits with its check digit, so five are Hokkaido's or Tohoku's with the leading zero eaten. */
function codedMunicipality({ code, prefecture }: Theft, gazetteer: Gazetteer): Place | undefined {
  const digits = String(Number(code));
  return [digits.padStart(6, '0').slice(0, 5), digits.padStart(5, '0')]
    .flatMap((candidate) => gazetteer.municipality(candidate) ?? [])
    .find((municipality) => !prefecture || municipality.prefecture === prefecture);
}

function toRecord(
  { theft, municipalityCode, moment }: ReturnType<typeof understand>,
  file: Edition,
): IncidentRecord {
  if (!file.prefecture || !theft.municipality) throw new BadRow('it names no municipality');
  if (!theft.offence) throw new BadRow('手口 is empty');
  if (!file.year) throw new BadRow('no row of the file has a date, so its year is unknown');

  // The same row has one key in every saving of the file, however that spells its code, date and hour.
  const { code, date, hour, ...facts } = theft;
  const content = [...Object.values(facts), moment?.at.getTime(), moment?.precision];
  const { sourceName, sourceUrl } = theftSourceOf(file.prefecture);
  return {
    ...describeTheft(theft),
    sourceName,
    sourceUrl,
    edition: `${theft.offence} ${file.year}`,
    key: `${file.year}-${fingerprint(content)}`,
    coded: true,
    occurredAt: moment?.at ?? null,
    timePrecision: moment?.precision ?? 'year',
    year: file.year,
    publishedAt: null,
    place: {
      prefecture: theft.prefecture || file.prefecture,
      municipalityCode,
      address: `${theft.prefecture}${theft.municipality}${theft.town}`,
    },
  };
}
