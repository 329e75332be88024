import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { admin } from '../../support/processes';
import { startTestServer } from '../../support/server';
import { addPlaces, addTestTowns, TEST_SCHOOLS, TEST_TOWNS } from '../../support/towns';

const MLIT_HEADER =
  '"都道府県コード","都道府県名","市区町村コード","市区町村名","大字町丁目コード","大字町丁目名","緯度","経度"';

let server;

beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
afterAll(() => server.stop());

const file = (...lines) => ({ name: 'towns.csv', body: [iconv.encode(lines.join('\r\n'), 'cp932')] });
const locate = async (address) => (await server.services.gazetteer()).locate(address);

it('imports a gzipped download and a file, which a running server then knows', async () => {
  const site = createServer((_request, response) => response.end(gzipSync(readFileSync(TEST_TOWNS))));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close());
  expect((await server.services.gazetteer()).hasTowns).toBe(false);

  const url = `http://127.0.0.1:${site.address().port}/latest.csv.gz`;
  const { code, stdout } = await admin(server, ['gazetteer', 'import', url, TEST_SCHOOLS]);

  expect({ code, stdout }).toEqual({ code: 0, stdout: expect.stringContaining('4 schools') });
  const kinds = async () =>
    (await server.guest.get('/geocode', { q: '松濤' })).body.items.map(({ kind }) => kind);
  await expect.poll(kinds).toEqual(expect.arrayContaining(['town', 'school']));
});

it('changes nothing when a file is imported again', async () => {
  await addTestTowns(server);
  expect(await addTestTowns(server)).toMatchObject({ changed: 0, skipped: 0 });
});

it("takes new towns and points from the ministry's table, and keeps the readings that it lacks", async () => {
  await addTestTowns(server);
  const counts = await addPlaces(
    server,
    file(
      MLIT_HEADER,
      '13,東京都,13104,新宿区,1,内藤町,35.685,139.711',
      '1,北海道,1101,札幌市中央区,2,大通西一丁目,43.061,141.356',
      '13,東京都,13999,架空区,3,架空町,35.6,139.7',
      '13,東京都,13104,新宿区,4,赤道町,0,0',
    ),
  );

  expect(counts).toEqual({ towns: 2, schools: 0, changed: 2, skipped: 2 });
  expect(await locate('新宿区内藤町')).toMatchObject({ lat: 35.685, nameEn: 'Naitomachi, Shinjuku, Tokyo' });
  expect((await locate('札幌市大通西1')).town).toBe('大通西一丁目');
});

it('passes over the metadata that is zipped with a table', async () => {
  const archive = zipSync({
    'md_13.xml': Buffer.from('<?xml version="1.0"?><metadata/>'),
    '13.csv': Buffer.from(`${MLIT_HEADER}\n13,東京都,13104,新宿区,5,見本町,35.7,139.72\n`),
  });
  expect(await addPlaces(server, { name: '13.zip', body: [archive] })).toMatchObject({ towns: 1 });
});

it('refuses another kind of table, and says what it expects', async () => {
  await expect(addPlaces(server, file('名称,住所', '図書館,新宿区大久保'))).rejects.toThrow(
    /towns\.csv is neither.*大字町丁目名/,
  );
});

it('geocodes standard input, one answer a line', async () => {
  await addTestTowns(server);
  const { code, stdout } = await admin(
    server,
    ['geocode'],
    '\ufeff渋谷区松涛1-2\r\n\r\nどこでもない\n甲府市',
  );

  expect(code).toBe(0);
  const answers = stdout.trimEnd().split('\n');
  expect(answers.map((line) => JSON.parse(line)?.name ?? null)).toEqual([
    '東京都渋谷区松濤一丁目',
    null,
    null,
    '山梨県甲府市',
  ]);
});
