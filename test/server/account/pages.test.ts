import { MINUTE_MS } from '@machiakari/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/server';

let server;
beforeAll(async () => {
  const env = { OPERATOR_NAME: '<b>あかり</b> 町内会', OPERATOR_CONTACT: 'help@machiakari.test' };
  server = await startTestServer({ env, duties: ['api'] });
});
afterAll(() => server.stop());

const send = (fields, query = '') =>
  server.guest.post(`/account/delete${query}`, new URLSearchParams(fields));
const exists = async (member) => (await member.get('/me')).status === 200;

test.each([
  ['/terms', 'ja', '利用規約'],
  ['/terms', 'en', 'Terms of use'],
  ['/privacy', 'ja', 'プライバシーポリシー'],
  ['/privacy', 'en', 'Privacy policy'],
])('%s in %s names the operator, as text, and links to their contact', async (path, lang, title) => {
  const { body } = await server.guest.get(path, { lang });
  expect(body).toContain(`<h1>${title}</h1>`);
  expect(body).toContain('&lt;b>あかり&lt;/b> 町内会');
  expect(body).toContain('href="mailto:help@machiakari.test"');
});

test('no step of the deletion page shows whether an address has an account', async () => {
  const member = await server.signIn('known@example.jp');
  async function walk(email) {
    const replies = [await send({ email }), await send({ email })];
    const code = server.mail.codeFor(email);
    replies.push(
      await send({ email, code: code === '000000' ? '000001' : '000000' }),
      await send({ email, code }),
    );
    const mail = server.mail.mails.at(-1).text.replace(code, '');
    return [mail, ...replies.map(({ status, body }) => `${status} ${body.replaceAll(email, '')}`)];
  }
  expect(await walk('known@example.jp')).toEqual(await walk('stranger@example.jp'));
  expect(await exists(member)).toBe(false);
});

test('a sign-in code deletes nothing, and a deletion code signs no one in', async () => {
  const member = await server.signIn();
  const { email } = member;
  await server.guest.post('/auth/code', { email });
  const signInCode = server.mail.codeFor(email);
  expect((await send({ email, code: signInCode })).status).toBe(400);
  await server.guest.post('/auth/verify', { email, code: signInCode });

  await send({ email });
  expect((await server.guest.post('/auth/verify', { email, code: server.mail.codeFor(email) })).status).toBe(
    400,
  );
  expect(await exists(member)).toBe(true);
});

test('five wrong codes lock the page until a resend, and full-width typing works', async () => {
  const member = await server.signIn('typed@example.jp');
  const email = ' Ｔｙｐｅｄ＠example.jp';
  await send({ email });
  const code = server.mail.codeFor(member.email);
  for (let guess = 0; guess < 5; guess++)
    await send({ email, code: code === '000000' ? '000001' : '000000' });
  expect((await send({ email, code })).body).toContain('Too many attempts, request a new code');
  expect(await exists(member)).toBe(true);

  server.advance(MINUTE_MS);
  await send({ email, code: '', resend: '' });
  await send({
    email,
    code: server.mail.codeFor(member.email).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
  });
  expect(await exists(member)).toBe(false);
});

test("a bad address and a mail service that is down are explained in the page's language", async () => {
  const bad = await send({ email: '"><i>parent' }, '?lang=ja');
  expect(bad).toMatchObject({ status: 400, body: expect.stringContaining('形式が正しくありません') });
  expect(bad.body).toContain('value="&quot;>&lt;i>parent"');

  server.mail.refusing = true;
  const down = await send({ email: 'parent@example.jp' });
  server.mail.refusing = false;
  expect(down).toMatchObject({
    status: 503,
    body: expect.stringContaining('The mail service is unavailable'),
  });
});
