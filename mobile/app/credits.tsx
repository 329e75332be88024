import { router } from 'expo-router';
import { CreditSections } from '@/components/account/CreditSections';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { creditWords } from '@/constants/i18n/credits';
import { useWords } from '@/hooks/use-words';

export default function CreditsRoute() {
  const words = useWords(creditWords);
  return (
    <Screen title={words.title}>
      <ScrollBody>
        <Notice text={words.adapted} />
        <MenuGroup>
          <MenuRow
            icon="account-balance"
            label={words.coverage}
            detail={words.coverageDetail}
            onPress={() => router.push('/sources')}
          />
        </MenuGroup>
        <CreditSections />
      </ScrollBody>
    </Screen>
  );
}
