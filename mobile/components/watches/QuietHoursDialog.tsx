import { issueText } from '@machiakari/core/api/common';
import { quietHoursSchema, type QuietHours } from '@machiakari/core/api/notifications';
import { useState } from 'react';
import { Question } from '@/components/ui/Dialog';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { quietHoursWords } from '@/constants/i18n/quiet-hours';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import { useLanguage, useWords } from '@/hooks/use-words';
import { TimeStepper } from './TimeStepper';

const NIGHT: QuietHours = { from: '22:00', until: '07:00' };
const ENDS = ['from', 'until'] as const;

export function QuietHoursDialog({ onClose }: { onClose: () => void }) {
  const words = useWords(quietHoursWords);
  const { save } = useWords(commonWords);
  const language = useLanguage();
  const { settings, deviceZone, change } = useAlertSettings();
  const [on, setOn] = useState(true);
  const [hours, setHours] = useState(settings?.quietHours ?? NIGHT);
  const issue = on ? quietHoursSchema.safeParse(hours).error?.issues[0] : undefined;

  return (
    <Question
      title={words.title}
      body={words.about}
      confirm={{
        label: save,
        disabled: !!issue,
        onPress: () => change.mutate({ quietHours: on ? hours : null }, { onSuccess: onClose }),
      }}
      busy={change.isPending}
      error={change.error}
      onClose={onClose}
    >
      <MenuGroup>
        <MenuRow label={words.use} control={{ role: 'switch', checked: on }} onPress={() => setOn(!on)} />
      </MenuGroup>
      {on && (
        <>
          {ENDS.map((end) => (
            <TimeStepper
              key={end}
              label={words.ends[end]}
              time={hours[end]}
              onChange={(time) => setHours({ ...hours, [end]: time })}
            />
          ))}
          <Text kind="secondary">{words.zone(deviceZone)}</Text>
        </>
      )}
      {issue && <Notice warning text={issueText(issue, language)} />}
    </Question>
  );
}
