import { MembersOnly } from '@/components/shell/MembersOnly';
import { InboxList } from '@/components/inbox/InboxList';
import { commonWords } from '@/constants/i18n/common';
import { inboxWords } from '@/constants/i18n/inbox';
import { useWords } from '@/hooks/use-words';

export default function InboxRoute() {
  const header = { title: useWords(commonWords).tabs.inbox, icon: 'notifications' } as const;
  return (
    <MembersOnly {...header} invitation={useWords(inboxWords).invitation}>
      <InboxList {...header} />
    </MembersOnly>
  );
}
