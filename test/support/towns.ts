import { join } from 'node:path';
import { importGazetteer } from '@machiakari/server/places/import/import-gazetteer';
import { ROOT } from './processes';

export const TEST_TOWNS = join(ROOT, 'test/fixtures/gazetteer/towns.csv');
export const TEST_SCHOOLS = join(ROOT, 'test/fixtures/gazetteer/schools.geojson');

/** Imports a file of towns or schools, and waits until the test server has heard of it. */
export async function addPlaces({ db, services }, path) {
  const heard = new Promise((resolve) => services.signals.on('gazetteer', resolve));
  const counts = await importGazetteer(db, path);
  if (counts.changed > 0) await heard;
  return counts;
}

/** A few dozen towns, mostly in 新宿区 and 渋谷区. */
export const addTestTowns = (server) => addPlaces(server, TEST_TOWNS);

/** Every town in Japan, from PUBLIC_DATA_DIR. */
export const addRealTowns = (server) =>
  addPlaces(server, join(process.env.PUBLIC_DATA_DIR, 'gazetteer/latest.csv.gz'));
