import type { Db } from '../db/connect';
import { OperatorError } from '../operator-error';
import type { Gazetteer } from '../places/gazetteer';
import { BadRow, quote } from './bad-row';
import { loadCategoryNames, type CategoryNames } from './category-names';
import type { NamedDocument } from './files/open-documents';
import { namesTown, place, whyUnplaced } from './place';
import type { IncidentRecord, ReadContext, Reading, ReadOptions } from './reader';
import { readerFor, unknownFormat } from './readers';
import { contentOf, type Content } from './store/content';
import { mergeStaged } from './store/merge';
import { Staging } from './store/staging';
import { emptySummary, noteRejected, noteSkipped, type ImportSummary, type Rejection } from './summary';

export interface ImportParts {
  db: Db;
  gazetteer: () => Promise<Gazetteer>;
  clock: () => Date;
}

export interface ImportOptions extends ReadOptions {
  /** Accepts a new edition however many of the stored rows it lacks. */
  replace?: boolean;
  /** Places at the municipality what would need the gazetteer's towns, instead of refusing the file. */
  withoutTowns?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: { stage: 'reading' | 'storing'; read: number }) => void;
  onRejection?: (rejection: Rejection) => void;
}

interface Run extends ReadContext {
  options: ImportOptions;
  categories: CategoryNames;
  staging: Staging;
  summary: ImportSummary;
}

const PROGRESS_ROWS = 1000;
const KEY_LENGTH = 500;
const NEEDS_TOWNS =
  'It names towns, and the gazetteer has none yet. First run\n' +
  '  npm run -s admin -- gazetteer import https://geolonia.github.io/japanese-addresses/latest.csv\n' +
  'or pass --without-towns to show its incidents as city-wide, which most watches will miss.';

/** Reads, places and stores the documents of one file, in one transaction. */
export async function importDocuments(
  { db, clock, gazetteer: currentGazetteer }: ImportParts,
  documents: AsyncGenerator<NamedDocument>,
  options: ImportOptions,
): Promise<ImportSummary> {
  try {
    // Downloading and unpacking come first, so that a slow publisher holds no connection.
    const first = await documents.next();
    const gazetteer = await currentGazetteer();
    return await db.transaction().execute(async (tx) => {
      const now = clock();
      const categories = await loadCategoryNames(tx);
      const [staging, summary] = [new Staging(tx, now), emptySummary()];
      const run = { tx, now, gazetteer, categories, staging, summary, options: checked(options, categories) };

      let number = 0;
      for (let next = first; !next.done; next = await documents.next())
        await readDocument(next.value, ++number, run);
      if (summary.passedOver.length === number) throw unknownFormat(first.value);

      if (staging.size > 0) {
        options.onProgress?.({ stage: 'storing', read: summary.read });
        await staging.finish();
        await mergeStaged(tx, staging, summary, { clock, replace: options.replace });
      }
      options.signal?.throwIfAborted();
      return summary;
    });
  } finally {
    await documents.return(undefined);
  }
}

export function checked(options: ImportOptions, categories: CategoryNames): ImportOptions {
  if (options.category === undefined) return options;
  const category = categories.find(options.category)?.code;
  if (category) return { ...options, category };
  throw new OperatorError(
    `${quote(options.category)} is not a category. Use one of: ${categories.codes.join(', ')}.`,
  );
}

async function readDocument(document: NamedDocument, number: number, run: Run): Promise<void> {
  const { summary, staging, options } = run;
  const reader = readerFor(document, options);
  if (!reader) return void summary.passedOver.push(document.name);

  for await (const reading of reader.read(document, run)) {
    const reason = take(reading, number, run);
    if (reason !== undefined) {
      const rejection = { file: document.name, line: reading.line, reason };
      noteRejected(summary, rejection);
      options.onRejection?.(rejection);
    }
    if (staging.isFull) await staging.send();
    if (++summary.read % PROGRESS_ROWS === 0) {
      options.onProgress?.({ stage: 'reading', read: summary.read });
      options.signal?.throwIfAborted();
    }
  }
}

/** Stages or skips a reading, or returns the reason to reject it. */
function take(reading: Reading, document: number, run: Run): string | undefined {
  if (reading.outcome !== 'record')
    return reading.outcome === 'rejected' ? reading.reason : void noteSkipped(run.summary, reading.reason);
  try {
    const records = [reading.record, ...(reading.others ?? [])];
    const contents = records.map((record) => finish(record, run));
    contents.forEach((content, index) => run.staging.add(records[index]!, content, document, index === 0));
    return undefined;
  } catch (error) {
    if (error instanceof BadRow) return error.message;
    throw error;
  }
}

function finish(record: IncidentRecord, { categories, gazetteer, options }: Run): Content {
  const category = categories.find(record.category);
  if (!category) throw new BadRow(`${quote(record.category)} is not a category`);
  if (record.key.length > KEY_LENGTH) throw new BadRow(`its id is longer than ${KEY_LENGTH} characters`);

  const placement = place(record.place, gazetteer);
  if (record.status?.state !== 'withdrawn') {
    if (!placement) throw new BadRow(whyUnplaced(record.place));
    if (!gazetteer.hasTowns && !options.withoutTowns && namesTown(record.place, placement, gazetteer))
      throw new OperatorError(NEEDS_TOWNS);
  }
  return contentOf(record, category, placement);
}
