import { foldTyping } from '@machiakari/core/text';

/** Each text has 256 bits, set by the last bytes of its characters. Most texts that lack a word lack one of its bits. */
const SIGNATURE_BYTES = 32;
const byteOf = (character: number) => (character >> 3) % SIGNATURE_BYTES;
const bitOf = (character: number) => 1 << (character % 8);

/** The rows of a table repeat a few thousand sentences, and a bulletin never comes again. */
const REMEMBERED = 50_000;

function enlarged<Values extends Uint8Array | Uint16Array>(values: Values, larger: Values): Values {
  larger.set(values);
  return larger;
}

/** Folded texts, end to end outside the JavaScript heap, where they would cost thrice the memory and slow every collection. */
export class Texts {
  private characters = new Uint16Array();
  private signatures = new Uint8Array();
  private readonly bounds = [0];
  private readonly recent = new Map<string, number>();

  get size(): number {
    return this.bounds.length - 1;
  }

  /** Gives the text the next code. */
  add(text: string): number {
    const folded = foldTyping(text);
    const code = this.size;
    const start = this.bounds[code]!;
    const end = start + folded.length;
    const signature = code * SIGNATURE_BYTES;
    if (end > this.characters.length) this.characters = enlarged(this.characters, new Uint16Array(2 * end));
    if (signature === this.signatures.length)
      this.signatures = enlarged(this.signatures, new Uint8Array(2 * signature + SIGNATURE_BYTES));

    const { characters, signatures } = this;
    for (let at = 0; at < folded.length; at++) {
      const character = (characters[start + at] = folded.charCodeAt(at));
      signatures[signature + byteOf(character)]! |= bitOf(character);
    }
    this.bounds.push(end);
    return code;
  }

  /** The same, but a text that came lately keeps its code. */
  codeOf(text: string): number {
    let code = this.recent.get(text);
    if (code === undefined) {
      if (this.recent.size === REMEMBERED) this.recent.clear();
      this.recent.set(text, (code = this.add(text)));
    }
    return code;
  }

  includes(code: number, word: Uint16Array): boolean {
    const { characters, signatures, bounds } = this;
    for (let at = 0; at < word.length; at++)
      if (!(signatures[code * SIGNATURE_BYTES + byteOf(word[at]!)]! & bitOf(word[at]!))) return false;

    const first = word[0];
    for (let start = bounds[code]!, last = bounds[code + 1]! - word.length; start <= last; start++) {
      if (characters[start] !== first) continue;
      let same = 1;
      while (same < word.length && characters[start + same] === word[same]) same++;
      if (same === word.length) return true;
    }
    return false;
  }
}

const ABSENT = 1;
const PRESENT = 2;

/** Looks for one word, in each text when a row first shows it. */
export class WordFinder {
  private readonly texts: Texts;
  private readonly word: Uint16Array;
  private readonly known: Uint8Array;

  constructor(texts: Texts, word: string) {
    this.texts = texts;
    this.word = Uint16Array.from({ length: word.length }, (_, at) => word.charCodeAt(at));
    this.known = new Uint8Array(texts.size);
  }

  isIn(code: number): boolean {
    return (this.known[code] ||= this.texts.includes(code, this.word) ? PRESENT : ABSENT) === PRESENT;
  }
}
