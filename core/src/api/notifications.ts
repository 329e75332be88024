import { z } from 'zod';
import { instantSchema, optionalParam, pageQuerySchema, pageSchema, saying, textSchema } from './common';
import { incidentSchema } from './incidents';

export const ALERT_LIMITS = {
  /** More matches of one watch than this, within the window, become one alert. */
  singles: 3,
  windowMinutes: 10,
  digestHour: 7,
  mailRetryDays: 3,
  keptDays: 365,
} as const;

export const DEFAULT_TIME_ZONE = 'Asia/Tokyo';

const notificationSchema = z.object({
  id: z.uuid(),
  userId: z.string(),
  watchId: z.uuid(),
  watchName: z.string().nullable().describe('Null once the watch is deleted'),
  incidentId: z.string(),
  incident: incidentSchema,
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

/** A tap opens the incident, else the watch, else the Inbox. */
export const alertTargetSchema = z.object({
  incidentId: z.string().optional(),
  watchId: z.string().optional(),
});
export type AlertTarget = z.infer<typeof alertTargetSchema>;

const alertSchema = alertTargetSchema.extend({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  collapseKey: z.string().describe('An alert replaces an earlier one with the same key'),
});
export type WatchAlert = z.infer<typeof alertSchema>;

const sinceSchema = z
  .string()
  .refine(
    (since) => /^\d{1,15}$/.test(since),
    saying({ ja: '前の応答の since を指定してください。', en: 'Give the since of an earlier reply.' }),
  );

export const inboxQuerySchema = pageQuerySchema.extend({ since: optionalParam(sinceSchema) });
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = pageSchema(notificationSchema).extend({
  alerts: z
    .array(alertSchema)
    .describe('Oldest first. Without since, those of the last 10 minutes. Empty after the first page'),
  badge: z.number().int().describe('The unseen counts of the watches in push and badge mode, added up'),
  unread: z.number().int(),
  since: z.string().describe('Pass it back to get only what is new'),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const readRequestSchema = z.union([
  z.object({ incidentId: z.string().max(100) }),
  z.object({ upTo: sinceSchema.describe('The since of the reply that the member has looked at') }),
]);
export type ReadRequest = z.infer<typeof readRequestSchema>;

const wallTimeSchema = z.iso.time({ precision: -1 }).describe('HH:MM');

export const quietHoursSchema = z
  .object({ from: wallTimeSchema, until: wallTimeSchema })
  .refine(
    ({ from, until }) => from !== until,
    saying({ ja: '開始と終了は別の時刻にしてください。', en: 'The start and the end must differ.' }),
  );
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const alertSettingsSchema = z.object({
  timeZone: textSchema.max(100).describe('An IANA name. Quiet hours and the morning digest follow it'),
  quietHours: quietHoursSchema.nullable(),
  address: z.string().nullable().describe('Where alerts are mailed, while some watch asks for that'),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const alertSettingsChangeSchema = alertSettingsSchema.omit({ address: true }).partial();
export type AlertSettingsChange = z.infer<typeof alertSettingsChangeSchema>;

export const confirmedAddressSchema = z.object({ address: z.string(), addressProof: z.string() });
export type ConfirmedAddress = z.infer<typeof confirmedAddressSchema>;

export const deviceSchema = z.object({ deviceId: z.string().regex(/^[!-~]{1,1000}$/) });
