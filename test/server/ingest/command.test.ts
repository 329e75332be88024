import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { importRecords } from '@machiakari/server/ingest/import-file';
import { expect, onTestFinished, test } from 'vitest';
import { feedRecord } from '../../support/feed-record';
import { setUpImports, tablePath, tableText } from '../../support/imports';
import { admin } from '../../support/processes';
import { addTestTowns } from '../../support/towns';

const imports = setUpImports({ towns: false });
const run = (...args) => admin(imports.server, ['import', ...args]);

test('a file that needs towns is refused until there are some, and is placed better when imported again', async () => {
  const needNone = [
    {},
    { address: '東京都新宿区' },
    { address: '新宿区西新宿2丁目', lat: 35.689, lng: 139.692 },
  ];
  const records = needNone.map((change) => feedRecord(change, new Date()));
  expect(await importRecords(imports.server.services, records)).toMatchObject({ point: 2, city: 1 });
  await expect(imports.load(tableText('theft.csv'))).rejects.toThrow(
    /gazetteer import https:[^]*--without-towns/,
  );
  expect(await imports.stored()).toHaveLength(3);

  const { code, stdout, stderr } = await run(tablePath('theft.csv'), '--without-towns');
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /6 read: 5 added, 0 updated, 0 unchanged, 0 skipped, 1 rejected; 0 withdrawn\n.*0 town, 5 city/,
  );
  expect(stderr).toContain('theft.csv, line 7: rejected: it names no municipality');

  const sightings = '日付,市区町村,地区,場所,緯度,経度\n2025/3/4,新宿区,柏木,西新宿2丁目,35.689,139.692\n';
  const loadSightings = () => imports.load(sightings, { sourceName: '見本区', category: 'animal_sighting' });
  await loadSightings();

  await addTestTowns(imports.server);
  expect(await loadSightings()).toMatchObject({ added: 0, updated: 1 });
  expect(await imports.load(tableText('theft.csv'))).toMatchObject({
    added: 0,
    withdrawn: 0,
    town: 4,
    city: 1,
  });
  expect((await imports.stored())[3].town).toBe('西新宿二丁目');
});

test('--json prints one object for files and addresses together, and an unreadable one stops no other', async () => {
  const publisher = createServer((_, response) => response.end(gzipSync(tableText('traffic.csv'))));
  await once(publisher.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void publisher.close());
  const url = `http://127.0.0.1:${publisher.address().port}/honhyo.csv.gz`;
  const flags = [
    '--source-name',
    '見本県',
    '--category',
    'animal_sighting',
    '--prefecture',
    'Yamanashi',
    '--column',
    'lat=',
  ];

  const { code, stdout, stderr } = await run(
    '--json',
    url,
    'absent.csv',
    tablePath('wildlife.csv'),
    ...flags,
  );
  expect(JSON.parse(stdout)).toEqual({
    read: 7,
    added: 7,
    updated: 0,
    unchanged: 0,
    withdrawn: 0,
    skipped: 0,
    rejected: 0,
    point: 3,
    town: 0,
    city: 4,
  });
  expect(stderr).toContain('absent.csv does not exist');
  expect(code).toBe(1);
});
