import type { Incident } from '@machiakari/core/api/incidents';
import { isReportedLate } from '@machiakari/core/rules/incident-dates';
import { incidentCardWords } from '@/constants/i18n/incident-card';
import { useWords } from './use-words';

interface IncidentTag {
  label: string;
  tone?: 'brandText' | 'good';
}

/** What a reader should know of an incident at a glance, in a row and in Detail alike. */
export function useIncidentTags(incident: Incident): IncidentTag[] {
  const words = useWords(incidentCardWords);
  const { status, locationPrecision, towns } = incident;
  const tags: IncidentTag[] = [];
  if (status !== 'active')
    tags.push({ label: words.status[status], tone: status === 'corrected' ? 'brandText' : 'good' });
  if (isReportedLate(incident)) tags.push({ label: words.reportedLate, tone: 'brandText' });
  if (locationPrecision === 'city') tags.push({ label: words.cityWide });
  else if (towns.length > 1) tags.push({ label: words.listedTowns(towns.length) });
  return tags;
}
