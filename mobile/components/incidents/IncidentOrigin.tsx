import type { Incident } from '@machiakari/core/api/incidents';
import { incidentPlace } from '@machiakari/core/incident-in-words';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { useParts } from '@/context/PartsContext';
import { useLanguage, useWords } from '@/hooks/use-words';

/** Where it happened, as finely as that is known, and who says so. */
export function IncidentOrigin({ incident }: { incident: Incident }) {
  const words = useWords(incidentDetailWords);
  const language = useLanguage();
  const { openPage, reportError } = useParts();
  const { locationPrecision, prefecture, towns, sourceName, sourceUrl } = incident;

  const place = (language === 'ja' ? prefecture : '') + incidentPlace(incident, language);
  const phrase = { point: words.near, town: words.somewhereIn, city: words.cityWide }[locationPrecision];
  const townNames = towns.map(({ name, nameEn }) => (language === 'ja' ? name : nameEn));
  const link = sourceUrl !== null && /^https?:\/\//i.test(sourceUrl) ? sourceUrl : undefined;
  return (
    <>
      <Section title={words.place}>
        <MenuGroup>
          <MenuRow
            icon={locationPrecision === 'city' ? 'location-city' : 'place'}
            label={towns.length > 1 ? place : phrase(place)}
            detail={towns.length > 1 ? words.listedTowns(townNames) : words.precision[locationPrecision]}
          />
        </MenuGroup>
      </Section>
      <Section title={words.source}>
        <MenuGroup>
          <MenuRow
            icon="account-balance"
            label={sourceName}
            detail={link && words.openSource}
            onPress={link ? () => void openPage(link).catch(reportError) : undefined}
          />
        </MenuGroup>
      </Section>
    </>
  );
}
