import type { Localised } from '../language';

export const HAZARD_TERMS = {
  earthquake: { ja: '地震', en: 'Earthquake' },
  'heavy rain': { ja: '大雨', en: 'Heavy rain' },
} as const satisfies Record<string, Localised>;
