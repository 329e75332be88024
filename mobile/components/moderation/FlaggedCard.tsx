import type { FlaggedPost } from '@machiakari/core/api/moderation';
import { OBJECTIONS } from '@machiakari/core/api/posts';
import { briefDay } from '@machiakari/core/dates-in-words';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { FramedPhoto } from '@/components/posts/FramedPhoto';
import { PostEmblem } from '@/components/posts/PostEmblem';
import { RowLinks } from '@/components/posts/RowLinks';
import { StatusPill } from '@/components/posts/StatusPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { moderatorWords } from '@/constants/i18n/moderators';
import { postWords } from '@/constants/i18n/posts';
import { useLanguage, useWords } from '@/hooks/use-words';
import type { Motion } from './DecisionQuestion';

export function FlaggedCard({ post, onMove }: { post: FlaggedPost; onMove: (motion: Motion) => void }) {
  const words = useWords(moderatorWords);
  const { types, objections } = useWords(postWords);
  const language = useLanguage();
  const tally = OBJECTIONS.filter((reason) => post.reasons[reason]).map(
    (reason) => `${objections[reason]} × ${post.reasons[reason]}`,
  );
  const moving = (action: Motion['action']) => ({
    label: words.actions[action].label,
    onPress: () => onMove({ action, subject: post }),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <PostEmblem type={post.type} />
        <View style={styles.heading}>
          <Text bold>{types[post.type]}</Text>
          <Text kind="secondary">
            {[briefDay(post.createdAt, language), post.near?.[language]].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View style={styles.wrapping}>
        <StatusPill status={post.status} />
        <Pill label={words.flags(post.flagCount)} />
        {post.editedSinceFlagged && <Pill label={words.editedSince} tone="brandText" />}
        {post.authorSuspended && <Pill label={words.authorSuspended} tone="destructive" />}
      </View>
      {post.photoPath !== null && <FramedPhoto photo={{ path: post.photoPath }} />}
      <Text selectable>{post.note}</Text>
      {tally.length > 0 && <Notice icon="flag" text={tally.join('\n')} />}
      {post.status === 'hidden' && post.moderationReason !== null && (
        <Notice icon="gavel" text={post.moderationReason} />
      )}
      <View>
        <View style={styles.wrapping}>
          {post.status !== 'hidden' && (
            <Button kind="destructive" {...moving('hide')} style={styles.verdict} />
          )}
          <Button kind="secondary" {...moving('restore')} style={styles.verdict} />
        </View>
        <RowLinks
          actions={[
            { label: words.openPost, onPress: () => router.push(`/post/${post.id}`) },
            !post.authorSuspended && !post.mine && moving('suspend'),
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  heading: { flex: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  verdict: { flexGrow: 1, minWidth: '45%' },
});
