import type { Localised } from '../language';

export const HAZARD_TERMS = {
  earthquake: { ja: '地震', en: 'Earthquake' },
  'heavy rain': { ja: '大雨', en: 'Heavy rain' },
  landslide: { ja: '土砂災害', en: 'Landslide' },
  flood: { ja: '洪水', en: 'Flood' },
  'storm surge': { ja: '高潮', en: 'Storm surge' },
  storm: { ja: '暴風', en: 'Storm' },
  snowstorm: { ja: '暴風雪', en: 'Snowstorm' },
  'high wave': { ja: '波浪', en: 'High wave' },
  'heavy snow': { ja: '大雪', en: 'Heavy snow' },
} as const satisfies Record<string, Localised>;

/** The Japan Meteorological Agency's grades. In English, each reads on from a hazard: "Flood warning". */
export const SEVERITY_TERMS = {
  warning: { ja: '警報', en: 'Warning' },
  'urgent warning': { ja: '危険警報', en: 'Urgent warning (level 4)' },
  'emergency warning': { ja: '特別警報', en: 'Emergency warning' },
  'intensity 4': { ja: '震度4', en: 'Intensity 4' },
  'intensity 5 lower': { ja: '震度5弱', en: 'Intensity 5 lower' },
  'intensity 5 upper': { ja: '震度5強', en: 'Intensity 5 upper' },
  'intensity 6 lower': { ja: '震度6弱', en: 'Intensity 6 lower' },
  'intensity 6 upper': { ja: '震度6強', en: 'Intensity 6 upper' },
  'intensity 7': { ja: '震度7', en: 'Intensity 7' },
  'intensity unreported': { ja: '震度5弱以上と推定', en: 'Intensity likely 5 lower or more' },
} as const satisfies Record<string, Localised>;

export type Severity = keyof typeof SEVERITY_TERMS;
