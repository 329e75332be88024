import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { CrashRelay } from '@/components/shell/CrashRelay';
import { AppProviders } from '@/context/AppProviders';
import type { AppParts } from '@/types/app-parts';

/** Starts the app with the outside parts that its entry has chosen. */
export function startApp(parts: AppParts): void {
  const routes = require.context('./app', true, /\.tsx$/);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <CrashRelay>
      <AppProviders parts={parts}>
        <ExpoRoot context={routes} />
      </AppProviders>
    </CrashRelay>
  ));
}
