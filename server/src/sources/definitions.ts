import type { CategoryCode } from '@machiakari/core/categories';
import type { Localised } from '@machiakari/core/language';
import { TOKYO_SOURCE_NAME } from '../ingest/bulletins/tokyo';
import { JMA_QUAKES, JMA_WARNINGS } from '../ingest/jma/names';
import type { ReadOptions } from '../ingest/reader';
import { PUBLISHERS, type Publisher } from '../ingest/sightings/publishers';

/** A source that the worker can fetch. */
export interface Definition {
  id: string;
  method: 'file' | 'ckan' | 'jma' | 'tokyo';
  address: string;
  /** Of a CKAN portal. `{year}` stands for last year and this one. */
  datasets?: string[];
  /** How its files are imported. */
  options: ReadOptions & { sourceName: string };
  nameEn?: string;
  /** The JIS code of the prefecture or municipality that it reports on, or empty for the whole country. */
  area?: string;
  /** Those that it reports as a matter of course. */
  categories?: string[];
  everyMinutes: number;
  /** With nothing new for longer than this, it is stale. */
  quietDays: number;
  rhythm?: Localised;
  licence?: string;
  /** Where the operator can read the terms before enabling it. */
  termsUrl?: string;
}

const JMA = {
  method: 'jma',
  area: '',
  categories: ['weather_disaster'],
  everyMinutes: 1,
  quietDays: 1,
  licence: 'PDL 1.0',
  termsUrl: 'https://www.jma.go.jp/jma/kishou/info/coment.html',
} satisfies Partial<Definition>;

function wildlife({ sourceName, sourceUrl, category, prefecture }: Publisher) {
  return {
    method: 'ckan',
    options: { sourceName, sourceUrl, category, prefecture },
    categories: [category],
    everyMinutes: 180,
    termsUrl: sourceUrl,
  } satisfies Partial<Definition>;
}

export const BUILT_IN: Definition[] = [
  {
    id: 'tokyo',
    method: 'tokyo',
    address: 'https://mail.keishicho.metro.tokyo.lg.jp/opendata/',
    options: { sourceName: TOKYO_SOURCE_NAME, sourceUrl: 'https://mail.keishicho.metro.tokyo.lg.jp/' },
    nameEn: 'Tokyo police bulletins',
    area: '13',
    categories: [
      'suspicious_person',
      'child_approach',
      'groping',
      'covert_filming',
      'assault',
      'robbery',
      'snatch_theft',
      'fraud',
    ] satisfies CategoryCode[],
    everyMinutes: 60,
    quietDays: 4,
    rhythm: { ja: '前日までの配信分が、毎日届きます。', en: 'Daily, up to the day before.' },
    licence: 'CC BY 4.0',
    termsUrl: 'https://mail.keishicho.metro.tokyo.lg.jp/opendata/policy',
  },
  {
    ...JMA,
    id: 'jma-warnings',
    address: 'https://www.data.jma.go.jp/developer/xml/feed/extra.xml',
    options: JMA_WARNINGS,
    nameEn: 'Japan Meteorological Agency: warnings',
    rhythm: {
      ja: '警報の発表から数分で届きます。注意報と津波警報は含みません。',
      en: 'Within minutes of a warning. No advisories or tsunami warnings.',
    },
  },
  {
    ...JMA,
    id: 'jma-earthquakes',
    address: 'https://www.data.jma.go.jp/developer/xml/feed/eqvol.xml',
    options: JMA_QUAKES,
    nameEn: 'Japan Meteorological Agency: earthquakes',
    rhythm: {
      ja: '震度4以上の地震が、発表から数分で届きます。緊急地震速報ではありません。',
      en: 'Intensity 4 and up, some minutes afterwards. Not an early warning.',
    },
  },
  {
    ...wildlife(PUBLISHERS.akita),
    id: 'akita',
    address: 'https://ckan.pref.akita.lg.jp/',
    datasets: ['f801a10f-f076-47e4-b5a6-0bb5569639e0'],
    nameEn: 'Akita wildlife sightings',
    area: '05',
    quietDays: 60,
    rhythm: { ja: '月に1回ほど、まとめて公開されます。', en: 'Published about once a month.' },
    licence: 'CC BY 4.0',
  },
  {
    ...wildlife(PUBLISHERS.yamanashi),
    id: 'yamanashi',
    address: 'https://catalog.dataplatform-yamanashi.jp/',
    // kuma1 leaves out the latest month, which is a dataset of its own.
    datasets: ['kuma1', '0e9f8d75-5773-4cac-be4d-68d50bd819d8'],
    nameEn: 'Yamanashi bear sightings',
    area: '19',
    quietDays: 45,
    rhythm: { ja: 'クマの情報のみ。数日おきに公開されます。', en: 'Bears only. Published every few days.' },
  },
  {
    ...wildlife(PUBLISHERS.yamaguchi),
    id: 'yamaguchi',
    address: 'https://yamaguchi-opendata.jp/ckan/',
    datasets: ['yp-{year}'],
    nameEn: 'Yamaguchi police bear sightings',
    area: '35',
    quietDays: 45,
    rhythm: { ja: 'クマの情報のみ。不定期に公開されます。', en: 'Bears only. Published at irregular times.' },
    licence: 'CC BY',
  },
];
