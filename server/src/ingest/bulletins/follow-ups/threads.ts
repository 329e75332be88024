import type { Gazetteer } from '../../../places/gazetteer';
import type { IncidentRecord } from '../../reader';
import { correct } from './correct';
import type { Entry } from './entry';
import { bySendTime, matchOriginal } from './match';
import type { FollowUpState } from './wording';

/** One incident, and all that was later said of it. */
interface Thread {
  first: IncidentRecord;
  followUps: Set<Entry>;
  formerKeys: Set<string>;
}

/** A correction does not reopen what was closed, and nothing brings back what was withdrawn. */
const FINALITY: Record<FollowUpState, number> = { corrected: 0, lifted: 1, resolved: 1, withdrawn: 2 };

function fold({ first, followUps, formerKeys }: Thread, gazetteer: Gazetteer): IncidentRecord {
  let record = first;
  let state: FollowUpState = first.status?.state === 'withdrawn' ? 'withdrawn' : 'corrected';
  const notes = new Set<string>();
  for (const { followUp, revisedAt } of followUps) {
    if (!followUp) continue;
    if (followUp.state === 'corrected') record = correct(record, followUp, revisedAt, gazetteer);
    if (FINALITY[followUp.state] >= FINALITY[state]) state = followUp.state;
    notes.add(followUp.note);
    record = { ...record, status: { state, note: [...notes].join('\n'), at: revisedAt } };
  }
  const former = [...formerKeys].filter((key) => key !== first.key);
  return former.length > 0 ? { ...record, formerKeys: former } : record;
}

function indexByOffer(entries: Entry[]): Map<string, Entry[]> {
  const index = new Map(entries.flatMap(({ seeks }) => seeks.map((mark) => [mark, [] as Entry[]] as const)));
  for (const entry of entries) for (const mark of entry.offers) index.get(mark)?.push(entry);
  return index;
}

/**
 * The incidents that each entry bears on, by its id, as they stand after every follow-up: its own first. The result
 * depends on the set of entries alone, so the order in which downloads arrive cannot matter.
 */
export function incidentsByEntry(entries: Entry[], gazetteer: Gazetteer): Map<string, IncidentRecord[]> {
  const offering = indexByOffer(entries);
  const threads = new Map<string, Thread>();
  const own = new Map<Entry, Thread[]>(entries.map((entry) => [entry, []]));
  const touched = new Map<Entry, Thread[]>(entries.map((entry) => [entry, []]));
  const threadOf = (first: IncidentRecord) => {
    const thread = threads.get(first.key) ?? { first, followUps: new Set(), formerKeys: new Set() };
    threads.set(first.key, thread);
    return thread;
  };

  for (const entry of entries) if (entry.record) own.set(entry, [threadOf(entry.record)]);
  for (const entry of entries.filter(({ followUp }) => followUp).sort(bySendTime)) {
    const candidates = [...new Set(entry.seeks.flatMap((mark) => offering.get(mark) ?? []))];
    for (const reference of entry.followUp?.references ?? []) {
      const { standIn } = reference;
      const { original, rivals } = matchOriginal(reference, entry, candidates, gazetteer);
      const known = (original && own.get(original)) ?? [];
      const meant = known.length === 0 && standIn ? [threadOf({ ...standIn, quiet: true })] : known;
      for (const thread of meant) {
        // A closure that quotes the unknown original tells more of it than a correction that only cites it.
        if (known.length === 0 && standIn && !reference.subject) thread.first = { ...standIn, quiet: true };
        thread.followUps.add(entry);
        if (standIn) thread.formerKeys.add(standIn.key);
      }
      own.get(entry)?.push(...meant);
      const contested = [...meant, ...rivals.flatMap((rival) => own.get(rival) ?? [])];
      for (const rival of rivals) touched.get(rival)?.push(...contested);
    }
  }

  const folded = new Map([...threads.values()].map((thread) => [thread, fold(thread, gazetteer)]));
  return new Map(
    entries.map((entry) => {
      const all = new Set([...(own.get(entry) ?? []), ...(touched.get(entry) ?? [])]);
      return [entry.id, [...all].flatMap((thread) => folded.get(thread) ?? [])];
    }),
  );
}
