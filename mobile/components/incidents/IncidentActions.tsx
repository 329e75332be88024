import type { Incident } from '@machiakari/core/api/incidents';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/ui/ActionTile';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { useClip } from '@/hooks/use-clip';
import { useShareIncident } from '@/hooks/use-share-incident';
import { useWords } from '@/hooks/use-words';
import { addressOfIncident, openMapAt } from '@/utils/show-on-map';

export function IncidentActions({ incident }: { incident: Incident }) {
  const words = useWords(incidentDetailWords);
  const { clipped, toggle } = useClip(incident);
  const share = useShareIncident(incident);
  return (
    <View style={styles.row}>
      <ActionTile
        icon={clipped ? 'bookmark' : 'bookmark-border'}
        label={clipped ? words.unclip : words.clip}
        lit={clipped}
        onPress={toggle}
      />
      <ActionTile icon="ios-share" label={words.share} onPress={share} />
      <ActionTile icon="map" label={words.showOnMap} onPress={() => openMapAt(addressOfIncident(incident))} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
