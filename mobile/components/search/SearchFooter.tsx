import { queryString } from '@machiakari/core/query-string';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Segments';
import { mapWords } from '@/constants/i18n/map';
import { searchWords } from '@/constants/i18n/search';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { useOpenAsMember } from '@/hooks/use-open-as-member';
import type { Search } from '@/hooks/use-search';
import { useSideBySide } from '@/hooks/use-side-by-side';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';

export function SearchFooter({ search: { filter, circle, placeName, onMap, change } }: { search: Search }) {
  const styles = useStyles(sheets);
  const words = useWords(searchWords);
  const { list } = useWords(mapWords);
  const wide = useSideBySide();
  const clearance = useBottomClearance();
  const openAsMember = useOpenAsMember();
  const watch = { ...circle, categories: filter.categories, name: circle && placeName };

  return (
    <View style={[styles.footer, { paddingBottom: clearance + 10 }]}>
      {!wide && (
        <Segments
          label={words.view}
          options={[
            { value: 'list', label: list },
            { value: 'map', label: words.map },
          ]}
          value={onMap ? 'map' : 'list'}
          onChange={(view) => change({ view: view === 'map' ? view : undefined })}
        />
      )}
      <Button
        label={words.saveAsWatch}
        onPress={() => openAsMember(`/watch/new?${queryString(watch)}`)}
        style={styles.save}
      />
    </View>
  );
}

const sheets = themed((theme) => ({
  footer: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopColor: theme.hairline,
    borderTopWidth: 1,
    paddingTop: 10,
    paddingHorizontal: GUTTER,
  },
  save: { flex: 1, paddingHorizontal: 6 },
}));
