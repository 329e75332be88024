import type { Localised } from '../language';

export const VICTIM_TERMS = {
  'child victim': { ja: '子どもの被害', en: 'Child victim' },
  'female victim': { ja: '女性の被害', en: 'Female victim' },
  'male victim': { ja: '男性の被害', en: 'Male victim' },
  'elderly victim': { ja: '高齢者の被害', en: 'Elderly victim' },
} as const satisfies Record<string, Localised>;

export const ACT_TERMS = {
  talking: { ja: '声かけ', en: 'Spoken to' },
  following: { ja: 'つきまとい', en: 'Followed' },
  touching: { ja: '体を触る', en: 'Touched' },
  exposure: { ja: '露出', en: 'Indecent exposure' },
  filming: { ja: '撮影', en: 'Filmed' },
  'fraud call': { ja: '詐欺の電話', en: 'Fraud call' },
} as const satisfies Record<string, Localised>;
