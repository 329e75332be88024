import { grouped } from '../words';

const ja = {
  title: (area: string) => `${area}の統計`,
  trail: '地域の階層',
  country: '日本',
  place: '地域をさがす',
  placeHint: '地名・駅・学校',
  find: '検索',
  candidates: (text: string) => `「${text}」の候補`,
  noCandidates: (text: string) => `「${text}」は見つかりませんでした。市区町村名や駅名でお試しください。`,
  recent: (days?: number) => (days === 365 ? '1年' : days ? `${days}日` : '全期間'),
  radius: '半径',
  moreFilters: '日付・種類を指定する',
  from: '開始日',
  to: '終了日',
  applyDates: 'この期間で見る',
  categories: '種類',
  applyCategories: 'この種類で見る',
  remove: (condition: string) => `条件を外す：${condition}`,

  atAGlance: '概要',
  published: (_count: number): string => '件の公表情報',
  fraudApart: (count: number) => `うち${grouped(count)}件は詐欺電話の注意情報で、下に分けて集計しています。`,
  listReports: '一覧で見る',

  breakdown: '種類・時期・地域',
  asTable: '表で見る',
  tableOf: (chart: string) => `表で見る：${chart}`,
  moreInTable: (count: number) => `ほか${count}項目は表にあります。`,
  showMore: (count: number) => `ほか${count}地域を表示`,
  level: '横ばい',
  changeNote: (period: string) =>
    `増減は${period}との比較です。件数が少ない種類と、情報源が異なる種類には表示しません。`,
  monthNote: '棒のない月は、情報を取り込んでいない月の場合もあります。',
  unevenSources: '対象の情報源が時期によって異なるため、棒の高さは単純には比べられません。',
  partMonths: '薄い棒は、月の一部だけの集計です。',
  earlierMonths: (count: number) => `これより前の${grouped(count)}件は表にあります。`,
  monthsLeftOut: (count: number) => `月が不明の${grouped(count)}件は含みません。`,
  hoursLeftOut: (count: number) => `時刻が不明の${grouped(count)}件は含みません。`,
  areasLeftOut: (count: number) => `地域をひとつに絞れない${grouped(count)}件は表にあります。`,
  hourNote: '時刻は日本時間です。',
  noHours: '時刻のわかる情報がありません。',
  noRanking:
    '公表する内容や量は地域ごとに異なり、人口や人通りも違います。件数で地域の安全さを比べたり、順位をつけたりすることはできません。',
  traits: '情報に書かれていた特徴',
  traitsNote: '記載のあった情報だけを数えています。1件が複数の項目に当てはまることもあります。',
  descriptions: '目撃された人物の特徴',
  descriptionsNote: (count: number) =>
    `人物の特徴が書かれた${grouped(count)}件から集計しています。どれもありふれたもので、同じ服装の人が不審だという意味ではありません。`,
  fraudCalls: '詐欺電話の注意情報',
  fraudCallsNote:
    '被害の件数ではなく、注意を呼びかけた回数です。数が多いため、ほかの集計には含めていません。',
  about: 'この数字について',
  caveat: '公表された情報の件数であり、実際に起きたすべてではありません。公表まで数日かかることもあります。',
  kinds: { feed: '随時更新', yearly: '年1回公表', imported: '取り込み済みの記録' },
  partly: '期間の一部のみ',
  noSources: 'この地域・期間を対象とする情報源は、まだ取り込まれていません。',
  keep: '共有・保存',
  shareLink: '共有用リンク',
  shareNote: (area: string) => `このリンクは${area}全体の統計を開きます。選んだ地点は含まれません。`,
  csv: 'CSVをダウンロード',
  json: 'JSONで見る',

  empty: 'この条件の情報はありません',
  emptyNote: '情報がないことは、何も起きていないという意味ではありません。',
  widen: { dates: '全期間で見る', conditions: '絞り込みを外す', area: (area: string) => `${area}全体を見る` },
  refused: '統計を表示できません',
  carryOn: '正しい条件だけで統計を見る',
  retry: 'もう一度試す',
};

const reportsThat = (count: number, one: string, many: string) =>
  count === 1 ? `1 ${one}` : `${grouped(count)} ${many}`;

const en: typeof ja = {
  title: (area) => `Statistics: ${area}`,
  trail: 'Wider areas',
  country: 'Japan',
  place: 'Find a place',
  placeHint: 'Town or station',
  find: 'Find',
  candidates: (text) => `Places for “${text}”`,
  noCandidates: (text) => `No place was found for “${text}”. Try the name of a city or a station.`,
  recent: (days) => (days === 365 ? '1 year' : days ? `${days} days` : 'All'),
  radius: 'Radius',
  moreFilters: 'Choose dates and categories',
  from: 'First day',
  to: 'Last day',
  applyDates: 'Show these dates',
  categories: 'Categories',
  applyCategories: 'Show these categories',
  remove: (condition) => `Remove: ${condition}`,

  atAGlance: 'At a glance',
  published: (count) => (count === 1 ? 'public report' : 'public reports'),
  fraudApart: (count) =>
    `${reportsThat(count, 'is a warning', 'are warnings')} of fraud calls, counted apart below.`,
  listReports: 'List the reports',

  breakdown: 'What, when and where',
  asTable: 'Show as a table',
  tableOf: (chart) => `Show as a table: ${chart}`,
  moreInTable: (count) => `The table has ${count} more.`,
  showMore: (count) => `Show ${count} more`,
  level: 'level',
  changeNote: (period) =>
    `Changes are from ${period}. None is shown where reports are few or the sources differ.`,
  monthNote: 'A month without a bar may be one for which no source is loaded.',
  unevenSources: 'The sources cover different months, so a taller bar need not mean that more happened.',
  partMonths: 'A pale bar counts only part of its month.',
  earlierMonths: (count) => `${reportsThat(count, 'earlier report is', 'earlier reports are')} in the table.`,
  monthsLeftOut: (count) => `Left out: ${reportsThat(count, 'report', 'reports')} with no month.`,
  hoursLeftOut: (count) => `Left out: ${reportsThat(count, 'report', 'reports')} with no hour.`,
  areasLeftOut: (count) =>
    `The table also has ${reportsThat(count, 'report that names', 'reports that name')} no single one of these areas.`,
  hourNote: 'Hours are Japan time.',
  noHours: 'None of these reports gives an hour.',
  noRanking:
    'Areas differ in what they publish, and in how many people live in and pass through them. These counts cannot rank areas or say which is safer.',
  traits: 'What the reports describe',
  traitsNote: 'Only reports that say so are counted, and one report may count under several headings.',
  descriptions: 'How people were described',
  descriptionsNote: (count) =>
    `From ${reportsThat(count, 'report that describes', 'reports that describe')} a person. These are everyday things: wearing them makes nobody a suspect.`,
  fraudCalls: 'Warnings of fraud calls',
  fraudCallsNote:
    'These count warnings sent, not victims. They are so many that the other figures leave them out.',
  about: 'About these numbers',
  caveat:
    'They count what authorities published, not all that happened. A report may be published days later.',
  kinds: { feed: 'Updated regularly', yearly: 'Published once a year', imported: 'Imported records' },
  partly: 'only part of the period',
  noSources: 'No source for this area and period has been loaded yet.',
  keep: 'Share or save',
  shareLink: 'Link to share',
  shareNote: (area) =>
    `This link opens the whole of ${area}. It does not give away the place that you chose.`,
  csv: 'Download CSV',
  json: 'The same figures as JSON',

  empty: 'No reports match',
  emptyNote: 'That does not mean that nothing happened.',
  widen: {
    dates: 'Show all dates',
    conditions: 'Show every kind of report',
    area: (area) => `Show all of ${area}`,
  },
  refused: 'These statistics cannot be shown',
  carryOn: 'Go on without that condition',
  retry: 'Try again',
};

export const PAGE_WORDS = { ja, en };
