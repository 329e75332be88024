import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { setUpImports, tableText } from '../../support/imports';

const imports = setUpImports();
const { load, stored } = imports;

const FILE = tableText('theft.csv');
const [HEADER, ROW] = FILE.split('\n');
const days = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const edition = (daysOfMarch) =>
  [HEADER, ...daysOfMarch.map((day) => ROW.replace('03-05', `03-${day}`)), ''].join('\n');
const shown = async (query) => (await imports.server.guest.get('/incidents', query)).body.items;

test('every row is accounted for, and a rejected one by line and reason', async () => {
  expect(await load(FILE)).toMatchObject({
    read: 6,
    added: 5,
    rejected: 1,
    point: 0,
    town: 4,
    city: 1,
    rejections: [{ file: 'sample.csv', line: 7, reason: 'it names no municipality' }],
  });
});

test('a row becomes an incident in plain words, at its town', async () => {
  await load(FILE);
  const [first, , third, fourth] = await stored();
  expect(first).toMatchObject({
    category: 'snatch_theft',
    title: 'ひったくり',
    summary: '路上で、ひったくりがありました。被害者は70歳以上の女性です。現金の被害がありました。',
    attributes: ['street', 'elderly victim', 'female victim', 'night'],
    occurredAt: '2019-03-05T12:00:00.000Z',
    timePrecision: 'hour',
    publishedKnown: false,
    town: '西新宿二丁目',
    locationPrecision: 'town',
    sourceName: '警視庁 犯罪オープンデータ',
  });
  expect(third.town).toBe('松濤一丁目');
  expect(fourth).toMatchObject({ timePrecision: 'day', attributes: ['female victim'] });
});

test("an undated row belongs to the file's year, and never shows as recent", async () => {
  await load(FILE);
  expect(await shown({ days: 90 })).toEqual([]);
  expect((await shown({ from: '2019-01-01', to: '2019-12-31' })).at(-1)).toMatchObject({
    occurredAt: null,
    timePrecision: 'year',
    locationPrecision: 'city',
  });
  expect(await imports.query('select id from incidents where is_news')).toEqual([]);
});

test('identical rows stay separate thefts, and the same rows in another order and spelling add nothing', async () => {
  await load(FILE);
  const respelt = FILE.trim()
    .split('\n')
    .slice(1)
    .reverse()
    .join('\n')
    .replaceAll('2019-03-05', '2019/3/5')
    .replace('2018-12-30,08', '20181230,8');
  const again = await load(`${HEADER.replace('発生場所', '発生場所の属性')}\n${respelt}\n`.normalize('NFKC'));
  expect(again).toMatchObject({ added: 0, updated: 0, unchanged: 5, withdrawn: 0 });
  expect(await load(`${FILE}${ROW}\n`)).toMatchObject({ added: 1, unchanged: 5 });
});

test('an archive with two savings of one edition stores it once', async () => {
  const archive = zipSync({ 'a.csv': Buffer.from(FILE), 'a.tsv': Buffer.from(FILE.replaceAll(',', '\t')) });
  expect(await load(archive)).toMatchObject({ read: 12, added: 5, skipped: 5, rejected: 2 });
});

test('a new edition withdraws the rows that it lacks, and one that returns keeps its id', async () => {
  await load(edition(days(1, 20)));
  const before = await shown();
  expect(await load(edition(days(3, 21)))).toMatchObject({ added: 1, unchanged: 18, withdrawn: 2 });
  expect((await stored()).filter(({ status }) => status === 'withdrawn').map(({ id }) => id)).toEqual([
    before[19].id,
    before[18].id,
  ]);
  expect(await load(edition(days(1, 20)))).toMatchObject({ added: 0, updated: 2, withdrawn: 1 });
  await expect.poll(() => shown()).toEqual(before);
});

test('an edition that would lose over a tenth needs --replace', async () => {
  await load(edition(days(1, 20)));
  const before = await stored();
  await expect(load(edition(days(4, 25)))).rejects.toThrow(/lacks 3 of the 20 .* --replace/);
  expect(await stored()).toEqual(before);
  expect(await load(edition(days(4, 25)), { replace: true })).toMatchObject({ added: 5, withdrawn: 3 });
});

test('another year, offence or prefecture is another edition, even with a few rows of this one', async () => {
  await load(edition(days(1, 5)));
  const others = [
    `${edition(days(6, 9)).replaceAll('2019', '2020')}${ROW}\n`,
    edition(days(6, 9)).replaceAll('ひったくり', '自転車盗'),
    `${edition(days(6, 9)).replaceAll('131041,東京都,新宿区,西新宿２丁目', '112011,埼玉県,川越市,')}${ROW}\n`,
  ];
  for (const file of others)
    expect(await load(file)).toMatchObject({ unchanged: 0, rejected: 0, withdrawn: 0 });
});

test('a code whose leading zero was eaten is Sapporo, not Saitama', async () => {
  await load(`${HEADER}\n${ROW.replace('131041,東京都,新宿区,西新宿２丁目', '11011,,,北５条西４丁目')}\n`);
  expect(await stored()).toMatchObject([
    { municipalityCode: '01101', town: '北五条西四丁目', sourceName: '北海道警察 犯罪オープンデータ' },
  ]);
});

test.each(['問合せの結果に行はありません\n', `${HEADER}\n`])(
  'a year without thefts imports as nothing',
  async (file) => {
    await load(FILE);
    expect(await load(file)).toMatchObject({ read: 0, withdrawn: 0 });
  },
);

test('a missing column is named', async () => {
  await expect(load(FILE.replace('町丁目（発生地）', '備考'))).rejects.toThrow(
    'sample.csv: It lacks the column 町丁目.',
  );
});
