import { foldTyping } from '@machiakari/core/text';
import { SECOND_MS } from '@machiakari/core/time';
import type { Db } from '../db/connect';
import { isConnectionFailure } from '../db/failures';
import { OperatorError } from '../operator-error';
import type { Gazetteer } from '../places/gazetteer';
import { loadGazetteer } from '../places/load';
import { importFile } from './import-file';
import type { ImportOptions } from './pipeline';
import { sumCounts, type ImportCounts, type ImportSummary } from './summary';

export interface ImportFlags extends ImportOptions {
  json?: boolean;
  column?: Record<string, string[]>;
}

const PROGRESS_MS = 2 * SECOND_MS;

/** `admin import`. Results go to standard output and all else to standard error. False if any file was refused. */
export async function runImports(
  db: Db,
  sources: string[],
  { json, column, ...flags }: ImportFlags,
): Promise<boolean> {
  const gazetteer = await loadGazetteer(db);
  const parts = { db, gazetteer: async () => gazetteer, clock: () => new Date() };
  const prefecture = flags.prefecture && prefectureNamed(flags.prefecture, gazetteer);

  const summaries: ImportSummary[] = [];
  for (const source of sources) {
    try {
      const summary = await importFile(parts, source, {
        ...flags,
        prefecture,
        columns: column,
        onProgress: progressPrinter(source),
        onRejection: ({ file, line, reason }) => console.error(`${file}, line ${line}: rejected: ${reason}`),
      });
      summaries.push(summary);
      for (const name of summary.passedOver)
        console.error(`${name}: passed over, as it is in no known format`);
      if (!json) console.log([describe(source, summary), ...describeSkips(summary)].join('\n'));
    } catch (error) {
      if (isConnectionFailure(error))
        throw new OperatorError(
          `The connection to PostgreSQL broke while importing ${source}: run the command again.`,
        );
      if (!(error instanceof OperatorError)) throw error;
      console.error(`${error.message}\nNothing of it was imported.`);
    }
  }

  if (json && summaries.length > 0) console.log(JSON.stringify(sumCounts(summaries)));
  if (!json && summaries.length > 1) console.log(describe(`${summaries.length} files`, sumCounts(summaries)));
  return summaries.length === sources.length;
}

export function prefectureNamed(typed: string, gazetteer: Gazetteer): string {
  const found = gazetteer
    .prefectures()
    .find(({ name, nameEn }) => [name, name.slice(0, -1), foldTyping(nameEn)].includes(foldTyping(typed)));
  if (!found) throw new OperatorError(`"${typed}" is not a prefecture. Write it as 山梨県 or Yamanashi.`);
  return found.name;
}

function progressPrinter(source: string): ImportOptions['onProgress'] {
  const start = performance.now();
  let printedAt = start;
  return ({ stage, read }) => {
    if (performance.now() - (stage === 'storing' ? start : printedAt) < PROGRESS_MS) return;
    printedAt = performance.now();
    console.error(`${source}: ${stage === 'storing' ? 'storing' : 'read'} ${figure(read)} rows…`);
  };
}

function figure(count: number): string {
  return count.toLocaleString('en');
}

export function describe(what: string, counts: ImportCounts): string {
  const list = (...names: (keyof ImportCounts)[]) =>
    names.map((name) => `${figure(counts[name])} ${name}`).join(', ');
  return (
    `${what}: ${list('read')}: ${list('added', 'updated', 'unchanged', 'skipped', 'rejected')}; ` +
    `${list('withdrawn')}\n  by precision: ${list('point', 'town', 'city')}`
  );
}

function describeSkips({ skips }: ImportSummary): string[] {
  return Object.entries(skips).map(([reason, count]) => `  ${figure(count)} skipped: ${reason}`);
}
