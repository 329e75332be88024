import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { addSource, enableSource, schedulesNamed } from '@machiakari/server/sources/changes';
import { listSchedules } from '@machiakari/server/sources/schedules';

/**
 * A publisher's site on loopback. `pages` holds, by path, a text that is served with an ETag, or a function of the
 * response and the request. `requests` lists what was asked for, with the status of each text's answer.
 */
export async function startPublisher() {
  const publisher = { pages: {}, requests: [] };
  const site = createServer(async (request, response) => {
    const { url: path, headers } = request;
    const asked = { path, headers, form: new URLSearchParams(await text(request)) };
    publisher.requests.push(asked);
    const page = publisher.pages[path];
    if (typeof page === 'function') return page(response, asked);
    const etag = `"${hash('md5', page ?? '')}"`;
    asked.status = page === undefined ? 404 : headers['if-none-match'] === etag ? 304 : 200;
    response.writeHead(asked.status, { etag }).end(page);
  });
  await once(site.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${site.address().port}`;

  /** Every source that a test enables goes through here, so none is ever aimed at its real address. */
  async function enable({ db, services }, id, path) {
    const [{ definition }] = schedulesNamed(await listSchedules(db), [id]);
    await enableSource(db, definition, services.clock(), url + path);
  }

  return Object.assign(publisher, {
    url,
    enable,
    /** Adds and enables a table of bears in Yamanashi, served as `/<id>.csv`. */
    async addTable(server, id, page) {
      const path = `/${id}.csv`;
      const options = { sourceName: id, category: 'animal_sighting', prefecture: '山梨県' };
      publisher.pages[path] = page;
      await addSource(server.db, {
        id,
        method: 'file',
        address: url + path,
        options,
        area: '19',
        everyMinutes: 60,
        quietDays: 14,
      });
      await enable(server, id, path);
    },
    close: () => site.close().closeAllConnections(),
  });
}

export const bearsOn = (...days) =>
  ['目撃日,市町村名,状況,緯度,経度', ...days.map((day) => `${day},甲府市,クマを目撃,35.68,138.57`)].join(
    '\n',
  );

export const cutOff = (page) => (response) =>
  response.writeHead(200, { 'content-length': 100_000 }).write(page, () => response.destroy());
