import { NOTIFY_MODES } from '@machiakari/core/api/watches';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { editorWords } from '@/constants/i18n/watch-editor';
import { watchWords } from '@/constants/i18n/watches';
import { MODE_ICONS } from '@/constants/watches';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useWords } from '@/hooks/use-words';
import { EmailFields } from './EmailFields';
import { QuietHoursRow } from './QuietHoursRow';

export function AlertFields({ draft, change }: DraftEditing) {
  const words = useWords(editorWords);
  const { modes } = useWords(watchWords);
  return (
    <>
      <Section title={words.notifyMode}>
        <MenuGroup choiceOf={words.notifyMode}>
          {NOTIFY_MODES.map((notifyMode) => (
            <MenuRow
              key={notifyMode}
              icon={MODE_ICONS[notifyMode]}
              label={modes[notifyMode]}
              detail={words.modeHints[notifyMode]}
              control={{ role: 'radio', checked: notifyMode === draft.notifyMode }}
              onPress={() => change({ notifyMode })}
            />
          ))}
        </MenuGroup>
      </Section>
      {draft.notifyMode !== 'off' && (
        <>
          <EmailFields draft={draft} change={change} />
          <Section title={words.shared}>
            <MenuGroup>
              <QuietHoursRow />
            </MenuGroup>
          </Section>
        </>
      )}
    </>
  );
}
