import type { Block } from '@machiakari/core/api/posts';
import { dayAndTime } from '@machiakari/core/dates-in-words';
import { Button } from '@/components/ui/Button';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { FailureNotice } from '@/components/ui/Notice';
import { RowList } from '@/components/ui/RowList';
import { postDetailWords } from '@/constants/i18n/post-detail';
import { postWords } from '@/constants/i18n/posts';
import { useBlocks } from '@/hooks/use-blocks';
import { usePostChange } from '@/hooks/use-post-change';
import { useLanguage, useWords } from '@/hooks/use-words';
import { sendUnblock } from '@/services/posts';

function BlockRow({ block }: { block: Block }) {
  const { blocks } = useWords(postDetailWords);
  const { types } = useWords(postWords);
  const language = useLanguage();
  const { run, busy, error } = usePostChange({ send: (http) => sendUnblock(http, block.id) });
  return (
    <>
      <MenuGroup>
        <MenuRow
          label={blocks.authorOf(types[block.postType])}
          detail={dayAndTime(block.createdAt, language)}
          trailing={<Button kind="link" label={blocks.end} busy={busy} onPress={run} />}
        />
      </MenuGroup>
      <FailureNotice error={error} />
    </>
  );
}

export function BlockList() {
  const { empty } = useWords(postDetailWords).blocks;
  return (
    <RowList
      rows={useBlocks()}
      keyOf={({ id }) => id}
      renderRow={(block) => <BlockRow block={block} />}
      empty={{ icon: 'block', ...empty }}
    />
  );
}
