import { randomUUID } from 'node:crypto';
import { groundsSchema } from '@machiakari/core/api/moderation';
import { postRefusals } from '@machiakari/core/api/post-refusals';
import {
  flagRequestSchema,
  newPostSchema,
  POST_STATUSES,
  postChangeSchema,
  postListQuerySchema,
} from '@machiakari/core/api/posts';
import { bboxHolds } from '@machiakari/core/geo';
import { LIMITS } from '@machiakari/core/limits';
import { refusals } from '@machiakari/core/refusal';
import { periodOf } from '@machiakari/core/rules/incident-dates';
import {
  afterEdit,
  isInsider,
  needsPhoto,
  requireOthersPublicPost,
  statusWithFlags,
} from '@machiakari/core/rules/posts';
import { DAY_MS } from '@machiakari/core/time';
import { pageOf } from './paging';

/** A form's fields, with a name in place of its photo. */
function readForm(body) {
  const { photo, ...fields } = body instanceof FormData ? Object.fromEntries(body) : body;
  return { fields, photo: photo ? `${randomUUID()}.jpg` : null };
}

const openFlags = (post) => [...post.flags.values()].filter(({ dismissed }) => !dismissed);
const shownTo = (viewer) => (post) => post.status === 'visible' || isInsider(viewer, post.userId);
const writtenBy = (member) => (post) => post.userId === member.id;
const isWaiting = (post) =>
  post.status === 'pending' || (post.status === 'visible' && openFlags(post).length > 0);

export function fakePosts({ now, url }) {
  /** Newest first, deleted ones included. */
  let everPosted = [];
  const posts = () => everPosted.filter(({ deleted }) => !deleted);

  function find(id, allowed = (_post) => true) {
    const post = posts().find((one) => one.id === id && allowed(one));
    if (!post) throw refusals.notFound();
    return post;
  }

  function present(post, viewer) {
    const { userId, flags, photo, reason, ...shown } = post;
    return {
      ...shown,
      photoPath: photo && `/photos/${photo}`,
      photoUrl: photo && `${url}/photos/${photo}`,
      near: null,
      flagCount: openFlags(post).length,
      mine: userId === viewer?.id,
      moderationReason: (isInsider(viewer, userId) && reason) || null,
    };
  }

  function presentFlagged(post, moderator) {
    const reasons = {};
    for (const { reason } of openFlags(post)) reasons[reason] = (reasons[reason] ?? 0) + 1;
    const editedSinceFlagged = openFlags(post).some(({ editedSince }) => editedSince);
    return { ...present(post, moderator), reasons, editedSinceFlagged, authorSuspended: false };
  }

  function decide({ member, body }, id, status) {
    member('moderator');
    return Object.assign(find(id), { status, reason: groundsSchema.parse(body ?? {}).reason });
  }

  const routes = {
    'GET /posts'({ query, viewer }) {
      const { bbox, days } = postListQuerySchema.parse(query);
      const { start } = periodOf({ days }, now());
      const inView = posts()
        .filter(shownTo(null))
        .filter((post) => (!bbox || bboxHolds(bbox, post)) && (!start || post.createdAt >= start));
      return pageOf(
        inView.map((post) => present(post, viewer)),
        query,
      );
    },

    'GET /posts/:id': ({ viewer }, id) => present(find(id, shownTo(viewer)), viewer),

    'GET /photos/:name'({ viewer }, name) {
      find(posts().find(({ photo }) => photo === name)?.id, shownTo(viewer));
      return 'a photo';
    },

    'GET /me/posts': ({ member, query }) =>
      pageOf(
        posts()
          .filter(writtenBy(member()))
          .map((post) => present(post, member())),
        query,
      ),

    'GET /me/standing': ({ member }) => member() && { suspended: false, reason: null },

    'POST /posts'({ member, body }) {
      const author = member();
      const { fields, photo } = readForm(body);
      const { id = randomUUID(), confirmed, ...content } = newPostSchema.parse(fields);
      const earlier = everPosted.find((post) => post.id === id);
      if (earlier && earlier.userId !== author.id) throw postRefusals.idTaken();
      if (earlier?.deleted) throw postRefusals.deleted();
      if (earlier) return present(earlier, author);

      if (needsPhoto(content.type) && !photo) throw postRefusals.photoNeeded();
      const lastAllowed = everPosted.filter(writtenBy(author))[LIMITS.postsPerDay - 1];
      const waitMs = lastAllowed ? DAY_MS - (now() - lastAllowed.createdAt) : 0;
      if (waitMs > 0) throw postRefusals.postLimit(Math.ceil(waitMs / 1000));

      const createdAt = now();
      const state = { status: 'visible', flags: new Map(), createdAt, updatedAt: createdAt };
      everPosted.unshift({ id, userId: author.id, ...content, photo, ...state });
      return [201, present(find(id), author)];
    },

    'PUT /posts/:id'({ member, body }, id) {
      const post = find(id, writtenBy(member()));
      const { fields, photo } = readForm(body);
      const edited = afterEdit(post, postChangeSchema.parse(fields), photo);
      if (edited) {
        Object.assign(post, edited, { updatedAt: now() });
        for (const flag of post.flags.values()) flag.editedSince = true;
      }
      return present(post, member());
    },

    'DELETE /posts/:id'({ member }, id) {
      find(id, writtenBy(member())).deleted = true;
    },

    'POST /posts/:id/flags'({ member, body }, id) {
      const flagger = member();
      const { reason } = flagRequestSchema.parse(body);
      const post = find(id);
      requireOthersPublicPost(flagger, post.userId, post.status);
      const earlier = post.flags.get(flagger.id);
      if (earlier && !(earlier.dismissed && earlier.editedSince)) throw postRefusals.alreadyFlagged();
      post.flags.set(flagger.id, { reason });
      post.status = statusWithFlags(openFlags(post).length);
    },

    'GET /moderation/queue'({ member, query }) {
      const moderator = member('moderator');
      const waiting = query.part === 'hidden' ? [] : posts().filter(isWaiting).reverse();
      const hidden = query.part === 'waiting' ? [] : posts().filter(({ status }) => status === 'hidden');
      const queue = POST_STATUSES.flatMap((status) =>
        [...waiting, ...hidden].filter((post) => post.status === status),
      );
      return pageOf(
        queue.map((post) => presentFlagged(post, moderator)),
        query,
      );
    },

    'GET /moderation/queue/size': ({ member }) =>
      member('moderator') && { waiting: posts().filter(isWaiting).length },

    'POST /moderation/:id/hide': (request, id) => void decide(request, id, 'hidden'),

    'POST /moderation/:id/restore'(request, id) {
      for (const flag of openFlags(decide(request, id, 'visible')))
        Object.assign(flag, { dismissed: true, editedSince: false });
    },
  };

  function onAccountDeleted(userId) {
    everPosted = everPosted.filter((post) => post.userId !== userId);
    for (const post of everPosted) post.flags.delete(userId);
  }
  return { routes, onAccountDeleted };
}
