import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '@/constants/i18n/common';
import { GUTTER } from '@/constants/metrics';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { AboveKeyboard } from './AboveKeyboard';
import { Button, type Action } from './Button';
import { Cover } from './Cover';
import { FailureNotice } from './Notice';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
}

/** Shown for as long as it is mounted. It covers every route, so close it before navigating. */
export function Dialog({ title, onClose, footer, children }: PropsWithChildren<Props>) {
  const styles = useStyles(sheets);
  const words = useWords(commonWords);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Cover label={title} onClose={onClose}>
      <AboveKeyboard style={styles.scrim}>
        <View style={[styles.dialog, { marginTop: top + GUTTER, marginBottom: bottom + GUTTER }]}>
          <View style={styles.head}>
            <Text kind="section" role="heading" style={styles.title}>
              {title}
            </Text>
            <RoundButton icon="close" label={words.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </AboveKeyboard>
    </Cover>
  );
}

interface QuestionProps extends Omit<Props, 'footer'> {
  body: string;
  confirm: Action & { disabled?: boolean };
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: unknown;
}

/** Asks before something is done. */
export function Question({
  body,
  confirm,
  cancelLabel,
  destructive,
  busy,
  error,
  children,
  ...dialog
}: PropsWithChildren<QuestionProps>) {
  const words = useWords(commonWords);
  const footer = (
    <>
      <Button kind={destructive ? 'destructive' : 'primary'} busy={busy} {...confirm} />
      <Button kind="link" label={cancelLabel ?? words.cancel} onPress={dialog.onClose} />
    </>
  );
  return (
    <Dialog {...dialog} footer={footer}>
      <Text>{body}</Text>
      {children}
      <FailureNotice error={error} />
    </Dialog>
  );
}

const sheets = themed((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: theme.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingLeft: 18,
    backgroundColor: theme.tint,
  },
  title: { flex: 1 },
  body: { gap: 14, padding: 18 },
  footer: { gap: 6, paddingHorizontal: 18, paddingVertical: 10 },
}));
