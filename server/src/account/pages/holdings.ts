import { ALERT_LIMITS } from '@machiakari/core/api/notifications';
import type { Tables } from '../../db/schema';
import type { Holding } from './legal-page';

const WITH_ACCOUNT = { ja: 'アカウントを削除するまで', en: 'until you delete your account' };
const UNTIL_REMOVED = { ja: 'ご自身で削除するまで', en: 'until you remove them' };

/** Every table that holds anything about a person. A test fails if one that hangs on `users` is missing here. */
export const HOLDINGS: (Holding & { tables: (keyof Tables)[] })[] = [
  {
    tables: ['users'],
    name: { ja: 'アカウント', en: 'Your account' },
    content: {
      ja: 'メールアドレスから秘密鍵で計算したハッシュ値、役割、言語、登録日時、規約に同意した日時、停止された場合はその日時。ハッシュ値からアドレスは読み取れませんが、運営者は、あるアドレスが一致するかどうかを確かめられます。氏名や電話番号はうかがいません。',
      en: 'A keyed hash of your e-mail address, your role and language, and when you joined, accepted the terms and, if ever, were suspended. The address cannot be read from the hash, though the operator can check whether a given address matches it. We ask for no name or phone number.',
    },
    kept: WITH_ACCOUNT,
  },
  {
    tables: ['sessions', 'devices'],
    name: { ja: 'サインイン中の端末', en: 'Signed-in devices' },
    content: {
      ja: 'サインインした日時、トークンのハッシュ値、プッシュ通知を使う場合はその端末ID。',
      en: 'When each signed in, a hash of its token, and its id for push alerts where those are used.',
    },
    kept: { ja: 'その端末でサインアウトするまで', en: 'until that device signs out' },
  },
  {
    tables: ['watches', 'watch_visits'],
    name: { ja: '見守り', en: 'Watches' },
    content: {
      ja: '名前、中心の正確な位置、半径、種類、通知方法、作成・変更した日時と最後に開いた日時。自宅や学校の場所がわかることがあるため、ほかの利用者やモデレーターには表示しません。',
      en: 'The name, exact centre, radius, categories and ways of alerting, and when each was made, changed and last opened. A centre can reveal a home or a school, so no other member or moderator is shown it.',
    },
    kept: UNTIL_REMOVED,
  },
  {
    tables: ['notifications'],
    name: { ja: 'お知らせ', en: 'Notifications' },
    content: {
      ja: 'どの情報がどの見守りに該当したか、お知らせした日時、読んだ日時。',
      en: 'Which incident matched which watch, when you were told, and when you read it.',
    },
    kept: { ja: `${ALERT_LIMITS.keptDays}日間`, en: `${ALERT_LIMITS.keptDays} days` },
  },
  {
    tables: ['alert_settings'],
    name: { ja: '通知の設定', en: 'Alert settings' },
    content: { ja: 'タイムゾーンと、通知を控える時間帯。', en: 'Your time zone and quiet hours.' },
    kept: WITH_ACCOUNT,
  },
  {
    tables: ['alert_addresses'],
    name: { ja: 'メール通知の宛先', en: 'An address for alerts by e-mail' },
    content: {
      ja: 'メール通知を選んだ場合に限り、確認済みのアドレスを暗号化して保存します。',
      en: 'Only if you ask for alerts by e-mail: the address that you confirmed, encrypted.',
    },
    kept: { ja: 'メール通知を使う見守りがなくなるまで', en: 'until no watch of yours uses it' },
  },
  {
    tables: ['clips'],
    name: { ja: 'クリップ', en: 'Clips' },
    content: { ja: 'クリップした情報と、その日時。', en: 'Which incidents you clipped, and when.' },
    kept: UNTIL_REMOVED,
  },
  {
    tables: ['posts', 'deleted_posts'],
    name: { ja: '投稿', en: 'Posts' },
    content: {
      ja: '種類、メモ、写真、ピンの正確な位置、日時。これらは公開されます。投稿者は記録しますが、モデレーターを含め誰にも表示しません。写真からは、位置情報などのメタデータをすべて取り除きます。',
      en: 'The type, note, photo, exact spot and times, all of which are public. The author is recorded but shown to no one, moderators included. Photos are stripped of all metadata, such as where they were taken.',
    },
    kept: {
      ja: 'ご自身で削除するまで。削除した投稿のIDだけは、再送で復活しないよう、アカウントを削除するまで残ります',
      en: 'until you delete them. The id of a deleted post stays with your account, so that a late resend cannot bring it back',
    },
  },
  {
    tables: ['flags', 'blocks', 'decisions'],
    name: { ja: '通報、ブロック、モデレーターの判断', en: "Flags, blocks and moderators' decisions" },
    content: {
      ja: '通報した投稿とその理由、ブロックした投稿者、あなたの投稿やアカウントについての判断とその理由。誰が通報やブロックをしたかは、相手に伝わりません。',
      en: 'The posts that you flagged and why, the authors whom you blocked, and decisions on your posts or account with their reasons. An author is not told who flagged or blocked them.',
    },
    kept: {
      ja: '通報はその投稿が削除されるまで、ブロックは解除するまで、判断は対象のアカウントが削除されるまで。モデレーターが退会しても、その判断は担当者を消して残ります',
      en: "a flag until its post is deleted, a block until you lift it, and a decision as long as the account that it concerns. A departed moderator's decisions stay, without their id",
    },
  },
  {
    tables: ['mailed_codes', 'allowance_uses'],
    name: { ja: '確認コードと回数の記録', en: 'Codes and counters against abuse' },
    content: {
      ja: '確認コードのハッシュ値と、コードの送信、入力の誤り、投稿などの回数。メールアドレス、IPアドレス、アカウントIDのハッシュ値ごとに数えます。',
      en: 'A hash of each mailed code, and counts of codes sent, wrong guesses and posting, under keyed hashes of the e-mail address, network address or account id.',
    },
    kept: { ja: '最長25時間', en: 'at most 25 hours' },
  },
];
