import { LIMITS } from '@machiakari/core/limits';
import { defineWords } from './define';

export const signInWords = defineWords(
  {
    tagline: 'いつものまちを、そっと見守る',
    intro: 'パスワードは不要です。はじめての方も、メールで届くコードだけで登録できます。',
    email: 'メールアドレス',
    sendCode: 'コードを送る',
    checkMail: 'コードを入力',
    sentTo: (email: string) =>
      `${email} に6桁のコードを送りました。${LIMITS.codeLifeMinutes}分以内に入力してください。`,
    code: '6桁のコード',
    noMail: '届かないときは、迷惑メールフォルダと受信設定をご確認ください。',
    resend: '再送する',
    resendIn: (seconds: number) => `あと${seconds}秒`,
    resent: '新しいコードを送りました。前のコードは使えません。',
    changeAddress: 'アドレスを変更',
    consent: 'サインインすると、利用規約とプライバシーポリシーに同意したことになります。',
  },
  {
    tagline: 'A quiet watch over your town',
    intro: 'No password needed. We e-mail you a code, which also makes your account if you are new.',
    email: 'E-mail address',
    sendCode: 'Send code',
    checkMail: 'Check your e-mail',
    sentTo: (email) => `We sent a code to ${email}. It works for ${LIMITS.codeLifeMinutes} minutes.`,
    code: '6-digit code',
    noMail: 'If it does not arrive, look in your spam folder.',
    resend: 'Resend',
    resendIn: (seconds) => `in ${seconds} s`,
    resent: 'We sent a new code. The earlier one no longer works.',
    changeAddress: 'Change address',
    consent: 'By signing in you accept the terms of use and the privacy policy.',
  },
);
