import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { editorWords } from '@/constants/i18n/watch-editor';
import { STARTING_POINTS, type StartingPoint } from '@/constants/watches';
import { themed, useStyles } from '@/hooks/use-theme';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useWords } from '@/hooks/use-words';

export function StartingPoints({ draft, change }: DraftEditing) {
  const styles = useStyles(sheets);
  const words = useWords(editorWords);
  const chosen = STARTING_POINTS.find(({ categories }) => String(categories) === String(draft.categories));

  function startFrom({ name, radiusKm, categories }: StartingPoint) {
    const suggested = !draft.name || Object.values(words.starts).some((start) => start.name === draft.name);
    change({
      radiusKm,
      categories: [...categories],
      quietCategories: [],
      ...(suggested && { name: words.starts[name].name }),
    });
  }

  return (
    <Section title={words.startFrom}>
      <View role="radiogroup" aria-label={words.startFrom} style={styles.cards}>
        {STARTING_POINTS.map((start) => (
          <Touchable
            key={start.name}
            haptic
            role="radio"
            aria-checked={start === chosen}
            onPress={() => startFrom(start)}
            style={[styles.card, start === chosen && styles.chosen]}
          >
            <Icon name={start.icon} size={28} tone={start === chosen ? 'onBrand' : 'brandText'} />
            <Text kind="secondary" bold centred tone={start === chosen ? 'onBrand' : 'text'}>
              {words.starts[start.name].label}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text kind="secondary">{chosen ? words.starts[chosen.name].hint : words.startHint}</Text>
    </Section>
  );
}

const sheets = themed((theme) => ({
  cards: { flexDirection: 'row', gap: 6 },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderRadius: 16,
    backgroundColor: theme.card,
    borderColor: theme.hairline,
    borderWidth: 1,
  },
  chosen: { borderColor: theme.brand, backgroundColor: theme.brand },
}));
