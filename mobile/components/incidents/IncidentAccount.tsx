import type { Incident } from '@machiakari/core/api/incidents';
import { attributeGroupOf, attributeLabel } from '@machiakari/core/attributes/groups';
import { incidentInEnglish } from '@machiakari/core/incident-in-words';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { themed, useStyles } from '@/hooks/use-theme';
import { useLanguage, useWords } from '@/hooks/use-words';

/** So that screen readers, and a browser's own translation, know the language on a phone and on the web alike. */
const JAPANESE = { accessibilityLanguage: 'ja', lang: 'ja', selectable: true };

/** What happened: in the source's words, and for a reader of English first in ours. */
export function IncidentAccount({ incident }: { incident: Incident }) {
  const styles = useStyles(sheets);
  const words = useWords(incidentDetailWords);
  const language = useLanguage();
  const english = language === 'en';
  // The English text already names every attribute that we know.
  const untold = incident.attributes.filter((attribute) => !english || !attributeGroupOf(attribute));
  return (
    <Section title={words.report}>
      {english && <Text selectable>{incidentInEnglish(incident)}</Text>}
      <View style={english && styles.quotation}>
        {english && (
          <>
            <Text kind="caption">{words.sourceWords}</Text>
            <Text bold {...JAPANESE}>
              {incident.title}
            </Text>
          </>
        )}
        <Text {...JAPANESE}>{incident.summary}</Text>
      </View>
      {untold.length > 0 && (
        <View style={styles.attributes}>
          {untold.map((attribute) => (
            <Pill key={attribute} label={attributeLabel(attribute, language)} />
          ))}
        </View>
      )}
    </Section>
  );
}

const sheets = themed((theme) => ({
  quotation: { gap: 4, padding: 12, borderRadius: 14, backgroundColor: theme.inset },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
