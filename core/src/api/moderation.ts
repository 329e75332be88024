import { z } from 'zod';
import { instantSchema, optionalParam, pageQuerySchema } from './common';
import { OBJECTIONS, POST_TYPES, postSchema, writingSchema } from './posts';

export const DECISION_REASON_LENGTH = 200;
export const reasonSchema = writingSchema(DECISION_REASON_LENGTH);

export const flaggedPostSchema = postSchema.extend({
  reasons: z.partialRecord(z.enum(OBJECTIONS), z.number()).describe('How many flags give each reason'),
  editedSinceFlagged: z.boolean(),
  authorSuspended: z.boolean(),
});
export type FlaggedPost = z.infer<typeof flaggedPostSchema>;

export const queueQuerySchema = pageQuerySchema.extend({
  part: optionalParam(z.enum(['waiting', 'hidden'])).describe('Both, if left out'),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const queueSizeSchema = z.object({ waiting: z.number() });
export type QueueSize = z.infer<typeof queueSizeSchema>;

export const groundsSchema = z.object({
  reason: reasonSchema.nullish().describe('Shown to the author'),
});
export const restoreGroundsSchema = groundsSchema.extend({
  updatedAt: instantSchema
    .optional()
    .describe('As the moderator saw it. A later edit is then not restored unseen'),
});
export const suspendGroundsSchema = groundsSchema.extend({
  hidePosts: z.boolean().optional().describe("Also hides all of the author's posts"),
});
export type Grounds = z.infer<typeof restoreGroundsSchema> & z.infer<typeof suspendGroundsSchema>;

export const decisionSchema = z.object({
  id: z.string(),
  action: z.enum(['hide', 'restore', 'suspend', 'lift']),
  reason: z.string().nullable(),
  postId: z.string().nullable().describe('Null once the post is deleted'),
  postType: z.enum(POST_TYPES),
  moderatorId: z.string().nullable().describe("Null once the moderator's account is deleted"),
  createdAt: instantSchema,
});
export type Decision = z.infer<typeof decisionSchema>;

export const standingSchema = z.object({ suspended: z.boolean(), reason: z.string().nullable() });
export type Standing = z.infer<typeof standingSchema>;
