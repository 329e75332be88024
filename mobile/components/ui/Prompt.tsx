import { View } from 'react-native';
import { commonWords } from '@/constants/i18n/common';
import { useConnection } from '@/context/ConnectionContext';
import { themed, useStyles } from '@/hooks/use-theme';
import { useFailureText, useWords } from '@/hooks/use-words';
import { Button, type Action } from './Button';
import { CentredText } from './CentredText';
import { Icon, type IconName } from './Icon';

export interface PromptProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: Action;
}

/** Stands where content would be: says why there is none, and what to do next. */
export function Prompt({ icon, title, body, action }: PromptProps) {
  const styles = useStyles(sheets);
  return (
    <View style={styles.prompt}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} tone="brandText" />
      </View>
      <CentredText kind="section">{title}</CentredText>
      {!!body && <CentredText tone="secondaryText">{body}</CentredText>}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function FailurePrompt({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { retry } = useWords(commonWords);
  const { offline } = useConnection();
  const failureText = useFailureText();
  return (
    <Prompt
      icon={offline ? 'cloud-off' : 'error-outline'}
      title={failureText(error)}
      action={{ label: retry, icon: 'refresh', onPress: onRetry }}
    />
  );
}

const sheets = themed((theme) => ({
  prompt: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 28,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tint,
  },
  action: { marginTop: 10, minWidth: 180 },
}));
