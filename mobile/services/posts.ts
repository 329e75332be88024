import type { Page } from '@machiakari/core/api/common';
import {
  POST_LIMITS,
  type Block,
  type Objection,
  type Post,
  type PostContent,
  type PostListQuery,
} from '@machiakari/core/api/posts';
import { SECOND_MS } from '@machiakari/core/time';
import type { PhotoSource } from '@/types/photos';
import type { AnyPhoto } from '@/types/posts';
import { unlessGone, type Http } from './http';

export async function fetchPosts(http: Http, params: Partial<PostListQuery>, signal: AbortSignal) {
  return (await http.get<Page<Post>>('/posts', { params, signal })).data;
}

export async function fetchOwnPosts(http: Http, cursor: string | undefined, signal: AbortSignal) {
  return (await http.get<Page<Post>>('/me/posts', { params: { cursor }, signal })).data;
}

export async function fetchPost(http: Http, id: string, signal: AbortSignal) {
  return (await http.get<Post>(`/posts/${encodeURIComponent(id)}`, { signal })).data;
}

export interface Uplink {
  http: Http;
  photos: PhotoSource;
}

interface Submission extends PostContent {
  id: string;
  photo: AnyPhoto | null;
}

function sendForm(
  { http, photos }: Uplink,
  method: 'POST' | 'PUT',
  url: string,
  post: Submission,
  extra: object,
) {
  const { type, note, lat, lng, photo } = post;
  const data = new FormData();
  for (const [name, value] of Object.entries({ type, note, lat, lng, confirmed: true, ...extra }))
    data.append(name, String(value));
  if (!photo || 'path' in photo) return http.request<Post>({ method, url, data });

  return photos.asFormFile(photo.jpeg, (file) => {
    data.append('photo', file);
    // On a throttled line a photo takes longer than the usual time-out, however often it is tried.
    return http.request<Post>({ method, url, data, timeout: POST_LIMITS.uploadSeconds * SECOND_MS });
  });
}

/** Resolves to false if the server had this post already, and so has left it as it was. */
export async function sendNewPost(uplink: Uplink, post: Submission): Promise<boolean> {
  return (await sendForm(uplink, 'POST', '/posts', post, { id: post.id })).status === 201;
}

export async function sendPostEdit(uplink: Uplink, post: Submission): Promise<void> {
  await sendForm(uplink, 'PUT', `/posts/${post.id}`, post, { removePhoto: !post.photo });
}

export async function sendPostDeletion(http: Http, id: string): Promise<void> {
  await http.delete(`/posts/${id}`).catch(unlessGone);
}

export async function sendFlag(http: Http, id: string, reason: Objection): Promise<void> {
  await http.post(`/posts/${id}/flags`, { reason });
}

export async function sendBlock(http: Http, postId: string) {
  return (await http.post<Block>(`/posts/${postId}/block`, {})).data;
}

export async function fetchBlocks(http: Http, cursor: string | undefined, signal: AbortSignal) {
  return (await http.get<Page<Block>>('/me/blocks', { params: { cursor }, signal })).data;
}

export async function sendUnblock(http: Http, id: string): Promise<void> {
  await http.delete(`/me/blocks/${id}`).catch(unlessGone);
}
