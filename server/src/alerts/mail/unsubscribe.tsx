/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { textSchema } from '@machiakari/core/api/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../http/api';
import { lookOf } from '../../pages/look';
import { sendPage } from '../../pages/send-page';
import { stopAllMail } from '../../watches/changes';

const WORDS = {
  ja: {
    asking: {
      title: 'メール通知を停止しますか？',
      text: 'すべての見守りのメールを停止し、アドレスを削除します。見守りとアプリのお知らせは、そのまま使えます。',
    },
    stopped: {
      title: 'メール通知を停止しました',
      text: 'アドレスを削除しました。再開するときは、アプリで見守りを編集してください。',
    },
    unknown: {
      title: 'このリンクは使われていません',
      text: 'メールはすでに停止されているか、リンクが途中で切れています。まだ届く場合は、最新のメールのリンクをお使いください。',
    },
    stop: '配信を停止する',
  },
  en: {
    asking: {
      title: 'Stop alerts by e-mail?',
      text: 'This stops the mail of all your watches and erases your address. Your watches and Inbox stay as they are.',
    },
    stopped: {
      title: 'You are unsubscribed',
      text: 'Your address has been erased. To start again, edit a watch in the app.',
    },
    unknown: {
      title: 'This link is not in use',
      text: 'The mail has already been stopped, or the link is incomplete. If mail still arrives, use the link in the newest one.',
    },
    stop: 'Unsubscribe',
  },
};

function show(reply: FastifyReply, state: 'asking' | 'stopped' | 'unknown') {
  const words = WORDS[lookOf(reply.request).language];
  const body = (
    <form class="card" method="post">
      <p>{words[state].text}</p>
      {state === 'asking' && <button>{words.stop}</button>}
    </form>
  );
  return sendPage(reply.header('cache-control', 'no-store'), { title: words[state].title, body });
}

/** Mail scanners follow links, so a GET only asks. A mail app's own button sends the POST. */
export const unsubscribeRoutes: Routes = (api, services) => {
  const options = { schema: { hide: true, params: z.object({ key: textSchema }) } };
  const holderOf = (key: string) =>
    services.db
      .selectFrom('alert_addresses')
      .select('user_id')
      .where('unsubscribe_key', '=', key)
      .executeTakeFirst();

  // RFC 8058 allows either kind of form, and the address alone says all that is needed.
  api.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  api.get('/unsubscribe/:key', options, async (request, reply) =>
    show(reply, (await holderOf(request.params.key)) ? 'asking' : 'unknown'),
  );

  api.post('/unsubscribe/:key', options, async (request, reply) => {
    const holder = await holderOf(request.params.key);
    if (holder) await stopAllMail(services, holder.user_id);
    return show(reply, holder ? 'stopped' : 'unknown');
  });
};
