import { instantSchema } from '@machiakari/core/api/common';
import type { InboxItem, InboxPage, InboxQuery } from '@machiakari/core/api/notifications';
import { BUNDLE_WINDOW_MS, composeAlerts } from '@machiakari/core/rules/alerts';
import { badgeOf } from '@machiakari/core/rules/watches';
import { z } from 'zod';
import type { Viewer } from '../auth/sessions';
import { readCursor, toPage } from '../db/paging';
import type { Services } from '../services';
import { countedWatches } from '../watches/queries';
import { alertCauses } from './causes';
import { countUnread, listInbox } from './inbox';
import { latestRound, roundsBetween, roundSentBy } from './rounds';

/** Later pages end at the same round as the first, so the `since` of any of them skips nothing. */
const cursorSchema = z.object({ upTo: z.number().int(), after: z.tuple([instantSchema, z.number().int()]) });

/** A member's Inbox and counts, and the alerts of the current window. With `since`, only what is new, and its alerts. */
export async function pollNotifications(
  services: Services,
  { id: userId, language }: Pick<Viewer, 'id' | 'language'>,
  query: InboxQuery,
): Promise<InboxPage> {
  const { db, clock } = services;
  const cursor = readCursor(query.cursor, cursorSchema);
  const upTo = cursor?.upTo ?? (await latestRound(db));
  const everything = query.since === undefined;
  const since = everything
    ? await roundSentBy(db, new Date(clock().getTime() - BUNDLE_WINDOW_MS))
    : Number(query.since);
  const span = await roundsBetween(db, since, upTo);

  const [items, causes, watches, unread] = await Promise.all([
    everything || span
      ? listInbox(db, userId, {
          ...(!everything && span),
          upTo,
          after: cursor?.after,
          limit: query.limit + 1,
        })
      : [],
    span && !cursor ? alertCauses(services, userId, span) : [],
    countedWatches(db, userId).select(['id', 'name', 'notify_mode as notifyMode']).execute(),
    countUnread(db, userId),
  ]);

  const cursorAt = (item: InboxItem) => ({ upTo, after: [item.sentAt, Number(item.incidentId)] });
  return {
    ...toPage(items, query.limit, cursorAt, (item) => item),
    alerts: span ? composeAlerts(causes, { since: span.since, now: clock(), language, watches }) : [],
    badge: badgeOf(watches),
    unread,
    since: String(upTo),
  };
}
