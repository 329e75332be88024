import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { importFile } from '@machiakari/server/ingest/import-file';

const SIGNATURE = '\n\n【問合せ先】新宿警察署 03-0000-0110\n';

export function mail(send_at, subject, message, send_by = '新宿警察署') {
  return { send_at, subject, message: message + SIGNATURE, send_by, send_to: [send_by, '戸塚警察署'] };
}

export const ORIGINAL = mail(
  '2024-06-06 19:05:31',
  '新宿警察署(子供(声かけ等))',
  '2024年6月6日(木)、午前4時10分ころ、新宿区西新宿２丁目8番の路上で、小学生（女の子）が下校途中、男に声をかけられました。\n■不審者の特徴\n・４０歳くらい、黒色ジャンパー、青色ズボン',
);

export function correction(words, sentAt = '2024-06-06 21:00:00') {
  return mail(
    sentAt,
    '新宿警察署(メールの訂正について)',
    `2024年6月6日(木) 19時05分頃に配信しました「${ORIGINAL.subject}」については、\n${words}`,
  );
}

export function closure(...quoted) {
  const quotes = quoted.map(
    ([sent, { message }]) => `<配信日時：${sent}> \n${message.replace(SIGNATURE, '')}\n◎====================`,
  );
  return mail(
    '2024-06-12 10:00:00',
    '新宿警察署(子供に対する声かけ事案解決)',
    `2024年6月6日(木)、新宿区西新宿２丁目で発生した子供に対する声かけ事案については、2024年6月11日(火)、解決しました。\n本件の事案に関して配信されていたメールは以下のとおりです。\n====================\n${quotes.join('\n')}`,
  );
}

export const CLOSURE = closure(['2024年6月6日(木) 午後7時05分', ORIGINAL]);

export const asJson = (mails) =>
  JSON.stringify(mails.map((one) => ({ ...one, message: one.message?.replaceAll('\n', '\r\n') })));

export function asCsv(mails) {
  const rows = mails.map(({ send_at, subject, message, send_by, send_to }) =>
    [send_at, subject, `"${message}"`, send_by, ...send_to].join(),
  );
  return ['配信日時,配信表題,配信本文,配信元,配信先', ...rows, ''].join('\n');
}

/** A source of its own on the shared server, imported on 13 June 2024. */
export function newSource({ db, services }, options = {}) {
  const sourceName = randomUUID();
  const parts = { ...services, clock: () => new Date('2024-06-13T12:00+09:00') };
  const load = (source) => importFile(parts, source, { sourceName, ...options });
  return {
    load,
    add: (text) => load({ name: 'download', body: Readable.from([Buffer.from(text)]) }),
    shown: () =>
      db
        .selectFrom('incidents')
        .innerJoin('sources', 'sources.id', 'source_id')
        .selectAll('incidents')
        .where('sources.name', '=', sourceName)
        .where('status', '<>', 'withdrawn')
        .orderBy('published_at')
        .orderBy('source_key')
        .execute(),
  };
}
