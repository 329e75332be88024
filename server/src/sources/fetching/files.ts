import { isFileFault, type Conditions, type Visit } from './visit';

/** By address, the version that was last imported. */
export type FilesPosition = Record<string, Conditions | undefined>;

/** Imports those that have changed. One that fails is told of only after the others are in. */
export async function fetchFiles(visit: Visit<FilesPosition>, urls = [visit.source.address]): Promise<void> {
  const versions = Object.fromEntries(urls.map((url) => [url, visit.position?.[url]]));
  visit.position = versions;
  let fault: Error | undefined;
  for (const url of urls) {
    try {
      const file = await visit.getChanged(url, versions[url]);
      if (!file) continue;
      await visit.import(file);
      versions[url] = file.conditions;
    } catch (error) {
      if (!isFileFault(error)) throw error;
      fault ??= error;
    }
  }
  if (fault) throw fault;
}
