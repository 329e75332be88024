import { router } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import type { HeaderProps } from '@/components/ui/HeaderBand';
import { watchWords } from '@/constants/i18n/watches';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useWatches } from '@/hooks/use-watches';
import { useWords } from '@/hooks/use-words';
import { PushWarning } from './PushWarning';
import { WatchCard } from './WatchCard';

export function WatchList(header: HeaderProps) {
  const words = useWords(watchWords);
  const { permission, request } = useNotificationPermission();
  const rows = useWatches();
  const watches = rows.items ?? [];

  // Saving a watch asks for permission, but one that was saved on another phone has not asked on this one.
  const unasked = permission === 'undetermined' && watches.some(({ notifyMode }) => notifyMode !== 'off');
  const reliesOnPush = watches.some(
    ({ notifyMode, emailMode }) => notifyMode === 'push' && emailMode === 'off',
  );
  return (
    <Screen
      {...header}
      summary={watches.length > 0 ? words.used(watches.length) : words.purpose}
      actions={[{ icon: 'add', label: words.add, onPress: () => router.push('/watch/new') }]}
    >
      <RowList
        rows={rows}
        keyOf={(watch) => watch.id}
        renderRow={(watch) => <WatchCard watch={watch} />}
        header={
          unasked ? (
            <Notice
              icon="notifications-none"
              text={words.push.undetermined}
              action={{ label: words.push.allow, onPress: request }}
            />
          ) : (
            reliesOnPush && <PushWarning />
          )
        }
        empty={{
          ...words.empty,
          icon: 'radar',
          action: { icon: 'search', label: words.toSearch, onPress: () => router.push('/search') },
        }}
      />
    </Screen>
  );
}
