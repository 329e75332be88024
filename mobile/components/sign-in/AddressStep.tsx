import { emailSchema } from '@machiakari/core/api/auth';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { signInWords } from '@/constants/i18n/sign-in';
import { useCheckedText } from '@/hooks/use-checked-text';
import { useCodeRequest, type SentCode } from '@/hooks/use-sign-in';
import { useWords } from '@/hooks/use-words';
import { AddressField } from './fields';

interface Props {
  lastAddress: string;
  onSent: (sent: SentCode) => void;
}

export function AddressStep({ lastAddress, onSent }: Props) {
  const words = useWords(signInWords);
  const { signIn } = useWords(commonWords);
  const address = useCheckedText(emailSchema, lastAddress);
  const request = useCodeRequest(onSent);

  function send() {
    if (!request.isPending) address.submit(request.mutate);
  }

  return (
    <>
      <Text kind="sheetTitle" role="heading">
        {signIn}
      </Text>
      <Text tone="secondaryText">{words.intro}</Text>
      <AddressField
        value={address.text}
        error={address.problem}
        onChangeText={address.edit}
        onSubmitEditing={send}
      />
      <FailureNotice error={request.error} />
      <Button label={words.sendCode} busy={request.isPending} onPress={send} />
    </>
  );
}
