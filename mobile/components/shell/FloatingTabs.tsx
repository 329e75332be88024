import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { CountBadge } from '@/components/ui/CountBadge';
import { Frosted } from '@/components/ui/Frosted';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonWords } from '@/constants/i18n/common';
import { TAB_BAR, TOUCH_TARGET } from '@/constants/metrics';
import { useTabCounts } from '@/hooks/use-tab-counts';
import { themed, useStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';

export const TAB_ICONS = {
  index: 'map',
  watches: 'radar',
  inbox: 'notifications',
  clips: 'bookmark',
  me: 'person',
} as const;
type TabName = keyof typeof TAB_ICONS;

const EDGE = 6;
const WIDEST_PILL = 124;
const SPRING = { damping: 22, stiffness: 260, mass: 0.7 };

/** The active tab is wider than the rest, and the amber pill springs over to hold its label. */
export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(sheets);
  const words = useWords(commonWords);
  const counts: Partial<Record<TabName, number>> = useTabCounts();
  const width = Math.min(useWindowDimensions().width - 2 * TAB_BAR.side, TAB_BAR.maxWidth);

  const room = width - 2 * EDGE;
  const others = state.routes.length - 1;
  const pillWidth = Math.min(WIDEST_PILL, room - others * TOUCH_TARGET);
  const restWidth = (room - pillWidth) / others;
  const offset = state.index * restWidth;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset, SPRING) }] }));

  return (
    <Frosted
      radius={TAB_BAR.height / 2}
      role="tablist"
      style={[styles.bar, { width, bottom: insets.bottom + TAB_BAR.lift }]}
    >
      <Animated.View style={[styles.pill, { width: pillWidth }, slide]} />
      {state.routes.map((route, position) => {
        const name = route.name as TabName;
        const active = position === state.index;
        const count = counts[name] ?? 0;
        return (
          <Touchable
            key={route.key}
            haptic
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? `${words.tabs[name]}, ${words.newCount(count)}` : words.tabs[name]}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={[styles.tab, { width: active ? pillWidth : restWidth }]}
          >
            <Icon name={TAB_ICONS[name]} tone={active ? 'onBrand' : 'secondaryText'} />
            {active && (
              <Text kind="secondary" bold fixedSize tone="onBrand" numberOfLines={1}>
                {words.tabs[name]}
              </Text>
            )}
            <CountBadge
              count={count}
              style={[styles.count, active ? { right: 0 } : { left: restWidth / 2 }]}
            />
          </Touchable>
        );
      })}
    </Frosted>
  );
}

const sheets = themed((theme) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: EDGE - 1,
  },
  pill: {
    position: 'absolute',
    top: EDGE - 1,
    bottom: EDGE - 1,
    left: EDGE - 1,
    borderRadius: 24,
    backgroundColor: theme.brand,
  },
  tab: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: 24 },
  count: { position: 'absolute', top: 0 },
}));
