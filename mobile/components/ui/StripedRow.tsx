import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useStyles } from '@/hooks/use-theme';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  colour: string;
  /** A `Tile`, an avatar or a photo. */
  leading: ReactNode;
  title: string;
  detail?: string;
  /** `Pill`s, which wrap under the text so that long ones never squeeze the title. */
  pills?: ReactNode;
  /** At the right: a date or a count. */
  aside?: ReactNode;
  /** What to say of an unread row to a screen reader. Given, the row is tinted and dotted. */
  unreadLabel?: string;
  onPress: () => void;
  /** Buttons of the row's own, below the part that can be pressed. */
  footer?: ReactNode;
}

/** The card that every list is made of. */
export function StripedRow({
  colour,
  leading,
  title,
  detail,
  pills,
  aside,
  unreadLabel,
  onPress,
  footer,
}: Props) {
  const styles = useStyles(sheets);
  return (
    <Card flush style={!!unreadLabel && styles.unread}>
      <View style={[styles.stripe, { backgroundColor: colour }]} />
      <Touchable onPress={onPress} style={styles.target}>
        <View style={styles.leading}>
          {leading}
          {!!unreadLabel && <View role="img" aria-label={unreadLabel} style={styles.dot} />}
        </View>
        <View style={styles.words}>
          <View style={styles.head}>
            <Text bold numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {aside && <View style={styles.aside}>{aside}</View>}
          </View>
          {!!detail && (
            <Text kind="secondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
          {pills && <View style={styles.pills}>{pills}</View>}
        </View>
      </Touchable>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const sheets = themed((theme) => ({
  target: {
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 12,
    borderRadius: 15,
    outlineOffset: -2,
  },
  footer: { marginLeft: 4 },
  unread: { backgroundColor: theme.unread, borderColor: theme.brand },
  stripe: { position: 'absolute', top: 0, bottom: 0, width: 4 },
  leading: { alignSelf: 'center', marginVertical: 12 },
  dot: {
    position: 'absolute',
    top: -4,
    left: -4,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: theme.unread,
    backgroundColor: theme.destructive,
  },
  words: { flex: 1, justifyContent: 'center', gap: 2, paddingVertical: 11 },
  head: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  aside: { maxWidth: '45%', alignItems: 'flex-end', paddingTop: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
}));
