import { join } from 'node:path';
import { importFile } from '@machiakari/server/ingest/import-file';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from '../../support/processes';
import { startTestServer } from '../../support/server';
import { addTestTowns } from '../../support/towns';
import { newSource } from './mails';
import { jst } from './reading';

let server;
beforeAll(async () => {
  server = await startTestServer({ duties: ['api'] });
  await addTestTowns(server);
});
afterAll(() => server.stop());

const CITY_FEED = join(ROOT, 'test/fixtures/bulletins/city.rss');
const SIGHTING = '6月6日午前7時ごろ、下関市一の宮町1丁目でサルが目撃されました。';

const rss = (...items) =>
  `<rss version="2.0"><channel><title>県警メール</title>${items.join('')}</channel></rss>`;
const item = (title, text, day) =>
  `<item><title>${title}</title><description>${text}</description>${day ? `<pubDate>${day} Jun 2024 12:00:00 +0900</pubDate>` : ''}</item>`;
const atom = (title, text, updated) =>
  `<feed xmlns="http://www.w3.org/2005/Atom"><title>県警メール</title><entry><id>urn:mail:1</id><title>${title}</title>
  <published>2024-06-06T09:00:00+09:00</published><updated>2024-06-${updated}T09:00:00+09:00</updated><summary>${text}</summary></entry></feed>`;

test("a city's feed gives its incidents in that city, closed by the entries that follow them", async () => {
  const source = newSource(server);
  expect(await source.load(CITY_FEED)).toMatchObject({ read: 6, added: 3, skipped: 3, rejected: 0 });
  expect(await source.shown()).toMatchObject([
    {
      category: 'child_approach',
      town: '的場二丁目',
      occurred_at: jst('2024-06-06T16:00'),
      summary: '日時 6月6日 16時頃\n場所 的場2丁目\n状況:下校中の児童が、男に 後をつけられました。',
      source_url: 'https://city.example.jp/mail/1',
      status: 'active',
    },
    {
      category: 'fire',
      title: '建物火災',
      occurred_at: jst('2024-06-07T21:23'),
      status: 'resolved',
      source_url: null,
    },
    { category: 'missing_person', status: 'resolved', summary: expect.stringContaining('○○さん') },
  ]);
  expect(await source.load(CITY_FEED)).toMatchObject({ added: 0, updated: 0 });
});

test('a feed is its own source unless the operator names one', async () => {
  await importFile(server.services, CITY_FEED);
  expect(await server.db.selectFrom('sources').select('name').execute()).toContainEqual({
    name: '川越市 安全安心メール',
  });
});

test('RSS 1.0 is read, with its point', async () => {
  const source = newSource(server);
  await source.add(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:georss="http://www.georss.org/georss"><channel><title>出没情報</title></channel>
    <item rdf:about="https://example.jp/1"><title>サル</title><description>${SIGHTING}</description>
    <dc:date>2024-06-06T09:00:00+09:00</dc:date><georss:point>33.995 130.96</georss:point></item></rdf:RDF>`);
  expect(await source.shown()).toMatchObject([
    { category: 'animal_sighting', location_precision: 'point', lat: 33.995 },
  ]);
});

test('an edited entry holds against an older copy of the feed', async () => {
  const source = newSource(server);
  await source.add(atom('サル', SIGHTING.replace('1丁目', '2丁目'), '07'));
  await source.add(atom('サル', SIGHTING, '06'));
  expect(await source.shown()).toMatchObject([{ town: '一の宮町二丁目' }]);
});

test.each([
  ['【解決】サル', '捕獲されました。', [{ status: 'resolved', summary: SIGHTING }]],
  ['【取消】サル', 'この情報は取り消します。', []],
])('an entry that is edited into %s follows up its former self', async (title, text, shown) => {
  const source = newSource(server);
  await source.add(atom('サル', SIGHTING, '06'));
  await source.add(atom(title, text, '07'));
  expect(await source.shown()).toMatchObject(shown);
});

test('an evacuation order is lifted', async () => {
  const source = newSource(server);
  await source.add(
    rss(
      item('避難情報', '戸田市美女木1丁目の避難指示を解除しました。', 8),
      item('避難情報', '戸田市美女木1丁目に避難指示を発令しました。', 7),
    ),
  );
  expect(await source.shown()).toMatchObject([{ category: 'weather_disaster', status: 'lifted' }]);
});

test('a closure that could mean either of two incidents closes neither, even if it knew only one at first', async () => {
  const source = newSource(server, { municipalityCode: '11224' });
  const missing = (who, day) => item('迷い人', `本日、${who}が行方不明になっています。`, day);
  await source.add(rss(item('迷い人', '行方不明の方は無事に発見されました。', 9), missing('80歳の男性', 8)));
  await source.add(rss(missing('75歳の女性', 7)));
  expect((await source.shown()).map(({ status, is_news }) => [status, is_news])).toEqual([
    ['active', true],
    ['active', true],
    ['resolved', false],
  ]);
});

test('entries without id or date stay apart, and do not claim a time of publication', async () => {
  const source = newSource(server);
  const feed = rss(item('サル', SIGHTING.replace('1丁目', '2丁目')), item('サル', SIGHTING));
  await source.add(feed);
  await source.add(feed);
  expect(await source.shown()).toMatchObject([{ published_at: null }, { published_at: null }]);
});
