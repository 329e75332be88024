import { jstParts } from '@machiakari/core/time';
import { z } from 'zod';
import { OperatorError } from '../../operator-error';
import { jsonValues, linkWithin } from './documents';
import { fetchFiles, type FilesPosition } from './files';
import { Refused, type Visit } from './visit';

const TABLE_FORMAT = /\b(csv|tsv|xlsx)$/i;

const packageSchema = z.object({
  result: z.object({
    resources: z.array(
      z.object({ url: z.string(), format: z.string().catch(''), last_modified: z.string().catch('') }),
    ),
  }),
});

/** The addresses of a dataset's tables, the most recently changed last. Null if there is no such dataset. */
async function tablesOf(visit: Visit, dataset: string): Promise<string[] | null> {
  const { address } = visit.source;
  const url = new URL(`api/3/action/package_show?id=${dataset}`, address).href;
  const reply = await visit.get(url).catch((error: unknown) => {
    if (error instanceof Refused && error.status === 404) return null;
    throw error;
  });
  if (!reply) return null;

  const { data } = packageSchema.safeParse((await jsonValues(reply))[0]);
  if (!data) throw new OperatorError(`${url} does not describe a CKAN dataset: check the address.`);
  const tables = data.result.resources
    .filter((resource) => TABLE_FORMAT.test(resource.format || resource.url))
    .sort((a, b) => a.last_modified.localeCompare(b.last_modified))
    .flatMap((resource) => linkWithin(address, resource.url) ?? []);
  if (tables.length === 0) throw new OperatorError(`${url} lists no table on ${new URL(address).origin}.`);
  return tables;
}

/** A file moves to a new address while the old one keeps answering, so the portal is asked every time. */
export async function fetchCkan(visit: Visit<FilesPosition>): Promise<void> {
  const { address, datasets = [] } = visit.source;
  const { year } = jstParts(visit.now);
  const names = new Set(
    datasets.flatMap((name) => [year - 1, year].map((one) => name.replace('{year}', `${one}`))),
  );
  const urls = [];
  for (const name of names) urls.push(...((await tablesOf(visit, name)) ?? []));
  if (urls.length === 0) throw new OperatorError(`${address} has no dataset ${[...names].join(' or ')}.`);
  await fetchFiles(visit, urls);
}
