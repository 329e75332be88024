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

/** Whether the filter takes this sort of incident, wherever and whenever it was. */
export function sortMatcher({ categories, attributes }: Pick<IncidentFilter, 'categories' | 'attributes'>) {
  const choices = attributeChoices(attributes);
  return (incident: Pick<Incident, 'category' | 'attributes'>) =>
    (!categories?.length || categories.includes(incident.category)) &&
    choices.every((choice) => choice.some((attribute) => incident.attributes.includes(attribute)));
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
  const { bbox, lat, lng, radiusKm } = filter;
  const span = spanOf(filter, now);
  const takesSort = sortMatcher(filter);
  const keywords = keywordsOf(filter.q);

  return (incident) => {
    if (incident.status === 'withdrawn' || !takesSort(incident)) return false;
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
