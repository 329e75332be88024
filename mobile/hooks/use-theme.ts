import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';
import { useDisplay } from '@/context/DisplayContext';

export function useTheme(): Theme {
  return useDisplay().theme;
}

/** Builds a component's styles once for each theme. Read them with `useStyles`. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(factory: (theme: Theme) => Styles) {
  return { light: StyleSheet.create(factory(THEMES.light)), dark: StyleSheet.create(factory(THEMES.dark)) };
}

export function useStyles<Styles>(sheets: Record<Theme['name'], Styles>): Styles {
  return sheets[useTheme().name];
}
