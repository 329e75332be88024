import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { QuietHoursRow } from '@/components/watches/QuietHoursRow';
import { settingsWords } from '@/constants/i18n/settings';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useWords } from '@/hooks/use-words';

const ICONS = {
  granted: 'notifications-active',
  denied: 'notifications-off',
  undetermined: 'notifications-none',
} as const;

export function NotificationSettings() {
  const words = useWords(settingsWords);
  const { openSystemSettings, reportError } = useParts();
  const { member } = useSession();
  const { permission, request } = useNotificationPermission();
  return (
    <Section title={words.notifications}>
      <MenuGroup>
        <MenuRow
          icon={ICONS[permission ?? 'undetermined']}
          label={words.permission}
          detail={permission && words.permissions[permission]}
        />
        {permission === 'undetermined' && (
          <MenuRow icon="notification-add" label={words.allow} onPress={request} />
        )}
        {openSystemSettings && (
          <MenuRow
            icon="open-in-new"
            label={words.systemSettings}
            onPress={() => void openSystemSettings().catch(reportError)}
          />
        )}
        {member && <QuietHoursRow />}
      </MenuGroup>
    </Section>
  );
}
