import { ModerationDesk } from '@/components/moderation/ModerationDesk';
import { MembersOnly } from '@/components/shell/MembersOnly';
import { moderatorWords } from '@/constants/i18n/moderators';
import { useWords } from '@/hooks/use-words';

export default function ModerationRoute() {
  const { title, invitation } = useWords(moderatorWords);
  return (
    <MembersOnly title={title} invitation={invitation}>
      <ModerationDesk />
    </MembersOnly>
  );
}
