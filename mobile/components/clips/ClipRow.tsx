import type { Clip } from '@machiakari/core/api/clips';
import { fullDay } from '@machiakari/core/dates-in-words';
import { incidentTitle } from '@machiakari/core/incident-in-words';
import { StyleSheet, View } from 'react-native';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { clipWords } from '@/constants/i18n/clips';
import { useDisplay } from '@/context/DisplayContext';
import { useWords } from '@/hooks/use-words';

export function ClipRow({ clip, onRemove }: { clip: Clip; onRemove: (clip: Clip) => void }) {
  const words = useWords(clipWords);
  const { theme, language } = useDisplay();
  const { incident } = clip;
  const remove = () => onRemove(clip);
  const title = incident ? incidentTitle(incident, language) : words.gone;

  return (
    <SwipeRow action={{ icon: 'bookmark-remove', label: words.remove(title), onPress: remove }}>
      {incident ? (
        <IncidentCard incident={incident} />
      ) : (
        <Card flush style={styles.gone}>
          <Tile colour={theme.secondaryText}>
            <Icon name="visibility-off" tone="secondaryText" />
          </Tile>
          <View style={styles.words}>
            <Text bold tone="secondaryText">
              {title}
            </Text>
            <Text kind="secondary">{words.clippedOn(fullDay(clip.createdAt, language))}</Text>
          </View>
          <Button kind="link" label={words.removeGone} onPress={remove} />
        </Card>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  gone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingVertical: 11,
    paddingLeft: 14,
    paddingRight: 6,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
});
