import { expect, test } from 'vitest';
import { setUpImports, tableText } from '../../support/imports';

const imports = setUpImports();
const { stored } = imports;
const load = (text, options) =>
  imports.load(text, { sourceName: '見本県', category: 'animal_sighting', ...options });
const lines = (...rows) => `${rows.join('\n')}\n`;

const FILE = tableText('wildlife.csv');
const [HEADER, FIRST, SECOND, THIRD] = FILE.split('\n');

test("an unseen publisher's table imports with a source name and a category, without names or house numbers", async () => {
  await expect(imports.load(FILE)).rejects.toThrow(/--source-name and --category/);
  await expect(load(FILE, { category: 'bears' })).rejects.toThrow(
    /"bears" is not a category.*animal_sighting/,
  );
  expect(await load(FILE)).toMatchObject({ added: 3, point: 3 });
  expect(await stored()).toMatchObject([
    {
      title: 'クマの出没',
      summary: '畑を横切るクマを目撃\n場所：甲府市見本町付近\n頭数：1',
      attributes: ['bear', 'morning'],
      occurredAt: '2025-05-02T21:30:00.000Z',
      lat: 35.68021,
    },
    { prefecture: '山梨県', municipality: '南部町', timePrecision: 'day', attributes: ['bear', 'night'] },
    { summary: expect.stringContaining('国道20号') },
  ]);
  expect(await imports.query(`select id from incidents where incidents::text ~ '太郎|123番'`)).toEqual([]);
});

test.each([
  ['Date,Time,Species,Location,Latitude,Longitude', '2025-03-04,18:30,Wild boar,,35.689,139.692'],
  ['目撃日時,獣種,x(緯度),y(経度)', '45720.7708333,イノシシ,35.689,139.692'],
  ['発見年,月,日,時,分,獣種,X,Y', '令和7年,3,4,18,30,猪,35.689,139.692'],
  ['年度,月日,時間帯,鳥獣名,区市町村,地区', 'R6,3月4日,午後6時30分頃,ｲﾉｼｼ,新宿,西新宿2丁目'],
  ['出没日時,内容,緯度経度', 'R7.3.4 18:30,イノシシを見た,"35.689, 139.692"'],
])('the columns %s are found by their names', async (header, row) => {
  await load(lines(header, row));
  expect(await stored()).toMatchObject([
    { occurredAt: '2025-03-04T09:30:00.000Z', municipality: '新宿区', attributes: ['boar', 'evening'] },
  ]);
});

test('columns with unusual names take a mapping, and a mistyped mapping is named', async () => {
  const file = lines('いつ,どこ,なに', '2025/3/4,新宿区西新宿2丁目,塀に穴があいた');
  const columns = { date: 'いつ', address: 'どこ', description: 'なに' };
  await expect(load(file)).rejects.toThrow(/--column date=/);
  await expect(load(file, { columns: { ...columns, time: 'なんじ' } })).rejects.toThrow(/no column "なんじ"/);
  await load(file, { columns, category: 'property_damage' });
  expect(await stored()).toMatchObject([
    { title: '器物損壊', town: '西新宿二丁目', summary: expect.stringContaining('塀に穴') },
  ]);
});

test("a city's own table may leave out the city, if the source is named after it", async () => {
  await load(lines('日付,場所', '2025/3/4,西新宿2丁目'), { sourceName: '新宿区 サル情報' });
  expect(await stored()).toMatchObject([{ title: 'サルの出没', town: '西新宿二丁目' }]);
});

test('a known publisher needs no options, and its filler rows are skipped', async () => {
  const file = lines(
    '追番,警察署,目撃(発見)年月日,目撃(発見)時間,目撃(発見)場所,状況,緯度,経度',
    '1,下関,令和7年1月4日,13:35,"下関市一の宮町2-1\n 国道上",横断した,,',
    '2,,,,,,0.00000 ,0.00000 ',
  );
  expect(await imports.load(file)).toMatchObject({ read: 2, added: 1, skipped: 1 });
  expect(await stored()).toMatchObject([
    { sourceName: '山口県警察 クマ目撃情報', title: 'クマの出没', town: '一の宮町二丁目' },
  ]);
});

test('rows that are renumbered, edited and moved between files stay the same incidents, and none is withdrawn', async () => {
  await load(lines(HEADER, FIRST));
  await load(lines(HEADER, SECOND, THIRD));
  const edited = THIRD.replace('3,', '1,')
    .replace('北杜市,', '北杜,山梨県北杜市')
    .replace('35.77654', '35.78')
    .replace('山へ', '林へ');
  expect(await load(lines(HEADER, edited, FIRST.replace('1,', '2,')))).toMatchObject({
    added: 0,
    updated: 1,
    unchanged: 1,
    withdrawn: 0,
  });
  expect(await stored()).toHaveLength(3);
});

test('a repeated row is one incident, but two spots of one place and day are two', async () => {
  expect(await load(lines(HEADER, SECOND, SECOND, SECOND.replace('35.24512', '35.25')))).toMatchObject({
    added: 2,
    skipped: 1,
  });
});

test('a real id keeps an incident through a change of time, and tells apart two at one time and place', async () => {
  const header = HEADER.replace('No.', 'ID');
  await load(lines(header, `50${FIRST}`, `70${FIRST}`));
  expect(await load(lines(header, `50${FIRST.replace('6:30', '7:30')}`))).toMatchObject({
    added: 0,
    updated: 1,
  });
  expect(await stored()).toHaveLength(2);
});

test('an ID column that only counts the rows is no identity, whichever file shows that', async () => {
  const header = HEADER.replace('No.', 'ID');
  await load(lines(header, SECOND, THIRD));
  expect(await load(lines(header, FIRST, SECOND, THIRD))).toMatchObject({ added: 1, unchanged: 2 });
  expect(await load(lines(header, SECOND, THIRD))).toMatchObject({ added: 0, unchanged: 2 });
  expect(await load(lines(header, FIRST, SECOND).replaceAll('2025', '2024'))).toMatchObject({
    added: 2,
    updated: 0,
    withdrawn: 0,
  });
});

test.each(['38.57034', '139.57034'])('the mistyped longitude %s loses to the address', async (lng) => {
  await load(FILE.replace('138.57034', lng));
  expect((await stored())[0]).toMatchObject({ municipality: '甲府市', locationPrecision: 'city' });
});

test("a name that several prefectures have is taken from the table's own", async () => {
  await load(
    FILE.replace('35.24512,138.48023', ',')
      .replace('見本町123番地4付近', '和気町')
      .replace('35.68021,138.57034', ','),
  );
  expect((await stored()).map(({ municipalityCode }) => municipalityCode)).toEqual([
    '19201',
    '19366',
    '19209',
  ]);
});

test('a row without a date, with a date in the future or with shifted cells is rejected', async () => {
  const file = lines(
    HEADER,
    FIRST.replace('2025-05-03', '不明'),
    SECOND.replace('2025', '2925'),
    THIRD.replace('親子の', '親,子の'),
  );
  expect((await load(file)).rejections.map(({ reason }) => reason)).toEqual([
    'it has no date',
    '2925-05-17 is in the future',
    expect.stringContaining('11 cells under 10 headers'),
  ]);
});

const TWO_ROW_HEADER = ['番号,発見日時,,,市町村', ',月,日,時刻,'];

test.each([
  ['令和6年度 クマ目撃情報', ['2024-11-03', '2025-02-04']],
  ['2024年 クマ目撃情報(2025年1月9日更新)', ['2024-02-04', '2024-11-03']],
  ['(令和7年3月5日9時時点)', ['2024-11-03', '2025-02-04']],
])('below the title %s, a header of two rows gives months and days their years', async (title, days) => {
  await load(lines(title, ...TWO_ROW_HEADER, '1,11,3,12:00,甲府市', '2,2,4,12:00,甲府市'));
  expect((await stored()).map(({ occurredAt }) => occurredAt).sort()).toEqual(
    days.map((day) => `${day}T03:00:00.000Z`),
  );
});

test.each(['クマ目撃情報', '令和5年度から令和6年度'])('the title %s settles no year', async (title) => {
  const { rejections } = await load(lines(title, ...TWO_ROW_HEADER, '1,11,3,12:00,甲府市'));
  expect(rejections).toMatchObject([{ reason: expect.stringMatching(/11\/3.*year/) }]);
});

test('headers may be phrases, and a ditto mark repeats the cell above', async () => {
  await load(lines('目撃した日付,目撃した時間帯,確認された場所', '2025/5/3,9:00,甲府市', '〃,10:00,同上'));
  expect(await stored()).toMatchObject([
    { municipality: '甲府市', occurredAt: '2025-05-03T00:00:00.000Z' },
    { municipality: '甲府市', occurredAt: '2025-05-03T01:00:00.000Z' },
  ]);
});

test("a column of a suspect's features becomes an avatar", async () => {
  await load(lines('日時,場所,特徴', '2025/5/3,甲府市,黒色パーカー'), { category: 'suspicious_person' });
  expect((await stored())[0].avatarSpec.items).toMatchObject([{ itemId: 'hoodie:black' }]);
});
