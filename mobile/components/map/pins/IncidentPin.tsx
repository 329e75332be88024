import { View } from 'react-native';
import { AvatarBadge } from '@/components/art/AvatarBadge';
import { CategoryGlyph } from '@/components/art/CategoryGlyph';
import { Text } from '@/components/ui/Text';
import { withCommas } from '@/constants/i18n/define';
import { mapWords } from '@/constants/i18n/map';
import { themed, useStyles, useTheme } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import type { IncidentLook } from '@/types/map';
import { CountPin } from './CountPin';
import { Teardrop } from './Teardrop';

function Face({ precision, category, attributes, avatar, count }: IncidentLook) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  if (category === null) return <CountPin count={count} />;

  const fill = theme.fillOf(category);
  if (avatar) {
    return (
      <View style={styles.column}>
        {precision === 'point' && <View style={[styles.tip, { backgroundColor: fill }]} />}
        <View style={[styles.portrait, precision === 'point' && styles.aboveTip]}>
          <AvatarBadge spec={avatar} category={category} size={44} />
        </View>
      </View>
    );
  }

  const glyph = <CategoryGlyph category={category} attributes={attributes} size={20} color={theme.onFill} />;
  if (precision === 'point' && count === 1) {
    return (
      <Teardrop fill={fill} ring={theme.onFill}>
        {glyph}
      </Teardrop>
    );
  }
  return (
    <View style={[styles.disc, precision === 'city' && styles.plaque, { backgroundColor: fill }]}>
      {glyph}
      {count > 1 && (
        <Text kind="caption" bold fixedSize numberOfLines={1} tone="onFill" style={styles.count}>
          {withCommas(count)}
        </Text>
      )}
    </View>
  );
}

/** Only an incident whose spot the source gave has a tip that points at one. */
export function IncidentPin(look: IncidentLook) {
  const styles = useStyles(sheets);
  const { cityWide } = useWords(mapWords);
  return (
    <View style={styles.column}>
      <Face {...look} />
      {look.precision === 'city' && (
        <View style={styles.caption}>
          <Text kind="caption" bold fixedSize numberOfLines={1} tone="text">
            {cityWide}
          </Text>
        </View>
      )}
    </View>
  );
}

const sheets = themed((theme) => ({
  column: { alignItems: 'center' },
  portrait: { padding: 1.5, borderRadius: 24, backgroundColor: theme.onFill },
  aboveTip: { marginBottom: 8 },
  tip: {
    position: 'absolute',
    bottom: 3,
    width: 14,
    height: 14,
    borderWidth: 1.5,
    borderColor: theme.onFill,
    transform: [{ rotate: '45deg' }],
  },
  disc: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: theme.onFill,
  },
  plaque: { borderRadius: 9 },
  count: { paddingHorizontal: 2 },
  caption: {
    marginTop: -3,
    paddingHorizontal: 5,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
}));
