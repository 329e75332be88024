import { OwnPostList } from '@/components/posts/OwnPostList';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { myPostWords } from '@/constants/i18n/my-posts';
import { useWords } from '@/hooks/use-words';

export default function MyPostsRoute() {
  const { title, invitation } = useWords(myPostWords);
  return (
    <MembersOnly title={title} invitation={invitation}>
      <OwnPostList />
    </MembersOnly>
  );
}
