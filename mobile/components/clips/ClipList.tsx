import { router } from 'expo-router';
import type { HeaderProps } from '@/components/ui/HeaderBand';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { clipWords } from '@/constants/i18n/clips';
import { commonWords } from '@/constants/i18n/common';
import { useClipList } from '@/hooks/use-clip-list';
import { useWords } from '@/hooks/use-words';
import { ClipRow } from './ClipRow';

export function ClipList(header: HeaderProps) {
  const words = useWords(clipWords);
  const { toMap } = useWords(commonWords);
  const { rows, remove } = useClipList();
  const count = rows.items?.length;

  return (
    <Screen {...header} summary={count ? words.summary(count) : undefined}>
      <RowList
        rows={rows}
        keyOf={(clip) => clip.incidentId}
        renderRow={(clip) => <ClipRow clip={clip} onRemove={remove} />}
        empty={{
          icon: 'bookmark-border',
          title: words.empty,
          body: words.emptyHint,
          action: { label: toMap, icon: 'map', onPress: () => router.navigate('/') },
        }}
      />
    </Screen>
  );
}
