import type { Localised } from '../language';

/** The kinds of theft and accident that police tables tell apart within one category. */
export const OFFENCE_TERMS = {
  'bicycle theft': { ja: '自転車盗', en: 'Bicycle theft' },
  'motorcycle theft': { ja: 'オートバイ盗', en: 'Motorcycle theft' },
  'car theft': { ja: '自動車盗', en: 'Car theft' },
  'theft from a car': { ja: '車上ねらい', en: 'Theft from a car' },
  'parts theft': { ja: '部品ねらい', en: 'Theft of vehicle parts' },
  'vending machine theft': { ja: '自動販売機ねらい', en: 'Theft from a vending machine' },
  'injury accident': { ja: '負傷事故', en: 'Accident with injury' },
  'fatal accident': { ja: '死亡事故', en: 'Fatal accident' },
  'pedestrian accident': { ja: '歩行者の事故', en: 'Accident with a pedestrian' },
} as const satisfies Record<string, Localised>;
