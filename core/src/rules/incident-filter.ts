import type { IncidentFilter } from '../api/incident-filter';
import type { Incident } from '../api/incidents';
import { attributeGroupOf } from '../attributes/groups';
import { bboxHolds, haversineKm, type LatLng } from '../geo';
import { foldTyping } from '../text';
import { periodOf, wholeYearsEnd } from './incident-dates';

export function keywordsOf(q: string | undefined): string[] {
  return [...new Set(foldTyping(q ?? '').split(/\s+/))].filter(Boolean);
}

/** "Evening or night, and a child": an incident needs one attribute out of each of the returned sets. */
export function attributeChoices(attributes: readonly string[] = []): string[][] {
  const byGroup = new Map<string, string[]>();
  for (const attribute of attributes) {
    const group = attributeGroupOf(attribute) ?? `own:${attribute}`;
    byGroup.set(group, [...(byGroup.get(group) ?? []), attribute]);
  }
  return [...byGroup.values()];
}

/** A warning that lists towns is as near as the nearest of them. */
export function kmFrom(centre: LatLng, incident: Pick<Incident, 'lat' | 'lng' | 'towns'>): number {
  return Math.min(...[incident, ...incident.towns].map((spot) => haversineKm(centre, spot)));
}

/** The filter of `GET /incidents` for incidents held in memory, such as the phone's saved ones. */
export function incidentMatcher(
  filter: Omit<IncidentFilter, 'area'>,
  now: Date,
): (incident: Incident) => boolean {
  const { bbox, lat, lng, radiusKm, categories } = filter;
  const { start, end } = periodOf(filter, now);
  const yearsEnd = wholeYearsEnd(filter);
  const keywords = keywordsOf(filter.q);
  const choices = attributeChoices(filter.attributes);

  return (incident) => {
    const date = new Date(incident.datedAt);
    if (incident.status === 'withdrawn' || (start && date < start) || (end && date >= end)) return false;
    if (incident.timePrecision === 'year' && yearsEnd && date >= yearsEnd) return false;
    if (categories?.length && !categories.includes(incident.category)) return false;
    if (bbox && !bboxHolds(bbox, incident)) return false;
    if (lat !== undefined && lng !== undefined && radiusKm && kmFrom({ lat, lng }, incident) > radiusKm)
      return false;
    if (!choices.every((choice) => choice.some((attribute) => incident.attributes.includes(attribute))))
      return false;
    const { title, summary, prefecture, municipality, town } = incident;
    return keywords.every((word) =>
      foldTyping(`${title} ${summary} ${prefecture}${municipality}${town ?? ''}`).includes(word),
    );
  };
}
