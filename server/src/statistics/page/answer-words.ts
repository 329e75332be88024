import type { Change } from '@machiakari/core/api/statistics';
import { FIGURE_WORDS, grouped } from '../words';

const ja = {
  questions: { what: '何が起きている？', when: 'いつが多い？', who: '誰が被害に？', change: '増えている？' },
  commonest: (count: number, total: number, percent: number) =>
    `${grouped(total)}件のうち${grouped(count)}件（${percent}%）です。`,
  followedBy: (names: string[]) => `次いで${names.map((name) => `「${name}」`).join('')}です。`,

  hours: (first: number, end: number) => `${first}時〜${end}時`,
  shareOfHours: (percent: number) => `時刻のわかる情報の${percent}%が、この3時間に起きています。`,
  cannotSay: 'まだわかりません',
  fewHours: '時刻のわかる情報が少なく、傾向は読み取れません。',

  children: (count: number) => `子どもの被害 ${grouped(count)}件`,
  mostlyAmong: (name: string, count: number) => `うち${grouped(count)}件が${name}です。`,
  namedMost: (name: string, count: number) => `全体で最も多いのは「${name}」の${grouped(count)}件です。`,
  noChildren: (count: number) => `${grouped(count)}件です。子どもの被害と書かれた情報はありません。`,
  onlyChildren: '子どもの被害だけを見る',
  unstated: '記載なし',
  noVictims: '被害にあった人について書かれた情報はありません。',

  trend: ({ trend, percent }: Change) =>
    ({ up: `${percent}%増えました`, down: `${-percent}%減りました`, level: 'ほぼ横ばいです' })[trend],
  against: (count: number, before: number, period: string) =>
    `${period}の${grouped(before)}件に対して、${grouped(count)}件です。`,
  stillArriving: '直近の情報は、これから増えることがあります。',
  withheld: {
    no_period: ['期間を選ぶとわかります', '選んだ期間を、その前の同じ長さの期間と比べます。'],
    sources_differ: ['全体では比べられません', '前の期間と情報源がそろっていないため、増減は表示しません。'],
    too_few: ['まだわかりません', '件数が少ないため、増減は表示しません。'],
  },
};

const { reports } = FIGURE_WORDS.en;

const en: typeof ja = {
  questions: { what: 'What happens here?', when: 'When?', who: 'To whom?', change: 'Is it changing?' },
  commonest: (count, total, percent) => `${grouped(count)} of ${reports(total)} (${percent}%).`,
  followedBy: (names) => `Next: ${names.join('; ').toLowerCase()}.`,

  hours: (first, end) => `${first}:00 to ${end}:00`,
  shareOfHours: (percent) => `These three hours hold ${percent}% of the reports that give a time.`,
  cannotSay: 'Too few to say',
  fewHours: 'Not enough reports give a time for a pattern to show.',

  children: (count) => `Children: ${grouped(count)}`,
  mostlyAmong: (name, count) => `Most often a ${name.toLowerCase()} (${grouped(count)}).`,
  namedMost: (name, count) => `The largest group of all is “${name.toLowerCase()}” (${grouped(count)}).`,
  noChildren: (count) => `${reports(count)}. None says that a child was affected.`,
  onlyChildren: 'Only reports about children',
  unstated: 'Not stated',
  noVictims: 'These reports do not say who was affected.',

  trend: ({ trend, percent }) =>
    ({ up: `${percent}% more reports`, down: `${-percent}% fewer reports`, level: 'About the same' })[trend],
  against: (count, before, period) => `${grouped(count)}, against ${grouped(before)} before (${period}).`,
  stillArriving: 'Reports of the last few days may still be on their way.',
  withheld: {
    no_period: ['Choose a period to see', 'It is compared with the period of the same length before it.'],
    sources_differ: [
      'Not comparable overall',
      'The same sources do not cover the whole of this period and the one before.',
    ],
    too_few: ['Too few to say', 'With so few reports, a rise or a fall would mean little.'],
  },
};

export const ANSWER_WORDS = { ja, en };
