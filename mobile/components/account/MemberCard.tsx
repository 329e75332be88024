import type { Member } from '@machiakari/core/api/auth';
import { fullDay } from '@machiakari/core/dates-in-words';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { meWords } from '@/constants/i18n/me';
import { useAccount, useAddressHint } from '@/hooks/use-account';
import { useLanguage, useWords } from '@/hooks/use-words';
import { IdentityCard } from './IdentityCard';

export function MemberCard({ member }: { member: Member }) {
  const words = useWords(meWords);
  const language = useLanguage();
  const account = useAccount();
  const addressHint = useAddressHint(member.id);
  return (
    <IdentityCard title={words.signedIn}>
      {!!addressHint && <Text centred>{addressHint}</Text>}
      <View style={styles.facts}>
        <Pill label={words.roles[member.role]} tone="brandText" />
        {account && <Text kind="secondary">{words.since(fullDay(account.createdAt, language))}</Text>}
      </View>
      {!!account?.suspendedAt && <Notice warning text={words.suspended} />}
    </IdentityCard>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
