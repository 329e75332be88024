import { POST_TYPES } from '@machiakari/core/api/posts';
import { DRAWN_ANIMALS } from '@machiakari/core/art/animal-glyphs';
import { ANIMAL_TERMS } from '@machiakari/core/attributes/scene';
import { CATEGORY_CODES, CATEGORY_FAMILIES, categoryOf } from '@machiakari/core/categories';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { legendWords } from '@/constants/i18n/art';
import { categoryWords } from '@/constants/i18n/categories';
import { postWords } from '@/constants/i18n/posts';
import { useDisplay } from '@/context/DisplayContext';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { CategoryGlyph } from '../CategoryGlyph';
import { PostGlyph } from '../PostGlyph';

const ICONS = [
  ...[...CATEGORY_CODES, 'other'].map((category) => ({
    category,
    attributes: [],
    name: categoryOf(category),
  })),
  ...DRAWN_ANIMALS.map((animal) => ({
    category: 'animal_sighting',
    attributes: [animal],
    name: ANIMAL_TERMS[animal],
  })),
];

/** Two columns need this much room each at the usual text size. */
const NARROWEST_COLUMN = 140;

function NamedIcon({ name, children }: PropsWithChildren<{ name: string }>) {
  const styles = useStyles(sheets);
  const { textScale } = useDisplay();
  return (
    <View style={[styles.cell, { minWidth: NARROWEST_COLUMN * textScale }]}>
      {children}
      <Text kind="secondary" tone="text" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

export function IconKey() {
  const styles = useStyles(sheets);
  const { theme, language } = useDisplay();
  const words = useWords(legendWords);
  const { families } = useWords(categoryWords);
  const { types } = useWords(postWords);

  return (
    <>
      {CATEGORY_FAMILIES.map((family) => (
        <Section key={family} title={families[family]}>
          <Card style={styles.grid}>
            {ICONS.filter(({ category }) => categoryOf(category).family === family).map(
              ({ name, ...icon }) => (
                <NamedIcon key={name.en} name={name[language]}>
                  <View style={[styles.disc, { backgroundColor: theme.fillOf(icon.category) }]}>
                    <CategoryGlyph {...icon} size={20} color={theme.onFill} />
                  </View>
                </NamedIcon>
              ),
            )}
          </Card>
        </Section>
      ))}
      <Section title={words.posts}>
        <Card style={styles.grid}>
          {POST_TYPES.map((type) => (
            <NamedIcon key={type} name={types[type]}>
              <View style={[styles.disc, styles.outlined]}>
                <PostGlyph type={type} size={19} color={theme.brandText} />
              </View>
            </NamedIcon>
          ))}
        </Card>
      </Section>
    </>
  );
}

const sheets = themed((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexBasis: '40%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 2, borderColor: theme.brandText },
}));
