import { StyleSheet, View } from 'react-native';
import { Frosted } from '@/components/ui/Frosted';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { mapWords } from '@/constants/i18n/map';
import { TAB_BAR } from '@/constants/metrics';
import { useParts } from '@/context/PartsContext';
import { useWords } from '@/hooks/use-words';

/** A few words for a first visit, below the map rather than over it. */
export function Introduction({ onDismiss }: { onDismiss: () => void }) {
  const { introduction } = useWords(mapWords);
  const { member } = useParts();
  return (
    <Frosted radius={20} style={styles.card}>
      <View style={styles.words}>
        <Text kind="secondary" bold tone="brandText">
          {introduction.title}
        </Text>
        <Text kind="caption" tone="text">
          {member ? introduction.body : introduction.bodyOnTheWeb}
        </Text>
      </View>
      <RoundButton icon="close" label={introduction.dismiss} onPress={onDismiss} />
    </Frosted>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: TAB_BAR.maxWidth,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 8,
    padding: 7,
    paddingLeft: 14,
  },
  words: { flex: 1 },
});
