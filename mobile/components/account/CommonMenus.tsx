import { router } from 'expo-router';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { meWords } from '@/constants/i18n/me';
import { settingsWords } from '@/constants/i18n/settings';
import { useOperator } from '@/hooks/use-account';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWords } from '@/hooks/use-words';
import { ContactRow } from './ContactRow';

/** What Me offers to guests and members alike. */
export function CommonMenus() {
  const words = useWords(meWords);
  const settings = useWords(settingsWords);
  const openPage = useOpenPage();
  const operator = useOperator();
  return (
    <>
      <Section title={words.explore}>
        <MenuGroup>
          <MenuRow
            icon="bar-chart"
            label={words.statistics}
            detail={words.statisticsDetail}
            onPress={() => openPage('/statistics')}
          />
          <MenuRow
            icon="account-balance"
            label={words.sources}
            detail={words.sourcesDetail}
            onPress={() => router.push('/sources')}
          />
        </MenuGroup>
      </Section>
      <Section title={words.app}>
        <MenuGroup>
          <MenuRow icon="settings" label={settings.title} onPress={() => router.push('/settings')} />
          {operator && <ContactRow operator={operator} />}
        </MenuGroup>
      </Section>
    </>
  );
}
