import { optionalParam, pageQuerySchema, pageSchema, textSchema } from '@machiakari/core/api/common';
import {
  blockSchema,
  flagRequestSchema,
  newPostSchema,
  postChangeSchema,
  postListQuerySchema,
  postSchema,
} from '@machiakari/core/api/posts';
import { z } from 'zod';
import { memberOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { createPost, deletePost, editPost } from './authoring';
import { blockAuthorOf, listBlocks, removeBlock } from './blocks';
import { flagPost } from './flags';
import { thumbnailOf } from './images';
import { readPhoto } from './photos';
import { listMapPosts, listOwnPosts, readPost } from './queries';
import { idOf, idParams, NO_CONTENT } from './route-parts';
import { acceptUploads, uploadSchema } from './uploads';

const readerRoutes: Routes = (api, services) => {
  const config = { access: 'optional' } as const;

  api.get(
    '/posts',
    {
      config,
      schema: {
        summary: 'Visible posts, newest first',
        querystring: postListQuerySchema,
        response: { 200: pageSchema(postSchema) },
      },
    },
    ({ viewer, query }) => listMapPosts(services, viewer, query),
  );

  api.get(
    '/posts/:id',
    { config, schema: { summary: 'One post', params: idParams, response: { 200: postSchema } } },
    (request) => readPost(services, request.viewer, idOf(request)),
  );

  api.get(
    '/photos/:name',
    {
      config,
      schema: {
        summary: "A post's photo, as a JPEG",
        params: z.object({ name: textSchema }),
        querystring: z.object({ size: optionalParam(z.literal('thumbnail')) }),
      },
    },
    async ({ viewer, params, query }, reply) => {
      const photo = await readPhoto(services, viewer, params.name);
      return reply.type('image/jpeg').send(query.size ? await thumbnailOf(photo) : photo);
    },
  );
};

const config = { access: 'member' } as const;

const authorRoutes: Routes = async (api, services) => {
  await acceptUploads(api);

  api.get(
    '/me/posts',
    {
      config,
      schema: {
        summary: 'Your posts in every status, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(postSchema) },
      },
    },
    (request) => listOwnPosts(services, memberOf(request), request.query),
  );

  api.post(
    '/posts',
    {
      config,
      schema: {
        summary: 'Make a post. One that has arrived before is answered with 200 and left as it is',
        consumes: ['multipart/form-data'],
        body: newPostSchema.safeExtend({ photo: uploadSchema }),
        response: { 200: postSchema, 201: postSchema },
      },
    },
    async (request, reply) => {
      const { id, created } = await createPost(services, memberOf(request), request.body);
      return reply.status(created ? 201 : 200).send(await readPost(services, request.viewer, id));
    },
  );

  api.put(
    '/posts/:id',
    {
      config,
      schema: {
        summary: 'Edit your post. What is left out stays as it is',
        consumes: ['multipart/form-data', 'application/json'],
        params: idParams,
        body: postChangeSchema.safeExtend({ photo: uploadSchema }),
        response: { 200: postSchema },
      },
    },
    async (request) => {
      await editPost(services, memberOf(request), idOf(request), request.body);
      return readPost(services, request.viewer, idOf(request));
    },
  );

  api.delete(
    '/posts/:id',
    { config, schema: { summary: 'Delete your post and its photo', params: idParams, response: NO_CONTENT } },
    async (request, reply) => {
      await deletePost(services.db, memberOf(request), idOf(request));
      return reply.status(204).send();
    },
  );
};

const objectionRoutes: Routes = (api, services) => {
  api.post(
    '/posts/:id/flags',
    {
      config,
      schema: { summary: 'Flag a post', params: idParams, body: flagRequestSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await flagPost(services, memberOf(request), idOf(request), request.body.reason);
      return reply.status(204).send();
    },
  );

  api.post(
    '/posts/:id/block',
    {
      config,
      schema: { summary: "Block a post's author", params: idParams, response: { 200: blockSchema } },
    },
    (request) => blockAuthorOf(services, memberOf(request), idOf(request)),
  );

  api.get(
    '/me/blocks',
    {
      config,
      schema: {
        summary: 'Your blocks, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(blockSchema) },
      },
    },
    (request) => listBlocks(services.db, memberOf(request), request.query),
  );

  api.delete(
    '/me/blocks/:id',
    { config, schema: { summary: 'End a block', params: idParams, response: NO_CONTENT } },
    async (request, reply) => {
      await removeBlock(services.db, memberOf(request), idOf(request));
      return reply.status(204).send();
    },
  );
};

export const postRoutes: Routes = async (api, services) => {
  for (const routes of [readerRoutes, authorRoutes, objectionRoutes]) await routes(api, services);
};
