import { z } from 'zod';

export const PLACE_KINDS = ['prefecture', 'municipality', 'town', 'station', 'school', 'postcode'] as const;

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
