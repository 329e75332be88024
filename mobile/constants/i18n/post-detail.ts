import { defineWords } from './define';

export const postDetailWords = defineWords(
  {
    gone: { title: 'この投稿は表示できません', body: '削除されたか、非表示になった可能性があります。' },
    posted: (day: string) => `${day}に投稿`,
    edited: (day: string) => `${day}に編集`,
    unverified: '利用者による投稿です。警察や自治体が確認した情報ではありません。',
    showOnMap: '地図で見る',
    report: '不適切な投稿を報告',
    flagging: {
      body: 'モデレーターが確認します。誰が報告したかは、投稿者に伝わりません。',
      choice: '報告の理由',
      confirm: '報告する',
      done: '報告しました。ご協力ありがとうございます。',
      onTheWeb: '報告はスマートフォンアプリから行えます。運営者に直接連絡することもできます。',
    },
    block: '投稿者をブロック',
    blocking: {
      title: 'この投稿者をブロックしますか？',
      body: 'この人の投稿は、あなたには表示されなくなります。相手には伝わりません。マイページから解除できます。',
      confirm: 'ブロックする',
      done: '投稿者をブロックしました',
    },
    blocks: {
      title: 'ブロック一覧',
      invitation: 'サインインしてブロックを管理する',
      empty: { title: 'ブロック中の人はいません', body: '投稿を開くと、その投稿者をブロックできます。' },
      authorOf: (type: string) => `「${type}」の投稿者`,
      end: '解除',
    },
  },
  {
    gone: { title: 'This post is no longer available', body: 'It may have been deleted or hidden.' },
    posted: (day) => `Posted ${day}`,
    edited: (day) => `edited ${day}`,
    unverified: 'A member wrote this. No police force or local government has checked it.',
    showOnMap: 'Show on map',
    report: 'Report inappropriate',
    flagging: {
      body: 'A moderator will look at it. Its author is not told who reported it.',
      choice: 'What is wrong with it',
      confirm: 'Send report',
      done: 'Thank you. The post is reported.',
      onTheWeb: 'Posts are reported in the phone app. You can also write to the operator.',
    },
    block: 'Block author',
    blocking: {
      title: 'Block this author?',
      body: 'You will no longer see their posts. They are not told, and you can undo this under Me.',
      confirm: 'Block',
      done: 'The author is blocked',
    },
    blocks: {
      title: 'Blocked authors',
      invitation: 'Sign in to manage your blocks',
      empty: {
        title: 'You have blocked nobody',
        body: 'To stop seeing what someone posts, open one of their posts and block its author.',
      },
      authorOf: (type) => `Author of “${type}”`,
      end: 'Unblock',
    },
  },
);
