import { attributeGroupOf } from '@machiakari/core/attributes/groups';
import type { AvatarItem, AvatarSpec } from '@machiakari/core/avatars/spec';
import type { Gazetteer } from '../../../places/gazetteer';
import { readDescription } from '../../descriptions/read-description';
import type { IncidentRecord } from '../../reader';
import { readText } from '../read-text';
import { plainTopicOf } from '../text/category';
import { HAPPENED } from '../text/notices';
import { namedAddresses, placeAt } from '../text/place';
import { sentencesOf, withoutSpeech } from '../text/sentences';
import { momentOf, readTime, startOfDay } from '../text/time';
import { townOf } from './entry';
import type { FollowUp } from './read-follow-up';
import { ADDS_PLACES, END_OF_MISTAKE, MISTAKE_LINE } from './wording';

type Amendment = Partial<IncidentRecord>;

const ABOUT_THE_CORRECTION = /訂正|誤[りっ配]|お詫び|正しい内容|続報|第.報/;
/** A 丁目 that stands alone is one of the original's town. */
const BARE_BLOCK = /(?<=^|[「 を])(?=\d{1,2}丁目)/m;

/** What a correction says is true, without the mistake that it repeats. */
function truthIn(note: string): string {
  let mistaken = false;
  const lines = note.split('\n').map((line) =>
    sentencesOf(line).map((sentence) => {
      const parts = sentence.split(END_OF_MISTAKE);
      mistaken = parts.length === 1 && (mistaken || MISTAKE_LINE.test(sentence));
      const corrects =
        ABOUT_THE_CORRECTION.test(sentence) || !HAPPENED.test(sentence) || /正[】):し]/.test(sentence);
      return mistaken ? '' : corrects ? parts.at(-1) : sentence;
    }),
  );
  return lines.map((sentences) => sentences.join('')).join('\n');
}

function correctedTime(record: IncidentRecord, truth: string, publishedAt: Date): Amendment {
  const { day, clock } = readTime(truth, publishedAt);
  if (day === null && !clock) return {};
  const { occurredAt, timePrecision } = record;
  const formerDay = occurredAt && startOfDay(occurredAt);
  const formerClock =
    occurredAt && (timePrecision === 'minute' || timePrecision === 'hour')
      ? { sinceMidnightMs: occurredAt.getTime() - startOfDay(occurredAt), precision: timePrecision }
      : null;
  return momentOf({ day: day ?? formerDay, clock: clock ?? formerClock }, publishedAt);
}

function correctedPlace(
  record: IncidentRecord,
  truth: string,
  { note, served }: FollowUp,
  gazetteer: Gazetteer,
): Amendment {
  const { address = '', listed = [address] } = record.place;
  const municipalityCode = gazetteer.locate(address, record.place)?.municipalityCode ?? undefined;
  const spelt = truth.replace(BARE_BLOCK, townOf(record, gazetteer) ?? '');
  const named = [{ municipalityCode }, { served }]
    .map((scope) => namedAddresses([spelt], scope, gazetteer))
    .find((addresses) => addresses.length > 0);
  // Naming the municipality in passing does not take back the town.
  const inPassing =
    !/場所|地区/.test(note) && named?.join() === gazetteer.municipality(municipalityCode ?? '')?.name;
  if (!named || inPassing) return {};
  return { place: placeAt(ADDS_PLACES.test(truth) ? [...new Set([...listed, ...named])] : named) };
}

/** A figure has one item in each slot, but any number of accessories. */
function replaces(item: AvatarItem, old: AvatarItem): boolean {
  return item.slot === 'accessory'
    ? item.itemId.split(':')[0] === old.itemId.split(':')[0]
    : item.slot === old.slot;
}

/** A correction of the jacket leaves the hat as it was. */
function correctedLooks({ avatarSpec, key }: IncidentRecord, truth: string): AvatarSpec | null | undefined {
  const aboutLooks = /特徴|服装|着衣|[上下]衣|上着|髪|帽子|車両/.test(truth);
  const told =
    readDescription(truth, key) ?? (aboutLooks ? readDescription(`■不審者の特徴\n${truth}`, key) : null);
  if (!told || !avatarSpec) return told ?? avatarSpec;
  const kept = avatarSpec.items.filter((old) => !told.items.some((item) => replaces(item, old)));
  const person = (avatarSpec.person ?? told.person) && { ...avatarSpec.person, ...told.person };
  return { ...avatarSpec, items: [...kept, ...told.items], person };
}

/** Where the correction tells the event over again. Told in full, with its time, it replaces the summary too. */
function retold(record: IncidentRecord, truth: string, publishedAt: Date, gazetteer: Gazetteer): Amendment {
  const body = truth
    .split('\n')
    .map((line) => sentencesOf(line).filter((sentence) => !ABOUT_THE_CORRECTION.test(sentence)))
    .map((sentences) => sentences.join(''))
    .join('\n');
  const opening = withoutSpeech(sentencesOf(body.trim())[0] ?? '');
  if (!HAPPENED.test(opening) || !plainTopicOf(opening)) return {};
  const { category, title, summary, attributes, occurredAt } = readText(
    { title: '', body, publishedAt, certain: true },
    gazetteer,
  );
  const replaced = new Set(attributes.map(attributeGroupOf));
  return {
    category: category ?? record.category,
    title,
    attributes: [...attributes, ...record.attributes.filter((old) => !replaced.has(attributeGroupOf(old)))],
    summary: occurredAt
      ? summary + (summary.includes('特徴') ? '' : descriptionIn(record.summary))
      : record.summary,
  };
}

function descriptionIn(summary: string): string {
  const start = summary.search(/\n.{0,8}の特徴/);
  return start < 0 ? '' : summary.slice(start);
}

/** The record with whatever the correction changes: what happened, when, where, and how the suspect looked. */
export function correct(
  record: IncidentRecord,
  followUp: FollowUp,
  sentAt: Date,
  gazetteer: Gazetteer,
): IncidentRecord {
  const truth = truthIn(followUp.note);
  // A caller's corrected words may name an hour or a town, too.
  const facts = /電話の?内容|^内容を/.test(followUp.note) ? withoutSpeech(truth) : truth;
  const [opening = ''] = facts.split(/\n.{0,8}の(?:特徴|内容)/, 1);
  return {
    ...record,
    ...retold(record, truth, sentAt, gazetteer),
    ...correctedTime(record, opening, sentAt),
    ...correctedPlace(record, opening, followUp, gazetteer),
    avatarSpec: correctedLooks(
      record,
      /特徴|服装/.test(followUp.note) && !/特徴/.test(truth) ? `特徴:${truth}` : truth,
    ),
  };
}
