import { placeOf } from './mentions';
import { ADVICE, beforeAdvice } from './sections';
import type { Token } from './tokens';

// Police prose calls a suspect 男 or 女, and most other people 男性 or 女性.
const SUSPECT =
  '(?:不審な|知らない|見知らぬ)[男女]性|(?<![長次彼少男])[男女](?![性子児女]|の子|生徒)|犯人|不審者|被疑者|容疑者|(?<=[たるのな])(?:者|人物)';
const ADULT = '[男女]性|さん|の方(?=[はが])';
const BYSTANDER =
  '被害者|[男女](?:児|子|の子)|少[女年]|児童|生徒|[小中]学生|高校生|園児|子(?:ども|供)|店員|通行人|歩行者|住人|家人|高齢者';
const PERSON = new RegExp(`(?:(${SUSPECT})|(${ADULT})|${BYSTANDER})(?!風|くらい|ぐらい|位|用|物|情報)`, 'g');
const SCENE =
  /において|ところ|[こご]ろ|頃|際に?|[中後]に?、|[途校宅行]中に?|(?:上|内|近|園|駅|場|先|目|店)で|に対し|ていると|たとき/g;
const MISSING = /行方不明|行方が|所在不明|迷い人|[捜探]してい/;
const MEASURED = /身長|体格|中肉|やせ型|痩せ型|小太り/;
const APPOSITION = /^(?:[\d一二三][人名]組?)?(?:の?\([^)]{0,200})?/;
const TOPIC = /^(?:[\d一二三][人名]組?)?(?:について)?は/;
const QUALIFIES = /(?:[のたるいな、)]|中年|高齢|人)$/;
const ENDS_FORMER_CLAUSE = /^[がを][^、]*、$/;
/** 男性に…声をかけられ. */
const ACTS_ON_SOMEONE = /^(?:に|から).{0,60}[らかさまわ]れ/;
/** 犯人は、…の男性です. */
const PREDICATE = /^(?:[\d、]{1,3}[人名]組?)?(?:[で、]|$)/;
const HAS_IT =
  /^(?:(?:よう|様)の(?:もの|物))?[をにで]、?(?:着|履|穿|はい|はき|被|かぶ|かけ|掛|つけ|付け|つい|し[たて、]|身に|持|所持|手に|背負|生や|さし|差し|巻|羽織|乗[っりる車]|またが|跨|運転|押|利用|使用|逃|立ち去|走り去|近づ|追い|す|あ)/;

function withoutAdvice(sentence: string): string {
  if (!ADVICE.test(sentence)) return sentence;
  return /^.{0,8}(?:犯人|不審者|[男女])は/.test(sentence) ? beforeAdvice(sentence) : '';
}

function afterScene(clause: string): string {
  const last = [...clause.matchAll(SCENE)].at(-1);
  return last ? clause.slice(last.index + last[0].length) : clause;
}

/** The words after a person that are still about them. In 男は、赤い傘の女性に…, none are. */
function commentIn(rest: string, endsSentence: boolean): string {
  const goesOn = TOPIC.test(rest) || /^(?:[、・ ]|で、)/.test(rest);
  if (goesOn) return endsSentence ? rest : (/^.*[でりして]、/.exec(rest)?.[0] ?? '');
  return APPOSITION.exec(rest)?.[0] ?? '';
}

interface Portrayal {
  words: string;
  noun?: string;
  role: 'suspect' | 'adult' | 'nobody';
}

/** Each grown person in a sentence, with the words before them, in brackets after them, or after their は. */
function portrayals(sentence: string): Portrayal[] {
  const people = [...sentence.matchAll(PERSON)];
  if (people.length === 0) return [{ words: sentence, role: 'nobody' }];

  let start = 0;
  return people.flatMap(({ 0: noun, 1: suspect, 2: adult, index }, order): Portrayal[] => {
    const before = afterScene(sentence.slice(start, index));
    const rest = sentence.slice(index + noun.length, people[order + 1]?.index);
    const after = commentIn(rest, order === people.length - 1);
    start = index + noun.length + after.length;
    if (!suspect && !adult) return [];

    const qualifies = QUALIFIES.test(before) && !ENDS_FORMER_CLAUSE.test(before);
    const accused = suspect || ACTS_ON_SOMEONE.test(rest) || (people[order - 1]?.[1] && PREDICATE.test(rest));
    return [
      { words: `${qualifies ? before : ''}${noun}${after}`, noun, role: accused ? 'suspect' : 'adult' },
    ];
  });
}

/** What running sentences say of a suspect or missing person, without what is a victim's or a bystander's. */
export function narrativeOf(text: string): string {
  const all = text
    .split(/[\n。]/)
    .map(withoutAdvice)
    .flatMap(portrayals);
  const suspects = new Set(all.flatMap(({ role, noun }) => (role === 'suspect' ? [noun] : [])));
  const missing = suspects.size === 0 && MISSING.test(text);
  const listed = all.some(({ role, words }) => role === 'nobody' && MEASURED.test(words));

  const kept = all.filter(({ role, noun, words }) => {
    // A victim's height and build are never given, so whoever has them is the one being looked for.
    if (role === 'suspect' || missing || MEASURED.test(words)) return true;
    return role === 'adult'
      ? suspects.has(noun) && words.startsWith(`${noun}は`)
      : listed && words.startsWith('・');
  });
  return kept.map(({ words }) => words).join('\n');
}

/** In a sentence, a thing is the person's only if they wear, carry or ride it: not in かばんを奪った男. */
export function isTheirs(token: Token, next: Token | undefined): boolean {
  if (token.kind !== 'item' || placeOf(token) === 'hair' || HAS_IT.test(token.after)) return true;
  if (next && /^[にのでと]?$/.test(next.gap)) return true;
  return !/^(?:[をがにのでへ]|から|ごと|(?![姿着風様等有無履色]|所持|[使利]用|乗車|装着)\p{Script=Han})/u.test(
    token.after,
  );
}
