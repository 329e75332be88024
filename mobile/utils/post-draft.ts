import { noteSchema, spotSchema, type PostContent } from '@machiakari/core/api/posts';
import { needsPhoto } from '@machiakari/core/rules/posts';
import type { OwnPost, PostDraft, QueuedPost } from '@/types/posts';
import { photoOf } from './photo-of';

export const isQueued = (post: OwnPost): post is QueuedPost => 'queuedAt' in post;

/** What the composer holds before anything is entered. */
export function untouchedDraft(post: OwnPost | undefined): PostDraft {
  if (!post) return { type: null, photo: null, spot: null, note: '', confirmed: false };
  const { type, note, lat, lng } = post;
  return { type, photo: photoOf(post), spot: { lat, lng }, note, confirmed: true };
}

/** The fields that keep a draft from being submitted, in the form's order, and its content once there are none. */
export function reviewDraft(draft: PostDraft): { lacking: (keyof PostDraft)[]; content?: PostContent } {
  const { type, confirmed } = draft;
  const spot = spotSchema.safeParse(draft.spot).data;
  const note = noteSchema.safeParse(draft.note).data;
  const present = { type, photo: draft.photo ?? !(type && needsPhoto(type)), spot, note, confirmed };
  const lacking = (Object.keys(present) as (keyof PostDraft)[]).filter((field) => !present[field]);
  return lacking.length === 0 && type && spot && note
    ? { lacking, content: { type, note, ...spot } }
    : { lacking };
}
