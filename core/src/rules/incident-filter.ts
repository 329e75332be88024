import type { IncidentFilter } from '../api/incident-filter';
import type { Incident } from '../api/incidents';
import { attributeGroupOf } from '../attributes/groups';
import { bboxHolds, haversineKm, type LatLng } from '../geo';
import { foldTyping } from '../text';
import { periodOf, wholeYearsEnd } from './incident-dates';

export function keywordsOf(q: string | undefined): string[] {
  return [...new Set(foldTyping(q ?? '').split(/\s+/))].filter(Boolean);
}

/** "Evening or night, and a child": of each group among the wanted attributes, an incident needs one. */
export function attributeMatcher(wanted: readonly string[] = []): (attributes: string[]) => boolean {
  const byGroup = new Map<string, string[]>();
  for (const attribute of wanted) {
    const group = attributeGroupOf(attribute) ?? `own:${attribute}`;
    byGroup.set(group, [...(byGroup.get(group) ?? []), attribute]);
  }
  const choices = [...byGroup.values()];
  return (attributes) =>
    choices.every((choice) => choice.some((attribute) => attributes.includes(attribute)));
}

/** A warning that lists towns is as near as the nearest of them. */
export function kmFrom(centre: LatLng, incident: Pick<Incident, 'lat' | 'lng' | 'towns'>): number {
  return Math.min(...[incident, ...incident.towns].map((spot) => haversineKm(centre, spot)));
}

/** A filter's period in milliseconds, for `isWithin`. */
export function spanOf(filter: Pick<IncidentFilter, 'days' | 'from' | 'to'>, now: Date) {
  const { start, end } = periodOf(filter, now);
  return {
    start: start?.getTime() ?? -Infinity,
    end: end?.getTime() ?? Infinity,
    yearsEnd: wholeYearsEnd(filter)?.getTime() ?? Infinity,
  };
}

export function isWithin(span: ReturnType<typeof spanOf>, datedMs: number, yearOnly: boolean): boolean {
  return datedMs >= span.start && datedMs < span.end && (!yearOnly || datedMs < span.yearsEnd);
}

/** The filter of `GET /incidents` for whole incidents, such as the phone's saved ones. */
export function incidentMatcher(
  filter: Omit<IncidentFilter, 'area'>,
  now: Date,
): (incident: Incident) => boolean {
  const { bbox, lat, lng, radiusKm, categories } = filter;
  const span = spanOf(filter, now);
  const takesAttributes = attributeMatcher(filter.attributes);
  const keywords = keywordsOf(filter.q);

  return (incident) => {
    if (incident.status === 'withdrawn' || !takesAttributes(incident.attributes)) return false;
    if (categories?.length && !categories.includes(incident.category)) return false;
    if (!isWithin(span, Date.parse(incident.datedAt), incident.timePrecision === 'year')) return false;
    if (bbox && !bboxHolds(bbox, incident)) return false;
    if (lat !== undefined && lng !== undefined && radiusKm && kmFrom({ lat, lng }, incident) > radiusKm)
      return false;
    const { title, summary, prefecture, municipality, town } = incident;
    return keywords.every((word) =>
      foldTyping(`${title} ${summary} ${prefecture}${municipality}${town ?? ''}`).includes(word),
    );
  };
}
