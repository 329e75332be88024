import { z } from 'zod';
import { avatarSpecSchema } from '../avatars/spec';
import { instantSchema } from './common';

export const LOCATION_PRECISIONS = ['point', 'town', 'city'] as const;
export type LocationPrecision = (typeof LOCATION_PRECISIONS)[number];

const TIME_PRECISIONS = ['minute', 'hour', 'day', 'year', 'unknown'] as const;
export type TimePrecision = (typeof TIME_PRECISIONS)[number];

/** What later word from the source has made of a record. A withdrawn one is never served. */
export const RECORD_STATES = ['active', 'corrected', 'resolved', 'lifted', 'withdrawn'] as const;
export type RecordState = (typeof RECORD_STATES)[number];

const listedTownSchema = z.object({
  name: z.string(),
  nameEn: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type ListedTown = z.infer<typeof listedTownSchema>;

export const incidentSchema = z.object({
  id: z.string(),
  category: z.string().describe('A code from /categories. Show one that you do not know as "Other"'),
  title: z.string(),
  summary: z.string(),
  occurredAt: instantSchema.nullable(),
  timePrecision: z
    .enum(TIME_PRECISIONS)
    .describe('How much of the time the source gave. With "year" or "unknown", occurredAt is null'),
  publishedAt: instantSchema.describe('Equals ingestedAt where the source gives no publication time'),
  publishedKnown: z.boolean(),
  ingestedAt: instantSchema,
  datedAt: instantSchema.describe(
    'What lists sort and filter by: occurredAt, else the start of the known year, else publishedAt',
  ),
  lat: z.number(),
  lng: z.number(),
  locationPrecision: z.enum(LOCATION_PRECISIONS),
  prefecture: z.string(),
  municipality: z.string(),
  municipalityCode: z.string(),
  town: z.string().nullable(),
  placeEn: z.string(),
  towns: z.array(listedTownSchema).describe('Every town of a warning that lists several; otherwise empty'),
  sourceName: z.string(),
  sourceUrl: z.string().nullable(),
  avatarSpec: avatarSpecSchema.nullable(),
  attributes: z.array(z.string()),
  status: z.enum(RECORD_STATES),
  statusNote: z.string().nullable().describe("The source's words for a correction, closure or lifting"),
  statusAt: instantSchema.nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

export const cellSchema = z.object({ lat: z.number(), lng: z.number(), count: z.number().int() });
export type Cell = z.infer<typeof cellSchema>;

export const categorySchema = z.object({
  code: z.string(),
  labelJa: z.string(),
  labelEn: z.string(),
  icon: z.string(),
  active: z.boolean(),
});
export type Category = z.infer<typeof categorySchema>;
