import type { Place } from '@machiakari/core/api/places';
import { locate } from '../address/locate';
import { areasOf } from '../areas';
import { bundled } from '../bundle';
import type { Holdings } from '../holdings';

const DIGITS = 7;
const POSTCODE = /^〒?\s*(\d{3})[-‐−ー―\s]?(\d{0,4})$/;

/** The places whose postcode starts with what was typed. Undefined if that is no postcode. */
export function searchPostcodes(holdings: Holdings, typed: string, limit: number): Place[] | undefined {
  const digits = POSTCODE.exec(typed)?.slice(1).join('');
  if (!digits) return undefined;
  return bundled('postcodes')
    .filter((row) =>
      row[0].length < DIGITS
        ? digits.length === DIGITS && digits.startsWith(row[0])
        : row[0].startsWith(digits),
    )
    .slice(0, limit)
    .flatMap(([postcode, municipalityCode, town]) => {
      const place = locate(holdings, town, areasOf(municipalityCode));
      if (!place) return [];
      const code = (postcode + digits.slice(postcode.length)).replace(/^.../, '$&-');
      const name = `〒${code} ${place.prefecture}${place.municipality}${town}`;
      return { ...place, kind: 'postcode' as const, name, nameEn: `${code} ${place.nameEn}` };
    });
}

export function withoutPostcode(typed: string): string {
  return typed.replace(/〒?\s*(?<![-\d])\d{3}-?\d{4}(?![-\d])/, ' ').trim();
}
