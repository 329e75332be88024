import type { ColourName } from '@machiakari/core/avatars/colours';
import { fuse, isVague, type Mention, placeOf } from './mentions';
import type { Token } from './tokens';

type Tint = Extract<Token, { kind: 'colour' | 'pattern' }>;

const OR = '(?:か|又は|または|もしくは|若しくは|あるいは|or)';
const ONLY_OR = new RegExp(`^${OR}$`);
const STARTS_WITH_OR = new RegExp(`^${OR}`);
const ENDS_WITH_OR = new RegExp(`${OR}$`);
const AND = /[にとや]|を着|を履/;
/** What may lie between an item and the なし or ない that denies it. */
const DENIED =
  /^(?:[はもをの:等して着い何有穿履]|など|着用|装着|使用|所持|[か掛つ付]け|かぶっ|被っ|持っ){0,9}$/;
/** What may follow a colour that is said of the item before it, and not of some unknown thing after. */
const COLOUR_ENDS =
  /^色?(?:っ?ぽい?|系統?|様|い|縁)?(?:の?色|感じ|のもの|の[者人]|の?フレーム)?(?:$|[でをとかが姿]|着用)/;
const IN_HAND = /^(?:よう|様)?(?:のもの)?を?(?:所持|持|手に)/;
const ON_THE_BODY = new Set(['hair', 'top', 'bottom']);

/** An item holds one colour: the first one named, or the pattern where there are several or none. */
function colourOf(tints: Tint[]): ColourName | undefined {
  const pattern = tints.find(({ kind }) => kind === 'pattern');
  const hues = tints.filter(
    ({ kind, colour }) => kind === 'colour' && colour !== 'dark' && colour !== 'light',
  );
  const patternLeads = hues.length === 0 || (hues.length > 1 && pattern?.colour !== 'patterned');
  return ((patternLeads && pattern) || hues[0] || tints[0])?.colour;
}

/** Walks a description once, giving each colour, length and denial to the thing that it is said of. */
class MentionReader {
  readonly mentions: Mention[] = [];
  /** Colours that wait for their item. */
  private tints: Tint[] = [];
  /** What was named last, until the text turns to something else. */
  private subject: Mention | undefined;
  /** The strongest break since then. */
  private distance: 'none' | 'pause' | 'stop' = 'stop';
  /** How many of the last mentions one denial would strike out: 眼鏡やマスクなし. */
  private run = 0;

  read(token: Token, next: Token | undefined): void {
    switch (token.kind) {
      case 'colour':
      case 'pattern':
        return void this.tints.push(token);
      case 'trim':
        // In 白色ライン入りの上衣 the white is the stripe's; in 白色前かご付き自転車 it is the bicycle's.
        if (!/^(?:付|つき|有|あり)/.test(token.after)) this.tints.pop();
        this.run = 0;
        return;
      case 'foreign':
        this.tints = [];
        this.subject = undefined;
        return;
      case 'item':
        return this.name({ shape: token.shape, colour: token.colour, covers: token.covers }, token);
      case 'length':
        if (this.speaksOfHair(next)) this.name({ shape: token.shape }, token);
        return;
      case 'sporty':
        if (this.subject?.shape === 'bicycle' || next?.word === '自転車')
          this.name({ shape: 'sports_bicycle' }, token);
        return;
      case 'denial':
      case 'unknown':
        return this.deny(token);
      case 'pause':
      case 'stop':
      case 'line':
        return this.breakAt(token);
      case 'topic':
      case 'fact':
        if (next?.kind === 'item' && /^の?$/.test(next.gap)) return;
        if (token.kind === 'fact' || /^色?$/.test(token.gap)) this.colourBackwards();
        this.tints = [];
        this.subject = undefined;
    }
  }

  private speaksOfHair(next: Token | undefined): boolean {
    const qualifiesNext = next !== undefined && /^(?:丈|[^で]{0,6}(?:まで)?の(?:長さの)?)?$/.test(next.gap);
    if (qualifiesNext && next.kind === 'item') return placeOf(next) === 'hair';
    if (qualifiesNext && next.kind === 'colour' && !/^色?(?:[、\n]|パーマ)/.test(next.after))
      return /^色?の?髪/.test(next.after);
    return this.subject !== undefined && placeOf(this.subject) === 'hair';
  }

  private name(mention: Mention, { gap, after }: Token): void {
    const near = this.distance === 'stop' ? undefined : this.subject;
    if (near && this.tints.length === 0 && ONLY_OR.test(gap)) return;
    // A label keeps the colour that follows it: 上衣黒色ズボン紺色.
    const labelled =
      near && isVague(near) && near.covers !== 'outfit' && /^[はが:]?$/.test(this.tints[0]?.gap ?? '-');
    if (labelled && this.distance === 'none' && !fuse(near, mention)) this.colourBackwards();

    const listed = !near?.covers && AND.test(this.tints[0]?.gap ?? gap);
    mention.colour ??= colourOf(this.tints.splice(0));
    if (IN_HAND.test(after) && ON_THE_BODY.has(placeOf(mention))) return;

    const fused = near && !listed && this.continues(near, mention) && fuse(near, mention);
    if (fused) this.mentions.pop();
    const inRun =
      near && !fused && !near.colour && !ON_THE_BODY.has(placeOf(near)) && /^(?:[やと]|及び)?$/.test(gap);
    this.run = inRun ? this.run + 1 : 1;
    this.subject = fused || mention;
    this.mentions.push(this.subject);
    this.distance = 'none';
  }

  private continues(near: Mention, mention: Mention): boolean {
    const isLabel = isVague(near) && !near.colour;
    return (
      isLabel || (!mention.colour && (this.distance === 'none' || isVague(near) || mention.covers === 'set'))
    );
  }

  private deny({ kind, gap }: Token): void {
    if (!this.subject || this.distance === 'stop') return;
    const applies =
      kind === 'unknown' ? !this.subject.colour && /^[は等:]{0,2}$/.test(gap) : DENIED.test(gap);
    if (!applies || this.run === 0) return;
    this.mentions.splice(-this.run);
    this.subject = undefined;
  }

  private breakAt({ kind, gap, after }: Token): void {
    if (STARTS_WITH_OR.test(after) || ENDS_WITH_OR.test(gap)) return;
    const afterLabel = kind !== 'line' && /^[はが:]$/.test(gap);
    if (COLOUR_ENDS.test(gap)) this.colourBackwards();
    if (gap && !afterLabel) this.run = 0;
    if (kind === 'pause' || afterLabel) {
      if (this.distance === 'none') this.distance = 'pause';
    } else {
      this.tints = [];
      this.distance = 'stop';
    }
  }

  /** Gives colours that no item followed to the one before: ズボンは黒色, 長髪(茶色). */
  colourBackwards(): void {
    if (this.subject && !this.subject.colour) this.subject.colour = colourOf(this.tints.splice(0));
  }
}

/** The things that one person's description names. */
export function readMentions(tokens: Token[]): Mention[] {
  const reader = new MentionReader();
  tokens.forEach((token, index) => reader.read(token, tokens[index + 1]));
  reader.colourBackwards();
  return reader.mentions;
}
