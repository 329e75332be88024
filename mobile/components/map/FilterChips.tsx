import { CATEGORY_FAMILIES } from '@machiakari/core/categories';
import { FAMILY_HUES } from '@machiakari/core/colours';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CategoryDialog } from '@/components/search/CategoryDialog';
import { Chip } from '@/components/ui/Chip';
import { categoryWords } from '@/constants/i18n/categories';
import { mapWords } from '@/constants/i18n/map';
import { MAP_EDGE, USUAL_DAYS } from '@/constants/map';
import { useCategoryChoices, useCategorySummary } from '@/hooks/use-categories';
import type { MapChoices } from '@/hooks/use-home-map';
import { useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { includesAll, toggleAll } from '@/utils/toggle-all';

export interface MapChoosing {
  choices: MapChoices;
  choose: (change: Partial<MapChoices>) => void;
}

export function FilterChips({ choices: { days, categories, withPosts }, choose }: MapChoosing) {
  const words = useWords(mapWords);
  const { title, families } = useWords(categoryWords);
  const theme = useTheme();
  const all = useCategoryChoices();
  const summary = useCategorySummary(categories);
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        <Chip icon="tune" label={summary} onPress={() => setChoosing(true)} />
        <Chip label={words.posts} selected={withPosts} onPress={() => choose({ withPosts: !withPosts })} />
        <Chip
          label={words.allDates}
          selected={days === undefined}
          onPress={() => choose({ days: days === undefined ? USUAL_DAYS : undefined })}
        />
        {CATEGORY_FAMILIES.map((family) => {
          const codes = all.filter((choice) => choice.family === family).map(({ code }) => code);
          const selected = includesAll(categories, codes);
          const dot = <View style={[styles.dot, { backgroundColor: FAMILY_HUES[theme.name][family] }]} />;
          return (
            codes.length > 0 && (
              <Chip
                key={family}
                label={families[family]}
                selected={selected}
                leading={selected ? undefined : dot}
                onPress={() => choose({ categories: toggleAll(categories, codes) })}
              />
            )
          );
        })}
      </ScrollView>
      {choosing && (
        <CategoryDialog
          label={title}
          value={categories}
          onChange={(chosen) => choose({ categories: chosen })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: MAP_EDGE },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
