import type { Post } from '@machiakari/core/api/posts';
import { Notice } from '@/components/ui/Notice';
import { myPostWords } from '@/constants/i18n/my-posts';
import { useWords } from '@/hooks/use-words';

const ICONS = { visible: 'info-outline', pending: 'hourglass-top', hidden: 'visibility-off' } as const;

/** Why a post is off the map, and what a moderator has said of it. Nothing is drawn if there is neither. */
export function VerdictNotice({ post: { status, moderationReason } }: { post: Post }) {
  const words = useWords(myPostWords);
  const text = [
    status !== 'visible' && words.offMap[status],
    moderationReason && words.reason(moderationReason),
  ]
    .filter(Boolean)
    .join('\n');
  return text ? <Notice icon={ICONS[status]} text={text} /> : null;
}
