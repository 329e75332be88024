import type { LatLng } from '@machiakari/core/geo';
import { queryString } from '@machiakari/core/query-string';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Frosted } from '@/components/ui/Frosted';
import { Icon } from '@/components/ui/Icon';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { mapWords } from '@/constants/i18n/map';
import { MAP_EDGE, RECENT_DAYS } from '@/constants/map';
import { TOUCH_TARGET } from '@/constants/metrics';
import { openSources } from '@/hooks/use-empty-area';
import { useWords } from '@/hooks/use-words';
import { FilterChips, type MapChoosing } from './FilterChips';

/** What floats over the top of the Map: Search, the period, the chips and the banner. */
export function MapHead({ near, ...choosing }: MapChoosing & { near: LatLng | undefined }) {
  const words = useWords(mapWords);
  const { choices, choose } = choosing;
  const periods = RECENT_DAYS.map((value: number) => ({
    value,
    label: words.briefDays(value),
    spokenLabel: words.days(value),
  }));

  return (
    <>
      <View style={styles.row}>
        <Frosted style={styles.searchCapsule}>
          <Touchable
            aria-label={words.search}
            onPress={() => router.push(`/search?${queryString({ categories: choices.categories })}`)}
            style={styles.search}
          >
            <Icon name="search" tone="brandText" />
            <Text fixedSize numberOfLines={1} style={styles.shrinking}>
              {words.search}
            </Text>
          </Touchable>
        </Frosted>
        <Frosted>
          <Segments
            bare
            label={words.period}
            options={periods}
            value={choices.days}
            onChange={(days) => choose({ days })}
          />
        </Frosted>
      </View>
      <FilterChips {...choosing} />
      <Touchable
        aria-label={`${words.banner}: ${words.sources}`}
        onPress={() => openSources(near)}
        style={styles.bannerTarget}
      >
        <Frosted radius={14} style={styles.banner}>
          <Icon name="history" size={16} tone="brandText" />
          <Text kind="caption" tone="text" style={styles.shrinking}>
            {words.banner}
          </Text>
          <Icon name="chevron-right" size={16} tone="secondaryText" />
        </Frosted>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: MAP_EDGE,
    paddingBottom: 3,
    pointerEvents: 'box-none',
  },
  searchCapsule: { flex: 1, maxWidth: 360 },
  search: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 24,
  },
  shrinking: { flexShrink: 1 },
  bannerTarget: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: MAP_EDGE,
    paddingVertical: 3,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 4,
    paddingVertical: 4,
  },
});
