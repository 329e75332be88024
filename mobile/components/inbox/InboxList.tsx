import type { InboxItem } from '@machiakari/core/api/notifications';
import { briefDay } from '@machiakari/core/dates-in-words';
import { router } from 'expo-router';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import type { HeaderProps } from '@/components/ui/HeaderBand';
import type { IconAction } from '@/components/ui/RoundButton';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { inboxWords } from '@/constants/i18n/inbox';
import { watchWords } from '@/constants/i18n/watches';
import { useShowToast } from '@/context/ToastContext';
import { useInbox, useReadMarking } from '@/hooks/use-inbox';
import { useFailureText, useLanguage, useWords } from '@/hooks/use-words';

export function InboxList(header: HeaderProps) {
  const words = useWords(inboxWords);
  const { toWatches } = useWords(watchWords);
  const language = useLanguage();
  const showToast = useShowToast();
  const failureText = useFailureText();
  const { firstPage, ...rows } = useInbox();
  const { mutate: markRead } = useReadMarking();

  const readAll = (upTo: string): IconAction => ({
    icon: 'done-all',
    label: words.readAll,
    onPress: () => markRead({ upTo }, { onError: (error) => showToast({ text: failureText(error) }) }),
  });

  const renderRow = ({ incident, incidentId, watchName, readAt }: InboxItem) => (
    <IncidentCard
      incident={incident}
      remark={watchName ?? undefined}
      {...(!readAt && { unreadLabel: words.unread, onOpen: () => markRead({ incidentId }) })}
    />
  );

  return (
    <Screen
      {...header}
      summary={firstPage && words.unreadCount(firstPage.unread)}
      actions={firstPage?.unread ? [readAll(firstPage.since)] : []}
    >
      <RowList
        rows={rows}
        keyOf={(item) => item.id}
        groupOf={(item) => briefDay(item.sentAt, language)}
        renderRow={renderRow}
        empty={{
          ...words.empty,
          icon: 'notifications-none',
          action: { label: toWatches, onPress: () => router.navigate('/watches') },
        }}
      />
    </Screen>
  );
}
