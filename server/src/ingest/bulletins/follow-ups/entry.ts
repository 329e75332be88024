import { DAY_MS, MINUTE_MS, jstDay } from '@machiakari/core/time';
import type { Gazetteer } from '../../../places/gazetteer';
import type { IncidentRecord } from '../../reader';
import { fingerprint, type Bulletin } from '../bulletin';
import type { FollowUp, Reference } from './read-follow-up';

/** What is remembered of one bulletin: either the incident that it reports or what it follows up. */
export interface Entry {
  /** An entry of a feed may be edited into its own closure, so the two are remembered under different ids. */
  id: string;
  key: string;
  sender: string;
  subject: string;
  sentAt: Date;
  revisedAt: Date;
  /** Its first reading holds, since 本日 meant the day on which it was first seen. */
  undated?: boolean;
  record?: IncidentRecord;
  followUp?: FollowUp;
  /** A follow-up can concern only those entries that offer a mark that it seeks. */
  offers: string[];
  seeks: string[];
}

/** How far back a follow-up that gives no date is taken to reach. */
const UNDATED_REACH_DAYS = 14;

function sentMark(sender: string, instant: Date | number): string {
  return `sent:${sender}:${jstDay(instant)}`;
}

/** The record's town without its 丁目, which a follow-up may leave out or correct. Null above the level of a town. */
export function townOf({ place }: IncidentRecord, gazetteer: Gazetteer): string | null {
  const found = place.address ? gazetteer.locate(place.address) : null;
  return found?.town ? found.name.replace(/[一二三四五六七八九十]{1,3}丁目?$/, '') : null;
}

/** By its town first, if it has one, and then by its category. */
function eventMarks(
  record: IncidentRecord,
  sender: string,
  days: (Date | number)[],
  gazetteer: Gazetteer,
): string[][] {
  const town = townOf(record, gazetteer);
  const kinds = [...(town ? [`town:${town}`] : []), `kind:${sender}:${record.category}`];
  return kinds.map((kind) => [...new Set(days.map(jstDay))].map((day) => `${kind}:${day}`));
}

function marksSought(
  { minute, subject, standIn }: Reference,
  { sender, sentAt }: Entry,
  gazetteer: Gazetteer,
): string[] {
  const recent = Array.from({ length: UNDATED_REACH_DAYS + 1 }, (_, ago) => sentAt.getTime() - ago * DAY_MS);
  const sendTimes = minute === undefined ? (subject ? recent : []) : [minute * MINUTE_MS];
  const sent = sendTimes.map((instant) => sentMark(sender, instant));
  if (standIn?.occurredAt)
    return sent.concat(...eventMarks(standIn, sender, [standIn.occurredAt], gazetteer));
  // Only the narrowest marks, or the closures of a busy feed would link all of its history together.
  const [narrowest = []] =
    standIn && minute === undefined ? eventMarks(standIn, sender, recent, gazetteer) : [];
  return sent.concat(narrowest);
}

export function entryOf(bulletin: Bulletin, told: FollowUp | IncidentRecord, gazetteer: Gazetteer): Entry {
  const { key, sender, publishedAt: sentAt, revisedAt = sentAt, undated } = bulletin;
  const offers = [sentMark(sender, sentAt)];
  const entry: Entry = {
    id: key,
    key,
    sender,
    subject: fingerprint(bulletin.title),
    sentAt,
    revisedAt,
    undated,
    offers,
    seeks: [],
  };

  if ('references' in told) {
    const sought = told.references.flatMap((reference) => marksSought(reference, entry, gazetteer));
    return {
      ...entry,
      id: `follow-up:${key}`,
      followUp: told,
      seeks: [...new Set([`key:${key}`, ...sought])],
    };
  }
  const marks = eventMarks(told, sender, [told.occurredAt ?? sentAt, sentAt], gazetteer);
  return { ...entry, record: told, offers: offers.concat(`key:${key}`, ...marks) };
}
