import { placeOf } from './mentions';
import { type Token, tokenise } from './tokens';

const SEVERAL = /[2-9二三四五数][人名]/;
const SECOND_PERSON = new RegExp(
  [
    '[2二][人名]目',
    '(?:もう|他の|残る|残りの?)[1一](?:人|名|方)|もうひとり',
    '(?:男性?|女性?|犯人|不審者|被疑者|その) ?\\(?[2BbⅡ乙](?![\\d人名a-zA-Z~〜、])',
    '(?<![^\\s・(【、。])(?:乙|[2B](?=[ .:)】男女]|、\\D|年齢|身長))',
  ].join('|'),
);

/** What one person has only one of, so that a second marks the start of someone else. */
function traitOf(token: Token, several: boolean): string | undefined {
  if (token.kind === 'fact') return ['age', 'height', 'sex'].find((name) => name in token.fact);
  return several && token.kind === 'item' ? placeOf(token) : undefined;
}

function endOfFirst(tokens: Token[], several: boolean): number {
  const seen = new Map<string, { index: number; word: string }>();
  let lastBreak = -1;
  let lastStop = 0;
  let lastItem = -1;
  let closedAt = -1;
  let dressed = false;

  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'line') lastBreak = index;
    if (token.kind === 'line' || token.kind === 'stop' || token.kind === 'pause') lastStop = index;
    if (token.kind === 'item') lastItem = index;
    dressed ||= token.kind === 'item' && placeOf(token) !== 'vehicle';
    const trait = traitOf(token, several);
    if (!trait || trait === 'vehicle') continue;

    const earlier = seen.get(trait);
    if (!earlier) seen.set(trait, { index, word: token.word });
    else if (trait !== 'sex' || (earlier.word[0] !== token.word[0] && seen.size > 1)) {
      if (lastBreak >= earlier.index) return lastBreak + 1;
      if (token.kind === 'fact' && dressed && lastStop > earlier.index) return lastStop;
    }
    // 黒色上衣の男 closes a description, where a bare 男 opens one.
    if (trait === 'sex' && dressed) {
      if (several || /^(?:と|及び)/.test(token.after)) return index + 1;
      if (closedAt >= 0 && closedAt < lastBreak && lastBreak < lastItem) return lastBreak;
      closedAt = lastBreak = index;
    }
  }
  return tokens.length;
}

/** The tokens about the first person in a passage, so that two people's clothes are never mixed. */
export function firstPerson(passage: string, introduction: string): { tokens: Token[]; others: boolean } {
  const second = passage.search(SECOND_PERSON);
  const all = tokenise(second > 0 ? passage.slice(0, second) : passage);
  const several = SEVERAL.test(passage) || /人組|[男女][2-9二三四五][人名]/.test(introduction);
  const tokens = all.slice(0, endOfFirst(all, several && second < 0));
  return { tokens, others: several || second > 0 || tokens.length < all.length };
}
