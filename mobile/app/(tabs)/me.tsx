import { CommonMenus } from '@/components/account/CommonMenus';
import { GuestCard } from '@/components/account/GuestCard';
import { MemberCard } from '@/components/account/MemberCard';
import { MemberMenu } from '@/components/account/MemberMenu';
import { TAB_ICONS } from '@/components/shell/FloatingTabs';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { commonWords } from '@/constants/i18n/common';
import { useSession } from '@/context/SessionContext';
import { useWords } from '@/hooks/use-words';

export default function MeRoute() {
  const { tabs } = useWords(commonWords);
  const { member } = useSession();
  return (
    <Screen title={tabs.me} icon={TAB_ICONS.me}>
      <ScrollBody>
        {member ? <MemberCard member={member} /> : <GuestCard />}
        {member && <MemberMenu moderates={member.role === 'moderator'} />}
        <CommonMenus />
      </ScrollBody>
    </Screen>
  );
}
