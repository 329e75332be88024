import type { Post } from '@machiakari/core/api/posts';
import { briefDay } from '@machiakari/core/dates-in-words';
import { router } from 'expo-router';
import { Pill } from '@/components/ui/Pill';
import { StripedRow } from '@/components/ui/StripedRow';
import { Text } from '@/components/ui/Text';
import { postWords } from '@/constants/i18n/posts';
import { useDisplay } from '@/context/DisplayContext';
import { useWords } from '@/hooks/use-words';
import { photoOf } from '@/utils/photo-of';
import { PostEmblem } from './PostEmblem';

/** A post in a list, marked so that nobody takes it for an authority's report. */
export function PostCard({ post }: { post: Post }) {
  const { theme, language } = useDisplay();
  const words = useWords(postWords);
  return (
    <StripedRow
      colour={theme.brand}
      leading={<PostEmblem type={post.type} photo={photoOf(post)} />}
      title={post.note}
      detail={[words.types[post.type], post.near?.[language]].filter(Boolean).join(' · ')}
      pills={<Pill label={words.memberPost} />}
      aside={<Text kind="caption">{briefDay(post.createdAt, language)}</Text>}
      onPress={() => router.push(`/post/${post.id}`)}
    />
  );
}
