import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  bboxParam,
  latSchema,
  listParam,
  lngSchema,
  numeric,
  optionalParam,
  pageQuerySchema,
  radiusSchema,
  saying,
  textSchema,
} from './common';

export const incidentFilterSchema = z
  .object({
    bbox: optionalParam(bboxParam),
    lat: optionalParam(numeric(latSchema)),
    lng: optionalParam(numeric(lngSchema)),
    radiusKm: optionalParam(numeric(radiusSchema)),
    area: optionalParam(z.string().regex(/^\d{2}(\d{3})?$/)).describe(
      'The JIS code of a prefecture (2 digits) or a municipality (5)',
    ),
    categories: optionalParam(listParam),
    attributes: optionalParam(listParam).describe('Any of those in one group, and every group named'),
    days: optionalParam(numeric(z.number().int().min(1).max(LIMITS.days))),
    from: optionalParam(z.iso.date()).describe('First day, in Japan'),
    to: optionalParam(z.iso.date()).describe('Last day, in Japan'),
    q: optionalParam(textSchema.max(LIMITS.keywordLength)).describe('Words that must all occur'),
  })
  .refine(
    ({ lat, lng, radiusKm }) => new Set([lat, lng, radiusKm].map((part) => part === undefined)).size === 1,
    saying({
      ja: 'lat、lng、radiusKm は3つそろえて指定してください。',
      en: 'Give lat, lng and radiusKm together.',
    }),
  )
  .refine(
    ({ days, from, to }) => days === undefined || (from === undefined && to === undefined),
    saying({
      ja: 'days と from・to は同時に指定できません。',
      en: 'Give either days or from and to, not both.',
    }),
  )
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    saying({ ja: '開始日が終了日より後になっています。', en: 'The first day is after the last day.' }),
  );
export type IncidentFilter = z.infer<typeof incidentFilterSchema>;

export const incidentListQuerySchema = incidentFilterSchema.safeExtend(pageQuerySchema.shape);

export const cellsQuerySchema = incidentFilterSchema.safeExtend({
  zoom: numeric(z.number().min(0).max(22)).describe('Web-map zoom: the world is 256 × 2^zoom points wide'),
});
