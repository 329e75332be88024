import { defineWords } from './define';

export const inboxWords = defineWords(
  {
    invitation: 'サインインして、見守りのお知らせを受け取る',
    unreadCount: (count: number) => (count > 0 ? `未読${count}件` : '未読はありません'),
    unread: '未読',
    readAll: 'すべて既読にする',
    empty: {
      title: 'お知らせはまだありません',
      body: '見守り中の地域に新しい情報が出ると、ここに届きます。',
    },
  },
  {
    invitation: 'Sign in to get alerts from your watches',
    unreadCount: (count) => (count > 0 ? `${count.toLocaleString('en')} unread` : 'Nothing unread'),
    unread: 'Unread',
    readAll: 'Mark all read',
    empty: { title: 'No notifications yet', body: 'New reports in the areas that you watch arrive here.' },
  },
);
