import type { Decision } from '@machiakari/core/api/moderation';
import { dayAndTime } from '@machiakari/core/dates-in-words';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { RowLinks } from '@/components/posts/RowLinks';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { moderatorWords } from '@/constants/i18n/moderators';
import { postWords } from '@/constants/i18n/posts';
import { useSession } from '@/context/SessionContext';
import { useLanguage, useWords } from '@/hooks/use-words';

const ICONS = {
  hide: 'visibility-off',
  restore: 'visibility',
  suspend: 'person-off',
  lift: 'how-to-reg',
} as const;

/** Enough of an id to tell moderators apart. The server knows no names or addresses. */
const ID_LENGTH = 6;

export function DecisionCard({ decision, onLift }: { decision: Decision; onLift?: () => void }) {
  const { action, postId, moderatorId, reason } = decision;
  const words = useWords(moderatorWords);
  const { types } = useWords(postWords);
  const language = useLanguage();
  const { member } = useSession();
  const moderator =
    moderatorId === member?.id
      ? words.byYou
      : moderatorId && words.byModerator(moderatorId.slice(0, ID_LENGTH));
  const facts = [moderator, types[decision.postType], !postId && words.postDeleted]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card flush>
      <MenuRow
        icon={ICONS[action]}
        label={words.actions[action].done}
        detail={`${facts}\n${dayAndTime(decision.createdAt, language)}`}
      />
      <View style={styles.foot}>
        {reason !== null && <Text style={styles.reason}>{reason}</Text>}
        <RowLinks
          actions={[
            postId !== null && { label: words.openPost, onPress: () => router.push(`/post/${postId}`) },
            !!onLift && { label: words.actions.lift.label, onPress: onLift },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: 10 },
  reason: { marginLeft: 52, marginBottom: 8 },
});
