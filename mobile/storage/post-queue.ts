import type { PostContent } from '@machiakari/core/api/posts';
import type { MemberParts } from '@/types/app-parts';
import type { QueuedPost, Setback } from '@/types/posts';
import { databaseOf } from './database';
import { emptySlot } from './post-drafts';

const AFRESH = 'attempts = 0, due_at = 0, failure = null';

/** One member's posts on their way to the server. */
export function postQueue(parts: MemberParts, memberId: string) {
  const transact = databaseOf(parts);
  return {
    /** Oldest first. */
    all: () =>
      transact((db) =>
        db.getAllAsync<QueuedPost>(
          `select id, type, note, lat, lng, jpeg, state, attempts, due_at as dueAt, failure, revision, queued_at as queuedAt
           from queued_posts where member_id = ? order by rowid`,
          [memberId],
        ),
      ),

    /** Turns a draft into a queued post, or the draft of an edit into that post's next revision. */
    submit: (
      { id, type, note, lat, lng, jpeg }: PostContent & Pick<QueuedPost, 'id' | 'jpeg'>,
      isEdit: boolean,
    ) =>
      transact(async (db) => {
        // An edit can outlast the upload of its post, and then enters the queue anew, as a revision.
        await db.runAsync(
          `insert into queued_posts (id, member_id, type, note, lat, lng, jpeg, revision, queued_at)
           values (?, ?, ?, ?, ?, ?, ?, ?, ?)
           on conflict (id) do update set type = excluded.type, note = excluded.note, lat = excluded.lat,
             lng = excluded.lng, jpeg = excluded.jpeg, revision = revision + 1, state = 'waiting', ${AFRESH}`,
          [id, memberId, type, note, lat, lng, jpeg, isEdit ? 1 : 0, Date.now()],
        );
        await emptySlot(db, memberId, isEdit ? id : undefined);
      }),

    retry: (id: string) =>
      transact((db) =>
        db.runAsync(
          `update queued_posts set state = 'waiting', ${AFRESH} where id = ? and state = 'failed'`,
          [id],
        ),
      ),

    /** Its words and photo go at once; its id stays for the server to be told. */
    withdraw: (id: string) =>
      transact(async (db) => {
        await db.runAsync(
          `update queued_posts set state = 'withdrawn', note = '', jpeg = null, revision = revision + 1, ${AFRESH}
           where id = ?`,
          [id],
        );
        await emptySlot(db, memberId, id);
      }),

    /** Records how an attempt ended, unless the author has changed the post meanwhile. Without a setback it is done. */
    settle: ({ id, revision }: QueuedPost, setback?: Setback) =>
      transact((db) =>
        setback
          ? db.runAsync(
              'update queued_posts set state = ?, attempts = ?, due_at = ?, failure = ? where id = ? and revision = ?',
              [setback.state, setback.attempts, setback.dueAt, setback.failure, id, revision],
            )
          : db.runAsync('delete from queued_posts where id = ? and revision = ?', [id, revision]),
      ),
  };
}

/** Removes a member's drafts and queued posts from the phone, with their photos. */
export function forgetPostsOf(parts: MemberParts, memberId: string): Promise<void> {
  return databaseOf(parts)(async (db) => {
    for (const table of ['draft_fields', 'queued_posts'])
      await db.runAsync(`delete from ${table} where member_id = ?`, [memberId]);
  });
}
