import { LIMITS } from '@machiakari/core/limits';
import type { LegalText } from './legal-page';

const CLIPS = LIMITS.clips.toLocaleString('en');

export const TERMS: LegalText = {
  title: { ja: '利用規約', en: 'Terms of use' },
  summary: {
    ja: 'まちあかりを使う方と、このページの末尾に記した運営者との取り決めです。',
    en: 'The agreement between you and the operator named at the end of this page.',
  },
  sections: [
    {
      heading: { ja: 'まちあかりでわかること', en: 'What Machiakari tells you' },
      paragraphs: [
        {
          ja: 'まちあかりは、警察や自治体などが公表した情報と、利用者の投稿を地図に表示します。緊急の通報には使えません。事件・事故は110番、火事・救急は119番に電話してください。',
          en: 'Machiakari shows on a map what the police and other authorities have published, and what its members post. It is not an emergency service. Call 110 for the police, and 119 for fire or an ambulance.',
        },
      ],
      points: [
        {
          ja: '公開情報は、公表の時点で数日たっていることがあります。',
          en: 'Public information may be days old when it is published.',
        },
        {
          ja: '公表の範囲は地域によって違います。情報がないことは、何も起きていないことを意味しません。',
          en: 'Areas differ in what they publish. No reports does not mean no incidents.',
        },
        {
          ja: '種類、場所、時刻は公表された文章から自動で読み取っており、誤りがありえます。情報源の発表が優先します。',
          en: "Categories, places and times are read from the published text automatically and can be wrong. The source's own words come first.",
        },
        {
          ja: 'アバターは公表された特徴のイラストで、特定の人物の似顔絵ではありません。',
          en: 'An avatar illustrates a published description. It is not a likeness of any person.',
        },
        {
          ja: '通知は遅れたり、届かなかったりすることがあります。',
          en: 'An alert may come late or not at all.',
        },
      ],
    },
    {
      heading: { ja: 'アカウント', en: 'Your account' },
      paragraphs: [
        {
          ja: 'サインインすると、この規約とプライバシーポリシーに同意したことになります。ご自身のメールアドレスを使い、確認コードは誰にも教えないでください。未成年の方は保護者の同意を得てください。',
          en: 'By signing in you accept these terms and the privacy policy. Use an e-mail address of your own, and tell no one your codes. A minor needs the consent of a parent or guardian.',
        },
        {
          ja: `見守りは${LIMITS.watches}件、クリップは${CLIPS}件、投稿は24時間に${LIMITS.postsPerDay}件までです。アカウントは、アプリの設定かこのサイトから、いつでも削除できます。`,
          en: `You may keep ${LIMITS.watches} watches and ${CLIPS} clips, and make ${LIMITS.postsPerDay} posts in 24 hours. You can delete your account at any time, in the app's Settings or on this site.`,
        },
      ],
    },
    {
      heading: { ja: '投稿', en: 'Posts' },
      paragraphs: [
        {
          ja: '投稿は、公共の物や場所について、事実を客観的に書いてください。写真、メモ、位置は、投稿者を示さずに誰にでも公開されます。権利は投稿者に残り、運営者は投稿が削除されるまで、このサービスのために無償で保存、縮小、表示できるものとします。',
          en: 'A post states facts about a public object or place. Its photo, note and spot are shown to everyone, without its author. You keep your rights in it, and let the operator store, resize and show it in this service, free of charge, until it is deleted.',
        },
      ],
    },
    {
      heading: { ja: '禁止事項', en: 'What is not allowed' },
      paragraphs: [
        {
          ja: '不適切な内容や迷惑行為は一切認めません。次のことをしないでください。',
          en: 'Objectionable content and abusive behaviour are not tolerated. Do not:',
        },
      ],
      points: [
        {
          ja: '顔、氏名、表札、車のナンバーなど、個人や個人の住まいがわかるものを投稿すること',
          en: 'post anything that identifies a person or their home, such as a face, a name or a number plate',
        },
        {
          ja: '虚偽、中傷、差別、わいせつ、宣伝、違法な内容や、他人の権利を侵す内容を投稿すること',
          en: "post what is false, insulting, discriminatory, obscene or unlawful, an advertisement, or someone else's work",
        },
        {
          ja: '表示された情報をもとに、誰かを特定したり、犯人扱いしたり、つきまとったりすること',
          en: 'use what you see here to identify, accuse or follow anyone',
        },
        {
          ja: '理由のない通報や、サービスの運営を妨げる行為',
          en: 'flag posts without cause, or disrupt the service',
        },
      ],
    },
    {
      heading: { ja: '通報と対応', en: 'Flags and moderation' },
      paragraphs: [
        {
          ja: `メンバーは投稿を通報したり、その投稿者をブロックしたりできます。${LIMITS.flagsToHold}人から通報された投稿は、モデレーターが確認するまで地図に表示されません。モデレーターは投稿を非表示にし、規約に反したアカウントを停止することがあります。異議や削除のご依頼は、下記の連絡先で受け付けます。`,
          en: `Members can flag a post or block its author. A post that ${LIMITS.flagsToHold} members have flagged leaves the map until a moderator has looked at it. Moderators may hide a post and suspend an account that breaks these terms. To object, or to ask for something to be removed, use the contact below.`,
        },
      ],
    },
    {
      heading: { ja: '責任、変更、準拠法', en: 'Liability, changes and law' },
      paragraphs: [
        {
          ja: '運営者は、情報の正確さや完全さ、サービスが中断しないことを保証しません。運営者に故意または重大な過失がある場合を除き、運営者が賠償する範囲は、通常生じる直接の損害に限ります。',
          en: 'The operator does not promise that the information is accurate or complete, or that the service is never interrupted. Unless it acted wilfully or with gross negligence, the operator is liable only for ordinary, direct damage.',
        },
        {
          ja: 'この規約を変えるときやサービスを終えるときは、あらかじめこのページでお知らせします。この規約には日本法を適用します。',
          en: 'A change to these terms, or the end of the service, is announced on this page beforehand. The law of Japan applies.',
        },
      ],
    },
  ],
};
