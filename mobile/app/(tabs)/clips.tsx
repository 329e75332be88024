import { ClipList } from '@/components/clips/ClipList';
import { TAB_ICONS } from '@/components/shell/FloatingTabs';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { clipWords } from '@/constants/i18n/clips';
import { commonWords } from '@/constants/i18n/common';
import { useWords } from '@/hooks/use-words';

export default function ClipsRoute() {
  const { invitation } = useWords(clipWords);
  const header = { title: useWords(commonWords).tabs.clips, icon: TAB_ICONS.clips };
  return (
    <MembersOnly {...header} invitation={invitation}>
      <ClipList {...header} />
    </MembersOnly>
  );
}
