import type { CODE_SENT, SignedIn } from '@machiakari/core/api/auth';
import { LIMITS } from '@machiakari/core/limits';
import { isRefused, type Http } from './http';

/** Sees to it that a code is on its way, and returns the seconds until another may be asked for. */
export async function askForCode(http: Http, email: string, path = '/auth/code'): Promise<number> {
  try {
    return (await http.post<typeof CODE_SENT>(path, { email })).data.resendAfterSeconds;
  } catch (error) {
    // Someone who left the screen to read the mail comes back with a code that works, and must be let on to enter it.
    if (!isRefused(error) || error.code !== 'resend_too_soon') throw error;
    return error.retryAfterSeconds ?? LIMITS.codeResendSeconds;
  }
}

export async function exchangeCode(http: Http, email: string, code: string): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/verify', { email, code })).data;
}

/** Revokes the token that `http` carries. One that the server no longer knows counts as revoked. */
export async function revokeToken(http: Http): Promise<void> {
  await http.post('/auth/sign-out', {}).catch((error: unknown) => {
    if (!isRefused(error) || error.status !== 401) throw error;
  });
}
