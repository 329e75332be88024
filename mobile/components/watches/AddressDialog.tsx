import { codeSchema, emailSchema } from '@machiakari/core/api/auth';
import type { ConfirmedAddress } from '@machiakari/core/api/notifications';
import { foldTyping } from '@machiakari/core/text';
import { AddressField, CodeField } from '@/components/sign-in/fields';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signInWords } from '@/constants/i18n/sign-in';
import { editorWords } from '@/constants/i18n/watch-editor';
import { useAddressConfirmation } from '@/hooks/use-address-confirmation';
import { useCheckedText } from '@/hooks/use-checked-text';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { useFailureText, useWords } from '@/hooks/use-words';

interface Props {
  onConfirmed: (confirmed: ConfirmedAddress) => void;
  onClose: () => void;
}

/** The address stays editable after the code is sent, and changing it starts over. */
export function AddressDialog({ onConfirmed, onClose }: Props) {
  const words = useWords(editorWords);
  const { sendCode, sentTo, resend, resendIn } = useWords(signInWords);
  const failureText = useFailureText();
  const address = useCheckedText(emailSchema);
  const digits = useCheckedText(codeSchema);
  const { sent, sending, confirming } = useAddressConfirmation(onConfirmed);
  const wait = useSecondsUntil(sent?.resendAt ?? 0);
  const email = foldTyping(address.text);
  const awaitsCode = sent?.email === email;

  const send = () => address.submit(sending.mutate);
  const confirm = () => digits.submit((code) => confirming.mutate({ email, code }));
  const next = awaitsCode
    ? { label: words.confirmAddress, onPress: confirm }
    : { label: sendCode, onPress: send };
  const busy = sending.isPending || confirming.isPending;
  const onEnter = busy ? undefined : next.onPress;

  return (
    <Dialog title={words.address} onClose={onClose} footer={<Button {...next} busy={busy} />}>
      <Text>{awaitsCode ? sentTo(email) : words.addressIntro}</Text>
      <AddressField
        value={address.text}
        error={address.problem}
        onChangeText={address.edit}
        onSubmitEditing={onEnter}
      />
      {awaitsCode && (
        <>
          <CodeField
            value={digits.text}
            error={digits.problem ?? (confirming.error && failureText(confirming.error))}
            onChangeText={digits.edit}
            onSubmitEditing={onEnter}
          />
          <Button
            kind="link"
            label={wait > 0 ? `${resend} (${resendIn(wait)})` : resend}
            disabled={wait > 0 || busy}
            onPress={send}
          />
        </>
      )}
      <FailureNotice error={sending.error} />
    </Dialog>
  );
}
