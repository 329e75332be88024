import type { Place } from '@machiakari/core/api/places';
import type { Language } from '@machiakari/core/language';

/** A place's own name and what it lies in: 西新宿二丁目 and 東京都新宿区. */
export function placeNames(place: Place, language: Language): { own: string; within: string } {
  if (language === 'en') {
    const [own = '', ...within] = place.nameEn.split(', ');
    return { own, within: within.join(', ') };
  }
  const { kind, name, prefecture, municipality, town } = place;
  const parts = [prefecture, municipality, town].filter((part) => part !== null);
  if (kind === 'station' || kind === 'school') return { own: name, within: parts.join('') };
  return { own: parts.at(-1) ?? name, within: parts.slice(0, -1).join('') };
}
