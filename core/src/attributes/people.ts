import type { Localised } from '../language';

export const VICTIM_TERMS = {
  'child victim': { ja: '子どもの被害', en: 'Child victim' },
  preschooler: { ja: '未就学児', en: 'Preschooler' },
  'primary pupil': { ja: '小学生', en: 'Primary school pupil' },
  'junior high student': { ja: '中学生', en: 'Junior high school student' },
  'high school student': { ja: '高校生', en: 'High school student' },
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
  luring: { ja: '誘い・連れ去り', en: 'Lured or led away' },
  grabbing: { ja: 'つかむ・引っ張る', en: 'Grabbed' },
  hitting: { ja: '殴る・蹴る', en: 'Hit or kicked' },
  loitering: { ja: 'うろつき', en: 'Loitering' },
  'suspicious visit': { ja: '不審な訪問', en: 'Suspicious visit' },
  armed: { ja: '凶器を所持', en: 'Armed' },
  'fraud call': { ja: '詐欺の電話', en: 'Fraud call' },
  'fraud message': { ja: '詐欺のメール・SMS', en: 'Fraudulent message' },
  'fake police': { ja: '警察官をかたる', en: 'Posing as police' },
  'fake official': { ja: '役所をかたる', en: 'Posing as an official' },
  'fake relative': { ja: '親族をかたる', en: 'Posing as a relative' },
  'fake company': { ja: '企業をかたる', en: 'Posing as a company' },
} as const satisfies Record<string, Localised>;
