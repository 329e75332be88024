import type { Page } from '@machiakari/core/api/common';
import { refusals } from '@machiakari/core/refusal';
import type { z } from 'zod';

/** The sort key of the last row that the client has, or null for the first page. */
export function readCursor<Key extends z.ZodType>(cursor: string | undefined, key: Key): z.infer<Key> | null {
  if (cursor === undefined) return null;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refusals.invalid({
      ja: 'cursor には前の応答の nextCursor を指定してください。',
      en: 'cursor must be the nextCursor of an earlier reply.',
    });
  }
}

/** Makes a page out of rows that were fetched with `limit + 1`: the extra row shows that there are more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
