const POSTAL_PREFIX = /^(日本[、,]\s*)?〒?\s*\d{3}-?\d{4}\s*|^日本[、,]\s*/;

/** A number that is part of a name or a distance: 3丁目, 北5条, 国道230号, 第2小学校, 約100m. */
const KEPT_NUMBER =
  /(?:[国都道府県市町村]道|第|約|板|から|R)\s*\d[\d.,]*号?|\d[\d.,]*\s*(?:丁|条|線|号線|番町|番丁|地割|区|合目|k?m|キロ|メ[ー-]トル)/;
const HOUSE_NUMBER = /\d+(?:(?:番地の?|番|号|[-−‐ー―]|の(?=\d))\d*)*/;
const KANJI_HOUSE_NUMBER =
  /[〇一二三四五六七八九十百千]+(?:番地|番(?![町丁館])|号(?!線))(?:の?[〇一二三四五六七八九十百千]+号?)?/;
const NUMBERS = new RegExp(
  `(${KEPT_NUMBER.source})|${HOUSE_NUMBER.source}|${KANJI_HOUSE_NUMBER.source}`,
  'gi',
);

/**
 * For text that is known to be an address, where even a bare number is a house's. Running text needs the more
 * careful `redact`.
 */
export function withoutHouseNumbers(address: string): string {
  return address
    .normalize('NFKC')
    .replace(POSTAL_PREFIX, '')
    .replace(NUMBERS, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}
