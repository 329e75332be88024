import { EMAIL_MODES, type EmailMode } from '@machiakari/core/api/watches';
import { useState } from 'react';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { editorWords } from '@/constants/i18n/watch-editor';
import { useAlertSettings } from '@/hooks/use-alert-settings';
import type { DraftEditing } from '@/hooks/use-watch-form';
import { useWords } from '@/hooks/use-words';
import { AddressDialog } from './AddressDialog';
import { PushWarning } from './PushWarning';

/** A way of mailing takes effect only once there is a confirmed address, so the draft is always one that can be saved. */
export function EmailFields({ draft: { emailMode, notifyMode }, change }: DraftEditing) {
  const words = useWords(editorWords);
  const { settings } = useAlertSettings();
  const [confirmed, setConfirmed] = useState<string>();
  const [awaited, setAwaited] = useState<EmailMode>();
  const address = confirmed ?? settings?.address;

  function choose(mode: EmailMode) {
    if (mode === 'off' || address) change({ emailMode: mode });
    else setAwaited(mode);
  }

  return (
    <>
      {notifyMode === 'push' && (
        <PushWarning onUseEmail={emailMode === 'off' ? () => choose('instant') : undefined} />
      )}
      <Section title={words.email}>
        <Segments
          label={words.email}
          options={EMAIL_MODES.map((value) => ({ value, label: words.emailModes[value] }))}
          value={emailMode}
          onChange={choose}
        />
        {emailMode === 'digest' && <Text kind="secondary">{words.digestHint}</Text>}
        {emailMode !== 'off' && (
          <MenuGroup>
            <MenuRow
              icon="mail-outline"
              label={words.address}
              detail={address ?? undefined}
              onPress={() => setAwaited(emailMode)}
            />
          </MenuGroup>
        )}
      </Section>
      {awaited && (
        <AddressDialog
          onClose={() => setAwaited(undefined)}
          onConfirmed={(proven) => {
            setConfirmed(proven.address);
            setAwaited(undefined);
            change({ emailMode: awaited, addressProof: proven.addressProof });
          }}
        />
      )}
    </>
  );
}
