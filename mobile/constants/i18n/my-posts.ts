import { LIMITS } from '@machiakari/core/limits';
import { defineWords } from './define';

export const myPostWords = defineWords(
  {
    title: '自分の投稿',
    summary: '投稿者が誰かは公開されません',
    invitation: 'サインインして自分の投稿を見る',
    empty: {
      title: 'まだ投稿はありません',
      body: '看板、落書き、破損、不安を感じる場所を、地域の人に知らせましょう。',
    },
    waiting: '送信待ち',
    failed: '送信失敗',
    willRetry: (attempts: number) => `自動で再試行します（${LIMITS.postAttempts}回中${attempts}回失敗）。`,
    sent: '地図に投稿しました',
    notSent: (reason: string) => `投稿できませんでした。${reason}`,
    offMap: {
      pending: '報告が寄せられたため、モデレーターが確認するまで地図に表示されません。',
      hidden: 'モデレーターが非表示にしました。',
    },
    suspended:
      'このアカウントは、投稿・編集・報告を停止されています。見守りは引き続き使えます。お問い合わせ先はマイページにあります。',
    reason: (reason: string) => `モデレーターより：${reason}`,
    deletion: { title: 'この投稿を削除しますか？', body: '写真も削除され、元に戻せません。' },
    deleted: '投稿を削除しました',
  },
  {
    title: 'My Posts',
    summary: 'Nobody sees who wrote them',
    invitation: 'Sign in to see your posts',
    empty: {
      title: 'You have no posts',
      body: 'Tell your neighbours about a sign, graffiti, damage or a place that feels unsafe.',
    },
    waiting: 'waiting to send',
    failed: 'failed',
    willRetry: (attempts) =>
      `Attempt ${attempts} of ${LIMITS.postAttempts} failed. The next follows by itself.`,
    sent: 'Your post is on the map',
    notSent: (reason) => `Your post was not sent. ${reason}`,
    offMap: {
      pending: 'Members reported this post. It is off the map until a moderator has looked at it.',
      hidden: 'A moderator has hidden this post.',
    },
    suspended:
      'Your account is suspended from posting, editing and reporting. Your watches still work. To appeal, use the contact under Me.',
    reason: (reason) => `From the moderator: ${reason}`,
    deletion: { title: 'Delete this post?', body: 'Its photo is deleted too. This cannot be undone.' },
    deleted: 'The post is deleted',
  },
);
