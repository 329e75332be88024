import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FONT_FILES } from '@/constants/fonts';
import { useDisplay } from '@/context/DisplayContext';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { BackgroundWork } from './BackgroundWork';
import { ToastLayer } from './ToastLayer';

/** What surrounds every screen. A phone stays on its splash until fonts and session are there; a browser paints at once. */
export function AppFrame({ children }: PropsWithChildren) {
  const { theme, language } = useDisplay();
  const { member } = useParts();
  const { restored } = useSession();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = restored && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.page);
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme.name;
  }, [theme, language]);

  if (!ready) return null;
  const base = theme.name === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView>
      {/* First, so that a screen's own comes later and wins. */}
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.page } }}>
        {children}
      </ThemeProvider>
      {member && <BackgroundWork />}
      <ToastLayer />
    </GestureHandlerRootView>
  );
}
