import { defineWords } from './define';

export const avatarWords = defineWords(
  {
    illustration: '公表された特徴をもとにしたイメージ図です。本人の似顔絵ではありません。',
    undescribed: '服装などの記載がないため、共通の図を表示しています。',
    notation: '点線は記載のない部分、斜線は色が不明なものです。',
    others: '複数人の情報のうち、最初の1人を描いています。',
  },
  {
    illustration: 'This is an illustration of the report, not a likeness of the person.',
    undescribed: 'The report does not describe clothes or hair, so the figure is left blank.',
    notation: 'Dashed parts were not described; hatched ones have no stated colour.',
    others: 'Shows the first of several people.',
  },
);

export const legendWords = defineWords(
  {
    title: '地図の見かた',
    pins: 'ピンの種類',
    spot: { name: '地点', meaning: '公表された地点です。' },
    town: { name: '町名までの情報', meaning: 'この町のどこかで起きたものです。半径300mの円は目安です。' },
    city: { name: '市区町村全体', meaning: '特定の場所を指すものではありません。' },
    cluster: { name: '件数', meaning: '近くの情報をまとめた数です。タップすると広がります。' },
    led: { name: '近くにほかの情報', meaning: '重なっている情報が、この数だけあります。' },
    post: { name: '利用者の投稿', meaning: '白抜きのピンです。公的機関の情報ではありません。' },
    figures: '人物のイメージ図',
    described: {
      name: '色のある部分',
      meaning: '公表された髪型・服装・乗り物です。右上の印は情報の種類です。',
    },
    hatched: { name: '斜線', meaning: '記載はあるものの、色が不明なものです。' },
    dashed: { name: '点線', meaning: '記載のない部分です。顔・肌の色・体型はすべて共通です。' },
    posts: '投稿の種類',
  },
  {
    title: 'Map legend',
    pins: 'Pins',
    spot: { name: 'Exact spot', meaning: 'The spot that the source published.' },
    town: {
      name: 'Somewhere in a town',
      meaning: 'The source names only the town. The 300 m circle is a rough guide.',
    },
    city: { name: 'City-wide', meaning: 'About a whole municipality, not any one spot.' },
    cluster: { name: 'Count', meaning: 'Reports close together. Tap to open them up.' },
    led: { name: 'More nearby', meaning: 'That many others lie under this pin.' },
    post: { name: "Member's post", meaning: 'An outlined pin. It does not come from an authority.' },
    figures: 'Figures',
    described: {
      name: 'In colour',
      meaning: 'Hair, clothes and vehicle as reported. The small badge is the category.',
    },
    hatched: { name: 'Hatched', meaning: 'Reported, but without a colour.' },
    dashed: { name: 'Dashed', meaning: 'Not described. Face, skin and body are the same for everyone.' },
    posts: 'Post types',
  },
);
