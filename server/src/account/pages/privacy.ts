import { LIMITS } from '@machiakari/core/limits';
import { HOLDINGS } from './holdings';
import type { LegalText } from './legal-page';

export const PRIVACY: LegalText = {
  title: { ja: 'プライバシーポリシー', en: 'Privacy policy' },
  summary: {
    ja: 'まちあかりが何を、何のために、いつまで保存するかを説明します。',
    en: 'What Machiakari stores, what for, and for how long.',
  },
  sections: [
    {
      heading: { ja: '要点', en: 'In short' },
      points: [
        {
          ja: '地図、検索、統計は、アカウントなしで使えます。',
          en: 'The map, search and statistics need no account.',
        },
        {
          ja: 'メール通知を選ばない限り、メールアドレスそのものはサーバーに保存しません。',
          en: 'The server does not store your e-mail address itself, unless you ask for alerts by e-mail.',
        },
        {
          ja: '位置情報は、あなたが求めたときだけ読み取ります。移動の履歴は作りません。',
          en: 'Your location is read only when you ask for it, and no history of it is made.',
        },
        {
          ja: 'データは、サービスの提供、不正利用の防止、不具合の修正だけに使います。広告、行動分析、Cookie は使わず、データを販売しません。',
          en: 'Data is used only to run the service, prevent abuse and mend faults. There are no advertisements, analytics or cookies, and nothing is sold.',
        },
      ],
    },
    { heading: { ja: 'サーバーに保存するもの', en: 'What the server stores' }, holdings: HOLDINGS },
    {
      heading: { ja: 'サーバーに届いても保存しないもの', en: 'What the server sees and does not keep' },
      paragraphs: [
        {
          ja: '表示中の地図の範囲、検索した場所や言葉、IPアドレスは、応答のためにサーバーに届きます。まちあかりのログに残るのは、リクエストの種類、日時、結果、エラーの内容で、これらは含みません。',
          en: "The part of the map that you look at, the places and words that you search for, and your network address reach the server so that it can answer. Machiakari's logs leave them out, and hold the kind of request, its time, its outcome and any error.",
        },
      ],
    },
    {
      heading: { ja: '端末に保存するもの', en: 'What stays on your device' },
      points: [
        {
          ja: '言語、テーマ、文字の大きさなどの設定と、最後に見た地図の位置。ウェブ版がブラウザに保存するのはこれだけです。',
          en: 'Settings such as language, theme and text size, and where the map was last. The web version keeps only these in your browser.',
        },
        {
          ja: `オフラインで読むための、最近表示した情報と最近開いた情報（それぞれ${LIMITS.cachedIncidents}件まで）。アプリでアカウントを削除すると消えます。`,
          en: `For use offline, the last ${LIMITS.cachedIncidents} incidents shown and the last ${LIMITS.cachedIncidents} opened. Deleting your account in the app clears them.`,
        },
        {
          ja: 'サインインのトークン（端末の安全な保管領域内）、一部を伏せたメールアドレス、クリップ。サインアウトすると消えます。',
          en: "Your sign-in token, in the phone's secure storage, a partly hidden form of your address, and your clips. Signing out clears them.",
        },
        {
          ja: '下書き、未送信の投稿とその写真、未送信のクリップの変更。送信するか、破棄するか、アプリでアカウントを削除するまで残ります。',
          en: 'Drafts, unsent posts with their photos, and unsent changes to clips, until they are sent or discarded or you delete your account in the app.',
        },
      ],
    },
    {
      heading: { ja: '外部に送られるもの', en: 'What others receive' },
      points: [
        {
          ja: 'Google（米国）の Firebase Crashlytics: スマートフォンアプリで不具合が起きたとき、修正のために、エラーの種類、プログラム内の位置、機種、OSとアプリのバージョン、インストールごとの識別子を送ります。アカウント、メールアドレス、位置、入力した文章は付けません。',
          en: "Firebase Crashlytics, of Google in the United States: when the phone app fails, the kind of error, its place in the code, the phone's model, the versions of system and app, and an id of the installation. The app adds nothing of your account, address, location or text.",
        },
        {
          ja: '地図の提供元（iPhone では Apple、Android では Google）: 背景の地図を描くために、表示範囲、IPアドレス、端末の情報が各社に送られ、各社のポリシーに従って扱われます。ウェブ版の地図は、運営者のサーバーから配信します。',
          en: "The phone's map provider, Apple on iPhone and Google on Android: the area in view, your network address and details of the device, to draw the map, under that company's own policy. The web version's map comes from the operator's server.",
        },
        {
          ja: '運営者が使うメールサーバー: 確認コードやメール通知を届けるための、宛先と本文。',
          en: "The operator's mail server: the address and text of each code or alert that it delivers.",
        },
        {
          ja: 'このほかには、法令に基づく場合を除き、データを第三者に提供しません。',
          en: 'No one else is given your data, unless the law demands it.',
        },
      ],
    },
    {
      heading: { ja: 'データの書き出しと削除', en: 'Getting and deleting your data' },
      paragraphs: [
        {
          ja: 'アプリの「設定」から、ご自身のデータをファイルに書き出せます。アカウントは「設定」か、このページ下部の「アカウント削除」から削除できます。サーバー上のデータは、投稿と写真を含めてすぐに削除されます。ハッシュ値による回数の記録だけは、25時間以内に消えます。',
          en: 'In the app, Settings exports your data as a file. You can delete your account there, or through "Delete an account" at the foot of this page. Your data on the server is deleted straight away, posts and photos included; only some hashed counters are left, and lapse within 25 hours.',
        },
        {
          ja: '運営者がバックアップや通信設備のログを別に保管している場合、その保存期間はお問い合わせください。訂正や利用停止のご請求、苦情も、下記の連絡先で受け付けます。',
          en: 'If the operator keeps backups, or logs on its own network, ask it how long for. Requests to correct or stop using your data, and complaints, also go to the contact below.',
        },
      ],
    },
  ],
};
