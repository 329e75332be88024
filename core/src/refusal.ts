import type { Language, Localised } from './language';

/** A request that is turned down on purpose, with words fit to show to the person who made it. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly text: Localised;
  readonly retryAfterSeconds: number | undefined;

  constructor(status: number, code: string, text: Localised, retryAfterSeconds?: number) {
    super(text.en);
    this.status = status;
    this.code = code;
    this.text = text;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  bodyIn(language: Language) {
    return { code: this.code, message: this.text[language] };
  }
}

export const refusals = {
  invalid: (detail: Localised) => new Refusal(400, 'invalid_request', detail),
  signInNeeded: () =>
    new Refusal(401, 'sign_in_needed', { ja: 'サインインしてください。', en: 'Please sign in.' }),
  moderatorsOnly: () =>
    new Refusal(403, 'moderators_only', {
      ja: 'この操作はモデレーターだけが行えます。',
      en: 'Only moderators can do this.',
    }),
  notFound: () =>
    new Refusal(404, 'not_found', {
      ja: '見つかりませんでした。削除された可能性があります。',
      en: 'This was not found. It may have been removed.',
    }),
  tooLarge: () =>
    new Refusal(413, 'too_large', { ja: '送信内容が大きすぎます。', en: 'The request is too large.' }),
  tooManyRequests: (retryAfterSeconds: number) =>
    new Refusal(
      429,
      'too_many_requests',
      {
        ja: 'アクセスが多すぎます。少し待ってからお試しください。',
        en: 'Too many requests. Wait a little and try again.',
      },
      retryAfterSeconds,
    ),
  unavailable: () =>
    new Refusal(503, 'unavailable', {
      ja: '一時的に利用できません。少し待ってからお試しください。',
      en: 'The service is unavailable for the moment. Try again shortly.',
    }),
  failed: () =>
    new Refusal(500, 'server_error', {
      ja: 'サーバーで問題が起きました。もう一度お試しください。',
      en: 'Something went wrong on the server. Please try again.',
    }),
};
