import { Platform } from 'react-native';

const SHEETS = ['incident/[id]', 'post/[id]', 'spot', 'legend'];

interface StackRoute {
  key: string;
  name: string;
}

const isSheet = ({ name }: StackRoute) => SHEETS.includes(name);

/** How a route of the root stack comes on screen. */
export function presentationOf(route: StackRoute, stack: readonly StackRoute[]) {
  if (isSheet(route)) return { presentation: 'transparentModal', animation: 'fade' } as const;

  // Above a sheet iOS would make a screen a card that starts below the status bar, where the window's safe area and
  // the keyboard's position no longer hold.
  const position = stack.findIndex(({ key }) => key === route.key);
  const aboveSheet = stack.slice(0, position + 1).some(isSheet);
  return Platform.OS === 'ios' && aboveSheet ? ({ presentation: 'fullScreenModal' } as const) : {};
}
