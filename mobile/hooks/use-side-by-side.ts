import { useWindowDimensions } from 'react-native';

export const SIDE_WIDTH = 400;
const LEAST_MAP_WIDTH = 500;

/** Whether the window has room for a list beside the map. */
export function useSideBySide(): boolean {
  return useWindowDimensions().width >= SIDE_WIDTH + LEAST_MAP_WIDTH;
}
