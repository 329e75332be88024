import { router } from 'expo-router';
import { CountBadge } from '@/components/ui/CountBadge';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { meWords } from '@/constants/i18n/me';
import { usePostQueue } from '@/hooks/use-post-queue';
import { useQueueSize } from '@/hooks/use-queue-size';
import { useWords } from '@/hooks/use-words';

export function MemberMenu({ moderates }: { moderates: boolean }) {
  const words = useWords(meWords);
  const queueSize = useQueueSize();
  const failed = usePostQueue().queued.filter(({ state }) => state === 'failed').length;
  return (
    <Section title={words.activity}>
      <MenuGroup>
        {moderates && (
          <MenuRow
            icon="flag"
            label={words.moderation}
            detail={queueSize === undefined ? undefined : words.toReview(queueSize)}
            trailing={<CountBadge count={queueSize ?? 0} />}
            onPress={() => router.push('/moderation')}
          />
        )}
        <MenuRow
          icon="edit-location-alt"
          label={words.myPosts}
          detail={failed > 0 ? words.failedPosts(failed) : undefined}
          trailing={<CountBadge count={failed} />}
          onPress={() => router.push('/my-posts')}
        />
        <MenuRow icon="block" label={words.blocked} onPress={() => router.push('/blocked')} />
      </MenuGroup>
    </Section>
  );
}
