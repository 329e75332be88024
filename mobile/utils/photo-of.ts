import type { Post } from '@machiakari/core/api/posts';
import type { AnyPhoto, QueuedPost } from '@/types/posts';

export function photoOf(post: Post | QueuedPost): AnyPhoto | null {
  if ('jpeg' in post) return post.jpeg ? { jpeg: post.jpeg } : null;
  return post.photoPath ? { path: post.photoPath } : null;
}
