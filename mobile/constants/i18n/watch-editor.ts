import { ALERT_LIMITS } from '@machiakari/core/api/notifications';
import { defineWords } from './define';

export const editorWords = defineWords(
  {
    startFrom: '目的から選ぶ',
    startHint: 'おすすめの条件が入ります。あとで変えられます。',
    starts: {
      child: {
        label: '子ども',
        name: '通学路',
        hint: '声かけ、不審者、交通、警報などを見守ります。',
      },
      alone: {
        label: '一人暮らし',
        name: '自宅',
        hint: '住居侵入、痴漢、ひったくりなどを見守ります。',
      },
      relative: {
        label: '離れた家族',
        name: '実家',
        hint: '詐欺の電話、火災、災害、クマなどを見守ります。',
      },
    },
    name: '名前',
    nameExample: '例: 自宅、学校、実家',
    area: '見守る場所',
    what: '見守る情報',
    coverage: {
      whole: '選んだ種類はすべて、この地域に情報源があります。',
      part: (silent: string, heard: string) =>
        `${silent}は、この地域に情報源がないため、起きてもお知らせできません。\n届く情報：${heard}`,
      gap: (silent: number, all: number) => `この地域では、${all}種類のうち${silent}種類が届きません`,
      wholeGap: 'この地域では、選んだ種類の情報が届きません',
      none: '選んだ種類は、この地域に情報源がないため、起きてもお知らせできません。地元の警察や自治体の防犯メールもご利用ください。',
    },
    centre: '中心の場所',
    centreNeeded: '場所を検索するか、地図をタップしてください。',
    cityWide: '市区町村全域の情報',
    cityWideHint: '気象警報なども受け取る',
    categories: '種類',
    notifyMode: '通知のしかた',
    modeHints: {
      push: '新着のたびに通知し、続くときはまとめます。',
      badge: '通知は鳴らさず、お知らせとバッジに出します。',
      off: '見守りの一覧に、新着の件数だけを出します。',
    },
    fewer: '通知を控える',
    quiet: '通知を鳴らさない種類',
    noneQuiet: 'なし',
    quietHint: '通知やメールは送らず、お知らせにだけ届けます。',
    fraudIsQuiet: '\n詐欺の電話は件数が多いため、選んであります。',
    email: 'メールでも受け取る',
    emailModes: { off: '受け取らない', instant: 'すぐに', digest: '朝にまとめて' },
    digestHint: `毎朝${ALERT_LIMITS.digestHour}時。新着がある日だけ届きます。`,
    address: 'メールの宛先',
    addressIntro:
      'この宛先は、すべての見守りで共通です。暗号化して保存し、メールを使う見守りがなくなると削除します。',
    confirmAddress: '確認する',
    saved: '見守りを保存しました',
    deleted: '見守りを削除しました',
    deletion: {
      title: 'この見守りを削除しますか？',
      body: (name: string) => `「${name}」の通知は届かなくなります。届いたお知らせは残ります。`,
    },
  },
  {
    startFrom: 'Starting points',
    startHint: 'Each fills in choices that you can then change.',
    starts: {
      child: {
        label: 'My child',
        name: 'School',
        hint: 'Approaches to children, suspicious people, traffic, animals and warnings.',
      },
      alone: {
        label: 'Living alone',
        name: 'Home',
        hint: 'Break-ins, groping, snatch theft and more, at home and on the way there.',
      },
      relative: {
        label: 'A relative far away',
        name: 'Family',
        hint: 'Alerts for fraud calls, fires, disasters and bears.',
      },
    },
    name: 'Name',
    nameExample: 'e.g. Home, School',
    area: 'Where to watch',
    what: 'What to watch',
    coverage: {
      whole: 'Each of these categories has a current source here.',
      part: (silent, heard) =>
        `No current source here, so expect no alerts for: ${silent}.\nCovered: ${heard}.`,
      gap: (silent, all) => `${silent} of ${all} categories have no source here`,
      wholeGap: 'No current source covers this watch',
      none: 'No source reports these categories here at present, so expect no alerts. Follow the notices of the local police and town hall too.',
    },
    centre: 'Centre',
    centreNeeded: 'Search for a place, or tap the map.',
    cityWide: 'City-wide notices',
    cityWideHint: 'Such as weather warnings',
    categories: 'Categories',
    notifyMode: 'Notify mode',
    modeHints: {
      push: 'An alert for each report; a burst is bundled.',
      badge: 'No alert: the Inbox and the app badge only.',
      off: 'Only the count on this watch.',
    },
    fewer: 'Fewer alerts',
    quiet: 'Quiet categories',
    noneQuiet: 'None',
    quietHint: 'These reach the Inbox and the counts, with no alert or mail.',
    fraudIsQuiet: ' Warnings of fraud calls are very frequent, so they start out quiet.',
    email: 'E-mail delivery',
    emailModes: { off: 'No', instant: 'At once', digest: 'Morning digest' },
    digestHint: `At ${ALERT_LIMITS.digestHour}:00 your time, on days with news.`,
    address: 'Address for alerts',
    addressIntro:
      'All your watches share this address. It is stored encrypted, and erased once no watch uses it.',
    confirmAddress: 'Confirm',
    saved: 'Watch saved',
    deleted: 'Watch deleted',
    deletion: {
      title: 'Delete this watch?',
      body: (name) => `You will get no more alerts for "${name}". What is in your Inbox stays.`,
    },
  },
);
