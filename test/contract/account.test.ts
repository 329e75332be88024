import { accountSchema, operatorSchema } from '@machiakari/core/api/account';
import { expect, test } from 'vitest';
import { onBothBackends } from './backends';

onBothBackends((api) => {
  test('a member reads their own account, which does not hold their address', async () => {
    const member = await api.signInModerator('parent@example.jp');
    const { body } = await member.get('/me');
    expect(accountSchema.parse(body)).toMatchObject({ id: member.id, role: 'moderator', pushDeviceIds: [] });
    expect(JSON.stringify(body)).not.toContain('example.jp');
    expect((await member.get('/me/export')).body.account).toEqual(body);
    expect((await api.guest.get('/me')).status).toBe(401);
  });

  test('the language is that of the first sign-in until the member changes it', async () => {
    const member = await api.signIn('parent@example.jp', { 'accept-language': 'ja' });
    expect((await member.get('/me')).body.language).toBe('ja');
    expect((await member.patch('/me', { language: 'fr' })).status).toBe(400);
    await member.patch('/me', { language: 'en', role: 'moderator' });
    expect((await member.get('/me')).body).toMatchObject({ language: 'en', role: 'member' });
  });

  test('after deletion the token is dead, and the same address starts afresh', async () => {
    const member = await api.signIn('parent@example.jp');
    const [id] = await api.publish([{}]);
    await member.put(`/clips/${id}`);
    expect((await member.delete('/me')).status).toBe(204);
    expect((await member.get('/me')).status).toBe(401);

    const anew = await api.signIn('parent@example.jp');
    expect(anew.id).not.toBe(member.id);
    expect((await anew.get('/clips')).body.items).toEqual([]);
  });

  test('anyone can learn who runs the service', async () => {
    expect(operatorSchema.parse((await api.guest.get('/operator')).body).contact).toContain('@');
  });
});
