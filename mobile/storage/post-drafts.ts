import type { MemberParts, SqlDatabase } from '@/types/app-parts';
import type { PostDraft } from '@/types/posts';
import { databaseOf } from './database';

/** The slot of the post being written. The draft of an edit has its post's id for a slot. */
const NEW_POST_SLOT = 'new';

export function emptySlot(db: SqlDatabase, memberId: string, slot = NEW_POST_SLOT): Promise<unknown> {
  return db.runAsync('delete from draft_fields where member_id = ? and slot = ?', [memberId, slot]);
}

/** One draft of one member. Each field has a row of its own, so that typing does not write the photo again. */
export function storedDraft(parts: MemberParts, memberId: string, slot = NEW_POST_SLOT) {
  const transact = databaseOf(parts);
  return {
    /** Only the fields that were touched. */
    read: (): Promise<Partial<PostDraft>> =>
      transact(async (db) => {
        const rows = await db.getAllAsync<{ field: string; json: string }>(
          'select field, json from draft_fields where member_id = ? and slot = ?',
          [memberId, slot],
        );
        return Object.fromEntries(rows.map(({ field, json }) => [field, JSON.parse(json)]));
      }),

    write: (fields: Partial<PostDraft>) =>
      transact(async (db) => {
        for (const [field, value] of Object.entries(fields)) {
          await db.runAsync('insert or replace into draft_fields values (?, ?, ?, ?)', [
            memberId,
            slot,
            field,
            JSON.stringify(value),
          ]);
        }
      }),

    remove: () => transact((db) => emptySlot(db, memberId, slot)),
  };
}
