import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { meWords } from '@/constants/i18n/me';
import { useParts } from '@/context/PartsContext';
import { useWords } from '@/hooks/use-words';
import { IdentityCard } from './IdentityCard';

export function GuestCard() {
  const words = useWords(meWords);
  const { signIn, phoneOnly } = useWords(commonWords);
  const canSignIn = !!useParts().member;
  return (
    <IdentityCard title={canSignIn ? words.guest : words.webVersion}>
      <Text tone="secondaryText" centred>
        {canSignIn ? words.guestOffer : phoneOnly.body}
      </Text>
      {canSignIn && <Button label={signIn} onPress={() => router.push('/sign-in')} />}
    </IdentityCard>
  );
}
