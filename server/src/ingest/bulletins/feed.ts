import { OperatorError } from '../../operator-error';
import type { Within } from '../../places/gazetteer';
import type { ReadContext, Reader } from '../reader';
import { readMoment, refuseFuture } from '../tables/dates';
import { isWebAddress } from '../web-address';
import { fingerprint, type Bulletin } from './bulletin';
import type { FeedEntry } from './feed-entries';
import { readBulletins } from './read-bulletins';

/** A feed is mostly named after its city or force, which says where its bare town names lie. */
function homeOf(title: string, { options, gazetteer }: ReadContext): Within {
  const { prefecture, municipalityCode } = options;
  const named = municipalityCode ? undefined : gazetteer.findIn(title, { prefecture })[0]?.place;
  return {
    prefecture: prefecture ?? named?.prefecture,
    municipalityCode: municipalityCode ?? named?.municipalityCode ?? undefined,
  };
}

/** Entries without ids may share link, date and title. The oldest, which stands last, keeps the key that it had alone. */
function withKeys(entries: FeedEntry[]) {
  const names = entries.map(({ id, link, published, title }) => id ?? [link, published, title].join(' '));
  const lastWith = new Map(names.map((name, index) => [name, index]));
  return entries.map((entry, index) => {
    const name = names[index] ?? '';
    const shared = !entry.id && lastWith.get(name) !== index;
    return { ...entry, line: index + 1, key: fingerprint(shared ? `${name} ${entry.body}` : name) };
  });
}

function bulletinOf(
  entry: FeedEntry & { key: string },
  sourceName: string,
  home: Within,
  context: ReadContext,
): Bulletin {
  const { key, title, body, link, point: { lat, lng } = {} } = entry;
  const published = refuseFuture(readMoment(entry.published ?? ''), context.now)?.at;
  return {
    ...home,
    sourceName,
    key,
    sender: '',
    title,
    body,
    publishedAt: published ?? context.now,
    undated: !published,
    revisedAt: readMoment(entry.updated ?? '')?.at,
    url: link && isWebAddress(link) ? link : context.options.sourceUrl,
    point: lat !== undefined && lng !== undefined ? { lat, lng } : undefined,
    category: context.options.category,
  };
}

export const feedReader: Reader = {
  name: 'RSS or Atom feed',

  recognises: (document) => document.kind === 'xml' && ['rss', 'feed', 'RDF'].includes(document.root),

  async *read(document, context) {
    if (document.kind !== 'xml') return;
    // Its libraries take longer to load than most imports take to run.
    const { readFeed } = await import('./feed-entries');
    const { title, entries } = readFeed(document.text);
    const source = context.options.sourceName ?? title.trim();
    if (!source) throw new OperatorError('The feed has no title: name its publisher with --source-name.');
    const home = homeOf(`${source} ${title}`, context);
    yield* readBulletins(
      source,
      withKeys(entries),
      (entry) => bulletinOf(entry, source, home, context),
      context,
    );
  },
};
