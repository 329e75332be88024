import type { Member } from '../api/auth';
import { postRefusals } from '../api/post-refusals';
import type { PostChange, PostContent, PostStatus, PostType } from '../api/posts';
import { LIMITS } from '../limits';
import { refusals } from '../refusal';

export function needsPhoto(type: PostType): boolean {
  return type !== 'unsafe_place';
}

/** The author and moderators see a post whatever its status, and the reason for that status. */
export function isInsider(viewer: Member | null, authorId: string): boolean {
  return viewer?.id === authorId || viewer?.role === 'moderator';
}

/** Throws unless the member can flag this post or block its author. */
export function requireOthersPublicPost(member: Member, authorId: string, status: PostStatus): void {
  if (member.id === authorId) throw postRefusals.own();
  if (status !== 'visible') throw refusals.notFound();
}

export function statusWithFlags(flagCount: number): PostStatus {
  return flagCount >= LIMITS.flagsToHold ? 'pending' : 'visible';
}

type WithPhoto = PostContent & { photo: string | null };

/** The post after its author's edit, or null if that changes nothing. Throws if the edit is not allowed. */
export function afterEdit(
  post: WithPhoto & { status: PostStatus },
  change: PostChange,
  newPhoto: string | null,
): WithPhoto | null {
  if (post.status === 'hidden') throw postRefusals.hidden();
  const { type = post.type, note = post.note, lat = post.lat, lng = post.lng } = change;
  const edited = { type, note, lat, lng, photo: newPhoto ?? (change.removePhoto ? null : post.photo) };
  if (needsPhoto(type) && !edited.photo) throw postRefusals.photoNeeded();
  const fields = Object.keys(edited) as (keyof WithPhoto)[];
  return fields.some((field) => edited[field] !== post[field]) ? edited : null;
}
