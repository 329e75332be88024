import type { Cover } from '@machiakari/core/api/sources';
import { View } from 'react-native';
import { CategoryGlyph } from '@/components/art/CategoryGlyph';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sourceWords } from '@/constants/i18n/sources';
import { useCategoryChoices } from '@/hooks/use-categories';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { COVER_LOOKS, isCovered } from './cover-looks';

/** The categories that are covered equally well. */
export function CoverCard({ cover, codes }: { cover: Cover; codes: string[] }) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const { title, body } = useWords(sourceWords).covers[cover];
  const categories = useCategoryChoices().filter(({ code }) => codes.includes(code));
  const { icon, tone } = COVER_LOOKS[cover];
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.head}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text bold>{title}</Text>
          <Text kind="secondary">{body}</Text>
        </View>
      </View>
      <View role="list" style={styles.tags}>
        {categories.map(({ code, label }) => (
          <View key={code} role="listitem" style={styles.tag}>
            <CategoryGlyph
              category={code}
              size={16}
              color={isCovered(cover) ? theme.hueOf(code) : theme.secondaryText}
            />
            <Text kind="secondary" tone="text" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const sheets = themed((theme) => ({
  head: { flexDirection: 'row', gap: 8 },
  words: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: theme.page,
  },
  label: { flexShrink: 1 },
}));
