/** Municipalities and wards that were renamed or redrawn, and that files still in use name. */
export const FORMER_AREAS = [
  { code: '03305', name: '滝沢村', county: '岩手郡', now: ['03216'] },
  { code: '04423', name: '富谷町', county: '黒川郡', now: ['04216'] },
  { code: '22131', name: '浜松市中区', now: ['22138'] },
  { code: '22132', name: '浜松市東区', now: ['22138'] },
  { code: '22133', name: '浜松市西区', now: ['22138'] },
  { code: '22134', name: '浜松市南区', now: ['22138'] },
  { code: '22135', name: '浜松市北区', now: ['22139', '22138'] },
  { code: '22136', name: '浜松市浜北区', now: ['22139'] },
  { code: '22137', name: '浜松市天竜区', now: ['22140'] },
  { code: '28221', name: '篠山市', now: ['28221'] },
  { code: '40305', name: '那珂川町', county: '筑紫郡', now: ['40231'] },
];

const SUCCESSORS = new Map(FORMER_AREAS.map(({ code, now }) => [code, now]));

/** The towns of 浜松市北区 that went to 中央区 when the rest became 浜名区. */
const MIKATAHARA_TOWNS = new Set(['初生町', '三方原町', '東三方町', '豊岡町', '三幸町', '大原町', '根洗町']);

/** The codes that cover today what this one did, the main one first. */
export function presentCodes(code: string): string[] {
  return SUCCESSORS.get(code) ?? [code];
}

export function presentCodeOfTown(code: string, town: string): string {
  return presentCodes(code).at(MIKATAHARA_TOWNS.has(town) ? -1 : 0) ?? code;
}
