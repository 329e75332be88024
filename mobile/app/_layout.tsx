import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A link or an alert that opens a sheet still has the map beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const SHEETS = ['incident/[id]', 'post/[id]', 'spot', 'legend'];

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(SHEETS.includes(route.name) && { presentation: 'transparentModal', animation: 'fade' }),
        })}
      />
    </AppFrame>
  );
}
