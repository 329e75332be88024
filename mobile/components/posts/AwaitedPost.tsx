import { GhostRows } from '@/components/ui/GhostRows';
import { FailurePrompt, Prompt } from '@/components/ui/Prompt';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { useWords } from '@/hooks/use-words';
import { isGone } from '@/services/http';

/** Stands in for a post that is loading, did not load or is gone. */
export function AwaitedPost({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { gone } = useWords(postDetailWords);
  if (isGone(error)) return <Prompt icon="visibility-off" {...gone} />;
  return error ? <FailurePrompt error={error} onRetry={onRetry} /> : <GhostRows count={3} />;
}
