import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '@/constants/metrics';

/** How much of the screen's foot the home bar covers, and on a tab the floating tab bar too. */
export function useBottomClearance(): number {
  const onTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (onTab ? TAB_BAR.lift + TAB_BAR.height : 0);
}
