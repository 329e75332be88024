import { counted, defineWords } from './define';

export const clipWords = defineWords(
  {
    summary: (count: number) => `${count.toLocaleString('ja')}件・左スワイプで外せます`,
    invitation: 'サインインして、気になる情報をクリップ',
    empty: 'クリップした情報がここに並びます',
    emptyHint: '気になる情報を開いて「クリップ」を押しておくと、オフラインのときでも読み返せます。',
    gone: 'この情報は掲載が終了しました',
    clippedOn: (day: string) => `${day}にクリップ`,
    remove: (title: string) => `クリップを外す: ${title}`,
    removeGone: '外す',
    removed: 'クリップを外しました',
    undo: '元に戻す',
  },
  {
    summary: (count) => `${counted(count, 'clip')}, swipe to remove`,
    invitation: 'Sign in to clip incidents',
    empty: 'Clip incidents to keep them here.',
    emptyHint: 'Open an incident and tap Clip. You can read it again even offline.',
    gone: 'This incident is no longer available',
    clippedOn: (day) => `Clipped on ${day}`,
    remove: (title) => `Remove clip: ${title}`,
    removeGone: 'Remove',
    removed: 'Clip removed',
    undo: 'Undo',
  },
);
