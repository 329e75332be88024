import { DAY_MS, MINUTE_MS, jstDay } from '@machiakari/core/time';
import type { Gazetteer } from '../../../places/gazetteer';
import type { IncidentRecord } from '../../reader';
import { fingerprint, recordOf, type Bulletin } from '../bulletin';
import { readFollowUp, type FollowUp, type Reference } from './read-follow-up';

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

function eventMarks(record: IncidentRecord, sender: string, days: string[], gazetteer: Gazetteer): string[] {
  const town = townOf(record, gazetteer);
  const kinds = [`kind:${sender}:${record.category}`, ...(town ? [`town:${town}`] : [])];
  return kinds.flatMap((kind) => days.map((day) => `${kind}:${day}`));
}

function marksSought(
  { minute, subject, standIn }: Reference,
  { sender, sentAt }: Entry,
  gazetteer: Gazetteer,
) {
  const recent = Array.from({ length: UNDATED_REACH_DAYS + 1 }, (_, ago) => sentAt.getTime() - ago * DAY_MS);
  const sent = minute === undefined ? (subject ? recent : []) : [minute * MINUTE_MS];
  const occurred = standIn?.occurredAt ? [standIn.occurredAt] : minute === undefined ? recent : [];
  return [
    ...sent.map((instant) => sentMark(sender, instant)),
    ...(standIn ? eventMarks(standIn, sender, occurred.map(jstDay), gazetteer) : []),
  ];
}

/** Null for a notice. */
export function entryOf(bulletin: Bulletin, gazetteer: Gazetteer): Entry | null {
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

  const followUp = readFollowUp(bulletin, gazetteer);
  if (followUp) {
    const sought = followUp.references.flatMap((reference) => marksSought(reference, entry, gazetteer));
    return { ...entry, id: `follow-up:${key}`, followUp, seeks: [...new Set([`key:${key}`, ...sought])] };
  }
  const record = recordOf(bulletin, gazetteer);
  if (!record) return null;
  const days = new Set([jstDay(record.occurredAt ?? sentAt), jstDay(sentAt)]);
  return {
    ...entry,
    record,
    offers: [`key:${key}`, ...offers, ...eventMarks(record, sender, [...days], gazetteer)],
  };
}
