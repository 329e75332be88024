import { Screen, ScrollBody } from '@/components/ui/Screen';
import { composerWords } from '@/constants/i18n/composer';
import { useOpening } from '@/hooks/use-post-draft';
import { useWords } from '@/hooks/use-words';
import { AwaitedPost } from './AwaitedPost';
import { ComposerForm } from './ComposerForm';

export function Composer({ editedId }: { editedId: string | undefined }) {
  const words = useWords(composerWords);
  const { data: opening, error, refetch } = useOpening(editedId);
  return (
    <Screen {...(editedId ? { title: words.editTitle } : { title: words.title, summary: words.draftKept })}>
      {opening ? (
        <ComposerForm key={editedId} opening={opening} />
      ) : (
        <ScrollBody>
          <AwaitedPost error={error} onRetry={() => void refetch()} />
        </ScrollBody>
      )}
    </Screen>
  );
}
