import type { Decision } from '@machiakari/core/api/moderation';
import type { PostType } from '@machiakari/core/api/posts';
import type { Generated } from 'kysely';

export interface ModerationTables {
  decisions: {
    id: Generated<string>;
    position: Generated<number>;
    action: Decision['action'];
    reason: string | null;
    /** True of a suspension until it is lifted. */
    in_force: Generated<boolean>;
    post_id: string | null;
    post_type: PostType;
    author_id: string;
    moderator_id: string | null;
    created_at: Date;
  };
}
