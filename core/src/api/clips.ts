import { z } from 'zod';
import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { instantSchema } from './common';
import { incidentSchema } from './incidents';

export const clipSchema = z.object({
  userId: z.string(),
  incidentId: z.string(),
  createdAt: instantSchema,
  incident: incidentSchema.nullable().describe('Null once the incident is no longer available'),
});
export type Clip = z.infer<typeof clipSchema>;

export const clipRequestSchema = z
  .object({
    createdAt: instantSchema
      .optional()
      .describe('When the clip was made, if that was earlier: offline, or before a removal that is undone'),
  })
  .nullish();

/** A clip keeps the time at which it was made, but a phone's fast clock cannot date it in the future. */
export function clipTime(request: z.infer<typeof clipRequestSchema>, now: Date): Date {
  return request?.createdAt ? new Date(Math.min(Date.parse(request.createdAt), now.getTime())) : now;
}

const MOST = LIMITS.clips.toLocaleString('en');

export const clipRefusals = {
  limit: () =>
    new Refusal(409, 'clip_limit', {
      ja: `クリップは${MOST}件までです。不要なクリップを外してください。`,
      en: `You can keep up to ${MOST} clips. Remove one to make room.`,
    }),
  gone: () =>
    new Refusal(404, 'not_found', {
      ja: 'この情報は掲載が終了したため、クリップできません。',
      en: 'That incident is no longer available, so it cannot be clipped.',
    }),
};
