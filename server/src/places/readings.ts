import { isKana } from 'wanakana';
import { smallNumber } from './fold';

/** The kana of a whole name, if it is known. */
type Dictionary = (name: string) => string | undefined;

/** Reads "北:きた 南:みなみ". */
export const pairs = (text: string) =>
  new Map(text.split(/\s+/).map((pair) => pair.split(':') as [string, string]));

/** Single kanji have many readings, but these have one when they stand before or after a name. */
const BEFORE = pairs('北:きた 南:みなみ 東:ひがし 西:にし 新:しん 上:かみ 中:なか 下:しも 元:もと 奥:おく');
const AFTER =
  pairs(`北:きた 南:みなみ 東:ひがし 西:にし 上:かみ 中:なか 下:しも 前:まえ 口:ぐち 台:だい 町:ちょう 市:し
  通:どおり 駅:えき 港:こう 橋:ばし 筋:すじ 丘:おか 池:いけ 里:さと 森:もり 坂:ざか 浜:はま ケ:が ヶ:が`);
const NUMBERED =
  /^(第)?(\d+|[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])(条|線|号|丁目)?$/;
const COUNTERS = pairs('条:-jo 線:-sen 号:-go 丁目:-chome');

function readPart(part: string, isFirst: boolean, dictionary: Dictionary): string | undefined {
  const [, ordinal, number = '', counter = ''] = NUMBERED.exec(part) ?? [];
  if (ordinal || counter)
    return `${ordinal ? 'no. ' : ''}${smallNumber(number)}${COUNTERS.get(counter) ?? ''}`;
  if (part.length === 1) return (isFirst ? BEFORE : AFTER).get(part) ?? (isKana(part) ? part : undefined);
  return dictionary(part) ?? (isKana(part) || /^[A-Z\d]+$/.test(part) ? part : undefined);
}

/** Reads a name as the fewest known parts, with a space between them. Undefined if any part is unknown. */
export function readName(name: string, dictionary: Dictionary): string | undefined {
  const whole = dictionary(name);
  if (whole) return whole;
  const upTo: (string[] | undefined)[] = [[]];
  for (let start = 0; start < name.length; start++) {
    const before = upTo[start];
    for (let end = name.length; before && end > start; end--) {
      if ((upTo[end]?.length ?? Infinity) <= before.length) continue;
      const reading = readPart(name.slice(start, end), start === 0, dictionary);
      if (reading) upTo[end] = [...before, reading];
    }
  }
  return upTo[name.length]?.join(' ').replace(/ (?=(?:ちょう|ばし|だい|ざか|すじ|[のノが])(?: |$))/g, '');
}
