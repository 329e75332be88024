import { useState } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { quietHoursWords } from '@/constants/i18n/quiet-hours';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { useWords } from '@/hooks/use-words';
import { QuietHoursDialog } from './QuietHoursDialog';

/** For a member's `MenuGroup`. The hours' zone is named only where it is not the phone's. */
export function QuietHoursRow() {
  const words = useWords(quietHoursWords);
  const { settings, deviceZone } = useAlertSettings();
  const [open, setOpen] = useState(false);
  const hours = settings?.quietHours;
  const zone = settings?.timeZone === deviceZone ? '' : ` (${settings?.timeZone})`;
  return (
    <>
      <MenuRow
        icon="bedtime"
        label={words.title}
        detail={settings && (hours ? words.span(hours.from, hours.until) + zone : words.off)}
        disabled={!settings}
        onPress={() => setOpen(true)}
      />
      {open && <QuietHoursDialog onClose={() => setOpen(false)} />}
    </>
  );
}
