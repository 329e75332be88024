import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';
import { asCsv, asJson, CLOSURE, closure, correction, mail, newSource, ORIGINAL } from './mails';
import { jst } from './reading';

let server;
beforeAll(async () => {
  server = await startTestServer({ duties: ['api'] });
  await addTestTowns(server);
});
afterAll(() => server.stop());

async function shownAfter(...downloads) {
  const source = newSource(server);
  for (const mails of downloads) await source.add(asJson(mails));
  return source.shown();
}

const WARNING = mail(
  '2024-06-07 11:00:00',
  '【アポ電入電中】還付金詐欺(新宿警察署)',
  '■本日(6月7日(金))、新宿区内に、区役所職員をかたる者からウソの電話が入っています。主な入電地区は以下のとおりです。\n　・北新宿\n　・百人町\n\n■電話の内容\n・「保険課のサトウです。犯人を逮捕しました。」\n\n■この後、犯人はATMに誘導します。\n\n★電話には出ないことが効果的です。',
);
const TIME_CORRECTION = correction(
  '午前4時10分ころ発生と配信したところ、午後4時10分ころ発生と訂正いたします。',
);
const PLACE_CORRECTION = correction(
  '発生場所が西新宿2丁目となっておりますが、北新宿3丁目5番の誤りでした。',
  '2024-06-07 08:00:00',
);
const SECOND = mail(
  '2024-06-08 09:00:10',
  ORIGINAL.subject,
  ORIGINAL.message.replace('6月6日(木)', '6月7日(金)'),
);

test('a download stores its incidents, skips its notices and names the mail that it cannot read', async () => {
  const source = newSource(server);
  const notice = mail('2024-06-07 09:00:00', '交通安全運動のお知らせ', '交通安全運動を実施します。');
  const summary = await source.add(
    asJson([ORIGINAL, notice, WARNING, { ...SECOND, send_at: 'soon' }, { subject: 1 }]),
  );
  expect(summary).toMatchObject({ read: 5, added: 2, skipped: 1, rejected: 2, town: 2 });
  expect(await source.shown()).toMatchObject([
    {
      category: 'child_approach',
      title: '小学生への声かけ',
      town: '西新宿二丁目',
      published_at: jst('2024-06-06T19:05:31'),
      is_news: true,
    },
    {
      category: 'fraud',
      title: '区役所職員をかたる詐欺の電話',
      status: 'active',
      time_precision: 'day',
      towns: [{ name: '北新宿' }, { name: '百人町' }],
      summary: expect.stringMatching(/^本日.*保険課の○○です。犯人を逮捕しました。」$/s),
    },
  ]);
});

test('a warning that names no place lies in the municipality of the station that sent it', async () => {
  const warning = mail(
    '2024-06-07 11:00:00',
    '架空請求詐欺',
    '■本日、通信会社を名乗る者からウソのメールが届いています。',
    '原宿警察署',
  );
  expect(await shownAfter([warning])).toMatchObject([{ municipality: '渋谷区', location_precision: 'city' }]);
});

test.each([
  [
    '午前4時10分ころ発生と配信したところ、午後4時10分ころ発生と訂正いたします。',
    { occurred_at: jst('2024-06-06T16:10'), attributes: expect.arrayContaining(['evening']) },
  ],
  ['発生日時が6月6日(木)のところを6月5日(水)と訂正いたします。', { occurred_at: jst('2024-06-05T04:10') }],
  [
    '発生場所を「渋谷区神南1丁目の路上」に訂正します。',
    { town: '神南一丁目', occurred_at: jst('2024-06-06T04:10') },
  ],
  ['発生場所を西新宿2丁目から西新宿5丁目に訂正します。', { town: '西新宿五丁目' }],
  ['誤 新宿区西新宿2丁目\n正 新宿区大久保2丁目', { town: '大久保二丁目', towns: null }],
  ['■訂正前\n新宿区西新宿2丁目\n■訂正後\n新宿区大久保2丁目', { town: '大久保二丁目', towns: null }],
  ['西新宿2丁目の事案について、発生場所を大久保2丁目に訂正します。', { town: '大久保二丁目', towns: null }],
  ['発生場所の「2丁目」を「5丁目」に訂正します。', { town: '西新宿五丁目' }],
  ['【誤】\n新宿区西新宿2丁目\n【正】\n新宿区大久保2丁目', { town: '大久保二丁目', towns: null }],
  [
    '小学生(女の子)が下校途中、男に体を触られました。と訂正させていただきます。',
    { category: 'groping', town: '西新宿二丁目' },
  ],
])('the correction %j changes the original', async (words, changed) => {
  expect(await shownAfter([ORIGINAL], [correction(words)])).toMatchObject([
    { status: 'corrected', status_note: words, ...changed },
  ]);
});

test('a correction that cites no send time is tied to the original by the minute of the event', async () => {
  const words =
    '先程配信した2024年6月6日(木)午前4時10分ころ、小学生が声をかけられた事案は、正しくは新宿区戸山1丁目の誤りでした。';
  const shown = await shownAfter([
    ORIGINAL,
    mail('2024-06-06 20:00:00', '発生場所に誤りがありました', words),
  ]);
  expect(shown).toMatchObject([{ status: 'corrected', town: '戸山一丁目' }]);
});

test('a corrected jacket is redrawn, and the trousers stay', async () => {
  const [{ avatar_spec }] = await shownAfter([
    ORIGINAL,
    correction('不審者の特徴を黒色ジャンパーと配信したところ、白色ジャンパーと訂正します。'),
  ]);
  expect(
    Object.fromEntries(avatar_spec.items.map(({ slot, itemId }) => [slot, itemId.split(':')[1]])),
  ).toEqual({ top: 'white', bottom: 'blue' });
});

test('a report found to be no incident is withdrawn, and importing it again does not bring it back', async () => {
  const retraction = correction(
    '調査の結果、不審者ではなく知り合いだったことが判明しました。事件性はありません。',
  );
  expect(await shownAfter([ORIGINAL], [retraction], [ORIGINAL])).toEqual([]);
  expect(await shownAfter([retraction], [ORIGINAL])).toEqual([]);
});

test('one closure resolves every bulletin that it quotes, and counts as one mail', async () => {
  const source = newSource(server);
  await source.add(asJson([ORIGINAL, WARNING, SECOND]));
  const both = closure(['2024年6月8日(土) 午前9時00分', SECOND], ['2024年6月6日(木) 午後7時05分', ORIGINAL]);
  expect(await source.add(asJson([both]))).toMatchObject({ read: 1, added: 0, updated: 1 });
  expect((await source.shown()).map(({ status }) => status)).toEqual(['resolved', 'active', 'resolved']);
});

test('of two bulletins sent in the same minute, the closure resolves the one that it quotes', async () => {
  const twin = mail(
    '2024-06-06 19:05:50',
    ORIGINAL.subject,
    ORIGINAL.message.replace('西新宿２丁目', '戸山１丁目'),
  );
  expect(await shownAfter([twin, CLOSURE], [ORIGINAL])).toMatchObject([
    { town: '西新宿二丁目', status: 'resolved' },
    { town: '戸山一丁目', status: 'active' },
  ]);
});

test('a closure whose original is unknown is kept quietly, and becomes that incident when it arrives', async () => {
  const source = newSource(server);
  await source.add(asJson([CLOSURE]));
  const kept = await source.shown();
  expect(kept).toMatchObject([{ status: 'resolved', is_news: false, occurred_at: jst('2024-06-06T04:10') }]);
  await source.add(asJson([ORIGINAL]));
  expect(await source.shown()).toMatchObject([
    { id: kept[0].id, status: 'resolved', status_note: expect.stringMatching(/解決しました。$/) },
  ]);
});

test('an arrest for something that was never reported closes no other incident', async () => {
  const arrest = mail(
    '2024-06-12 10:00:00',
    '新宿警察署(特殊詐欺検挙)',
    '2024年6月7日(金)、新宿区で発生した特殊詐欺については、2024年6月11日(火)、犯人を検挙しました。\n※捜査上の理由等により、犯罪発生情報は配信しておりません。',
  );
  expect(await shownAfter([WARNING, arrest])).toMatchObject([
    { status: 'active' },
    { status: 'resolved', is_news: false, category: 'fraud', occurred_at: jst('2024-06-07T00:00') },
  ]);
});

const ALL = [ORIGINAL, TIME_CORRECTION, PLACE_CORRECTION, WARNING, SECOND, CLOSURE];
const contents = (rows) =>
  rows.map(({ id, source_id, added_by, changed_by, ingested_at, ...content }) => content);

test('overlapping downloads give the same incidents in any order and either format', async () => {
  const expected = contents(await shownAfter(ALL));
  expect(expected).toMatchObject([
    { status: 'resolved', town: '北新宿三丁目', occurred_at: jst('2024-06-06T16:10') },
    {},
    {},
  ]);
  const download = fc.tuple(
    fc.shuffledSubarray(ALL, { minLength: 1, maxLength: 3 }),
    fc.constantFrom(asJson, asCsv),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(download, { minLength: 1, maxLength: 4 }), async (downloads) => {
      const source = newSource(server);
      for (const [mails, format] of downloads) await source.add(format(mails));
      const missing = ALL.filter((one) => !downloads.some(([mails]) => mails.includes(one)));
      if (missing.length > 0) await source.add(asCsv(missing));
      expect(contents(await source.shown())).toEqual(expected);
    }),
    { numRuns: 20 },
  );
});

test('downloads that are imported at the same moment give those incidents too', async () => {
  const source = newSource(server);
  await Promise.all(ALL.map((one) => source.add(asJson([one]))));
  expect(contents(await source.shown())).toEqual(contents(await shownAfter(ALL)));
});

test('the ledger holds no house number and no name', async () => {
  await shownAfter(ALL);
  const remembered = JSON.stringify(await server.db.selectFrom('bulletin_ledger').selectAll().execute());
  expect(remembered).toContain('西新宿2丁目の路上');
  expect(remembered).not.toMatch(/丁目\d+番|サトウ/);
});

test('characters that the database cannot hold do not stop a download', async () => {
  const odd = { ...ORIGINAL, message: ORIGINAL.message.replace('黒色', '\u0000\ud800黒色') };
  expect(await shownAfter([odd])).toMatchObject([{ category: 'child_approach' }]);
});
