import { pageQuerySchema } from '@machiakari/core/api/common';

export function pageOf(all, query) {
  const { limit, cursor = 0 } = pageQuerySchema.parse(query);
  const end = Number(cursor) + limit;
  return { items: all.slice(Number(cursor), end), nextCursor: end < all.length ? String(end) : null };
}
