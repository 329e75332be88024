import type { Language, Localised } from '@machiakari/core/language';
import { LIMITS } from '@machiakari/core/limits';

const PURPOSES = {
  'sign-in': { ja: 'サインイン', en: 'sign in' },
  'delete-account': { ja: 'アカウント削除', en: 'delete your account' },
  'alert-address': { ja: 'メール通知の設定', en: 'get alerts by e-mail' },
} satisfies Record<string, Localised>;

/** A code works only for what its mail said that it was for. */
export type CodePurpose = keyof typeof PURPOSES;

export function writeCodeMail(code: string, purpose: CodePurpose, language: Language) {
  const use = PURPOSES[purpose][language];
  const minutes = LIMITS.codeLifeMinutes;
  return language === 'ja'
    ? {
        subject: `【まちあかり】${use}の確認コード`,
        text: `${use}の確認コードです。\n\n${code}\n\n${minutes}分以内に入力してください。このコードは誰にも教えないでください。\nお心当たりがない場合は、このメールを破棄してください。\n\nまちあかり\n`,
      }
    : {
        subject: `Your Machiakari code to ${use}`,
        text: `Enter this code to ${use}:\n\n${code}\n\nIt works for ${minutes} minutes. Do not tell it to anyone.\nIf you did not ask for it, you can ignore this mail.\n\nMachiakari\n`,
      };
}
