import { codeSchema } from '@machiakari/core/api/auth';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FailureNotice, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { signInWords } from '@/constants/i18n/sign-in';
import { useCheckedText } from '@/hooks/use-checked-text';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { useCodeCheck, useCodeRequest, type SentCode } from '@/hooks/use-sign-in';
import { useFailureText, useWords } from '@/hooks/use-words';
import { CodeField } from './fields';

interface Props {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangeAddress: () => void;
}

export function CodeStep({ sent, onResent, onChangeAddress }: Props) {
  const words = useWords(signInWords);
  const { signIn } = useWords(commonWords);
  const failureText = useFailureText();
  const wait = useSecondsUntil(sent.resendAt);
  const code = useCheckedText(codeSchema);
  const check = useCodeCheck(sent.email);

  function edit(typed: string) {
    code.edit(typed);
    if (check.isError) check.reset();
  }

  const resend = useCodeRequest((again) => {
    edit('');
    onResent(again);
  });

  function submit() {
    if (check.isPending) return;
    if (!resend.isPending) resend.reset();
    code.submit(check.mutate);
  }

  return (
    <>
      <Text kind="sheetTitle" role="heading">
        {words.checkMail}
      </Text>
      <Text tone="secondaryText">{words.sentTo(sent.email)}</Text>
      <CodeField
        value={code.text}
        error={code.problem ?? (check.error && failureText(check.error))}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      <FailureNotice error={resend.error} />
      {resend.isSuccess && <Notice icon="mark-email-read" text={words.resent} />}
      <Button label={signIn} busy={check.isPending} onPress={submit} />
      <View style={styles.ways}>
        <View style={styles.ways}>
          <Button
            kind="link"
            label={words.resend}
            disabled={wait > 0}
            busy={resend.isPending}
            onPress={() => resend.mutate(sent.email)}
          />
          {wait > 0 && <Text kind="secondary">{words.resendIn(wait)}</Text>}
        </View>
        <Button kind="link" label={words.changeAddress} onPress={onChangeAddress} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
