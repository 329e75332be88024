import { MINUTE_MS } from '@machiakari/core/time';
import type { Gazetteer } from '../../../places/gazetteer';
import type { IncidentRecord } from '../../reader';
import { redact } from '../../redact';
import { fingerprint, recordOf, type Bulletin } from '../bulletin';
import { accountOf, toldIn } from '../text/account';
import { isCampaign } from '../text/notices';
import { anyOf } from '../text/patterns';
import { tidy } from '../text/sentences';
import { momentOf, readTime } from '../text/time';
import {
  CITATION,
  MENTIONS_EARLIER,
  NEVER_SENT,
  QUOTE_BORDER,
  QUOTE_HEADER,
  QUOTES_BEGIN,
  STATE_WORDINGS,
  type FollowUpState,
} from './wording';

/** What a follow-up tells of one bulletin that it follows. */
export interface Reference {
  /** The minute at which that bulletin was sent, counted from 1970. */
  minute?: number;
  /** The fingerprint of its subject. */
  subject?: string;
  /** The incident as far as the follow-up tells it, which is stored for as long as the original is unknown. */
  standIn: IncidentRecord | null;
}

/** A correction, closure, lifting or withdrawal. */
export interface FollowUp {
  state: FollowUpState;
  /** The source's words, without its citation and quotations. */
  note: string;
  references: Reference[];
  /** The source says that it never reported the incident. */
  neverSent: boolean;
  served?: string[];
}

/** Spares most bulletins a second reading. */
const MAY_FOLLOW_UP = anyOf(
  ...STATE_WORDINGS.flatMap(({ body, ofEarlier }) => [body ?? [], ofEarlier ?? []].flat()),
);

function stateOf(subject: string, told: string): FollowUpState | undefined {
  const mentionsEarlier = MENTIONS_EARLIER.test(told) || /訂正|続報/.test(subject);
  return STATE_WORDINGS.find(({ body, ofEarlier, unless, ...wording }) => {
    const inBody = body?.test(told) || (mentionsEarlier && ofEarlier?.test(told));
    return wording.subject.test(subject) || (inBody && !unless?.test(told));
  })?.state;
}

/** In 8月中旬に発生した事件については、9月17日、検挙しました the only full date is that of the arrest. */
function describing(told: Bulletin, gazetteer: Gazetteer): Reference {
  const standIn = recordOf({ ...told, certain: true }, gazetteer);
  const end = told.body.search(/発生した|については/);
  if (!standIn || end < 0) return { standIn };
  return {
    standIn: {
      ...standIn,
      ...momentOf(readTime(told.body.slice(0, end), told.publishedAt), told.publishedAt),
    },
  };
}

function sendTimeIn(words: string, { publishedAt }: Bulletin): Date | null {
  const { occurredAt, timePrecision } = momentOf(readTime(words, publishedAt), publishedAt);
  return timePrecision === 'minute' ? occurredAt : null;
}

/** Follow-ups that cite the same unknown bulletin share one stand-in, through its key. */
function citing(sentAt: Date, original: Bulletin, gazetteer: Gazetteer): Reference {
  const minute = Math.floor(sentAt.getTime() / MINUTE_MS);
  const key = `cited:${fingerprint(original.sender)}:${minute}`;
  // The end of the cited minute: the store lets a quiet record alert once an earlier one takes its place.
  const publishedAt = new Date((minute + 1) * MINUTE_MS - 1);
  const standIn = isCampaign(original.title)
    ? null
    : recordOf({ ...original, key, publishedAt, certain: true }, gazetteer);
  return { minute, standIn };
}

function quotedReferences(quotes: string, bulletin: Bulletin, gazetteer: Gazetteer): Reference[] {
  return quotes.split(QUOTE_BORDER).flatMap((quote) => {
    const header = QUOTE_HEADER.exec(quote);
    const sentAt = header && sendTimeIn(header[1] ?? '', bulletin);
    if (!sentAt) return [];
    const body = quote.slice(header.index + header[0].length);
    const reference = citing(sentAt, { ...bulletin, body }, gazetteer);
    // A quoted correction leads to the same incident as the bulletin that it corrects.
    return stateOf('', toldIn(accountOf(body), null)) ? { ...reference, standIn: null } : reference;
  });
}

/** Null if the bulletin follows nothing up. */
export function readFollowUp(bulletin: Bulletin, gazetteer: Gazetteer): FollowUp | null {
  const subject = tidy(bulletin.title);
  const isTagged = STATE_WORDINGS.some((wording) => wording.subject.test(subject));
  if (!isTagged && !MAY_FOLLOW_UP.test(bulletin.body)) return null;

  const body = tidy(bulletin.body);
  const quotesAt = body.search(QUOTES_BEGIN);
  const own = quotesAt > 0 ? body.slice(0, quotesAt) : body;
  const account = accountOf(own);
  const state = stateOf(subject, toldIn(account, null, 'story', 'time', 'place').replace(/^・.*/gm, ''));
  if (!state) return null;

  const references = quotedReferences(body.slice(own.length), bulletin, gazetteer);
  const [citation = '', citedTime = '', citedSubject] = CITATION.exec(own) ?? [];
  const sentAt = sendTimeIn(citedTime, bulletin);
  const words = sentAt ? own.replace(citation, '').trim() : own;
  if (references.length === 0) {
    const told = { ...bulletin, title: citedSubject ?? subject, body: words };
    references.push({
      ...(sentAt ? citing(sentAt, told, gazetteer) : describing(told, gazetteer)),
      subject: citedSubject && fingerprint(citedSubject),
    });
  }
  const note = redact(accountOf(words).text || subject);
  return { state, note, references, neverSent: NEVER_SENT.test(own), served: bulletin.served };
}
