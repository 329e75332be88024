import type { Watch } from '@machiakari/core/api/watches';
import type { Language } from '@machiakari/core/language';

export function areaInWords({ place, radiusKm }: Watch, language: Language): string {
  return [`${radiusKm}\u00A0km`, place?.[language]].filter(Boolean).join(' · ');
}
