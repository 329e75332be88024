import { randomUUID } from 'node:crypto';
import {
  alertSettingsChangeSchema,
  DEFAULT_TIME_ZONE,
  deviceSchema,
  inboxQuerySchema,
  readRequestSchema,
} from '@machiakari/core/api/notifications';
import {
  newWatchSchema,
  WATCH_DEFAULTS,
  watchChangeSchema,
  watchRefusals,
} from '@machiakari/core/api/watches';
import { LIMITS } from '@machiakari/core/limits';
import { refusals } from '@machiakari/core/refusal';
import { BUNDLE_WINDOW_MS, composeAlerts } from '@machiakari/core/rules/alerts';
import { incidentMatcher } from '@machiakari/core/rules/incident-filter';
import { badgeOf, searchOf } from '@machiakari/core/rules/watches';
import { pageOf } from './paging';

export function fakeWatches({ now, incidents }) {
  let watches = [];
  let notifications = [];
  let round = 0;
  /** The round in which each incident that is news arrived, and the last one that each watch has seen. */
  const arrivals = new Map();
  const seen = new Map();
  const settings = new Map();
  const devices = new Map();

  const matches = (watch) => incidentMatcher(searchOf(watch), now());
  const resultsOf = (watch) =>
    [...incidents.values()]
      .filter(matches(watch))
      .sort((a, b) => b.datedAt.localeCompare(a.datedAt) || b.id - a.id);
  const unseenOf = (watch) => resultsOf(watch).filter(({ id }) => arrivals.get(id) > seen.get(watch.id));
  const counted = (watch) => ({ ...watch, unseenCount: unseenOf(watch).length });
  const watchesOf = (user) => watches.filter(({ userId }) => userId === user.id);
  const settingsOf = (user) => ({
    timeZone: DEFAULT_TIME_ZONE,
    quietHours: null,
    address: null,
    ...settings.get(user.id),
  });

  function own(user, id) {
    const watch = watchesOf(user).find((one) => one.id === id);
    if (!watch) throw refusals.notFound();
    return watch;
  }

  function onPublish(news) {
    round++;
    for (const incident of news) {
      arrivals.set(incident.id, round);
      const reached = watches.filter((watch) => watch.notifyMode !== 'off' && matches(watch)(incident));
      for (const userId of new Set(reached.map((watch) => watch.userId))) {
        const theirs = reached.filter((watch) => watch.userId === userId);
        const watchIds = theirs
          .filter(
            (watch) => watch.notifyMode === 'push' && !watch.quietCategories.includes(incident.category),
          )
          .map(({ id }) => id);
        const row = {
          id: randomUUID(),
          userId,
          watchId: watchIds[0] ?? theirs[0].id,
          incidentId: incident.id,
        };
        notifications.push({ ...row, sentAt: now(), readAt: null, round, watchIds });
      }
    }
  }

  const routes = {
    'GET /watches': ({ member, query }) => pageOf(watchesOf(member()).map(counted), query),
    'GET /watches/:id': ({ member }, id) => counted(own(member(), id)),

    'POST /watches'({ member, body }) {
      if (watchesOf(member()).length >= LIMITS.watches) throw watchRefusals.tooMany();
      const times = { createdAt: now(), updatedAt: now(), lastSeenAt: now() };
      const watch = {
        id: randomUUID(),
        userId: member().id,
        place: null,
        ...times,
        ...WATCH_DEFAULTS,
        ...newWatchSchema.parse(body),
      };
      watches.push(watch);
      seen.set(watch.id, round);
      return [201, counted(watch)];
    },

    'PUT /watches/:id': ({ member, body }, id) =>
      counted(Object.assign(own(member(), id), watchChangeSchema.parse(body), { updatedAt: now() })),

    'DELETE /watches/:id': ({ member }, id) => void watches.splice(watches.indexOf(own(member(), id)), 1),

    'GET /watches/:id/incidents'({ member, query }, id) {
      const watch = own(member(), id);
      return { ...pageOf(resultsOf(watch), query), unseen: query.cursor ? [] : unseenOf(watch), asOf: round };
    },

    'POST /watches/:id/seen'({ member, query }, id) {
      const watch = Object.assign(own(member(), id), { lastSeenAt: now() });
      seen.set(id, Math.max(seen.get(id), Math.min(round, query.asOf ?? round)));
      return counted(watch);
    },

    'GET /notifications'({ member, query }) {
      const user = member();
      const { since, cursor } = inboxQuerySchema.parse(query);
      const all = notifications
        .map((row) => ({ ...row, incident: incidents.get(row.incidentId) }))
        .filter(({ userId, incident }) => userId === user.id && incident.status !== 'withdrawn');
      const items = all
        .filter((row) => row.round > (since ?? 0))
        .map(({ round, watchIds, ...item }) => ({
          ...item,
          watchName: watches.find(({ id }) => id === item.watchId)?.name ?? null,
        }));
      const listener = {
        since: Number(since ?? all.findLast(({ sentAt }) => now() - sentAt >= BUNDLE_WINDOW_MS)?.round ?? 0),
        now: now(),
        language: user.language,
        watches: watchesOf(user),
      };
      return {
        ...pageOf(items.reverse(), query),
        alerts: !cursor
          ? composeAlerts(
              all.filter(({ watchIds }) => watchIds.length > 0),
              listener,
            )
          : [],
        badge: badgeOf(watchesOf(user).map(counted)),
        unread: all.filter(({ readAt }) => !readAt).length,
        since: String(round),
      };
    },

    'POST /notifications/read'({ member, body }) {
      const { id } = member();
      const { incidentId, upTo } = readRequestSchema.parse(body);
      for (const row of notifications) {
        if (row.userId === id && (row.incidentId === incidentId || row.round <= upTo)) row.readAt ??= now();
      }
    },

    'POST /devices': ({ member, body }) => void devices.set(deviceSchema.parse(body).deviceId, member().id),

    'GET /alert-settings': ({ member }) => settingsOf(member()),

    'PATCH /alert-settings'({ member, body }) {
      settings.set(member().id, { ...settingsOf(member()), ...alertSettingsChangeSchema.parse(body) });
      return settingsOf(member());
    },
  };

  function onAccountDeleted(id) {
    watches = watches.filter(({ userId }) => userId !== id);
    notifications = notifications.filter(({ userId }) => userId !== id);
  }
  return { routes, onPublish, onAccountDeleted, controls: { devices } };
}
