import type { IncidentFilter } from '@machiakari/core/api/incident-filter';
import type { Post } from '@machiakari/core/api/posts';
import { View } from 'react-native';
import type { PromptProps } from '@/components/ui/Prompt';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { mapWords } from '@/constants/i18n/map';
import { useAreaRows } from '@/hooks/use-area-rows';
import { SIDE_WIDTH } from '@/hooks/use-side-by-side';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { AreaCard } from './AreaCard';

interface Props {
  filter: IncidentFilter;
  posts: Post[];
  summary: string | undefined;
  empty: PromptProps;
}

/** All that the map shows, as a list beside it. */
export function SideList({ filter, posts, summary, empty }: Props) {
  const styles = useStyles(sheets);
  const words = useWords(mapWords);
  const rows = useAreaRows(filter, posts);
  return (
    <View style={styles.side}>
      <Screen icon="format-list-bulleted" title={words.inThisArea} summary={summary}>
        <RowList
          rows={rows}
          keyOf={({ key }) => key}
          renderRow={(row) => <AreaCard row={row} />}
          empty={empty}
        />
      </Screen>
    </View>
  );
}

const sheets = themed((theme) => ({
  side: { width: SIDE_WIDTH, borderRightWidth: 1, borderRightColor: theme.hairline },
}));
