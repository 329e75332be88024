import { DAY_MS } from '@machiakari/core/time';
import { describe, expect, test } from 'vitest';
import { asJson, mail } from '../bulletins/mails';
import { bearsOn, cutOff } from '../../support/publisher-site';
import { setUpSources } from './support';

const scene = setUpSources();
const { run, advance, incidents, health, asked } = scene;

describe("Tokyo's bulletins", () => {
  const mailOn = (day) =>
    mail(
      `${day} 19:05:00`,
      '新宿警察署(ひったくり)',
      '本日午後4時ころ、新宿区西新宿２丁目の路上で、ひったくり事件が発生しました。',
    );
  const topPage = (response) =>
    response.writeHead(200, { 'set-cookie': 'session=1; Path=/' }).end('<html></html>');
  const download =
    (days) =>
    (response, { headers, form }) => {
      const inRange = (day) => day >= form.get('sdate') && day < form.get('edate');
      const wanted = days.filter((day) => headers.cookie === 'session=1' && inRange(day.replaceAll('-', '')));
      response.end(asJson(wanted.map(mailOn)));
    };
  const serve = (pages) => void Object.assign(scene.site.pages, pages);
  const ranges = () =>
    scene.site.requests
      .splice(0)
      .flatMap(({ form }) => (form.size ? `${form.get('sdate')}-${form.get('edate')}` : []));

  async function start() {
    serve({ '/opendata/': topPage, '/opendata/download': download(['2026-09-09']) });
    await scene.site.enable(scene.server, 'tokyo', '/opendata');
    expect((await run('tokyo')).summaries).toMatchObject([{ added: 1 }]);
    expect(ranges().at(-1)).toBe('20260811-20260910');
    advance(16 * DAY_MS);
    serve({ '/opendata/download': download(['2026-09-09', '2026-09-16', '2026-09-25']) });
  }

  test('missed days are caught up a week at a time, and never past today', async () => {
    await start();
    await run('tokyo');
    expect(ranges()).toEqual(['20260908-20260915', '20260915-20260922', '20260922-20260926']);
    expect(await incidents()).toHaveLength(3);
    expect(await health()).toMatchObject([{ name: '警視庁 メールけいしちょう', state: 'current' }]);
  });

  test.each([
    ['the [] given without a cookie', { '/opendata/': '<html></html>' }, /no mail at all.*cookie/],
    [
      'a download that ends in an error page',
      { '/opendata/download': `[${JSON.stringify(mailOn('2026-09-25'))},<html>error</html>` },
      /cut off/,
    ],
    ['a broken connection', { '/opendata/download': cutOff('[') }, /cut off/],
  ])('%s names the cause and loses no day', async (_, fault, cause) => {
    await start();
    const working = { ...scene.site.pages };
    serve(fault);
    expect((await run('tokyo')).error.message).toMatch(cause);
    expect(await incidents()).toHaveLength(1);
    serve(working);
    await run('tokyo');
    expect(await incidents()).toHaveLength(3);
  });

  test('a week that wrongly comes back empty is asked for again with the next', async () => {
    await start();
    const answer = scene.site.pages['/opendata/download'];
    serve({
      '/opendata/download': (response, request) =>
        request.form.get('edate') === '20260922' ? response.end('[]') : answer(response, request),
    });
    await run('tokyo');
    expect(await incidents()).toHaveLength(3);
  });

  test('a site that answers with only the old mails is stale', async () => {
    await start();
    serve({ '/opendata/download': download(['2026-09-09']) });
    await run('tokyo');
    expect(await health()).toMatchObject([{ state: 'stale' }]);
  });
});

describe('a CKAN portal', () => {
  function dataset(id, tables) {
    const resources = Object.keys(tables).map((path) => ({
      url: scene.site.url + path,
      format: path.slice(-3).toUpperCase(),
      last_modified: null,
    }));
    Object.assign(scene.site.pages, tables, {
      [`/ckan/api/3/action/package_show?id=${id}`]: JSON.stringify({ success: true, result: { resources } }),
    });
  }

  test('is asked where the file is each time, so a moved one is followed', async () => {
    await scene.site.enable(scene.server, 'yamanashi', '/ckan');
    dataset('kuma1', { '/old.csv': bearsOn('2026-08-01'), '/leaflet.pdf': '%PDF' });
    await run('yamanashi');
    dataset('kuma1', { '/new.csv': bearsOn('2026-08-01', '2026-08-05') });
    expect(await run('yamanashi')).toMatchObject({
      summaries: [{ added: 1, unchanged: 1 }],
      error: undefined,
    });
    expect(asked().filter((path) => !path.includes('api'))).toEqual(['/old.csv', '/new.csv']);
    expect((await incidents())[0].sourceName).toBe('山梨県 クマ出没情報');
  });

  test("gives Yamanashi's latest month even while its main file is broken", async () => {
    await scene.site.enable(scene.server, 'yamanashi', '/ckan');
    dataset('kuma1', { '/main.csv': '<html></html>' });
    dataset('0e9f8d75-5773-4cac-be4d-68d50bd819d8', { '/latest.csv': bearsOn('2026-09-09') });
    expect((await run('yamanashi')).error.message).toMatch(/main.csv is an HTML page/);
    expect(await incidents()).toHaveLength(1);
  });

  test("is asked for Yamaguchi's dataset of last year and of this, and one of them must exist", async () => {
    await scene.site.enable(scene.server, 'yamaguchi', '/ckan');
    advance(120 * DAY_MS);
    expect((await run('yamaguchi')).error.message).toMatch(/has no dataset yp-2026 or yp-2027/);
    dataset('yp-2026', { '/2026.csv': bearsOn('2026-12-30') });
    expect(await run('yamaguchi')).toMatchObject({ summaries: [{ added: 1 }], error: undefined });
  });
});
