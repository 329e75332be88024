import { z } from 'zod';
import { instantSchema, latSchema, lngSchema, numeric, optionalParam, pageSchema, saying } from './common';
import { placeSchema } from './places';

export const localisedSchema = z.object({ ja: z.string(), en: z.string() });

export const sourceSchema = z.object({
  name: localisedSchema.describe('`ja` is the sourceName of its incidents'),
  kind: z
    .enum(['feed', 'yearly', 'imported'])
    .describe('Fetched on a schedule, published once a year, or otherwise imported by the operator'),
  state: z
    .enum(['current', 'stale', 'failing', 'waiting', 'past'])
    .describe(
      'stale: it answers, but has been quiet for longer than is usual. failing: it is not being fetched. ' +
        'waiting: enabled and not yet fetched. past: nothing new is expected',
    ),
  area: localisedSchema,
  categories: z.array(z.string()),
  years: z.array(z.number().int()).describe('The years of a yearly source that are loaded'),
  newestAt: instantSchema.nullable().describe('Its newest record, in the prefecture if a place is given'),
  checkedAt: instantSchema.nullable().describe('When it was last fetched'),
  rhythm: localisedSchema.nullable().describe('How often and how late it publishes'),
  licence: z.string().nullable(),
  url: z.string().nullable(),
});
export type Source = z.infer<typeof sourceSchema>;
export type SourceState = Source['state'];

/** From the worst to the best. */
export const COVERS = ['none', 'past', 'partial', 'current'] as const;
export type Cover = (typeof COVERS)[number];

export const coverageQuerySchema = z
  .object({ lat: optionalParam(numeric(latSchema)), lng: optionalParam(numeric(lngSchema)) })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    saying({ ja: 'lat と lng は2つそろえて指定してください。', en: 'Give lat and lng together.' }),
  );

export const coverageSchema = pageSchema(sourceSchema).extend({
  place: placeSchema.nullable().describe('The municipality at the point. Null for the whole country'),
  categories: z.array(
    z.object({
      code: z.string(),
      cover: z
        .enum(COVERS)
        .describe(
          'past: it has records or a source, but no current one. partial: current in part of the country',
        ),
    }),
  ),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  sources: z
    .array(
      sourceSchema
        .pick({ state: true, newestAt: true, checkedAt: true })
        .extend({ id: z.string(), name: z.string() }),
    )
    .describe('The enabled sources'),
});
