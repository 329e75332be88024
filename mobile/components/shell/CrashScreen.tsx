import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { FailurePrompt } from '@/components/ui/Prompt';
import { useParts } from '@/context/PartsContext';
import { useTheme } from '@/hooks/use-theme';

/** Takes the place of a screen that failed to draw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useParts();
  const theme = useTheme();
  useEffect(() => {
    hideSplash();
    reportError?.(error);
  }, [error, reportError]);

  return (
    <View style={{ flex: 1, backgroundColor: theme.page }}>
      <FailurePrompt error={error} onRetry={() => void retry()} />
    </View>
  );
}
