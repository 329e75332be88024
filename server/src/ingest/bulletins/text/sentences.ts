/** The longest real bulletin has under 3,000 characters. */
export const MAX_TEXT_LENGTH = 20_000;

const SENTENCE = /(?:「[^「」]*」|\([^()]*\)|[^。!])+[。!]*/g;
/** A quotation that is the subject of its sentence, as in 「…」との通報, is the account itself. */
const SPEECH =
  /[「『][^「」『』]*[」』](?!(?:との|という|旨の)(?:通報|110番|情報|事案|目撃)|[がの](?:発生|被害|多発))/g;

/** One spelling for what formats and keyboards vary: width, line ends, wave dashes and spacing. */
export function tidy(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('〜', '~')
    .replaceAll('−', '-')
    .replace(/[^\S\n]+/g, ' ')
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
