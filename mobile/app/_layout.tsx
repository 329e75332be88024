import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { presentationOf } from '@/utils/presentation';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A link or an alert that opens a sheet still has the map beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack
        screenOptions={({ route, navigation }) => ({
          headerShown: false,
          ...presentationOf(route, navigation.getState().routes),
        })}
      />
    </AppFrame>
  );
}
