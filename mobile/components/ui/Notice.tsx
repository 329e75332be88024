import { View } from 'react-native';
import { commonWords } from '@/constants/i18n/common';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themed, useStyles } from '@/hooks/use-theme';
import { useFailureText, useWords } from '@/hooks/use-words';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LONGEST_BESIDE_ACTION = 55;

interface Props {
  text: string;
  icon?: IconName;
  warning?: boolean;
  action?: Action;
}

/** A remark within a screen, with at most one thing to do about it. */
export function Notice({ text, icon, warning, action }: Props) {
  const styles = useStyles(sheets);
  useAnnouncement(warning ? text : null);
  return (
    <View role={warning ? 'alert' : undefined} style={[styles.notice, warning && styles.warning]}>
      <View style={[styles.remark, text.length > LONGEST_BESIDE_ACTION && styles.wholeRow]}>
        <Icon
          name={icon ?? (warning ? 'error-outline' : 'info-outline')}
          size={18}
          tone={warning ? 'destructive' : 'brandText'}
        />
        <Text kind="secondary" tone="text" style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button kind="link" {...action} style={styles.action} />}
    </View>
  );
}

export function SavedDataNotice() {
  return <Notice icon="cloud-off" text={useWords(commonWords).savedData} />;
}

/** Why something failed, beside content that stays on screen. Nothing is drawn without an error. */
export function FailureNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { retry } = useWords(commonWords);
  const failureText = useFailureText();
  if (!error) return null;
  return <Notice warning text={failureText(error)} action={onRetry && { label: retry, onPress: onRetry }} />;
}

const sheets = themed((theme) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
    borderRadius: 14,
    backgroundColor: theme.tint,
  },
  warning: { backgroundColor: theme.warningTint },
  remark: { flexGrow: 1, flexShrink: 1, flexBasis: 220, flexDirection: 'row', gap: 8, paddingVertical: 10 },
  wholeRow: { flexBasis: '100%' },
  text: { flex: 1 },
  action: { maxWidth: '100%' },
}));
