import type { Incident } from '@machiakari/core/api/incidents';
import { categoryOf } from '@machiakari/core/categories';
import { dayAndTime } from '@machiakari/core/dates-in-words';
import { incidentPlace, incidentTitle } from '@machiakari/core/incident-in-words';
import { StyleSheet, View } from 'react-native';
import { AvatarCard } from '@/components/art/AvatarCard';
import { GhostRows } from '@/components/ui/GhostRows';
import { FailureNotice, Notice, SavedDataNotice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { FailurePrompt, Prompt } from '@/components/ui/Prompt';
import { Sheet } from '@/components/ui/Sheet';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { useConnection } from '@/context/ConnectionContext';
import { useIncidentTags } from '@/hooks/use-incident-tags';
import { useOneIncident } from '@/hooks/use-incidents';
import { useLanguage, useWords } from '@/hooks/use-words';
import { IncidentAccount } from './IncidentAccount';
import { IncidentActions } from './IncidentActions';
import { IncidentDates } from './IncidentDates';
import { IncidentEmblem } from './IncidentEmblem';
import { IncidentOrigin } from './IncidentOrigin';

/** The tags, and the source's later word on a report that it corrected, closed or lifted. */
function Standing({ incident }: { incident: Incident }) {
  const { laterWord } = useWords(incidentDetailWords);
  const language = useLanguage();
  const tags = useIncidentTags(incident);
  const { statusNote, statusAt } = incident;
  return (
    <>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Pill key={tag.label} {...tag} />
          ))}
        </View>
      )}
      {!!statusNote && (
        <Notice
          icon="update"
          text={`${[laterWord, statusAt && dayAndTime(statusAt, language)].filter(Boolean).join(' · ')}\n${statusNote}`}
        />
      )}
    </>
  );
}

export function IncidentSheet({ id }: { id: string }) {
  const words = useWords(incidentDetailWords);
  const language = useLanguage();
  const { offline } = useConnection();
  const { incident, error, retry } = useOneIncident(id);

  if (!incident) {
    const waiting = error ? <FailurePrompt error={error} onRetry={retry} /> : <GhostRows count={3} />;
    return (
      <Sheet title={words.title}>
        {incident === null ? <Prompt icon="visibility-off" {...words.gone} /> : waiting}
      </Sheet>
    );
  }

  const title = incidentTitle(incident, language);
  const category = categoryOf(incident.category)[language];
  const place = incidentPlace(incident, language);
  return (
    <Sheet
      title={title}
      summary={title.includes(category) ? place : `${category} · ${place}`}
      leading={<IncidentEmblem incident={incident} />}
    >
      {offline ? <SavedDataNotice /> : <FailureNotice error={error} onRetry={retry} />}
      <Standing incident={incident} />
      <IncidentActions incident={incident} />
      <IncidentDates incident={incident} />
      {/* A described figure says the most at a glance; the neutral one says the least. */}
      {incident.avatarSpec && <AvatarCard incident={incident} />}
      <IncidentAccount incident={incident} />
      {!incident.avatarSpec && <AvatarCard incident={incident} />}
      <IncidentOrigin incident={incident} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: -4 } });
