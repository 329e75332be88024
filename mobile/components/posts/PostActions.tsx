import type { Post } from '@machiakari/core/api/posts';
import { router } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { DecisionQuestion } from '@/components/moderation/DecisionQuestion';
import { ActionTile } from '@/components/ui/ActionTile';
import { Button } from '@/components/ui/Button';
import { commonWords } from '@/constants/i18n/common';
import { moderatorWords } from '@/constants/i18n/moderators';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { useParts } from '@/context/PartsContext';
import { useSession } from '@/context/SessionContext';
import { useWords } from '@/hooks/use-words';
import { goBack } from '@/utils/go-back';
import { showOnMap } from '@/utils/show-on-map';
import { BlockQuestion } from './BlockQuestion';
import { DeletionQuestion } from './DeletionQuestion';
import { ObjectionQuestion } from './ObjectionQuestion';
import { OperatorDialog } from './OperatorDialog';

type Asking = 'delete' | 'flag' | 'block' | 'hide' | 'operator';

/** Sets around a post's content what its reader can do with it: as its author, a member, a moderator or a guest. */
export function PostActions({ post, children }: PropsWithChildren<{ post: Post }>) {
  const words = useWords(postDetailWords);
  const common = useWords(commonWords);
  const { hide } = useWords(moderatorWords).actions;
  const hasMembers = !!useParts().member;
  const { member } = useSession();
  const [asking, setAsking] = useState<Asking>();

  const ask = (question: Asking) => () => {
    if (member) setAsking(question);
    else if (hasMembers) router.push('/sign-in');
    else setAsking('operator');
  };
  const ending = {
    onClose: () => setAsking(undefined),
    onDone() {
      setAsking(undefined);
      goBack();
    },
  };

  const { mine, status } = post;
  const moderates = member?.role === 'moderator';
  const objectionable = !mine && status === 'visible';
  return (
    <>
      <View style={styles.row}>
        <ActionTile
          icon="map"
          label={words.showOnMap}
          onPress={() => showOnMap(post, { date: post.createdAt })}
        />
        {mine && status !== 'hidden' && (
          <ActionTile
            icon="edit"
            label={common.edit}
            onPress={() => router.push(`/compose?edit=${post.id}`)}
          />
        )}
        {mine && <ActionTile icon="delete-outline" label={common.delete} onPress={ask('delete')} />}
        {objectionable && <ActionTile icon="outlined-flag" label={words.report} onPress={ask('flag')} />}
      </View>
      {children}
      {objectionable && hasMembers && (
        <Button kind="secondary" icon="block" label={words.block} onPress={ask('block')} />
      )}
      {moderates && !mine && status !== 'hidden' && (
        <Button kind="destructive" icon="visibility-off" label={hide.label} onPress={ask('hide')} />
      )}

      {asking === 'operator' && <OperatorDialog onClose={ending.onClose} />}
      {asking === 'delete' && <DeletionQuestion post={post} {...ending} />}
      {asking === 'flag' && <ObjectionQuestion post={post} {...ending} />}
      {asking === 'block' && <BlockQuestion post={post} {...ending} />}
      {asking === 'hide' && <DecisionQuestion action="hide" subject={post} {...ending} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 } });
