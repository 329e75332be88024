import { z } from 'zod';
import { BadRow } from '../bad-row';
import type { ReadContext, Reader } from '../reader';
import { Columns } from '../tables/columns';
import { readMoment, refuseFuture } from '../tables/dates';
import { fingerprint, type Bulletin } from './bulletin';
import { readBulletins } from './read-bulletins';
import { tidy } from './text/sentences';
import { municipalitiesServedBy } from './tokyo-stations';

export const TOKYO_SOURCE_NAME = '警視庁 メールけいしちょう';

/** The ledger indexes senders, and an index entry has a limit. */
const LONGEST_SENDER = 100;

const LAYOUT = {
  send_at: ['配信日時', 'send_at'],
  subject: ['配信表題', 'subject'],
  message: ['配信本文', 'message'],
  send_by: ['配信元', 'send_by'],
};

const mailSchema = z.object({
  send_at: z.string(),
  subject: z.string(),
  message: z.string(),
  send_by: z.string().nullish(),
});

function bulletinOf(value: unknown, sourceName: string, { now, options }: ReadContext): Bulletin {
  const { data: mail } = mailSchema.safeParse(value);
  if (!mail) throw new BadRow('a mail needs send_at, subject and message, each as text');
  const sent = refuseFuture(readMoment(mail.send_at), now);
  if (!sent) throw new BadRow('it has no send time');
  const sender = tidy(mail.send_by ?? '').slice(0, LONGEST_SENDER);
  return {
    sourceName,
    key: `${sent.at.toISOString()} ${fingerprint(mail.subject)}`,
    sender,
    title: mail.subject,
    body: mail.message,
    publishedAt: sent.at,
    prefecture: '東京都',
    served: municipalitiesServedBy(sender),
    url: options.sourceUrl ?? 'https://mail.keishicho.metro.tokyo.lg.jp/',
  };
}

/** The Metropolitan Police's open data of its mail service, as JSON or as a table. */
export const tokyoReader: Reader = {
  name: 'Tokyo police bulletins',

  recognises(document) {
    if (document.kind === 'xml') return false;
    const names = document.kind === 'table' ? document.header : Object.keys(document.first ?? {});
    return new Columns(names, LAYOUT).has('send_at', 'subject');
  },

  async *read(document, context) {
    const source = context.options.sourceName ?? TOKYO_SOURCE_NAME;
    if (document.kind === 'json')
      yield* readBulletins(
        source,
        document.items,
        ({ value }) => bulletinOf(value, source, context),
        context,
      );
    if (document.kind !== 'table') return;

    const columns = new Columns(document.header, LAYOUT).require('message');
    const fields = mailSchema.keyof().options;
    const readRow = ({ cells }: { cells: string[] }) => {
      // Each further recipient is one more cell.
      const cell = columns.of(cells.slice(0, document.header.length));
      return bulletinOf(Object.fromEntries(fields.map((field) => [field, cell(field)])), source, context);
    };
    yield* readBulletins(source, document.rows, readRow, context);
  },
};
