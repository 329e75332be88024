export const THEFT_LAYOUT = {
  offence: ['手口'],
  station: ['管轄警察署'],
  policeBox: ['管轄交番・駐在所'],
  code: ['市区町村コード', '市町村コード'],
  prefecture: ['都道府県'],
  municipality: ['市区町村', '市町村'],
  town: ['町丁目'],
  date: ['発生年月日'],
  hour: ['発生時'],
  setting: ['発生場所', '発生場所の属性'],
  settingDetail: ['発生場所の詳細'],
  sex: ['被害者の性別'],
  age: ['被害者の年齢'],
  occupation: ['被害者の職業'],
  lock: ['施錠関係'],
  alarm: ['盗難防止装置の有無'],
  cash: ['現金被害の有無'],
  goods: ['現金以外の主な被害品'],
} as const;

export type TheftField = keyof typeof THEFT_LAYOUT;

/** A row's cells, evened out in width and without spaces. */
export type Theft = Record<TheftField, string>;
