import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonWords } from '@/constants/i18n/common';
import { watchWords } from '@/constants/i18n/watches';
import { useMemberParts, useParts } from '@/context/PartsContext';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useWords } from '@/hooks/use-words';

/** Says why a watch in push mode will not alert on this device. Nothing is drawn where it will. */
export function PushWarning({ onUseEmail }: { onUseEmail?: () => void }) {
  const words = useWords(watchWords).push;
  const { openSettings } = useWords(commonWords);
  const { openSystemSettings, reportError } = useParts();
  const { push } = useMemberParts();
  const { permission } = useNotificationPermission();
  if (push && permission !== 'denied') return null;

  const toSettings = openSystemSettings && {
    label: openSettings,
    onPress: () => void openSystemSettings().catch(reportError),
  };
  return (
    <>
      <Notice
        warning
        icon="notifications-off"
        text={push ? words.denied : words.noChannel}
        action={push && toSettings}
      />
      {onUseEmail && (
        <Button kind="secondary" icon="mail-outline" label={words.useEmail} onPress={onUseEmail} />
      )}
    </>
  );
}
