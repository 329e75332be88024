import { defineWords } from './define';

export const quietHoursWords = defineWords(
  {
    title: 'おやすみ時間',
    off: '設定なし',
    span: (from: string, until: string) => `${from}〜${until}`,
    about:
      'この間は、すべての見守りの通知とメールを控え、終わったときにまとめてお知らせします。地震と気象警報は、すぐに届きます。',
    use: 'おやすみ時間を使う',
    ends: { from: '開始', until: '終了' },
    earlier: (end: string) => `${end}を30分早める`,
    later: (end: string) => `${end}を30分遅らせる`,
    zone: (zone: string) => `この端末のタイムゾーン（${zone}）の時刻です。`,
  },
  {
    title: 'Quiet hours',
    off: 'Not set',
    span: (from, until) => `${from} – ${until}`,
    about:
      'Alerts and mail of all your watches wait, then come as one summary. Earthquakes and weather warnings still come at once.',
    use: 'Use quiet hours',
    ends: { from: 'Start', until: 'End' },
    earlier: (end) => `${end} 30 minutes earlier`,
    later: (end) => `${end} 30 minutes later`,
    zone: (zone) => `In this phone's time zone, ${zone}.`,
  },
);
