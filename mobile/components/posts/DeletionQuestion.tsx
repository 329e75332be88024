import { Question } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { myPostWords } from '@/constants/i18n/my-posts';
import { usePostChange } from '@/hooks/use-post-change';
import { usePostQueue } from '@/hooks/use-post-queue';
import { useWords } from '@/hooks/use-words';
import { sendPostDeletion } from '@/services/posts';
import type { OwnPost, PostQuestionProps } from '@/types/posts';
import { isQueued } from '@/utils/post-draft';

export function DeletionQuestion({ post, onClose, onDone }: PostQuestionProps<OwnPost>) {
  const words = useWords(myPostWords);
  const common = useWords(commonWords);
  const { changeQueue } = usePostQueue();
  const { run, ...progress } = usePostChange({
    async send(http) {
      if (!isQueued(post)) await sendPostDeletion(http, post.id);
      // A published post is in the queue too, if the reply to its upload was lost.
      await changeQueue((queue) => queue.withdraw(post.id));
    },
    done: words.deleted,
    onDone,
  });
  return (
    <Question
      destructive
      {...words.deletion}
      {...progress}
      confirm={{ label: common.delete, onPress: run }}
      onClose={onClose}
    >
      <Text tone="secondaryText" numberOfLines={3}>
        {post.note}
      </Text>
    </Question>
  );
}
