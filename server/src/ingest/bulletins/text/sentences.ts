/** The longest real bulletin has under 3,000 characters. */
export const MAX_TEXT_LENGTH = 20_000;

const SENTENCE = /(?:「[^「」]*」|\([^()]*\)|[^。!])+[。!]*/g;
/** A quotation that is the subject of its sentence, as in 「…」との通報, is the account itself. */
const SPEECH =
  /[「『][^「」『』]*[」』](?!(?:との|という|旨の)(?:通報|110番|情報|事案|目撃|投稿|書き込み|予告)|[がの](?:発生|被害|多発))/g;

const DENIAL =
  /(?:凶器|刃物|接触|暴行|露出|撮影|盗難|侵入|延焼|[触撮殴]ら|[盗掴]ま|つきまと|連れ去)[^、。\n]{0,12}?(?:は(?:ありません|な[いくしか])|ては?(?:いません|いない|おらず)|:?なし)/g;

/** One spelling for what formats and keyboards vary: width, line ends, wave dashes and spacing. */
export function tidy(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('〜', '~')
    .replaceAll('−', '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\u200b\ufeff]/gu, '')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

export function sentencesOf(line: string): string[] {
  return line.match(SENTENCE) ?? [];
}

/** What a caller or a stranger said is no evidence of what happened: 逮捕 is mostly a fraudster's line. */
export function withoutSpeech(text: string): string {
  return text.replace(SPEECH, '〓').replace(SPEECH, '〓');
}

/** The text without what it says did not happen: 刃物は持っていません, 触られてはいません. */
export function withoutDenials(text: string): string {
  return text.replace(DENIAL, '');
}
