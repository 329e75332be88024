import { foldTyping } from '@machiakari/core/text';
import type { Db } from '../db/connect';
import { listCategories } from '../incidents/categories';

/** The categories in the database, which an operator may have added to. */
export async function loadCategoryNames(db: Db) {
  const categories = await listCategories(db);
  const fold = (name: string) => foldTyping(name).replace(/[\s-]+/g, '_');
  const byName = new Map(
    (['labelEn', 'labelJa', 'code'] as const).flatMap((field) =>
      categories.map((category) => [fold(category[field]), category] as const),
    ),
  );
  return {
    codes: categories.map(({ code }) => code),
    /** By code, or by its label in either language. */
    find: (name: string) => byName.get(name) ?? byName.get(fold(name)),
  };
}

export type CategoryNames = Awaited<ReturnType<typeof loadCategoryNames>>;
