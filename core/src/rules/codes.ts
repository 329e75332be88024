import { codeRefusals } from '../api/auth';
import { LIMITS } from '../limits';
import type { Refusal } from '../refusal';
import { MINUTE_MS, SECOND_MS } from '../time';

interface IssuedCode {
  sentAt: Date;
  wrongAttempts: number;
}

/** Seconds until another code may be sent; zero once it may. */
export function resendWaitSeconds(sentAt: Date, now: Date): number {
  return Math.max(0, Math.ceil(LIMITS.codeResendSeconds - (now.getTime() - sentAt.getTime()) / SECOND_MS));
}

/** Why this code takes no more guesses, not even the right one. */
export function whyCodeIsClosed({ sentAt, wrongAttempts }: IssuedCode, now: Date): Refusal | null {
  if (wrongAttempts >= LIMITS.codeAttempts) return codeRefusals.locked();
  return now.getTime() - sentAt.getTime() > LIMITS.codeLifeMinutes * MINUTE_MS
    ? codeRefusals.expired()
    : null;
}

/** The answer to a wrong guess, which `wrongAttempts` already counts. */
export function wrongGuessRefusal(wrongAttempts: number): Refusal {
  return wrongAttempts >= LIMITS.codeAttempts ? codeRefusals.locked() : codeRefusals.wrong();
}
