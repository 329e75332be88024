import { BlockList } from '@/components/posts/BlockList';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { Screen } from '@/components/ui/Screen';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { useWords } from '@/hooks/use-words';

export default function BlockedRoute() {
  const { title, invitation } = useWords(postDetailWords).blocks;
  return (
    <MembersOnly title={title} invitation={invitation}>
      <Screen title={title}>
        <BlockList />
      </Screen>
    </MembersOnly>
  );
}
