import { defineWords } from './define';

export const sourceWords = defineWords(
  {
    title: '情報源',
    nation: '全国',
    choosePlace: '調べる地域',
    outsideJapan: 'この地点には市区町村がないため、全国の情報源を表示しています。',
    covered: (count: number, all: number) => `${all}種類のうち${count}種類の情報が届いています`,
    coveredSomewhere: (count: number, all: number) =>
      `${all}種類のうち${count}種類の情報が、いずれかの地域で届いています`,
    nothingCovered: 'いま届いている情報はありません',
    caution: '情報がなくても、何も起きていないとは限りません。公開される内容は地域ごとに異なります。',
    groups: { sources: '情報の提供元', categories: '種類ごとの状況' },
    empty: {
      title: 'この地域の情報源はまだありません',
      body: '地図が空でも、安全という意味ではありません。地元の警察や自治体のお知らせもご確認ください。',
    },
    kinds: { feed: '自動で更新', yearly: '年に1回の公開', imported: '運営者が取り込み' },
    states: {
      current: '届いています',
      stale: '更新が途絶えています',
      failing: '取得できていません',
      waiting: '取得待ち',
      past: '過去の記録のみ',
    },
    troubles: {
      stale: 'ふだんより長く、新しい情報が届いていません。最近の出来事が載っていない可能性があります。',
      failing: '提供元から情報を取得できていません。最近の出来事が載っていない可能性があります。',
    },
    years: '収録年',
    newest: '最新の記録',
    noRecords: 'まだありません',
    checked: '最終確認',
    reports: '種類',
    list: (names: string[], more: number) => names.join('、') + (more > 0 ? ` ほか${more}種類` : ''),
    licence: '利用条件',
    openPage: '提供元のページ',
    covers: {
      current: { title: '届いている', body: '新しい情報が地図に載り、見守りの対象になります。' },
      partial: { title: '一部の地域のみ', body: '地域を選ぶと、そこで届いているかを確かめられます。' },
      past: {
        title: 'いまは届いていない',
        body: '過去の記録は検索できますが、新しい情報が届くとは限りません。',
      },
      none: { title: '情報源なし', body: '起きていても、ふだんは地図にも見守りにも現れません。' },
    },
  },
  {
    title: 'Sources',
    nation: 'All of Japan',
    choosePlace: 'Area to check',
    outsideJapan: 'No municipality lies at that spot, so these are the sources for all of Japan.',
    covered: (count, all) =>
      `${count} of ${all} categories ${count === 1 ? 'has' : 'have'} a current source here`,
    coveredSomewhere: (count, all) =>
      `${count} of ${all} categories ${count === 1 ? 'has' : 'have'} a current source in some area`,
    nothingCovered: 'No category has a current source',
    caution: 'No reports does not mean no incidents. What is published differs from area to area.',
    groups: { sources: 'Who publishes', categories: 'By category' },
    empty: {
      title: 'No source covers this area yet',
      body: 'An empty map does not mean that it is safe. Check the notices of the local police and town hall too.',
    },
    kinds: {
      feed: 'Updated automatically',
      yearly: 'Published once a year',
      imported: 'Imported by the operator',
    },
    states: {
      current: 'Up to date',
      stale: 'Stale',
      failing: 'Not reaching us',
      waiting: 'Starting',
      past: 'Past records only',
    },
    troubles: {
      stale: 'It has been quiet for longer than usual. Recent incidents may be missing.',
      failing: 'We cannot fetch it at present. Recent incidents may be missing.',
    },
    years: 'Years',
    newest: 'Newest',
    noRecords: 'No records yet',
    checked: 'Checked',
    reports: 'Reports',
    list: (names, more) => names.join(', ') + (more > 0 ? ` and ${more} more` : ''),
    licence: 'Licence',
    openPage: "Publisher's page",
    covers: {
      current: { title: 'Covered', body: 'New reports reach the map and watches.' },
      partial: { title: 'Only in some areas', body: 'Choose an area to see whether it is one of them.' },
      past: {
        title: 'No current source',
        body: 'Any past records can be searched, but do not count on new ones.',
      },
      none: { title: 'No source at all', body: 'These can happen without showing on the map or in a watch.' },
    },
  },
);
