import Constants from 'expo-constants';
import { router } from 'expo-router';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { creditWords } from '@/constants/i18n/credits';
import { settingsWords } from '@/constants/i18n/settings';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWords } from '@/hooks/use-words';

export function AboutSettings() {
  const words = useWords(settingsWords);
  const credits = useWords(creditWords);
  const openPage = useOpenPage();
  return (
    <Section title={words.about}>
      <MenuGroup>
        <MenuRow icon="menu-book" label={credits.title} onPress={() => router.push('/credits')} />
        <MenuRow icon="description" label={words.terms} onPress={() => openPage('/terms')} />
        <MenuRow icon="lock-outline" label={words.privacy} onPress={() => openPage('/privacy')} />
        <MenuRow
          icon="info-outline"
          label={words.version}
          trailing={<Text tone="secondaryText">{Constants.expoConfig?.version}</Text>}
        />
      </MenuGroup>
    </Section>
  );
}
