import { numeric } from '@machiakari/core/api/common';
import { incidentFilterSchema, type IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { LatLng } from '@machiakari/core/geo';
import { z } from 'zod';

const PARTS = {
  ...incidentFilterSchema.shape,
  days: z.union([z.literal('all'), incidentFilterSchema.shape.days]),
  zoom: numeric(z.number()),
  /** Of the place that was searched for. */
  name: z.string().max(100),
  /** The id of an incident or post that the Map singles out. */
  pin: z.string(),
  posts: z.enum(['on', 'off']),
  view: z.literal('map'),
};

/** What the address of the Map, of Search or of a spot's list can say. The names are those of `GET /incidents`. */
export type ViewAddress = { [Name in keyof typeof PARTS]?: z.infer<(typeof PARTS)[Name]> };

/** A link may be cut short or mistyped. A part that makes no sense is dropped, and the rest still holds. */
export function readViewAddress(params: Record<string, unknown>): ViewAddress {
  const parts = Object.entries<z.ZodType>(PARTS).map(([name, schema]) => [
    name,
    schema.safeParse(params[name]).data,
  ]);
  return Object.fromEntries(parts);
}

export function centreOf({ lat, lng }: Partial<LatLng>): LatLng | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export type Period = Pick<IncidentFilter, 'days' | 'from' | 'to'>;

export const ALL_DATES: Period = { days: undefined, from: undefined, to: undefined };

export const isAllDates = ({ days, from, to }: Period) => (days ?? from ?? to) === undefined;
