import { DAY_MS, MINUTE_MS } from '@machiakari/core/time';
import { unlockKeys } from '@machiakari/server/auth/keys';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => void (server = await startTestServer({ duties: ['api'] })));
afterAll(() => server.stop());

const ask = (email, headers) => server.guest.post('/auth/code', { email }, headers);
const verify = (email, code = server.mail.codeFor(email)) =>
  server.guest.post('/auth/verify', { email, code });
const guessWrong = (email) => verify(email, server.mail.codeFor(email) === '000000' ? '111111' : '000000');

test('a code signs in once, however the address and the code are typed', async () => {
  await ask(' Ｈanako@Example.JP ');
  const code = server.mail.codeFor('hanako@example.jp');
  const wide = [...code].map((digit) => '０１２３４５６７８９'[digit]).join('');
  const { body } = await verify('HANAKO@example.jp', ` ${wide.slice(0, 3)}\u3000${wide.slice(3)} `);
  expect(body).toEqual({ token: expect.any(String), user: { id: expect.any(String), role: 'member' } });
  expect((await verify('hanako@example.jp', code)).body.code).toBe('code_expired');
  expect((await server.signIn('hanako@example.jp')).id).toBe(body.user.id);
});

test('an old carrier address with two dots gets its code', async () => {
  expect((await server.signIn('a..b@docomo.ne.jp')).role).toBe('member');
});

test('the mail and the refusals are in the language of the request', async () => {
  const japanese = { 'accept-language': 'ja-JP,ja;q=0.9,en;q=0.5' };
  await ask('ja@example.jp', japanese);
  expect(server.mail.mails.at(-1).subject).toBe('【まちあかり】サインインの確認コード');
  expect((await ask('no address\r\nbcc: x@example.jp', japanese)).body.message).toContain(
    'メールアドレスの形式',
  );
});

test('no address, code or token is stored as it is', async () => {
  const member = await server.signIn('private@example.jp');
  await ask(member.email);
  const tables = ['users', 'sessions', 'mailed_codes', 'allowance_uses'];
  const stored = JSON.stringify(
    await Promise.all(tables.map((table) => server.db.selectFrom(table).selectAll().execute())),
  );
  for (const secret of ['private@', member.token, `"${server.mail.codeFor(member.email)}"`, '127.0.0.1']) {
    expect(stored).not.toContain(secret);
  }
});

test('a double tap sends one mail', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => ask('double@example.jp')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 429, 429]);
  expect(server.mail.mails.filter(({ to }) => to === 'double@example.jp')).toHaveLength(1);
});

test('a failed send answers 503, starts no wait and leaves the earlier code working', async () => {
  await ask('down@example.jp');
  server.advance(MINUTE_MS);
  server.mail.refusing = true;
  const failures = [await ask('down@example.jp'), await ask('down@example.jp')];
  server.mail.refusing = false;
  expect(failures.map(({ status, body }) => [status, body.code])).toEqual(
    Array(2).fill([503, 'mail_unavailable']),
  );
  expect((await verify('down@example.jp')).status).toBe(200);
});

test('guesses made at the same moment still get only five tries', async () => {
  await ask('burst@example.jp');
  const replies = await Promise.all(Array.from({ length: 12 }, () => guessWrong('burst@example.jp')));
  expect(replies.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(4);
  expect((await verify('burst@example.jp')).body.code).toBe('too_many_attempts');
});

test("a resend does not renew an address's wrong guesses for the day", async () => {
  for (let round = 0; round < 4; round++) {
    await ask('guessed@example.jp');
    for (let guess = 0; guess < 5; guess++) await guessWrong('guessed@example.jp');
    server.advance(MINUTE_MS);
  }
  await ask('guessed@example.jp');
  expect((await verify('guessed@example.jp')).body.code).toBe('address_limit');
  server.advance(DAY_MS);
  expect((await server.signIn('guessed@example.jp')).role).toBe('member');
});

test('one client gets only its hourly share of codes, whatever address it claims to have', async () => {
  const strict = await startTestServer({ duties: ['api'], env: { SIGN_IN_LIMIT_PER_HOUR: '2' } });
  const replies = [];
  for (const n of [1, 2, 3]) {
    replies.push(
      await strict.guest.post(
        '/auth/code',
        { email: `n${n}@example.jp` },
        { 'x-forwarded-for': `192.0.2.${n}` },
      ),
    );
  }
  await strict.stop();
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
  expect(Number(replies[2].headers.get('retry-after'))).toBeGreaterThan(3500);
});

test('signing out revokes that token and no other', async () => {
  const phone = await server.signIn('two@example.jp');
  const tablet = await server.signIn('two@example.jp');
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect((await phone.post('/auth/sign-out')).status).toBe(401);
  expect((await tablet.post('/auth/sign-out')).status).toBe(204);
});

test('another APP_SECRET than the database was made with is refused', async () => {
  await expect(unlockKeys(server.db, 'x'.repeat(32))).rejects.toThrow(/APP_SECRET is not the one/);
});
