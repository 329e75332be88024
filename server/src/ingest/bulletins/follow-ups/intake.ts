import type { ReadContext, Reading } from '../../reader';
import type { Entry } from './entry';
import { recall, remember } from './ledger';
import { incidentsByEntry } from './threads';

const BATCH_SIZE = 1000;

/**
 * One file's bulletins of one source. All go into the ledger before any incident comes out, so that a bulletin and
 * its follow-ups give one and the same record wherever in the file they stand.
 */
export class Intake {
  private readonly taken: { line: number; id: string }[] = [];
  private readonly pending: Entry[] = [];

  constructor(
    private readonly source: string,
    private readonly context: ReadContext,
  ) {}

  async add(line: number, entry: Entry): Promise<void> {
    this.taken.push({ line, id: entry.id });
    if (this.pending.push(entry) === BATCH_SIZE) await this.flush();
  }

  async *readings(): AsyncIterable<Reading> {
    const { tx, gazetteer } = this.context;
    await this.flush();
    for (let start = 0; start < this.taken.length; start += BATCH_SIZE) {
      const batch = this.taken.slice(start, start + BATCH_SIZE);
      const ids = batch.map(({ id }) => id);
      const incidents = incidentsByEntry(await recall(tx, this.source, ids), gazetteer);
      for (const { line, id } of batch) {
        const [record, ...others] = incidents.get(id) ?? [];
        if (record) yield { outcome: 'record', line, record, others };
        else yield { outcome: 'skipped', line, reason: 'follows up something that is no known incident' };
      }
    }
  }

  private flush(): Promise<void> {
    return remember(this.context.tx, this.source, this.pending.splice(0));
  }
}
