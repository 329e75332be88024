import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { COLUMN, GUTTER } from '@/constants/metrics';
import { useConnection } from '@/context/ConnectionContext';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import type { Rows } from '@/hooks/use-pages';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { GhostRows } from './GhostRows';
import { FailureNotice, SavedDataNotice } from './Notice';
import { FailurePrompt, Prompt, type PromptProps } from './Prompt';
import { Section } from './Section';

interface Props<Item> {
  rows: Rows<Item>;
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Neighbouring rows with the same result stand under it as their title, such as a day. */
  groupOf?: (item: Item) => string;
  empty: PromptProps;
  header?: ReactNode;
}

/** A list with all of its states: loading, empty, failed, offline, refreshing and loading more. */
export function RowList<Item>({ rows, keyOf, renderRow, groupOf, empty, header }: Props<Item>) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const clearance = useBottomClearance();
  const { offline } = useConnection();
  const [refreshing, setRefreshing] = useState(false);
  const { items, error, loadMore } = rows;

  function refresh() {
    setRefreshing(true);
    void rows.refresh().finally(() => setRefreshing(false));
  }

  function renderItem({ item, index }: { item: Item; index: number }) {
    const group = groupOf?.(item);
    const before = items?.[index - 1];
    const opensGroup = group !== undefined && (before === undefined || groupOf?.(before) !== group);
    return (
      <View style={styles.stack}>
        {opensGroup && <Section title={group} />}
        {renderRow(item)}
      </View>
    );
  }

  const trouble =
    items && (offline ? <SavedDataNotice /> : !!error && <FailureNotice error={error} onRetry={refresh} />);
  const waiting = error && !refreshing ? <FailurePrompt error={error} onRetry={refresh} /> : <GhostRows />;
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: clearance + 6 }]}
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={theme.brandText}
          colors={[theme.brandText]}
          progressBackgroundColor={theme.card}
        />
      }
      ListHeaderComponent={
        trouble || header ? (
          <View style={styles.stack}>
            {trouble}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={items ? <Prompt {...empty} /> : waiting}
      ListFooterComponent={
        loadMore && (error ? <FailureNotice error={error} onRetry={loadMore} /> : <GhostRows count={1} />)
      }
    />
  );
}

const sheets = themed(() => ({
  content: { ...COLUMN, flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 10 },
  stack: { gap: 10, paddingBottom: 10 },
}));
