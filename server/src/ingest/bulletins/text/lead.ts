import { toldIn, type Account } from './account';
import { topicOf } from './category';
import { bearingOf, isCampaign } from './notices';
import { mentionsTime } from './time';

interface Lead {
  /** The sentence that says what happened, or else the best that the text has. */
  text: string;
  /** False for a campaign, a tally or general advice. */
  isEvent: boolean;
  /** Only the subject line says what happened. */
  inTitle?: boolean;
}

const NAMES_SPOT = /丁目|(?<!管轄|各)地区|付近|(?<!敷)地内|地先|[区市][^、。内]{1,8}町(?:で|におい)/;
const NAMES_AREA = /管内|[区市町村]内|[区市町村](?!役[所場]|職員)[^、。〓]{0,12}[でに]/;
const PAST = /(?:ました|た(?:もの(?:です)?)?)[。!]*$/;
const DAILY_COUNT = /内では、.{0,40}\d件/;
const GOING_ON = /^.?現在|(?:入っ|入電し)て(?:い|おり)ます/;
const CALLS_COMING_IN = /入電中|アポ電[^。]{0,6}入電/;
const LIST_ITEM = /^[・●○〇〓]/;
const LONGEST_LIST = 12;
/** How many sentences a bulletin may take to come to the point. */
const OPENING = 3;
/** A text this short has no room for a campaign: whatever it names is what it reports. */
const BRIEF = 120;

/** The running text, with a sentence that is broken around a list put together again. */
function runningSentences(account: Account): string[] {
  const running = (toldIn(account, null) || toldIn(account, 'story')).split('\n');
  return running.map((told, index) => {
    if (/[。!]$/.test(told) || !LIST_ITEM.test(running[index + 1] ?? '') || LIST_ITEM.test(told)) return told;
    const rest = running.slice(index + 1, index + LONGEST_LIST);
    return [told, ...rest.slice(0, rest.findIndex((next) => !LIST_ITEM.test(next)) + 1)].join('、');
  });
}

/** A run of offences in named towns, or of calls to a municipality. Crossings where drivers are often caught are neither. */
function isLocalWarning(told: string): boolean {
  const isLocal = NAMES_SPOT.test(told) || (NAMES_AREA.test(told) && /(?:電話|アポ電)が多発/.test(told));
  return isLocal && told.includes('ています') && !/違反|事故/.test(told) && topicOf(told) !== null;
}

function tellsOfOneEvent(told: string, title: string): boolean {
  const bearing = bearingOf(told);
  if (bearing === 'trend') return isLocalWarning(told);
  if (bearing !== 'event' || (DAILY_COUNT.test(told) && !NAMES_SPOT.test(told))) return false;
  if (mentionsTime(told)) return topicOf(told, title) !== null;
  return (
    [PAST, GOING_ON, NAMES_SPOT, NAMES_AREA].some((anchor) => anchor.test(told)) && topicOf(told) !== null
  );
}

function isPinnedDown(told: string, index: number): boolean {
  const signs = [index === 0, mentionsTime(told), NAMES_SPOT.test(told) || NAMES_AREA.test(told)];
  return signs.filter(Boolean).length > 1 && (PAST.test(told) || mentionsTime(told));
}

/** An incident is a particular event: one that is dated, placed or told in the past, and not as a trend or a count. */
export function leadOf(account: Account, title: string, body: string): Lead {
  const running = runningSentences(account);
  const [first = ''] = running;
  const bearings = running.map(bearingOf);
  const isNotice = [bearingOf(title), ...bearings].includes('notice');
  // Campaigns and tallies cite events as examples, and any mail may do so once it has made its point.
  const event = running.find(
    (told, index) =>
      (isNotice || index >= OPENING ? isPinnedDown(told, index) : true) && tellsOfOneEvent(told, title),
  );
  if (event) return { text: event, isEvent: true };

  if (toldIn(account, 'time') && toldIn(account, 'place', 'story', 'kind'))
    return { text: first, isEvent: !isCampaign(`${title}\n${toldIn(account, null, 'story', 'kind')}`) };

  if (tellsOfOneEvent(title, '') && (mentionsTime(title) || !isNotice))
    return { text: title, isEvent: true, inTitle: true };

  const isBrief = body.length <= BRIEF && !isNotice;
  // Followed by advice, a remark is the reason for the advice. On its own, it is the news.
  const isNews =
    account.text.length >= body.length - 1 ||
    bearings[0] === 'event' ||
    (NAMES_SPOT.test(first) && bearings[0] === 'none');
  return { text: first, isEvent: CALLS_COMING_IN.test(title) || (isBrief && isNews) };
}
