import type { Incident } from '@machiakari/core/api/incidents';
import { incidentTitle } from '@machiakari/core/incident-in-words';
import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IncidentEmblem } from '@/components/incidents/IncidentEmblem';
import { Frosted } from '@/components/ui/Frosted';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/use-words';

interface Props {
  incident: Incident;
  /** Why it is shown. */
  caption: string;
  /** Where a press leads, if not to the incident. */
  href?: Href;
}

/** An incident that floats over the map, rather than standing on it. */
export function Headline({ incident, caption, href = `/incident/${incident.id}` }: Props) {
  const title = incidentTitle(incident, useLanguage());
  return (
    <Touchable aria-label={`${caption}: ${title}`} onPress={() => router.push(href)} style={styles.target}>
      <Frosted radius={17} style={styles.card}>
        <IncidentEmblem incident={incident} />
        <View style={styles.words}>
          <Text kind="caption" numberOfLines={1}>
            {caption}
          </Text>
          <Text kind="secondary" tone="text" bold numberOfLines={2}>
            {title}
          </Text>
        </View>
      </Frosted>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', alignSelf: 'flex-start', marginBottom: 6, borderRadius: 17 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 3, paddingRight: 12 },
  words: { flexShrink: 1 },
});
