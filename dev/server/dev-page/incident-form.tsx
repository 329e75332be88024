/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { randomUUID } from 'node:crypto';
import { numeric } from '@machiakari/core/api/common';
import { CATEGORY_CODES, categoryOf } from '@machiakari/core/categories';
import { pointAway } from '@machiakari/core/geo';
import type { Db } from '@machiakari/server/db/connect';
import { invalidInput } from '@machiakari/server/http/errors';
import { importRecords } from '@machiakari/server/ingest/import-file';
import type { Services } from '@machiakari/server/services';
import { z } from 'zod';
import { sampleReport } from '../sample-feed';

const formSchema = z.object({
  centre: z
    .string()
    .transform((text) => text.split(',').map(Number))
    .pipe(z.tuple([z.number(), z.number()])),
  category: z.enum(CATEGORY_CODES),
  km: numeric(z.number().min(0).max(50)),
  count: numeric(z.number().int().min(1).max(100)),
});

export function latestWatches(db: Db) {
  return db.selectFrom('watches').selectAll().orderBy('created_at', 'desc').limit(100).execute();
}

/** Publishes the form's incidents through the real importer, and says how that went. */
export async function insertNearWatch(services: Services, form: unknown): Promise<string> {
  const { data, error } = formSchema.safeParse(form);
  if (error) throw invalidInput(error);
  const {
    centre: [lat, lng],
    category,
    km,
    count,
  } = data;
  const now = services.clock();
  const records = Array.from({ length: count }, (_, position) => ({
    ...sampleReport(randomUUID(), category),
    ...pointAway({ lat, lng }, km, (position * 360) / count),
    occurredAt: now,
    publishedAt: now,
  }));
  const { added, rejections } = await importRecords(services, records);
  const refused = rejections[0] ? ` The rest were rejected: ${rejections[0].reason}.` : '';
  return `Added ${added} of ${count}: ${categoryOf(category).en}, ${km} km from the watch's centre.${refused}`;
}

export function IncidentForm({ watches }: { watches: Awaited<ReturnType<typeof latestWatches>> }) {
  return (
    <>
      <h2>Insert an incident near a watch</h2>
      {watches.length === 0 ? (
        <p class="secondary">Save a watch in the app, then reload this page.</p>
      ) : (
        <form class="card" method="post" action="/incidents">
          <label for="centre">Watch</label>
          <select id="centre" name="centre">
            {watches.map((watch) => (
              <option
                key={watch.id}
                value={`${watch.center_lat},${watch.center_lng}`}
              >{`${watch.name} (${watch.radius_km} km, ${watch.notify_mode})`}</option>
            ))}
          </select>
          <label for="category">Category</label>
          <select id="category" name="category" value="snatch_theft">
            {CATEGORY_CODES.map((code) => (
              <option key={code} value={code}>
                {categoryOf(code).en}
              </option>
            ))}
          </select>
          <label for="km">Distance from its centre, in km</label>
          <input id="km" name="km" type="number" min="0" max="50" step="any" value="1.5" required />
          <label for="count">How many at once</label>
          <input id="count" name="count" type="number" min="1" max="100" value="1" required />
          <button>Insert</button>
        </form>
      )}
    </>
  );
}
