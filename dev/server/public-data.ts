import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { importFile } from '@machiakari/server/ingest/import-file';
import { importGazetteer } from '@machiakari/server/places/import/import-gazetteer';
import { loadGazetteer } from '@machiakari/server/places/load';
import type { Services } from '@machiakari/server/services';

const RECORD_FOLDERS = ['theft', 'bulletins', 'traffic', 'wildlife', 'jma/issued'];

/** Imports the real files of PUBLIC_DATA_DIR: the gazetteer first, since the records need its towns. */
export async function loadPublicData(services: Services, root: string): Promise<void> {
  const files = (await readdir(root, { recursive: true })).sort();
  const within = (folder: string) => files.filter((file) => file.startsWith(join(folder, '/')));

  for (const file of within('gazetteer')) {
    console.log(`Importing ${file}…`);
    await importGazetteer(services.db, join(root, file));
  }
  // The server's own gazetteer may not have heard of those towns yet.
  const gazetteer = loadGazetteer(services.db);
  for (const file of RECORD_FOLDERS.flatMap(within)) {
    console.log(`Importing ${file}…`);
    await importFile({ ...services, gazetteer: () => gazetteer }, join(root, file));
  }
}
