import { expect, test } from 'vitest';
import { setUpImports, tableText } from '../../support/imports';

const { load, stored } = setUpImports();
const FILE = tableText('traffic.csv');

test('codes become plain sentences, and packed degrees a point', async () => {
  expect(await load(FILE)).toMatchObject({ read: 4, added: 4, point: 3, city: 1 });
  expect(await stored()).toMatchObject([
    {
      category: 'traffic',
      title: '歩行者と車両の負傷事故',
      summary: '交差点で、乗用車と歩行者の事故があり、1人がけがをしました。天候は雨でした。',
      attributes: ['injury accident', 'car', 'pedestrian accident', 'street', 'elderly victim', 'evening'],
      occurredAt: '2020-12-29T09:05:00.000Z',
      lat: 35.69,
      lng: 139.7,
      municipality: '新宿区',
      town: null,
    },
    { attributes: ['injury accident', 'car', 'bicycle', 'street', 'morning'] },
    {
      summary:
        'カーブで、軽乗用車の単独事故があり、1人が亡くなりました。天候は雪でした。路面は凍結していました。',
      municipality: '札幌市中央区',
    },
    { municipality: '堺市堺区', locationPrecision: 'city' },
  ]);
});

test("a point that contradicts the row's municipality loses to it", async () => {
  await load(FILE.replace('354124000', '364124000'));
  expect((await stored())[0]).toMatchObject({
    municipality: '新宿区',
    locationPrecision: 'city',
    lat: expect.closeTo(35.7, 1),
  });
});

test("next year's file reuses the numbers, also for an accident of this year", async () => {
  await load(FILE);
  const next = FILE.replace('2020,12', '2022,12').replace('2021,01', '2022,01').replace('2021,08', '2022,08');
  expect(await load(next)).toMatchObject({ added: 4, updated: 0, withdrawn: 0 });
});

test('the wider layout, and a copy with plain degrees, read the same', async () => {
  await load(FILE);
  const wider = FILE.replace(/^資料区分,/, '資料区分,日の出時刻\u3000\u3000時,')
    .replace(/^1,/gm, '1,06,')
    .replace(/地点\s緯度.*/, 'lat,lon')
    .replace('354124000,1394200000', '35.69,139.7');
  expect(await load(wider)).toMatchObject({ unchanged: 4 });
});

test('a corrected row updates its accident, and a nonsensical one is rejected alone', async () => {
  await load(FILE);
  const summary = await load(
    FILE.replace('2,000,002', '1,001,001').replace('2021,01,17', '2021,02,30').replace('1,62,', '1,99,'),
  );
  expect(summary).toMatchObject({
    updated: 1,
    unchanged: 1,
    rejections: [
      { line: 4, reason: expect.stringContaining('day 30') },
      { line: 5, reason: expect.stringContaining('都道府県コード 99') },
    ],
  });
});

test('of rows with one number the last holds, however far apart they stand', async () => {
  const [header, first, second] = FILE.split('\n');
  const others = Array.from({ length: 1000 }, (_, index) => second.replace('101,0002', `102,${index}`));
  const rows = [header, first, first, ...others, first.replace('354124000', '0'), ''];
  expect(await load(rows.join('\n'))).toMatchObject({
    read: 1003,
    added: 1001,
    updated: 0,
    skipped: 2,
    point: 1000,
    city: 1,
  });
  expect(await load(rows.join('\n'))).toMatchObject({ added: 0, updated: 0, unchanged: 1001, skipped: 2 });
  await expect(load(rows.join('\n').replaceAll('2021', '2022').slice(0, -40))).rejects.toThrow(/cut off/);
  expect(await stored()).toHaveLength(1001);
});

test('a supplement is refused with the file to take instead', async () => {
  await expect(
    load('資料区分,都道府県コード,警察署等コード,本票番号,補充票番号\n2,30,101,0001,001\n'),
  ).rejects.toThrow(/import the 本票/);
});
