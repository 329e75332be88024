import { MembersOnly } from '@/components/shell/MembersOnly';
import { WatchList } from '@/components/watches/WatchList';
import { commonWords } from '@/constants/i18n/common';
import { watchWords } from '@/constants/i18n/watches';
import { useWords } from '@/hooks/use-words';

export default function WatchesRoute() {
  const header = { title: useWords(commonWords).tabs.watches, icon: 'radar' } as const;
  return (
    <MembersOnly {...header} invitation={useWords(watchWords).invitation}>
      <WatchList {...header} />
    </MembersOnly>
  );
}
