import { z } from 'zod';
import { LIMITS } from '../limits';
import { Refusal, refusals } from '../refusal';
import { visibleLength } from '../text';
import {
  instantSchema,
  latSchema,
  lngSchema,
  numeric,
  optionalParam,
  pageSchema,
  radiusSchema,
  saying,
  textSchema,
} from './common';
import { incidentSchema } from './incidents';

export const NOTIFY_MODES = ['push', 'badge', 'off'] as const;
export type NotifyMode = (typeof NOTIFY_MODES)[number];

export const EMAIL_MODES = ['off', 'instant', 'digest'] as const;
export type EmailMode = (typeof EMAIL_MODES)[number];

const watchNameSchema = textSchema
  .max(1000)
  .overwrite((name) => name.replace(/[\t-\r\u2028\u2029]+/g, ' ').trim())
  .refine((name) => name !== '', saying({ ja: '名前を入力してください。', en: 'Give the watch a name.' }))
  .refine(
    (name) => visibleLength(name) <= LIMITS.watchNameLength,
    saying({
      ja: `名前は${LIMITS.watchNameLength}文字以内にしてください。`,
      en: `A name can have at most ${LIMITS.watchNameLength} characters.`,
    }),
  );

const categoriesSchema = z
  .array(textSchema.max(100))
  .max(200)
  .overwrite((codes) => [...new Set(codes)]);

const settingsSchema = z.object({
  name: watchNameSchema,
  centerLat: latSchema,
  centerLng: lngSchema,
  radiusKm: radiusSchema,
  categories: categoriesSchema.describe('Empty means all'),
  notifyMode: z.enum(NOTIFY_MODES),
  quietCategories: categoriesSchema.describe(
    'These reach the Inbox and the counts, without an alert or a mail',
  ),
  cityWide: z.boolean().describe("Also matches city-level incidents of the centre's municipality"),
  emailMode: z.enum(EMAIL_MODES).describe('No mail is sent while notifyMode is "off"'),
});
export type WatchSettings = z.infer<typeof settingsSchema>;

/** What a new watch has where its request says nothing. */
export const WATCH_DEFAULTS = {
  categories: [],
  notifyMode: 'push',
  quietCategories: [],
  cityWide: false,
  emailMode: 'off',
} satisfies Partial<WatchSettings>;

/** What a change leaves out stays as it is. */
export const watchChangeSchema = settingsSchema
  .extend({
    addressProof: z
      .string()
      .max(2000)
      .describe('From POST /alert-address/verify. It sets the address for all of your watches'),
  })
  .partial();
export type WatchChange = z.infer<typeof watchChangeSchema>;

export const newWatchSchema = watchChangeSchema.required({
  name: true,
  centerLat: true,
  centerLng: true,
  radiusKm: true,
});
export type NewWatch = z.infer<typeof newWatchSchema>;

export const watchSchema = settingsSchema.extend({
  id: z.uuid(),
  userId: z.string(),
  place: z.object({ ja: z.string(), en: z.string() }).nullable().describe('The town nearest to the centre'),
  unseenCount: z.number().int(),
  lastSeenAt: instantSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Watch = z.infer<typeof watchSchema>;

export const watchResultsSchema = pageSchema(incidentSchema).extend({
  unseen: z.array(incidentSchema).describe('On the first page, the newest `limit` of the unseen matches'),
  asOf: z.number().int().describe('Pass it to /seen, so that what arrived after this reply stays unseen'),
});
export type WatchResults = z.infer<typeof watchResultsSchema>;

export const seenQuerySchema = z.object({ asOf: optionalParam(numeric(z.number().int().min(0))) });

export const watchRefusals = {
  tooMany: () =>
    new Refusal(409, 'too_many_watches', {
      ja: `見守りは${LIMITS.watches}件までです。追加するには、どれかを削除してください。`,
      en: `You can have at most ${LIMITS.watches} watches. Delete one to add another.`,
    }),
  unknownCategory: (code: string) =>
    refusals.invalid({ ja: `「${code}」という種類はありません。`, en: `There is no category "${code}".` }),
  addressNeeded: () =>
    new Refusal(400, 'address_needed', {
      ja: 'メールで受け取るには、アドレスの確認が必要です。',
      en: 'Confirm an address to get alerts by e-mail.',
    }),
};
