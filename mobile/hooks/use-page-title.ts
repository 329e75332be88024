import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { commonWords } from '@/constants/i18n/common';
import { useWords } from './use-words';

/** Names the browser's tab and history entry after the screen in front. */
export function usePageTitle(title: string): void {
  const { appName } = useWords(commonWords);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} | ${appName}`;
    }, [title, appName]),
  );
}
