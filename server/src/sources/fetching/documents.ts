import { openDocuments } from '../../ingest/files/open-documents';
import { OperatorError } from '../../operator-error';
import type { Fetched } from './visit';

/** The elements of a JSON array, or an object by itself. */
export async function jsonValues(file: Fetched): Promise<unknown[]> {
  const values = [];
  for await (const document of openDocuments(file)) {
    if (document.kind !== 'json') throw new OperatorError(`${file.name} is not JSON: check the address.`);
    for await (const { value } of document.items) values.push(value);
  }
  return values;
}

export async function atomText(file: Fetched): Promise<string> {
  for await (const document of openDocuments(file))
    if (document.kind === 'xml' && document.root === 'feed') return document.text;
  throw new OperatorError(`${file.name} is not an Atom feed: check the address.`);
}

/** A link is followed only within the site that the operator enabled. */
export function linkWithin(site: string, link: string): string | undefined {
  if (!URL.canParse(link, site)) return undefined;
  const { href, origin } = new URL(link, site);
  return origin === new URL(site).origin ? href : undefined;
}
