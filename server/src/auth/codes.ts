import { randomInt } from 'node:crypto';
import { codeRefusals } from '@machiakari/core/api/auth';
import type { Language } from '@machiakari/core/language';
import { LIMITS } from '@machiakari/core/limits';
import { refusals } from '@machiakari/core/refusal';
import { resendWaitSeconds, whyCodeIsClosed, wrongGuessRefusal } from '@machiakari/core/rules/codes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@machiakari/core/time';
import type { Db } from '../db/connect';
import type { Services } from '../services';
import { giveBackUses, requireAllowance, spendAllowance, type Allowance } from './allowances';
import { writeCodeMail, type CodePurpose } from './code-mail';

const MAILS: Allowance = {
  name: 'mails',
  uses: LIMITS.codesPerDay,
  windowMs: DAY_MS,
  refuse: codeRefusals.spentForToday,
};
const WRONG_GUESSES: Allowance = { ...MAILS, name: 'wrong-guesses', uses: LIMITS.wrongCodesPerDay };
/** Held while a mail is on its way, so that a double tap sends one. It lapses if the process dies meanwhile. */
const SENDING: Allowance = { name: 'sending', uses: 1, windowMs: MINUTE_MS, refuse: codeRefusals.tooSoon };

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  /** The client's network address. */
  client: string;
}

function perClient({ settings }: Services, name: string): Allowance {
  return { name, uses: settings.SIGN_IN_LIMIT_PER_HOUR, windowMs: HOUR_MS, refuse: refusals.tooManyRequests };
}

function findCode(db: Db, key: { email_hash: string; purpose: CodePurpose }) {
  return db
    .selectFrom('mailed_codes')
    .selectAll()
    .where((row) => row.and(key))
    .forUpdate()
    .executeTakeFirst();
}

/** Mails a code. It replaces the earlier one, and starts the wait for a resend, only once the mail is accepted. */
export async function mailCode(
  services: Services,
  request: CodeRequest & { language: Language },
): Promise<void> {
  const { db, keys, clock, mailer } = services;
  const { email, purpose, client, language } = request;
  const key = { email_hash: keys.hash('email', email), purpose };

  const held = await db.transaction().execute(async (tx) => {
    const now = clock();
    await spendAllowance(tx, perClient(services, 'client-mails'), keys.hash('client', client), now);
    const sending = await spendAllowance(tx, SENDING, key.email_hash, now);
    const earlier = await findCode(tx, key);
    const wait = earlier ? resendWaitSeconds(earlier.sent_at, now) : 0;
    if (wait > 0) throw codeRefusals.tooSoon(wait);
    return { sending, mail: await spendAllowance(tx, MAILS, key.email_hash, now) };
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send({ to: email, ...writeCodeMail(code, purpose, language) });
  } catch (cause) {
    await giveBackUses(db, [held.sending, held.mail]);
    throw Object.assign(codeRefusals.mailUnavailable(), { cause });
  }

  const issued = { code_hash: keys.hash('code', `${email} ${code}`), sent_at: clock(), wrong_attempts: 0 };
  await db
    .insertInto('mailed_codes')
    .values({ ...key, ...issued })
    .onConflict((row) => row.columns(['email_hash', 'purpose']).doUpdateSet(issued))
    .execute();
  await giveBackUses(db, [held.sending]);
}

/** Checks a code and, if it is right, uses it up and runs `grant` in the same transaction. */
export async function redeemCode<Granted>(
  services: Services,
  { email, purpose, client, code }: CodeRequest & { code: string },
  grant: (tx: Db, emailHash: string) => Promise<Granted>,
): Promise<Granted> {
  const { db, keys, clock } = services;
  const key = { email_hash: keys.hash('email', email), purpose };
  const budgets = [
    [perClient(services, 'client-guesses'), keys.hash('client', client)],
    [WRONG_GUESSES, key.email_hash],
  ] as const;

  const outcome = await db.transaction().execute(async (tx) => {
    const now = clock();
    for (const [budget, holder] of budgets) await requireAllowance(tx, budget, holder, now);
    const issued = await findCode(tx, key);
    if (!issued) throw codeRefusals.expired();
    const closed = whyCodeIsClosed({ sentAt: issued.sent_at, wrongAttempts: issued.wrong_attempts }, now);
    if (closed) throw closed;

    if (issued.code_hash === keys.hash('code', `${email} ${code}`)) {
      await tx
        .deleteFrom('mailed_codes')
        .where((row) => row.and(key))
        .execute();
      return { granted: await grant(tx, key.email_hash) };
    }
    const wrongAttempts = issued.wrong_attempts + 1;
    await tx
      .updateTable('mailed_codes')
      .set({ wrong_attempts: wrongAttempts })
      .where((row) => row.and(key))
      .execute();
    for (const [budget, holder] of budgets) await spendAllowance(tx, budget, holder, now);
    // Returned, since throwing here would roll the count back.
    return wrongGuessRefusal(wrongAttempts);
  });

  if (outcome instanceof Error) throw outcome;
  return outcome.granted;
}
