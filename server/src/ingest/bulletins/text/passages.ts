import { toldIn, type Account } from './account';
import { AREA_BANNER } from './boilerplate';
import { mentionsTime } from './time';

/** A further event of the same bulletin opens, like the first, with its time. */
const FURTHER_EVENT = /^[^、。]{0,20}、?[^、。]{0,12}(?:ころ|頃|ごろ)、.*ました。$/;
const INTRODUCES_LIST = /地区|地域|場所|(?:以下|下記|次)の(?:とおり|通り)/;

/** The sentence that announces a list of places, and the items below it. */
function placeList({ statements }: Account): string {
  const start = statements.findIndex(({ field, told }) => field === null && INTRODUCES_LIST.test(told));
  const list = start < 0 ? [] : statements.slice(start);
  const end = list.findIndex(
    ({ field, told }, index) =>
      index > 0 && (field !== null || (told.endsWith('。') && !INTRODUCES_LIST.test(told))),
  );
  return (end < 0 ? list : list.slice(0, end)).map(({ told }) => told).join('\n');
}

/** The words that say when it happened. */
export function timePassage(account: Account, lead: string, title: string): string {
  const story = toldIn(account, null, 'story').split('\n');
  const dated = [toldIn(account, 'time'), lead, title, ...story].find(mentionsTime) ?? lead;
  // A list may give the hour that the opening sentence leaves out. Of several hours, none stands for all.
  const listed = `${toldIn(account, 'place')}\n${placeList(account)}`.split('\n');
  const hours = listed.filter((line) => line !== dated && mentionsTime(line));
  return hours.length === 1 ? [dated, ...hours].join('\n') : dated;
}

/** The words that say where it happened, without those that say where somebody went or claimed to be. */
export function scenePassage(account: Account, lead: string, body: string): string {
  const lines = [
    AREA_BANNER.exec(body)?.[1],
    lead,
    toldIn(account, 'place', 'time'),
    ...placeList(account).split('\n'),
    ...toldIn(account, null)
      .split('\n')
      .filter((told) => FURTHER_EVENT.test(told)),
  ];
  return [...new Set(lines.filter(Boolean))].join('\n');
}
