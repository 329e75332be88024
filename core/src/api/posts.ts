import { z } from 'zod';
import { bboxHolds, JAPAN_BBOX } from '../geo';
import { LIMITS } from '../limits';
import { visibleLength } from '../text';
import {
  bboxParam,
  instantSchema,
  latSchema,
  lngSchema,
  numeric,
  optionalParam,
  pageQuerySchema,
  saying,
  textSchema,
} from './common';

export const POST_TYPES = ['sign', 'graffiti', 'damage', 'unsafe_place'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const POST_STATUSES = ['pending', 'visible', 'hidden'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

/** The reasons for which a post can be flagged. */
export const OBJECTIONS = ['person_visible', 'private_property', 'offensive', 'false'] as const;
export type Objection = (typeof OBJECTIONS)[number];

export const POST_LIMITS = {
  photoMegabytes: 15,
  photoMegapixels: 60,
  uploadSeconds: 300,
  uploadsPerDay: 200,
  flagsPerDay: 100,
  blocksPerDay: 20,
} as const;

const { least, most } = LIMITS.postNoteLength;

/** The longest emoji take 15 code units; only marks heaped on one letter take more. */
const UNITS_PER_CHARACTER = 20;

/** What a person wrote, without outer spaces, and with the line ends that a form adds made plain again. */
export function writingSchema(mostCharacters: number) {
  return textSchema
    .max(mostCharacters * UNITS_PER_CHARACTER)
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .refine(
      (text) => visibleLength(text) <= mostCharacters,
      saying({
        ja: `${mostCharacters}文字以内で入力してください。`,
        en: `Write at most ${mostCharacters} characters.`,
      }),
    );
}

export const noteSchema = writingSchema(most).refine(
  (note) => visibleLength(note) >= least,
  saying({ ja: `${least}文字以上で入力してください。`, en: `Write at least ${least} characters.` }),
);

const IN_JAPAN = saying({ ja: '日本国内の場所を選んでください。', en: 'Choose a spot in Japan.' });

export const spotSchema = z
  .object({ lat: numeric(latSchema), lng: numeric(lngSchema) })
  .refine((spot) => bboxHolds(JAPAN_BBOX, spot), IN_JAPAN);

const tick = z.union([z.boolean(), z.stringbool()]);

const confirmation = tick.refine(
  (ticked) => ticked,
  saying({
    ja: '公共の物や場所についての投稿で、人を特定できないことを確認してください。',
    en: 'Confirm that this concerns a public object or place, and that no people are identifiable.',
  }),
);

export const newPostSchema = spotSchema.safeExtend({
  id: optionalParam(z.guid()).describe('A UUID of your own, so that sending again makes no second post'),
  type: z.enum(POST_TYPES),
  note: noteSchema,
  confirmed: confirmation,
});
export type NewPost = z.infer<typeof newPostSchema>;

export const postChangeSchema = z
  .object({ ...newPostSchema.shape, removePhoto: tick })
  .omit({ id: true })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    saying({ ja: 'lat と lng は2つそろえて指定してください。', en: 'Give lat and lng together.' }),
  )
  .refine((change) => change.lat === undefined || spotSchema.safeParse(change).success, IN_JAPAN);
export type PostChange = z.infer<typeof postChangeSchema>;

export const postSchema = z.object({
  id: z.string(),
  type: z.enum(POST_TYPES),
  note: z.string(),
  photoPath: z.string().nullable().describe("From the API's root"),
  photoUrl: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  near: z.object({ ja: z.string(), en: z.string() }).nullable().describe('The nearest named place'),
  status: z.enum(POST_STATUSES),
  flagCount: z.number(),
  mine: z.boolean().describe("Whether it is the caller's own"),
  moderationReason: z.string().nullable().describe('Given only to the author and to moderators'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

/** What the author decides, beside the photo. */
export type PostContent = Pick<Post, 'type' | 'note' | 'lat' | 'lng'>;

export const postListQuerySchema = pageQuerySchema.extend({
  bbox: optionalParam(bboxParam),
  days: optionalParam(numeric(z.number().int().min(1).max(LIMITS.days))),
});
export type PostListQuery = z.infer<typeof postListQuerySchema>;

export const flagRequestSchema = z.object({ reason: z.enum(OBJECTIONS) });

/** It has an id of its own and says nothing of the author, only what kind of post led to it. */
export const blockSchema = z.object({
  id: z.string(),
  postType: z.enum(POST_TYPES),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;
