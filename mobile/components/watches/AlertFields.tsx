import { NOTIFY_MODES } from '@machiakari/core/api/watches';
import { CategoryPicker } from '@/components/search/CategoryPicker';
import { MenuGroup } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { editorWords } from '@/constants/i18n/watch-editor';
import { watchWords } from '@/constants/i18n/watches';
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
        <Segments
          label={words.notifyMode}
          options={NOTIFY_MODES.map((value) => ({ value, label: modes[value] }))}
          value={draft.notifyMode}
          onChange={(notifyMode) => change({ notifyMode })}
        />
        <Text kind="secondary">{words.modeHints[draft.notifyMode]}</Text>
      </Section>
      {draft.notifyMode !== 'off' && (
        <>
          <EmailFields draft={draft} change={change} />
          <Section title={words.fewer}>
            <CategoryPicker
              label={words.quiet}
              emptyLabel={words.noneQuiet}
              value={draft.quietCategories}
              onChange={(quietCategories) => change({ quietCategories })}
            />
            <Text kind="secondary">
              {words.quietHint + (draft.quietCategories.includes('fraud') ? words.fraudIsQuiet : '')}
            </Text>
            <MenuGroup>
              <QuietHoursRow />
            </MenuGroup>
          </Section>
        </>
      )}
    </>
  );
}
