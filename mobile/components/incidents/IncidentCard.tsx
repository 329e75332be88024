import type { Incident } from '@machiakari/core/api/incidents';
import { categoryOf } from '@machiakari/core/categories';
import { briefDay } from '@machiakari/core/dates-in-words';
import type { LatLng } from '@machiakari/core/geo';
import { distanceInWords, incidentPlace, incidentTitle } from '@machiakari/core/incident-in-words';
import { kmFrom } from '@machiakari/core/rules/incident-filter';
import { jstParts } from '@machiakari/core/time';
import { router } from 'expo-router';
import { Pill } from '@/components/ui/Pill';
import { StripedRow } from '@/components/ui/StripedRow';
import { Text } from '@/components/ui/Text';
import { incidentCardWords } from '@/constants/i18n/incident-card';
import { useDisplay } from '@/context/DisplayContext';
import { useIncidentTags } from '@/hooks/use-incident-tags';
import { useWords } from '@/hooks/use-words';
import { IncidentEmblem } from './IncidentEmblem';

interface Props {
  incident: Incident;
  /** The point from which the distance is given. */
  from?: LatLng;
  /** One more pill, such as the name of the watch that matched. */
  remark?: string;
  unreadLabel?: string;
  /** Called as well as opening Detail. */
  onOpen?: () => void;
}

export function IncidentCard({ incident, from, remark, unreadLabel, onOpen }: Props) {
  const { theme, language } = useDisplay();
  const words = useWords(incidentCardWords);
  const tags = [...(remark ? [{ label: remark }] : []), ...useIncidentTags(incident)];
  const title = incidentTitle(incident, language);
  const category = categoryOf(incident.category)[language];
  const date =
    incident.timePrecision === 'year'
      ? words.sometimeIn(jstParts(incident.datedAt).year)
      : briefDay(incident.datedAt, language);

  // A town stands at its middle, and a city-wide notice at the town hall, whose distance would mean nothing.
  function distanceAsKnown(km: number) {
    if (incident.locationPrecision === 'city') return undefined;
    if (incident.locationPrecision === 'point') return distanceInWords(km);
    return words.roughly(distanceInWords(Math.max(1, Math.round(km * 10)) / 10));
  }

  function open() {
    onOpen?.();
    router.push(`/incident/${incident.id}`);
  }

  const distance = from && distanceAsKnown(kmFrom(from, incident))?.replaceAll(' ', '\u00a0');
  return (
    <StripedRow
      colour={theme.hueOf(incident.category)}
      leading={<IncidentEmblem incident={incident} />}
      title={title}
      detail={[!title.includes(category) && category, incidentPlace(incident, language), distance]
        .filter(Boolean)
        .join(' · ')}
      pills={tags.length > 0 && tags.map((tag, position) => <Pill key={position} {...tag} />)}
      aside={<Text kind="caption">{date}</Text>}
      unreadLabel={unreadLabel}
      onPress={open}
    />
  );
}
