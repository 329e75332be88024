import type { Attribute } from '@machiakari/core/attributes/groups';

export interface Victim {
  attributes: Attribute[];
  /** What a title calls them. */
  noun: string | null;
}

/** 高校生風の男 and 子供用の自転車 are not children, and 子供連れの女性 is an adult. */
const NOT_THEM =
  '(?!風|くらい|ぐらい|位|の?よう|らし|っぽ|と思|用|連れ|を連れた|服|乗せ|公園|遊園|施設|センター|館)';

function group(attribute: Attribute | null, noun: string, wording: string) {
  return { attribute, noun, wording: new RegExp(`(?:${wording})${NOT_THEM}`) };
}

const CHILDREN = [
  group('preschooler', '未就学児', '未就学児|園児|幼児'),
  group('primary pupil', '小学生', '小学生|小学校?\\d年生?|小学[女男校]の?児|児童'),
  group('junior high student', '中学生', '中学生|中学校?\\d年生?'),
  group('high school student', '高校生', '高校生|高校\\d年生?|[女男]子高生'),
  group(
    null,
    '子ども',
    '子供|子ども|こども|生徒|[女男]児|[女男]の子|少女|少年(?=[がに])|(?<![\\d~])(?:1[0-7]|\\d)歳(?!代)',
  ),
];
const ON_SCHOOL_ROUTE = /[登下]校/;
const ADULT = /女性|男性|大学生|専門学/;

/** Bulletins call a suspect 男 or 女 and a victim 男性 or 女性, but not always: the particle tells them apart. */
const AS_VICTIM = '(?:\\([^()]{0,12}\\))?(?:\\d[名人])?ら?(?:が|は|に対|への|宅|方|の[後背体胸尻]|を|$)';
const FEMALE = new RegExp(`女の子|女児|女子|少女|(?<!不審な|知らない|見知らぬ)女性${AS_VICTIM}`, 'm');
const BOY = /男の子|男児|男子/;
const MAN = new RegExp(`(?<!不審な|知らない|見知らぬ|らいの|風の)男性${AS_VICTIM}`, 'm');
const SUFFERED = /[らさかまわたが]れ|被害|に対|^[^。]{0,20}$/m;
const ELDERLY = new RegExp(
  `(?:高齢者|お年寄り|(?:高齢|(?:6[5-9]|[7-9]\\d)(?:歳代?|代))の?[男女]性)${AS_VICTIM}|[男女]性\\((?:6[5-9]|[7-9]\\d)[歳代]`,
  'm',
);

/** Who it was done to, from the sentences that tell of it. */
export function readVictim(text: string): Victim {
  const children = CHILDREN.filter(({ wording }) => wording.test(text));
  const child = children.length > 0 || (ON_SCHOOL_ROUTE.test(text) && !ADULT.test(text));
  const female = child ? /女の子|女児|女子|少女|女性\(/.test(text) : FEMALE.test(text);
  const male =
    BOY.test(text) ||
    (child ? /男性\([小中高]/.test(text) : !female && MAN.test(text) && SUFFERED.test(text));
  const elderly = !child && ELDERLY.test(text);

  const attributes: (Attribute | null | false)[] = [
    child && 'child victim',
    ...children.map(({ attribute }) => attribute),
    female && 'female victim',
    male && 'male victim',
    elderly && 'elderly victim',
  ];
  const nouns = [children[0]?.noun, child && '子ども', elderly && '高齢者', female && '女性', male && '男性'];
  return {
    attributes: attributes.filter((attribute) => typeof attribute === 'string'),
    noun: nouns.find((noun) => typeof noun === 'string') ?? null,
  };
}
