import type { Source } from '@machiakari/core/api/sources';
import { briefDay, clockTime } from '@machiakari/core/dates-in-words';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { sourceWords } from '@/constants/i18n/sources';
import { useDisplay } from '@/context/DisplayContext';
import { useCategoryChoices } from '@/hooks/use-categories';
import { useWords } from '@/hooks/use-words';

const NAMED_CATEGORIES = 8;
const LABEL_WIDTH = 72;
/** A fact of more characters than this goes under its label, unless it has that much room beside it. */
const LONG_FACT = { length: 24, width: 200 };

export function SourceFacts({ source }: { source: Source }) {
  const words = useWords(sourceWords);
  const { language, textScale } = useDisplay();
  const { years, newestAt, checkedAt, categories, licence } = source;
  const names = useCategoryChoices().flatMap(({ code, label }) => (categories.includes(code) ? label : []));
  const zone = language === 'en' ? ' JST' : '';
  const facts = [
    [words.years, words.list(years.map(String), 0)],
    [words.newest, newestAt ? briefDay(newestAt, language) : words.noRecords],
    [words.checked, checkedAt && `${briefDay(checkedAt, language)} ${clockTime(checkedAt)}${zone}`],
    [words.reports, words.list(names.slice(0, NAMED_CATEGORIES), names.length - NAMED_CATEGORIES)],
    [words.licence, licence],
  ].filter(([, fact]) => fact);

  return (
    <View style={styles.facts}>
      {facts.map(([label, fact]) => (
        <View key={label} accessible style={styles.row}>
          <Text kind="secondary" style={{ minWidth: LABEL_WIDTH * textScale }}>
            {label}
          </Text>
          <Text
            kind="secondary"
            tone="text"
            style={[
              styles.fact,
              String(fact).length > LONG_FACT.length && { flexBasis: LONG_FACT.width * textScale },
            ]}
          >
            {fact}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  fact: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
