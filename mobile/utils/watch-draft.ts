import { latSchema, listParam, lngSchema, numeric, radiusSchema } from '@machiakari/core/api/common';
import { WATCH_DEFAULTS, type NewWatch, type WatchSettings } from '@machiakari/core/api/watches';
import { z } from 'zod';
import { centreOf } from './view-address';

/** A watch while it is being edited, when it may not have a centre yet. */
export type WatchDraft = Omit<WatchSettings, 'centerLat' | 'centerLng'> &
  Partial<Pick<NewWatch, 'centerLat' | 'centerLng' | 'addressProof'>>;

export const draftCentre = ({ centerLat, centerLng }: WatchDraft) =>
  centreOf({ lat: centerLat, lng: centerLng });

const linkSchema = z.object({
  name: z.string().catch(''),
  lat: numeric(latSchema).optional().catch(undefined),
  lng: numeric(lngSchema).optional().catch(undefined),
  radiusKm: numeric(radiusSchema).catch(2),
  categories: listParam.catch([]),
});

/** Most of what the police send is warnings of fraud calls, which would drown the rest of an all-categories watch. */
const usuallyQuiet = (categories: readonly string[]) => (categories.length === 0 ? ['fraud'] : []);

/** A new watch, with the editor's presets and whatever can be read from the link that opened it. */
export function draftFromLink(params: object): WatchDraft {
  const { lat, lng, ...given } = linkSchema.parse(params);
  return {
    ...WATCH_DEFAULTS,
    ...given,
    centerLat: lat,
    centerLng: lng,
    quietCategories: usuallyQuiet(given.categories),
    cityWide: true,
  };
}

/** Quiet categories follow the preset until the member has chosen their own, and never name what is not watched. */
export function withCategories(draft: WatchDraft, categories: string[]): Partial<WatchDraft> {
  const untouched = String(draft.quietCategories) === String(usuallyQuiet(draft.categories));
  const stillWatched = draft.quietCategories.filter(
    (code) => categories.length === 0 || categories.includes(code),
  );
  return { categories, quietCategories: untouched ? usuallyQuiet(categories) : stillWatched };
}
