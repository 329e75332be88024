import type { Incident } from '@machiakari/core/api/incidents';
import { avatarOf } from '@machiakari/core/avatars/avatar-of';
import { knownItems } from '@machiakari/core/avatars/catalogue';
import { drawPortrait } from '@machiakari/core/avatars/frames';
import { drawSwatch } from '@machiakari/core/avatars/swatch';
import { describeAvatar, describePerson, itemName } from '@machiakari/core/avatars/words';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { avatarWords } from '@/constants/i18n/art';
import { useDisplay } from '@/context/DisplayContext';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { Picture } from './Picture';

/** With less room than this beside the figure, the list goes below it. */
const NARROWEST_LIST = 136;

/** The large figure with what it shows in words. Draws nothing for an incident without an avatar. */
export function AvatarCard({ incident }: { incident: Pick<Incident, 'category' | 'avatarSpec' | 'id'> }) {
  const styles = useStyles(sheets);
  const words = useWords(avatarWords);
  const { language, textScale } = useDisplay();
  const spec = avatarOf(incident);
  if (!spec) return null;
  const person = describePerson(spec, language);
  const items = knownItems(spec);

  return (
    <Card>
      {!!person && <Text bold>{person}</Text>}
      <View style={styles.pair}>
        <View accessible role="img" aria-label={describeAvatar(spec, language)}>
          <Picture drawing={drawPortrait(spec, incident.category)} size={148} />
        </View>
        <View style={[styles.list, { flexBasis: NARROWEST_LIST * textScale }]}>
          {items.map((item) => (
            <View key={item.itemId} style={styles.item}>
              <Picture drawing={drawSwatch(item)} size={28} />
              <Text kind="secondary" tone="text" style={styles.name}>
                {itemName(item, language)}
              </Text>
            </View>
          ))}
          {spec.items.length === 0 && <Text kind="secondary">{words.undescribed}</Text>}
        </View>
      </View>
      <View style={styles.notes}>
        {spec.others && (
          <Text kind="caption" tone="text" bold>
            {words.others}
          </Text>
        )}
        <Text kind="caption">{words.illustration}</Text>
        {items.length > 0 && <Text kind="caption">{words.notation}</Text>}
      </View>
    </Card>
  );
}

const sheets = themed(() => ({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 12,
  },
  list: { flexGrow: 1, flexShrink: 1, gap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  notes: { gap: 4 },
}));
