import type { Objection, PostStatus, PostType } from '@machiakari/core/api/posts';
import type { Localised } from '@machiakari/core/language';
import type { Generated } from 'kysely';

export interface PostTables {
  posts: {
    id: string;
    user_id: string;
    type: PostType;
    note: string;
    /** Its name in the photo store. */
    photo: string | null;
    lat: number;
    lng: number;
    near: Localised | null;
    status: Generated<PostStatus>;
    /** Sorts posts of one status in the moderation queue. Null until a flag or a Hide, and again after Restore. */
    queue_order: number | null;
    moderation_reason: string | null;
    created_at: Date;
    /** Only the author's edits move it. */
    updated_at: Date;
  };
  /** Remembered so that an upload which is sent again cannot bring its post back. */
  deleted_posts: { id: string; user_id: string };
  flags: {
    post_id: string;
    user_id: string;
    reason: Objection;
    /** By a Restore. The flag no longer counts, but stays to keep its member from flagging again. */
    dismissed: boolean;
    /** Whether the post was edited since the flag was raised or, once dismissed, since then. */
    edited_since: boolean;
    created_at: Date;
  };
  blocks: {
    id: Generated<string>;
    user_id: string;
    author_id: string;
    post_type: PostType;
    created_at: Date;
  };
}
