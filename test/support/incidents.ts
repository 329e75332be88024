import { randomUUID } from 'node:crypto';
import { beginImport, sealImport } from '@machiakari/server/incidents/import-order';

export const SHINJUKU = { lat: 35.690921, lng: 139.70025 };

/**
 * Commits finished rows as one import and returns their public ids, for tests of what comes after the importer.
 * Each row gives only the columns that matter to the test; the rest describe a snatch theft in Shinjuku an hour ago.
 */
export function storeIncidents({ services }, rows, sourceName = '警視庁') {
  const now = services.clock();
  return services.db.transaction().execute(async (tx) => {
    const importId = await beginImport(tx);
    await tx
      .insertInto('sources')
      .values({ name: sourceName })
      .onConflict((row) => row.doNothing())
      .execute();
    const source = await tx
      .selectFrom('sources')
      .select('id')
      .where('name', '=', sourceName)
      .executeTakeFirstOrThrow();
    const values = rows.map(({ towns, avatar_spec, ...given }) => {
      const row = { ...SHINJUKU, occurred_at: new Date(now - 3_600_000), published_at: now, ...given };
      const lats = [row, ...(towns ?? [])].map(({ lat }) => lat);
      const lngs = [row, ...(towns ?? [])].map(({ lng }) => lng);
      return {
        source_id: source.id,
        source_key: randomUUID(),
        content_hash: '',
        added_by: importId,
        changed_by: importId,
        is_news: true,
        category: 'snatch_theft',
        title: 'ひったくり',
        summary: '路上で、歩行者がかばんをひったくられました。',
        dated_at: row.occurred_at ?? row.published_at ?? now,
        time_precision: row.occurred_at ? 'minute' : 'unknown',
        ingested_at: now,
        extent: `(${Math.min(...lngs)},${Math.min(...lats)}),(${Math.max(...lngs)},${Math.max(...lats)})`,
        location_precision: 'point',
        prefecture: '東京都',
        municipality: '新宿区',
        municipality_code: '13104',
        place_en: 'Shinjuku, Tokyo',
        towns: towns ? JSON.stringify(towns) : null,
        avatar_spec: avatar_spec ? JSON.stringify(avatar_spec) : null,
        ...row,
      };
    });
    const ids = [];
    for (let start = 0; start < values.length; start += 1000) {
      const stored = await tx
        .insertInto('incidents')
        .values(values.slice(start, start + 1000))
        .returning('id')
        .execute();
      ids.push(...stored.map(({ id }) => String(id)));
    }
    await sealImport(tx, importId, now);
    return ids;
  });
}
