import type { NavigationProp } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { readViewAddress, type ViewAddress } from '@/utils/view-address';

/** A screen's state, kept in its address so that it survives a reload and Back. A change adds no step to the history. */
export function useViewAddress(): [ViewAddress, (change: ViewAddress) => void] {
  const params = useLocalSearchParams();
  // The router's own `setParams` would reach whichever sheet lies on top.
  const navigation = useNavigation<NavigationProp<Record<string, Record<string, string | undefined>>>>();

  function change(parts: ViewAddress) {
    const written = Object.entries(parts).map(([name, value]) => [name, String(value ?? '') || undefined]);
    navigation.setParams(Object.fromEntries(written));
  }
  return [readViewAddress(params), change];
}
