import { LIMITS } from '@machiakari/core/limits';

const ja = {
  title: 'アカウントの削除',
  summary: 'アプリがなくても、このページから削除できます。',
  consequence:
    '見守り、クリップ、お知らせ、投稿とその写真、通報、ブロック、端末の登録がすべて削除されます。元に戻すことはできません。',
  email: 'サインインに使っているメールアドレス',
  sendCode: '確認コードを送る',
  sentTo: (email: string) =>
    `${email} に6桁のコードを送りました。${LIMITS.codeLifeMinutes}分以内に入力してください。`,
  code: '確認コード',
  confirm: 'アカウントを削除する',
  resend: 'コードを再送する',
  otherAddress: '別のメールアドレスを使う',
  doneTitle: '手続きが完了しました',
  done: (email: string) =>
    `${email} のアカウントがあった場合は、そのデータとともに削除しました。端末に残るデータは、アプリをアンインストールすると消えます。`,
};

const en: typeof ja = {
  title: 'Delete your account',
  summary: 'You do not need the app for this.',
  consequence:
    'This removes your watches, clips, notifications, posts and their photos, flags, blocks and device registrations. It cannot be undone.',
  email: 'The e-mail address that you sign in with',
  sendCode: 'Send a code',
  sentTo: (email) => `We sent a 6-digit code to ${email}. It works for ${LIMITS.codeLifeMinutes} minutes.`,
  code: 'Code',
  confirm: 'Delete my account',
  resend: 'Resend',
  otherAddress: 'Use another address',
  doneTitle: 'Done',
  done: (email) =>
    `If ${email} had an account, it has been deleted with all of its data. Uninstalling the app removes what is left on your phone.`,
};

export const DELETION_WORDS = { ja, en };
