import { pointAway } from '@machiakari/core/geo';
import { DAY_MS, MINUTE_MS } from '@machiakari/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publish } from '../../support/publish';
import { HOME, kmFromHome, saveWatch, startPolling, unseenCounts } from '../../support/watches';
import { bruteForceModel } from './model';
import { alertingScene, matchWaiting } from './support';

let now = Date.parse('2025-06-02T03:00:00Z');
const scene = alertingScene({ clock: () => new Date(now), duties: ['api'] });

const CATEGORIES = ['snatch_theft', 'fraud', 'fire'];
const mostly = (usual, rare) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, rare);
const settings = fc.record({
  radiusKm: fc.constantFrom(0.5, 1, 2, 10),
  categories: mostly([], fc.subarray(CATEGORIES)),
  quietCategories: mostly([], fc.subarray(CATEGORIES)),
  notifyMode: fc.constantFrom('push', 'push', 'push', 'badge', 'off'),
});
const record = fc.record({
  near: fc.nat(),
  // Kilometres beyond that watch's edge: well inside, a metre to either side of it, or well outside.
  beyond: fc.constantFrom(-0.5, -0.2, -0.001, 0.001, 3),
  bearing: fc.constantFrom(0, 45, 90, 180, 200, 270),
  category: fc.constantFrom(...CATEGORIES),
  history: mostly(false, fc.boolean()),
});
const stepOf = (kind, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), which: fc.nat(), ...fields }),
});
const saving = stepOf('save', 2, { settings });
const steps = fc.array(
  fc.oneof(
    saving,
    stepOf('edit', 1, { settings }),
    stepOf('open', 2),
    stepOf('poll', 4),
    stepOf('wait', 3, { ms: fc.constantFrom(MINUTE_MS, 5 * MINUTE_MS, 10 * MINUTE_MS - 1, 10 * MINUTE_MS) }),
    stepOf('add', 8, { records: fc.array(record, { minLength: 1, maxLength: 6 }) }),
    stepOf('change', 3, { record, how: fc.constantFrom('repeat', 'move', 'withdraw') }),
  ),
  { minLength: 15, maxLength: 30 },
);

async function play(script, seen) {
  const { server } = scene;
  const member = await server.signIn();
  const poll = await startPolling(member);
  const model = bruteForceModel();
  const sent = [];
  const watchAt = (which) => model.watches[which % model.watches.length];

  function placed({ near, beyond, bearing, category }) {
    const { centerLat: lat, centerLng: lng, radiusKm } = watchAt(near);
    const spot = pointAway({ lat, lng }, radiusKm + beyond, bearing);
    return { lat: Number(spot.lat.toFixed(6)), lng: Number(spot.lng.toFixed(6)), category, withdrawn: false };
  }

  async function send(records) {
    const longAgo = new Date(now - 31 * DAY_MS).toISOString();
    const ids = await publish(
      server,
      records.map(({ history, ...one }) =>
        history ? { ...one, publishedAt: longAgo, occurredAt: longAgo } : one,
      ),
    );
    await matchWaiting(server);
    model.import(
      records.map((one, position) => ({ ...one, id: ids[position] })),
      now,
    );
  }

  const actions = {
    async save({ settings, which }) {
      const { lat, lng } = kmFromHome((which % 4) * 0.7, which % 360);
      now++;
      model.save(
        await saveWatch(member, {
          ...HOME,
          ...settings,
          name: `W${model.watches.length}`,
          centerLat: lat,
          centerLng: lng,
        }),
      );
    },
    edit: ({ settings, which }) =>
      member.put(`/watches/${Object.assign(watchAt(which), settings).id}`, settings),
    async open({ which }) {
      model.open(watchAt(which));
      await member.post(`/watches/${watchAt(which).id}/seen`);
    },
    wait: ({ ms }) => (now += ms),
    async add({ records }) {
      for (const one of records)
        sent.push({ ...placed(one), history: one.history, id: `${member.id}-${sent.length}` });
      await send(sent.slice(-records.length));
    },
    async change({ which, record, how }) {
      if (sent.length === 0) return;
      // The model cannot take back an alert that it has raised, as the server does until the device has fetched it.
      if (how !== 'repeat') await actions.poll();
      const change = { repeat: {}, move: placed(record), withdraw: { withdrawn: true } }[how];
      await send([Object.assign(sent[which % sent.length], change)]);
    },
    async poll() {
      const { ids, alerts, badge, unread } = await poll();
      const told = alerts.map((alert) => alert.incidentId ?? alert.title);
      expect({
        ids: ids.sort(),
        alerts: told.sort(),
        counts: await unseenCounts(member),
        badge,
        unread,
      }).toEqual(model.poll());
      for (const alert of alerts) seen[alert.incidentId ? 'singles' : 'bundles']++;
    },
  };
  for (const step of [...script, { kind: 'poll' }]) await actions[step.kind](step);
}

test(
  'random watches, imports, opens and polls agree with a brute-force model',
  { timeout: 180_000 },
  async () => {
    const seen = { singles: 0, bundles: 0 };
    await fc.assert(
      fc.asyncProperty(saving.arbitrary, steps, (first, rest) => play([first, ...rest], seen)),
      { numRuns: 25 },
    );
    expect(Math.min(seen.singles, seen.bundles)).toBeGreaterThan(10);
  },
);
