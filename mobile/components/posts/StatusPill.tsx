import type { PostStatus } from '@machiakari/core/api/posts';
import { Pill } from '@/components/ui/Pill';
import { postWords } from '@/constants/i18n/posts';
import { useWords } from '@/hooks/use-words';

export const STATUS_TONES = { visible: 'good', pending: 'brandText', hidden: 'destructive' } as const;

export function StatusPill({ status }: { status: PostStatus }) {
  return <Pill label={useWords(postWords).statuses[status]} tone={STATUS_TONES[status]} />;
}
