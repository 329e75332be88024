import type { Coverage } from '@machiakari/core/api/sources';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sourceWords } from '@/constants/i18n/sources';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { BEST_FIRST, COVER_LOOKS, isCovered } from './cover-looks';

/** The answer in a sentence, over a row of lamps: one for each category, lit if it is covered. */
export function CoverageSummary({ coverage: { place, categories } }: { coverage: Coverage }) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const words = useWords(sourceWords);
  const lamps = BEST_FIRST.flatMap((best) => categories.filter(({ cover }) => cover === best));
  const count = lamps.filter(({ cover }) => isCovered(cover)).length;
  const sentence = place ? words.covered : words.coveredSomewhere;
  return (
    <Card>
      <Text kind="section">{count > 0 ? sentence(count, lamps.length) : words.nothingCovered}</Text>
      <View aria-hidden style={styles.lamps}>
        {lamps.map(({ code, cover }) => (
          <View
            key={code}
            style={[styles.lamp, isCovered(cover) && { backgroundColor: theme[COVER_LOOKS[cover].tone] }]}
          />
        ))}
      </View>
      <Text kind="secondary">{words.caution}</Text>
    </Card>
  );
}

const sheets = themed((theme) => ({
  lamps: { flexDirection: 'row', gap: 3 },
  lamp: { flex: 1, height: 16, borderRadius: 3, backgroundColor: theme.hairline },
}));
