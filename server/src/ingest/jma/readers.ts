import type { Reader } from '../reader';
import { TELEGRAM_FILE } from './names';

const OPENING_LENGTH = 4000;

const telegramReader: Reader = {
  name: 'JMA telegram',
  recognises: (document) =>
    document.kind === 'xml' &&
    document.root === 'Report' &&
    document.text.slice(0, OPENING_LENGTH).includes('xml.kishou.go.jp/jmaxml'),
  async *read(document, context) {
    const { readTelegram } = await import('./read-telegram');
    if (document.kind === 'xml') yield* readTelegram(document.text, context);
  },
};

/** A feed's entries only announce telegrams. Read as bulletins, their headlines would pass for incidents. */
const telegramListReader: Reader = {
  name: 'JMA feed',
  recognises(document) {
    if (document.kind !== 'xml' || document.root !== 'feed') return false;
    const opening = document.text.slice(0, OPENING_LENGTH);
    return opening.includes('JMAXML') || TELEGRAM_FILE.test(opening);
  },
  async *read(document) {
    if (document.kind !== 'xml') return;
    const { readFeed } = await import('../bulletins/feed-entries');
    const reason = 'a link to a telegram, which `sources enable jma` follows';
    for (const index of readFeed(document.text).entries.keys())
      yield { outcome: 'skipped', line: index + 1, reason };
  },
};

export const JMA_READERS: Reader[] = [telegramReader, telegramListReader];
