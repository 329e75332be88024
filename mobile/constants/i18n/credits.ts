import { defineWords } from './define';

export const creditWords = defineWords(
  {
    title: '情報源とクレジット',
    adapted:
      'まちあかりは、公開データを読み取り、分類し、地図上に配置して作成しています。各機関が作成・保証したものではありません。',
    coverage: 'いま届いている情報源',
    coverageDetail: '地域ごとの情報源と、最終更新',
  },
  {
    title: 'Sources and credits',
    adapted:
      'Machiakari reads, sorts and places public data. The publishers named here did not make this app and do not vouch for it.',
    coverage: 'Sources in use now',
    coverageDetail: 'Who covers each area, and how recently',
  },
);
