import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { TYPEFACE } from '@/constants/fonts';
import { useDisplay } from '@/context/DisplayContext';
import { useAnnouncement } from '@/hooks/use-announcement';
import { themed, useStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

// There is no `maxLength`: it would cut text while a Japanese keyboard is still composing it.
interface Props extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  error?: string | null;
  hint?: string;
  counter?: { length: number; most: number };
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  counter,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: Props) {
  const styles = useStyles(sheets);
  const { theme, textScale } = useDisplay();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text kind="secondary" tone="text" bold>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} size={20} tone="secondaryText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.secondaryText}
          keyboardAppearance={theme.name}
          // iOS scrolls the form to the caret only for a field that does not scroll itself.
          scrollEnabled={input.multiline ? false : undefined}
          style={[
            styles.input,
            { fontSize: Math.round(16 * textScale) },
            input.multiline && [styles.tall, { lineHeight: Math.round(23 * textScale) }],
            style,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {!!(error || hint || counter) && (
        <View style={styles.foot}>
          <Text
            kind="secondary"
            tone={error ? 'destructive' : undefined}
            role={error ? 'alert' : undefined}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {counter && (
            <Text kind="secondary" tone={counter.length > counter.most ? 'destructive' : undefined}>
              {`${counter.length} / ${counter.most}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const sheets = themed((theme) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  focused: { borderColor: theme.brandText, boxShadow: `0 0 0 1px ${theme.brandText}` },
  wrong: { borderColor: theme.destructive },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingRight: 12,
    color: theme.text,
    ...TYPEFACE.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
  foot: { flexDirection: 'row', gap: 12 },
  message: { flex: 1 },
}));
