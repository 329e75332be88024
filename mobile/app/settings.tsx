import { AboutSettings } from '@/components/account/AboutSettings';
import { AccountSettings } from '@/components/account/AccountSettings';
import { DisplaySettings } from '@/components/account/DisplaySettings';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { settingsWords } from '@/constants/i18n/settings';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useWords } from '@/hooks/use-words';

export default function SettingsRoute() {
  const { title } = useWords(settingsWords);
  const onPhone = !!useParts().member;
  const { member } = useSession();
  return (
    <Screen title={title}>
      <ScrollBody>
        {onPhone && <NotificationSettings />}
        <DisplaySettings />
        {member && <AccountSettings memberId={member.id} />}
        <AboutSettings />
      </ScrollBody>
    </Screen>
  );
}
