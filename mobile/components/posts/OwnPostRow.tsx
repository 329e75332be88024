import type { Post } from '@machiakari/core/api/posts';
import { briefDay } from '@machiakari/core/dates-in-words';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { StripedRow } from '@/components/ui/StripedRow';
import { Text, type Tone } from '@/components/ui/Text';
import { commonWords } from '@/constants/i18n/common';
import { myPostWords } from '@/constants/i18n/my-posts';
import { postWords } from '@/constants/i18n/posts';
import { useDisplay } from '@/context/DisplayContext';
import { useResending } from '@/hooks/use-own-posts';
import { useWords } from '@/hooks/use-words';
import type { OwnPost, QueuedPost } from '@/types/posts';
import { photoOf } from '@/utils/photo-of';
import { isQueued } from '@/utils/post-draft';
import { PostEmblem } from './PostEmblem';
import { RowLinks } from './RowLinks';
import { STATUS_TONES, StatusPill } from './StatusPill';
import { VerdictNotice } from './VerdictNotice';

interface Props<Shown = OwnPost> {
  post: Shown;
  onDelete: () => void;
}

interface LayoutProps extends Props {
  tone: Tone;
  pill: ReactNode;
  date: string | number;
  near?: Post['near'];
  locked?: boolean;
  /** Without it, a tap edits. */
  onOpen?: () => void;
  onRetry?: () => void;
}

function Layout({
  post,
  tone,
  pill,
  date,
  near,
  locked,
  onOpen,
  onRetry,
  onDelete,
  children,
}: PropsWithChildren<LayoutProps>) {
  const { theme, language } = useDisplay();
  const { types } = useWords(postWords);
  const common = useWords(commonWords);
  const edit = () => router.push(`/compose?edit=${post.id}`);
  return (
    <StripedRow
      colour={theme[tone]}
      leading={<PostEmblem type={post.type} photo={photoOf(post)} />}
      title={post.note}
      detail={near ? `${types[post.type]} · ${near[language]}` : types[post.type]}
      pills={pill}
      aside={<Text kind="caption">{briefDay(date, language)}</Text>}
      onPress={onOpen ?? edit}
      footer={
        <View style={styles.foot}>
          {children}
          <RowLinks
            actions={[
              !locked && { icon: 'edit', label: common.edit, onPress: edit },
              !!onRetry && { icon: 'refresh', label: common.retry, onPress: onRetry },
              { icon: 'delete-outline', label: common.delete, onPress: onDelete },
            ]}
          />
        </View>
      }
    />
  );
}

function PublishedRow({ post, onDelete }: Props<Post>) {
  return (
    <Layout
      post={post}
      tone={STATUS_TONES[post.status]}
      pill={<StatusPill status={post.status} />}
      date={post.createdAt}
      near={post.near}
      locked={post.status === 'hidden'}
      onOpen={() => router.push(`/post/${post.id}`)}
      onDelete={onDelete}
    >
      <VerdictNotice post={post} />
    </Layout>
  );
}

function UnsentRow({ post, onDelete }: Props<QueuedPost>) {
  const words = useWords(myPostWords);
  const resend = useResending();
  const failed = post.state === 'failed';
  const tone = failed ? 'destructive' : 'secondaryText';
  return (
    <Layout
      post={post}
      tone={tone}
      pill={<Pill label={failed ? words.failed : words.waiting} tone={tone} />}
      date={post.queuedAt}
      onRetry={failed ? () => resend(post.id) : undefined}
      onDelete={onDelete}
    >
      {post.failure !== null && (
        <Notice
          warning={failed}
          text={failed ? post.failure : `${post.failure}\n${words.willRetry(post.attempts)}`}
        />
      )}
    </Layout>
  );
}

export function OwnPostRow({ post, onDelete }: Props) {
  return isQueued(post) ? (
    <UnsentRow post={post} onDelete={onDelete} />
  ) : (
    <PublishedRow post={post} onDelete={onDelete} />
  );
}

const styles = StyleSheet.create({ foot: { paddingHorizontal: 10 } });
