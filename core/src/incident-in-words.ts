import type { Incident } from './api/incidents';
import { attributeGroupOf, attributeLabel } from './attributes/groups';
import { categoryOf } from './categories';
import type { Language } from './language';

const TELLING_GROUPS = ['hazard', 'animal', 'act'];

/** The source's own title in Japanese; in English, one made from the category and the most telling attribute. */
export function incidentTitle(
  incident: Pick<Incident, 'title' | 'category' | 'attributes'>,
  language: Language,
): string {
  if (language === 'ja') return incident.title;
  const category = categoryOf(incident.category).en;
  const [telling] = TELLING_GROUPS.flatMap((group) =>
    incident.attributes.filter((one) => attributeGroupOf(one) === group),
  );
  if (!telling) return category;
  const detail = attributeLabel(telling, 'en');
  return detail.toLowerCase().includes(category.toLowerCase())
    ? detail
    : `${category}: ${detail.toLowerCase()}`;
}

/** The place as finely as it is known, without the prefecture in Japanese. */
export function incidentPlace(
  incident: Pick<Incident, 'municipality' | 'town' | 'placeEn'>,
  language: Language,
): string {
  return language === 'ja' ? incident.municipality + (incident.town ?? '') : incident.placeEn;
}

export function distanceInWords(km: number): string {
  return km < 0.995 ? `${Math.round(km * 100) * 10} m` : `${Number(km.toFixed(1))} km`;
}
