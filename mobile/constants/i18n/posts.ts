import { defineWords } from './define';

export const postWords = defineWords(
  {
    types: {
      sign: '注意・禁止の看板',
      graffiti: '落書き',
      damage: '不具合・破損',
      unsafe_place: '不安を感じる場所',
    },
    statuses: { visible: '公開中', pending: '確認待ち', hidden: '非表示' },
    objections: {
      person_visible: '人が写っている',
      private_property: '私有地・私物である',
      offensive: '不快・攻撃的である',
      false: '事実と異なる',
    },
    memberPost: '利用者の投稿',
    near: (place: string) => `${place}付近`,
    photo: '投稿の写真',
    enlarge: '写真を拡大',
    photoFailed: '写真を読み込めません。タップで再試行',
  },
  {
    types: {
      sign: 'Caution or prohibition sign',
      graffiti: 'Graffiti',
      damage: 'Defect or damage',
      unsafe_place: 'Unsafe place',
    },
    statuses: { visible: 'visible', pending: 'pending', hidden: 'hidden' },
    objections: {
      person_visible: 'A person is visible',
      private_property: 'Private property',
      offensive: 'Offensive',
      false: 'False information',
    },
    memberPost: "Member's post",
    near: (place) => `Near ${place}`,
    photo: 'Photo of the post',
    enlarge: 'Enlarge the photo',
    photoFailed: 'The photo did not load. Tap to retry',
  },
);
