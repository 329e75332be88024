import type { Localised } from '../language';

export const SETTING_TERMS = {
  street: { ja: '路上', en: 'Street' },
  park: { ja: '公園', en: 'Park' },
  home: { ja: '住宅', en: 'Home' },
  school: { ja: '学校', en: 'School' },
  'school route': { ja: '登下校中', en: 'On the way to or from school' },
  station: { ja: '駅・車内', en: 'Station or transport' },
  shop: { ja: '店舗・施設', en: 'Shop or facility' },
  parking: { ja: '駐車場・駐輪場', en: 'Parking' },
  riverside: { ja: '河川敷・水辺', en: 'Riverside' },
  farmland: { ja: '田畑', en: 'Farmland' },
  woodland: { ja: '山林', en: 'Woodland' },
} as const satisfies Record<string, Localised>;

export const VEHICLE_TERMS = {
  bicycle: { ja: '自転車', en: 'Bicycle' },
  motorcycle: { ja: 'バイク', en: 'Motorcycle' },
  car: { ja: '自動車', en: 'Car' },
} as const satisfies Record<string, Localised>;

export const ANIMAL_TERMS = {
  bear: { ja: 'クマ', en: 'Bear' },
  boar: { ja: 'イノシシ', en: 'Boar' },
  monkey: { ja: 'サル', en: 'Monkey' },
  deer: { ja: 'シカ', en: 'Deer' },
} as const satisfies Record<string, Localised>;
