import { toldIn, type Account } from './account';
import { topicOf } from './category';
import { bearingOf, isCampaign } from './notices';
import { mentionsTime } from './time';

export interface Lead {
  /** The sentence that says what happened, or else the best that the text has. */
  text: string;
  /** False for a campaign, a tally or general advice. */
  isEvent: boolean;
}

const NAMES_SPOT = /丁目|地区|付近|地内|地先/;
const NAMES_AREA = /管内|[区市町村]内|[区市町村][^、。〓]{0,12}(?:で|に)/;
const PAST = /ました|た(?:もの(?:です)?)?。?$/;
const CALLS_COMING_IN = /入電中/;
/** A text this short has no room for a campaign: whatever it names is what it reports. */
const BRIEF = 120;

function tellsOfOneEvent(told: string, title: string): boolean {
  const bearing = bearingOf(told);
  if (bearing === 'trend') {
    // A run of offences in named towns is a warning for them. Crossings where drivers are often caught are not.
    return NAMES_SPOT.test(told) && !/違反|事故/.test(told) && topicOf(told) !== null;
  }
  if (bearing !== 'event') return false;
  if (mentionsTime(told)) return topicOf(told, title) !== null;
  return (
    (PAST.test(told) || NAMES_SPOT.test(told) || NAMES_AREA.test(told.replace(/[区市]役所/g, ''))) &&
    topicOf(told) !== null
  );
}

/** An incident is a particular event: one that is dated, placed or told in the past, and not as a trend or a count. */
export function leadOf(account: Account, title: string, bodyLength: number): Lead {
  const running = account.statements.filter(({ field }) => field === null).map(({ told }) => told);
  const event = [...running, title].find((told) => tellsOfOneEvent(told, title));
  const [first = ''] = running;
  if (event !== undefined) return { text: event === title ? `${title}\n${first}` : event, isEvent: true };

  const isForm = toldIn(account, 'time') !== '' && toldIn(account, 'place', 'story', 'kind') !== '';
  if (isForm)
    return { text: first, isEvent: !isCampaign(`${title}\n${toldIn(account, null, 'story', 'kind')}`) };

  const isBrief = bodyLength <= BRIEF && ![title, ...running].some((told) => bearingOf(told) === 'notice');
  const isPlain =
    running.length > 0
      ? bearingOf(first) !== 'trend' || first.length >= bodyLength
      : bodyLength === 0 || account.text !== '';
  return { text: first, isEvent: CALLS_COMING_IN.test(title) || (isBrief && isPlain) };
}
