import { View } from 'react-native';
import { Pin } from '@/components/map/pins/Pin';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { legendWords } from '@/constants/i18n/art';
import { faded } from '@/constants/theme';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { IncidentLook } from '@/types/map';
import { Explanation } from './Explanation';

const EXAMPLE = {
  kind: 'incident',
  precision: 'point',
  category: 'fraud',
  attributes: [],
  avatar: null,
  count: 1,
} satisfies IncidentLook;

export function PinKey() {
  const styles = useStyles(sheets);
  const words = useWords(legendWords);
  return (
    <Section title={words.pins}>
      <Card>
        <Explanation {...words.spot}>
          <Pin look={EXAMPLE} />
        </Explanation>
        <Explanation {...words.town}>
          <View style={styles.circle}>
            <Pin look={{ ...EXAMPLE, precision: 'town' }} />
          </View>
        </Explanation>
        <Explanation {...words.city}>
          <Pin look={{ ...EXAMPLE, precision: 'city' }} />
        </Explanation>
        <Explanation {...words.led}>
          <Pin look={{ ...EXAMPLE, others: 2 }} />
        </Explanation>
        <Explanation {...words.cluster}>
          <Pin look={{ kind: 'count', count: 12, postsOnly: false }} />
        </Explanation>
        <Explanation {...words.post}>
          <Pin look={{ kind: 'post', type: 'damage' }} />
        </Explanation>
      </Card>
    </Section>
  );
}

const sheets = themed((theme) => ({
  circle: {
    padding: 8,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: faded(theme.hueOf(EXAMPLE.category), 0.6),
    backgroundColor: faded(theme.hueOf(EXAMPLE.category), 0.14),
  },
}));
