import type { LatLng } from '@machiakari/core/geo';
import { parseFeed, type AnyFeed, type AtomFeed, type RdfFeed, type RssFeed } from 'feedsmith';
import { parseHTML } from 'linkedom';
import { OperatorError } from '../../operator-error';
import { MAX_TEXT_LENGTH } from './text/sentences';

/** An entry of RSS 1.0, RSS 2.0 or Atom, in plain text. */
export interface FeedEntry {
  id?: string;
  title: string;
  body: string;
  link?: string;
  published?: string;
  updated?: string;
  point?: Partial<LatLng>;
}

const LINE_BREAKS = /<(?:br ?\/?|\/(?:p|div|li|dd|tr|h\d))>/gi;
const CELL_ENDS = /<\/(?:th|td|dt)>/gi;
/** Past this, markup is left as it is, and its entry is refused for its length. */
const MAX_MARKUP_LENGTH = 5 * MAX_TEXT_LENGTH;

function plainText(html = ''): string {
  if (!/[<&]/.test(html) || html.length > MAX_MARKUP_LENGTH) return html;
  const spaced = html.replace(LINE_BREAKS, '$&\n').replace(CELL_ENDS, '$& ');
  const { document } = parseHTML(`<html><body>${spaced}</body></html>`);
  for (const hidden of document.querySelectorAll('script, style')) hidden.remove();
  return document.documentElement.textContent ?? '';
}

function atomText(text: AtomFeed.Content | undefined): string {
  return text?.type?.includes('html') ? plainText(text.value) : (text?.value ?? '');
}

function fromAtom(entry: AtomFeed.Entry<string>): FeedEntry {
  return {
    id: entry.id,
    title: atomText(entry.title),
    body: atomText(entry.content) || atomText(entry.summary),
    link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    published: entry.published ?? entry.updated,
    updated: entry.updated,
    point: entry.georss?.point,
  };
}

function fromRss(item: RssFeed.Item<string> & RdfFeed.Item<string>): FeedEntry {
  return {
    id: item.guid?.value ?? item.rdf?.about,
    title: item.title ?? '',
    body: plainText(item.content?.encoded ?? item.description),
    link: item.link,
    published: item.pubDate ?? item.dc?.dates?.[0],
    point: item.georss?.point,
  };
}

function parsed(xml: string): AnyFeed {
  try {
    return parseFeed(xml);
  } catch (error) {
    throw new OperatorError(`It cannot be read as RSS or Atom: ${(error as Error).message}.`);
  }
}

export function readFeed(xml: string): { title: string; entries: FeedEntry[] } {
  const { format, feed } = parsed(xml);
  if (format === 'atom') return { title: atomText(feed.title), entries: feed.entries?.map(fromAtom) ?? [] };
  return { title: feed.title ?? '', entries: format === 'json' ? [] : (feed.items?.map(fromRss) ?? []) };
}
