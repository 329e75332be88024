import type { Post } from '@machiakari/core/api/posts';
import { fullDay } from '@machiakari/core/dates-in-words';
import { View } from 'react-native';
import { FailureNotice, Notice, SavedDataNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { postWords } from '@/constants/i18n/posts';
import { useConnection } from '@/context/ConnectionContext';
import { usePost } from '@/hooks/use-post';
import { useLanguage, useWords } from '@/hooks/use-words';
import { AwaitedPost } from './AwaitedPost';
import { FramedPhoto } from './FramedPhoto';
import { PostActions } from './PostActions';
import { PostEmblem } from './PostEmblem';
import { VerdictNotice } from './VerdictNotice';

function PostBody({ post }: { post: Post }) {
  const words = useWords(postDetailWords);
  const { near } = useWords(postWords);
  const language = useLanguage();
  const dates = [words.posted(fullDay(post.createdAt, language))];
  if (post.updatedAt !== post.createdAt) dates.push(words.edited(fullDay(post.updatedAt, language)));
  return (
    <PostActions post={post}>
      <VerdictNotice post={post} />
      <Text selectable>{post.note}</Text>
      <View>
        {post.near && <Text kind="secondary">{near(post.near[language])}</Text>}
        <Text kind="secondary">{dates.join(' · ')}</Text>
      </View>
      {post.photoPath !== null && <FramedPhoto key={post.photoPath} photo={{ path: post.photoPath }} />}
      <Notice icon="person-outline" text={words.unverified} />
    </PostActions>
  );
}

export function PostSheet({ id }: { id: string }) {
  const words = useWords(postWords);
  const { offline } = useConnection();
  const { post, error, retry } = usePost(id);
  if (!post) {
    return (
      <Sheet title={words.memberPost}>
        <AwaitedPost error={error} onRetry={retry} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={words.types[post.type]}
      summary={words.memberPost}
      leading={<PostEmblem type={post.type} />}
    >
      {offline ? <SavedDataNotice /> : <FailureNotice error={error} onRetry={retry} />}
      <PostBody post={post} />
    </Sheet>
  );
}
