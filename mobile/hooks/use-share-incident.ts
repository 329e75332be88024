import type { Incident } from '@machiakari/core/api/incidents';
import { incidentPlace, incidentTitle, occurredInWords } from '@machiakari/core/incident-in-words';
import { Platform, Share } from 'react-native';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { useParts } from '@/context/PartsContext';
import { useShowToast } from '@/context/ToastContext';
import { useIncidentTags } from './use-incident-tags';
import { useLanguage, useWords } from './use-words';

/** Shares an incident as text, with its link in the web version. A browser that cannot share copies it. */
export function useShareIncident(incident: Incident): () => void {
  const words = useWords(incidentDetailWords);
  const language = useLanguage();
  const tags = useIncidentTags(incident);
  const { apiUrl } = useParts();
  const showToast = useShowToast();

  async function share() {
    const lines = [
      [incidentTitle(incident, language), ...tags.map(({ label }) => `[${label}]`)].join(' '),
      incidentPlace(incident, language),
      occurredInWords(incident, language),
      `${words.source}: ${incident.sourceName}`,
      words.disclaimer,
      `${apiUrl}/app/incident/${incident.id}`,
    ];
    const message = lines.filter(Boolean).join('\n');
    if (Platform.OS !== 'web' || navigator.share !== undefined) return void (await Share.share({ message }));
    await navigator.clipboard.writeText(message);
    showToast({ text: words.copied });
  }

  return () =>
    void share().catch((error: unknown) => {
      // That is how a browser says that the person changed their mind.
      if (!(error instanceof Error && error.name === 'AbortError')) showToast({ text: words.notShared });
    });
}
