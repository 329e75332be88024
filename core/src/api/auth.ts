import { z } from 'zod';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { foldTyping } from '../text';
import { saying } from './common';

const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

// The HTML pattern, because carriers in Japan issued addresses such as a..b@docomo.ne.jp that stricter ones refuse.
export const emailSchema = z
  .string()
  .max(300)
  .overwrite(foldTyping)
  .refine(
    (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    saying({
      ja: 'メールアドレスの形式が正しくありません。',
      en: 'This does not look like an e-mail address.',
    }),
  );

export const codeSchema = z
  .string()
  .max(40)
  .overwrite((code) => foldTyping(code).replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d{6}$/.test(code),
    saying({ ja: '6桁の数字を入力してください。', en: 'Enter the 6 digits of the code.' }),
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeSentSchema = z.object({ resendAfterSeconds: z.number(), expiresInSeconds: z.number() });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });

export const CODE_SENT = {
  resendAfterSeconds: LIMITS.codeResendSeconds,
  expiresInSeconds: LIMITS.codeLifeMinutes * 60,
};

export const memberSchema = z.object({ id: z.string(), role: z.enum(ROLES) });
export type Member = z.infer<typeof memberSchema>;

export const signedInSchema = z.object({ token: z.string(), user: memberSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const codeRefusals = {
  wrong: () =>
    new Refusal(400, 'wrong_code', {
      ja: 'コードが違います。メールを確かめてください。',
      en: 'That code is wrong. Check the e-mail and try again.',
    }),
  expired: () =>
    new Refusal(400, 'code_expired', {
      ja: 'コードの有効期限が切れています。新しいコードを受け取ってください。',
      en: 'That code has expired. Request a new code.',
    }),
  locked: () =>
    new Refusal(429, 'too_many_attempts', {
      ja: '入力回数が上限に達しました。新しいコードを受け取ってください。',
      en: 'Too many attempts, request a new code',
    }),
  tooSoon: (seconds: number) =>
    new Refusal(
      429,
      'resend_too_soon',
      {
        ja: `コードは送信済みです。${seconds}秒後に再送できます。`,
        en: `A code was just sent. You can ask again in ${seconds} s.`,
      },
      seconds,
    ),
  spentForToday: (seconds: number) =>
    new Refusal(
      429,
      'address_limit',
      {
        ja: 'このメールアドレスの1日の試行回数が上限に達しました。時間をおいてお試しください。',
        en: 'This address has been tried too often in one day. Try again later.',
      },
      seconds,
    ),
  mailUnavailable: () =>
    new Refusal(503, 'mail_unavailable', {
      ja: '現在メールを送信できません。しばらくしてからお試しください。',
      en: 'The mail service is unavailable. Please try again later.',
    }),
};
