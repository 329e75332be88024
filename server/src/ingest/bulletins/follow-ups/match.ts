import { categoryOf } from '@machiakari/core/categories';
import { MINUTE_MS, jstDay } from '@machiakari/core/time';
import type { Gazetteer } from '../../../places/gazetteer';
import type { IncidentRecord } from '../../reader';
import { townOf, type Entry } from './entry';
import type { Reference } from './read-follow-up';

/** A send time that was typed by hand is about this far off at most. */
const SLACK_MINUTES = 60;

/** How surely a candidate is the bulletin meant. Each grade leaves room below the next for what else agrees. */
const GRADES = { none: 0, sameKind: 100, sameTown: 200, sameSubject: 300, citedMinute: 400, sameEntry: 500 };

function agreement(told: IncidentRecord | null, original: IncidentRecord | undefined): number {
  if (!told || !original) return 0;
  const [when, then] = [told.occurredAt, original.occurredAt];
  return (
    (when && then && jstDay(when) === jstDay(then) ? 16 : 0) +
    (when && when.getTime() === then?.getTime() ? 8 : 0) +
    (told.place.address === original.place.address ? 4 : 0) +
    (told.category === original.category ? 2 : 0) +
    (told.title === original.title ? 1 : 0)
  );
}

function isAgainstPeople({ category }: IncidentRecord): boolean {
  return category === 'death' || ['people', 'sexual', 'violence'].includes(categoryOf(category).family);
}

function eventGrade(
  told: IncidentRecord,
  original: IncidentRecord,
  entry: Entry,
  gazetteer: Gazetteer,
): number {
  const { state, neverSent } = entry.followUp ?? {};
  // A warning of calls is not the fraud that was solved.
  if (state === 'resolved' && original.category === 'fraud' && original.timePrecision === 'day')
    return GRADES.none;
  const sameKind = told.category === original.category;
  // A correction of the place names the new town, and only the very minute of the event ties it to the original.
  const sameMinute =
    told.timePrecision === 'minute' && told.occurredAt?.getTime() === original.occurredAt?.getTime();
  if (state === 'corrected' && sameKind && sameMinute) return GRADES.sameTown;
  const [town, originalTown] = [townOf(told, gazetteer), townOf(original, gazetteer)];
  if (!town || !originalTown) {
    const [area, originalArea] = [told, original].map(
      ({ place }) => gazetteer.locate(place.address ?? '', place)?.municipalityCode,
    );
    return sameKind && (!told.place.address || area === originalArea) && !neverSent
      ? GRADES.sameKind
      : GRADES.none;
  }
  const [here = '', there = ''] = [told.place.address, original.place.address];
  // A closure names the offence as it was charged. That it was never reported is now and then a slip.
  const akin = neverSent ? sameKind && told.occurredAt : sameKind || [told, original].every(isAgainstPeople);
  return akin && town === originalTown && (here.startsWith(there) || there.startsWith(here))
    ? GRADES.sameTown
    : GRADES.none;
}

function gradeOf(
  { minute, subject, standIn }: Reference,
  entry: Entry,
  candidate: Entry,
  gazetteer: Gazetteer,
) {
  if (candidate.key === entry.key) return candidate.record ? GRADES.sameEntry : GRADES.none;
  if (candidate.sentAt > entry.sentAt) return GRADES.none;

  const gap =
    minute === undefined ? null : Math.abs(Math.floor(candidate.sentAt.getTime() / MINUTE_MS) - minute);
  if (candidate.sender === entry.sender) {
    if (gap === 0) return GRADES.citedMinute + (subject === candidate.subject ? 32 : 0);
    if (subject === candidate.subject && (gap ?? 0) <= SLACK_MINUTES) return GRADES.sameSubject;
  }
  if (!standIn || !candidate.record) return GRADES.none;
  const grade = eventGrade(standIn, candidate.record, entry, gazetteer);
  // Where the cited minute finds nothing, only the very same event will do.
  const sameEvent =
    grade === GRADES.sameTown && standIn.occurredAt?.getTime() === candidate.record.occurredAt?.getTime();
  return minute === undefined || sameEvent ? grade : GRADES.none;
}

interface Match {
  original: Entry | undefined;
  /** All that could be meant. Any of them may have been taken for the original before the others were known. */
  rivals: Entry[];
}

/** The bulletin that a reference means. Closing the wrong incident is worse than closing none, so a weak tie is no match. */
export function matchOriginal(
  reference: Reference,
  entry: Entry,
  candidates: Entry[],
  gazetteer: Gazetteer,
): Match {
  const ranked = candidates
    .map((candidate) => ({ candidate, grade: gradeOf(reference, entry, candidate, gazetteer) }))
    .filter(({ grade }) => grade > GRADES.none)
    .map(({ candidate, grade }) => ({
      candidate,
      score: grade + agreement(reference.standIn, candidate.record),
    }))
    .sort((a, b) => b.score - a.score || bySendTime(b.candidate, a.candidate));
  const [best, next] = ranked;
  const unsure = best && best.score < GRADES.sameTown && best.score === next?.score;
  return { original: unsure ? undefined : best?.candidate, rivals: ranked.map(({ candidate }) => candidate) };
}

export function bySendTime(a: Entry, b: Entry): number {
  return a.sentAt.getTime() - b.sentAt.getTime() || (a.id < b.id ? -1 : 1);
}
