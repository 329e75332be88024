/** The columns that are read. They bear the same names in the 58-column layout and in the 68 used from 2022. */
export const TRAFFIC_LAYOUT = {
  prefecture: ['都道府県コード'],
  station: ['警察署等コード'],
  number: ['本票番号'],
  municipality: ['市区町村コード'],
  year: ['発生日時 年'],
  month: ['発生日時 月'],
  day: ['発生日時 日'],
  hour: ['発生日時 時'],
  minute: ['発生日時 分'],
  lat: ['地点 緯度', 'lat', '緯度'],
  lng: ['地点 経度', 'lon', 'lng', '経度'],
  severity: ['事故内容'],
  dead: ['死者数'],
  injured: ['負傷者数'],
  weather: ['天候'],
  surface: ['路面状態'],
  roadShape: ['道路形状'],
  kind: ['事故類型'],
  partyA: ['当事者種別（当事者A）'],
  partyB: ['当事者種別（当事者B）'],
  ageA: ['年齢（当事者A）'],
  ageB: ['年齢（当事者B）'],
  harmA: ['人身損傷程度（当事者A）'],
  harmB: ['人身損傷程度（当事者B）'],
} as const;

export type TrafficField = keyof typeof TRAFFIC_LAYOUT;

/** A row's codes and counts by field. NaN where a cell is blank or not a number. */
export type Accident = (field: TrafficField) => number;
