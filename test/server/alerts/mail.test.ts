import { DAY_MS, HOUR_MS, MINUTE_MS } from '@machiakari/core/time';
import { sendDueMail } from '@machiakari/server/alerts/mail/send';
import { beforeEach, expect, test } from 'vitest';
import { publish } from '../../support/publish';
import { saveWatch } from '../../support/watches';
import { alertingScene, matchWaiting } from './support';

const NOON = Date.parse('2025-06-02T12:00:00+09:00');
let now = NOON;
let address;
let addressProof;
// Without a worker, so that "nothing was sent" is known and not waited for.
const scene = alertingScene({ clock: () => new Date(now), duties: ['api'] });

beforeEach(async () => {
  const { server, member } = scene;
  now = NOON;
  address = `alerts.${member.email}`;
  await member.post('/alert-address/code', { email: address });
  ({ addressProof } = (
    await member.post('/alert-address/verify', { email: address, code: server.mail.codeFor(address) })
  ).body);
});

const mailingWatch = (change = {}) =>
  saveWatch(scene.member, { emailMode: 'instant', addressProof, ...change });
const storedAddresses = () => scene.server.db.selectFrom('alert_addresses').selectAll().execute();

async function arrive(...records) {
  const ids = await publish(scene.server, records);
  await matchWaiting(scene.server);
  return ids;
}

/** What two workers at once send after this much time. */
async function sentAfter(ms) {
  const { services, mail } = scene.server;
  const before = mail.mails.length;
  now += ms;
  await Promise.all([sendDueMail(services), sendDueMail(services)]);
  return mail.mails.slice(before);
}

test('a match is mailed once, however many watches it is in, and a quiet category is not', async () => {
  await mailingWatch({ categories: [], quietCategories: ['fraud'] });
  await mailingWatch({ name: 'School', emailMode: 'digest' });
  const [id] = await arrive({}, { category: 'fraud' });
  expect(await sentAfter(0)).toMatchObject([
    {
      to: address,
      subject: 'Machiakari: Snatch theft · Home area',
      text: expect.stringContaining(`/app/incident/${id}\n`),
    },
  ]);
  expect(await sentAfter(DAY_MS)).toEqual([]);
});

test('the digest comes at seven in the member’s zone, without what was withdrawn or is no longer wanted', async () => {
  await scene.member.patch('/alert-settings', { timeZone: 'Europe/London' });
  await mailingWatch({ emailMode: 'digest' });
  const fires = await mailingWatch({ emailMode: 'digest', categories: ['fire'] });
  await arrive({}, { id: 'mistake' }, { category: 'fire' });
  await arrive({}, { id: 'mistake', withdrawn: true });
  await scene.member.put(`/watches/${fires.id}`, { emailMode: 'off' });
  expect(await sentAfter(3 * HOUR_MS - 1)).toEqual([]);
  expect(await sentAfter(1)).toMatchObject([{ subject: 'Machiakari: 2 new in Home area' }]);
  expect(await sendDueMail(scene.server.services)).toBe(false);
});

test('mail waits out quiet hours, except for a weather warning', async () => {
  await scene.member.patch('/alert-settings', { quietHours: { from: '09:00', until: '17:00' } });
  await mailingWatch({ categories: [], notifyMode: 'badge' });
  await arrive({}, {}, { category: 'weather_disaster' });
  expect(await sentAfter(0)).toMatchObject([{ subject: expect.stringContaining('Weather') }]);
  expect(await sentAfter(5 * HOUR_MS)).toMatchObject([{ subject: 'Machiakari: 2 new in Home area' }]);
});

test('mail that is turned away is retried at growing intervals, for three days', async () => {
  const { mail } = scene.server;
  await mailingWatch();
  await arrive({});
  mail.refusing = true;
  await sentAfter(0);
  await sentAfter(MINUTE_MS);
  mail.refusing = false;
  expect(await sentAfter(MINUTE_MS)).toHaveLength(0);
  expect(await sentAfter(MINUTE_MS)).toHaveLength(1);
  await arrive({});
  expect(await sentAfter(3 * DAY_MS + 1)).toHaveLength(0);
});

test('the address is stored encrypted, and only while a watch uses it', async () => {
  const { member } = scene;
  await saveWatch(member, { addressProof });
  expect(await storedAddresses()).toEqual([]);
  const first = await mailingWatch();
  const second = await saveWatch(member, { emailMode: 'digest' });
  expect(JSON.stringify(await storedAddresses())).not.toContain('example.jp');
  await member.delete(`/watches/${first.id}`);
  expect((await member.get('/alert-settings')).body.address).toBe(address);
  await member.put(`/watches/${second.id}`, { emailMode: 'off' });
  expect(await storedAddresses()).toEqual([]);
});

test('a proof works only whole, for its own member, and for a day', async () => {
  const refusal = 'Confirm an address';
  await expect(
    saveWatch(await scene.server.signIn(), { emailMode: 'instant', addressProof }),
  ).rejects.toThrow(refusal);
  await expect(mailingWatch({ addressProof: addressProof.slice(0, 20) })).rejects.toThrow(refusal);
  now += DAY_MS + 1;
  await expect(mailingWatch()).rejects.toThrow(refusal);
});

test.each([URLSearchParams, FormData])(
  'following the unsubscribe link only asks, and one POST stops all mail (%#)',
  async (Form) => {
    const { server, member } = scene;
    await mailingWatch();
    await mailingWatch({ emailMode: 'digest' });
    await arrive({});
    const [{ headers, text }] = await sentAfter(0);
    const link = headers['list-unsubscribe'].slice(1, -1);
    expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
    expect(text).toContain(link);

    expect((await server.guest.get(link)).body).toContain('Stop alerts by e-mail?');
    expect(await storedAddresses()).toHaveLength(1);
    await arrive({});
    const form = new Form();
    form.set('List-Unsubscribe', 'One-Click');
    expect((await server.guest.post(link, form)).body).toContain('You are unsubscribed');
    expect(await sentAfter(DAY_MS)).toEqual([]);
    expect(await storedAddresses()).toEqual([]);
    expect((await member.get('/watches')).body.items).toMatchObject([
      { emailMode: 'off' },
      { emailMode: 'off' },
    ]);
    expect((await server.guest.post(link, form)).body).toContain('This link is not in use');
  },
);
