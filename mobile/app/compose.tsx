import { useLocalSearchParams } from 'expo-router';
import { Composer } from '@/components/posts/Composer';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { composerWords } from '@/constants/i18n/composer';
import { useWords } from '@/hooks/use-words';

export default function ComposeRoute() {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const { title, invitation } = useWords(composerWords);
  return (
    <MembersOnly title={title} invitation={invitation}>
      <Composer editedId={edit || undefined} />
    </MembersOnly>
  );
}
