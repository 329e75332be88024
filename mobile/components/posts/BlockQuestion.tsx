import { Question } from '@/components/ui/Dialog';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { usePostChange } from '@/hooks/use-post-change';
import { useWords } from '@/hooks/use-words';
import { sendBlock } from '@/services/posts';
import type { PostQuestionProps } from '@/types/posts';

export function BlockQuestion({ post, onClose, onDone }: PostQuestionProps) {
  const { confirm, done, ...question } = useWords(postDetailWords).blocking;
  const { run, ...progress } = usePostChange({ send: (http) => sendBlock(http, post.id), done, onDone });
  return (
    <Question
      destructive
      {...question}
      {...progress}
      confirm={{ label: confirm, onPress: run }}
      onClose={onClose}
    />
  );
}
