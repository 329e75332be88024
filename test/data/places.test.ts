import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { kanji2number } from '@geolonia/japanese-numeral';
import { openDocuments } from '@machiakari/server/ingest/files/open-documents';
import { closest } from '@machiakari/server/places/points';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../support/server';
import { addRealTowns } from '../support/towns';

const folder = process.env.PUBLIC_DATA_DIR;

let server, bundledOnly, gazetteer, points, towns;

async function rowsOf(path) {
  const all = [];
  for await (const document of openDocuments(join(folder, path)))
    for await (const { cells, value } of document.rows ?? document.items) all.push(cells ?? value);
  return all;
}

beforeAll(async () => {
  server = await startTestServer({ duties: [] });
  bundledOnly = await server.services.gazetteer();
  await addRealTowns(server);
  gazetteer = await server.services.gazetteer();
  points = (await rowsOf('gazetteer/latest.csv.gz'))
    .filter((row) => row[12])
    .map((row) => ({
      prefecture: row[1],
      code: row[4],
      city: row[5],
      name: row[8],
      hamlet: row[11],
      lat: +row[12],
      lng: +row[13],
    }));
  towns = points.filter(({ name, hamlet }) => !hamlet && !name.includes('大字なし'));
});
afterAll(() => server.stop());

const inDigits = (name) =>
  name.replace(
    /([二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])(?=丁目|丁$|条|線)/g,
    kanji2number,
  );
const wide = (text) => text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
const plain = (name) =>
  inDigits(name.normalize('NFKC'))
    .replace(/大?字|\s/g, '')
    .replaceAll('ヶ', 'ケ');

/** Reports and returns the share of the items that pass. */
function share(what, items, passes) {
  const misses = items.filter((item) => !passes(item));
  const passed = items.length - misses.length;
  console.log(`${what}: ${passed} of ${items.length} (${((100 * passed) / items.length).toFixed(3)}%)`);
  return passed / items.length;
}

it('places 99.9% of the theft rows that name a town in it or in its parent town', async () => {
  const named = [];
  for (const file of readdirSync(join(folder, 'theft'))) {
    for await (const { header, rows } of openDocuments(join(folder, 'theft', file))) {
      const column = header.findIndex((title) => title.startsWith('町丁目'));
      for await (const { cells } of rows)
        if (cells[column]) named.push({ city: cells[column - 2] + cells[column - 1], name: cells[column] });
    }
  }
  const isPlaced = ({ city, name }) => {
    const town = gazetteer.locate(city + name)?.town;
    return town && plain(name).startsWith(plain(town));
  };
  expect(share('Theft rows placed', named, isPlaced)).toBeGreaterThanOrEqual(0.999);
});

it.each([
  ['as the gazetteer spells it', ({ city, name }) => city + name],
  [
    'without 郡 and in full-width digits',
    ({ city, name }) => city.replace(/^.+?郡(?=.+[町村]$)/, '') + wide(inDigits(name)),
  ],
  [
    'with a house number',
    ({ city, name }) =>
      city + (name.endsWith('丁目') ? inDigits(name).replace(/丁目$/, '-3-4') : `${name}123番地`),
  ],
])('finds the towns of the whole country %s', (way, write) => {
  const isFound = (town) => gazetteer.locate(town.prefecture + write(town))?.town === town.name;
  expect(share(`Towns found ${way}`, towns, isFound)).toBeGreaterThanOrEqual(0.9995);
});

it('tells made-up towns from the real ones that they start with', () => {
  const isRefused = ({ prefecture, city, name }) =>
    !gazetteer.locate(
      `${prefecture}${city}${name.replace(/[一二三四五六七八九十]+丁目?[北南]?$/, '')}架空町1丁目`,
    ).town;
  expect(share('Made-up towns refused', towns, isRefused)).toBeGreaterThanOrEqual(0.99);
});

it('has every municipality near its own towns, before they are imported and after', () => {
  const byCode = new Map();
  for (const town of points) {
    const code = gazetteer.municipality(town.code).municipalityCode;
    if (!byCode.has(code)) byCode.set(code, []);
    byCode.get(code).push(town);
  }
  const codes = [...byCode.keys()];
  const kmFromTowns = (source, code) => closest(byCode.get(code), source.municipality(code)).km;
  expect(
    share('Bundled points within 3 km', codes, (code) => kmFromTowns(bundledOnly, code) <= 3),
  ).toBeGreaterThan(0.95);
  expect(codes.filter((code) => kmFromTowns(bundledOnly, code) > 10)).toEqual([]);
  expect(share('Points within 3 km', codes, (code) => kmFromTowns(gazetteer, code) <= 3)).toBeGreaterThan(
    0.99,
  );
});

it("believes the schools' points, and doubts them a degree off", async () => {
  const schools = (await rowsOf('gazetteer/P29-21.geojson.gz')).filter(({ geometry }) => geometry);
  const holds = ({ properties, geometry }, error = 0) =>
    gazetteer.couldHold(properties.P29_001, {
      lng: geometry.coordinates[0],
      lat: geometry.coordinates[1] + error,
    });
  expect(share('School points believed', schools, holds)).toBeGreaterThanOrEqual(0.999);
  expect(share('Shifted points doubted', schools, (school) => !holds(school, 1))).toBeGreaterThanOrEqual(
    0.999,
  );
});

it('offers a town first when its own Japanese or English name is typed', () => {
  const sample = towns.filter((_, index) => index % 100 === 0);
  for (const field of ['name', 'nameEn']) {
    const isOffered = ({ prefecture, city, name }) => {
      const place = gazetteer.locate(prefecture + city + name);
      return (
        gazetteer.search(place[field], { limit: 10 }).find(({ kind }) => kind === 'town')?.[field] ===
        place[field]
      );
    };
    expect(share(`Offered by ${field}`, sample, isOffered)).toBeGreaterThanOrEqual(0.95);
  }
});
