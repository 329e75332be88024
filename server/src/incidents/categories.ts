import type { Category } from '@machiakari/core/api/incidents';
import { CATEGORY_CODES, categoryOf } from '@machiakari/core/categories';
import type { Db } from '../db/connect';

/** Adds the categories that this release knows, and leaves alone any that the operator has added or changed. */
export async function addKnownCategories(db: Db): Promise<void> {
  const rows = CATEGORY_CODES.map((code, position) => {
    const { ja, en } = categoryOf(code);
    return { code, position, label_ja: ja, label_en: en, icon: code };
  });
  await db
    .insertInto('categories')
    .values(rows)
    .onConflict((row) => row.doNothing())
    .execute();
}

export function listCategories(db: Db): Promise<Category[]> {
  return db
    .selectFrom('categories')
    .select(['code', 'label_ja as labelJa', 'label_en as labelEn', 'icon', 'active'])
    .orderBy('position')
    .orderBy('code')
    .execute();
}
