import { z } from 'zod';
import { localisedSchema, sourceSchema } from './sources';

/** With fewer reports than this, no change and no busiest hours are stated. */
export const FEWEST_TO_JUDGE = 10;

const count = z.number().int();

const changeSchema = z.object({
  before: count,
  percent: z.number().int(),
  trend: z.enum(['up', 'down', 'level']).describe('level: chance alone could make such a difference'),
});
export type Change = z.infer<typeof changeSchema>;

const countedSchema = z.object({ code: z.string(), name: localisedSchema, count });
export type Counted = z.infer<typeof countedSchema>;

const commonestFirst = z.array(countedSchema);
const byMonth = z.array(z.object({ month: z.string(), count })).describe('`YYYY-MM` in Japan, without zeros');

const subAreaSchema = z.object({
  code: z.string().describe("A JIS code. For a town, its municipality's"),
  name: localisedSchema,
  kind: z
    .enum(['prefecture', 'municipality', 'town', 'rest'])
    .describe('rest: reports that name no one town'),
  point: z.object({ lat: z.number(), lng: z.number() }).nullable().describe('Of a town'),
  count,
});
export type SubArea = z.infer<typeof subAreaSchema>;

export const statisticsSchema = z.object({
  total: count.describe(
    'What `GET /incidents` lists. All other figures but fraudCalls leave fraud calls out',
  ),
  comparison: z.object({
    period: z.object({ from: z.iso.date(), to: z.iso.date() }).nullable().describe('The period before'),
    change: changeSchema.nullable(),
    withheld: z.enum(['no_period', 'sources_differ', 'too_few']).nullable().describe('Why change is null'),
  }),
  byCategory: z.array(countedSchema.extend({ change: changeSchema.nullable() })),
  byMonth,
  unknownMonth: count,
  byWeekdayHour: z.array(z.array(count)).describe('`[weekday][hour]` in Japan, from Sunday as 0'),
  unknownHour: count,
  bySubArea: z.array(subAreaSchema).describe('In order of code and name, since areas cannot be ranked'),
  byVictim: commonestFirst,
  bySetting: commonestFirst,
  byAct: commonestFirst,
  byAnimal: commonestFirst,
  descriptions: z.object({
    total: count.describe('Reports that describe a person'),
    clothes: commonestFirst,
    colours: commonestFirst.describe('Counts pieces of clothing, not reports'),
    vehicles: commonestFirst,
  }),
  fraudCalls: z.object({
    total: count,
    change: changeSchema.nullable(),
    byMonth,
    unknownMonth: count,
    byAct: commonestFirst,
  }),
  sources: z.array(
    sourceSchema.pick({ name: true, kind: true }).extend({
      whole: z.boolean().describe('Its records are loaded for every month of the period'),
      count: count.describe('With its fraud calls'),
    }),
  ),
});
export type Statistics = z.infer<typeof statisticsSchema>;
