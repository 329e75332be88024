import { z } from 'zod';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { latSchema, lngSchema, numeric, optionalParam } from './common';

const PLACE_KINDS = ['prefecture', 'municipality', 'town', 'station', 'school', 'postcode'] as const;

export const placeSchema = z.object({
  name: z.string(),
  nameEn: z.string(),
  kind: z.enum(PLACE_KINDS),
  prefecture: z.string(),
  prefectureCode: z.string(),
  municipality: z.string().nullable(),
  municipalityCode: z.string().nullable(),
  town: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

const LONGEST_SEARCH = 200;
const USUAL_CANDIDATES = 10;

export const geocodeQuerySchema = z.object({
  q: z.string().max(LONGEST_SEARCH),
  lat: optionalParam(numeric(latSchema)).describe('With lng, ranks places near this point higher'),
  lng: optionalParam(numeric(lngSchema)),
  limit: numeric(z.number().int().min(1).max(LIMITS.pageSize.most)).default(USUAL_CANDIDATES),
});

export const reverseGeocodeQuerySchema = z.object({ lat: numeric(latSchema), lng: numeric(lngSchema) });

export const mapStyleQuerySchema = z.object({
  theme: z.enum(['light', 'dark']).default('light'),
  language: z.enum(LANGUAGES).default('ja'),
});
