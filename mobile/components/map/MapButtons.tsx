import { router, type Href } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { withCommas } from '@/constants/i18n/define';
import { mapWords } from '@/constants/i18n/map';
import type { Locating } from '@/hooks/use-locating';
import { useOpenAsMember } from '@/hooks/use-open-as-member';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';

interface Props {
  locating: Locating;
  onStatistics: () => void;
  /** Left out where the list already stands beside the map. */
  list?: { href: Href; count: number | undefined };
}

/** The stack at the Map's lower right. Its children stand on top. */
export function MapButtons({ locating, onStatistics, list, children }: PropsWithChildren<Props>) {
  const styles = useStyles(sheets);
  const words = useWords(mapWords);
  const openAsMember = useOpenAsMember();
  return (
    <View style={styles.stack}>
      {children}
      <RoundButton floating icon="help-outline" label={words.legend} onPress={() => router.push('/legend')} />
      <RoundButton floating icon="bar-chart" label={words.statistics} onPress={onStatistics} />
      <RoundButton
        floating
        icon={locating.step === 'searching' ? 'location-searching' : 'my-location'}
        label={words.locateMe}
        onPress={locating.start}
      />
      <View style={styles.row}>
        {list && (
          <Touchable onPress={() => router.push(list.href)} style={styles.extended}>
            <Icon name="format-list-bulleted" size={20} />
            <Text bold fixedSize>
              {words.list}
            </Text>
            {list.count !== undefined && (
              <Text kind="secondary" fixedSize>
                {withCommas(list.count)}
              </Text>
            )}
          </Touchable>
        )}
        <Touchable onPress={() => openAsMember('/compose')} style={[styles.extended, styles.amber]}>
          <Icon name="add" tone="onBrand" />
          <Text bold fixedSize tone="onBrand">
            {words.post}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const sheets = themed((theme) => ({
  stack: { alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: 8 },
  extended: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: theme.hairline,
    boxShadow: theme.floatingShadow,
    backgroundColor: theme.card,
  },
  amber: { borderColor: theme.brand, backgroundColor: theme.brand },
}));
