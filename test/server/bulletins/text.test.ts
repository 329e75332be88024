import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { jst, textReader } from './reading';

const read = textReader();

describe('the time', () => {
  test.each([
    ['2024年6月6日(木)、午後0時05分ころ', '2024-06-06T12:05', 'minute'],
    ['2024年6月6日(木)、午前0時30分ころ', '2024-06-06T00:30', 'minute'],
    ['令和６年６月５日（水曜日）午後３時頃', '2024-06-05T15:00', 'hour'],
    ['R6.6.5 15:40頃', '2024-06-05T15:40', 'minute'],
    ['2024/06/05 07:05', '2024-06-05T07:05', 'minute'],
    ['6/5(水)17時半ごろ', '2024-06-05T17:30', 'minute'],
    ['六月五日午後三時二十分頃', '2024-06-05T15:20', 'minute'],
    ['本日午前9時30頃', '2024-06-07T09:30', 'minute'],
    ['昨夜11時ごろ', '2024-06-06T23:00', 'hour'],
    ['一昨日', '2024-06-05T00:00', 'day'],
    ['本日(5月7日(火))', '2024-06-07T00:00', 'day'],
    ['31日午後4時ごろ', '2024-05-31T16:00', 'hour'],
    ['午後11時ごろ', '2024-06-06T23:00', 'hour'],
  ])('%s is %s', (words, time, timePrecision) => {
    expect(read(`${words}、新宿区戸山1丁目でひったくりが発生しました。`)).toMatchObject({
      occurredAt: jst(time),
      timePrecision,
    });
  });

  test.each(['先日', '先週の午後3時ころ', '4月上旬の午後5時ころ', '2月30日', '6月20日'])(
    '%s gives none',
    (words) => {
      expect(read(`${words}、新宿区で断水がありました。`)).toMatchObject({
        occurredAt: null,
        timePrecision: 'unknown',
      });
    },
  );

  test('a date without a year is the last such day, across New Year too', () => {
    const minutes = fc.integer({ min: 0, max: 4 * 365 * 1440 });
    fc.assert(
      fc.property(minutes, fc.integer({ min: 0, max: 200 * 1440 }), (since, delay) => {
        const wall = new Date(Date.UTC(2022, 0, 1, 0, since));
        const occurredAt = jst(wall.toISOString().slice(0, 16));
        const clock = `午${wall.getUTCHours() < 12 ? '前' : '後'}${wall.getUTCHours() % 12}時${wall.getUTCMinutes()}分`;
        const body = `${wall.getUTCMonth() + 1}月${wall.getUTCDate()}日${clock}頃、新宿区で火災が発生しました。`;
        expect(read(body, { publishedAt: new Date(+occurredAt + delay * 60_000) }).occurredAt).toEqual(
          occurredAt,
        );
      }),
    );
  });

  test('a part of the day is kept where there is no hour', () => {
    expect(read('6月6日の夕方、新宿区でサルが目撃されました。').attributes).toEqual(['evening', 'monkey']);
  });
});

describe('the place', () => {
  test.each([
    ['京都市北区紫野上門前町', '京都府京都市北区紫野上門前町'],
    ['新宿区西新宿900番地', '東京都新宿区西新宿'],
    ['堺市堺区向陵西町3丁2-1', '大阪府堺市堺区向陵西町三丁'],
    ['下関市 一の宮町 ２丁目', '山口県下関市一の宮町二丁目'],
    ['鹿児島市城山町照国公園', '鹿児島県鹿児島市城山町'],
    ['新宿区内藤町店舗駐車場', '東京都新宿区内藤町'],
    ['鹿児島市城山町甲の路上', '鹿児島県鹿児島市城山町'],
    ['新宿区ありえない町', '東京都新宿区'],
  ])('%s is %s', (words, address) => {
    expect(read(`6月6日、${words}で火災が発生しました。`).place).toEqual({ address });
  });

  test('the way that a suspect fled, and a town that a caller names, are not the scene', () => {
    expect(
      read('6月6日、新宿区大久保1丁目で、男がかばんをひったくり、百人町方面へ逃げました。').place,
    ).toEqual({ address: '東京都新宿区大久保一丁目' });
    expect(
      read('本日、新宿区内に、「渋谷区宇田川町で財布をなくした」というウソの電話が入っています。').place,
    ).toEqual({ address: '東京都新宿区' });
  });

  test("somebody's home is the scene only if they are missing from it", () => {
    const home = '新宿区内藤町にお住まいの男性が';
    expect(read(`本日、${home}行方不明になっています。`).place.address).toBe('東京都新宿区内藤町');
    expect(read(`本日、渋谷区で、${home}殴られました。`).place.address).toBe('東京都渋谷区');
  });

  test("a station's precinct is placed only where the prefecture is known", () => {
    const placeOf = (station, prefecture) =>
      read(`本日、${station}警察署管内で強盗事件が発生しました。`, { prefecture }).place.address;
    expect(placeOf('川口', '埼玉県')).toBe('埼玉県川口市');
    expect(placeOf('綾瀬', '東京都')).toBe('東京都足立区');
    expect(placeOf('綾瀬', undefined)).toBeUndefined();
  });

  test('two sightings in one bulletin list both towns', () => {
    const body =
      '6月6日午後7時頃、川越市的場1丁目でサルが目撃されました。\n6月7日午前6時頃、戸田市美女木2丁目でも目撃されました。';
    expect(read(body).place.listed).toEqual(['埼玉県川越市的場一丁目', '埼玉県戸田市美女木二丁目']);
  });

  test('管内 is what the sender serves, and a bare town is looked for in all of it', () => {
    const served = ['13104', '13113'];
    expect(read('本日、管内で強盗事件が発生しました。', { served }).place.listed).toEqual([
      '東京都新宿区',
      '東京都渋谷区',
    ]);
    expect(read('本日、神南1丁目で強盗事件が発生しました。', { served }).place).toEqual({
      address: '東京都渋谷区神南一丁目',
    });
  });
});

describe("other forces' layouts", () => {
  const expected = {
    category: 'child_approach',
    occurredAt: jst('2024-06-06T15:40'),
    place: { address: '埼玉県川越市的場一丁目' },
    attributes: expect.arrayContaining(['child victim', 'female victim', 'street', 'talking', 'car']),
  };

  test.each([
    '種別:声かけ\n日時:令和6年6月6日 15時40分頃\n場所:川越市的場1丁目地内の路上\n状況:下校中の女子児童が、車に乗った男から「送ってあげる」と言われたもの。\n特徴:40歳位、上衣:不明',
    '【発生日時】\n６月６日（木）午後３時４０分ころ\n\n【発生場所】\n川越市的場１丁目　路上\n\n【被害者】\n女子小学生\n\n【内容】\n男が車から声をかけた。\n\n【お願い】\n見かけた方は通報してください。',
    '１　日　時\n　６月６日午後３時４０分頃\n２　場　所\n　川越市的場１丁目の路上\n３　状　況\n　女児が、軽自動車に乗った男に声を掛けられた。',
    '【日時】6月6日15:40 【場所】川越市的場1丁目の路上 【概要】女子中学生が乗用車に乗った男に話しかけられました。',
    'こちらは防災川越です。\n川越警察署からのお知らせです。\n6月6日午後3時40分ころ、川越市的場1丁目の路上で、\n下校中の女子児童に対し、男が車から\n声をかける事案が発生しましたので、注意してください。',
  ])('%j is read', (body) => {
    const reading = read(body, { title: '不審者情報' });
    expect(reading).toMatchObject(expected);
    expect(reading.summary).not.toMatch(/ください|お知らせ|こちらは/);
  });
});

test('the summary keeps the account and the description, and nothing that follows them', () => {
  const { summary, attributes } = read(
    [
      '【このメールは、新宿警察署からの情報ですが、隣接する警察署を選択している方にも配信しています。】',
      '2024年6月6日(木)、午後6時00分ころ、新宿区戸山２丁目18番の公園内で、女性（高校生）が自転車で帰宅途中、男に声をかけられました。',
      '■声かけ等の内容\r\n・「連絡先を教えてください」\r\n',
      '■不審者の特徴\r\n・３０～４０歳代、黒色パーカー',
      '■使用車両(オートバイ)\r\n・白色のスクーター\r\n',
      '【地図】https://example.jp/map/13104\r\n',
      '・不審な者を見かけたときは、すぐに警察へ通報してください。\r\n',
      '【問合せ先】新宿警察署 03-0000-0110\r\n\r\n◎防犯アプリはこちらから\r\nhttps://example.jp/app',
    ].join('\r\n'),
  );
  expect(summary.split('\n')).toEqual([
    '2024年6月6日(木)、午後6時00分ころ、新宿区戸山2丁目の公園内で、女性(高校生)が自転車で帰宅途中、男に声をかけられました。',
    '■声かけ等の内容',
    '・「連絡先を教えてください」',
    '■不審者の特徴',
    '・30~40歳代、黒色パーカー',
    '■使用車両(オートバイ)',
    '・白色のスクーター',
  ]);
  expect(attributes).toEqual([
    'child victim',
    'high school student',
    'female victim',
    'park',
    'talking',
    'motorcycle',
  ]);
});

test('the summary keeps what happened afterwards, and drops a signature headed 情報配信', () => {
  const account = '6月6日、新宿区で、女性が男につきまとわれました。その後、男は車に乗り込んだ。';
  expect(read(`${account}\n■情報配信\n見本警察署`).summary).toBe(account);
});

test('any jumble of the words that the rules look for is read without failing', () => {
  const pieces = [
    ...'「」()【】■・★、。:\n 0129年月日時分',
    '丁目',
    '新宿区',
    '午後',
    '本日',
    '令和',
    '場所',
    '日時',
    'が発生しました',
    'をかたる',
    'ください',
    '十十',
    'さん',
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 80, size: 'max' }), (words) => {
      const { occurredAt, timePrecision } = read(words.join(''));
      expect(timePrecision === 'unknown' ? occurredAt === null : Number.isFinite(+occurredAt)).toBe(true);
    }),
    { numRuns: 500 },
  );
});
