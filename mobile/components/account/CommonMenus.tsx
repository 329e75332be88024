import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { meWords } from '@/constants/i18n/me';
import { settingsWords } from '@/constants/i18n/settings';
import { useParts } from '@/context/PartsContext';
import { useOperator } from '@/hooks/use-account';
import { useOpenPage } from '@/hooks/use-open-page';
import { useWords } from '@/hooks/use-words';
import { lastViewpoint } from '@/storage/map-memory';
import { bboxSeen } from '@/utils/viewpoint';
import { ContactRow } from './ContactRow';

/** What Me offers to guests and members alike. */
export function CommonMenus() {
  const words = useWords(meWords);
  const settings = useWords(settingsWords);
  const openPage = useOpenPage();
  const operator = useOperator();
  const { keyValues } = useParts();
  const { width, height } = useWindowDimensions();

  /** For the area that the Map showed last, or else for the nation. */
  function openStatistics() {
    const viewpoint = lastViewpoint.read(keyValues);
    openPage('/statistics', { bbox: viewpoint && bboxSeen(viewpoint, { width, height, top: 0, bottom: 0 }) });
  }

  return (
    <>
      <Section title={words.explore}>
        <MenuGroup>
          <MenuRow
            icon="bar-chart"
            label={words.statistics}
            detail={words.statisticsDetail}
            onPress={openStatistics}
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
