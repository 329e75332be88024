import { useLocalSearchParams } from 'expo-router';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { WatchEditor } from '@/components/watches/WatchEditor';
import { watchWords } from '@/constants/i18n/watches';
import { useWords } from '@/hooks/use-words';
import { draftFromLink } from '@/utils/watch-draft';

export default function NewWatchRoute() {
  const words = useWords(watchWords);
  const params = useLocalSearchParams();
  return (
    <MembersOnly title={words.add} invitation={words.invitation}>
      <WatchEditor initial={draftFromLink(params)} />
    </MembersOnly>
  );
}
