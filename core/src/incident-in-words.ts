import type { Incident } from './api/incidents';
import { attributeGroupOf, attributeLabel, type AttributeGroup } from './attributes/groups';
import { categoryOf } from './categories';
import { dayAndTime, fullDay } from './dates-in-words';
import type { Language } from './language';
import { jstParts } from './time';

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
  const severity = incident.attributes.find((one) => attributeGroupOf(one) === 'severity');
  if (severity) return `${detail} ${attributeLabel(severity, 'en').toLowerCase()}`;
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

type Timed = Pick<Incident, 'occurredAt' | 'datedAt' | 'timePrecision'>;

/** When it happened, no more exactly than the source says. Null if the source does not say. */
export function occurredInWords(
  { occurredAt, datedAt, timePrecision }: Timed,
  language: Language,
): string | null {
  const japanese = language === 'ja';
  const { year, hour } = jstParts(occurredAt ?? datedAt);
  if (timePrecision === 'year') return japanese ? `${year}年中 日付不明` : `${year}, date unknown`;
  if (occurredAt === null) return null;
  if (timePrecision === 'minute') return dayAndTime(occurredAt, language);
  const day = fullDay(occurredAt, language);
  if (timePrecision === 'hour') return japanese ? `${day} ${hour}時台` : `${day}, ${hour}:00–${hour}:59 JST`;
  return japanese ? `${day} 時刻不明` : `${day}, time unknown`;
}

const FACTS: [AttributeGroup, string][] = [
  ['hazard', 'Hazard'],
  ['severity', 'Grade on the Japanese scale'],
  ['animal', 'Animal'],
  ['act', 'What happened'],
  ['victim', 'Who was affected'],
  ['setting', 'Setting'],
  ['vehicle', 'Vehicle'],
  ['time', 'Time of day'],
];

/** What our own fields tell a reader of English. It is no translation of the source's text. */
export function incidentInEnglish(incident: Incident): string {
  const { category, attributes, placeEn } = incident;
  const facts = FACTS.flatMap(([group, heading]) => {
    const labels = attributes
      .filter((attribute) => attributeGroupOf(attribute) === group)
      .map((attribute) => attributeLabel(attribute, 'en').toLowerCase());
    return labels.length > 0 ? `${heading}: ${labels.join(', ')}.` : [];
  });
  return [`${categoryOf(category).en}, reported in ${placeEn}.`, ...facts].join('\n');
}
