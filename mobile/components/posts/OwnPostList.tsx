import { router } from 'expo-router';
import { useState } from 'react';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { composerWords } from '@/constants/i18n/composer';
import { myPostWords } from '@/constants/i18n/my-posts';
import { useOwnPosts, useStanding } from '@/hooks/use-own-posts';
import { useWords } from '@/hooks/use-words';
import type { OwnPost } from '@/types/posts';
import { DeletionQuestion } from './DeletionQuestion';
import { OwnPostRow } from './OwnPostRow';
import { SuspensionNotice } from './SuspensionNotice';

export function OwnPostList() {
  const words = useWords(myPostWords);
  const rows = useOwnPosts();
  const standing = useStanding();
  const [doomed, setDoomed] = useState<OwnPost>();
  const stopAsking = () => setDoomed(undefined);
  const compose = {
    icon: 'add',
    label: useWords(composerWords).title,
    onPress: () => router.push('/compose'),
  } as const;
  return (
    <Screen title={words.title} summary={words.summary} actions={rows.items?.length === 0 ? [] : [compose]}>
      <RowList
        rows={rows}
        keyOf={({ id }) => id}
        header={standing?.suspended && <SuspensionNotice />}
        renderRow={(post) => <OwnPostRow post={post} onDelete={() => setDoomed(post)} />}
        empty={{ icon: 'edit-location-alt', ...words.empty, action: compose }}
      />
      {doomed && <DeletionQuestion post={doomed} onClose={stopAsking} onDone={stopAsking} />}
    </Screen>
  );
}
