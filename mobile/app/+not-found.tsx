import { router } from 'expo-router';
import { Prompt } from '@/components/ui/Prompt';
import { Screen } from '@/components/ui/Screen';
import { commonWords } from '@/constants/i18n/common';
import { useWords } from '@/hooks/use-words';

export default function MissingRoute() {
  const words = useWords(commonWords);
  return (
    <Screen title={words.appName}>
      <Prompt
        icon="wrong-location"
        title={words.missingPage}
        action={{ label: words.toMap, onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
