import { signedInSchema } from '@machiakari/core/api/auth';
import { MINUTE_MS } from '@machiakari/core/time';
import { expect, test } from 'vitest';
import { onBothBackends } from './backends';

const email = 'parent@example.jp';

onBothBackends((api) => {
  const ask = () => api.guest.post('/auth/code', { email });
  const verify = (code = api.codeFor(email)) => api.guest.post('/auth/verify', { email, code });

  test('the mailed code gives a token and the user within ten minutes', async () => {
    await ask();
    api.advance(9 * MINUTE_MS);
    expect(signedInSchema.parse((await verify()).body).user.role).toBe('member');
  });

  test('the code expires after ten minutes', async () => {
    await ask();
    api.advance(10 * MINUTE_MS + 1);
    expect(await verify()).toMatchObject({ status: 400, body: { code: 'code_expired' } });
  });

  test('a resend has to wait 60 seconds', async () => {
    await ask();
    expect(await ask()).toMatchObject({ status: 429, body: { code: 'resend_too_soon' } });
    api.advance(MINUTE_MS);
    expect((await ask()).status).toBe(200);
  });

  test('the fifth wrong code locks the request until a new code is sent', async () => {
    await ask();
    const wrong = api.codeFor(email) === '000000' ? '000001' : '000000';
    for (let guess = 1; guess < 5; guess++) expect((await verify(wrong)).body.code).toBe('wrong_code');
    for (const code of [wrong, api.codeFor(email)]) {
      expect((await verify(code)).body.message).toBe('Too many attempts, request a new code');
    }
    api.advance(MINUTE_MS);
    await ask();
    expect((await verify()).status).toBe(200);
  });

  test('a mail service that is down gives 503', async () => {
    api.mail.refusing = true;
    expect(await ask()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  test('a token that has signed out gets 401', async () => {
    const member = await api.signIn();
    expect((await member.post('/auth/sign-out')).status).toBe(204);
    expect(await member.post('/auth/sign-out')).toMatchObject({
      status: 401,
      body: { code: 'sign_in_needed' },
    });
  });
});
