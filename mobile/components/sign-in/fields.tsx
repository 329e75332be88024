import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/Field';
import { signInWords } from '@/constants/i18n/sign-in';
import { useWords } from '@/hooks/use-words';

type Props = Omit<ComponentProps<typeof Field>, 'label'>;

export function AddressField(props: Props) {
  const words = useWords(signInWords);
  return (
    <Field
      label={words.email}
      icon="mail-outline"
      placeholder="name@example.jp"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}

export function CodeField(props: Props) {
  const words = useWords(signInWords);
  return (
    <Field
      autoFocus
      label={words.code}
      hint={words.noMail}
      inputMode="numeric"
      autoComplete="one-time-code"
      enterKeyHint="done"
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 54, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
