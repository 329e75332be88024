import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { withDatabase, type Commands } from '../admin-context';
import type { Db } from '../db/connect';

async function importFiles(db: Db, sources: string[]): Promise<void> {
  const { importGazetteer } = await import('./import/import-gazetteer');
  for (const source of sources) {
    const { towns, schools, changed, skipped } = await importGazetteer(db, source);
    console.log(`${source}: ${towns} towns and ${schools} schools, of which ${changed} are new or changed.`);
    if (skipped > 0)
      console.log(`  ${skipped} rows were left out: no name, an unknown municipality, or not in Japan.`);
  }
}

async function geocodeInput(db: Db): Promise<void> {
  const { loadGazetteer } = await import('./load');
  const gazetteer = await loadGazetteer(db);
  async function* answers() {
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity }))
      yield `${JSON.stringify(gazetteer.locate(line))}\n`;
  }
  await pipeline(answers, process.stdout, { end: false });
}

export const placeCommands: Commands = (program) => {
  program
    .command('gazetteer')
    .description('manage place names')
    .command('import')
    .description('add towns (CSV) or schools (GeoJSON)')
    .argument('<file or URL...>')
    .action((sources: string[]) => withDatabase(({ db }) => importFiles(db, sources)));

  program
    .command('geocode')
    .description('read one address a line from standard input, and print one place or null a line, as JSON')
    .action(() => withDatabase(({ db }) => geocodeInput(db)));
};
