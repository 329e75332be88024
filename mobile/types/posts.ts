import type { Post, PostContent, PostType } from '@machiakari/core/api/posts';
import type { LatLng } from '@machiakari/core/geo';
import type { Jpeg } from './photos';

/** A photo that is still on the phone, or one on the server. */
export type AnyPhoto = { jpeg: Jpeg } | { path: string };

/** What the composer holds. */
export interface PostDraft {
  type: PostType | null;
  photo: AnyPhoto | null;
  spot: LatLng | null;
  note: string;
  confirmed: boolean;
}

/** A submitted post that the server has not acknowledged. */
export interface QueuedPost extends PostContent {
  id: string;
  jpeg: Jpeg | null;
  /** A withdrawn one was deleted by its author, and stays until the server is known not to have it. */
  state: 'waiting' | 'failed' | 'withdrawn';
  attempts: number;
  /** When to try next, in milliseconds. */
  dueAt: number;
  /** Why the last attempt failed. */
  failure: string | null;
  /** Counts the author's changes since it was queued. */
  revision: number;
  queuedAt: number;
}

/** Where a post stands after an attempt that did not get it through. */
export type Setback = Pick<QueuedPost, 'state' | 'attempts' | 'dueAt' | 'failure'>;

/** A post of the member's own, wherever it is. */
export type OwnPost = Post | QueuedPost;

/** What every dialog takes that asks before something is done to a post. */
export interface PostQuestionProps<Subject = Post> {
  post: Subject;
  onClose: () => void;
  onDone: () => void;
}
