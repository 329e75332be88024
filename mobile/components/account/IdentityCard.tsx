import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LanternMark } from '@/components/ui/LanternMark';
import { Text } from '@/components/ui/Text';
import { themed, useStyles } from '@/hooks/use-theme';

const MARK = 68;
const RING = 4;

/** Says who is using the app. The mark stands in for a portrait, since members have no name or picture. */
export function IdentityCard({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles(sheets);
  return (
    <Card flush style={styles.card}>
      <View style={styles.band} />
      <View style={styles.ring}>
        <LanternMark size={MARK} />
      </View>
      <View style={styles.body}>
        <Text kind="sheetTitle" centred>
          {title}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const sheets = themed((theme) => ({
  card: { borderRadius: 20 },
  band: { height: 56, backgroundColor: theme.tint },
  ring: {
    alignSelf: 'center',
    marginTop: -(MARK / 2 + RING),
    padding: RING,
    borderRadius: MARK,
    backgroundColor: theme.card,
  },
  body: { gap: 8, padding: 16, paddingTop: 4 },
}));
