import type { Incident } from '@machiakari/core/api/incidents';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconAction } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { incidentDetailWords } from '@/constants/i18n/incident-detail';
import { useClip } from '@/hooks/use-clip';
import { useShareIncident } from '@/hooks/use-share-incident';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { addressOfIncident, openMapAt } from '@/utils/show-on-map';

function ActionTile({ icon, label, onPress, lit }: IconAction & { lit?: boolean }) {
  const styles = useStyles(sheets);
  return (
    <Touchable
      haptic={lit !== undefined}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, lit && styles.lit]}
    >
      <Icon name={icon} tone={lit ? 'onBrand' : 'brandText'} />
      <Text kind="caption" bold centred tone={lit ? 'onBrand' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IncidentActions({ incident }: { incident: Incident }) {
  const styles = useStyles(sheets);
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

const sheets = themed((theme) => ({
  row: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  lit: { borderColor: theme.brand, backgroundColor: theme.brand },
}));
