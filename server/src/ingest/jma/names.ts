export const JMA_WARNINGS = {
  sourceName: '気象庁 気象警報',
  sourceUrl: 'https://www.jma.go.jp/bosai/warning/',
};

export const JMA_QUAKES = {
  sourceName: '気象庁 地震情報',
  sourceUrl: 'https://www.jma.go.jp/bosai/map.html#contents=earthquake_map',
};

/** As in 20261111130624_0_VPWW59_130000.xml. It captures the type. */
export const TELEGRAM_FILE = /\d{14}_\d+_([A-Z]{4}\d{2})_\w+\.xml/;
